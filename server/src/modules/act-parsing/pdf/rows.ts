import { convertToSuperscript } from '../layout/markers.js';
import type { Cell } from '../layout/types.js';
import { cleanText } from '../layout/typography.js';
import { findMainFontSize, type TextRun } from './geometry.js';

/** All the text on one baseline. */
export interface Row extends TextRun {
  phrases: TextRun[];
  /** Set if the row is a whole row of a tagged table, which may span several baselines. */
  taggedCells?: Cell[];
}

// Distances are fractions of the font size.
const BASELINE_TOLERANCE = 0.6;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.65;
const MIN_SUPERSCRIPT_RISE = 0.15;
const MAX_MARKER_GAP = 2;
const MAX_JUSTIFIED_GAP = 2;

const MIN_CELL_JUMP_COUNT = 3;

/** Words outweigh numbers, so that a footnote marker never sets the baseline. */
function weighRun(run: TextRun): number {
  return (/\p{L}/u.test(run.text) ? run.text.length : 0) + run.fontSize;
}

function findLongestRun(runs: TextRun[]): TextRun {
  return runs.reduce((longest, run) => (weighRun(run) > weighRun(longest) ? run : longest));
}

function isOnSameBaseline(first: TextRun, second: TextRun): boolean {
  return (
    Math.abs(first.baseline - second.baseline) <
    BASELINE_TOLERANCE * Math.max(first.fontSize, second.fontSize)
  );
}

/** Joins runs from left to right. Raised numbers become superscript digits. */
function mergeRuns(runs: TextRun[]): TextRun {
  const longestRun = findLongestRun(runs);
  if (runs.length === 1) return longestRun;

  const { baseline, fontSize } = longestRun;
  const pieces = runs.map((run, index) => {
    const gap = run.left - (runs[index - 1]?.right ?? run.left);
    const isMarker =
      baseline - run.baseline > MIN_SUPERSCRIPT_RISE * fontSize && /^[\d,*[\]. ]+$/.test(run.text);
    return (
      (gap > MIN_WORD_GAP * fontSize ? ' ' : '') +
      (isMarker ? convertToSuperscript(run.text) : run.text)
    );
  });
  return {
    text: pieces.join(''),
    left: Math.min(...runs.map((run) => run.left)),
    right: Math.max(...runs.map((run) => run.right)),
    baseline,
    fontSize: findMainFontSize(runs),
    cellTag: longestRun.cellTag,
  };
}

/** True if the page draws a table cell by cell, jumping from one cell's last line to the next one's first. */
function isDrawnByCell(runs: TextRun[]): boolean {
  const cellJumps = runs.filter((run, index) => {
    const previous = runs[index - 1];
    return (
      previous && run.left > previous.right && run.baseline < previous.baseline - previous.fontSize
    );
  });
  return cellJumps.length >= MIN_CELL_JUMP_COUNT;
}

/**
 * Joins runs that are drawn one after another with no more than a word's gap. Drawing order keeps
 * a table cell or a margin heading apart from its neighbour, however close they stand.
 */
export function buildPhrases(runs: TextRun[]): TextRun[] {
  const groups: TextRun[][] = [];
  const hasWholeCells = isDrawnByCell(runs);
  for (const [index, run] of runs.entries()) {
    const previous = runs[index - 1];
    // Justification spreads the words of a narrow cell as far apart as columns.
    const maxGap = hasWholeCells && /^\p{Ll}/u.test(run.text) ? MAX_JUSTIFIED_GAP : MAX_WORD_GAP;
    const isAdjacent =
      previous &&
      previous.cellTag?.columnIndex === run.cellTag?.columnIndex &&
      isOnSameBaseline(previous, run) &&
      Math.abs(run.left - previous.right) < maxGap * Math.max(run.fontSize, previous.fontSize);
    if (isAdjacent) groups.at(-1)?.push(run);
    else groups.push([run]);
  }
  return groups.map(mergeRuns);
}

/** Some typesetters make bold by drawing the same text twice. */
function removeOverprints(phrases: TextRun[]): TextRun[] {
  return phrases.filter((phrase, index) => {
    const previous = phrases[index - 1];
    return previous?.text !== phrase.text || phrase.left - previous.left > 1;
  });
}

function isInSameRow(upper: TextRun, lower: TextRun): boolean {
  const isHighMarker =
    /^\d{1,2}$/.test(upper.text) &&
    (lower.text.startsWith('[') || lower.baseline - upper.baseline < 0.9 * lower.fontSize) &&
    Math.abs(lower.left - upper.right) < MAX_MARKER_GAP * lower.fontSize;
  return isHighMarker || isOnSameBaseline(upper, lower);
}

/** Orders phrases into rows from top to bottom, leaving out ruled lines. */
export function buildRows(phrases: TextRun[]): Row[] {
  const groups: TextRun[][] = [];
  const textPhrases = phrases.filter((phrase) => !/^[_—–―\s-]{3,}$/.test(phrase.text));
  for (const phrase of textPhrases.sort((first, second) => first.baseline - second.baseline)) {
    const group = groups.at(-1);
    if (group && isInSameRow(findLongestRun(group), phrase)) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups.map((group) => {
    const rowPhrases = removeOverprints(group.sort((first, second) => first.left - second.left));
    const row = mergeRuns(rowPhrases);
    return { ...row, text: cleanText(row.text), phrases: rowPhrases };
  });
}
