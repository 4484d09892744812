import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';

export type ReferenceData = ResponseOf<'GET /reference-data'>;

type LabelLookup = (listName: keyof ReferenceData, id: string | null) => string;

export function useReferenceData(): UseQueryResult<ReferenceData> {
  return useQuery({
    queryKey: ['referenceData'],
    queryFn: () => callApi('GET /reference-data'),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns a function that gives an id's label, or an empty string until the lists have loaded. */
export function useReferenceLabel(): LabelLookup {
  const { data } = useReferenceData();
  return (listName, id) => data?.[listName].find((entry) => entry.id === id)?.label ?? '';
}
