/** The spellings of the dash that follows a heading, as a regular expression source. */
export const DASH = String.raw`(?:[—–―─−‒⎯_][—–―─−‒⎯_-]*|-{2,}[—–]?)`;

const MINOR_WORDS = new Set(
  'a an and as at by etc for from in into of on or the to under upon with'.split(' '),
);
const ROMAN_NUMERAL = /^(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3})$/;

/** Collapses white space and removes control characters, soft hyphens and ligatures. */
export function cleanText(text: string): string {
  return text
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/[\p{Cc}\p{Cs}\u00AD\u200B](?<!\s)/gu, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Reduces text to lower-case letters and digits, for comparisons that ignore typesetting. */
export function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function isUpperCase(text: string): boolean {
  const upperCount = text.match(/[A-Z]/g)?.length ?? 0;
  const lowerCount = text.match(/[a-z]/g)?.length ?? 0;
  return upperCount > 2 * lowerCount;
}

/** Recases a title typed in one case. A title in mixed case is already as its author meant it. */
export function convertToTitleCase(text: string): string {
  if (!isUpperCase(text) && text !== text.toLowerCase()) return text;
  return text.toLowerCase().replace(/[a-z][a-z'’]*/g, (word, offset: number) => {
    if (ROMAN_NUMERAL.test(word)) return word.toUpperCase();
    if (offset > 0 && offset + word.length < text.length && MINOR_WORDS.has(word)) return word;
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** Joins wrapped lines. Statutes break lines only at real hyphens ("sub-section"), which stay. */
export function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/(?<=\p{L}-)\n(?=\p{L})/gu, '')
    .replaceAll('\n', ' ')
    .trim();
}
