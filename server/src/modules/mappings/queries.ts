import { asc, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { mappingTables, sectionMappings } from '../../db/schema/mappings.js';
import { createNameKey, listNameKeys } from '../citations/act-names.js';

/** Selects the rows of any table that have one of `numberKeys` on either side. */
export const getMappingsByNumberQuery = prepareOnce((db) => {
  const numberKeys = sql`${sql.placeholder('numberKeys')}::text[]`;
  const { oldNumber, newNumber, order } = sectionMappings;
  return db
    .select()
    .from(sectionMappings)
    .where(sql`${oldNumber} = any(${numberKeys}) or ${newNumber} = any(${numberKeys})`)
    .orderBy(asc(order))
    .prepare('mappings_by_number');
});

/** Returns the name keys of both acts in each table that names `act`. */
export async function listMappedNameKeys(
  db: Executor,
  act: { title: string; shortNames: string[] },
): Promise<string[]> {
  const ownKeys = listNameKeys(act);
  const tables = await db.select().from(mappingTables);
  return tables
    .map(({ oldActTitle, newActTitle }) => [createNameKey(oldActTitle), createNameKey(newActTitle)])
    .filter((tableKeys) => tableKeys.some((key) => ownKeys.includes(key)))
    .flat();
}
