import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { HelpNowRow } from './HelpNowRow';

/** Leads from the disabled search to the screens that need no connection. */
export function OfflineLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="download-outline"
        title={t('account.links.Downloads')}
        subtitle={t('account.downloadsHint')}
        onPress={() => navigation.navigate('Downloads')}
      />
      <HelpNowRow />
    </RowGroup>
  );
}
