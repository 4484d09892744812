import { CONNECTIVES } from '../../../server/src/shared/name-keys';
import { STOP_WORDS } from '../../../server/src/shared/stop-words';
import { TOPICS } from '../../../server/src/shared/topics';
import { PERSON_WORDS, QUESTION_WORDS } from '../../../server/src/shared/topics/question-words';
import {
  parseTopicSections,
  type TopicSection,
} from '../../../server/src/shared/topics/topic-sections';
import type { CitationReading } from '../../../server/src/shared/typed-citation';
import { createReading } from '../../utils/typedCitations';
import { splitWords } from '../../utils/wordMatching';

export interface ListedSection extends TopicSection {
  /** The everyday terms of the topic that lists the section. */
  terms: string[];
}

/** Ignores connectives and the nukta. */
export function splitTermWords(term: string): string[] {
  return splitWords(term)
    .filter((word) => !CONNECTIVES.has(word))
    .map((word) => word.replaceAll('\u093C', ''));
}

/** Longest first. */
const everydayTerms = TOPICS.flatMap(([, citations, terms]) =>
  terms.split(', ').map((term) => ({ words: splitTermWords(term), citations })),
).sort((first, second) => second.words.length - first.words.length);

const ignoredWords = new Set([
  ...STOP_WORDS,
  ...[QUESTION_WORDS, PERSON_WORDS].flatMap(splitTermWords),
]);

/** If `searchText` asks about one everyday term, returns a reading for each of its sections, best first. */
export function readTopicCitations(searchText: string): CitationReading[] {
  const queryWords = splitTermWords(searchText);
  const term = everydayTerms.find(
    ({ words }) =>
      words.every((word) => queryWords.includes(word)) &&
      queryWords.every((word) => words.includes(word) || ignoredWords.has(word)),
  );
  return parseTopicSections(term?.citations ?? '').map(({ actName, numberKey }) =>
    createReading(actName, [{ numberKey, subsection: '' }]),
  );
}

/** Returns each topic's sections with `numberKey`, in any act. */
export function listTopicSections(numberKey: string): ListedSection[] {
  return TOPICS.filter(([, citations]) => citations.includes(numberKey)).flatMap(
    ([, citations, terms]) =>
      parseTopicSections(citations)
        .filter((section) => section.numberKey === numberKey)
        .map((section) => ({ ...section, terms: terms.split(', ') })),
  );
}
