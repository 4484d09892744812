import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';

export function HelpNowRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="call-outline"
      tone="error"
      title={t('help.title')}
      subtitle={t('help.allHelplines')}
      onPress={() => navigation.navigate('HelpNow')}
    />
  );
}
