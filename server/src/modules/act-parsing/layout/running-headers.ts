import { hasEditorialWording } from './footnotes.js';
import { DIVISION_HEADING, SCHEDULE_HEADING } from './landmarks.js';

const EDGE_LINE_COUNT = 3;
const MIN_PAGE_SHARE = 0.4;
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];

export const PAGE_NUMBER = /^[-– ]*(?:page )?\d{1,4}(?: ?(?:of|\/) ?\d{1,3})?[-– ]*$|^\([ivx]+\)$/i;
const GAZETTE_HEADER = /^.{0,25}GAZETTE\b.{0,15}EXTRA ?ORDINARY/;

/** Reduces a line to what stays the same from page to page. The act's own lines reduce to "". */
function getHeaderKey(text = ''): string {
  if (PAGE_NUMBER.test(text)) return 'page number';
  if (hasEditorialWording(text) || DIVISION_HEADING.test(text) || SCHEDULE_HEADING.test(text))
    return '';
  return text.replace(/\P{L}/gu, '');
}

/** Removes the line at one edge of each page, if it repeats on nearby pages throughout the document. */
function removeEdgeLines<Line extends { text: string }>(
  pages: Line[][],
  edgeIndex: 0 | -1,
): Line[][] {
  const keys = pages.map((lines) => getHeaderKey(lines.at(edgeIndex)?.text));
  const repeats = keys.map(
    (key, index) => key !== '' && NEIGHBOUR_OFFSETS.some((offset) => keys[index + offset] === key),
  );
  const hasRunningLine = repeats.filter(Boolean).length >= MIN_PAGE_SHARE * pages.length;

  return pages.map((lines, index) => {
    const text = lines.at(edgeIndex)?.text ?? '';
    const isRunningLine =
      (hasRunningLine && repeats[index]) || PAGE_NUMBER.test(text) || GAZETTE_HEADER.test(text);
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
