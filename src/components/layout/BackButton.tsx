import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function BackButton({ variant }: { variant?: 'onHeader' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      isRepeatable
      icon="arrow-back"
      variant={variant}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
