import type { Database } from '../../db/client.js';
import { buildFilterCondition, getMaxEnrolmentYear } from './conditions.js';
import type { Condition, Dictionary } from './dictionary.js';
import type { Match, Scan } from './queries.js';
import { getRemainingRanges } from './rotation.js';
import { formatTsquery, scanProfiles, scanRareProfiles } from './scan.js';
import type { Filters } from './schemas.js';
import { LISTED_TERM } from './search-terms.js';

export interface Search {
  dictionary: Dictionary;
  filters: Filters;
  textTiers: Condition[];
  dayNumber: number;
}

type Position = Pick<Match, 'tierIndex' | 'accountId'>;

function buildTiers({ filters, textTiers }: Search): Condition[] {
  const filterCondition = [[LISTED_TERM], ...buildFilterCondition(filters)];
  return filters.q ? textTiers.map((tier) => [...tier, ...filterCondition]) : [filterCondition];
}

/** Omits each tier that is empty or that a later one contains. The rest match the same profiles. */
function listWidestTiers(dictionary: Dictionary, tiers: Condition[]): Condition[] {
  return tiers.filter(
    (tier, index) =>
      dictionary.estimateCount(tier) > 0 &&
      !dictionary.isContainedInAny(tier, tiers.slice(index + 1)),
  );
}

function createScan(search: Search, matchQuery: string, rowLimit: number, afterId?: string): Scan {
  return {
    ...getRemainingRanges(search.dayNumber, afterId),
    matchQuery,
    tierQueries: search.filters.q ? search.textTiers.map((tier) => formatTsquery(tier)) : [],
    maxEnrolmentYear: getMaxEnrolmentYear(search.filters),
    rowLimit,
  };
}

/** Returns the first matches of all tiers, or undefined if one short scan cannot provide them. */
async function scanTiersTogether(
  db: Database,
  search: Search,
  tiers: Condition[],
  matchLimit: number,
): Promise<Match[] | undefined> {
  const { dictionary } = search;
  const [widestTier, ...otherTiers] = listWidestTiers(dictionary, tiers);
  if (!widestTier) return [];
  if (otherTiers.length > 0) return undefined;
  const scan = createScan(search, formatTsquery(widestTier), matchLimit);
  return scanRareProfiles(db, dictionary, widestTier, scan);
}

/** Returns up to `matchLimit` listed profiles that follow `after`, by tier and then by rotation. */
export async function findMatches(
  db: Database,
  search: Search,
  matchLimit: number,
  after?: Position,
): Promise<Match[]> {
  const { dictionary } = search;
  const tiers = buildTiers(search);
  const remainingTiers = [...tiers.entries()].filter(
    ([tierIndex, tier]) =>
      tierIndex >= (after?.tierIndex ?? 0) &&
      dictionary.estimateCount(tier) > 0 &&
      !dictionary.isContainedInAny(tier, tiers.slice(0, tierIndex)),
  );
  if (!after && remainingTiers.length > 1) {
    const firstMatches = await scanTiersTogether(db, search, tiers, matchLimit);
    if (firstMatches) return firstMatches;
  }

  const matches: Match[] = [];
  for (const [tierIndex, tier] of remainingTiers) {
    const earlierTiers = tiers.slice(0, tierIndex);
    const exclusions = earlierTiers.map((earlierTier) => `!(${formatTsquery(earlierTier)})`);
    const matchQuery = [formatTsquery(tier), ...exclusions].join('&');
    const afterId = tierIndex === after?.tierIndex ? after.accountId : undefined;
    const scan = createScan(search, matchQuery, matchLimit - matches.length, afterId);
    matches.push(...(await scanProfiles(db, dictionary, tier, scan)));
    if (matches.length === matchLimit) break;
  }
  return matches;
}

export async function hasMatch(db: Database, search: Search): Promise<boolean> {
  for (const tier of listWidestTiers(search.dictionary, buildTiers(search))) {
    const scan = createScan(search, formatTsquery(tier), 1);
    if ((await scanProfiles(db, search.dictionary, tier, scan)).length > 0) return true;
  }
  return false;
}
