import { cleanText, DASH, getComparisonKey } from '../layout/typography.js';

export interface HeadingSplit {
  heading: string;
  text: string;
}

const MAX_HEADING_LENGTH = 400;
const REPEAL_WORD = String.raw`(?:Rep\b|Repealed\b|Omitted\b|Deleted\b|Ceased to have effect|Ins\. by .{1,200} and (?:omitted|rep)\b|निरसित)`;

export const REPEAL_STATEMENT = new RegExp(
  String.raw`^(?:[^\p{L}]*${REPEAL_WORD}){1,2}(?:[^\p{L}]*$|[^\p{L}]*(?:by|ibid|vide|w\.e\.f))`,
  'iu',
);

/** What separates a heading from its text, from the most to the least certain. */
const STUB_SEPARATOR = new RegExp(
  String.raw`(?<=[\].])[.) ]*(?:${DASH}|-)? ?(?=\[?${REPEAL_WORD}[., ]*(?:by|ibid))`,
  'gi',
);
const STOP_AND_DASH = new RegExp(String.raw`[.:;][\]”’" ]*(?:${DASH}|-)`, 'g');
const ANY_DASH = new RegExp(`${DASH}| - `, 'g');
const BARE_DASH = new RegExp(
  String.raw`(?<![,;—–] ?)(?:${DASH}| - |- (?=[A-Z])|- ?(?=\(1\)))`,
  'g',
);
const SENTENCE_END =
  /(?<!\b(?:etc|[A-Z]|No|ss?))\.\]? ?(?=[[(A-Z“])|\.? (?=\[?\(1\) ?[A-Z])|\.\]?$/g;

/** A heading never runs past the start of the first sub-section. */
const FIRST_SUBSECTION = /(?<!section ?|clause ?)\(1\) ?[A-Z]/;

function listSplits(paragraph: string, separator: RegExp): HeadingSplit[] {
  return [...paragraph.slice(0, MAX_HEADING_LENGTH).matchAll(separator)]
    .map(({ 0: match, index }) => ({
      heading: paragraph.slice(0, index) + match.replace(/[^\]”’"]/g, ''),
      text: paragraph.slice(index + match.length).trim(),
    }))
    .filter(({ heading }) => /\p{L}/u.test(heading) && !FIRST_SUBSECTION.test(heading));
}

/** Splits at the dash or repeal statement that marks a heading beyond doubt. */
export function splitMarkedHeading(paragraph: string): HeadingSplit | undefined {
  if (REPEAL_STATEMENT.test(paragraph)) return { heading: '', text: paragraph };
  const splits = [
    ...listSplits(paragraph, STUB_SEPARATOR),
    ...listSplits(paragraph, STOP_AND_DASH),
  ];
  // A dash inside a heading is followed by lower case: "Abetment.—if offence not committed.—Whoever".
  return splits.find(({ text }) => !/^\p{Ll}/u.test(text)) ?? splits[0];
}

/** Splits a section's first paragraph. `listedHeading` is its entry in the Arrangement, if any. */
export function splitHeading(paragraph: string, listedHeading = ''): HeadingSplit {
  const listedKey = getComparisonKey(listedHeading);
  const isListed = ({ heading }: HeadingSplit): boolean => getComparisonKey(heading) === listedKey;
  const dashSplits = listSplits(paragraph, BARE_DASH).filter(({ text }) => !/^\p{Ll}/u.test(text));
  const unmarkedSplits = [...dashSplits, ...listSplits(paragraph, SENTENCE_END)].sort(
    (first, second) => first.heading.length - second.heading.length,
  );
  const isHeadingOnly =
    paragraph.length < MAX_HEADING_LENGTH && /[\p{L}\p{M}\d)”]$/u.test(paragraph);
  return (
    listSplits(paragraph, ANY_DASH).find(
      (split) => isListed(split) && !/^\p{Ll}/u.test(split.text),
    ) ??
    splitMarkedHeading(paragraph) ??
    unmarkedSplits.find(isListed) ??
    unmarkedSplits[0] ??
    (isHeadingOnly ? { heading: paragraph, text: '' } : { heading: '', text: paragraph })
  );
}

/** Removes amendment marks and the closing punctuation. "etc." keeps its full stop. */
export function normalizeHeading(heading: string): string {
  const words = /\p{L}/u.test(heading) ? heading.replaceAll('*', ' ') : heading;
  return cleanText(words.replace(/[[\]]/g, ''))
    .replace(/^[\s.:—–―-]+|[\s.:;,—–―─_-]+$/g, '')
    .replace(/ (?=[,;])/g, '')
    .replace(/\betc$/i, '$&.');
}
