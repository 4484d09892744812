import type { MappingRow } from '../../db/schema/mappings.js';
import type { LocalizedText } from '../../lib/language.js';
import { commonMessages } from '../../lib/messages.js';
import { normalizeLine } from '../../lib/text.js';
import { BYTES_PER_MEGABYTE } from '../../lib/uploads.js';
import { findCitations } from '../../shared/find-citations.js';
import { ActParseError } from '../act-parsing/errors.js';
import { readTable } from '../act-parsing/read-table.js';
import { formatFullTitle, splitTitle } from '../acts/act-title.js';
import { createNameKey } from '../citations/act-names.js';
import { findKnownAct } from '../citations/known-acts.js';
import { mappingMessages } from './messages.js';

export type SectionPair = Omit<MappingRow, 'tableId' | 'order'>;

export interface ActPair {
  oldActTitle: string;
  newActTitle: string;
}

export interface ParsedMappingTable extends ActPair {
  pairs: SectionPair[];
}

interface MappedSection {
  number: string | null;
  provision: string | null;
}

const MAX_MAPPING_MEGABYTES = 2;
export const MAX_MAPPING_BYTES = MAX_MAPPING_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_PAIRS = 20_000;
const MAX_TABLES = 20;
const MAX_CELL_LENGTH = 300;

const COLUMNS = {
  oldAct: ['old_act', 'old code', 'repealed act'],
  oldSection: ['old_section', 'old section number', 'old section no'],
  oldSubsection: ['old_subsection'],
  newAct: ['new_act', 'new code'],
  newSection: ['new_section', 'new section number', 'new section no'],
  newSubsection: ['new_subsection'],
};
/** The ways that published tables and spreadsheets mark an empty cell. */
const NO_VALUE =
  /^(?:[-–—]*|#?n\.?\/?a\.?|nil|none|null|deleted|omitted|repealed|new|no equivalent)$/i;

/** A spreadsheet turns "2-1" into the date "2-Jan", which looks like a section number. */
const RANGE_OR_DATE = /\b(?:to|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/i;

function createRefusal(message: LocalizedText): ActParseError {
  return new ActParseError('malformed_file', message);
}

/** Two tables are the same if they name the same acts, however the titles are spelt. */
export function createTableKey({ oldActTitle, newActTitle }: ActPair): string {
  return [oldActTitle, newActTitle]
    .map((title) => createNameKey(title) + splitTitle(title).year)
    .join();
}

function readActTitle(cell: string, lineNumber: number): string {
  const value = normalizeLine(cell.slice(0, MAX_CELL_LENGTH));
  const { name, year } = splitTitle(value);
  const act = findKnownAct(name, year) ?? (year && createNameKey(name) && { title: name, year });
  if (!act) throw createRefusal(mappingMessages.unknownAct(lineNumber, value));
  return formatFullTitle(act);
}

/** Accepts "318(4)", "(4)" and "4" as sub-section 4 of section 318. A spreadsheet saves "(4)" as -4. */
function readProvision(number: string | undefined, cell: string, lineNumber: number): string {
  const provisions = cell.split(/ ?[,;] ?/).map((part) => {
    const provision = part.replace(/^-?(\w{1,2})(?:\.0+)?$/, '($1)').replace(/(?<=\w) \(/g, '(');
    return provision.startsWith('(') ? `${number}${provision}` : provision;
  });
  if (
    !number ||
    !provisions.every((provision) => provision.toUpperCase().startsWith(`${number}(`))
  ) {
    throw createRefusal(
      mappingMessages.subsectionMismatch(lineNumber, cell.slice(0, MAX_CELL_LENGTH)),
    );
  }
  return provisions.join(', ');
}

function readSections(
  sectionCell: string,
  subsectionCell: string,
  lineNumber: number,
): MappedSection[] {
  const text = normalizeLine(sectionCell);
  // A spreadsheet may save 420 as 420.0 or 4.2E+02.
  const isNumeric = text !== '' && Number.isInteger(Number(text));
  const value = isNumeric ? String(Number(text)) : text.replace(/\.$|(?<=\d) (?=[a-z]\b)/gi, '');
  const [citation] = value.length > MAX_CELL_LENGTH ? [] : findCitations(value, 'typed');
  const isWholeCell =
    citation?.start === 0 && citation.end === value.length && !RANGE_OR_DATE.test(value);
  if (!isWholeCell && !NO_VALUE.test(value)) {
    throw createRefusal(
      mappingMessages.invalidSection(lineNumber, value.slice(0, MAX_CELL_LENGTH)),
    );
  }

  const subsections = normalizeLine(subsectionCell);
  const provisions = citation?.provisions ?? [undefined];
  return provisions.map((provision) => {
    const number = provision?.numberKey;
    if (!NO_VALUE.test(subsections) && subsections !== number) {
      return { number: number ?? null, provision: readProvision(number, subsections, lineNumber) };
    }
    return {
      number: number ?? null,
      provision: provision?.subsection ? number + provision.subsection : null,
    };
  });
}

function pairSections(oldSections: MappedSection[], newSections: MappedSection[]): SectionPair[] {
  return oldSections
    .flatMap((oldSection) =>
      newSections.map((newSection) => ({
        oldNumber: oldSection.number,
        oldSubsection: oldSection.provision,
        newNumber: newSection.number,
        newSubsection: newSection.provision,
      })),
    )
    .filter(({ oldNumber, newNumber }) => oldNumber !== null || newNumber !== null);
}

/** Reads a mapping file into one table per pair of acts. Throws ActParseError on the first bad row. */
export function readMappings(bytes: Uint8Array): ParsedMappingTable[] {
  if (bytes.length > MAX_MAPPING_BYTES) {
    throw new ActParseError('file_too_large', commonMessages.fileTooLarge(MAX_MAPPING_MEGABYTES));
  }
  const rows = readTable(bytes, {
    columns: COLUMNS,
    requiredColumns: ['oldAct', 'oldSection', 'newAct', 'newSection'],
  });

  const tables = new Map<string, ParsedMappingTable>();
  let actPair: ActPair | undefined;
  let pairCount = 0;
  for (const { lineNumber, cells } of rows) {
    const pairs = pairSections(
      readSections(cells.oldSection, cells.oldSubsection, lineNumber),
      readSections(cells.newSection, cells.newSubsection, lineNumber),
    );
    if (pairs.length === 0) continue;
    // A spreadsheet saves a merged cell's value in its first row only.
    actPair = {
      oldActTitle: readActTitle(cells.oldAct || (actPair?.oldActTitle ?? ''), lineNumber),
      newActTitle: readActTitle(cells.newAct || (actPair?.newActTitle ?? ''), lineNumber),
    };
    const { oldActTitle, newActTitle } = actPair;
    if (
      oldActTitle === newActTitle ||
      Number(splitTitle(oldActTitle).year) > Number(splitTitle(newActTitle).year)
    ) {
      throw createRefusal(mappingMessages.actsOutOfOrder(lineNumber));
    }

    const tableKey = createTableKey(actPair);
    const table = tables.get(tableKey) ?? { ...actPair, pairs: [] };
    tables.set(tableKey, table);
    table.pairs.push(...pairs);
    pairCount += pairs.length;
    if (pairCount > MAX_PAIRS) throw createRefusal(mappingMessages.tooManyRows(MAX_PAIRS));
    if (tables.size > MAX_TABLES) throw createRefusal(mappingMessages.tooManyTables(MAX_TABLES));
  }
  if (tables.size === 0) throw createRefusal(mappingMessages.noRows);
  return [...tables.values()];
}
