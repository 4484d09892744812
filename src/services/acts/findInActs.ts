import { convertDevanagariDigits } from '../../utils/convertDevanagariDigits';
import type { TextRange } from '../../utils/textRanges';
import { createTimeSlicer } from '../../utils/timeSlicing';
import {
  createSnippet,
  createWordStartPattern,
  findWordRanges,
  splitWords,
} from '../../utils/wordMatching';
import { listChunkIndexes } from './actCopy';
import type { Act, ActCopy, ActSection } from './types';

export const MAX_FIND_RESULTS = 100;

/** Better matches have lower ranks. */
const RANKS = { number: 0, heading: 1, phrase: 2, words: 3 };

/** A section, or one line of a schedule. */
interface Passage extends Pick<ActSection, 'number' | 'heading' | 'text' | 'notice'> {
  location: ({ sectionId: string } | { scheduleIndex: number }) & { paragraphIndex?: number };
}

/** Returns null if the act is no longer saved. */
export type CopyOpener = () => Promise<ActCopy | null>;

/** Its `location` has the line of the first match, unless the number or the heading matched. */
export interface FindResult extends Omit<Passage, 'text'> {
  act: Act;
  snippet: string;
  headingHighlights: TextRange[];
  snippetHighlights: TextRange[];
}

interface Match {
  act: Act;
  passage: Passage;
  rank: number;
  /** Where the match starts in the passage's text. */
  offset: number;
}

/** Drops the act's own short name, so that "BNS 103" looks for 103 in the BNS. */
function removeActName(words: string[], act: Act): string[] {
  const nameWords = splitWords(act.shortNames.join(' '));
  const otherWords = words.filter((word) => !nameWords.includes(word) && word !== act.unitName);
  return otherWords.length === 1 && /^[\d०-९]/.test(otherWords.join()) ? otherWords : words;
}

function createMatcher(act: Act, typedWords: string[]): (passage: Passage) => Match[] {
  const words = removeActName(typedWords, act);
  const typedNumber = convertDevanagariDigits(words.join(''));
  const wordPatterns = words.map((word) => createWordStartPattern(word));
  const phrasePattern = createWordStartPattern(words.join('\\W+'));
  const anyWordPattern = createWordStartPattern(words.join('|'));

  function rankPassage(passage: Passage): number | null {
    const { number, text, location } = passage;
    // A schedule's title matches once, with its first line.
    const heading = location.paragraphIndex ? '' : passage.heading;
    if (splitWords(number).join('') === typedNumber) return RANKS.number;
    if (!wordPatterns.every((pattern) => pattern.test(heading) || pattern.test(text))) return null;
    if (wordPatterns.every((pattern) => pattern.test(heading))) return RANKS.heading;
    return phrasePattern.test(text) ? RANKS.phrase : RANKS.words;
  }

  return (passage) => {
    const rank = rankPassage(passage);
    if (rank === null) return [];
    const offset = passage.text.search(rank === RANKS.words ? anyWordPattern : phrasePattern);
    return [{ act, passage, rank, offset }];
  };
}

/** Each function reads one small batch of the act's passages. */
function listBatchReaders(copy: ActCopy): (() => Promise<Passage[]>)[] {
  const sectionReaders = listChunkIndexes(copy).map(
    (chunkIndex) => async (): Promise<Passage[]> => {
      const sections = await copy.readChunk(chunkIndex);
      return sections.map((section) => ({ ...section, location: { sectionId: section.id } }));
    },
  );
  const scheduleReaders = copy.scheduleTitles.map(
    (heading, scheduleIndex) => async (): Promise<Passage[]> => {
      const text = (await copy.readSchedule(scheduleIndex))?.text ?? '';
      return text.split('\n').map((line, paragraphIndex) => ({
        number: '',
        heading,
        text: line,
        notice: null,
        location: { scheduleIndex, paragraphIndex },
      }));
    },
  );
  return [...sectionReaders, ...scheduleReaders];
}

function createResult({ act, passage, rank, offset }: Match, words: string[]): FindResult {
  const { number, heading, notice, location } = passage;
  const snippet = createSnippet(passage.text, offset);
  const isTextMatch = rank === RANKS.phrase || rank === RANKS.words;
  const paragraphIndex = passage.text.slice(0, offset).split('\n').length - 1;
  return {
    act,
    number,
    heading,
    notice,
    location: isTextMatch ? { paragraphIndex, ...location } : location,
    snippet,
    headingHighlights: findWordRanges(heading, words),
    snippetHighlights: findWordRanges(snippet, words),
  };
}

/**
 * Finds the passages that have every word of `searchText`, best first. It returns to the event
 * loop between batches, so typing is never blocked, and stops when `signal` aborts.
 */
export async function findInActs(
  copyOpeners: CopyOpener[],
  searchText: string,
  signal: AbortSignal,
): Promise<FindResult[]> {
  const words = splitWords(searchText);
  if (words.length === 0) return [];

  const yieldIfDue = createTimeSlicer();
  let bestMatches: Match[] = [];
  for (const openCopy of copyOpeners) {
    const copy = await openCopy();
    if (!copy) continue;
    const matchPassage = createMatcher(copy.act, words);
    for (const readBatch of listBatchReaders(copy)) {
      await yieldIfDue();
      if (signal.aborted) return [];
      const matches = (await readBatch()).flatMap(matchPassage);
      bestMatches = [...bestMatches, ...matches]
        .sort((first, second) => first.rank - second.rank)
        .slice(0, MAX_FIND_RESULTS);
    }
  }
  return bestMatches.map((match) => createResult(match, words));
}
