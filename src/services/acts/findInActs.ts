import { findCitedParagraph } from '../../../server/src/shared/paragraph-labels';
import type { TextRange } from '../../utils/textRanges';
import { createTimeSlicer } from '../../utils/timeSlicing';
import { listNameWords, readCitations } from '../../utils/typedCitations';
import { createSnippet, findWordRanges, splitWords } from '../../utils/wordMatching';
import { findCitedSchedules } from './citedSchedules';
import {
  createCitationMatcher,
  createWordMatcher,
  RANKS,
  type PassageMatch,
} from './passageMatchers';
import { createCitedPassage, listBatchReaders, type Passage } from './passages';
import type { Act, ActCopy } from './types';

export const MAX_FIND_RESULTS = 100;

/** Returns null if the act is no longer saved. */
export type CopyOpener = () => Promise<ActCopy | null>;

/** Its `location` has the line of the cited sub-section, or of the first match in the text. */
export interface FindResult extends Pick<
  Passage,
  'heading' | 'notice' | 'scheduleTitle' | 'location'
> {
  act: Act;
  provision: string;
  mappedFrom?: string;
  snippet: string;
  headingHighlights: TextRange[];
  snippetHighlights: TextRange[];
}

interface Match extends PassageMatch {
  act: Act;
  passage: Passage;
}

function locateMatch({ passage: { text }, rank, provision, offset = 0 }: Match): {
  snippet: string;
  paragraphIndex?: number;
} {
  if (provision) {
    const paragraphIndex = findCitedParagraph(text, provision) ?? undefined;
    return {
      paragraphIndex,
      snippet: createSnippet(text.split('\n').slice(paragraphIndex).join(' '), 0),
    };
  }
  const snippet = createSnippet(text, offset);
  if (rank <= RANKS.heading) return { snippet };
  return { snippet, paragraphIndex: text.slice(0, offset).split('\n').length - 1 };
}

function createResult(match: Match, words: string[]): FindResult {
  const { act, passage, rank, provision = passage.number, mappedFrom } = match;
  const { heading, notice, scheduleTitle, location } = passage;
  const { snippet, paragraphIndex } = locateMatch(match);
  const isWordMatch = rank >= RANKS.heading;
  return {
    act,
    provision,
    mappedFrom,
    heading,
    notice,
    scheduleTitle,
    location: { paragraphIndex, ...location },
    snippet,
    headingHighlights: isWordMatch ? findWordRanges(heading, words) : [],
    snippetHighlights: isWordMatch ? findWordRanges(snippet, words) : [],
  };
}

async function findScheduleMatches(copies: ActCopy[], searchText: string): Promise<Match[]> {
  const matches: Match[] = [];
  for (const copy of copies) {
    for (const part of await findCitedSchedules(copy, searchText, copies.length === 1))
      matches.push({ act: copy.act, passage: createCitedPassage(part), rank: RANKS.citation });
  }
  return matches;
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
  const matchWords = bestMatches.length === 0 ? createWordMatcher(words) : undefined;
  const readings = readCitations(searchText);
  const savedActs = copies.map(({ act }) => act);
  for (const copy of copies) {
    const matchCitation = createCitationMatcher(readings, copy.act, savedActs);
    for (const readBatch of listBatchReaders(copy)) {
      await yieldIfDue();
      if (signal.aborted) return [];
      const matches = (await readBatch()).flatMap((passage) => {
        const match = matchCitation(passage) ?? matchWords?.(passage);
        return match ? { ...match, act: copy.act, passage } : [];
      });
      bestMatches = [...bestMatches, ...matches]
        .sort((first, second) => first.rank - second.rank)
        .slice(0, MAX_FIND_RESULTS);
    }
  }
  // After "section 420", the sections that mention it are of use. After "420 IPC", they are noise.
  const citedMatches = bestMatches.filter(({ rank }) => rank <= RANKS.counterpart);
  const namesAct = readings.every((reading) => listNameWords(reading).length > 0);
  const matches = namesAct && citedMatches.length > 0 ? citedMatches : bestMatches;
  return matches.map((match) => createResult(match, words));
}
