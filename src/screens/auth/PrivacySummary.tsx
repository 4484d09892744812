import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';

export function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = usePrivacyNotice().data?.grievanceContact;
  const contactLine = contact ? `\n${t('auth.grievanceContact', { contact })}` : '';
  return (
    <Notice
      icon="shield-checkmark-outline"
      title={t('auth.readPrivacyNotice')}
      message={t('auth.privacyNotice') + contactLine}
      onPress={() => navigation.navigate('About')}
    />
  );
}
