import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { readSection } from '../services/acts/actCopy';
import {
  downloadAct,
  getActQueryKey,
  openAct,
  refreshSavedActs,
} from '../services/acts/actDownloads';
import { findScheduleParts, type CitedPart } from '../services/acts/citedSchedules';
import { findInActs, type CopyOpener } from '../services/acts/findInActs';
import type { FindResult } from '../services/acts/findResults';
import type { ActCopy, ActSection, Schedule } from '../services/acts/types';
import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ResponseOf } from '../services/api/types';
import { showError, showSuccess } from '../stores/feedbackStore';
import {
  listSavedActs,
  openSavedAct,
  removeSavedAct,
  useSavedActStore,
  type ActListing,
  type SavedAct,
} from '../stores/savedActStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const REFRESH_INTERVAL_MS = 60_000;

/** The options of a query that reads from the phone, and so must run offline too. */
const LOCAL_READ = { networkMode: 'always', staleTime: Infinity } as const;

export function useActList(): PagedQuery<ResponseOf<'GET /acts'>> {
  return usePagedQuery({
    queryKey: ['acts'],
    fetchPage: (cursor, signal) => callApi('GET /acts', { query: { cursor }, signal }),
  });
}

export function useSavedActs(): SavedAct[] {
  return useSavedActStore((state) => state.savedActs);
}

export function useIsActSaved(actId: string): boolean {
  return useSavedActStore((state) => state.savedActs.some(({ id }) => id === actId));
}

export function useActDownload(): UseMutationResult<void, Error, ActListing> {
  return useMutation({
    mutationFn: async ({ id, name }) => {
      await downloadAct(id);
      // The act moves to the top of the list, which may be out of view. A failed write reports itself.
      if ((await listSavedActs()).some((act) => act.id === id))
        showSuccess(t('acts.savedAct', { name }));
    },
    onError: (error) => showError(error),
  });
}

export async function removeActFromPhone(actId: string): Promise<void> {
  await removeSavedAct(actId);
  queryClient.removeQueries({ queryKey: getActQueryKey(actId) });
}

/** Checks the saved acts on mount, on reconnection and on return to the foreground. */
export function useSavedActRefresh(): UseQueryResult<number> {
  return useQuery({
    queryKey: ['acts', 'refresh'],
    queryFn: refreshSavedActs,
    staleTime: REFRESH_INTERVAL_MS,
    refetchOnReconnect: 'always',
  });
}

export function useAct(actId: string): UseQueryResult<ActCopy> {
  return useQuery({
    ...LOCAL_READ,
    queryKey: getActQueryKey(actId),
    queryFn: () => openAct(actId),
    refetchOnReconnect: true,
  });
}

/** The data is null if the act has no such section. */
export function useSection(
  copy: ActCopy | undefined,
  sectionId: string,
): UseQueryResult<ActSection | null> {
  const sectionIndex = copy?.sections.findIndex(({ id }) => id === sectionId) ?? -1;
  return useQuery({
    ...LOCAL_READ,
    queryKey: ['actSection', sectionId, copy?.act.contentVersion],
    queryFn: async () =>
      (copy && sectionIndex >= 0 && (await readSection(copy, sectionIndex))) || null,
    enabled: Boolean(copy),
    // The previous section stays for the moment that the next takes to read.
    placeholderData: keepPreviousData,
  });
}

export function useSchedule(
  copy: ActCopy | undefined,
  scheduleIndex: number,
): UseQueryResult<Schedule | null> {
  return useQuery({
    ...LOCAL_READ,
    queryKey: ['actSchedule', copy?.act.id, scheduleIndex, copy?.act.contentVersion],
    queryFn: async () => (await copy?.readSchedule(scheduleIndex)) ?? null,
    enabled: Boolean(copy),
    placeholderData: keepPreviousData,
  });
}

export function useScheduleParts(copy: ActCopy, searchText: string): UseQueryResult<CitedPart[]> {
  return useQuery({
    ...LOCAL_READ,
    queryKey: ['scheduleParts', copy.act.contentVersion, searchText],
    queryFn: () => findScheduleParts(copy, searchText),
    gcTime: 0,
  });
}

/** Finds in one act or, without `actId`, in every saved act. */
export function useFindInActs(
  searchText: string,
  actId: string | undefined,
): UseQueryResult<FindResult[]> {
  const savedActs = useSavedActs();

  function listCopyOpeners(): CopyOpener[] {
    if (!actId) return savedActs.map((savedAct) => () => openSavedAct(savedAct.id));
    const openCopy: CopyOpener = async () =>
      queryClient.getQueryData<ActCopy>(getActQueryKey(actId)) ?? openAct(actId);
    return [openCopy];
  }

  return useQuery({
    ...LOCAL_READ,
    queryKey: ['findInActs', actId, searchText],
    queryFn: ({ signal }) => findInActs(listCopyOpeners(), searchText, signal),
    enabled: searchText !== '',
    gcTime: 0,
  });
}
