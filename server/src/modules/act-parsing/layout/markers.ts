import { cleanText } from './typography.js';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** A raised number, unless it is a numerator ("66²/3") or the power of a unit ("m²"). */
const SUPERSCRIPT_MARKER = /(?<!\b[ck]?m)[⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹]| ?[/⁄])/g;

/** Markers that lost their raised position when the text was copied out of a PDF. */
const FLATTENED_MARKERS = [
  // "1 2[nested insertions]"
  /^[1-9]\d?(?= \d{1,2} ?\[)/g,
  // "1[inserted words]" and "2***", but not the number in "section 37 [and 38]"
  /(?<!\d|\b(?:sections?|articles?|rules?) (?!\d+\[\d)|\b(?:Act|of|and|to|or) (?=\d+ ))[1-9]\d?(?= ?(?:\[|\* ?\*))/g,
  // "inserted words]1", as state publishers close them
  /(?<=\])\d{1,2}(?=[\s\](),;:]|[—-][a-z]|\.?$)/g,
  // "such date1 as"
  /\d(?=[ ,—]|$)(?<=\b[a-z]{4,}\d)(?<!(?:sections?|articles?|rules?|clauses?|than|from|within)\d)/g,
];

const DETACHED_MARKER = /(?<!\d)(\d{1,2})[ \t]*\n[ \t]*(?=\[(?!Vide)|\*)/g;

/** Copying often breaks the line between a raised marker and its bracket. */
export function joinDetachedMarkers(text: string): string {
  return text.replace(DETACHED_MARKER, '$1 ');
}

export function convertToSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Separates a line's footnote markers from its words. */
export function extractMarkers(line: string): { text: string; markers: string[] } {
  const markers: string[] = [];
  let text = line;
  for (const pattern of [...FLATTENED_MARKERS, SUPERSCRIPT_MARKER]) {
    text = text.replace(pattern, (marker, offset: number, source: string) => {
      markers.push(marker.normalize('NFKC'));
      const separatesWords =
        /[\w,;.)\]]/.test(source.charAt(offset - 1)) &&
        /[\w[*]/.test(source.charAt(offset + marker.length));
      return separatesWords ? ' ' : '';
    });
  }
  return { text: cleanText(text), markers };
}

/**
 * Square brackets enclose amended words. A pair that spans paragraphs cannot be followed on a
 * phone's screen, so only pairs within `text` stay. An unpaired ".]." leaves one full stop.
 */
export function removeUnpairedBrackets(text: string): string {
  const openOffsets: number[] = [];
  const unmatchedOffsets: number[] = [];
  for (const { 0: bracket, index } of text.matchAll(/[[\]]/g)) {
    if (bracket === '[') openOffsets.push(index);
    else if (openOffsets.pop() === undefined) unmatchedOffsets.push(index);
  }
  const unpairedOffsets = new Set([...openOffsets, ...unmatchedOffsets]);
  if (unpairedOffsets.size === 0) return text;
  return cleanText(
    text.replace(/(?<=\.)\]\.|[[\]]/g, (bracket, offset: number) =>
      unpairedOffsets.has(offset) ? '' : bracket,
    ),
  );
}
