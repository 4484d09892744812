import type { ScheduleHit, SectionHit } from '../hooks/useLibrarySearch';
import type { StackParams } from './types';

export function getHitReaderParams({
  actId,
  id,
  paragraphIndex,
  provision,
}: SectionHit): StackParams['SectionReader'] {
  return { actId, sectionId: id, paragraphIndex, provision };
}

export function getScheduleReaderParams({
  actId,
  scheduleIndex,
  paragraphIndex,
}: ScheduleHit): StackParams['ScheduleReader'] {
  return { actId, scheduleIndex, paragraphIndex };
}
