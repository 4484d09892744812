import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { actSections } from '../../db/schema/acts.js';
import type { LocalizedText } from '../../lib/language.js';
import { ActCatalog } from '../acts/catalog.js';
import { formatSectionList } from '../acts/section-names.js';
import { mappingMessages } from './messages.js';
import type { ParsedMappingTable } from './read-mappings.js';

async function checkAct(
  db: Executor,
  catalog: ActCatalog,
  title: string,
  numbers: (string | null)[],
): Promise<LocalizedText[]> {
  const act = catalog.findByName(title);
  if (!act?.summary) return act?.knownAct ? [] : [mappingMessages.actNotInLibrary(title)];

  const rows = await db
    .select({ numberKey: actSections.numberKey })
    .from(actSections)
    .where(eq(actSections.actId, act.summary.id));
  const storedNumbers = new Set(rows.map(({ numberKey }) => numberKey));
  const missingNumbers = [...new Set(numbers)]
    .filter((number) => number !== null)
    .filter((number) => !storedNumbers.has(number));
  if (missingNumbers.length === 0) return [];
  return [
    mappingMessages.sectionsNotInAct(
      title,
      formatSectionList(act.summary.unitName, missingNumbers),
    ),
  ];
}

/** Returns a warning for each act or section of `table` that the library does not know. */
export async function checkTable(
  db: Executor,
  catalog: ActCatalog,
  { oldActTitle, newActTitle, pairs }: ParsedMappingTable,
): Promise<LocalizedText[]> {
  const oldNumbers = pairs.map(({ oldNumber }) => oldNumber);
  const newNumbers = pairs.map(({ newNumber }) => newNumber);
  return [
    ...(await checkAct(db, catalog, oldActTitle, oldNumbers)),
    ...(await checkAct(db, catalog, newActTitle, newNumbers)),
  ];
}
