import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Column, Row } from '../../components/ui/Stack';
import { StateCard } from '../../components/ui/StateCard';
import { useBlocks, useUnblock, type Block } from '../../hooks/useBlocks';
import { formatDate } from '../../utils/formatDate';

function BlockedPersonCard({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblock(block);
  const { name } = block;
  return (
    <Card>
      <Row wrap gap="md">
        <Avatar name={name} size={44} />
        <Column style={styles.person}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('requests.block.blockedOn', { date: formatDate(block.createdAt) })}
          </AppText>
        </Column>
        <Button
          isCompact
          needsConnection
          variant="tonal"
          label={t('requests.block.unblock')}
          accessibilityLabel={t('requests.block.unblockPerson', { name })}
          isLoading={unblock.isPending}
          onPress={unblock.mutate}
        />
      </Row>
    </Card>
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

// Yoga gives a row's only flexible child a basis of 0, so without minWidth the row never wraps.
const styles = StyleSheet.create({ person: { flexGrow: 1, flexShrink: 1, minWidth: 120 } });
