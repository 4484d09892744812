import { inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { actSections } from '../../db/schema/acts.js';
import type { MappingRow } from '../../db/schema/mappings.js';
import { joinDistinct } from '../../shared/provisions.js';
import { findCitedParagraph } from '../../shared/paragraph-labels.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { lookUpSections } from '../acts/queries.js';
import type { Counterpart } from '../acts/schemas.js';
import { getMappingsByNumberQuery } from './queries.js';

/** A section by its number. Its act need not be in the library. */
export interface SectionReference {
  act: CatalogAct;
  numberKey: string;
}

interface TableSide {
  tableId: string;
  direction: Counterpart['direction'];
  otherAct: CatalogAct;
}

function listOtherSides(catalog: ActCatalog, act: CatalogAct): TableSide[] {
  return catalog.tables.flatMap(({ id: tableId, oldAct, newAct }): TableSide[] => {
    if (oldAct === act) return [{ tableId, direction: 'new', otherAct: newAct }];
    return newAct === act ? [{ tableId, direction: 'old', otherAct: oldAct }] : [];
  });
}

/** Joins the sub-sections that several rows give. A row with none covers the whole section. */
function mergeSubsections(provisions: (string | null)[]): string | null {
  if (provisions.length === 0 || provisions.includes(null)) return null;
  return joinDistinct(provisions.filter((provision) => provision !== null));
}

function listSideCounterparts(
  side: TableSide,
  numberKey: string,
  allRows: MappingRow[],
): Counterpart[] {
  const { tableId, direction, otherAct } = side;
  const ownSide = direction === 'new' ? 'old' : 'new';
  const [ownNumber, otherNumber] = [`${ownSide}Number`, `${direction}Number`] as const;
  const rows = allRows.filter(
    (row) => row[ownNumber] === numberKey && row.tableId === tableId && row[otherNumber] !== null,
  );
  const numbers = rows.length > 0 ? new Set(rows.map((row) => row[otherNumber])) : [null];

  return [...numbers].map((number) => {
    const numberRows = rows.filter((row) => row[otherNumber] === number);
    return {
      direction,
      actId: otherAct.summary?.id ?? null,
      actTitle: otherAct.title,
      actShortName: otherAct.shortName,
      number,
      provision: mergeSubsections(numberRows.map((row) => row[`${direction}Subsection`])) ?? number,
      ownProvision: mergeSubsections(numberRows.map((row) => row[`${ownSide}Subsection`])),
      sectionId: null,
      heading: null,
      paragraphIndex: null,
    };
  });
}

/** Returns the counterparts of each reference, in the order of `references`. */
export async function findCounterparts(
  db: Database,
  catalog: ActCatalog,
  references: SectionReference[],
): Promise<Counterpart[][]> {
  const numberKeys = references
    .filter(({ act }) => listOtherSides(catalog, act).length > 0)
    .map(({ numberKey }) => numberKey);
  if (numberKeys.length === 0) return references.map(() => []);

  const rows = await getMappingsByNumberQuery(db).execute({ numberKeys });
  const counterpartLists = references.map(({ act, numberKey }) =>
    listOtherSides(catalog, act).flatMap((side) => listSideCounterparts(side, numberKey, rows)),
  );
  const targets = await lookUpSections(
    db,
    counterpartLists
      .flat()
      .flatMap(({ actId, number }) => (actId && number ? { actId, numberKey: number } : [])),
  );
  return counterpartLists.map((counterparts) =>
    counterparts.map((counterpart) => {
      const target = targets.find(counterpart.actId ?? undefined, counterpart.number ?? '');
      return target
        ? { ...counterpart, sectionId: target.id, heading: target.heading }
        : counterpart;
    }),
  );
}

/** Sets `paragraphIndex` on each counterpart that is a part of a section in the library. */
export async function locateCounterparts(
  db: Database,
  counterpartLists: Counterpart[][],
): Promise<Counterpart[][]> {
  const sectionIds = counterpartLists
    .flat()
    .flatMap(({ sectionId, number, provision }) =>
      sectionId && provision !== number ? sectionId : [],
    );
  const sections = await db
    .select({ id: actSections.id, text: actSections.text })
    .from(actSections)
    .where(inArray(actSections.id, sectionIds));
  const textsById = new Map<string | null, string>(sections.map(({ id, text }) => [id, text]));

  return counterpartLists.map((counterparts) =>
    counterparts.map((counterpart) => ({
      ...counterpart,
      paragraphIndex: findCitedParagraph(
        textsById.get(counterpart.sectionId) ?? '',
        counterpart.provision ?? '',
      ),
    })),
  );
}
