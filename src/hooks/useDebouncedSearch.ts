import { useEffect, useEffectEvent } from 'react';

import { SEARCH_DEBOUNCE_MS } from '../constants/limits';

/** Calls `onSearch` once `searchText` has stopped changing. */
export function useDebouncedSearch(
  searchText: string,
  onSearch: (searchText: string) => void,
): void {
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => reportSearch(searchText), SEARCH_DEBOUNCE_MS);
    return (): void => clearTimeout(timer);
  }, [searchText]);
}
