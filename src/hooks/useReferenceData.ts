import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';

export type ReferenceData = ResponseOf<'GET /reference-data'>;

export type LabelLookup = (listName: keyof ReferenceData, ids: string | string[] | null) => string;

export function useReferenceData(): UseQueryResult<ReferenceData> {
  return useQuery({
    queryKey: ['referenceData'],
    queryFn: () => callApi('GET /reference-data'),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns a function that joins the labels of ids. It gives '' until the lists have loaded. */
export function useReferenceLabel(): LabelLookup {
  const { data } = useReferenceData();
  return (listName, ids) =>
    [ids]
      .flat()
      .flatMap((id) => data?.[listName].find((entry) => entry.id === id)?.label ?? [])
      .join(', ');
}
