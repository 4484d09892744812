import type { Database } from '../../db/client.js';
import { buildFilterCondition, getMaxEnrolmentYear } from './conditions.js';
import type { Condition, Dictionary } from './dictionary.js';
import type { Match, Scan } from './queries.js';
import { getRemainingRanges } from './rotation.js';
import { formatTsquery, scanProfiles } from './scan.js';
import type { Filters } from './schemas.js';
import { LISTED_TERM } from './search-terms.js';

export interface Search {
  dictionary: Dictionary;
  filters: Filters;
  textTiers: Condition[];
  dayNumber: number;
}

type Position = Pick<Match, 'tierIndex' | 'accountId'>;

/** Up to this many matches are read in one scan and then sorted, instead of in a scan per tier. */
const MAX_SORTED_MATCHES = 80;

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

/** Returns all matches in order, or undefined if one short scan cannot provide them. */
async function scanTiersTogether(
  db: Database,
  search: Search,
  tiers: Condition[],
): Promise<Match[] | undefined> {
  const { dictionary } = search;
  const [widestTier, ...otherTiers] = listWidestTiers(dictionary, tiers);
  if (!widestTier) return [];
  if (otherTiers.length > 0 || dictionary.estimateCount(widestTier) > MAX_SORTED_MATCHES) {
    return undefined;
  }

  const scan = createScan(search, formatTsquery(widestTier), MAX_SORTED_MATCHES + 1);
  const matches = await scanProfiles(db, dictionary, widestTier, scan);
  if (matches.length > MAX_SORTED_MATCHES) return undefined;
  return matches.sort((first, second) => first.tierIndex - second.tierIndex);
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
  const allMatches = after ? undefined : await scanTiersTogether(db, search, tiers);
  if (allMatches) return allMatches.slice(0, matchLimit);

  const matches: Match[] = [];
  for (const [tierIndex, tier] of tiers.entries()) {
    const earlierTiers = tiers.slice(0, tierIndex);
    if (after && tierIndex < after.tierIndex) continue;
    if (dictionary.estimateCount(tier) === 0) continue;
    if (dictionary.isContainedInAny(tier, earlierTiers)) continue;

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
