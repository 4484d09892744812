import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAuth';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import { IconButton } from '../ui/IconButton';

/** The header's link to My requests and, for an advocate, to the Inbox, with unread badges. */
export function RequestsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCounts = useUnreadCounts();
  const isAdvocate = useAccount()?.role === 'advocate';
  return (
    <>
      {isAdvocate && (
        <IconButton
          variant="onHeader"
          icon="file-tray-outline"
          label={t('requests.inbox')}
          badgeCount={unreadCounts.inbox}
          onPress={() => navigation.navigate('Inbox')}
        />
      )}
      <IconButton
        variant="onHeader"
        icon="chatbubbles-outline"
        label={t('requests.myRequests')}
        badgeCount={unreadCounts.mine}
        onPress={() => navigation.navigate('MyRequests')}
      />
    </>
  );
}
