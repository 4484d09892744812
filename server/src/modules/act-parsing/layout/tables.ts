import { DIVISION_HEADING } from './line-patterns.js';
import { extractMarkers } from './markers.js';
import type { Cell, SourceLine } from './types.js';
import { joinLines } from './typography.js';

export const CELL_SEPARATOR = ' | ';

const ENTRY_NUMBER = /^[⁰¹²³⁴-⁹ ]*\[?\d+[A-Z]{0,2}(?:\.|$| ?\(| [A-Z])/;
const ENTRY_LETTER = /^\([a-z]{1,4}\)(?! of )/;

function measureOverlap(first: Cell, second: Cell): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

function findColumnIndex(columns: Cell[], cell: Cell): number {
  const overlaps = columns.map((column) => measureOverlap(column, cell));
  return overlaps.indexOf(Math.max(...overlaps));
}

export function isTableRow(line: SourceLine): boolean {
  return (line.cells?.length ?? 0) > 1;
}

/** True if `line` holds the wrapped remainder of the cells that start on `firstLine`. */
export function continuesTableRow(firstLine: SourceLine, line: SourceLine): boolean {
  if (line.startsTableRow) return false;
  const columns = firstLine.cells ?? [];
  const cells = line.cells ?? [];
  const spansColumns = cells.some(
    (cell) => columns.filter((column) => measureOverlap(column, cell) > 0).length > 1,
  );
  const [firstCell] = cells;
  if (!firstCell || spansColumns || DIVISION_HEADING.test(line.text)) return false;
  const isNextClause =
    cells.length === columns.length &&
    [firstLine, line].every(({ text }) => ENTRY_LETTER.test(text));
  const startsEntry = isNextClause || ENTRY_NUMBER.test(firstCell.text);
  if (findColumnIndex(columns, firstCell) === 0 && startsEntry) return false;

  const hasSentenceRemainder = cells.some((cell) => /^\p{Ll}/u.test(cell.text));
  return hasSentenceRemainder || !(line.hasGapAbove || cells.length === columns.length);
}

/** Reads a row's lines column by column, so that each cell's words stay together. */
export function formatTableRow(lines: SourceLine[]): string {
  const columns = lines[0]?.cells ?? [];
  const columnLines = columns.map((): string[] => []);
  for (const cell of lines.flatMap((line) => line.cells ?? [])) {
    columnLines[findColumnIndex(columns, cell)]?.push(extractMarkers(cell.text).text);
  }
  return columnLines.map(joinLines).join(CELL_SEPARATOR);
}
