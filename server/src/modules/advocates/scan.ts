import type { Database } from '../../db/client.js';
import type { Condition, Dictionary } from './dictionary.js';
import {
  scanShards,
  scanUnsharded,
  scanWindow,
  SHARD_COUNT,
  SHARD_MARKER,
  type Match,
  type Scan,
} from './queries.js';
import { quoteTerm } from './search-terms.js';

// Costs are multiples of the time that reading one profile row takes.
const TERM_LOOKUP_COST = 2;
const INDEX_ENTRY_COST = 0.002;
const SORTED_MATCH_COST = 2;

/** A condition with this many expected matches has them all read and sorted. */
const MAX_RARE_MATCH_COUNT = 80;
/** A scan aborts after this many times the rows that the estimate requires. */
const ESTIMATE_MARGIN = 2;

export function formatTsquery(condition: Condition, termPrefix = ''): string {
  return condition
    .map((group) => `(${group.map((term) => quoteTerm(termPrefix + term)).join('|')})`)
    .join('&');
}

/** Takes the rarest groups, until checking the remaining rows is cheaper than another group. */
function selectIndexGroups(
  dictionary: Dictionary,
  condition: Condition,
  shardCount: number,
): Condition {
  const rarestFirst = condition
    .map((group) => group.filter((term) => dictionary.hasTerm(term)))
    .sort(
      (first, second) => dictionary.estimateCount([first]) - dictionary.estimateCount([second]),
    );
  const groups = rarestFirst.slice(0, 1);
  for (const group of rarestFirst.slice(1)) {
    const savedRowCount =
      dictionary.estimateCount(groups) - dictionary.estimateCount([...groups, group]);
    const groupCost =
      group.length * shardCount * TERM_LOOKUP_COST +
      dictionary.estimateCount([group]) * INDEX_ENTRY_COST;
    if (savedRowCount > groupCost) groups.push(group);
  }
  return groups;
}

/** Returns the first matches, ordered by tier, or undefined if `condition` is not rare. */
export async function scanRareProfiles(
  db: Database,
  dictionary: Dictionary,
  condition: Condition,
  scan: Scan,
): Promise<Match[] | undefined> {
  if (dictionary.estimateCount(condition) > MAX_RARE_MATCH_COUNT) return undefined;
  const indexQuery = formatTsquery(selectIndexGroups(dictionary, condition, 1));
  return scanUnsharded(db, scan, indexQuery, MAX_RARE_MATCH_COUNT * ESTIMATE_MARGIN);
}

/** Returns a full page of matches, or undefined if `condition` is not common. */
async function scanCommonProfiles(
  db: Database,
  dictionary: Dictionary,
  condition: Condition,
  scan: Scan,
): Promise<Match[] | undefined> {
  const matchCount = dictionary.estimateCount(condition);
  const windowRowCount = Math.ceil((scan.rowLimit * dictionary.listedCount) / matchCount);
  const shardCost = (matchCount / SHARD_COUNT) * SORTED_MATCH_COST + SHARD_COUNT * TERM_LOOKUP_COST;
  if (windowRowCount > shardCost) return undefined;
  const matches = await scanWindow(db, scan, windowRowCount * ESTIMATE_MARGIN);
  return matches.length === scan.rowLimit ? matches : undefined;
}

/** Chooses the cheapest way to read the first matches. Every match satisfies `condition`. */
export async function scanProfiles(
  db: Database,
  dictionary: Dictionary,
  condition: Condition,
  scan: Scan,
): Promise<Match[]> {
  const matches =
    (await scanRareProfiles(db, dictionary, condition, scan)) ??
    (await scanCommonProfiles(db, dictionary, condition, scan));
  if (matches) return matches;
  const indexGroups = selectIndexGroups(dictionary, condition, SHARD_COUNT);
  return scanShards(db, scan, formatTsquery(indexGroups, SHARD_MARKER));
}
