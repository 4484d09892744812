import { isExists } from 'date-fns/isExists';

import { convertDevanagariDigits } from './convertDevanagariDigits';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

/**
 * Returns the ISO date of "1 July 2024", "July 1st, 2024", "01/07/2024" or "2024-07-01", or null.
 * A date in digits has the day before the month, as in India, unless the year comes first.
 */
export function parseTypedDate(text: string): string | null {
  const parts = convertDevanagariDigits(text)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;

  let [day = '', month = '', year = ''] = parts;
  if (/^\d{4}$/.test(day)) [day, year] = [year, day];
  if (/^[a-z]/.test(day)) [day, month] = [month, day];
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3)) + 1;
  if (year.length !== 4 || !isExists(Number(year), monthNumber - 1, Number(day))) return null;

  return [year, monthNumber, Number(day)].map((part) => String(part).padStart(2, '0')).join('-');
}
