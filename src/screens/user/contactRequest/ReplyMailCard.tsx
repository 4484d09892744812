import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MailUpdatesSwitch } from '../../../components/requests/MailUpdatesSwitch';
import { RowGroup } from '../../../components/ui/Card';
import { useAccount } from '../../../hooks/useAuth';

/** Says whether replies are announced by mail, and lets the sender change that. */
export function ReplyMailCard(): ReactElement {
  const { t } = useTranslation();
  const sendsMail = useAccount()?.mailNotifications;
  return (
    <RowGroup>
      <MailUpdatesSwitch
        hint={t(sendsMail ? 'requests.form.mailHint' : 'requests.form.noMailHint')}
      />
    </RowGroup>
  );
}
