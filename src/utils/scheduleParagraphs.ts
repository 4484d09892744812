import { readOrderKey } from '../../server/src/shared/schedule-citation';
import {
  findEntryAt,
  isCaption,
  listScheduleEntries,
  type SchedulePart,
  type ScheduleText,
} from '../../server/src/shared/schedule-parts';
import type { ActSection } from '../services/acts/types';

export interface TableCell {
  /** The heading of the cell's column, if it is known. */
  label?: string;
  text: string;
}

export type Paragraph = Partial<ActSection['paragraphs'][number]> & {
  text: string;
  /** Set for a row of a schedule's table. */
  cells?: TableCell[];
  /** The rule or article of a schedule that the paragraph belongs to. */
  entry?: SchedulePart;
  /** Set for the paragraph that has a rule's number and heading. */
  opensRule?: boolean;
};

const CELL_SEPARATOR = ' | ';
const COLUMN_HEADING = /^[A-Z]\D{0,60}[^.,;\d]$|\bNo\.$/;

function isColumnNumberRow(cells: string[] = []): boolean {
  return cells.length > 1 && cells.every((cell, column) => cell === String(column + 1));
}

/** Column headings are short phrases above a numbered row. Anything less certain stays a row. */
function isHeadingRow(rows: string[][], index: number): boolean {
  const nextRow = rows.find((cells, rowIndex) => rowIndex > index && cells.length > 1);
  return (
    Boolean(rows[index]?.every((cell) => COLUMN_HEADING.test(cell))) &&
    /^\W?\d/.test(nextRow?.[0] ?? '')
  );
}

/** Returns one paragraph for each line of the schedule's text. */
export function listScheduleParagraphs({ title, text }: ScheduleText): Paragraph[] {
  const isOrder = readOrderKey(title) !== null;
  const entries = listScheduleEntries(text);
  const rows = text.split('\n').map((line) => line.split(CELL_SEPARATOR));
  let labels: string[] = [];
  let isTableStart = true;

  return rows.map((cells, index): Paragraph => {
    const line = cells.join(CELL_SEPARATOR);
    const entry = findEntryAt(entries, index);
    if (isCaption(line)) {
      isTableStart = true;
      return { text: line, kind: 'caption' };
    }
    if (cells.length === 1)
      return { text: line, entry, opensRule: isOrder && entry?.paragraphIndex === index };

    // A printed table repeats its headings on a new page.
    const hasLabels =
      line === labels.join(CELL_SEPARATOR) ||
      (isTableStart && isHeadingRow(rows, index)) ||
      (rows[index - 1]?.length === 1 && isColumnNumberRow(rows[index + 1]));
    isTableStart = false;
    if (hasLabels) {
      labels = cells;
      return { text: cells.join(' · '), kind: 'caption' };
    }
    if (isColumnNumberRow(cells)) return { text: cells.join(' · '), kind: 'caption' };
    // A printed table gives a section's number only in the first of its rows.
    const continuesSection = entry && entry.paragraphIndex < index && labels[0] === 'Section';
    const rowCells =
      continuesSection && cells.length === labels.length - 1 ? [entry.provision, ...cells] : cells;
    // The cells of a row with a missing or extra cell cannot be paired with their columns.
    const rowLabels = rowCells.length === labels.length ? labels : [];
    const labelledCells = rowCells.map((cell, column) => ({
      label: rowLabels[column],
      text: cell,
    }));
    return { text: line, entry, cells: labelledCells.filter((cell) => cell.text !== '') };
  });
}

/** Returns one paragraph for each line of a section's text. Its tables are read as a schedule's. */
export function listSectionParagraphs({ text, paragraphs }: ActSection): Paragraph[] {
  const tableRows = text.includes(CELL_SEPARATOR)
    ? listScheduleParagraphs({ title: '', text })
    : [];
  return text.split('\n').map((line, index): Paragraph => {
    const tableRow = line.includes(CELL_SEPARATOR) && tableRows[index];
    return tableRow ? { ...tableRow, entry: undefined } : { text: line, ...paragraphs[index] };
  });
}
