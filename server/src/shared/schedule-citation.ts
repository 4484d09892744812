import {
  PROVISION,
  readProvisions,
  TYPED_ARTICLE,
  WORD_END,
  WORD_START,
  type Provision,
} from './find-citations.ts';
import { readListCitation, type ListCitation } from './legislative-lists.ts';
import { ROMAN_NUMERALS } from './roman-numerals.ts';
import { convertHindiSuffixes, QUANTITY_UNITS, splitOtherWords, YEAR } from './typed-citation.ts';

/** "Order XXXIX Rule 1", "Seventh Schedule", or "Article 54" of an act that has sections. */
export interface ScheduleCitation {
  /** "7" for the Seventh Schedule. */
  scheduleKey: string | null;
  /** "32A" for Order XXXII-A. */
  orderKey: string | null;
  /** The unit of `provisions`; null if there are none. */
  unitName: 'rule' | 'article' | null;
  provisions: Provision[];
  legislativeList: ListCitation | null;
  /** The query without the citation. */
  remainder: string;
  /** The words of `remainder`, which include the act's name. */
  words: string[];
}

// prettier-ignore
const ORDINALS = [
  'first|पहली|प्रथम', 'second|दूसरी|द्वितीय', 'third|तीसरी|तृतीय', 'fourth|चौथी', 'fifth|पांचवीं?|पाँचवीं?',
  'sixth|छठी', 'seventh|सातवीं?', 'eighth?|आठवीं?', 'ninth|नौवीं?', 'tenth|दसवीं?',
  'eleventh|ग्यारहवीं?', 'twelfth|बारहवीं?',
];

const LEGISLATIVE_SCHEDULE_KEY = '7';

const SCHEDULE_WORD = '(?:schedule|sch|anusuchi|अनुसूची)';
const ORDER_WORD = String.raw`(?:order|ord|or(?=\.)|(?:u/)?o|aa?desh|आदेश|[ऑआ]र्डर)`;
const RULE_WORD = '(?:rules?|rr?|niyam|नियम|रूल)';
const GAP = String.raw`[\s.:-]+(?:no[\s.]+)?`;
/** Captures the numeral and its letter. */
const NUMERAL = String.raw`(\d{1,2}|${ROMAN_NUMERALS.slice(1).join('|')})(?:[ -]?([ab]))?${WORD_END}`;

function createPattern(source: string): RegExp {
  return new RegExp(WORD_START + source, 'iu');
}

/** The list ends at "read with", because a section usually follows that. */
function createListPattern(unitWord: string): RegExp {
  const separator = String.raw`\s?(?:,?\s?(?:and|or|to|व|और)\s|[,/&+-]\s?)(?:${unitWord}${GAP})?`;
  return createPattern(`${unitWord}${GAP}(${PROVISION}(?:${separator}${PROVISION})*)`);
}

const ORDER = createPattern(ORDER_WORD + GAP + NUMERAL);
/** "Order 39/1" and "Order 39(1)" leave out the word "rule". */
const ORDER_WITH_BARE_RULE = createPattern(
  String.raw`(${ORDER_WORD}${GAP}(?:\d+|[ivxl]+)a?)[ /(]+(\d{1,3}[a-z]?)\b\)?`,
);
const RULES = createListPattern(RULE_WORD);
const ARTICLES = createListPattern(`(?:${TYPED_ARTICLE})`);
const NUMBERED_SCHEDULE = createPattern(SCHEDULE_WORD + GAP + NUMERAL);
const ORDINAL_SCHEDULE = createPattern(
  String.raw`(?:(\d{1,2}) ?(?:st|nd|rd|th|वीं?)|(${ORDINALS.join('|')})) ${SCHEDULE_WORD}${WORD_END}`,
);
const BARE_SCHEDULE = createPattern(`${SCHEDULE_WORD}(?: to)?${WORD_END}`);
/** "Tenth Schedule para 2" and "First Schedule 318" number a part as "article" does. */
const PART_WORD = createPattern(String.raw`(?:para(?:graph)?|entry|item|पैरा)(?=${GAP}\d)`);
const SCHEDULE_WITH_BARE_NUMBER = new RegExp(
  String.raw`${ORDINAL_SCHEDULE.source}(?= \d{1,3}\b(?! ?(?:${QUANTITY_UNITS})))`,
  'iu',
);
/** What follows the rule in "Order 39 Rule 1 read with section 151". */
const SECTION_BESIDE_RULE = /(?:r\/w|read with|\bs(?:ec\w*)?\b|धारा).*/;

function normalizeQuery(query: string): string {
  return (
    convertHindiSuffixes(query)
      // "o39r1cpc" lacks its spaces, and "rule 2 a" has one too many.
      .replace(/(?<=[a-z])(?=\d)|(?<=\d)(?=r|[a-z]{3})/g, ' ')
      .replace(/(?<=\d) (?=[a-i](?: |$))/g, '')
      .replace(/,? (?:sub-? ?rule|clause) ?\(?(\w{1,3})\b\)?(?! of (?:rule|order))/g, '($1)')
      .replace(/(?:sub-? ?rule|clause) ?\(?\w{1,3}\)? of /g, '')
      .replace(ORDER_WITH_BARE_RULE, '$1 rule $2')
      .replace(SCHEDULE_WITH_BARE_NUMBER, '$& article')
      .replace(PART_WORD, (word) => (BARE_SCHEDULE.test(query) ? 'article' : word))
  );
}

function readNumeralKey(pattern: RegExp, text: string): string | null {
  const [, numeral, letter = ''] = pattern.exec(text) ?? [];
  if (!numeral) return null;
  return `${Number(numeral) || ROMAN_NUMERALS.indexOf(numeral.toLowerCase())}${letter.toUpperCase()}`;
}

/** Returns "39" for a query or title that has "Order XXXIX" or "O. 39". */
export function readOrderKey(text: string): string | null {
  return readNumeralKey(ORDER, text);
}

/** Returns "XXXIX" for a title that has "Order XXXIX". */
export function readOrderNumeral(title: string): string | null {
  return ORDER.exec(title)?.slice(1).join('') ?? null;
}

/** Returns "7" for a query or title that has "Seventh Schedule" or "Schedule VII". */
export function readScheduleKey(text: string): string | null {
  const [, digits, word] = ORDINAL_SCHEDULE.exec(text) ?? [];
  if (!word) return digits ?? readNumeralKey(NUMBERED_SCHEDULE, text);
  return String(ORDINALS.findIndex((ordinal) => new RegExp(ordinal, 'i').test(word)) + 1);
}

/** Returns null if `query` cites no part of a schedule. It is normalised as for `readTypedCitation`. */
export function readScheduleCitation(query: string): ScheduleCitation | null {
  const legislativeList = readListCitation(query);
  const text = normalizeQuery(legislativeList?.remainder ?? query);
  const scheduleKey = legislativeList ? LEGISLATIVE_SCHEDULE_KEY : readScheduleKey(text);
  const orderKey = readOrderKey(text);
  const rules = RULES.exec(text)?.[1];
  const list = rules ?? ARTICLES.exec(text)?.[1];
  if (!scheduleKey && !orderKey && !list) return null;

  const remainder = [
    ORDER,
    RULES,
    ARTICLES,
    ORDINAL_SCHEDULE,
    NUMBERED_SCHEDULE,
    BARE_SCHEDULE,
  ].reduce((rest, pattern) => rest.replace(pattern, ' '), text);
  return {
    scheduleKey,
    orderKey,
    unitName: rules ? 'rule' : list ? 'article' : null,
    provisions: readProvisions(list ?? '', 0),
    legislativeList,
    remainder,
    words: splitOtherWords(remainder.replace(YEAR, ' ')),
  };
}

/** Returns false for what may be ordinary words beside other words: "the order I got", "rule 5". */
export function isCertainCitation({ scheduleKey, orderKey, unitName }: ScheduleCitation): boolean {
  return scheduleKey !== null || (orderKey !== null && unitName === 'rule');
}

/** Returns the part of a citation's `remainder` that cites a section; empty if there is none. */
export function extractSectionCitation(remainder: string): string {
  const next = readScheduleCitation(remainder);
  if (next?.orderKey) return extractSectionCitation(next.remainder);
  return SECTION_BESIDE_RULE.exec(remainder)?.[0] ?? '';
}

/** Returns `citation` and those of the Orders after it: "O.7 R.11 r/w O.6 R.16". */
export function listChainedCitations(citation: ScheduleCitation): ScheduleCitation[] {
  const next = citation.orderKey ? readScheduleCitation(citation.remainder) : null;
  return next?.orderKey && isCertainCitation(next)
    ? [citation, ...listChainedCitations(next)]
    : [citation];
}
