import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { CardList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { SPACING } from '../../constants/theme';
import { useAct, useSavedActRefresh } from '../../hooks/useActs';
import type { ScreenProps } from '../../navigation/types';
import type { ActOutline } from '../../services/acts/types';
import {
  createSectionEntry,
  filterSections,
  findSectionByNumber,
  listContents,
  type Chapter,
} from '../../utils/actContents';
import { ActOverview } from './acts/ActOverview';
import { ContentsRow } from './acts/ContentsRow';
import { FindButton } from './acts/FindButton';

/** A longer act opens as a list of collapsed chapters. */
const MAX_SECTIONS_EXPANDED = 60;

function ActContents({ outline }: { outline: ActOutline }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [expansionByFirstSection, setExpansion] = useState<Record<number, boolean>>({});
  const { act } = outline;

  function isExpanded({ firstSectionIndex }: Chapter): boolean {
    return expansionByFirstSection[firstSectionIndex] ?? act.sectionCount <= MAX_SECTIONS_EXPANDED;
  }

  function toggleChapter(chapter: Chapter): void {
    setExpansion({ ...expansionByFirstSection, [chapter.firstSectionIndex]: !isExpanded(chapter) });
  }

  function jumpToNumber(text: string): void {
    const section = findSectionByNumber(outline, text);
    if (section) navigation.navigate('SectionReader', { actId: act.id, sectionId: section.id });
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
          onSubmit={jumpToNumber}
        />
      </View>
      <CardList
        key={searchText}
        data={
          searchText
            ? filterSections(outline.sections, searchText).map(createSectionEntry)
            : listContents(outline, isExpanded)
        }
        renderItem={({ item }) => (
          <ContentsRow act={act} entry={item} onToggleChapter={toggleChapter} />
        )}
        ListHeaderComponent={searchText ? null : <ActOverview act={act} />}
        ListEmptyComponent={
          <StateCard
            icon="search-outline"
            title={t('acts.noHeadingTitle')}
            action={{
              label: t('acts.findInAct'),
              onPress: () => navigation.navigate('FindInActs', { actId: act.id, searchText }),
            }}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function ActContentsScreen({ route }: ScreenProps<'ActContents'>): ReactElement {
  const { t } = useTranslation();
  const query = useAct(route.params.actId);
  useSavedActRefresh();
  if (!query.data) return <PlaceholderScreen title={t('acts.contents')} query={query} />;
  return <ActContents key={route.params.actId} outline={query.data} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { gap: 0 },
});
