import type { Paragraph } from './scheduleParagraphs';

/** More characters than this above the target would push it off a phone's first screen. */
const MAX_PRECEDING_LENGTHS = { regular: 250, compact: 80 };
const EXPANSION_PARAGRAPH_COUNT = 5;

/** Returns the index of the first paragraph to show when a text opens at `targetIndex`. */
export function getInitialStartIndex(
  paragraphs: Paragraph[],
  targetIndex: number,
  layout: keyof typeof MAX_PRECEDING_LENGTHS,
): number {
  const preceding = paragraphs.slice(0, targetIndex);
  const precedingLength = preceding.reduce((length, { text }) => length + text.length, 0);
  // The server's `targetIndex` can lie past the end of an older saved copy.
  if (precedingLength <= MAX_PRECEDING_LENGTHS[layout] || targetIndex >= paragraphs.length)
    return 0;
  const openingIndex = targetIndex - listRuleOpening(paragraphs, targetIndex).length;
  const followsOpening = openingIndex === paragraphs[targetIndex]?.entry?.paragraphIndex;
  return followsOpening ? openingIndex : targetIndex;
}

/** Steps back to the start of a rule, or by a few paragraphs, so that the target stays near. */
export function getEarlierStartIndex(paragraphs: Paragraph[], startIndex: number): number {
  return (
    paragraphs[startIndex - 1]?.entry?.paragraphIndex ??
    Math.max(0, startIndex - EXPANSION_PARAGRAPH_COUNT)
  );
}

/** Returns the heading and opening words of the rule that `startIndex` lies in, if they precede it. */
export function listRuleOpening(paragraphs: Paragraph[], startIndex: number): Paragraph[] {
  const entry = paragraphs[startIndex]?.entry;
  if (!entry) return [];
  const hasOpeningBelowHeading = /^\n[A-Z]/.test(entry.body);
  return paragraphs
    .slice(entry.paragraphIndex, startIndex)
    .slice(0, hasOpeningBelowHeading ? 2 : 1);
}
