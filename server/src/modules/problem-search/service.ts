import type { PracticeAreaId } from '../reference-data/practice-areas.js';
import { detectHelpNeeds } from './help-needs.js';
import { scoreTopics, WEIGHTS } from './scoring.js';

const MAX_SUGGESTIONS = 3;
/** An area after the first needs this fraction of the first area's score. */
const MIN_RELATIVE_SCORE = 0.5;

export interface ProblemClassification {
  /** Best first; empty if the text describes none. */
  practiceAreas: PracticeAreaId[];
  /** True if the text describes violence or a threat to someone's safety, or asks for urgent help. */
  suggestsViolence: boolean;
  /** True if the writer states an intention of self-harm. `practiceAreas` is then empty. */
  suggestsSelfHarm: boolean;
  /** True if the text asks for a free advocate. */
  suggestsLegalAid: boolean;
}

/** An area is suggested only with a score of at least `minAreaScore`. */
export function classifyProblem(
  text: string,
  minAreaScore: number = WEIGHTS.weak,
): ProblemClassification {
  const { isSelfHarm, isUrgent, isLegalAidRequest } = detectHelpNeeds(text);
  if (isSelfHarm) {
    return {
      practiceAreas: [],
      suggestsViolence: true,
      suggestsSelfHarm: true,
      suggestsLegalAid: false,
    };
  }

  const scores = scoreTopics(text);
  const ranking = [...scores]
    .flatMap(([topic, score]) => (topic === 'violence' ? [] : [{ area: topic, score }]))
    .sort((first, second) => second.score - first.score);
  const minScore = Math.max(minAreaScore, (ranking[0]?.score ?? 0) * MIN_RELATIVE_SCORE);
  const practiceAreas = ranking
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ area }) => area);
  return {
    practiceAreas,
    suggestsViolence: isUrgent || (scores.get('violence') ?? 0) >= WEIGHTS.situation,
    suggestsSelfHarm: false,
    suggestsLegalAid: isLegalAidRequest,
  };
}
