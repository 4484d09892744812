import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { BodyOf, ResponseOf } from '../services/api/types';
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

export function useEditorSchedule(target: ScheduleTarget): UseQueryResult<EditorSchedule> {
  const { actId: id, scheduleIndex, isEdition } = target;
  return useQuery({
    queryKey: ['editorSchedule', target],
    queryFn: ({ signal }) =>
      callApi(`GET ${getSchedulesPath(isEdition)}/{scheduleIndex}`, {
        params: { id, scheduleIndex },
        signal,
      }),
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

export function useSaveSchedule({
  actId: id,
  scheduleIndex,
  isEdition,
}: ScheduleTarget): UseMutationResult<unknown, Error, ScheduleChanges> {
  return useLibraryMutation((body: ScheduleChanges) =>
    callApi(`PATCH ${getSchedulesPath(isEdition)}/{scheduleIndex}`, {
      params: { id, scheduleIndex },
      body,
    }),
  );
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
