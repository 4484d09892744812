import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';

export function FindButton({ actId }: { actId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('acts.findInAct')}
      onPress={() => navigation.navigate('FindInActs', { actId })}
    />
  );
}
