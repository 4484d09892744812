import type { ActDraft } from '../draft.js';
import {
  attachFootnotes,
  hasEditorialWording,
  isEditorialNote,
  matchFootnoteStart,
  type PageText,
} from '../layout/footnotes.js';
import { convertTextToLines } from '../layout/paragraphs.js';
import { removeRunningHeaders } from '../layout/running-headers.js';
import type { SourceLine } from '../layout/types.js';
import { splitMarkedHeading } from '../structure/headings.js';
import { readLines } from '../structure/read-lines.js';

/** Text copied from a PDF keeps its page breaks as form feeds, or as page numbers alone on a line. */
const PAGE_BREAK = /\f|^[ \t]*\d{1,4}[ \t]*$/m;

/** A raised marker is often copied onto a line of its own, above the bracket that it precedes. */
const DETACHED_MARKER = /^[ \t]*(\d{1,2})\n[ \t]*(?=[[*])/gm;

function isSectionOpening({ text }: SourceLine): boolean {
  return /^\W*\d/.test(text) && !isEditorialNote(text) && !!splitMarkedHeading(text);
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
  return {
    lines: lines.slice(0, start),
    footnoteLines: lines.slice(start).map((line) => line.text),
  };
}

export function readPlainText(text: string): ActDraft {
  const pages = text
    .replace(DETACHED_MARKER, '$1')
    .split(PAGE_BREAK)
    .map((page) => convertTextToLines(page.trim().split('\n')))
    .filter((lines) => lines.length > 0);
  return readLines(
    pages.length > 1
      ? attachFootnotes(removeRunningHeaders(pages).map(separateFootnotes))
      : pages.flat(),
  );
}
