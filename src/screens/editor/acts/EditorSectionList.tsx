import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList, type ListRenderItemInfo } from 'react-native';

import { SectionRow } from '../../../components/acts/SectionRow';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/PagedList';
import { Pill } from '../../../components/ui/Pill';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { StateCard } from '../../../components/ui/StateCard';
import { SPACING } from '../../../constants/theme';
import type { EditionPreview } from '../../../hooks/useActEditions';
import type { EditorAct, EditorActSummary } from '../../../hooks/useEditorActs';
import { useFocusedFieldScroll } from '../../../hooks/useFocusedFieldScroll';
import { filterSections } from '../../../utils/actContents';
import { ChapterHeading } from './ChapterHeading';

type SectionChange = EditionPreview['sections'][number]['change'];
type ListedSection = EditorAct['sections'][number] & { change?: SectionChange };

const CHANGE_TONES = { added: 'success', changed: 'info', removed: 'error' } as const;

interface EditorSectionListProps {
  act: EditorActSummary;
  sections: ListedSection[];
  isEdition: boolean;
  onRefresh: () => Promise<unknown>;
  /** Shown above the sections. */
  children: ReactNode;
}

export function EditorSectionList({
  act,
  sections,
  isEdition,
  onRefresh,
  children,
}: EditorSectionListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { id: actId, unitName } = act;
  const listedSections = filterSections(sections, searchText);
  const listRef = useRef<FlatList<ListedSection>>(null);
  const { viewportProps, recordOffset } = useFocusedFieldScroll({
    // The search field moves to the top, which leaves the most room for its results.
    fieldClearance: Infinity,
    scrollTo: ({ y, animated }) => listRef.current?.scrollToOffset({ offset: y, animated }),
  });

  function openSection(sectionId?: string): void {
    navigation.navigate('EditorSection', { actId, unitName, sectionId, isEdition });
  }

  function renderSection({ item, index }: ListRenderItemInfo<ListedSection>): ReactElement {
    const { change = 'unchanged' } = item;
    return (
      <>
        <ChapterHeading
          chapter={item.chapter}
          previousChapter={listedSections[index - 1]?.chapter ?? null}
        />
        <SectionRow unitName={unitName} section={item} onPress={() => openSection(item.id)}>
          {change !== 'unchanged' && (
            <Pill tone={CHANGE_TONES[change]} label={t(`editorActs.changes.${change}`)} />
          )}
          {item.isCorrected && <Pill tone="pending" label={t('editorActs.corrected')} />}
        </SectionRow>
      </>
    );
  }

  const header = (
    <Column gap="md" style={{ marginBottom: SPACING.sm }}>
      {children}
      <Column>
        <SectionTitle
          title={t(`editorActs.${unitName}.listTitle`)}
          trailing={
            <Button
              variant="text"
              icon="add"
              label={t(`editorActs.${unitName}.add`)}
              onPress={() => openSection()}
            />
          }
        />
        <SearchField
          variant="inset"
          placeholder={t('acts.jumpPlaceholder')}
          onSearch={setSearchText}
        />
      </Column>
    </Column>
  );

  return (
    <View {...viewportProps} style={{ flex: 1 }}>
      <CardList
        ref={listRef}
        onScroll={recordOffset}
        data={listedSections}
        renderItem={renderSection}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateCard
            icon="list-outline"
            title={t(`editorActs.${unitName}.emptyTitle`)}
            message={t(`editorActs.${unitName}.emptyMessage`)}
          />
        }
        contentContainerStyle={{ gap: 0 }}
      />
    </View>
  );
}
