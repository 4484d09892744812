import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAccount } from '../../../hooks/useAuth';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';
import { UnansweredRequestsRow } from './UnansweredRequestsRow';

export function UnreadInboxRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().inbox;
  const isAdvocate = useAccount()?.role === 'advocate';
  if (count === 0) return isAdvocate ? <UnansweredRequestsRow /> : null;
  return (
    <RowGroup>
      <ListRow
        icon="file-tray-full-outline"
        tone="warning"
        title={t('directory.unreadInbox', { count })}
        onPress={() => navigation.navigate('Inbox')}
      />
    </RowGroup>
  );
}
