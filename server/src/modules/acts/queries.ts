import { asc, eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { acts, actSections, type ActRow, type SectionRow } from '../../db/schema/acts.js';
import { ApiError } from '../../lib/api-error.js';
import { formatFullTitle, splitTitle } from './act-title.js';
import { actMessages } from './messages.js';
import type { ActSummary } from './schemas.js';

export interface ActWithSections {
  act: ActRow;
  sections: SectionRow[];
}

export interface SectionAddress {
  actId: string;
  numberKey: string;
}

export type SectionHeader = Pick<SectionRow, 'id' | 'actId' | 'numberKey' | 'heading'>;

export const summaryColumns = {
  id: acts.id,
  title: acts.title,
  year: acts.year,
  shortDescription: acts.shortDescription,
  shortNames: acts.shortNames,
  unitName: acts.unitName,
  status: acts.status,
  practiceArea: acts.practiceArea,
  sectionCount: acts.sectionCount,
  contentVersion: acts.contentVersion,
};

export const sectionHeaderColumns = {
  id: actSections.id,
  actId: actSections.actId,
  numberKey: actSections.numberKey,
  heading: actSections.heading,
};

export function toActSummary<Row extends Omit<ActSummary, 'name' | 'fullTitle'>>(
  row: Row,
): Row & ActSummary {
  return { ...row, name: splitTitle(row.title).name, fullTitle: formatFullTitle(row) };
}

export function createActNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', actMessages.actNotFound);
}

export function createSectionNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', actMessages.sectionNotFound);
}

/** Loads an act, draft or published, or throws 404. */
export async function loadAct(db: Executor, actId: string): Promise<ActRow> {
  const [act] = await db.select().from(acts).where(eq(acts.id, actId));
  if (!act) throw createActNotFoundError();
  return act;
}

export async function loadActWithSections(db: Executor, actId: string): Promise<ActWithSections> {
  const act = await loadAct(db, actId);
  const sections = await db
    .select()
    .from(actSections)
    .where(eq(actSections.actId, actId))
    .orderBy(asc(actSections.order));
  return { act, sections };
}

/** Sections by act and number. Where a number is repeated, the first section has it. */
export class SectionLookup {
  private readonly sections: Map<string, SectionHeader>;

  constructor(sectionsInOrder: SectionHeader[]) {
    this.sections = new Map(
      sectionsInOrder.toReversed().map((section) => [section.actId + section.numberKey, section]),
    );
  }

  find(actId: string | undefined, numberKey: string): SectionHeader | undefined {
    return actId ? this.sections.get(actId + numberKey) : undefined;
  }
}

const getSectionsByAddressQuery = prepareOnce((db) =>
  db
    .select(sectionHeaderColumns)
    .from(actSections)
    .where(
      sql`(${actSections.actId}, ${actSections.numberKey}) in (select * from unnest(
        ${sql.placeholder('actIds')}::uuid[], ${sql.placeholder('numberKeys')}::text[]))`,
    )
    .orderBy(asc(actSections.order))
    .prepare('sections_by_address'),
);

export async function lookUpSections(
  db: Database,
  addresses: SectionAddress[],
): Promise<SectionLookup> {
  if (addresses.length === 0) return new SectionLookup([]);
  const sections = await getSectionsByAddressQuery(db).execute({
    actIds: addresses.map(({ actId }) => actId),
    numberKeys: addresses.map(({ numberKey }) => numberKey),
  });
  return new SectionLookup(sections);
}
