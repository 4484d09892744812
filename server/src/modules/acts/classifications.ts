import { isWithinProvision } from '../../shared/provisions.js';
import type { ScheduleText } from '../../shared/schedule-parts.js';
import { createNameKey } from '../citations/act-names.js';
import { cachePerCatalog } from '../search/catalog-cache.js';
import { loadAct } from './queries.js';
import type { Classification } from './schemas.js';

type ClassificationRow = Omit<Classification, 'actId' | 'actTitle'>;

/** The First Schedule of the procedure code classifies the offences of the penal code. */
const PROCEDURE_CODE = 'Bharatiya Nagarik Suraksha Sanhita, 2023';
const PENAL_CODE = 'Bharatiya Nyaya Sanhita, 2023';
export const PROCEDURE_CODE_NAME_KEY = createNameKey(PROCEDURE_CODE);

const PROVISION_CELL = /^\d+[A-Z]?(?: ?\(\w+\))*$/;
/** A row that continues the section above it has every cell but the section's. */
const CONTINUATION_CELL_COUNT = 5;
/** Each printed page repeats this row, which may separate a section from its continuation. */
const COLUMN_NUMBERS = '1 | 2 | 3 | 4 | 5 | 6';

export function isPenalCode(title: string): boolean {
  return createNameKey(title) === createNameKey(PENAL_CODE);
}

function splitCells(line: string): string[] {
  return line
    .split(' | ')
    .filter(Boolean)
    .map((cell) => cell.replace(/\.$/, ''));
}

function hasMergedCells(line: string): boolean {
  return /^\d.*bailable/i.test(line) && splitCells(line).length <= CONTINUATION_CELL_COUNT;
}

function readSchedule({ title, text }: ScheduleText, scheduleIndex: number): ClassificationRow[] {
  const lines = text.split('\n');
  // A row with merged cells looks like a continuation, and would classify the section above it.
  if (lines.some(hasMergedCells)) return [];
  const rows: ClassificationRow[] = [];
  let provision: string | null = null;
  for (const [paragraphIndex, line] of lines.entries()) {
    if (line === COLUMN_NUMBERS) continue;
    const cells = splitCells(line);
    const [firstCell = ''] = cells;
    if (PROVISION_CELL.test(firstCell)) {
      provision = firstCell.replaceAll(' ', '');
      cells.shift();
    } else if (cells.length !== CONTINUATION_CELL_COUNT) {
      provision = null;
    }
    const [offence = '', , cognizability = '', bailability = '', court = ''] = cells;
    if (provision && /cognizable/i.test(cognizability) && /bailable/i.test(bailability)) {
      const location = { scheduleIndex, scheduleTitle: title, paragraphIndex };
      rows.push({ ...location, provision, offence, cognizability, bailability, court });
    }
  }
  return rows;
}

/** Returns the table rows of `schedules` that classify an offence. */
export function readClassifications(schedules: ScheduleText[]): ClassificationRow[] {
  return schedules.flatMap(readSchedule);
}

/** Returns the classifications of the penal code's offences; empty without the procedure code. */
export const loadClassifications = cachePerCatalog(
  async (db, catalog): Promise<Classification[]> => {
    const summary = catalog.findByName(PROCEDURE_CODE)?.summary;
    if (!summary) return [];
    const { schedules } = await loadAct(db, summary.id);
    return readClassifications(schedules).map((row) => ({
      ...row,
      actId: summary.id,
      actTitle: summary.fullTitle,
    }));
  },
);

/** Selects the rows for `provisions` ("351(2), 351(3)") and for their sub-sections and clauses. */
export function selectClassifications(
  rows: Classification[],
  provisions: string,
): Classification[] {
  return rows.filter(({ provision }) => isWithinProvision(provision, provisions));
}
