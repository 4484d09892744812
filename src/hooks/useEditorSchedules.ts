import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { BodyOf, ResponseOf } from '../services/api/types';
import { useLibraryMutation } from './useEditorActs';

export type EditorSchedule = ResponseOf<'GET /editor/acts/{id}/edition/schedules/{scheduleIndex}'>;
type ScheduleChanges = BodyOf<'PATCH /editor/acts/{id}/schedules/{scheduleIndex}'>;

export interface ScheduleTarget {
  actId: string;
  scheduleIndex: number;
  /** True for a schedule of the pending edition, false for one of the act itself. */
  isEdition: boolean;
}

function getSchedulePath(
  isEdition: boolean,
): `/editor/acts/{id}${'/edition' | ''}/schedules/{scheduleIndex}` {
  return `/editor/acts/{id}${isEdition ? '/edition' : ''}/schedules/{scheduleIndex}`;
}

export function useEditorSchedule(target: ScheduleTarget): UseQueryResult<EditorSchedule> {
  const { actId: id, scheduleIndex, isEdition } = target;
  return useQuery({
    queryKey: ['editorSchedule', target],
    queryFn: ({ signal }) =>
      callApi(`GET ${getSchedulePath(isEdition)}`, { params: { id, scheduleIndex }, signal }),
    gcTime: 0,
  });
}

export function useSaveSchedule({
  actId: id,
  scheduleIndex,
  isEdition,
}: ScheduleTarget): UseMutationResult<unknown, Error, ScheduleChanges> {
  return useLibraryMutation((body: ScheduleChanges) =>
    callApi(`PATCH ${getSchedulePath(isEdition)}`, { params: { id, scheduleIndex }, body }),
  );
}

export function useDeleteSchedule({
  actId: id,
  scheduleIndex,
  isEdition,
}: ScheduleTarget): UseMutationResult<unknown, Error, string> {
  return useLibraryMutation((checksum: string) =>
    callApi(`DELETE ${getSchedulePath(isEdition)}`, {
      params: { id, scheduleIndex },
      query: { checksum },
    }),
  );
}
