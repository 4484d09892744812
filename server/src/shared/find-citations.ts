export type UnitName = 'section' | 'article';

export interface Provision {
  numberKey: string;
  /** Such as "(1)(a)"; empty if the citation names the whole section. */
  subsection: string;
  start: number;
  end: number;
}

/** A unit word and the list of numbers after it: "sections 4, 5 and 9(2)". */
export interface Citation {
  /** Null if the numbers were typed without a unit word. */
  unitName: UnitName | null;
  provisions: Provision[];
  start: number;
  end: number;
}

/** Statutes spell out the unit word. People abbreviate it, translate it or leave it out. */
export type CitationStyle = 'statute' | 'typed';

export const WORD_START = String.raw`(?<![\p{L}\p{M}\p{N}])`;
export const WORD_END = String.raw`(?![\p{L}\p{M}\p{N}])`;
const NUMBER = String.raw`\d{1,4}(?:-?[a-z]{1,3})?${WORD_END}`;
const SUBSECTION = String.raw`(?:\s?\(\s?(?:\d{1,3}(?:-?[a-z]{1,2})?|(?:[a-z]{1,2}|[ivx]{3,5})(?:-[a-z])?)\s?\))*`;
export const PROVISION = NUMBER + SUBSECTION;
const LIST_SEPARATOR = String.raw`\s?(?:,?\s?(?:and|or|to|read with|r/w)\s|[,/&+]\s?)`;
const LIST = `${PROVISION}(?:${LIST_SEPARATOR}${PROVISION})*`;

/** The letter classes accept abbreviations and typos: "secn", "secton", "artical". */
const TYPED_SECTION = String.raw`sec[tion]{0,5}s?|u[/\\.]ss?|us|ss?|§§?|dh?aa?ra|da(?:f|ph)a|धारा|दफ़?ा|सेक्शन`;
export const TYPED_ARTICLE =
  'arti?[ck][ael]{1,3}s?|arts?|anuchh?ed|anucched|अनु(?:(?:च्)?छेद)?|आर्टिकल';
/** "Order 7 Rule 11" and "Chapter 5" are numbered apart from sections. */
const OTHER_UNIT = String.raw`\b(?:order|rule|chapter|part|schedule|form|clause|sub-?\s?section|o|r)\.?\s?\(?`;
export const ANY_UNIT = String.raw`(?:${OTHER_UNIT}|${WORD_START}(?:${TYPED_SECTION}|${TYPED_ARTICLE})[\s.]*)`;

/**
 * Each captures a section word, an article word and the list. The groups have no names, because
 * the app runs this code and Hermes's `matchAll` omits `groups` in some versions.
 */
const CITATION_PATTERNS: Record<CitationStyle, RegExp> = {
  statute: new RegExp(
    String.raw`${WORD_START}(?<!sub\s?-?\s?)(?:(sections?)|(articles?))\s(${LIST})`,
    'giu',
  ),
  typed: new RegExp(
    String.raw`${WORD_START}(?:(?<!sub-?\s?)(?:(${TYPED_SECTION})|(${TYPED_ARTICLE}))[\s.:-]*(?:(?:no|number)[\s.]*)?|(?<!${OTHER_UNIT}))(${LIST})`,
    'giu',
  ),
};
const NUMBERED_UNIT_PATTERN = new RegExp(String.raw`${ANY_UNIT}\d`, 'iu');
const PROVISION_PATTERN = new RegExp(`(${NUMBER})(${SUBSECTION})`, 'giu');

/** Turns "498-a" into "498A". */
export function toNumberKey(number: string): string {
  return number.replace(/^0+(?=\d)|[- ]/g, '').toUpperCase();
}

export function readProvisions(list: string, offset: number): Provision[] {
  return [...list.matchAll(PROVISION_PATTERN)].map((match) => {
    const [text, number = '', subsection = ''] = match;
    return {
      numberKey: toNumberKey(number),
      subsection: subsection.replaceAll(' ', ''),
      start: offset + match.index,
      end: offset + match.index + text.length,
    };
  });
}

/** Extracts the citations in `text`. It does not decide which act they refer to. */
export function findCitations(text: string, style: CitationStyle): Citation[] {
  return [...text.matchAll(CITATION_PATTERNS[style])].map((match) => {
    const [, section, article, list = ''] = match;
    const end = match.index + match[0].length;
    return {
      unitName: section ? 'section' : article ? 'article' : null,
      provisions: readProvisions(list, end - list.length),
      start: match.index,
      end,
    };
  });
}

/** Returns true if `text` has a number after a unit word of any kind: "section 5", "Order 7". */
export function hasNumberedUnit(text: string): boolean {
  return NUMBERED_UNIT_PATTERN.test(text);
}
