import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { AdvocateCard } from '../../components/directory/AdvocateCard';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestsButton } from '../../components/requests/RequestsButton';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { SPACING } from '../../constants/theme';
import { useAdvocateFilters } from '../../hooks/useAdvocateFilters';
import { useAdvocateSearch, type AdvocateSummary } from '../../hooks/useAdvocates';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TabScreenProps } from '../../navigation/types';
import { AllFiltersButton } from './search/AllFiltersButton';
import { EmptyResults } from './search/EmptyResults';
import { FilterBar } from './search/FilterBar';
import { ResultsHeader } from './search/ResultsHeader';
import { useActiveRequests } from './search/useActiveRequests';

export function AdvocateSearchScreen({
  navigation,
  route,
}: TabScreenProps<'Advocates'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const controls = useAdvocateFilters(route.params);
  const search = useAdvocateSearch(controls.filters, controls.isReady);
  const activeRequests = useActiveRequests();
  const firstPage = search.data?.pages[0];
  const suggestedArea = firstPage?.suggestedAreas?.[0];
  const searchedAreas = suggestedArea ? [suggestedArea] : controls.filters.areas;

  const listRef = useRef<FlatList<AdvocateSummary>>(null);
  const searchKey = JSON.stringify(controls.filters);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  function openAdvocate({ accountId, displayName }: AdvocateSummary): void {
    navigation.navigate('AdvocateDetail', {
      accountId,
      advocateName: displayName,
      subject: suggestedArea && controls.filters.q,
      practiceArea: searchedAreas?.[0],
    });
  }

  return (
    <Screen>
      <GradientHeader
        title={t('directory.title')}
        subtitle={t('directory.subtitle')}
        actions={<RequestsButton />}
      >
        <SearchField
          key={controls.searchFieldKey}
          needsConnection
          defaultText={controls.filters.q}
          placeholder={t('directory.searchPlaceholder')}
          onSearch={controls.setSearchText}
          trailing={<AllFiltersButton controls={controls} />}
        />
      </GradientHeader>
      <FilterBar controls={controls} suggestedArea={suggestedArea} />
      <PagedList
        ref={listRef}
        query={search}
        keyExtractor={(advocate) => advocate.accountId}
        renderItem={({ item }) => (
          <AdvocateCard
            advocate={item}
            searchedAreas={searchedAreas}
            requestStatus={
              activeRequests.find(({ advocateId }) => advocateId === item.accountId)?.status
            }
            onPress={() => openAdvocate(item)}
          />
        )}
        ListHeaderComponent={
          <ResultsHeader
            firstPage={firstPage}
            controls={controls}
            isUpdating={search.isPlaceholderData && search.isFetching}
          />
        }
        emptyState={<EmptyResults firstPage={firstPage} controls={controls} />}
        // Offline, the header's links replace the list's placeholder.
        {...(!isOnline && !firstPage && { ListEmptyComponent: null })}
        contentContainerStyle={{ paddingTop: SPACING.xs }}
      />
    </Screen>
  );
}
