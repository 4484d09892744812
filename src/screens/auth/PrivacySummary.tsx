import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';

export function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="shield-checkmark-outline"
      title={t('auth.readPrivacyNotice')}
      message={t('auth.privacyNotice')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
