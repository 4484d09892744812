import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './ui/Notice';

/** Precedes the results of a search that suggests violence. */
export function HelpNowNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="error"
      icon="call"
      title={t('directory.violenceTitle')}
      message={t('directory.violenceMessage')}
      onPress={() => navigation.navigate('HelpNow')}
    />
  );
}
