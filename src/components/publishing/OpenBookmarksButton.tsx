import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function OpenBookmarksButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="onHeader"
      icon="bookmarks-outline"
      label={t('bookmarks.title')}
      onPress={() => navigation.navigate('Bookmarks')}
    />
  );
}
