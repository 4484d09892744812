import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '../../hooks/useAccountSettings';
import { useAccount } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showError } from '../../stores/feedbackStore';
import { SwitchRow } from '../ui/ListRow';

/** Sets the account's `mailNotifications`. */
export function MailUpdatesSwitch({ hint }: { hint: string }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const update = useUpdateAccount();
  return (
    <SwitchRow
      title={t('account.mailNotifications')}
      subtitle={hint}
      value={account?.mailNotifications ?? false}
      disabled={!isOnline || update.isPending}
      onChange={(mailNotifications) => update.mutate({ mailNotifications }, { onError: showError })}
    />
  );
}
