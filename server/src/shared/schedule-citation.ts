import {
  ANY_UNIT,
  hasNumberedUnit,
  PROVISION,
  readProvisions,
  TYPED_ARTICLE,
  WORD_END,
  WORD_START,
  type Provision,
} from './find-citations.ts';
import { readListCitation, type ListCitation } from './legislative-lists.ts';
import { citesSection } from './quantities.ts';
import { ROMAN_NUMERALS } from './roman-numerals.ts';
import {
  convertHindiSuffixes,
  listNameWords,
  QUANTITY_UNITS,
  READ_WITH,
  readTypedCitation,
  splitCitedActs,
  splitOtherWords,
  YEAR,
  type CitationReading,
} from './typed-citation.ts';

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
  /** True for "7/11", which is Order VII Rule 11 or a list of two sections. */
  isShorthand: boolean;
  /** The query with semicolons in place of the citation. */
  remainder: string;
  /** The words of `remainder` that may name the schedule's act. */
  words: string[];
}

// prettier-ignore
const ORDINALS = [
  'first|पहली|प्रथम', 'second|दूसरी|द्वितीय', 'third|तीसरी|तृतीय', 'fourth|चौथी', 'fifth|पांचवीं?|पाँचवीं?',
  'sixth|छठी', 'seventh|सातवीं?', 'eighth?|आठवीं?', 'ninth|नौवीं?', 'tenth|दसवीं?',
  'eleventh|ग्यारहवीं?', 'twelfth|बारहवीं?',
];

const LEGISLATIVE_SCHEDULE_KEY = '7';
const MAX_CHAINED_CITATIONS = 5;
const MAX_CLAUSES = 20;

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
/** "7/11", "VII/11" and "7 rule 11" leave out the word "order". Captures the slash of "7/11". */
const BARE_ORDER = createPattern(
  String.raw`(?<!${ANY_UNIT}|[\d)][a-z]? ?[/,&+.-] ?)(?:[1-5]?\d(?=( ?/ ?)\d{1,3}(?!/?\d{3}|\d))|[ivxl]+(?=/\d)|(?:[1-5]?\d|[ivxl]+)(?= ${RULE_WORD}${GAP}\d))`,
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
const SCHEDULE_PATTERNS = [ORDINAL_SCHEDULE, NUMBERED_SCHEDULE, BARE_SCHEDULE];
const READ_WITH_PATTERN = new RegExp(READ_WITH);
const CLAUSE_SEPARATOR = new RegExp(`;|${READ_WITH}`);
/** In the remainder of "Order 39 Rule 1 2 CPC", the 2 is not a section. */
const UNSEPARATED_RULES = /;(?: +\d(?!\S))+/g;
/** These words accompany the citation of a rule, and name no act: "7/11 application". */
const APPLICATION_WORDS = new Set(
  'application petition reply arzi aavedan आवेदन अर्जी प्रार्थना पत्र जवाब'.split(' '),
);

function normalizeQuery(query: string): string {
  return (
    convertHindiSuffixes(query)
      // "o39r1cpc" lacks its spaces, and "rule 2 a" has one too many.
      .replace(/(?<=[a-z])(?=\d)|(?<=\d)(?=r|[a-z]{3})/g, ' ')
      .replace(/(?<=\d) (?=[a-i](?: |$))/g, '')
      .replace(/,? (?:sub-? ?rule|clause) ?\(?(\w{1,3})\b\)?(?! of (?:rule|order))/g, '($1)')
      .replace(/(?:sub-? ?rule|clause) ?\(?\w{1,3}\)? of /g, '')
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

function splitClauses(text: string): string[] {
  return text.split(CLAUSE_SEPARATOR, MAX_CLAUSES).flatMap(splitCitedActs);
}

function listWords(clauses: string[]): string[] {
  return clauses.flatMap((clause) => splitOtherWords(clause.replace(YEAR, ' ')));
}

/** The act in "9 HMA r/w O.21 R.32" is the section's. That in "34/35 r/w 302 IPC" is both citations'. */
function listOrderWords(remainder: string, isShorthand: boolean): string[] {
  const clauses = splitClauses(remainder);
  const words = listWords(clauses.filter((clause) => !citesSection(clause)));
  return isShorthand && words.length === 0 ? listWords(clauses) : words;
}

/** Returns null if `query` cites no part of a schedule. It is normalised as for `readTypedCitation`. */
export function readScheduleCitation(query: string): ScheduleCitation | null {
  const legislativeList = readListCitation(query);
  const typedText = normalizeQuery(legislativeList?.remainder ?? query);
  const bareOrder = ORDER.test(typedText) ? null : BARE_ORDER.exec(typedText);
  const orderText = bareOrder ? typedText.replace(BARE_ORDER, 'order $&') : typedText;
  const text = orderText.replace(ORDER_WITH_BARE_RULE, '$1 rule $2');
  const scheduleKey = legislativeList ? LEGISLATIVE_SCHEDULE_KEY : readScheduleKey(text);
  const orderKey = readOrderKey(text);
  const rules = RULES.exec(text)?.[1];
  const list = rules ?? ARTICLES.exec(text)?.[1];
  if (!scheduleKey && !orderKey && !list) return null;

  const isShorthand = Boolean(bareOrder?.[1]);
  const patterns = [orderKey ? ORDER : ARTICLES, RULES, ...SCHEDULE_PATTERNS];
  const remainder = patterns.reduce((rest, pattern) => rest.replace(pattern, ' ; '), text);
  return {
    scheduleKey,
    orderKey,
    unitName: rules ? 'rule' : list ? 'article' : null,
    provisions: readProvisions(list ?? '', 0),
    legislativeList,
    isShorthand,
    remainder,
    words: orderKey ? listOrderWords(remainder, isShorthand) : listWords([remainder]),
  };
}

function isApplicationWord(word: string): boolean {
  return APPLICATION_WORDS.has(word);
}

/** Returns false for what may be ordinary words beside other words: "rule 5", "1/2 share". */
export function isCertainCitation(citation: ScheduleCitation): boolean {
  const { scheduleKey, orderKey, unitName, isShorthand, words } = citation;
  if (isShorthand) return words.every(isApplicationWord);
  return scheduleKey !== null || (orderKey !== null && unitName === 'rule');
}

/** Returns `citation` and those of the Orders after it: "O.7 R.11 r/w O.6 R.16". */
export function listChainedCitations(
  citation: ScheduleCitation,
  maxCount = MAX_CHAINED_CITATIONS,
): ScheduleCitation[] {
  const next = citation.orderKey && maxCount > 1 ? readScheduleCitation(citation.remainder) : null;
  return next?.orderKey && (citation.isShorthand || isCertainCitation(next))
    ? [citation, ...listChainedCitations(next, maxCount - 1)]
    : [citation];
}

/** A shorthand citation stays in `query`, because it may be a list of sections. */
function removeScheduleCitations(query: string, citation: ScheduleCitation): string {
  let text = query;
  for (const { isShorthand, remainder } of listChainedCitations(citation)) {
    if (isShorthand) break;
    text = remainder.replace(UNSEPARATED_RULES, ';');
  }
  return text;
}

function lacksAct(reading: CitationReading): boolean {
  return reading.unitName !== 'article' && listNameWords(reading).every(isApplicationWord);
}

/**
 * Returns the citations of sections that `query` has beside `citation`; empty if there are none.
 * If they name no act, they get `actName`: "151 r/w O.39 R.1" cites a section of the Order's act.
 */
export function extractSectionCitation(
  query: string,
  citation: ScheduleCitation,
  actName: string,
): string {
  const text = splitClauses(removeScheduleCitations(query, citation))
    .filter(citesSection)
    .map((clause) => clause.trim())
    .join(' and ');
  if (citation.isShorthand) return text;
  const reading = readTypedCitation(text).find(lacksAct);
  const isExplicit = hasNumberedUnit(text) || READ_WITH_PATTERN.test(query);
  // Neither "O.7 R.11 in 138 case" nor "First Schedule BNSS 318" cites a section of the schedule's act.
  if (!isExplicit && (reading || !citation.orderKey)) return '';
  if (!reading) return text;
  const provisions = reading.provisions.map(({ numberKey, subsection }) => numberKey + subsection);
  return `section ${provisions.join(', ')} ${actName}`;
}
