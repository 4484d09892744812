import { useState } from 'react';

import { useLibrarySearch } from './useLibrarySearch';

interface PracticeAreaSearch {
  onSearch: (searchText: string) => void;
  suggestedIds: string[];
}

/** Returns the OptionSheet props that find a practice area by a problem, such as "bail". */
export function usePracticeAreaSearch(): PracticeAreaSearch {
  const [searchText, setSearchText] = useState('');
  const { data, isPlaceholderData } = useLibrarySearch(searchText, 1);
  const practiceAreas = data && !isPlaceholderData ? data.practiceAreas : [];
  return { onSearch: setSearchText, suggestedIds: practiceAreas.map(({ id }) => id) };
}
