import { findCitations, type UnitName } from './find-citations.ts';
import { splitNameWords } from './name-keys.ts';

/** One way to read a query as a citation. The act's name is among the surrounding words. */
export interface CitationReading {
  unitName: UnitName | null;
  provisions: { numberKey: string; subsection: string }[];
  year: number | null;
  wordsBefore: string[];
  wordsAfter: string[];
}

export const READ_WITH = 'r/w|read with|सपठित|सहपठित';
/** What separates the citations of two acts, as an FIR lists them: "498A IPC and 3/4 DP Act". */
const ACT_SEPARATOR = new RegExp(
  String.raw`(?<=[\p{L}\p{M}.]{3})(?:[,;]| (?:and|&|${READ_WITH}|व|और|एवं|तथा)) (?=(?:u/s|s|sec|sections?|धारा)?\.? ?\d{1,3}(?!\d))`,
  'iu',
);
const MAX_CITED_ACTS = 5;

export const YEAR = /(?<!\d)(?:1[6-9]|20)\d\d(?!\d)/;
export const INITIALS_SEPARATOR = /(?<=\b[a-z])(?:\.? |\.)(?=[a-z]\b)/g;
const ACT_NUMBER = /\((?:act )?(?:no\.? ?)?\d+ of \d{4}\)/;
const LEADING_SUBSECTION = /\b(?:sub-? ?section|clause) ?\(?\w{1,4}\)? of /g;
const TRAILING_SUBSECTION = /(?<=[\d)][a-z]?),? (?:sub-? ?section|clause) ?\(?(\w{1,3})\b\)?/g;

const HINDI_WORD_AFTER_NUMBER = /(?<=[\d)][ -]?\(?)\p{Script=Devanagari}+/gu;
/** Hindi spells out the letter of 498A ("498ए") or, in official texts, uses its own ("498क"). */
// prettier-ignore
const LATIN_LETTERS: Partial<Record<string, string>> = {
  ए: 'a', बी: 'b', सी: 'c', डी: 'd', ई: 'e', एफ: 'f', एए: 'aa', एबी: 'ab', डीए: 'da', डीबी: 'db',
  क: 'a', ख: 'b', ग: 'c', घ: 'd', ङ: 'e', च: 'f', कक: 'aa', कख: 'ab', घक: 'da', घख: 'db',
};

export const QUANTITY_UNITS =
  'hours?|days?|months?|years?|rupees|lakhs?|per\\s?cent|din|saal|दिन|साल';
const QUANTITY_UNIT = new RegExp(`^ ?(?:${QUANTITY_UNITS})(?![a-z])`);

const FILLER_WORDS = new Set(
  `of the under in as per and or r w read with what is meaning explain case punishment
   ki ka ke mein me kya hai tahat saza की का के में क्या है तहत केस`.split(/\s+/),
);

/** Each rewrite is a guess at where the section number ends and the act's name begins. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  // "498 A" and "304(B)" mean 498A and 304B.
  [/(\d)(?: ?- ?| )([a-z]|a[a-e]|d[ab]|z[a-t])(?![a-z/])/g, '$1$2'],
  [/(\d) ?\(([a-z]{1,2})\)/g, '$1$2 '],
  // "302ipc" and "498aipc" lack the space before the name.
  [/(\d)-?([a-z]{2,})/g, '$1 $2'],
  [/(\d[a-z])([a-z]{2,})/g, '$1 $2'],
  // "B. N. S. 103" has spaces inside the name.
  [INITIALS_SEPARATOR, ''],
];

function normalizeQuery(query: string): string {
  return query
    .replace(ACT_NUMBER, ' ')
    .replace(LEADING_SUBSECTION, '')
    .replace(TRAILING_SUBSECTION, '($1)')
    .replace(/(?<=[\p{L}\p{M}])(?=\d)/gu, ' ');
}

/** Turns "498ए" into "498a". */
export function convertHindiSuffixes(text: string): string {
  return text.replace(HINDI_WORD_AFTER_NUMBER, (word) => LATIN_LETTERS[word] ?? word);
}

/** Returns the words of `text` that may name an act or a subject. */
export function splitOtherWords(text: string): string[] {
  const words = splitNameWords(text);
  // A single letter can be a filler ("r/w") or part of an abbreviation ("R.T.I.").
  return words.filter(
    (word) => !FILLER_WORDS.has(word) || (word.length === 1 && !text.includes('r/w')),
  );
}

function readCitation(text: string, year: number | null): CitationReading | null {
  const citations = findCitations(text, 'typed');
  const first = citations.find((citation) => citation.unitName !== null) ?? citations[0];
  if (!first || (first.unitName === null && QUANTITY_UNIT.test(text.slice(first.end)))) {
    return null;
  }
  const provisions = [...first.provisions];
  let end = first.end;
  for (const next of citations.slice(citations.indexOf(first) + 1)) {
    if (splitOtherWords(text.slice(end, next.start)).length > 0) {
      break;
    }
    provisions.push(...next.provisions);
    end = next.end;
  }
  return {
    unitName: first.unitName,
    provisions: provisions.map(({ numberKey, subsection }) => ({ numberKey, subsection })),
    year,
    wordsBefore: splitOtherWords(text.slice(0, first.start)),
    wordsAfter: splitOtherWords(text.slice(end)),
  };
}

export function listNameWords({ wordsBefore, wordsAfter }: CitationReading): string[] {
  return [...wordsBefore, ...wordsAfter];
}

/** Splits `query` where the citations of another act may start. */
export function splitCitedActs(query: string): string[] {
  return query.split(ACT_SEPARATOR, MAX_CITED_ACTS);
}

/**
 * Returns the ways to read `query` as a citation, literal first; empty if it has no number.
 * `query` must be in lower case, with single spaces and ASCII digits.
 */
export function readTypedCitation(query: string): CitationReading[] {
  const normalized = normalizeQuery(query)
    // The last letter of "B.N.S. 103" is not the abbreviation of "section".
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
  const year = YEAR.exec(normalized)?.[0];
  const text = normalized.replace(YEAR, ' ');
  const latinText = convertHindiSuffixes(text);
  const variants = new Set([
    text,
    latinText,
    ...REWRITES.map(([pattern, replacement]) => latinText.replace(pattern, replacement)),
  ]);
  return [...variants].flatMap(
    (variant) => readCitation(variant, year ? Number(year) : null) ?? [],
  );
}
