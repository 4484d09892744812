import { convertDevanagariDigits } from './devanagari-digits.ts';

const COUNCIL_PREFIX = /^[^\d/-]*/;
const NUMBER_LABEL = /\b(ENROLL?MENT|ENR|REG|ROLL|NUMBER|NO)\b/g;
const FULL_YEAR = /^(19[5-9]|20\d)\d$/;

function splitEnrolmentNumber(enrolmentNo: string): string[] {
  return (
    convertDevanagariDigits(enrolmentNo.normalize('NFKC'))
      .replace(COUNCIL_PREFIX, '')
      .toUpperCase()
      .match(/\d+|[\p{L}\p{M}]+/gu) ?? []
  );
}

/**
 * Returns a key that is equal for the spellings of one enrolment: `UP01234/21`, `U.P. 1234/2021`
 * and `1234 of 2021` all give `1234/21`. The council's prefix is left out because it has many
 * spellings and the council is compared separately. Text without a digit gives an empty key.
 */
export function normalizeEnrolmentNumber(enrolmentNo: string): string {
  const parts = splitEnrolmentNumber(enrolmentNo).filter((part) => part !== 'OF');
  const lastNumberIndex = parts.findLastIndex((part) => /\d/.test(part));
  if (lastNumberIndex === -1) return '';
  return parts
    .map((part, index) => {
      const isYear = index > 0 && index === lastNumberIndex && FULL_YEAR.test(part);
      return (isYear ? part.slice(-2) : part).replace(/^0+(?=\d)/, '');
    })
    .join('/');
}

/** Returns the letters before the first digit, in capitals: `UP` for `No. u.p. 1234/21`. */
export function parseEnrolmentPrefix(enrolmentNo: string): string {
  return enrolmentNo
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\p{Nd}.*/u, '')
    .replace(NUMBER_LABEL, '')
    .replace(/[^\p{L}\p{M}]/gu, '');
}

/** Returns the year with which an enrolment number ends, or null if it ends with none. */
export function parseEnrolmentYear(enrolmentNo: string): number | null {
  const numbers = splitEnrolmentNumber(enrolmentNo).filter((part) => /\d/.test(part));
  const lastNumber = numbers.slice(1).at(-1) ?? '';
  if (FULL_YEAR.test(lastNumber)) return Number(lastNumber);
  if (lastNumber.length !== 2) return null;
  return Number(lastNumber) + (Number(lastNumber) >= 50 ? 1900 : 2000);
}
