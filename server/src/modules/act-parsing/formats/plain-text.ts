import type { ActDraft } from '../draft.js';
import {
  attachFootnotes,
  hasEditorialWording,
  isEditorialNote,
  matchFootnoteStart,
  type PageText,
} from '../layout/footnotes.js';
import { joinDetachedMarkers } from '../layout/markers.js';
import { convertTextToLines } from '../layout/paragraphs.js';
import { removeRunningHeaders } from '../layout/running-headers.js';
import type { SourceLine } from '../layout/types.js';
import { splitMarkedHeading } from '../structure/headings.js';
import { readLines } from '../structure/read-lines.js';
import { removeMarkup } from './markup.js';

/** Text copied from a PDF keeps its page breaks as form feeds, or as page numbers alone on a line. */
const PAGE_BREAK = /\f|^[ \t]*\d{1,4}[ \t]*$/m;

function isSectionOpening({ text }: SourceLine): boolean {
  return (
    /^\W*\d/.test(text) &&
    !/: ?[—–―-]+$/.test(text) &&
    !isEditorialNote(text) &&
    !!splitMarkedHeading(text)
  );
}

function findFootnotesEnd(lines: SourceLine[], start: number): number {
  const numberedIndexes = [...lines.keys()].filter(
    (index) => index >= start && /^\d+\. \D/.test(lines[index]?.text ?? ''),
  );
  const breaksSequence = (index: number, position: number): boolean => {
    const text = lines[index]?.text ?? '';
    return Number.parseInt(text, 10) !== position + 1 && !hasEditorialWording(text);
  };
  return numberedIndexes.find(breaksSequence) ?? lines.length;
}

/** Footnotes start at 1 and run to the end of the page, so no section can open below them. */
function separateFootnotes(lines: SourceLine[]): PageText {
  const lastOpeningIndex = lines.findLastIndex(isSectionOpening);
  const start = lines.findIndex(
    ({ text }, index) =>
      index > lastOpeningIndex &&
      matchFootnoteStart(text)?.marker === '1' &&
      (isEditorialNote(text) || hasEditorialWording(text)),
  );
  if (start < 0) return { lines, footnoteLines: [] };
  const end = findFootnotesEnd(lines, start);
  return {
    lines: lines.toSpliced(start, end - start),
    footnoteLines: lines.slice(start, end).map((line) => line.text),
  };
}

export function readPlainText(text: string): ActDraft {
  const pages = joinDetachedMarkers(removeMarkup(text))
    .split(PAGE_BREAK)
    .map((page) => convertTextToLines(page.trim().split('\n')))
    .filter((lines) => lines.length > 0);
  return readLines(
    pages.length > 1
      ? attachFootnotes(removeRunningHeaders(pages).map(separateFootnotes))
      : pages.flat(),
  );
}
