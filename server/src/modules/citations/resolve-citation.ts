import {
  isDistinctiveWord,
  isPartialName,
  isStatuteWord,
  joinNameKey,
} from '../../shared/name-keys.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import {
  listNameWords,
  readTypedCitation,
  splitCitedActs,
  type CitationReading,
} from '../../shared/typed-citation.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { findTopics } from '../search/everyday-terms.js';
import { isAbbreviation } from './act-names.js';
import { findKnownActBySound } from './phonetic-names.js';

export interface ActMention {
  acts: CatalogAct[];
  start: number;
  end: number;
}

export interface ResolvedCitation extends Pick<CitationReading, 'unitName' | 'provisions'> {
  /** Null if the query names no act; empty if it names one that the catalog lacks. */
  acts: CatalogAct[] | null;
  /** The words that are neither the citation nor the act's name. */
  otherWords: string[];
  /** True if neither a unit word nor an act's name touches the number, which may be a quantity. */
  isBare: boolean;
}

const MAX_NAME_WORDS = 14;
/** The "B" of "section 304 B" is not the start of "Bharatiya". */
const MIN_PREFIX_LENGTH = 3;
const MAX_MENTION_SEARCH_WORDS = 24;

/** Returns the runs of `words` that are exactly an act's title or short name, longest first. */
export function listActMentions(catalog: ActCatalog, words: string[]): ActMention[] {
  const mentions: ActMention[] = [];
  const wordCount = Math.min(words.length, MAX_MENTION_SEARCH_WORDS);
  for (let length = Math.min(wordCount, MAX_NAME_WORDS); length > 0; length -= 1) {
    for (let start = 0; start + length <= wordCount; start += 1) {
      const end = start + length;
      if (mentions.some((mention) => mention.start < end && start < mention.end)) continue;
      const acts = catalog.findByNameKey(joinNameKey(words.slice(start, end)), null);
      if (acts.length > 0) mentions.push({ acts, start, end });
    }
  }
  return mentions;
}

function touchesNumber({ start, end }: ActMention, { wordsBefore }: CitationReading): boolean {
  return start <= wordsBefore.length && wordsBefore.length <= end;
}

/** In "498A dowry", the name of the Dowry Act is the everyday term for another act's section. */
function isSubject({ acts, start, end }: ActMention, reading: CitationReading): boolean {
  const nameWords = listNameWords(reading).slice(start, end);
  if (nameWords.some(isStatuteWord)) return false;
  return findTopics(nameWords.join(' '))
    .flatMap(({ sections }) => sections)
    .filter(({ numberKey }) => numberKey === reading.provisions[0]?.numberKey)
    .some(({ knownAct }) => acts.every((act) => act.knownAct !== knownAct));
}

/**
 * Finds the name that the number belongs to. A title must touch the number, or "5 Kerala Consumer
 * Act" would cite the central act. A major act's abbreviation need not: "482 quashing CrPC".
 */
function findCitedMention(catalog: ActCatalog, reading: CitationReading): ActMention | undefined {
  const { unitName, provisions } = reading;
  const words = listNameWords(reading);
  const mentions = listActMentions(catalog, words).filter(
    (mention) => !isSubject(mention, reading),
  );
  const adjacentMention = mentions.find((mention) => touchesNumber(mention, reading));
  const mayBeQuantity = unitName === null && provisions[0]?.numberKey.length === 1;
  if (adjacentMention || mayBeQuantity || words.some(isStatuteWord)) return adjacentMention;
  return mentions.find(
    ({ acts, start, end }) =>
      acts.some(({ knownAct }) => knownAct) && isAbbreviation(words.slice(start, end)),
  );
}

/** Returns the acts of which `words` are a partial or misspelt name, in either script. */
export function findSimilarActs(catalog: ActCatalog, words: string[]): CatalogAct[] {
  if (words.length > MAX_NAME_WORDS) return [];
  const hasPrefix = words.some(
    (word) => word.length >= MIN_PREFIX_LENGTH && isDistinctiveWord(word),
  );
  const titleMatches = hasPrefix ? catalog.searchNames(words.join(' '), ['title']) : [];
  if (titleMatches.length > 0) return titleMatches;
  // Hindi titles are short names. They allow no typo, because न्यास (trust) is one edit from न्याय.
  const shortNameMatches = catalog.acts.filter(({ shortNames }) =>
    isPartialName(words, shortNames),
  );
  if (shortNameMatches.length > 0) return shortNameMatches;
  const knownAct = findKnownActBySound(words);
  return knownAct ? catalog.acts.filter((act) => act.knownAct === knownAct) : [];
}

function resolveReading(catalog: ActCatalog, reading: CitationReading): ResolvedCitation | null {
  const { unitName, provisions, year } = reading;
  const words = listNameWords(reading);
  const resolveTo = (acts: CatalogAct[] | null, otherWords: string[]): ResolvedCitation => ({
    unitName,
    provisions,
    acts:
      acts?.filter((act) => year === null || act.year === year || unitName === 'article') ?? null,
    otherWords,
    isBare: unitName === null && acts === null,
  });

  const mention = findCitedMention(catalog, reading);
  const otherWords = mention ? words.toSpliced(mention.start, mention.end - mention.start) : words;
  if (otherWords.length === 0) return resolveTo(mention?.acts ?? (year ? catalog.acts : null), []);

  const hasStatuteWord = words.some(isStatuteWord);
  const similarActs =
    unitName || hasStatuteWord || words.length > 1 ? findSimilarActs(catalog, words) : [];
  if (similarActs.length > 0) return resolveTo(similarActs, []);
  if (!mention) return hasStatuteWord ? null : resolveTo(null, words);
  const isBare = unitName === null && !touchesNumber(mention, reading);
  return { ...resolveTo(mention.acts, otherWords), isBare };
}

/** Returns the readings of `query` that leave the fewest words unexplained, with their acts. */
function resolveBestReadings(catalog: ActCatalog, query: string): ResolvedCitation[] {
  const citations = readTypedCitation(normalizeCitation(query)).flatMap(
    (reading) => resolveReading(catalog, reading) ?? [],
  );
  const minWordCount = Math.min(...citations.map(({ otherWords }) => otherWords.length));
  // The literal reading goes last: "498(A)" more often means section 498A than clause (a) of 498.
  return citations.filter(({ otherWords }) => otherWords.length === minWordCount).reverse();
}

/** Returns the citations that `query` may mean, most likely first; empty if it is not a citation. */
export function resolveTypedCitation(catalog: ActCatalog, query: string): ResolvedCitation[] {
  const parts = splitCitedActs(query).map((part) => resolveBestReadings(catalog, part));
  const isList =
    parts.length === 1 || parts.every((citations) => citations.some(({ acts }) => acts));
  return isList ? parts.flat() : resolveBestReadings(catalog, query);
}
