import { isStatuteWord } from '../../../server/src/shared/name-keys';
import {
  isCertainCitation,
  readScheduleCitation,
} from '../../../server/src/shared/schedule-citation';
import {
  citesTitle,
  findCitedParts,
  type SchedulePart,
} from '../../../server/src/shared/schedule-parts';
import { isActName } from '../../utils/typedCitations';
import { normalizeCitation } from '../../utils/wordMatching';
import type { ActCopy } from './types';

export interface CitedPart extends SchedulePart {
  scheduleIndex: number;
  scheduleTitle: string;
}

/** A whole schedule opens at its top, with no paragraph marked. */
export function locatePart({ provision, scheduleIndex, paragraphIndex }: CitedPart): {
  scheduleIndex: number;
  paragraphIndex?: number;
} {
  return provision ? { scheduleIndex, paragraphIndex } : { scheduleIndex };
}

/**
 * Returns the Orders, rules, schedules or articles of `copy` that `searchText` cites. Unless
 * `isOnlyAct` is set, an article needs the act's name: a bare one is the Constitution's.
 */
export async function findCitedSchedules(
  copy: ActCopy,
  searchText: string,
  isOnlyAct: boolean,
): Promise<CitedPart[]> {
  const citation = readScheduleCitation(normalizeCitation(searchText));
  if (!citation) return [];
  const { words, unitName, scheduleKey } = citation;
  if (unitName === 'article' && copy.act.unitName === 'article' && !scheduleKey) return [];
  const isActImplied =
    words.length === 0
      ? isOnlyAct || unitName !== 'article'
      : isCertainCitation(citation) && !words.some(isStatuteWord) && (isOnlyAct || !scheduleKey);
  if (!isActImplied && !isActName(words, copy.act)) return [];

  const citedParts: CitedPart[] = [];
  for (const [scheduleIndex, scheduleTitle] of copy.scheduleTitles.entries()) {
    const schedule =
      citesTitle(citation, scheduleTitle) && (await copy.readSchedule(scheduleIndex));
    if (!schedule) continue;
    for (const part of findCitedParts(citation, schedule))
      citedParts.push({ ...part, scheduleIndex, scheduleTitle });
  }
  return citedParts;
}
