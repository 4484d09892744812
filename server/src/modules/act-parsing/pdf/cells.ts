import type { Cell } from '../layout/types.js';
import type { TextRun } from './geometry.js';
import type { Row } from './rows.js';

const MIN_ALIGNED_CELL_COUNT = 3;
const ALIGNMENT_TOLERANCE_POINTS = 1.5;

// Distances are multiples of the font size.
const MIN_UNALIGNED_CELL_GAP = 3;
const MIN_HEADER_CELL_GAP = 1.5;
const MAX_WRAPPED_ROW_SPACING = 1.45;

/** A hanging clause number or an omission mark stands apart from its text without being a cell. */
export const HANGING_LABEL =
  /^[^\p{L}\d]*(?:\w{1,5}\)(?: ?\(\w{1,5}\))?|(?:\d+[A-Z]{0,2}|\w|[ivxIVX]+)\.|\d+\. ?\(\w+\))?[^\p{L}\d]*$/u;

/** Justification can spread a line's words as far apart as cells, but it spreads them evenly. */
function isSpreadByJustification({ phrases }: Row): boolean {
  const gaps = phrases.slice(1).map((phrase, index) => phrase.left - (phrases[index]?.right ?? 0));
  return gaps.length > 2 && Math.max(...gaps) - Math.min(...gaps) < 2 * ALIGNMENT_TOLERANCE_POINTS;
}

function isCrossedFromBelow(phrase: TextRun, below: Row | undefined): boolean {
  if (!below || below.baseline - phrase.baseline > MAX_WRAPPED_ROW_SPACING * below.fontSize)
    return false;
  const isProse = below.phrases.length === 1 || isSpreadByJustification(below);
  return isProse && below.left < phrase.left - 2 * below.fontSize && below.right > phrase.left;
}

/** Splits each row of a page into table cells. A row of prose is one cell. */
export function splitIntoCells(rows: Row[]): Cell[][] {
  const columnStarts = rows
    .filter((row) => !isSpreadByJustification(row))
    .flatMap((row) => row.phrases.slice(1).map((phrase) => phrase.left));

  function startsColumn(phrase: TextRun, previous: Cell, isInTable: boolean): boolean {
    if (HANGING_LABEL.test(previous.text) || !/[\p{L}\d]/u.test(phrase.text)) return false;
    // Typists push the first half of "sub-section" out to the margin with spaces.
    if (/^\p{Ll}+-$/u.test(phrase.text)) return false;
    const alignedCount = columnStarts.filter(
      (start) => Math.abs(start - phrase.left) < ALIGNMENT_TOLERANCE_POINTS,
    ).length;
    const gap = (phrase.left - previous.right) / phrase.fontSize;
    // A centred column header does not align with the cells below it.
    if (isInTable && gap > MIN_HEADER_CELL_GAP && /^\p{Lu}\p{Ll}+ /u.test(phrase.text)) return true;
    if (gap <= MIN_UNALIGNED_CELL_GAP) return alignedCount >= MIN_ALIGNED_CELL_COUNT;
    return alignedCount > 1 || !/^\p{Ll}/u.test(phrase.text);
  }

  return rows.map((row, index) => {
    if (row.taggedCells) return row.taggedCells;
    const cells: Cell[] = [];
    for (const phrase of isSpreadByJustification(row) ? [row] : row.phrases) {
      const previous = cells.at(-1);
      if (
        !previous ||
        (startsColumn(phrase, previous, cells.length > 1) &&
          !isCrossedFromBelow(phrase, rows[index + 1]))
      ) {
        cells.push({ left: phrase.left, right: phrase.right, text: phrase.text });
      } else {
        previous.right = phrase.right;
        previous.text += ` ${phrase.text}`;
      }
    }
    return cells;
  });
}
