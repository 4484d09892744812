const REGULAR_NUMBER = /^\d{1,4}[A-Z]{0,5}$/;
const UNIT_PREFIX = /^(?:section|sec|s|article|art|धारा|अनुच्छेद)[\s._-]*(?=\d)/i;
const ORDINAL = /^\d+(?:st|nd|rd|th)$/;
const MAX_RANGE_LENGTH = 200;

/** Turns "171-I.", "Sec. 13 b" and a spreadsheet's "7.0" into "171I", "13B" and "7". */
export function normalizeSectionNumber(value: string): string {
  const bare = value
    .normalize('NFKC')
    .trim()
    .replace(UNIT_PREFIX, '')
    .replace(/\s*\.0*$/, '');
  const compact = bare
    .replace(/[\s-]+(?=[a-z])/gi, '')
    .replace(/^0+(?=\d)/, '')
    .toUpperCase();
  return isRegularNumber(compact) && !ORDINAL.test(bare) ? compact : bare;
}

export function isRegularNumber(number: string): boolean {
  return REGULAR_NUMBER.test(number);
}

/** Returns 13 for "13B", and 0 if `number` does not start with a digit. */
export function getBaseNumber(number: string): number {
  return Number.parseInt(number, 10) || 0;
}

/** Orders normalized numbers as statutes do: 153, 153A, 153AA, 153B, 154. */
export function compareSectionNumbers(first: string, second: string): number {
  return (
    getBaseNumber(first) - getBaseNumber(second) || Number(first > second) - Number(first < second)
  );
}

/** Lists "161 to 165A" in full. Lettered numbers inside the range come from `knownNumbers`. */
export function expandNumberRange(first: string, last: string, knownNumbers: string[]): string[] {
  const firstBase = getBaseNumber(first);
  const length = getBaseNumber(last) - firstBase;
  if (length < 0 || length > MAX_RANGE_LENGTH) return [first];

  const integers = Array.from({ length }, (_, index) => String(firstBase + index + 1));
  const lettered =
    length === 0
      ? Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', (letter) => `${firstBase}${letter}`)
      : [];
  const inner = [...integers, ...lettered, ...knownNumbers].filter(
    (number) => compareSectionNumbers(first, number) < 0 && compareSectionNumbers(number, last) < 0,
  );
  return [...new Set([first, ...inner, last])].sort(compareSectionNumbers);
}
