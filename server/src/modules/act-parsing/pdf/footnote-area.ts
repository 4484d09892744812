import {
  hasEditorialOpening,
  hasEditorialWording,
  isEditorialNote,
  matchFootnoteStart,
} from '../layout/footnotes.js';
import { STATE_ATTRIBUTION } from '../layout/line-patterns.js';
import { extractMarkers } from '../layout/markers.js';
import { joinLines } from '../layout/typography.js';
import { findMainFontSize } from './geometry.js';
import type { Row } from './rows.js';

const MAX_FOOTNOTE_SCALE = 0.95;
/** Footnotes stand at least this many font sizes below the body's last baseline. */
const MIN_SEPARATION = 1.9;

/** Schedules in small type can outweigh the sections, so the size comes from operative lines. */
export function findBodyFontSize(rows: Row[]): number {
  return (
    findMainFontSize(rows.filter((row) => row.text.includes(' shall '))) || findMainFontSize(rows)
  );
}

function isSeparated(rows: Row[], index: number): boolean {
  const [above, row] = [rows[index - 1], rows[index]];
  return !!above && !!row && row.baseline - above.baseline > MIN_SEPARATION * row.fontSize;
}

function readTwoRows(rows: Row[], index: number): string {
  return joinLines(rows.slice(index, index + 2).map((row) => row.text));
}

/** A note has no marker if the text layer lacks its symbol, or if it began on the previous page. */
function isUnmarkedFootnote(rows: Row[], index: number): boolean {
  const [above, row] = [rows[index - 1], rows[index]];
  if (!above || !row || row.fontSize >= above.fontSize || !isSeparated(rows, index)) return false;
  if (STATE_ATTRIBUTION.test(row.text)) return false;
  const isRemainder = /^\p{Ll}/u.test(row.text) && !!rows.at(-1)?.text.includes('w.e.f');
  return isRemainder || hasEditorialOpening(readTwoRows(rows, index));
}

/** Small numbered rows may also be a schedule's entries, so a footnote needs a second feature. */
function isFirstFootnote(rows: Row[], index: number): boolean {
  const [above, row] = [rows[index - 1], rows[index]];
  const start = row && matchFootnoteStart(row.text);
  if (!start) return isUnmarkedFootnote(rows, index);
  if (!/\p{L}/u.test(start.text)) return false;
  if (isEditorialNote(row.text)) return true;

  const isCited = rows
    .slice(0, index)
    .some(({ text }) => extractMarkers(text).markers.includes(start.marker));
  const isSmaller = !!above && row.fontSize < above.fontSize;
  const isEditorial = hasEditorialWording(readTwoRows(rows, index));
  return isCited
    ? isSmaller || isEditorial
    : isEditorial && (isSmaller || isSeparated(rows, index));
}

/** A footnote that overflows its page continues above the next page's first footnote. */
function findOverflowStart(rows: Row[], firstFootnoteIndex: number): number {
  const fontSize = rows[firstFootnoteIndex]?.fontSize ?? 0;
  let index = firstFootnoteIndex;
  while (rows[index - 1]?.fontSize === fontSize && !isSeparated(rows, index)) index -= 1;
  const isBelowBody = isSeparated(rows, index) && (rows[index - 1]?.fontSize ?? 0) > fontSize;
  return isBelowBody ? index : firstFootnoteIndex;
}

/** Returns the index of the first row of a page's footnotes, or the row count if it has none. */
export function findFootnoteArea(rows: Row[], bodyFontSize: number): number {
  const lastBodyIndex = rows.findLastIndex(
    (row) => row.fontSize > MAX_FOOTNOTE_SCALE * bodyFontSize && /\p{L}/u.test(row.text),
  );
  const firstIndex = rows.findIndex(({ text }, index) =>
    index > lastBodyIndex
      ? isFirstFootnote(rows, index)
      : /^[⁰¹²³⁴-⁹]/.test(text) && isEditorialNote(text),
  );
  return firstIndex < 0 ? rows.length : findOverflowStart(rows, firstIndex);
}
