import { useState } from 'react';

import type { TabParams } from '../navigation/types';
import { useLastCityStore } from '../stores/lastCityStore';
import { saveChanges, useHasHydrated } from '../stores/persistence';
import type { AdvocateFilters } from './useAdvocates';

export interface FilterControls {
  filters: AdvocateFilters;
  /** False until the remembered city has been read from storage. */
  isReady: boolean;
  /** Changes when the search text is cleared from outside the search field. */
  searchFieldKey: number;
  setSearchText: (text: string) => void;
  /** An undefined value removes that filter. */
  updateFilters: (changes: AdvocateFilters) => void;
  clearFilters: () => void;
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

/** The state of Advocate Search. A new `preset`, from another screen, replaces it. */
export function useAdvocateFilters(preset: TabParams['Advocates']): FilterControls {
  const lastCity = useLastCityStore((state) => state.city);
  const isReady = useHasHydrated(useLastCityStore);
  const [filters, setFilters] = useState<AdvocateFilters>({});
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [appliedPreset, setAppliedPreset] = useState<typeof preset>();

  if (preset && preset !== appliedPreset) {
    setAppliedPreset(preset);
    setFilters({ areas: [preset.area], city: preset.city ?? lastCity });
    setSearchFieldKey(searchFieldKey + 1);
  }

  function setSearchText(text: string): void {
    const q = text || undefined;
    setFilters((current) => (current.q === q ? current : { ...current, q, literal: undefined }));
  }

  function updateFilters(changes: AdvocateFilters): void {
    setFilters((current) => ({ ...current, ...changes }));
    if ('q' in changes) setSearchFieldKey(searchFieldKey + 1);
    if ('city' in changes) saveChanges(useLastCityStore, { city: changes.city });
  }

  return {
    filters: { city: lastCity, ...filters },
    isReady,
    searchFieldKey,
    setSearchText,
    updateFilters,
    clearFilters: () => updateFilters(NO_FILTERS),
  };
}
