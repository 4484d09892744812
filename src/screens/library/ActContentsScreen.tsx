import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { CardList } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { SPACING } from '../../constants/theme';
import { useAct, useScheduleParts, useSavedActRefresh } from '../../hooks/useActs';
import type { ScreenProps } from '../../navigation/types';
import { findScheduleParts, locatePart } from '../../services/acts/citedSchedules';
import type { ActCopy } from '../../services/acts/types';
import { showError } from '../../stores/feedbackStore';
import {
  createCitedEntry,
  filterContents,
  findChapter,
  findSectionByNumber,
  listContents,
  type Chapter,
  type ContentsEntry,
} from '../../utils/actContents';
import { ActOverview } from './acts/ActOverview';
import { ActPlaceholder } from './acts/ActPlaceholder';
import { ContentsRow } from './acts/ContentsRow';
import { FindButton } from './acts/FindButton';
import { useInitialScroll } from './acts/useInitialScroll';
import { useReaderNavigation } from './acts/useReaderNavigation';

/** A longer act opens as a list of collapsed chapters. */
const MAX_SECTIONS_EXPANDED = 60;

function ActContents({ copy, currentKey }: { copy: ActCopy; currentKey?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openContentsEntry } = useReaderNavigation();
  const [searchText, setSearchText] = useState('');
  const [expansionByFirstSection, setExpansion] = useState<Record<number, boolean>>({});
  const scheduleParts = useScheduleParts(copy, searchText);
  const { act, sections } = copy;
  const currentChapter = findChapter(
    copy,
    sections.findIndex(({ id }) => id === currentKey),
  );
  const entries = searchText
    ? [
        ...filterContents(copy, searchText),
        ...(scheduleParts.data ?? []).map((part) => createCitedEntry(copy, part)),
      ]
    : listContents(copy, isExpanded);
  const scrollProps = useInitialScroll<ContentsEntry>(
    searchText ? -1 : entries.findIndex(({ key }) => key === currentKey),
  );

  function isExpanded(chapter: Chapter): boolean {
    return (
      expansionByFirstSection[chapter.firstSectionIndex] ??
      (chapter === currentChapter || act.sectionCount <= MAX_SECTIONS_EXPANDED)
    );
  }

  function toggleChapter(chapter: Chapter): void {
    setExpansion({ ...expansionByFirstSection, [chapter.firstSectionIndex]: !isExpanded(chapter) });
  }

  async function jumpToCitation(text: string): Promise<void> {
    const section = findSectionByNumber(copy, text);
    if (section)
      return openContentsEntry('SectionReader', { actId: act.id, sectionId: section.id });
    const [part, otherPart] = await findScheduleParts(copy, text);
    if (part && !otherPart)
      openContentsEntry('ScheduleReader', { actId: act.id, ...locatePart(part) });
  }

  return (
    <Screen>
      <TopBar
        title={act.name}
        subtitle={t(`acts.unitCount.${act.unitName}`, { count: act.sectionCount })}
        actions={<FindButton actId={act.id} />}
      />
      <View style={styles.search}>
        <SearchField
          variant="inset"
          placeholder={t('acts.jumpPlaceholder')}
          onSearch={setSearchText}
          onSubmit={(text) => jumpToCitation(text).catch(showError)}
        />
      </View>
      <CardList
        key={searchText}
        {...scrollProps}
        data={entries}
        renderItem={({ item }) => (
          <ContentsRow
            act={act}
            entry={item}
            isCurrent={item.key === currentKey}
            onToggleChapter={toggleChapter}
          />
        )}
        ListHeaderComponent={
          searchText ? null : <ActOverview act={act} showsPosition={!currentKey} />
        }
        ListEmptyComponent={
          scheduleParts.data ? (
            <StateCard
              icon="search-outline"
              title={t('acts.noHeadingTitle')}
              action={{
                label: t('acts.findInAct'),
                onPress: () => navigation.navigate('FindInActs', { actId: act.id, searchText }),
              }}
            />
          ) : (
            <QueryPlaceholder query={scheduleParts} skeletonCount={1} />
          )
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function ActContentsScreen({ route }: ScreenProps<'ActContents'>): ReactElement {
  const { t } = useTranslation();
  const { actId, actTitle, currentKey } = route.params;
  const query = useAct(actId);
  useSavedActRefresh();
  if (!query.data)
    return <ActPlaceholder actTitle={actTitle} title={t('acts.contents')} query={query} />;
  return <ActContents key={actId} copy={query.data} currentKey={currentKey} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { gap: 0 },
});
