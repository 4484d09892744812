import type { Database } from '../../db/client.js';
import type { Condition, Dictionary } from './dictionary.js';
import {
  scanShards,
  scanWindow,
  SHARD_COUNT,
  SHARD_MARKER,
  type Match,
  type Scan,
} from './queries.js';
import { quoteTerm } from './search-terms.js';

/** Reading one term from every shard of the index costs about as much as reading this many rows. */
const TERM_COST_IN_ROWS = 60;
/** A match that is found in the index and sorted costs about as much as reading this many rows. */
const INDEX_MATCH_COST_IN_ROWS = 2;
/** A window is this many times longer than the estimate requires. */
const WINDOW_MARGIN = 2;

export function formatTsquery(condition: Condition, termPrefix = ''): string {
  return condition
    .map((group) => `(${group.map((term) => quoteTerm(termPrefix + term)).join('|')})`)
    .join('&');
}

/** Takes the rarest groups, until checking the remaining rows is cheaper than another group. */
function selectIndexGroups(dictionary: Dictionary, condition: Condition): Condition {
  const rarestFirst = condition.toSorted(
    (first, second) => dictionary.estimateCount([first]) - dictionary.estimateCount([second]),
  );
  const groups = rarestFirst.slice(0, 1);
  for (const group of rarestFirst.slice(1)) {
    const savedRowCount =
      dictionary.estimateCount(groups) - dictionary.estimateCount([...groups, group]);
    if (savedRowCount > group.length * TERM_COST_IN_ROWS) groups.push(group);
  }
  return groups.map((group) => group.filter((term) => dictionary.hasTerm(term)));
}

/** Chooses the cheaper way to read the first matches. Every match satisfies `condition`. */
export async function scanProfiles(
  db: Database,
  dictionary: Dictionary,
  condition: Condition,
  scan: Scan,
): Promise<Match[]> {
  const matchCount = dictionary.estimateCount(condition);
  const windowRowCount = Math.ceil((scan.rowLimit * dictionary.listedCount) / matchCount);
  const shardCostInRows = (matchCount / SHARD_COUNT) * INDEX_MATCH_COST_IN_ROWS + TERM_COST_IN_ROWS;
  if (windowRowCount <= shardCostInRows) {
    const matches = await scanWindow(db, scan, windowRowCount * WINDOW_MARGIN);
    if (matches.length === scan.rowLimit) return matches;
  }
  return scanShards(
    db,
    scan,
    formatTsquery(selectIndexGroups(dictionary, condition), SHARD_MARKER),
  );
}
