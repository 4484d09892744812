import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { isAbbreviation, isDistinctiveWord, isStatuteWord, joinNameKey } from './act-names.js';
import { findKnownActBySound } from './phonetic-names.js';
import { readTypedCitation, type CitationReading } from './typed-citation.js';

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

/** What separates the citations of two acts, as an FIR lists them: "498A IPC and 3/4 DP Act". */
const ACT_SEPARATOR =
  /(?<=[a-z.]{3})(?:[,;]| and| &| r\/w| read with) (?=(?:u\/s|s|sec|sections?)?\.? ?\d{1,3}(?!\d))/i;
const MAX_CITED_ACTS = 5;
const MAX_NAME_WORDS = 14;
const MAX_MENTION_SEARCH_WORDS = 24;

/** Finds the longest run of `words` that is exactly an act's title or short name. */
export function findActMention(catalog: ActCatalog, words: string[]): ActMention | undefined {
  const wordCount = Math.min(words.length, MAX_MENTION_SEARCH_WORDS);
  for (let length = Math.min(wordCount, MAX_NAME_WORDS); length > 0; length -= 1) {
    for (let start = 0; start + length <= wordCount; start += 1) {
      const acts = catalog.findByNameKey(joinNameKey(words.slice(start, start + length)), null);
      if (acts.length > 0) return { acts, start, end: start + length };
    }
  }
  return undefined;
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

  const mention = findActMention(catalog, words);
  const otherWords = mention ? words.toSpliced(mention.start, mention.end - mention.start) : words;
  if (otherWords.length === 0) return resolveTo(mention?.acts ?? (year ? catalog.acts : null), []);

  const hasStatuteWord = words.some(isStatuteWord);
  if ((unitName || hasStatuteWord || words.length > 1) && words.length <= MAX_NAME_WORDS) {
    const similarActs = words.some(isDistinctiveWord)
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
  if (mention) {
    // A title must touch the number: "5 Kerala Consumer Act" does not cite the central Consumer Act.
    const touchesNumber = mention.start <= wordsBefore.length && wordsBefore.length <= mention.end;
    const isStandalone =
      !hasStatuteWord &&
      mention.acts.some(({ knownAct }) => knownAct) &&
      isAbbreviation(words.slice(mention.start, mention.end));
    if (touchesNumber || isStandalone) return resolveTo(mention.acts, otherWords);
  }
  return hasStatuteWord ? null : resolveTo(null, words);
}

/** Returns the readings of `query` that leave the fewest words unexplained, with their acts. */
function resolveBestReadings(catalog: ActCatalog, query: string): ResolvedCitation[] {
  const citations = readTypedCitation(query).flatMap(
    (reading) => resolveReading(catalog, reading) ?? [],
  );
  const minWordCount = Math.min(...citations.map(({ otherWords }) => otherWords.length));
  // The literal reading goes last: "498(A)" more often means section 498A than clause (a) of 498.
  return citations.filter(({ otherWords }) => otherWords.length === minWordCount).reverse();
}

/** Returns the citations that `query` may mean, most likely first; empty if it is not a citation. */
export function resolveTypedCitation(catalog: ActCatalog, query: string): ResolvedCitation[] {
  const parts = query
    .split(ACT_SEPARATOR, MAX_CITED_ACTS)
    .map((part) => resolveBestReadings(catalog, part));
  const isList =
    parts.length === 1 || parts.every((citations) => citations.some(({ acts }) => acts));
  return isList ? parts.flat() : resolveBestReadings(catalog, query);
}
