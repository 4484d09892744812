import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '../services/api/ApiError';
import { callApi } from '../services/api/client';
import type { BodyOf, ResponseOf } from '../services/api/types';
import { confirmOverwrite } from '../services/editConflicts';
import type { ScheduleValues } from '../validation/acts';
import { useLibraryMutation } from './useEditorActs';

export type EditorSchedule = ResponseOf<'GET /editor/acts/{id}/edition/schedules/{scheduleIndex}'>;
type NewSchedule = BodyOf<'POST /editor/acts/{id}/schedules'>;
type ScheduleChanges = BodyOf<'PATCH /editor/acts/{id}/schedules/{scheduleIndex}'>;

export interface ScheduleTarget {
  actId: string;
  scheduleIndex: number;
  /** True for a schedule of the pending edition, false for one of the act itself. */
  isEdition: boolean;
}

function getSchedulesPath(isEdition: boolean): `/editor/acts/{id}${'/edition' | ''}/schedules` {
  return `/editor/acts/{id}${isEdition ? '/edition' : ''}/schedules`;
}

function fetchSchedule(
  { actId: id, scheduleIndex, isEdition }: ScheduleTarget,
  signal?: AbortSignal,
): Promise<EditorSchedule> {
  return callApi(`GET ${getSchedulesPath(isEdition)}/{scheduleIndex}`, {
    params: { id, scheduleIndex },
    signal,
  });
}

function patchSchedule(
  { actId: id, scheduleIndex, isEdition }: ScheduleTarget,
  body: ScheduleChanges,
): Promise<EditorSchedule> {
  return callApi(`PATCH ${getSchedulesPath(isEdition)}/{scheduleIndex}`, {
    params: { id, scheduleIndex },
    body,
  });
}

export function useEditorSchedule(target: ScheduleTarget): UseQueryResult<EditorSchedule> {
  return useQuery({
    queryKey: ['editorSchedule', target],
    queryFn: ({ signal }) => fetchSchedule(target, signal),
    gcTime: 0,
  });
}

export function useAddSchedule({
  actId: id,
  isEdition,
}: Omit<ScheduleTarget, 'scheduleIndex'>): UseMutationResult<unknown, Error, NewSchedule> {
  return useLibraryMutation((body: NewSchedule) =>
    callApi(`POST ${getSchedulesPath(isEdition)}`, { params: { id }, body }),
  );
}

/** Asks before it replaces a text that changed after `base`, and resolves to null if declined. */
export function useSaveSchedule(
  target: ScheduleTarget,
  base: EditorSchedule,
): UseMutationResult<EditorSchedule | null, Error, ScheduleValues> {
  return useLibraryMutation(async (values: ScheduleValues) => {
    try {
      return await patchSchedule(target, { ...values, checksum: base.checksum });
    } catch (error) {
      if (!hasErrorCode(error, 'schedule_changed')) throw error;
      const stored = await fetchSchedule(target);
      // With another title, it may be a different schedule that has moved to this index.
      if (stored.title !== base.title) throw error;
      if (!(await confirmOverwrite(stored.text, values.text))) return null;
      return patchSchedule(target, { ...values, checksum: stored.checksum });
    }
  });
}

export function useDeleteSchedule({
  actId: id,
  scheduleIndex,
  isEdition,
}: ScheduleTarget): UseMutationResult<unknown, Error, string> {
  return useLibraryMutation((checksum: string) =>
    callApi(`DELETE ${getSchedulesPath(isEdition)}/{scheduleIndex}`, {
      params: { id, scheduleIndex },
      query: { checksum },
    }),
  );
}
