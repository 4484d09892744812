import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { StateCard } from '../../components/ui/StateCard';
import { useBlocks, useUnblock, type Block } from '../../hooks/useBlocks';
import { formatDate } from '../../utils/formatDate';

function BlockedPersonCard({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblock(block);
  const { name } = block;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={t('requests.block.blockedOn', { date: formatDate(block.createdAt) })}
        trailing={
          <Button
            isCompact
            needsConnection
            variant="tonal"
            label={t('requests.block.unblock')}
            accessibilityLabel={t('requests.block.unblockPerson', { name })}
            isLoading={unblock.isPending}
            onPress={unblock.mutate}
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <Screen>
      <TopBar title={t('requests.block.listTitle')} />
      <PagedList
        query={query}
        keyExtractor={({ accountId }) => accountId}
        renderItem={({ item }) => <BlockedPersonCard block={item} />}
        emptyState={
          <StateCard
            icon="ban-outline"
            title={t('requests.block.emptyTitle')}
            message={t('requests.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
