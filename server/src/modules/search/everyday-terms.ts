import { TOPICS } from '../../shared/topics/index.js';
import { readTypedCitation } from '../../shared/typed-citation.js';
import type { ActCatalog } from '../acts/catalog.js';
import type { SectionAddress } from '../acts/queries.js';
import { findKnownAct, type KnownAct } from '../citations/known-acts.js';
import type { SectionReference } from '../mappings/counterparts.js';
import { countEdits, Vocabulary } from '../problem-search/vocabulary.js';
import { isEnglishWord, splitTermList, splitWords } from '../problem-search/words.js';
import { isContentTerm, toTerm } from './terms.js';
import { QUESTION_WORDS } from './topics/question-words.js';

interface TopicSection {
  knownAct: KnownAct;
  numberKey: string;
  /** True for the first section that a topic lists for an act. */
  isMain: boolean;
}

interface Topic {
  statutoryWording: string;
  sections: TopicSection[];
}

export interface TopicMatch extends Topic {
  /** True if the query has no other word that matters. */
  isWholeQuery: boolean;
}

interface QueryKey {
  key: string;
  isMisspelt: boolean;
}

const MAX_TOPICS = 2;
const MIN_MISSPELT_LENGTH = 4;

const questionWords = new Set(splitWords(QUESTION_WORDS));
const vocabulary = new Vocabulary();
const termsByKey = new Map<string, { keys: string[]; topic: Topic }[]>();
const topicRanks = new Map<string, number>();

function splitTopicWords(text: string): string[] {
  return [...new Set(splitWords(text))].filter(isContentTerm);
}

function parseSections(citations: string): TopicSection[] {
  return citations.split('; ').flatMap((citation) => {
    const [reading] = readTypedCitation(citation.toLowerCase());
    const knownAct = reading && findKnownAct(reading.wordsBefore.join(' '), null);
    if (!knownAct) throw new Error(`Topic citation "${citation}" does not name a known act`);
    return reading.provisions.map(({ numberKey }, index) => ({
      knownAct,
      numberKey,
      isMain: index === 0,
    }));
  });
}

for (const [statutoryWording, citations, terms] of TOPICS) {
  const topic = { statutoryWording, sections: citations ? parseSections(citations) : [] };
  for (const term of splitTermList(terms)) {
    const keys = splitTopicWords(term).map((word) => vocabulary.addWord(word));
    for (const key of keys) termsByKey.set(key, [...(termsByKey.get(key) ?? []), { keys, topic }]);
  }
  for (const { knownAct, numberKey, isMain } of topic.sections) {
    // A number that people quote without its act is most often from the codes replaced in 2024.
    const rank = isMain ? 2 + Number(knownAct.year < 2023) : 1;
    const key = knownAct.title + numberKey;
    topicRanks.set(key, Math.max(rank, topicRanks.get(key) ?? 0));
  }
}

/** Returns 0 for a section that no topic lists, and more the better the section is known. */
export function getTopicRank({ act, numberKey }: SectionReference): number {
  return (act.knownAct && topicRanks.get(act.knownAct.title + numberKey)) ?? 0;
}

function toQueryKey(word: string): QueryKey {
  const key = vocabulary.findKey(word);
  const isMisspelt = !key && word.length >= MIN_MISSPELT_LENGTH && !isEnglishWord(word);
  return { key: key ?? toTerm(word), isMisspelt };
}

/** A word too short to correct alone is recognised beside the rest of its term: "cheque bonce". */
function matchesKey(queryKey: QueryKey, key: string): boolean {
  return queryKey.key === key || (queryKey.isMisspelt && countEdits(queryKey.key, key) === 1);
}

/** Returns the topics whose terms occur in `query`, in any word order, longest term first. */
export function findTopics(query: string): TopicMatch[] {
  const words = splitTopicWords(query);
  const queryKeys = words.map(toQueryKey);
  const subjectKeys = queryKeys.filter((_, index) => !questionWords.has(words[index] ?? ''));
  const matchingTerms = queryKeys
    .flatMap(({ key }) => termsByKey.get(key) ?? [])
    .filter(({ keys }) =>
      keys.every((key) => queryKeys.some((queryKey) => matchesKey(queryKey, key))),
    )
    .sort((a, b) => b.keys.length - a.keys.length);

  const usedKeys = new Set<string>();
  const matches = new Map<Topic, TopicMatch>();
  for (const { keys, topic } of matchingTerms) {
    // "Bail" adds nothing to "anticipatory bail".
    if (matches.has(topic) || keys.every((key) => usedKeys.has(key))) continue;
    keys.forEach((key) => usedKeys.add(key));
    matches.set(topic, {
      ...topic,
      isWholeQuery: subjectKeys.every((queryKey) => keys.some((key) => matchesKey(queryKey, key))),
    });
  }
  return [...matches.values()].slice(0, MAX_TOPICS);
}

/** Returns the addresses of the topics' sections in published acts. */
export function listTopicAddresses(catalog: ActCatalog, topics: TopicMatch[]): SectionAddress[] {
  return topics
    .flatMap(({ sections }) => sections)
    .flatMap(({ knownAct, numberKey }) => {
      const actId = catalog.acts.find((act) => act.knownAct === knownAct)?.summary?.id;
      return actId ? { actId, numberKey } : [];
    });
}
