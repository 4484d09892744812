import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { QueuedReport } from '../../../hooks/useReports';
import { useLiftSuspension, useSuspendReportedAccount } from '../../../hooks/useSuspensions';
import { askConfirmation, showError, showSuccess } from '../../../stores/feedbackStore';

export function SuspendRow({ report }: { report: QueuedReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const suspension = useSuspendReportedAccount(report.id);
  const { name } = report.reported;
  const isOpen = report.status === 'open';

  async function confirmSuspension(): Promise<void> {
    const effect = t('moderation.suspensions.suspendMessage');
    const isConfirmed = await askConfirmation({
      title: t('moderation.suspensions.suspendTitle', { name }),
      message: isOpen ? `${t('moderation.suspensions.upholdsReport')} ${effect}` : effect,
      confirmLabel: t('moderation.suspensions.suspendConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    suspension.mutate(undefined, {
      onSuccess: () => {
        showSuccess(t('moderation.suspensions.suspended'));
        navigation.goBack();
      },
      onError: showError,
    });
  }

  return (
    <ListRow
      icon="ban-outline"
      tone="error"
      actionIcon={null}
      title={t(`moderation.suspensions.${isOpen ? 'upholdAndSuspend' : 'suspend'}`)}
      subtitle={t('moderation.suspensions.suspendHint', { name })}
      disabled={!isOnline || suspension.isPending}
      onPress={confirmSuspension}
    />
  );
}

export function LiftSuspensionRow({ accountId, name }: QueuedReport['reported']): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { confirmLift, isPending } = useLiftSuspension(accountId, name);
  return (
    <ListRow
      icon="lock-open-outline"
      actionIcon={null}
      title={t('moderation.suspensions.lift')}
      subtitle={t('moderation.suspensions.liftHint', { name })}
      disabled={!isOnline || isPending}
      onPress={confirmLift}
    />
  );
}
