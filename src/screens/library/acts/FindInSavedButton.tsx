import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useSavedActs } from '../../../hooks/useActs';

/** Opens Find with `searchText`. Renders nothing while no act is saved. */
export function FindInSavedButton({ searchText }: { searchText: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSavedActs().length === 0) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="search-outline"
      label={searchText ? t('acts.findTextInSaved', { text: searchText }) : t('acts.findInSaved')}
      onPress={() => navigation.navigate('FindInActs', { searchText })}
    />
  );
}
