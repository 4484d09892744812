import type { Database } from '../../db/client.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import {
  listRelaxedConditions,
  listStrictConditions,
  MIN_QUOTED_TERMS,
  requireWholeHeading,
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
  /** Requires every word as typed: no completion, correction or synonym. */
  isExact?: boolean;
}

/** Each list is best first. */
export interface TextMatches {
  /** The terms that were searched, after correction. */
  terms: string[];
  all: RankedMatch[];
  /** The matches that the query quotes. */
  quoted: SectionMatch[];
  /** True if a section has every word of the query. */
  isComplete: boolean;
}

interface RankedMatch extends SectionMatch {
  relevance: Relevance;
  /** The relevance score, with a bonus for the act. */
  score: number;
}

export const NO_TEXT_MATCHES: TextMatches = { terms: [], all: [], quoted: [], isComplete: false };

const MAX_QUERY_WORDS = 32;
const MIN_KNOWN_FRACTION = 0.5;
const MIN_COVERAGE = 0.25;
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
  const wholeHeadingKey = requireWholeHeading(weightedTerms);
  const rows = await getCandidatesQuery(db).execute({ conditions, terms, wholeHeadingKey });
  return removeDuplicates(rows).flatMap((row) => {
    const act = catalog.findById(row.actId);
    if (!act) return [];
    const relevance = scoreCandidate(row, act.titleTerms, weightedTerms);
    return { id: row.id, match: 'text', relevance, score: relevance.score + getActBonus(act) };
  });
}

export async function findTextMatches(
  db: Database,
  catalog: ActCatalog,
  { text, actId, isExact = false }: TextSearch,
): Promise<TextMatches> {
  const words = tokenizeText(text).slice(0, MAX_QUERY_WORDS);
  if (!words.some(isContentTerm)) return NO_TEXT_MATCHES;
  const wordTerms = resolveQueryTerms(await loadVocabulary(db, catalog), words, isExact);
  const queryTerms = wordTerms
    .filter(({ sectionCount }) => sectionCount > 0)
    .map((term) => ({
      ...term,
      weight: term.isStopWord ? 0 : weighTerm(term.sectionCount, catalog.sectionCount),
    }));
  const contentTerms = queryTerms.filter(({ isStopWord }) => !isStopWord);
  const knownFraction =
    contentTerms.length / (wordTerms.filter(({ isStopWord }) => !isStopWord).length || 1);
  // With most words unknown, the rest would match by accident.
  if (knownFraction < MIN_KNOWN_FRACTION) return NO_TEXT_MATCHES;

  const rankMatches = (conditions: string[]): Promise<RankedMatch[]> =>
    rankCandidates(db, catalog, queryTerms, actId ? restrictToAct(conditions, actId) : conditions);

  const strictMatches = await rankMatches(listStrictConditions(queryTerms));
  const hasStatutoryWording = strictMatches.some(
    ({ relevance }) => relevance.isPhrase || relevance.hasAllTermsInHeading,
  );
  const relaxedMatches =
    isExact || hasStatutoryWording ? [] : await rankMatches(listRelaxedConditions(queryTerms));
  const matches = removeDuplicates([...strictMatches, ...relaxedMatches])
    .filter(({ relevance }) => relevance.coverage * knownFraction >= MIN_COVERAGE)
    .sort((a, b) => b.score - a.score);
  return {
    terms: contentTerms.flatMap((term) =>
      hasStatutoryWording ? term.spellings : listAlternatives(term),
    ),
    all: matches,
    quoted:
      queryTerms.length >= MIN_QUOTED_TERMS
        ? matches.filter(({ relevance }) => relevance.isPhrase)
        : [],
    isComplete: knownFraction === 1 && matches.some(({ relevance }) => relevance.hasAllTerms),
  };
}
