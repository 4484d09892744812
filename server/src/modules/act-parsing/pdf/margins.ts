import { joinLines } from '../layout/typography.js';
import { findMode, findQuantile, type Column, type TextRun } from './geometry.js';
import { buildRows, type Row } from './rows.js';

export interface MarginNote {
  text: string;
  baseline: number;
  /** "45 of 1860." cites an act that the line mentions; any other note is a section's heading. */
  isCitation: boolean;
}

export interface SplitPage {
  rows: Row[];
  marginNotes: MarginNote[];
}

export const NUMBERED_ROW = /^[^\p{L}\d(]{0,4}\d+-?[A-Z]{0,3} ?(?:\.|\(1\) [A-Z])/u;

const ACT_CITATION = /^(?:\S+ ){0,3}?(?:\d+|[IVXLC]+) ?of ?\d{4}\W*$/;
const MIN_BODY_PHRASE_LENGTH = 45;
const MAX_LINE_SPACING = 1.6;
const MAX_MID_SENTENCE_SPACING = 2;
const MIN_ANNOTATED_SHARE = 0.2;

// Distances are in points.
const EDGE_TOLERANCE = 2;
const MIN_REMAINDER_OFFSET = 8;

function listBodyPhrases(phrases: TextRun[]): TextRun[] {
  return phrases.filter(
    ({ text }) => text.length >= MIN_BODY_PHRASE_LENGTH && /\p{Ll}/u.test(text),
  );
}

function findRightEdge(phrases: TextRun[]): number {
  return findMode(
    listBodyPhrases(phrases).map((phrase) => [Math.round(phrase.right), phrase.right]),
  );
}

/** The column may shift between facing pages, but its width is the same on all of them. */
function findColumnWidth(pages: TextRun[][]): number {
  const widths = pages.flatMap((phrases) => {
    const right = findRightEdge(phrases);
    return right > 0
      ? [right - Math.min(...listBodyPhrases(phrases).map((phrase) => phrase.left))]
      : [];
  });
  // Most pages of an amending act hold only indented text, so the median is too narrow.
  return findQuantile(widths, 0.75);
}

function groupNotes(phrases: TextRun[], numberedPhrases: TextRun[]): MarginNote[] {
  const groups: TextRun[][] = [];
  for (const row of buildRows(phrases)) {
    const previous = groups.at(-1)?.at(-1);
    const isBesideNumber = numberedPhrases.some(
      (phrase) => Math.abs(phrase.baseline - row.baseline) < row.fontSize / 2,
    );
    const maxSpacing = previous?.text.endsWith('.') ? MAX_LINE_SPACING : MAX_MID_SENTENCE_SPACING;
    const continuesNote =
      previous &&
      row.baseline - previous.baseline < maxSpacing * row.fontSize &&
      !(previous.text.endsWith('.') && (isBesideNumber || ACT_CITATION.test(row.text)));
    if (continuesNote) groups.at(-1)?.push(row);
    else groups.push([row]);
  }
  return groups.map((rows) => {
    const text = joinLines(rows.map((row) => row.text));
    const isCitation = ACT_CITATION.test(text) && !/^(?:Amendment|Repeal)/.test(text);
    return { text, baseline: rows[0]?.baseline ?? 0, isCitation };
  });
}

function splitPage(phrases: TextRun[], column: Column): SplitPage {
  const leftPhrases = phrases.filter((phrase) => phrase.right < column.left + EDGE_TOLERANCE);
  const rightPhrases = phrases.filter((phrase) => phrase.left > column.right - EDGE_TOLERANCE);
  const marginPhrases = new Set([...leftPhrases, ...rightPhrases]);
  const bodyPhrases = phrases.filter((phrase) => !marginPhrases.has(phrase));

  // A schedule's table spreads into the margins, and its cells cross the column's edges.
  const crossingPhrases = bodyPhrases.filter(
    ({ left, right, fontSize, text }) =>
      /\p{Ll}/u.test(text) && (left < column.left - fontSize || right > column.right + fontSize),
  );
  if (column.right === 0 || crossingPhrases.length > bodyPhrases.length / 10)
    return { rows: buildRows(phrases), marginNotes: [] };

  const numberedPhrases = bodyPhrases.filter((phrase) => NUMBERED_ROW.test(phrase.text));
  return {
    rows: buildRows(bodyPhrases),
    marginNotes: [leftPhrases, rightPhrases].flatMap((side) => groupNotes(side, numberedPhrases)),
  };
}

/** A heading beside a page's last lines runs on at the top of the next page's margin. */
function joinBrokenNotes(pages: SplitPage[]): SplitPage[] {
  for (const [index, { rows, marginNotes }] of pages.entries()) {
    const opening = pages[index - 1]?.marginNotes.findLast((note) => !note.isCitation);
    const firstNumberBaseline =
      rows.find((row) => NUMBERED_ROW.test(row.text))?.baseline ?? Infinity;
    const remainder = marginNotes.find(
      (note) => !note.isCitation && note.baseline < firstNumberBaseline - MIN_REMAINDER_OFFSET,
    );
    if (!opening || opening.text.endsWith('.') || !remainder) continue;
    opening.text = joinLines([opening.text, remainder.text]);
    marginNotes.splice(marginNotes.indexOf(remainder), 1);
  }
  return pages;
}

/** Takes the notes out of both margins, if the document prints its section headings there. */
export function separateMargins(pages: Row[][]): SplitPage[] {
  const phrasePages = pages.map((rows) => rows.flatMap((row) => row.phrases));
  const width = findColumnWidth(phrasePages);
  const splitPages = phrasePages.map((phrases) => {
    const right = findRightEdge(phrases);
    return splitPage(phrases, { left: right - width, right });
  });

  const annotations = splitPages.flatMap(({ rows, marginNotes }) =>
    rows
      .filter((row) => NUMBERED_ROW.test(row.text))
      .map((row) =>
        marginNotes.some(
          (note) =>
            /\p{L}{4}/u.test(note.text) && Math.abs(note.baseline - row.baseline) < row.fontSize,
        ),
      ),
  );
  const hasMarginHeadings =
    annotations.filter(Boolean).length > MIN_ANNOTATED_SHARE * annotations.length;
  return hasMarginHeadings
    ? joinBrokenNotes(splitPages)
    : pages.map((rows) => ({ rows, marginNotes: [] }));
}
