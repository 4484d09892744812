import { extractMarkers } from '../layout/markers.js';
import type { SourceLine } from '../layout/types.js';
import { splitIntoCells } from './cells.js';
import { findMode, findQuantile, type Column } from './geometry.js';
import { NUMBERED_ROW, type MarginNote } from './margins.js';
import type { Row } from './rows.js';

export interface BodyStyle {
  /** The distance between baselines within a paragraph, as a multiple of the font size. */
  lineSpacing: number;
  column: Column;
}

const MIN_FULL_ROW_LENGTH = 50;
const MIN_FULL_ROW_COUNT = 5;
const PARAGRAPH_GAP_RATIO = 1.15;

// Distances are multiples of the font size.
const MIN_SHORT_LINE_INDENT = 6;
const MIN_CENTERED_INDENT = 3;
const CENTERING_TOLERANCE = 2.2;
const MAX_HEADING_OFFSET = 2.5;

function listFullRows(rows: Row[]): Row[] {
  return rows.filter((row) => row.text.length >= MIN_FULL_ROW_LENGTH);
}

function measureColumn(fullRows: Row[]): Column {
  return {
    left: findQuantile(
      fullRows.map((row) => row.left),
      0.05,
    ),
    right: findQuantile(
      fullRows.map((row) => row.right),
      0.8,
    ),
  };
}

export function measureBodyStyle(rows: Row[]): BodyStyle {
  const spacings = rows.flatMap((row, index) => {
    const above = rows[index - 1];
    const isWrapped = above && above.baseline < row.baseline && /^[\p{Ll}\p{Lo}]/u.test(row.text);
    return isWrapped
      ? [Math.round((20 * (row.baseline - above.baseline)) / row.fontSize) / 20]
      : [];
  });
  return {
    lineSpacing: findMode(spacings.map((spacing) => [spacing, 1])),
    column: measureColumn(listFullRows(rows)),
  };
}

/** A heading belongs to the nearest numbered row; any other note, to the row beside it. */
function attachMarginNote(note: MarginNote, rows: Row[], lines: SourceLine[]): void {
  const { text, markers } = extractMarkers(note.text);
  if (!/\p{L}/u.test(text)) return;

  const distances = rows.map((row) => Math.abs(row.baseline - note.baseline) / row.fontSize);
  const nearestLines = lines
    .map((line, index) => ({ line, distance: distances[index] ?? Infinity }))
    .sort((first, second) => first.distance - second.distance);
  const sectionLine = nearestLines.find(
    ({ line, distance }) =>
      distance < MAX_HEADING_OFFSET && !line.marginHeading && NUMBERED_ROW.test(line.text),
  )?.line;

  if (sectionLine && !note.isCitation) {
    sectionLine.marginHeading = text;
    sectionLine.markers.push(...markers);
  } else {
    nearestLines[0]?.line.notes.push(text);
  }
}

/** Turns a page's geometry into the layout features that the later stages read. */
export function convertRowsToLines(
  rows: Row[],
  marginNotes: MarginNote[],
  style: BodyStyle,
): SourceLine[] {
  const fullRows = listFullRows(rows);
  const column = fullRows.length >= MIN_FULL_ROW_COUNT ? measureColumn(fullRows) : style.column;
  const cells = splitIntoCells(rows);

  const lines = rows.map((row, index): SourceLine => {
    const above = rows[index - 1] ?? row;
    const spacing = (row.baseline - above.baseline) / Math.max(row.fontSize, above.fontSize);
    const indent = (row.left - column.left) / row.fontSize;
    const rightIndent = (column.right - row.right) / row.fontSize;
    // Line spacing varies within a page, so a gap after a full line in mid-sentence means nothing.
    const isWrapped =
      column.right - above.right < row.fontSize && /\p{Ll}(?<!\bor|\band)$/u.test(above.text);
    const isTagged = row.taggedCells !== undefined;
    const { text, markers } = extractMarkers(row.text);
    return {
      text,
      markers,
      notes: [],
      hasGapAbove: isTagged || (!isWrapped && spacing > PARAGRAPH_GAP_RATIO * style.lineSpacing),
      isShort: rightIndent > MIN_SHORT_LINE_INDENT,
      isCentered:
        indent > MIN_CENTERED_INDENT && Math.abs(indent - rightIndent) < CENTERING_TOLERANCE,
      cells: cells[index],
      // A page's first row may be the remainder of the previous page's last.
      startsTableRow: isTagged && index > 0,
    };
  });
  for (const note of marginNotes) attachMarginNote(note, rows, lines);
  return lines;
}
