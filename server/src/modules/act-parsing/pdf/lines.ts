import { extractMarkers } from '../layout/markers.js';
import type { Cell, SourceLine } from '../layout/types.js';
import { findMainFontSize, findMode, findQuantile, type Column } from './geometry.js';
import { NUMBERED_ROW, type MarginNote } from './margins.js';
import type { Row } from './rows.js';

export interface BodyStyle {
  fontSize: number;
  /** The distance between baselines within a paragraph, as a multiple of the font size. */
  lineSpacing: number;
  column: Column;
}

const MIN_FULL_ROW_LENGTH = 50;
const MIN_FULL_ROW_COUNT = 5;
const PARAGRAPH_GAP_RATIO = 1.15;
const MIN_ALIGNED_CELL_COUNT = 3;

// Distances are multiples of the font size.
const MIN_SHORTFALL = 6;
const MIN_CENTERED_INDENT = 3;
const CENTERING_TOLERANCE = 2.2;
const MIN_UNALIGNED_CELL_GAP = 3;
const MAX_HEADING_OFFSET = 2.5;

/** A hanging clause number or an omission mark stands apart from its text without being a cell. */
const HANGING_LABEL = /^[^\p{L}\d]*(?:\(\w{1,5}\)|\w{1,5}\.|\d+\. ?\(\w+\))?[^\p{L}\d]*$/u;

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
    // Schedules in small type can outweigh the sections, so the size comes from operative lines.
    fontSize:
      findMainFontSize(rows.filter((row) => row.text.includes(' shall '))) ||
      findMainFontSize(rows),
    lineSpacing: findMode(spacings.map((spacing) => [spacing, 1])),
    column: measureColumn(listFullRows(rows)),
  };
}

function splitIntoCells(row: Row, phraseStarts: number[]): Cell[] {
  const cells: Cell[] = [];
  for (const { left, right, text } of row.phrases) {
    const previous = cells.at(-1);
    const startsCell =
      !previous ||
      (!HANGING_LABEL.test(previous.text) &&
        /[\p{L}\d]/u.test(text) &&
        (left - previous.right > MIN_UNALIGNED_CELL_GAP * row.fontSize ||
          phraseStarts.filter((start) => Math.abs(start - left) < 1).length >=
            MIN_ALIGNED_CELL_COUNT));
    if (startsCell) cells.push({ left, right, text });
    else Object.assign(previous, { right, text: `${previous.text} ${text}` });
  }
  return cells.map((cell) => ({ ...cell, text: extractMarkers(cell.text).text }));
}

/** A heading belongs to the nearest numbered row; any other note, to the row beside it. */
function attachMarginNote(note: MarginNote, rows: Row[], lines: SourceLine[]): void {
  const distances = rows.map((row) => Math.abs(row.baseline - note.baseline) / row.fontSize);
  const nearestLines = lines
    .map((line, index) => ({ line, distance: distances[index] ?? Infinity }))
    .sort((first, second) => first.distance - second.distance);
  const sectionLine = nearestLines.find(
    ({ line, distance }) =>
      distance < MAX_HEADING_OFFSET && !line.marginHeading && NUMBERED_ROW.test(line.text),
  )?.line;

  const { text, markers } = extractMarkers(note.text);
  if (sectionLine && !note.isCitation && /\p{L}/u.test(text)) {
    sectionLine.marginHeading = text;
    sectionLine.markers.push(...markers);
  } else if (/\p{L}/u.test(text)) {
    nearestLines[0]?.line.notes.push(text);
  }
}

/** Turns a page's geometry into the layout signs that the later stages read. */
export function convertRowsToLines(
  rows: Row[],
  marginNotes: MarginNote[],
  style: BodyStyle,
): SourceLine[] {
  const fullRows = listFullRows(rows);
  const column = fullRows.length >= MIN_FULL_ROW_COUNT ? measureColumn(fullRows) : style.column;
  const phraseStarts = rows.flatMap((row) => row.phrases.slice(1).map((phrase) => phrase.left));

  const lines = rows.map((row, index): SourceLine => {
    const above = rows[index - 1] ?? row;
    const spacing = (row.baseline - above.baseline) / Math.max(row.fontSize, above.fontSize);
    const indent = (row.left - column.left) / row.fontSize;
    const shortfall = (column.right - row.right) / row.fontSize;
    const { text, markers } = extractMarkers(row.text);
    return {
      text,
      markers,
      notes: [],
      hasGapAbove: spacing > PARAGRAPH_GAP_RATIO * style.lineSpacing,
      isShort: shortfall > MIN_SHORTFALL,
      isCentered:
        indent > MIN_CENTERED_INDENT && Math.abs(indent - shortfall) < CENTERING_TOLERANCE,
      cells:
        row.phrases.length > 1
          ? splitIntoCells(row, phraseStarts)
          : [{ left: row.left, right: row.right, text }],
    };
  });
  for (const note of marginNotes) attachMarginNote(note, rows, lines);
  return lines;
}
