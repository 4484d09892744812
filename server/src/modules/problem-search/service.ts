import type { PracticeAreaId } from '../reference-data/practice-areas.js';
import { scoreTopics, WEIGHTS } from './scoring.js';

const MAX_SUGGESTIONS = 3;
/** An area after the first needs this fraction of the first area's score. */
const MIN_RELATIVE_SCORE = 0.5;

/** Returns the practice areas that `text` describes, best first; empty if it describes none. */
export function suggestPracticeAreas(text: string): PracticeAreaId[] {
  const ranking = [...scoreTopics(text)]
    .flatMap(([topic, score]) => (topic === 'violence' ? [] : [{ area: topic, score }]))
    .sort((first, second) => second.score - first.score);
  const minScore = Math.max(WEIGHTS.weak, (ranking[0]?.score ?? 0) * MIN_RELATIVE_SCORE);
  return ranking
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ area }) => area);
}

/** Returns true if `text` describes violence or a threat to someone's safety. */
export function suggestsViolence(text: string): boolean {
  return (scoreTopics(text).get('violence') ?? 0) >= WEIGHTS.situation;
}
