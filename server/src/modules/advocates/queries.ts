import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import type { AdvocateCard } from './schemas.js';

export type CardRow = Pick<
  AdvocateCard,
  'accountId' | 'displayName' | 'practiceAreas' | 'languages' | 'city' | 'state'
> & {
  photoId: string | null;
  enrolmentYear: number;
};

export type Match = CardRow & { tierIndex: number };

interface TermRow {
  /** The requested term that `term` equals, completes or corrects. */
  source: string;
  term: string;
  profileCount: number;
}

type TermLookup = { terms: string[]; prefixTerms: string[]; nameTerms: string[] };

export type Scan = {
  /** Ranges of account ids in result order, each from `afterIds[i]` (exclusive) to `lastIds[i]`. */
  afterIds: string[];
  lastIds: string[];
  matchQuery: string;
  /** A match's `tierIndex` is that of the first of these queries that it satisfies, or 0. */
  tierQueries: string[];
  maxEnrolmentYear: number;
  rowLimit: number;
};

/** Equals the number of values of the SQL function `get_profile_shard`. */
export const SHARD_COUNT = 32;
export const SHARD_MARKER = '#';

/** The subquery hides the value from the planner, which therefore plans the statement only once. */
function bindParameter(name: string, type: string): SQL {
  return sql`(SELECT ${sql.placeholder(name)}::${sql.raw(type)})`;
}

const TERM_LOOKUP = sql`(
  SELECT source, term, profile_count
  FROM unnest(${bindParameter('terms', 'text[]')}) AS source
  JOIN directory_terms ON term = source
  UNION ALL
  SELECT source, term, profile_count
  FROM unnest(${bindParameter('prefixTerms', 'text[]')}) AS source, LATERAL (
    SELECT * FROM directory_terms
    WHERE term ~>~ source AND term ~<~ (source || U&'\\FFFF')
    ORDER BY profile_count DESC, term LIMIT 5
  ) AS completions
  UNION ALL
  SELECT source, term, profile_count
  FROM unnest(${bindParameter('nameTerms', 'text[]')}) AS source, LATERAL (
    SELECT * FROM directory_terms
    WHERE typo_keys && list_typo_keys(source) AND term <> source
    ORDER BY profile_count DESC, term LIMIT 20
  ) AS corrections
) AS terms`;

const ID_RANGES = sql`
  unnest(${bindParameter('afterIds', 'uuid[]')}, ${bindParameter('lastIds', 'uuid[]')})
  WITH ORDINALITY AS id_ranges (after_id, last_id, range_index)`;
const IS_IN_RANGE = sql`(account_id > after_id AND account_id <= last_id)`;
// IS TRUE keeps the planner from using an index for the whole query: each scan chooses its own.
const IS_MATCH = sql`
  enrolment_year <= ${bindParameter('maxEnrolmentYear', 'integer')}
  AND (search_terms @@ ${bindParameter('matchQuery', 'tsquery')}) IS TRUE`;
const TIER_INDEX = sql<number>`coalesce((
  SELECT ordinality::integer - 1
  FROM unnest(${bindParameter('tierQueries', 'tsquery[]')}) WITH ORDINALITY AS tier_query
  WHERE search_terms @@ tier_query
  ORDER BY ordinality LIMIT 1
), 0)`;
const ROW_LIMIT = bindParameter('rowLimit', 'integer');
const WINDOW_SIZE = bindParameter('windowSize', 'integer');

// A lateral join is a nested loop, which keeps the order of its outer rows. Both scans depend on
// that: an outer ORDER BY would make PostgreSQL read every range and shard before the LIMIT.
const WINDOW_SCAN = sql`(
  SELECT * FROM (
    SELECT profiles.* FROM ${ID_RANGES}, LATERAL (
      SELECT * FROM advocate_profiles
      WHERE visible AND ${IS_IN_RANGE}
      ORDER BY account_id LIMIT ${WINDOW_SIZE}
    ) AS profiles
    LIMIT ${WINDOW_SIZE}
  ) AS profile_window
  WHERE ${IS_MATCH}
  LIMIT ${ROW_LIMIT}
) AS matches`;

// IS TRUE stops the planner from reading the whole id range from the btree for each shard.
const SHARD_SCAN = sql`(
  SELECT profiles.*
  FROM ${ID_RANGES},
    generate_series(get_profile_shard(after_id), get_profile_shard(last_id)) AS shard,
    LATERAL (
      SELECT * FROM advocate_profiles
      WHERE visible
        AND get_sharded_terms(account_id, search_terms)
          @@ replace(${bindParameter('indexQuery', 'text')}, ${SHARD_MARKER}, shard::text)::tsquery
        AND ${IS_IN_RANGE} IS TRUE
        AND ${IS_MATCH}
      ORDER BY account_id LIMIT ${ROW_LIMIT}
    ) AS profiles
  LIMIT ${ROW_LIMIT}
) AS matches`;

const UNSHARDED_SCAN = sql`(
  SELECT *, count(*) OVER () AS match_count FROM (
    SELECT *, ${TIER_INDEX} AS tier_index
    FROM advocate_profiles,
      LATERAL (SELECT range_index FROM ${ID_RANGES} WHERE ${IS_IN_RANGE} LIMIT 1) AS id_range
    WHERE visible AND search_terms @@ ${bindParameter('indexQuery', 'tsquery')} AND ${IS_MATCH}
    LIMIT ${bindParameter('maxMatchCount', 'integer')} + 1
  ) AS unsorted_matches
  ORDER BY tier_index, range_index, account_id LIMIT ${ROW_LIMIT}
) AS matches`;

const TERM_COLUMNS = {
  source: sql<string>`source`,
  term: sql<string>`term`,
  profileCount: sql<number>`profile_count`,
};

const MATCH_COLUMNS = {
  accountId: sql<string>`account_id`,
  displayName: sql<string>`display_name`,
  photoId: sql<string | null>`photo_id`,
  // pg parses JSON several times faster than an array literal.
  practiceAreas: sql<CardRow['practiceAreas']>`to_json(practice_areas)`,
  languages: sql<CardRow['languages']>`to_json(languages)`,
  city: sql<string>`city`,
  state: sql<CardRow['state']>`state`,
  enrolmentYear: sql<number>`enrolment_year`,
  tierIndex: TIER_INDEX,
};

const SORTED_MATCH_COLUMNS = {
  ...MATCH_COLUMNS,
  tierIndex: sql<number>`tier_index`,
  matchCount: sql<number>`match_count::integer`,
};

const getStatements = prepareOnce((db) => ({
  termLookup: db.select(TERM_COLUMNS).from(TERM_LOOKUP).prepare('look_up_directory_terms'),
  windowScan: db.select(MATCH_COLUMNS).from(WINDOW_SCAN).prepare('scan_directory_window'),
  shardScan: db.select(MATCH_COLUMNS).from(SHARD_SCAN).prepare('scan_directory_shards'),
  unshardedScan: db
    .select(SORTED_MATCH_COLUMNS)
    .from(UNSHARDED_SCAN)
    .prepare('scan_directory_unsharded'),
}));

export function lookUpTerms(db: Database, lookup: TermLookup): Promise<TermRow[]> {
  return getStatements(db).termLookup.execute(lookup);
}

/** Returns the first matches among the next `windowSize` listed profiles. */
export function scanWindow(db: Database, scan: Scan, windowSize: number): Promise<Match[]> {
  return getStatements(db).windowScan.execute({ ...scan, windowSize });
}

/** Returns the first matches. Each term of `indexQuery` starts with `SHARD_MARKER`. */
export function scanShards(db: Database, scan: Scan, indexQuery: string): Promise<Match[]> {
  return getStatements(db).shardScan.execute({ ...scan, indexQuery });
}

/** Returns the first matches by tier and id range, or undefined if over `maxMatchCount` match. */
export async function scanUnsharded(
  db: Database,
  scan: Scan,
  indexQuery: string,
  maxMatchCount: number,
): Promise<Match[] | undefined> {
  const rows = await getStatements(db).unshardedScan.execute({
    ...scan,
    indexQuery,
    maxMatchCount,
  });
  return rows.some(({ matchCount }) => matchCount > maxMatchCount) ? undefined : rows;
}
