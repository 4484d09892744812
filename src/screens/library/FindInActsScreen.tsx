import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassageCard } from '../../components/acts/PassageCard';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { CardList } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { useFindInActs } from '../../hooks/useActs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/types';
import { MAX_FIND_RESULTS } from '../../services/acts/findInActs';
import type { FindResult } from '../../services/acts/findResults';

function ResultCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const text = t(count < MAX_FIND_RESULTS ? 'acts.resultCount' : 'acts.bestResults', { count });
  useAnnouncement(text);
  return <AppText variant="label">{text}</AppText>;
}

export function FindInActsScreen({ navigation, route }: ScreenProps<'FindInActs'>): ReactElement {
  const { t } = useTranslation();
  const { actId, searchText: initialText = '' } = route.params;
  const [searchText, setSearchText] = useState(initialText);
  const query = useFindInActs(searchText, actId);
  const results = query.data ?? [];
  const title = t(actId ? 'acts.findInAct' : 'acts.findInSaved');

  function openResult({ act, location, provision }: FindResult): void {
    if ('sectionId' in location)
      navigation.push('SectionReader', { actId: act.id, provision, ...location });
    else navigation.push('ScheduleReader', { actId: act.id, ...location });
  }

  function renderEmptyState(): ReactElement {
    if (!searchText)
      return (
        <StateCard
          icon="cloud-done-outline"
          title={t('acts.findHintTitle')}
          message={t('acts.findHintMessage')}
        />
      );
    if (!query.data) return <QueryPlaceholder query={query} />;
    return (
      <StateCard
        icon="search-outline"
        title={t('acts.noResultsTitle')}
        message={t(actId ? 'acts.findEmptyMessage' : 'acts.findInSavedEmptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader hasBackButton title={title}>
        <SearchField
          autoFocus
          defaultText={initialText}
          placeholder={t('acts.findPlaceholder')}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <CardList
        data={results}
        renderItem={({ item }) => (
          <PassageCard
            {...item}
            actTitle={item.act.fullTitle}
            actStatus={item.act.status}
            unitName={item.act.unitName}
            onPress={() => openResult(item)}
          />
        )}
        ListHeaderComponent={results.length > 0 ? <ResultCount count={results.length} /> : null}
        ListFooterComponent={
          results.some(({ isClassification }) => isClassification) ? (
            <Notice tone="neutral" message={t('acts.classificationHint')} />
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}
