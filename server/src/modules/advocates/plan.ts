import type { Database } from '../../db/client.js';
import type { ProblemClassification } from '../problem-search/service.js';
import type { PracticeAreaId } from '../reference-data/practice-areas.js';
import {
  buildFilterCondition,
  buildInitialsTiers,
  buildTextTiers,
  listCityCorrections,
} from './conditions.js';
import { Dictionary, type Condition } from './dictionary.js';
import { isNameOrCourt } from './interpretation.js';
import { buildNearestFirstTiers, buildStateTier, findLocality, type Locality } from './locality.js';
import { listRelaxationTerms } from './relaxation.js';
import type { AdvocateQuery } from './schemas.js';
import { LISTED_TERM, toTerm } from './search-terms.js';
import { splitQueryWords } from './words.js';

/** A longer query describes a problem, and all its words count when areas are suggested. */
const MAX_MATCHED_WORDS = 10;

interface SearchPlan {
  dictionary: Dictionary;
  locality: Locality | undefined;
  textTiers: Condition[];
  /** Searched only if `textTiers` match nothing. */
  fallbackTier?: Condition;
  suggestedAreas?: PracticeAreaId[];
}

/** Reads `query.q` as a problem, a request for legal aid or a profile's words, and builds its tiers. */
export async function planSearch(
  db: Database,
  query: AdvocateQuery,
  problem: ProblemClassification | undefined,
): Promise<SearchPlan> {
  const words = splitQueryWords(query.q ?? '').slice(0, MAX_MATCHED_WORDS);
  const locality = findLocality(query);
  const terms = [
    ...buildFilterCondition(query).flat(),
    ...listRelaxationTerms(query),
    ...words.flatMap(listCityCorrections),
    ...buildInitialsTiers(words).flat(2),
    ...(locality ? [...locality.cityTerms, ...locality.stateTerms] : []),
  ];
  const dictionary = new Dictionary();
  await dictionary.loadTerms(db, terms, words);

  const isInterpreted = problem && !query.literal && !isNameOrCourt(words, dictionary);
  const suggestedAreas = isInterpreted ? problem.practiceAreas : [];
  const [firstArea] = suggestedAreas;
  const textTiers = buildTextTiers(words, dictionary, firstArea, locality);
  if (firstArea) {
    await dictionary.loadTerms(db, [toTerm.practiceArea(firstArea)]);
    return { dictionary, locality, textTiers, suggestedAreas };
  }
  if (isInterpreted && problem.suggestsLegalAid) {
    return { dictionary, locality, textTiers: buildNearestFirstTiers([LISTED_TERM], locality) };
  }
  return { dictionary, locality, textTiers, fallbackTier: buildStateTier(words, locality) };
}
