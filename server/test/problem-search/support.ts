import { classifyProblem } from '../../src/modules/problem-search/service.js';

export function suggestPracticeAreas(text: string) {
  return classifyProblem(text).practiceAreas;
}

export function suggestsViolence(text: string) {
  return classifyProblem(text).suggestsViolence;
}
