import { and, eq, sql } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepared.js';
import { acts, actSections } from '../../db/schema/acts.js';
import { sectionSearch } from '../../db/schema/section-search.js';
import { sectionHeaderColumns } from '../acts/queries.js';

/** This bounds the ranking work of a search, whatever the size of the library. */
const MAX_CANDIDATES = sql.raw('100');

const { placeholder } = sql;

/** Reduces the `positions` column to `terms`, by giving them a weight and filtering on it. */
const termPositions = sql<string>`ts_filter(setweight(positions, 'A', ${placeholder('terms')}::text[]), '{a}')`;

/** Tries `conditions` (tsqueries, strictest first) until it has enough candidates. */
export const getCandidatesQuery = prepareOnce((db) => {
  const { sectionId, actId, headingTermCount, termCount, positions, keys } = sectionSearch;
  return db
    .select({
      id: sql<string>`section_id`,
      actId: sql<string>`act_id`,
      hasWholeHeading: sql<boolean>`has_whole_heading`,
      headingTermCount: sql<number>`heading_term_count`,
      termCount: sql<number>`term_count`,
      positions: termPositions,
    })
    .from(
      sql`(select matches.*, condition = ${placeholder('wholeHeadingKey')}::tsquery as has_whole_heading
      from unnest(${placeholder('conditions')}::tsquery[]) as condition, lateral (
        select ${sectionId}, ${actId}, ${headingTermCount}, ${termCount}, ${positions}
        from ${sectionSearch} where ${keys} @@ condition limit ${MAX_CANDIDATES}
      ) as matches limit ${MAX_CANDIDATES}) as candidates`,
    )
    .prepare('section_candidates');
});

/** Selects which of `terms` each section of `ids` contains. */
export const getSectionTermsQuery = prepareOnce((db) =>
  db
    .select({
      id: sectionSearch.sectionId,
      terms: sql<string[]>`tsvector_to_array(${termPositions})`,
    })
    .from(sectionSearch)
    .where(sql`${sectionSearch.sectionId} = any(${placeholder('ids')}::uuid[])`)
    .prepare('section_terms'),
);

export const getSectionsByNumberQuery = prepareOnce((db) =>
  db
    .select(sectionHeaderColumns)
    .from(actSections)
    .innerJoin(acts, and(eq(acts.id, actSections.actId), acts.published))
    .where(sql`${actSections.numberKey} = any(${placeholder('numberKeys')}::text[])`)
    .limit(50)
    .prepare('sections_by_number'),
);

export const getHitSectionsQuery = prepareOnce((db) => {
  const { id, actId, number, heading, text, notice } = actSections;
  return db
    .select({ id, actId, number, heading, text, notice })
    .from(actSections)
    .where(sql`${id} = any(${placeholder('ids')}::uuid[])`)
    .prepare('hit_sections');
});
