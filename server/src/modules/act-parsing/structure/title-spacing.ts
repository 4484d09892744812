import { getComparisonKey, isUpperCase } from '../layout/typography.js';

const MAX_TITLE_LENGTH = 300;

/** Returns the total length of the words of `title` that `bodyText` does not use. */
function measureUnknownWords(title: string, bodyText: string): number {
  const words = title.toLowerCase().match(/\p{L}+/gu) ?? [];
  return words.filter((word) => !new RegExp(` ${word}\\b`).test(bodyText)).join('').length;
}

/**
 * Titles in small capitals lose and gain spaces ("BILLSAND CHEQUES"). The Arrangement prints each
 * title again, and its spacing is used if more of its words occur in the act's text.
 */
export function repairTitleSpacing(title: string, contentsText: string, bodyText: string): string {
  if (title.length > MAX_TITLE_LENGTH || contentsText.includes(title)) return title;
  const pattern = Array.from(getComparisonKey(title)).join('\\W{0,3}');
  const listedTitle = new RegExp(pattern, 'i').exec(contentsText)?.[0];
  if (!listedTitle || title.includes(listedTitle)) return title;
  if (measureUnknownWords(listedTitle, bodyText) >= measureUnknownWords(title, bodyText))
    return title;
  return isUpperCase(title) ? listedTitle.toUpperCase() : listedTitle;
}
