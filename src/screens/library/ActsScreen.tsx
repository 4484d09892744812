import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { OpenBookmarksButton } from '../../components/publishing/OpenBookmarksButton';
import { SearchField } from '../../components/ui/SearchField';
import { findCitedHit } from '../../hooks/useLibrarySearch';
import { getHitReaderParams, getScheduleReaderParams } from '../../navigation/sectionParams';
import type { TabScreenProps } from '../../navigation/types';
import { ActList } from './acts/ActList';
import { LibraryResultList } from './acts/LibraryResultList';

export function ActsScreen({ navigation }: TabScreenProps<'Acts'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  async function openCitedHit(text: string): Promise<void> {
    const hit = text ? await findCitedHit(text) : undefined;
    if (!hit || !navigation.isFocused()) return;
    if ('scheduleIndex' in hit) navigation.navigate('ScheduleReader', getScheduleReaderParams(hit));
    else navigation.navigate('SectionReader', getHitReaderParams(hit));
  }

  return (
    <Screen>
      <GradientHeader title={t('common.tabs.Acts')} actions={<OpenBookmarksButton />}>
        <SearchField
          needsConnection
          placeholder={t('acts.searchPlaceholder')}
          onSearch={setSearchText}
          onSubmit={(text) => void openCitedHit(text)}
        />
      </GradientHeader>
      {searchText ? <LibraryResultList searchText={searchText} /> : <ActList searchText="" />}
    </Screen>
  );
}
