import { joinTableCells } from '../../shared/schedule-parts.js';
import type { Highlight, SectionHit } from './schemas.js';
import { toTerm } from './terms.js';

interface TermOccurrence extends Highlight {
  term: string;
}

export type TermFinder = (text: string) => TermOccurrence[];

export type Snippet = Pick<SectionHit, 'snippet' | 'snippetHighlights' | 'paragraphIndex'>;

const SNIPPET_LENGTH = 180;
const LEADING_CONTEXT_LENGTH = 40;
const ELLIPSIS = '…';

/** Returns a function that finds the words in a text whose term is one of `terms`. */
export function createTermFinder(terms: string[]): TermFinder {
  if (terms.length === 0) return () => [];
  // Stemming changes only the end of a word, so the first letters select the words worth stemming.
  const prefixes = terms.map((term) => term.slice(0, Math.min(4, Math.max(2, term.length - 1))));
  const pattern = new RegExp(
    String.raw`(?<![\w\u0900-\u0963])(?:${prefixes.join('|')})[\w\u0900-\u0963]*`,
    'gi',
  );

  return (text) => {
    const occurrences: TermOccurrence[] = [];
    for (const { 0: word, index } of text.matchAll(pattern)) {
      const term = toTerm(word.toLowerCase());
      if (terms.includes(term)) occurrences.push({ term, start: index, end: index + word.length });
    }
    return occurrences;
  };
}

/** Returns the offset of the first occurrence that has the most distinct terms close after it. */
function findDensestOffset(occurrences: TermOccurrence[]): number {
  let best = { offset: 0, termCount: 0 };
  let windowEnd = 0;
  for (const [index, { start }] of occurrences.entries()) {
    const maxEnd = start + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
    while ((occurrences[windowEnd]?.end ?? Infinity) <= maxEnd) windowEnd += 1;
    if (windowEnd - index <= best.termCount) continue;
    const termCount = new Set(occurrences.slice(index, windowEnd).map(({ term }) => term)).size;
    if (termCount > best.termCount) best = { offset: start, termCount };
  }
  return best.offset;
}

/** Cuts the best passage of `text` at word boundaries. Highlights are offsets in the snippet. */
export function createSnippet(text: string, findTerms: TermFinder): Snippet {
  const occurrences = findTerms(text);
  const contextStart = findDensestOffset(occurrences) - LEADING_CONTEXT_LENGTH;
  const isCutAtStart = contextStart > 0 && text.length > SNIPPET_LENGTH;
  const start = isCutAtStart
    ? contextStart +
      text.slice(contextStart, contextStart + LEADING_CONTEXT_LENGTH).search(/\s/) +
      1
    : 0;
  const isCutAtEnd = start + SNIPPET_LENGTH < text.length;
  const passage = joinTableCells(text.slice(start, start + SNIPPET_LENGTH)).replaceAll('\n', ' ');
  const length = isCutAtEnd && passage.includes(' ') ? passage.lastIndexOf(' ') : passage.length;

  const prefix = isCutAtStart ? ELLIPSIS : '';
  const shift = prefix.length - start;
  const highlights = occurrences.filter(
    (occurrence) => occurrence.start >= start && occurrence.end <= start + length,
  );
  return {
    snippet: prefix + passage.slice(0, length) + (isCutAtEnd ? ELLIPSIS : ''),
    snippetHighlights: highlights.map((highlight) => ({
      start: highlight.start + shift,
      end: highlight.end + shift,
    })),
    paragraphIndex: highlights[0]
      ? text.slice(0, highlights[0].start).split('\n').length - 1
      : null,
  };
}
