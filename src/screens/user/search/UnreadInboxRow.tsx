import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';

export function UnreadInboxRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().inbox;
  if (count === 0) return null;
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
