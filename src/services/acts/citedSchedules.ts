import { toNumberKey } from '../../../server/src/shared/find-citations';
import { isStatuteWord } from '../../../server/src/shared/name-keys';
import { citesSection } from '../../../server/src/shared/quantities';
import {
  isCertainCitation,
  listChainedCitations,
  readOrderKey,
  readScheduleCitation,
  type ScheduleCitation,
} from '../../../server/src/shared/schedule-citation';
import {
  citesTitle,
  findCitedParts,
  hasScheduleArticles,
  listScheduleEntries,
  type SchedulePart,
} from '../../../server/src/shared/schedule-parts';
import { normalizeCitation } from '../../../server/src/shared/text-normalization';
import { createTimeSlicer } from '../../utils/timeSlicing';
import { hasActName, isActName } from '../../utils/typedCitations';
import { createWordTest, splitWords } from '../../utils/wordMatching';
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

async function readCitedParts(copy: ActCopy, citation: ScheduleCitation): Promise<CitedPart[]> {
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

/**
 * Returns the Orders, rules, schedules or articles of `copy` that `searchText` cites. Unless
 * `isOnlyAct` is set, a bare article is sought only in an act whose schedule is cited by article.
 */
export async function findCitedSchedules(
  copy: ActCopy,
  searchText: string,
  isOnlyAct: boolean,
): Promise<CitedPart[]> {
  const query = normalizeCitation(searchText);
  const citation = readScheduleCitation(query);
  if (!citation) return [];
  const { words, unitName, scheduleKey } = citation;
  if (unitName === 'article' && copy.act.unitName === 'article' && !scheduleKey) return [];
  const isActImplied =
    words.length === 0
      ? isOnlyAct ||
        unitName !== 'article' ||
        scheduleKey !== null ||
        hasScheduleArticles(copy.act.name)
      : isCertainCitation(citation) && !words.some(isStatuteWord) && (isOnlyAct || !scheduleKey);
  // Beside other words, the act's name does not make a citation of "order 7 days" or "rule 5".
  const namesAct = isCertainCitation(citation) || citation.isShorthand ? hasActName : isActName;
  const isCertain = isActImplied || namesAct(words, copy.act);
  if (!isCertain && !(citation.isShorthand && citesSection(query))) return [];

  const partLists = listChainedCitations(citation).map((chained) => readCitedParts(copy, chained));
  const parts = (await Promise.all(partLists)).flat();
  // The subject confirms the citation in "39/1 injunction".
  const hasWords = createWordTest(words.join(' '));
  return isCertain || parts.some(({ heading }) => hasWords(heading)) ? parts : [];
}

/** Returns the cited parts of `copy`, or else the articles of that number and the matching headings. */
export async function findScheduleParts(copy: ActCopy, searchText: string): Promise<CitedPart[]> {
  const citedParts = await findCitedSchedules(copy, searchText, true);
  if (citedParts.length > 0 || splitWords(searchText).length === 0) return citedParts;

  const hasArticles = hasScheduleArticles(copy.act.name);
  const numberKey = toNumberKey(normalizeCitation(searchText));
  const hasWords = createWordTest(searchText);
  const yieldIfDue = createTimeSlicer();
  const parts: CitedPart[] = [];
  for (const [scheduleIndex, scheduleTitle] of copy.scheduleTitles.entries()) {
    if (!hasArticles && !readOrderKey(scheduleTitle)) continue;
    await yieldIfDue();
    const schedule = await copy.readSchedule(scheduleIndex);
    for (const entry of listScheduleEntries(schedule?.text ?? '')) {
      if ((hasArticles && entry.provision === numberKey) || hasWords(entry.heading))
        parts.push({ ...entry, scheduleIndex, scheduleTitle });
    }
  }
  return parts;
}
