import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { PagedList } from '../../../components/ui/PagedList';
import { Row } from '../../../components/ui/Stack';
import { StateCard } from '../../../components/ui/StateCard';
import {
  useLiftSuspension,
  useSuspendedAccounts,
  type SuspendedAccount,
} from '../../../hooks/useSuspensions';
import type { ScreenProps } from '../../../navigation/types';
import { AccountSummary } from './AccountSummary';

function SuspendedAccountCard({ account }: { account: SuspendedAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ReportQueue'>['navigation']>();
  const { id: accountId, name } = account;
  const { confirmLift, isPending } = useLiftSuspension(accountId, name);
  return (
    <Card>
      <AccountSummary account={account} />
      <Row wrap>
        <Button
          fill
          isCompact
          variant="tonal"
          label={t('moderation.reportQueue.title')}
          accessibilityLabel={t('moderation.suspensions.reportsLabel', { name })}
          onPress={() => navigation.push('ReportQueue', { accountId, name, status: 'upheld' })}
        />
        <Button
          fill
          isCompact
          needsConnection
          variant="tonal"
          label={t('moderation.suspensions.lift')}
          accessibilityLabel={t('moderation.suspensions.liftLabel', { name })}
          isLoading={isPending}
          onPress={confirmLift}
        />
      </Row>
    </Card>
  );
}

export function SuspendedAccountList(): ReactElement {
  const { t } = useTranslation();
  const query = useSuspendedAccounts();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <SuspendedAccountCard account={item} />}
      emptyState={
        <StateCard
          icon="ban-outline"
          title={t('moderation.suspensions.emptyTitle')}
          message={t('moderation.suspensions.emptyMessage')}
        />
      }
    />
  );
}
