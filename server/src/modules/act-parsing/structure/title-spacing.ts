import { getComparisonKey, isUpperCase } from '../layout/typography.js';

const MAX_TITLE_LENGTH = 300;
/** Captures a word and the connective that it may have absorbed. "THERETO" is one word. */
const TRAILING_CONNECTIVE = /\b(?![tw]?here)([a-z]{4,})(and|to|of|the)\b/gi;
const ADJACENT_CAPITALS = /\b([A-Z]+) (?=([A-Z]+)\b)/g;

function isUsedWord(word: string, bodyText: string): boolean {
  return new RegExp(` ${word.toLowerCase()}\\b`).test(bodyText);
}

/** Returns the total length of the words of `title` that `bodyText` does not use. */
function measureUnknownWords(title: string, bodyText: string): number {
  const words = title.match(/\p{L}+/gu) ?? [];
  return words.filter((word) => !isUsedWord(word, bodyText)).join('').length;
}

/** Splits "BILLSAND" and joins "BI LLS" where that turns unknown words into one that `bodyText` uses. */
function respaceUnknownWords(title: string, bodyText: string): string {
  const isUsed = (word: string): boolean => isUsedWord(word, bodyText);
  return title
    .replace(TRAILING_CONNECTIVE, (word, stem: string, connective: string) =>
      isUsed(stem) && !isUsed(word) ? `${stem} ${connective}` : word,
    )
    .replace(ADJACENT_CAPITALS, (match, first: string, second: string) =>
      !isUsed(first) && !isUsed(second) && isUsed(first + second) ? first : match,
    );
}

/**
 * Titles in small capitals lose and gain spaces ("BILLSAND CHEQUES"). The Arrangement prints each
 * title again, and its spacing is used if more of its words occur in the act's text.
 */
export function repairTitleSpacing(
  printedTitle: string,
  contentsText: string,
  bodyText: string,
): string {
  if (printedTitle.length > MAX_TITLE_LENGTH) return printedTitle;
  const title = respaceUnknownWords(printedTitle, bodyText);
  if (contentsText.includes(title)) return title;
  const pattern = Array.from(getComparisonKey(title)).join('\\W{0,3}');
  const listedTitle = respaceUnknownWords(
    new RegExp(pattern, 'i').exec(contentsText)?.[0] ?? '',
    bodyText,
  );
  if (!listedTitle || title.includes(listedTitle)) return title;
  if (measureUnknownWords(listedTitle, bodyText) >= measureUnknownWords(title, bodyText))
    return title;
  return isUpperCase(title) ? listedTitle.toUpperCase() : listedTitle;
}
