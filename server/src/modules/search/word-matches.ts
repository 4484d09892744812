import type { Database } from '../../db/client.js';
import { hasNumberedUnit } from '../../shared/find-citations.js';
import { isStatuteWord, splitNameWords } from '../../shared/name-keys.js';
import type { ActCatalog } from '../acts/catalog.js';
import { lookUpSections } from '../acts/queries.js';
import { isAbbreviation } from '../citations/act-names.js';
import { listActMentions } from '../citations/resolve-citation.js';
import { findTopics, listTopicAddresses, type TopicMatch } from './everyday-terms.js';
import type { SectionMatch } from './schemas.js';
import { findTextMatches, NO_TEXT_MATCHES } from './text-matches.js';

export interface WordMatches {
  /** The act that the query names beside its other words. */
  scope?: ActScope;
  /** The terms to highlight. */
  terms: string[];
  /** Sections that the query quotes. */
  quoted: SectionMatch[];
  /** Sections that account for the whole query. */
  strong: SectionMatch[];
  /** Sections that share some of its words. */
  weak: SectionMatch[];
}

interface ActScope {
  actId: string;
  /** The query without the act's name. */
  text: string;
  /** False if the name may be meant as ordinary words: "limitation", "domestic violence". */
  isExplicit: boolean;
}

/** The number of text matches that may precede the sections of a topic or a guide. */
const LEADING_MATCH_COUNT = 3;

/** Reads "cheating BNS" or "appeal under the RTI Act" as a search within that act. */
function findActScope(catalog: ActCatalog, query: string): ActScope | undefined {
  const words = splitNameWords(query);
  const [mention] = listActMentions(catalog, words);
  const publishedActs = mention?.acts.filter(({ summary }) => summary) ?? [];
  const act = publishedActs.find(({ year }) => words.includes(String(year))) ?? publishedActs[0];
  if (!mention || !act?.summary) return undefined;

  const nameWords = words.splice(mention.start, mention.end - mention.start);
  const hasStatuteWord = nameWords.some(isStatuteWord);
  // Among a thousand derived abbreviations, some are ordinary words.
  if (!act.knownAct && !hasStatuteWord) return undefined;
  return {
    actId: act.summary.id,
    text: words.filter((word) => word !== String(act.year)).join(' '),
    isExplicit: hasStatuteWord || isAbbreviation(nameWords),
  };
}

async function findTopicSections(
  db: Database,
  catalog: ActCatalog,
  topics: TopicMatch[],
  scopeActId: string | undefined,
): Promise<SectionMatch[]> {
  const addresses = listTopicAddresses(catalog, topics).filter(
    ({ actId }) => actId === (scopeActId ?? actId),
  );
  const lookup = await lookUpSections(db, addresses);
  return addresses.flatMap(({ actId, numberKey }) => {
    const section = lookup.find(actId, numberKey);
    return section ? { id: section.id, match: 'topic' } : [];
  });
}

function interleaveMatches(first: SectionMatch[], second: SectionMatch[]): SectionMatch[] {
  const pairs = first.flatMap((match, index) => [match, ...second.slice(index, index + 1)]);
  return [...pairs, ...second.slice(first.length)];
}

/** Searches the words of `query` in the statutes' text, in a named act, and as everyday terms. */
export async function findWordMatches(
  db: Database,
  catalog: ActCatalog,
  query: string,
): Promise<WordMatches> {
  const scope = findActScope(catalog, query);
  const queryTopics = findTopics(query);
  const topicScope =
    scope?.isExplicit && queryTopics[0]?.otherWords.length !== 0 ? scope : undefined;
  const topics = topicScope ? findTopics(topicScope.text) : queryTopics;
  const [topic] = topics;
  const isTopicQuery = topic?.otherWords.length === 0;
  // A section with only some words of a term, an act's name or a citation is no answer to it.
  const isExact = isTopicQuery || scope?.text === '' || hasNumberedUnit(query);

  const [literal, scoped, topicSections] = await Promise.all([
    findTextMatches(db, catalog, { text: query, isExact }),
    scope ? findTextMatches(db, catalog, { ...scope, isExact }) : NO_TEXT_MATCHES,
    findTopicSections(db, catalog, topics, topicScope?.actId),
  ]);
  // Where a topic's own acts are not in the library, its wording finds the subject in others.
  const reworded =
    topic && topicSections.length === 0 && (isTopicQuery || !literal.isComplete)
      ? await findTextMatches(db, catalog, {
          text: topic.statutoryWording,
          actId: topicScope?.actId,
          isExact: true,
        })
      : NO_TEXT_MATCHES;

  const topicMatches = reworded.isComplete
    ? reworded.all.slice(0, 2 * LEADING_MATCH_COUNT)
    : topicSections;
  const leadingMatches = literal.all.slice(0, LEADING_MATCH_COUNT);
  const textMatches = [
    ...(scope?.isExplicit ? scoped.all : []),
    ...(literal.isComplete ? leadingMatches : []),
    ...(scoped.isComplete ? scoped.all.slice(0, LEADING_MATCH_COUNT) : []),
  ];
  // The topic's own sections answer its words better than a section that only has some of them.
  const otherWordMatches = leadingMatches.filter(({ relevance }) =>
    topic?.otherWords.some((word) => relevance.foundWords.includes(word)),
  );
  // In "bail amount too high", either the topic or the other words may be what matters.
  const mixedMatches =
    textMatches.length > 0
      ? interleaveMatches(textMatches, topicMatches)
      : interleaveMatches(topicMatches, otherWordMatches.slice(0, topicMatches.length));
  return {
    scope: scope?.isExplicit ? scope : undefined,
    terms: [...new Set([...literal.terms, ...scoped.terms, ...reworded.terms])],
    quoted: isTopicQuery ? [] : literal.quoted,
    strong: isTopicQuery ? [...topicMatches, ...textMatches] : mixedMatches,
    weak: literal.all,
  };
}
