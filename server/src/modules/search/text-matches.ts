import type { Database } from '../../db/client.js';
import type { ActCatalog } from '../acts/catalog.js';
import {
  listRelaxedConditions,
  listStrictConditions,
  MIN_QUOTED_TERMS,
  restrictToAct,
} from './conditions.js';
import { getCandidatesQuery } from './queries.js';
import { resolveQueryTerms } from './query-terms.js';
import { scoreCandidate, weighTerm, type Relevance, type WeightedTerm } from './ranking.js';
import type { SectionMatch } from './schemas.js';
import { isContentTerm, tokenizeText } from './terms.js';

export interface TextSearch {
  text: string;
  /** Restricts the search to one act. */
  actId?: string;
  /** Turns off completion and spelling correction. */
  isExact?: boolean;
}

/** Each list is best first. */
export interface TextMatches {
  /** The terms that were searched, after correction. */
  terms: string[];
  all: SectionMatch[];
  /** The matches that the query quotes. */
  quoted: SectionMatch[];
  /** True if a section has every word of the query. */
  isComplete: boolean;
}

type RankedMatch = SectionMatch & Relevance;

export const NO_TEXT_MATCHES: TextMatches = { terms: [], all: [], quoted: [], isComplete: false };

const MAX_QUERY_WORDS = 32;
const MIN_STRICT_MATCHES = 5;
const MAJOR_ACT_BONUS = 0.3;
const IN_FORCE_BONUS = 0.15;

function getActBonus(catalog: ActCatalog, actId: string): number {
  const act = catalog.findById(actId);
  return (
    (act?.knownAct ? MAJOR_ACT_BONUS : 0) +
    (act?.summary?.status === 'in_force' ? IN_FORCE_BONUS : 0)
  );
}

async function rankCandidates(
  db: Database,
  catalog: ActCatalog,
  weightedTerms: WeightedTerm[],
  conditions: string[],
): Promise<RankedMatch[]> {
  if (conditions.length === 0) return [];
  const terms = weightedTerms.map(({ term }) => term);
  const rows = await getCandidatesQuery(db).execute({ conditions, terms });
  const candidatesById = new Map(rows.map((row) => [row.id, row]));
  return [...candidatesById.values()].map((candidate) => {
    const { score, isPhrase, hasAllTerms } = scoreCandidate(candidate, weightedTerms);
    const actBonus = getActBonus(catalog, candidate.actId);
    return { id: candidate.id, match: 'text', score: score + actBonus, isPhrase, hasAllTerms };
  });
}

export async function findTextMatches(
  db: Database,
  catalog: ActCatalog,
  { text, actId, isExact = false }: TextSearch,
): Promise<TextMatches> {
  const words = tokenizeText(text).slice(0, MAX_QUERY_WORDS);
  if (!words.some(isContentTerm)) return NO_TEXT_MATCHES;
  const queryTerms = await resolveQueryTerms(db, words, isExact);
  const terms = queryTerms.map(({ term }) => term).filter(isContentTerm);
  // With most words unknown, the rest would match by accident.
  if (words.length - queryTerms.length > terms.length) return NO_TEXT_MATCHES;

  const weightedTerms = queryTerms.map(({ term, sectionCount }) => ({
    term,
    weight: isContentTerm(term) ? weighTerm(sectionCount, catalog.sectionCount) : 0,
  }));
  const rank = (conditions: string[]): Promise<RankedMatch[]> =>
    rankCandidates(
      db,
      catalog,
      weightedTerms,
      actId ? restrictToAct(conditions, actId) : conditions,
    );

  const matches = await rank(listStrictConditions(queryTerms));
  if (matches.length < MIN_STRICT_MATCHES && !matches.some(({ isPhrase }) => isPhrase)) {
    const relaxedMatches = await rank(listRelaxedConditions(queryTerms));
    matches.push(...relaxedMatches.filter(({ id }) => !matches.some((match) => match.id === id)));
  }
  matches.sort((a, b) => b.score - a.score);
  return {
    terms,
    all: matches,
    quoted: queryTerms.length >= MIN_QUOTED_TERMS ? matches.filter(({ isPhrase }) => isPhrase) : [],
    isComplete:
      queryTerms.length === words.length && matches.some(({ hasAllTerms }) => hasAllTerms),
  };
}
