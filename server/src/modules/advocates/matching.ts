import type { Database } from '../../db/client.js';
import { buildFilterCondition, getMaxEnrolmentYear } from './conditions.js';
import type { Condition, Dictionary, TermGroup } from './dictionary.js';
import { scanShards, scanWindow, SHARD_MARKER, type CardRow, type Scan } from './queries.js';
import { getRemainingRanges, getRotationStartId } from './rotation.js';
import type { Filters } from './schemas.js';
import { LISTED_TERM, quoteTerm } from './search-terms.js';

export interface Search {
  dictionary: Dictionary;
  filters: Filters;
  textTiers: Condition[];
}

/** The position after which a page starts. Without `accountId` it is the start of the tier. */
export interface Position {
  dayNumber: number;
  tierIndex: number;
  accountId?: string;
}

export interface Match {
  row: CardRow;
  tierIndex: number;
}

/** From this estimated selectivity up, reading profiles in order is cheaper than the index. */
const MIN_WINDOW_SELECTIVITY = 1 / 25;
const WINDOW_ROWS_PER_RESULT = 50;
/** A further, commoner group costs more to intersect in the index than to check on the rows. */
const MAX_INDEX_GROUPS = 3;

function formatTsquery(condition: Condition, termPrefix = ''): string {
  return condition
    .map((group) => `(${group.map((term) => quoteTerm(termPrefix + term)).join('|')})`)
    .join('&');
}

async function scanTier(
  db: Database,
  dictionary: Dictionary,
  tier: Condition,
  scan: Scan,
): Promise<CardRow[]> {
  const estimateSelectivity = (group: TermGroup): number =>
    group.reduce((sum, term) => sum + dictionary.countProfiles(term), 0) /
    dictionary.countProfiles(LISTED_TERM);

  const selectivity = tier.reduce((product, group) => product * estimateSelectivity(group), 1);
  if (selectivity >= MIN_WINDOW_SELECTIVITY) {
    const windowSize = scan.rowLimit * WINDOW_ROWS_PER_RESULT;
    const rows = await scanWindow(db, scan, windowSize);
    if (rows.length === scan.rowLimit) return rows;
  }

  const rarestGroups = tier
    .toSorted((first, second) => estimateSelectivity(first) - estimateSelectivity(second))
    .slice(0, MAX_INDEX_GROUPS);
  return scanShards(db, scan, formatTsquery(rarestGroups, SHARD_MARKER));
}

/** Adds the filters to each tier, and removes the terms that no listed profile has. */
function buildTiers({ dictionary, filters, textTiers }: Search): Condition[] {
  const filterCondition = buildFilterCondition(filters);
  const tiers = filters.q
    ? textTiers.map((tier) => [...tier, ...filterCondition])
    : [filterCondition.length > 0 ? filterCondition : [[LISTED_TERM]]];
  return tiers.map((tier) => tier.map((group) => group.filter((term) => dictionary.hasTerm(term))));
}

/** Returns up to `matchLimit` listed profiles after `position`, by tier and then by rotation. */
export async function findMatches(
  db: Database,
  search: Search,
  position: Position,
  matchLimit: number,
): Promise<Match[]> {
  const startId = getRotationStartId(position.dayNumber);
  const matches: Match[] = [];
  const earlierQueries: string[] = [];

  for (const [tierIndex, tier] of buildTiers(search).entries()) {
    const tierQuery = formatTsquery(tier);
    if (tier.some((group) => group.length === 0) || earlierQueries.includes(tierQuery)) continue;
    const matchQuery = [tierQuery, ...earlierQueries.map((query) => `!(${query})`)].join('&');
    earlierQueries.push(tierQuery);
    if (tierIndex < position.tierIndex) continue;

    const afterId = tierIndex === position.tierIndex ? position.accountId : undefined;
    const rows = await scanTier(db, search.dictionary, tier, {
      ...getRemainingRanges(startId, afterId),
      matchQuery,
      maxEnrolmentYear: getMaxEnrolmentYear(search.filters),
      rowLimit: matchLimit - matches.length,
    });
    matches.push(...rows.map((row) => ({ row, tierIndex })));
    if (matches.length === matchLimit) break;
  }
  return matches;
}
