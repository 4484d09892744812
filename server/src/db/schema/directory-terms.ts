import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

/**
 * Every search term of a listed profile, with the number of listed profiles that have it. Triggers
 * on `advocate_profiles` keep it exact. The `directory_search` migration defines them.
 */
export const directoryTerms = pgTable(
  'directory_terms',
  {
    term: text('term').primaryKey(),
    profileCount: integer('profile_count').notNull(),
    /** Set for name words. Two words that are one typing mistake apart share a key. */
    typoKeys: text('typo_keys').array(),
  },
  (table) => [
    index('directory_terms_prefix_index').on(table.term.op('text_pattern_ops')),
    index('directory_terms_typo_index').using('gin', table.typoKeys).with({ fastupdate: 'off' }),
  ],
);
