import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { tsvector } from '../columns.js';
import { actSections } from './acts.js';

/** The full-text index. It holds the sections of published acts only. */
export const sectionSearch = pgTable(
  'section_search',
  {
    sectionId: uuid('section_id')
      .primaryKey()
      .references(() => actSections.id, { onDelete: 'cascade' }),
    actId: uuid('act_id').notNull(),
    headingTermCount: integer('heading_term_count').notNull(),
    termCount: integer('term_count').notNull(),
    /** Each term with its positions, heading first. Read for ranking. */
    positions: tsvector('positions').notNull(),
    /** Terms, heading terms and adjacent pairs. Indexed for matching, and never read. */
    keys: tsvector('keys').notNull(),
  },
  (table) => [
    // Without fastupdate there is no pending list, which each search after an import would scan.
    index('section_search_keys_index').using('gin', table.keys).with({ fastupdate: 'off' }),
  ],
);

/** The vocabulary of published acts, for term weights, completion and spelling correction. */
export const statuteWords = pgTable('statute_words', {
  word: text('word').primaryKey(),
  term: text('term').notNull(),
  sectionCount: integer('section_count').notNull(),
});
