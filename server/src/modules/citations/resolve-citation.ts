import { isDistinctiveWord, isStatuteWord, joinNameKey } from '../../shared/name-keys.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import {
  readTypedCitation,
  splitCitedActs,
  type CitationReading,
} from '../../shared/typed-citation.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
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

/**
 * Finds the name that the number belongs to. A title must touch the number, or "5 Kerala Consumer
 * Act" would cite the central act. A major act's abbreviation need not: "482 quashing CrPC".
 */
function findCitedMention(catalog: ActCatalog, reading: CitationReading): ActMention | undefined {
  const { unitName, provisions, wordsBefore, wordsAfter } = reading;
  const words = [...wordsBefore, ...wordsAfter];
  const mentions = listActMentions(catalog, words);
  const adjacentMention = mentions.find(
    ({ start, end }) => start <= wordsBefore.length && wordsBefore.length <= end,
  );
  const mayBeQuantity = unitName === null && provisions[0]?.numberKey.length === 1;
  if (adjacentMention || mayBeQuantity || words.some(isStatuteWord)) return adjacentMention;
  return mentions.find(
    ({ acts, start, end }) =>
      acts.some(({ knownAct }) => knownAct) && isAbbreviation(words.slice(start, end)),
  );
}

function resolveReading(catalog: ActCatalog, reading: CitationReading): ResolvedCitation | null {
  const { unitName, provisions, year, wordsBefore, wordsAfter } = reading;
  const words = [...wordsBefore, ...wordsAfter];
  const resolveTo = (acts: CatalogAct[] | null, otherWords: string[]): ResolvedCitation => ({
    unitName,
    provisions,
    acts:
      acts?.filter((act) => year === null || act.year === year || unitName === 'article') ?? null,
    otherWords,
  });

  const mention = findCitedMention(catalog, reading);
  const otherWords = mention ? words.toSpliced(mention.start, mention.end - mention.start) : words;
  if (otherWords.length === 0) return resolveTo(mention?.acts ?? (year ? catalog.acts : null), []);

  const hasStatuteWord = words.some(isStatuteWord);
  if ((unitName || hasStatuteWord || words.length > 1) && words.length <= MAX_NAME_WORDS) {
    const similarActs = words.some(
      (word) => word.length >= MIN_PREFIX_LENGTH && isDistinctiveWord(word),
    )
      ? catalog.searchNames(words.join(' '), ['title'])
      : [];
    if (similarActs.length > 0) return resolveTo(similarActs, []);
    const knownAct = findKnownActBySound(words);
    if (knownAct)
      return resolveTo(
        catalog.acts.filter((act) => act.knownAct === knownAct),
        [],
      );
  }
  if (mention) return resolveTo(mention.acts, otherWords);
  return hasStatuteWord ? null : resolveTo(null, words);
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
