import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Acts are named, not referenced: a table is useful before either act is in the library. */
export const mappingTables = pgTable('mapping_tables', {
  id: uuid('id').primaryKey().defaultRandom(),
  oldActTitle: text('old_act_title').notNull(),
  newActTitle: text('new_act_title').notNull(),
  fileName: text('file_name').notNull(),
  rowCount: integer('row_count').notNull(),
  importedAt: timestamp('imported_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
});

export const sectionMappings = pgTable(
  'section_mappings',
  {
    tableId: uuid('table_id')
      .notNull()
      .references(() => mappingTables.id, { onDelete: 'cascade' }),
    order: integer('order').notNull(),
    /** A normalised section number. Null on one side means that the other has no counterpart. */
    oldNumber: text('old_number'),
    /** The number with its sub-sections, such as "35(3), 35(4)". Null for the whole section. */
    oldSubsection: text('old_subsection'),
    newNumber: text('new_number'),
    newSubsection: text('new_subsection'),
  },
  (table) => [
    primaryKey({ columns: [table.tableId, table.order] }),
    index('section_mappings_old_index').on(table.oldNumber),
    index('section_mappings_new_index').on(table.newNumber),
  ],
);

export type MappingTableRow = typeof mappingTables.$inferSelect;
export type MappingRow = typeof sectionMappings.$inferSelect;
