import { citesSection } from '../../../server/src/shared/quantities';
import { readOrderKey } from '../../../server/src/shared/schedule-citation';
import { normalizeCitation } from '../../../server/src/shared/text-normalization';
import { readActName } from '../../../server/src/shared/typed-act-name';
import { listNameWords, type CitationReading } from '../../../server/src/shared/typed-citation';
import { createTimeSlicer } from '../../utils/timeSlicing';
import { removeActName } from '../../utils/typedCitations';
import { splitWords } from '../../utils/wordMatching';
import { findCitedSchedules } from './citedSchedules';
import { addClassifications, createResult, type FindResult, type Match } from './findResults';
import {
  createCitationMatcher,
  createTopicMatcher,
  createWordMatcher,
  RANKS,
} from './passageMatchers';
import { createCitedPassage, listBatchReaders } from './passages';
import { resolveSectionCitations } from './sectionCitations';
import { readTopicCitations } from './topicCitations';
import type { ActCopy } from './types';

export const MAX_FIND_RESULTS = 100;

/** Returns null if the act is no longer saved. */
export type CopyOpener = () => Promise<ActCopy | null>;

/** "Is 420 IPC bailable or not" is a search for "420 IPC". */
const CLASSIFICATION_QUESTION = /\b(?:non-? ?)?(?:bailable|cogni[sz]able)(?: or\b)?(?: not\b)?/g;

function removeClassificationQuestion(text: string): string {
  const subject = text.replace(CLASSIFICATION_QUESTION, '');
  return subject === text ? text : subject.replace(/^is /, '');
}

async function findScheduleMatches(copies: ActCopy[], searchText: string): Promise<Match[]> {
  const matches: Match[] = [];
  for (const copy of copies) {
    for (const part of await findCitedSchedules(copy, searchText, copies.length === 1))
      matches.push({
        act: copy.act,
        passage: createCitedPassage(part),
        rank: readOrderKey(part.scheduleTitle) ? RANKS.order : RANKS.scheduleCitation,
      });
  }
  return matches;
}

/** Returns the rank of the worst match that still answers `query`. */
function getMaxRank(query: string, readings: CitationReading[], matches: Match[]): number {
  // After "section 420", the sections that mention it are of use. After "420 IPC", they are noise.
  const namesAct = readings.every((reading) => listNameWords(reading).length > 0);
  if (namesAct && matches.some(({ rank }) => rank <= RANKS.counterpart)) return RANKS.counterpart;
  // The scattered words of "section 3 Arms Act" would be mistaken for a section of that act.
  return readActName(query) && citesSection(query) ? RANKS.phrase : RANKS.words;
}

/**
 * Finds the passages that `searchText` cites or that have every word of it, best first. It returns
 * to the event loop between batches, so typing is never blocked, and stops when `signal` aborts.
 */
export async function findInActs(
  copyOpeners: CopyOpener[],
  searchText: string,
  signal: AbortSignal,
): Promise<FindResult[]> {
  const words = splitWords(searchText);
  if (words.length === 0) return [];

  const yieldIfDue = createTimeSlicer();
  const copies: ActCopy[] = [];
  for (const openCopy of copyOpeners) {
    const copy = await openCopy();
    if (copy) copies.push(copy);
    await yieldIfDue();
    if (signal.aborted) return [];
  }

  let bestMatches = await findScheduleMatches(copies, searchText);
  // Many sections have the words of "Order 39 Rule 1", and none of them is an answer to it.
  const citesSchedule = bestMatches.length > 0;
  const query = normalizeCitation(searchText);
  const subject = removeClassificationQuestion(query);
  const readings = await resolveSectionCitations(copies, subject, bestMatches[0]?.act);
  const topicReadings = [...new Set([query, subject])].flatMap(readTopicCitations);
  const savedActs = copies.map(({ act }) => act);
  for (const copy of copies) {
    const matchCitation = createCitationMatcher(readings, copy.act, savedActs);
    const matchTopic = createTopicMatcher(topicReadings, copy.act);
    const matchWords = citesSchedule
      ? undefined
      : createWordMatcher(removeActName(words, copy.act));
    for (const readBatch of listBatchReaders(copy)) {
      await yieldIfDue();
      if (signal.aborted) return [];
      const matches = (await readBatch()).flatMap((passage) => {
        const match = matchCitation(passage) ?? matchTopic(passage) ?? matchWords?.(passage);
        return match ? { ...match, act: copy.act, passage } : [];
      });
      bestMatches = [...bestMatches, ...matches]
        .sort((first, second) => first.rank - second.rank)
        .slice(0, MAX_FIND_RESULTS);
    }
  }
  const maxRank = getMaxRank(subject, readings, bestMatches);
  const matches = bestMatches.filter(({ rank }) => rank <= maxRank);
  return matches.map((match) => {
    const result = createResult(match, words);
    return subject === query ? result : addClassifications(result, match.passage);
  });
}
