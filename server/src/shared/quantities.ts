import { ANY_UNIT, WORD_END, WORD_START } from './find-citations.ts';
import { PROCEEDING_WORDS } from './topics/section-words.ts';
import { QUANTITY_UNITS, readTypedCitation } from './typed-citation.ts';

function joinAlternatives(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

const PROCEEDING_WORD = joinAlternatives(PROCEEDING_WORDS);
const WORD_BEFORE = joinAlternatives(String.raw`
  rs inr rupees amount fine penalty fees? rent salary loan deposit pay paid took worth refund
  age aged class dated flat plot house room shop sector ward survey khasra dial(?:l?ed)? call(?:ed)?
  (?:case|cr|crime|fir|suit)\sno jurmana umar रु रुपये रुपए जुर्माना उम्र`);
const WORD_AFTER = joinAlternatives(`
  ${QUANTITY_UNITS} minutes? hrs? weeks? yrs? am pm times jan(?:uary)? feb(?:ruary)? march april may
  june july aug(?:ust)? sept?(?:ember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?
  rs inr rup(?:ee|a?y[ae]) k hundred thousand lacs? crores? cr fine penalty challan
  persons? people men women members workers employees
  k?gs? gm grams? litres? km kmph met(?:er|re)s? feet ft sq sqft acres? gaj bigha
  ghante hafte mahin[ae] sal ha[jz]aa?r jurmana log
  घंटे हफ्ते महीने महीना माह वर्ष रु रुपये रुपए रुपया हज़?ार लाख करोड़? जुर्माना लोग गज बीघा`);
const WORD_BEFORE_COUNT = joinAlternatives(String.raw`
  below above over than only total least upto within after before since last past
  period limit duration delay(?:ed)? late(?:\sby)? am im (?<=\w\s)(?<!what\s)is
  avadhi kul अवधि कुल`);
/** These plurals describe the section that precedes them: "13 grounds". */
const PLURAL_AFTER_SECTION = joinAlternatives(`
  summons proceedings grounds ingredients essentials exceptions provisions conditions powers means`);
const WORD_AFTER_COUNT = joinAlternatives(`
  (?!${PLURAL_AFTER_SECTION})[a-z]{3,}(?<![isu])s (?:co-?)?accused children policemen
  unknown unnamed named other more family working calendar
  aa?ropi(?:yon?)? logon? gawah(?:on?)? bac+h+(?:e|on?) kisht?(?:e|en)? baar
  आरोपी आरोपियों अभियुक्त(?:ों)? लोगों गवाह(?:ों)? बच्च(?:े|ों) किस्त(?:ें|ों)? अज्ञात नामजद बार`);
/** One number, or several that share a unit: "2.5", "7 to 10". */
const NUMBERS = String.raw`(?<!\d|${ANY_UNIT})\d+(?:(?:[.,-]| to | or )\d+){0,3}`;
/** A number that is small or round, and neither in a list nor after a unit word. */
const COUNT = String.raw`(?<![\d/(]|${ANY_UNIT})(?:\d\d?|[1-4][05]0|120|180|365)(?![\d/])`;
/** "7 Factories Act" counts no factories. */
const ACT_TITLE = String.raw`(?: (?!under |in )[a-z]+){1,5} act\b`;
const NUMBER_END = String.raw`${WORD_END}(?! ?\()`;

const QUANTITY = new RegExp(
  [
    String.raw`(?<=(?:${WORD_START}${WORD_BEFORE}|₹)[ .:]{0,2}(?:(?:of|is|no\.?) )?)${NUMBERS}(?:/\d+)?${NUMBER_END}`,
    String.raw`${NUMBERS}(?=[ -]?(?:${WORD_AFTER}${WORD_END}|[%₹]|/-))`,
    String.raw`(?<=${WORD_START}${WORD_BEFORE_COUNT} (?:of )?)${COUNT}${NUMBER_END}(?! ${PROCEEDING_WORD}${WORD_END})`,
    // "Under 18" is an age, but "under 420" and "notice under 91" are sections.
    String.raw`(?<=\bunder )(?<!${PROCEEDING_WORD} under )\d\d?${NUMBER_END}(?!/|${ACT_TITLE})`,
    // With no other word, "32 writs" is a section and its subject.
    String.raw`(?!^\d+ [a-z]+s$)${COUNT}(?= ${WORD_AFTER_COUNT}${WORD_END})(?!${ACT_TITLE})`,
    // A date, a case number, a decimal, and a round amount with digit grouping.
    String.raw`\b(?:\d\d?[/.-]\d\d?[/.-](?:\d\d){1,2}|\d+/(?:19|20)\d\d|\d+\.\d+|\d\d?(?:,\d\d)*,\d00)${NUMBER_END}`,
  ].join('|'),
  'gu',
);

/** Removes the digits of amounts, counts, durations, ages, dates and addresses from a lower-case `query`. */
export function removeQuantities(query: string): string {
  return query.replace(QUANTITY, ' ');
}

/** Returns true if a lower-case `query` has a number that may be a section's. */
export function citesSection(query: string): boolean {
  return readTypedCitation(removeQuantities(query)).length > 0;
}
