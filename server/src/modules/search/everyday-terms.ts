import { TOPICS } from '../../shared/topics/index.js';
import { PERSON_WORDS, QUESTION_WORDS } from '../../shared/topics/question-words.js';
import {
  parseTopicSections,
  rankTopicSection,
  type TopicSection,
} from '../../shared/topics/topic-sections.js';
import type { ActCatalog } from '../acts/catalog.js';
import type { SectionAddress } from '../acts/queries.js';
import { findKnownAct, type KnownAct } from '../citations/known-acts.js';
import type { SectionReference } from '../mappings/counterparts.js';
import { countEdits, Vocabulary } from '../problem-search/vocabulary.js';
import { isEnglishWord, splitTermList, splitWords } from '../problem-search/words.js';
import { isContentTerm, listContentTerms, toTerm } from './terms.js';

interface KnownSection extends TopicSection {
  knownAct: KnownAct;
}

interface Topic {
  statutoryWording: string;
  sections: KnownSection[];
}

export interface TopicMatch extends Topic {
  /** The query's other words that matter. */
  otherWords: string[];
}

interface QueryKey {
  word: string;
  key: string;
  isMisspelt: boolean;
}

const MAX_TOPICS = 2;
const MIN_MISSPELT_LENGTH = 4;

const questionWords = new Set([QUESTION_WORDS, PERSON_WORDS].flatMap(splitWords));
const vocabulary = new Vocabulary();
const termsByKey = new Map<string, { keys: string[]; topic: Topic }[]>();
const topicRanks = new Map<string, number>();
const termListsBySection = new Map<string, string[]>();

function splitTopicWords(text: string): string[] {
  return [...new Set(splitWords(text))].filter(isContentTerm);
}

function parseSections(citations: string): KnownSection[] {
  return parseTopicSections(citations).map((section) => {
    const knownAct = findKnownAct(section.actName, null);
    if (!knownAct) throw new Error(`Topic citations "${citations}" name an unknown act`);
    return { ...section, knownAct };
  });
}

for (const [statutoryWording, citations, terms] of TOPICS) {
  const topic = { statutoryWording, sections: parseSections(citations) };
  for (const term of splitTermList(terms)) {
    const keys = splitTopicWords(term).map((word) => vocabulary.addWord(word));
    for (const key of keys) termsByKey.set(key, [...(termsByKey.get(key) ?? []), { keys, topic }]);
  }
  for (const section of topic.sections) {
    const key = section.knownAct.title + section.numberKey;
    const rank = rankTopicSection(section, section.knownAct.year);
    topicRanks.set(key, Math.max(rank, topicRanks.get(key) ?? 0));
    termListsBySection.set(key, [...(termListsBySection.get(key) ?? []), terms]);
  }
}

/** Returns 0 for a section that no topic lists, and more the better the section is known. */
export function getTopicRank({ act, numberKey }: SectionReference): number {
  return (act.knownAct && topicRanks.get(act.knownAct.title + numberKey)) ?? 0;
}

/** Returns the search terms of the everyday terms that list a section. */
export function listTopicTerms({ act, numberKey }: SectionReference): string[] {
  const termLists = act.knownAct && termListsBySection.get(act.knownAct.title + numberKey);
  return termLists?.flatMap(listContentTerms) ?? [];
}

function toQueryKey(word: string): QueryKey {
  const key = vocabulary.findKey(word);
  const isMisspelt = !key && word.length >= MIN_MISSPELT_LENGTH && !isEnglishWord(word);
  return { word, key: key ?? toTerm(word), isMisspelt };
}

/** A word too short to correct alone is recognised beside the rest of its term: "cheque bonce". */
function matchesKey(queryKey: QueryKey, key: string): boolean {
  return queryKey.key === key || (queryKey.isMisspelt && countEdits(queryKey.key, key) === 1);
}

/** Returns the topics whose terms occur in `query`, in any word order, longest term first. */
export function findTopics(query: string): TopicMatch[] {
  const queryKeys = splitTopicWords(query).map(toQueryKey);
  const subjectKeys = queryKeys.filter(({ word }) => !questionWords.has(word));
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
      otherWords: subjectKeys
        .filter((queryKey) => !keys.some((key) => matchesKey(queryKey, key)))
        .map(({ word }) => word),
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
