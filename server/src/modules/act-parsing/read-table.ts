import { CsvError, parse, type Options } from 'csv-parse/sync';
import { decodeText } from './decode-text.js';
import { ActParseError } from './errors.js';
import { getComparisonKey } from './layout/typography.js';
import { errorMessages } from './messages.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;

export interface TableLayout<Column extends string> {
  /** The header names that each column accepts, best first. */
  columns: Record<Column, readonly string[]>;
  requiredColumns: readonly NoInfer<Column>[];
}

export interface NamedCells<Column extends string> {
  /** An absent column reads as "". */
  cells: Record<Column, string>;
  /** The name and value of each cell that belongs to no column of the layout. */
  otherCells: [name: string, value: string][];
}

export interface TableRow<Column extends string> extends NamedCells<Column> {
  /** The line of the file on which the row ends. */
  lineNumber: number;
}

interface Header {
  names: string[];
  delimiter: string;
  lineNumber: number;
}

function findColumnIndex(names: string[], acceptedNames: readonly string[]): number {
  const normalizedNames = names.map(getComparisonKey);
  const indexes = acceptedNames.map((name) => normalizedNames.indexOf(getComparisonKey(name)));
  return indexes.find((index) => index >= 0) ?? -1;
}

function hasRequiredColumns<Column extends string>(
  names: string[],
  layout: TableLayout<Column>,
): boolean {
  return layout.requiredColumns.every(
    (column) => findColumnIndex(names, layout.columns[column]) >= 0,
  );
}

export function createMissingColumnsError<Column extends string>(
  layout: TableLayout<Column>,
): ActParseError {
  const names = layout.requiredColumns.map((column) => layout.columns[column][0] ?? column);
  return new ActParseError('missing_columns', errorMessages.missingColumns(names));
}

/** Returns a function that assigns values, given in the order of `names`, to `columns`. */
export function createCellMapper<Column extends string>(
  names: string[],
  columns: TableLayout<Column>['columns'],
): (values: string[]) => NamedCells<Column> {
  const indexes = Object.entries<readonly string[]>(columns).map(
    ([column, acceptedNames]) => [column, findColumnIndex(names, acceptedNames)] as const,
  );
  const usedIndexes = new Set(indexes.map(([, index]) => index));
  const otherColumns = [...names.entries()].filter(([index]) => !usedIndexes.has(index));

  return (values) => ({
    cells: Object.fromEntries(
      indexes.map(([column, index]) => [column, values[index]?.trim() ?? '']),
    ) as Record<Column, string>,
    otherCells: otherColumns.map(([index, name]) => [name, values[index] ?? '']),
  });
}

/** The header is the first line that names the required columns, which also fixes the delimiter. */
export function findHeader<Column extends string>(
  text: string,
  layout: TableLayout<Column>,
): Header | undefined {
  return text
    .split('\n', HEADER_SEARCH_LINE_COUNT)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => {
        const [names = []] = parse(line, {
          delimiter,
          relax_quotes: true,
          skip_records_with_error: true,
        });
        return { names, delimiter, lineNumber: index + 1 };
      }),
    )
    .find(({ names }) => hasRequiredColumns(names, layout));
}

function parseRows(text: string, header: Header): { values: string[]; lineNumber: number }[] {
  const rows: { values: string[]; lineNumber: number }[] = [];
  const options: Options = {
    delimiter: header.delimiter,
    from_line: header.lineNumber + 1,
    ltrim: header.delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: (values, { lines }) => {
      rows.push({ values, lineNumber: lines });
      return null;
    },
  };
  try {
    parse(text, options);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ActParseError('malformed_file', errorMessages.invalidSyntax('CSV', error.message));
  }
  return rows;
}

/** Reads CSV as spreadsheets save it: any common delimiter, title rows, empty rows. */
export function readTable<Column extends string>(
  bytes: Uint8Array,
  layout: TableLayout<Column>,
): TableRow<Column>[] {
  const text = decodeText(bytes);
  if (text.trim() === '') throw new ActParseError('empty_file', errorMessages.emptyFile);
  const header = findHeader(text, layout);
  if (!header) throw createMissingColumnsError(layout);

  const names = header.names.map(getComparisonKey);
  const duplicateName = names
    .toSorted()
    .find((name, index, sorted) => name !== '' && name === sorted[index - 1]);
  if (duplicateName)
    throw new ActParseError('malformed_file', errorMessages.duplicateColumn(duplicateName));

  const isRepeatedHeader = (values: string[]): boolean =>
    names.every((name, index) => name === getComparisonKey(values[index] ?? ''));
  const mapCells = createCellMapper(header.names, layout.columns);
  return parseRows(text, header)
    .filter(({ values }) => !isRepeatedHeader(values))
    .map(({ values, lineNumber }) => {
      if (values.slice(names.length).some((value) => value.trim() !== '')) {
        throw new ActParseError('malformed_file', errorMessages.extraCells(lineNumber));
      }
      return { lineNumber, ...mapCells(values) };
    });
}
