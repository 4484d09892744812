import { joinTableCells } from '../../server/src/shared/schedule-parts';
import { normalizeSearchText } from '../../server/src/shared/text-normalization';
import type { TextRange } from './textRanges';

const SNIPPET_LEAD = 50;
const SNIPPET_LENGTH = 180;

/** Latin letters, digits, and Devanagari without its full stops. */
const WORD_CHARACTER = '[a-z0-9\\u0900-\\u0963\\u0966-\\u097F]';

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(new RegExp(`${WORD_CHARACTER}+`, 'g')) ?? [];
}

/** Matches `source` at the start of a word. Words from `splitWords` need no escaping. */
export function createWordStartPattern(source: string, flags = 'i'): RegExp {
  return new RegExp(`(?<!${WORD_CHARACTER})(?:${source})${WORD_CHARACTER}*`, flags);
}

/** Returns a test for a heading that has every word of `text`. */
export function createWordTest(text: string): (heading: string) => boolean {
  const wordPatterns = splitWords(text).map((word) => createWordStartPattern(word));
  return (heading) => wordPatterns.every((pattern) => pattern.test(heading));
}

export function findWordRanges(text: string, words: string[]): TextRange[] {
  return [...text.matchAll(createWordStartPattern(words.join('|'), 'gi'))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns whole words of `text` around `offset`, on one line. */
export function createSnippet(text: string, offset: number): string {
  const start = Math.max(0, offset - SNIPPET_LEAD);
  const end = start + SNIPPET_LENGTH;
  let snippet = joinTableCells(text.slice(start, end)).replace(/\s+/g, ' ');
  if (start > 0) snippet = snippet.replace(/^\S* /, '… ');
  if (end < text.length) snippet = snippet.replace(/ \S*$/, ' …');
  return snippet;
}
