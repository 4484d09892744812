import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { OpenBookmarksButton } from '../../components/publishing/OpenBookmarksButton';
import { SearchField } from '../../components/ui/SearchField';
import { useIsOnline } from '../../hooks/useIsOnline';
import { findCitedSection } from '../../hooks/useLibrarySearch';
import { getHitReaderParams } from '../../navigation/sectionParams';
import type { TabScreenProps } from '../../navigation/types';
import { ActList } from './acts/ActList';
import { LibraryResultList } from './acts/LibraryResultList';

export function ActsScreen({ navigation }: TabScreenProps<'Acts'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');

  async function openCitedSection(text: string): Promise<void> {
    const hit = text ? await findCitedSection(text) : undefined;
    if (hit && navigation.isFocused())
      navigation.navigate('SectionReader', getHitReaderParams(hit));
  }

  return (
    <Screen>
      <GradientHeader title={t('common.tabs.Acts')} actions={<OpenBookmarksButton />}>
        <SearchField
          needsConnection
          placeholder={t('acts.searchPlaceholder')}
          onSearch={setSearchText}
          onSubmit={(text) => void openCitedSection(text)}
        />
      </GradientHeader>
      {searchText && isOnline ? <LibraryResultList searchText={searchText} /> : <ActList />}
    </Screen>
  );
}
