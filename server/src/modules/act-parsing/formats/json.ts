import type { ActDraft } from '../draft.js';
import { ActParseError } from '../errors.js';
import { cleanText } from '../layout/typography.js';
import { MAX_NESTING_DEPTH } from '../limits.js';
import { errorMessages } from '../messages.js';
import {
  createCellMapper,
  createMissingColumnsError,
  type NamedCells,
  type TableLayout,
} from '../read-table.js';
import { findUnusedColumns, readRecords, SECTION_TABLE, type SectionRecord } from './records.js';

type JsonObject = Record<string, unknown>;

const CONTAINER_KEY = /^(?:sections|articles|chapters|parts|items|data|records|act)$/i;
const ACT_KEYS = {
  title: ['title', 'act title', 'act name', 'short title', 'act', 'name'],
  year: ['year', 'act year'],
};
const CHAPTER_KEYS = {
  chapter: [...SECTION_TABLE.columns.chapter, 'number', 'label'],
  chapterTitle: [...SECTION_TABLE.columns.chapterTitle, 'title', 'name', 'heading'],
};

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isContainer([key, value]: [string, unknown]): boolean {
  return CONTAINER_KEY.test(key) && [value].flat().some(isObject);
}

function assertDepth(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_NESTING_DEPTH)
    throw new ActParseError('malformed_file', errorMessages.nestedTooDeeply);
  for (const child of Object.values(value)) assertDepth(child, depth + 1);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ActParseError(
      'malformed_file',
      errorMessages.invalidSyntax('JSON', cleanText(error.message)),
    );
  }
}

/** A list or an object of paragraphs becomes their text, in order. */
function convertToText(value: unknown): string {
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  return typeof value === 'object' && value !== null
    ? Object.values(value).map(convertToText).join('\n\n')
    : '';
}

function readKeys<Column extends string>(
  object: JsonObject,
  columns: TableLayout<Column>['columns'],
): NamedCells<Column> {
  const entries = Object.entries(object).filter((entry) => !isContainer(entry));
  const mapCells = createCellMapper(
    entries.map(([key]) => key),
    columns,
  );
  return mapCells(entries.map(([, value]) => convertToText(value)));
}

/** Collects the sections from a list, or from the lists inside an act's or a chapter's object. */
function collectRecords(value: unknown, chapter?: JsonObject): SectionRecord[] {
  if (Array.isArray(value)) return value.flatMap((item) => collectRecords(item, chapter));
  if (!isObject(value)) return [];

  const containers = Object.entries(value).filter(isContainer);
  if (containers.length > 0) {
    return containers.flatMap(([key, children]) =>
      [children]
        .flat()
        .filter(isObject)
        .flatMap((child) => collectRecords(child, /^chapters$/i.test(key) ? child : chapter)),
    );
  }
  const { cells, otherCells } = readKeys(value, SECTION_TABLE.columns);
  const chapterObject = isObject(value.chapter) ? value.chapter : chapter;
  return [
    {
      cells: { ...cells, ...(chapterObject && readKeys(chapterObject, CHAPTER_KEYS).cells) },
      otherCells,
    },
  ];
}

export function readJson(text: string): ActDraft {
  const root = parseJson(text);
  assertDepth(root, 1);
  const records = collectRecords(root);
  if (!records.some(({ cells }) => cells.number !== '' && cells.text !== '')) {
    throw createMissingColumnsError(SECTION_TABLE);
  }
  const draft = readRecords(records);
  if (!isObject(root) || !Object.entries(root).some(isContainer)) return draft;

  const { cells, otherCells } = readKeys(root, ACT_KEYS);
  return {
    ...draft,
    title: cleanText(cells.title) || draft.title,
    year: /^\d{4}$/.test(cells.year) ? Number(cells.year) : null,
    warnings: [...draft.warnings, ...findUnusedColumns(otherCells)],
  };
}
