import type { Cell } from '../layout/types.js';
import { cleanText, joinLines } from '../layout/typography.js';
import { HANGING_LABEL } from './cells.js';
import type { CellTag, TextRun } from './geometry.js';
import type { Row } from './rows.js';

/** One entry of a table, or one printed row outside any table. */
interface Entry {
  tag: CellTag | undefined;
  rows: [Row, ...Row[]];
  phrases: TextRun[];
}

/** A cell that spans rows is tagged with the first of them, so the highest `rowIndex` is the row's own. */
function findRowTag({ phrases }: Row): CellTag | undefined {
  const tags = phrases.flatMap((phrase) => phrase.cellTag ?? []);
  if (tags.length < phrases.length) return undefined;
  return tags.sort((first, second) => second.rowIndex - first.rowIndex)[0];
}

function continuesTaggedRow(tag: CellTag | undefined, openTag: CellTag | undefined): boolean {
  if (!tag || !openTag) return false;
  return tag.tableIndex === openTag.tableIndex && tag.rowIndex <= openTag.rowIndex;
}

function groupIntoEntries(rows: Row[]): Entry[] {
  const entries: Entry[] = [];
  const entriesByParagraph = new Map<TextRun['cellTag'], Entry>();
  for (const row of rows) {
    const tag = findRowTag(row);
    // One tagged row may hold several entries, whose paragraphs start side by side.
    const startsEntry =
      new Set(row.phrases.map(({ cellTag }) => cellTag?.columnIndex)).size > 1 &&
      row.phrases.every(
        ({ cellTag, text }) => !entriesByParagraph.has(cellTag) && !/^\p{Ll}/u.test(text),
      );
    let entry = entries.at(-1);
    if (entry && !startsEntry && continuesTaggedRow(tag, entry.tag)) {
      entry.rows.push(row);
    } else {
      entry = { tag, rows: [row], phrases: [] };
      entries.push(entry);
    }
    if (!tag) continue;

    // A paragraph that overflows its row stays with the entry in which it starts.
    for (const phrase of row.phrases) {
      const owner = entriesByParagraph.get(phrase.cellTag) ?? entry;
      entriesByParagraph.set(phrase.cellTag, owner);
      owner.phrases.push(phrase);
    }
  }
  return entries;
}

function joinPhrases(phrases: Cell[]): Cell {
  return {
    left: Math.min(...phrases.map((phrase) => phrase.left)),
    right: Math.max(...phrases.map((phrase) => phrase.right)),
    text: cleanText(joinLines(phrases.map((phrase) => phrase.text))),
  };
}

/** An entry's number joins the cell that it numbers. */
function buildCells(phrases: TextRun[]): Cell[] {
  const columns: TextRun[][] = [];
  for (const phrase of phrases) (columns[phrase.cellTag?.columnIndex ?? 0] ??= []).push(phrase);

  const cells: Cell[] = [];
  for (const column of Object.values(columns)) {
    const followsLabel = cells.length === 1 && cells.every(({ text }) => HANGING_LABEL.test(text));
    cells.push(joinPhrases(followsLabel ? [...cells.splice(0), ...column] : column));
  }
  return cells;
}

/** A table whose entries mostly have one cell only lays out prose. */
function isDataTable(entries: Entry[]): boolean {
  const multiCellEntries = entries.filter(({ phrases }) => buildCells(phrases).length > 1);
  return multiCellEntries.length >= entries.length / 2;
}

/** Merges the printed rows of each entry in the data tables that a page's tags declare. */
export function mergeTaggedRows(pageRows: Row[]): Row[] {
  const entries = groupIntoEntries(pageRows);
  const tableIndexes = new Set(entries.flatMap(({ tag }) => tag?.tableIndex ?? []));
  const dataTableIndexes = [...tableIndexes].filter((tableIndex) =>
    isDataTable(entries.filter(({ tag }) => tag?.tableIndex === tableIndex)),
  );
  return entries.flatMap(({ tag, rows, phrases }): Row[] => {
    if (!tag || !dataTableIndexes.includes(tag.tableIndex)) return rows;
    const taggedCells = buildCells(phrases);
    return taggedCells.length > 0 ? [{ ...rows[0], ...joinPhrases(taggedCells), taggedCells }] : [];
  });
}
