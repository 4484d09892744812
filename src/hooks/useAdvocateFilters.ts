import { useEffect, useState } from 'react';

import type { TabParams } from '../navigation/types';
import { useLastCityStore } from '../stores/lastCityStore';
import { saveChanges, useHasHydrated } from '../stores/persistence';
import { useAdvocateSearch, type AdvocateFilters } from './useAdvocates';

export interface FilterControls {
  filters: AdvocateFilters;
  /** False until the remembered city has been read from storage. */
  isReady: boolean;
  /** Changes when the search text is set from outside the search field. */
  searchFieldKey: number;
  setSearchText: (text: string) => void;
  /** An undefined value removes that filter. */
  updateFilters: (changes: AdvocateFilters) => void;
  clearFilters: () => void;
}

/**
 * React can discard an update made during render when it replays an earlier no-op update. With
 * `preset` in the same state value as `filters`, a discarded preset is applied again.
 */
interface SearchState {
  preset?: TabParams['Advocates'];
  filters: AdvocateFilters;
  searchFieldKey: number;
}

const NO_FILTERS: Record<keyof AdvocateFilters, undefined> = {
  q: undefined,
  literal: undefined,
  areas: undefined,
  city: undefined,
  state: undefined,
  lang: undefined,
  minYears: undefined,
};

/** A preset replaces the filters, unless it only names an area that their search text suggests. */
function applyPreset(
  { area, q }: NonNullable<TabParams['Advocates']>,
  filters: AdvocateFilters,
  suggestedAreas: string[],
): AdvocateFilters {
  if (area && !q && suggestedAreas.includes(area)) return { ...filters, areas: [area] };
  return { q, areas: area ? [area] : undefined };
}

function hasOnlyCity({ city, q, areas, lang, minYears }: AdvocateFilters): boolean {
  return Boolean(city) && ![q, areas?.length, lang, minYears].some(Boolean);
}

/** The state of Advocate Search. `preset` comes from another screen. */
export function useAdvocateFilters(preset: TabParams['Advocates']): FilterControls {
  const lastCity = useLastCityStore();
  const isReady = useHasHydrated(useLastCityStore);
  const [search, setSearch] = useState<SearchState>({ filters: {}, searchFieldKey: 0 });
  const filters = { ...lastCity, ...search.filters };
  const { data, isPlaceholderData } = useAdvocateSearch(filters, isReady);
  const { suggestedAreas = [], items } = (!isPlaceholderData && data?.pages[0]) || {};
  const isCityEmpty = hasOnlyCity(filters) && items?.length === 0;

  // A remembered city with no advocates would open every launch on an empty list.
  useEffect(() => {
    if (isCityEmpty) saveChanges(useLastCityStore, { city: undefined, state: undefined });
  }, [isCityEmpty]);

  if (preset && preset !== search.preset) {
    setSearch({
      preset,
      filters: applyPreset(preset, search.filters, suggestedAreas),
      searchFieldKey: search.searchFieldKey + 1,
    });
  } else if (isCityEmpty && !search.filters.city) {
    // The city stays on screen after the store forgets it.
    setSearch({ ...search, filters });
  }

  function setSearchText(text: string): void {
    const q = text || undefined;
    setSearch((current) =>
      current.filters.q === q
        ? current
        : { ...current, filters: { ...current.filters, q, literal: undefined } },
    );
  }

  function updateFilters(changes: AdvocateFilters): void {
    setSearch((current) => ({
      ...current,
      filters: { ...current.filters, ...changes },
      searchFieldKey: current.searchFieldKey + ('q' in changes ? 1 : 0),
    }));
    if ('city' in changes) {
      saveChanges(useLastCityStore, {
        city: changes.city,
        state: changes.city ? changes.state : undefined,
      });
    }
  }

  return {
    filters,
    isReady,
    searchFieldKey: search.searchFieldKey,
    setSearchText,
    updateFilters,
    clearFilters: () => updateFilters(NO_FILTERS),
  };
}
