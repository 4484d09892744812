import { eq, inArray } from 'drizzle-orm';
import type { Database, Executor, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { acts } from '../../db/schema/acts.js';
import { mappingTables, sectionMappings, type MappingTableRow } from '../../db/schema/mappings.js';
import { ApiError } from '../../lib/api-error.js';
import { splitIntoBatches } from '../../lib/batches.js';
import type { Language, LocalizedText } from '../../lib/language.js';
import { createKeyset, type Page, type PageQuery } from '../../lib/pagination.js';
import { convertParseError } from '../act-editions/import-source.js';
import { splitTitle } from '../acts/act-title.js';
import type { ActCatalog } from '../acts/catalog.js';
import { renewContentVersion, writeLibrary, type Editor } from '../acts/library-write.js';
import { loadCatalog } from '../acts/load-catalog.js';
import { loadActWithSections } from '../acts/queries.js';
import { recordAuditEntry } from '../audit/service.js';
import { createNameKey, listNameKeys } from '../citations/act-names.js';
import { checkTable } from './check-table.js';
import { mappingMessages } from './messages.js';
import {
  createTableKey,
  readMappings,
  type ActPair,
  type ParsedMappingTable,
} from './read-mappings.js';
import type { MappingImport, MappingPreview, MappingTable } from './schemas.js';

type ImportedTable = MappingTableRow & { replacedRowCount: number | null };

const keyset = createKeyset(mappingTables.importedAt, mappingTables.id);

function describeTable<Row extends MappingTableRow>(
  catalog: ActCatalog,
  row: Row,
): Row & MappingTable {
  const describeAct = (title: string): MappingTable['oldAct'] => {
    const act = catalog.findByName(title);
    return { title, shortName: act?.shortName ?? title, actId: act?.summary?.id ?? null };
  };
  return { ...row, oldAct: describeAct(row.oldActTitle), newAct: describeAct(row.newActTitle) };
}

/** Renews the content version of the table's acts, whose counterparts changed, and logs the action. */
async function recordTableChange(
  tx: Transaction,
  editor: Editor,
  action: 'mappings.import' | 'mappings.delete',
  table: MappingTableRow,
): Promise<void> {
  const titles = [table.oldActTitle, table.newActTitle];
  const years = titles.flatMap((title) => splitTitle(title).year ?? []);
  const candidates = await tx
    .select({ id: acts.id, title: acts.title, shortNames: acts.shortNames })
    .from(acts)
    .where(inArray(acts.year, years));
  for (const act of candidates) {
    if (titles.some((title) => listNameKeys(act).includes(createNameKey(title)))) {
      await renewContentVersion(tx, await loadActWithSections(tx, act.id));
    }
  }
  const targetTitle = titles.join(' → ');
  await recordAuditEntry(tx, {
    editorId: editor?.id ?? null,
    action,
    targetId: table.id,
    targetTitle,
  });
}

function parseMappingFile(bytes: Uint8Array): ParsedMappingTable[] {
  try {
    return readMappings(bytes);
  } catch (error) {
    throw convertParseError(error, 'file');
  }
}

async function findStoredTable(
  db: Executor,
  actPair: ActPair,
): Promise<MappingTableRow | undefined> {
  const storedTables = await db.select().from(mappingTables);
  return storedTables.find((stored) => createTableKey(stored) === createTableKey(actPair));
}

/** Checks the file against the library and lists the tables that it would replace. Stores nothing. */
export async function previewMappings(
  db: Database,
  bytes: Uint8Array,
  language: Language,
): Promise<MappingPreview> {
  const catalog = await loadCatalog(db);
  const replacements: MappingPreview['replacements'] = [];
  const warnings: LocalizedText[] = [];
  for (const table of parseMappingFile(bytes)) {
    warnings.push(...(await checkTable(db, catalog, table)));
    const stored = await findStoredTable(db, table);
    if (!stored) continue;
    replacements.push({
      currentTable: describeTable(catalog, stored),
      newRowCount: table.pairs.length,
    });
  }
  return { replacements, warnings: warnings.map((warning) => warning[language]) };
}

async function replaceTable(
  tx: Transaction,
  { pairs, ...actPair }: ParsedMappingTable,
  fileName: string,
): Promise<ImportedTable> {
  const previous = await findStoredTable(tx, actPair);
  if (previous) await tx.delete(mappingTables).where(eq(mappingTables.id, previous.id));

  const table = getOnlyRow(
    await tx
      .insert(mappingTables)
      .values({ ...actPair, fileName, rowCount: pairs.length })
      .returning(),
  );
  const rows = pairs.map((pair, order) => ({ ...pair, order, tableId: table.id }));
  for (const batch of splitIntoBatches(rows)) await tx.insert(sectionMappings).values(batch);
  return { ...table, replacedRowCount: previous?.rowCount ?? null };
}

/** Stores the file's tables in one transaction, each replacing any table for the same two acts. */
export async function importMappings(
  db: Database,
  editor: Editor,
  { bytes, fileName }: { bytes: Uint8Array; fileName: string },
): Promise<MappingImport> {
  const parsedTables = parseMappingFile(bytes);
  const tables: ImportedTable[] = [];
  await writeLibrary(db, async (tx) => {
    for (const parsedTable of parsedTables) {
      const table = await replaceTable(tx, parsedTable, fileName);
      await recordTableChange(tx, editor, 'mappings.import', table);
      tables.push(table);
    }
  });
  const catalog = await loadCatalog(db);
  return { tables: tables.map((table) => describeTable(catalog, table)) };
}

export async function listMappingTables(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<MappingTable>> {
  const [catalog, rows] = await Promise.all([
    loadCatalog(db),
    db
      .select()
      .from(mappingTables)
      .where(keyset.after(cursor))
      .orderBy(...keyset.orderBy)
      .limit(limit + 1),
  ]);
  const tables = rows.map((row) => describeTable(catalog, row));
  return keyset.toPage(tables, limit, (table) => [table.importedAt, table.id]);
}

export function deleteMappingTable(db: Database, editor: Editor, tableId: string): Promise<void> {
  return writeLibrary(db, async (tx) => {
    const [table] = await tx.delete(mappingTables).where(eq(mappingTables.id, tableId)).returning();
    if (!table) throw new ApiError(404, 'not_found', mappingMessages.tableNotFound);
    await recordTableChange(tx, editor, 'mappings.delete', table);
  });
}
