import { hasEditorialWording } from './footnotes.js';
import {
  DIVISION_HEADING,
  SCHEDULE_HEADING,
  STATE_AMENDMENT_HEADING,
  STATE_LABEL,
} from './line-patterns.js';

const EDGE_LINE_COUNT = 3;
const MIN_PAGE_SHARE = 0.4;
const MIN_PAGE_COUNT = 4;
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];

const ACT_HEADINGS = [SCHEDULE_HEADING, STATE_AMENDMENT_HEADING, STATE_LABEL, /^FORM\b/];
const PAGE_NUMBER = /^[-– ]*(?:page )?\d{1,4}(?: ?(?:of|\/) ?\d{1,3})?[-– ]*$|^\([ivx]+\)$/i;

/** Many pages of a table can end in the same words, such as "and fine." */
const SENTENCE_REMAINDER = /^\p{Ll}.*[.;,]$/u;

/** A long table repeats "1 2 3" or "(1) (2) (3)" above its columns on each page. */
const COLUMN_NUMBERS = /^\(?1\)? \(?2\)?(?: \(?\d\)?)+$/;

/** Headers that are known without repetition: the Gazette's, and "(Part III.—Fundamental Rights)". */
const PUBLISHER_HEADER =
  /^.{0,25}(?:GAZETTE\b.{0,15}EXTRA ?ORDINARY|भारत ?का ?राजपत्र[ :]*असाधारण)|^\((?:Part [IVX]+[A-C]?\.? ?[—–-].*|\w+ Schedule\.?)\)$/;

/** Reduces a line to what stays the same from page to page. The act's own lines reduce to "". */
function getHeaderKey(text = ''): string {
  if (PAGE_NUMBER.test(text)) return 'page number';
  if (SENTENCE_REMAINDER.test(text)) return '';
  if (hasEditorialWording(text) || ACT_HEADINGS.some((pattern) => pattern.test(text))) return '';
  return DIVISION_HEADING.test(text) || COLUMN_NUMBERS.test(text)
    ? text
    : text.replace(/\P{L}/gu, '');
}

/** Finds the keys that repeat on nearby pages, throughout the document or through one part of it. */
function findRunningKeys(keys: string[]): Set<string> {
  const repeatedKeys = keys.filter(
    (key, index) => key !== '' && NEIGHBOUR_OFFSETS.some((offset) => keys[index + offset] === key),
  );
  if (repeatedKeys.length >= MIN_PAGE_SHARE * keys.length) return new Set(repeatedKeys);
  return new Set(
    repeatedKeys.filter(
      (key) => repeatedKeys.filter((other) => other === key).length >= MIN_PAGE_COUNT,
    ),
  );
}

function removeEdgeLines<Line extends { text: string }>(
  pages: Line[][],
  edgeIndex: 0 | -1,
): Line[][] {
  const runningKeys = findRunningKeys(
    pages.map((lines) => getHeaderKey(lines.at(edgeIndex)?.text)),
  );
  return pages.map((lines) => {
    const text = lines.at(edgeIndex)?.text ?? '';
    const isRunningLine =
      runningKeys.has(getHeaderKey(text)) || PAGE_NUMBER.test(text) || PUBLISHER_HEADER.test(text);
    return isRunningLine ? lines.toSpliced(edgeIndex, 1) : lines;
  });
}

/** Removes page numbers and running headers and footers, working inwards from both edges. */
export function removeRunningHeaders<Line extends { text: string }>(pages: Line[][]): Line[][] {
  let remainingPages = pages;
  for (let depth = 0; depth < EDGE_LINE_COUNT; depth += 1) {
    remainingPages = removeEdgeLines(removeEdgeLines(remainingPages, 0), -1);
  }
  return remainingPages;
}
