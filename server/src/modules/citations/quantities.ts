import { WORD_END, WORD_START } from '../../shared/find-citations.js';
import { QUANTITY_UNITS } from '../../shared/typed-citation.js';

function joinAlternatives(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

const WORD_BEFORE = joinAlternatives(`
  rs inr rupees amount fine penalty fees? rent salary loan deposit pay paid took worth refund
  age aged class dated flat plot house room shop sector ward survey khasra dial(?:l?ed)? call(?:ed)?
  jurmana umar रु रुपये रुपए जुर्माना उम्र`);
const WORD_AFTER = joinAlternatives(`
  ${QUANTITY_UNITS} minutes? hrs? weeks? yrs? am pm times jan(?:uary)? feb(?:ruary)? march april may
  june july aug(?:ust)? sept?(?:ember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?
  rs inr rup(?:ee|a?y[ae]) k hundred thousand lacs? crores? cr fine penalty challan
  persons? people men women members workers employees
  k?gs? gm grams? litres? km kmph met(?:er|re)s? feet ft sq sqft acres? gaj bigha
  ghante hafte mahin[ae] sal ha[jz]aa?r jurmana log
  घंटे हफ्ते महीने महीना माह वर्ष रु रुपये रुपए रुपया हज़?ार लाख करोड़? जुर्माना लोग गज बीघा`);
/** One number, or several that share a unit: "2.5", "7 to 10". */
const NUMBERS = String.raw`(?<!\d)\d+(?:(?:[.,-]| to | or )\d+){0,3}`;
const NUMBER_END = String.raw`${WORD_END}(?!\()`;

const QUANTITY = new RegExp(
  [
    String.raw`(?<=(?:${WORD_START}${WORD_BEFORE}|₹)[ .:]{0,2}(?:(?:of|is|no\.?) )?)${NUMBERS}${NUMBER_END}`,
    String.raw`${NUMBERS}(?=[ -]?(?:${WORD_AFTER}${WORD_END}|[%₹]|/-))`,
    // "Under 18" is an age, but "under 420" is a section.
    String.raw`(?<=\b(?:under|below|above|over) )\d\d?${NUMBER_END}`,
    // A date, a decimal, and a round amount with digit grouping.
    String.raw`\b(?:\d\d?[/.-]\d\d?[/.-](?:\d\d){1,2}|\d+\.\d+|\d\d?(?:,\d\d)*,\d00)${NUMBER_END}`,
  ].join('|'),
  'gu',
);

/** Removes the digits of amounts, durations, ages, dates and addresses from a lower-case `query`. */
export function removeQuantities(query: string): string {
  return query.replace(QUANTITY, ' ');
}
