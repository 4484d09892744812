import { diffWordsWithSpace } from 'diff';

import type { TextRange } from './textRanges';

/** Bounds the work, which grows with the square of the edit length. */
const MAX_EDIT_LENGTH = 1500;

/** Below this share of the shorter text, highlights would cover nearly everything. */
const MIN_SHARED_FRACTION = 0.4;

export interface WordDifferences {
  old: TextRange[];
  new: TextRange[];
}

/** Adds a range, or extends the last one if only a space lies between them. */
function addRange(ranges: TextRange[], start: number, length: number): void {
  const lastRange = ranges.at(-1);
  if (lastRange && start - lastRange.end <= 1) lastRange.end = start + length;
  else ranges.push({ start, end: start + length });
}

/** Returns the ranges of each text that the other lacks, or null if they differ too much. */
export function findWordDifferences(oldText: string, newText: string): WordDifferences | null {
  const changes = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) return null;

  const sharedText = changes
    .flatMap(({ value, added, removed }) => (added || removed ? [] : value.trim()))
    .join('');
  if (sharedText.length < MIN_SHARED_FRACTION * Math.min(oldText.length, newText.length))
    return null;

  const differences: WordDifferences = { old: [], new: [] };
  const offsets = { old: 0, new: 0 };
  for (const { value, added, removed } of changes) {
    if (removed) addRange(differences.old, offsets.old, value.length);
    if (added) addRange(differences.new, offsets.new, value.length);
    if (!added) offsets.old += value.length;
    if (!removed) offsets.new += value.length;
  }
  return differences;
}
