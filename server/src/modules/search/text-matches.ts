import type { Database } from '../../db/client.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import {
  listRelaxedConditions,
  listStrictConditions,
  MIN_QUOTED_TERMS,
  restrictToAct,
} from './conditions.js';
import { getCandidatesQuery } from './queries.js';
import { listAlternatives, resolveQueryTerms } from './query-terms.js';
import { scoreCandidate, weighTerm, type Relevance, type WeightedTerm } from './ranking.js';
import type { SectionMatch } from './schemas.js';
import { removeDuplicates } from './section-hits.js';
import { loadVocabulary } from './statute-vocabulary.js';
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
const MIN_COVERAGE = 0.3;
const MAJOR_ACT_BONUS = 0.3;
const IN_FORCE_BONUS = 0.15;

function getActBonus({ knownAct, summary }: CatalogAct): number {
  return (knownAct ? MAJOR_ACT_BONUS : 0) + (summary?.status === 'in_force' ? IN_FORCE_BONUS : 0);
}

async function rankCandidates(
  db: Database,
  catalog: ActCatalog,
  weightedTerms: WeightedTerm[],
  conditions: string[],
): Promise<RankedMatch[]> {
  if (conditions.length === 0) return [];
  const terms = weightedTerms.flatMap(listAlternatives);
  const rows = await getCandidatesQuery(db).execute({ conditions, terms });
  return removeDuplicates(rows).flatMap((row) => {
    const act = catalog.findById(row.actId);
    if (!act) return [];
    const relevance = scoreCandidate({ ...row, titleTerms: act.titleTerms }, weightedTerms);
    return { ...relevance, id: row.id, match: 'text', score: relevance.score + getActBonus(act) };
  });
}

export async function findTextMatches(
  db: Database,
  catalog: ActCatalog,
  { text, actId, isExact = false }: TextSearch,
): Promise<TextMatches> {
  const words = tokenizeText(text).slice(0, MAX_QUERY_WORDS);
  if (!words.some(isContentTerm)) return NO_TEXT_MATCHES;
  const queryTerms = resolveQueryTerms(await loadVocabulary(db, catalog), words, isExact).map(
    (term) => ({
      ...term,
      weight: listAlternatives(term).every(isContentTerm)
        ? weighTerm(term.sectionCount, catalog.sectionCount)
        : 0,
    }),
  );
  const contentTerms = queryTerms.filter(({ weight }) => weight > 0);
  // With most words unknown, the rest would match by accident.
  if (words.length - queryTerms.length > contentTerms.length) return NO_TEXT_MATCHES;

  const rank = (conditions: string[]): Promise<RankedMatch[]> =>
    rankCandidates(db, catalog, queryTerms, actId ? restrictToAct(conditions, actId) : conditions);

  const strictMatches = await rank(listStrictConditions(queryTerms));
  const hasStatutoryWording = strictMatches.some(
    (match) => match.isPhrase || match.hasAllTermsInHeading,
  );
  const relaxedMatches = hasStatutoryWording ? [] : await rank(listRelaxedConditions(queryTerms));
  const matches = removeDuplicates([...strictMatches, ...relaxedMatches])
    .filter(({ coverage }) => coverage >= MIN_COVERAGE)
    .sort((a, b) => b.score - a.score);
  return {
    terms: contentTerms.flatMap((term) =>
      hasStatutoryWording ? term.spellings : listAlternatives(term),
    ),
    all: matches,
    quoted: queryTerms.length >= MIN_QUOTED_TERMS ? matches.filter(({ isPhrase }) => isPhrase) : [],
    isComplete:
      queryTerms.length === words.length && matches.some(({ hasAllTerms }) => hasAllTerms),
  };
}
