import {
  ACT_NUMBER,
  ARRANGEMENT_HEADING,
  DIVISION_HEADING,
  ENACTING_FORMULA,
  LONG_TITLE,
  ORDER_HEADING,
  SCHEDULE_HEADING,
  STATEMENT_HEADING,
} from '../layout/line-patterns.js';
import type { SourceLine } from '../layout/types.js';
import { getComparisonKey, joinLines } from '../layout/typography.js';
import type { ParsedSection } from '../schemas.js';
import { getBaseNumber } from '../section-number.js';
import { buildSection } from './build-section.js';
import { REPEAL_STATEMENT } from './headings.js';
import { matchNumberedText, type SectionOpening } from './section-openings.js';

export interface Arrangement {
  /** Each listed section's heading by its number, in the listed order. */
  headings: Map<string, string>;
  /** The chapter heading that stands above a listed section, by that section's number. */
  chapterLines: Map<string, SourceLine[]>;
  startIndex: number;
  endIndex: number;
}

const MIN_SHARED_WORD_SHARE = 0.6;
const MAX_COMPARED_WORD_COUNT = 8;
const COLUMN_LABEL = /^(?:sections?|articles?)\W*$/i;
const FRONT_MATTER_PATTERNS = [STATEMENT_HEADING, ACT_NUMBER, LONG_TITLE, ENACTING_FORMULA];
const END_PATTERNS = [SCHEDULE_HEADING, ...FRONT_MATTER_PATTERNS];

/** Counts the leading lines that go on to list the rules in a schedule's Orders. */
function countRuleListLines(lines: SourceLine[]): number {
  const frontMatterIndex = lines.findIndex(({ text }) =>
    FRONT_MATTER_PATTERNS.some((pattern) => pattern.test(text)),
  );
  const listLines = lines.slice(0, Math.max(frontMatterIndex, 0));
  if (!listLines.some(({ text }) => ORDER_HEADING.test(text))) return 0;
  return listLines.findLastIndex(({ text }) => matchNumberedText(text)) + 1;
}

function findChapterLines(lines: SourceLine[]): SourceLine[] {
  const headingLines = lines.filter(({ text }) => !COLUMN_LABEL.test(text));
  return DIVISION_HEADING.test(headingLines[0]?.text ?? '') ? headingLines : [];
}

/** Reads the table of contents from the lines above the first section. It is empty if absent. */
export function readArrangement(lines: SourceLine[]): Arrangement {
  const headings = new Map<string, string>();
  const chapterLines = new Map<string, SourceLine[]>();
  const startIndex = lines.findIndex(
    ({ text }) => ARRANGEMENT_HEADING.test(text) || /^1\. ?(?:Short )?title/i.test(text),
  );
  if (startIndex < 0) return { headings, chapterLines, startIndex: 0, endIndex: 0 };

  let endIndex = startIndex + 1;
  let lastNumber = '';
  for (const [offset, { text }] of lines.slice(startIndex).entries()) {
    const entry =
      matchNumberedText(text) ??
      matchNumberedText(text.replace(/^(\d{1,3}[A-Z]{0,3}),? ?(?=\[|[A-Z][a-z])/, '$1. '));
    const restartsNumbering = entry?.numbers[0] === '1' && getBaseNumber(lastNumber) > 1;
    const heading = headings.get(lastNumber) ?? '';
    const isWrappedHeading = /^\p{Ll}|^Schedule\.$/u.test(text) || heading.endsWith(' the');
    const isEndHeading = !isWrappedHeading && END_PATTERNS.some((pattern) => pattern.test(text));
    if (restartsNumbering || (lastNumber !== '' && isEndHeading)) break;

    const continuesEntry =
      endIndex === startIndex + offset &&
      lastNumber !== '' &&
      !/[.\]]$/.test(heading) &&
      /\p{Ll}/u.test(text);
    if (entry) {
      for (const number of entry.numbers) headings.set(number, headings.get(number) ?? entry.text);
      lastNumber = entry.numbers[0];
      chapterLines.set(lastNumber, findChapterLines(lines.slice(endIndex, startIndex + offset)));
    } else if (continuesEntry) {
      headings.set(lastNumber, joinLines([heading, text]));
    }
    if (entry || continuesEntry) endIndex = startIndex + offset + 1;
  }
  endIndex += countRuleListLines(lines.slice(endIndex));
  return { headings, chapterLines, startIndex, endIndex };
}

/** True if the Arrangement lists `opening`'s number with much the same heading. */
export function isListedOpening(
  opening: SectionOpening,
  headings: Arrangement['headings'],
): boolean {
  const heading = headings.get(opening.numbers[0]);
  if (heading === undefined) return false;
  if (REPEAL_STATEMENT.test(heading))
    return /\b(?:rep|repealed|omitted)\b/i.test(opening.text) && opening.hasHeading;

  const words = heading
    .split(' ', MAX_COMPARED_WORD_COUNT)
    .map(getComparisonKey)
    .filter((word) => word.length > 2);
  const openingKey = getComparisonKey(opening.text.slice(0, 2 * heading.length));
  return (
    words.length > 0 &&
    words.filter((word) => openingKey.includes(word)).length >= MIN_SHARED_WORD_SHARE * words.length
  );
}

/** The body often marks repealed sections with asterisks alone, so their stubs come from the list. */
export function addListedStubs(
  bodySections: ParsedSection[],
  headings: Arrangement['headings'],
): ParsedSection[] {
  const sections = [...bodySections];
  let previousIndex = -1;
  for (const [number, heading] of headings) {
    const index = sections.findIndex((section) => section.number === number);
    const previous = sections[previousIndex];
    if (index >= 0) {
      previousIndex = index;
    } else if (previous && REPEAL_STATEMENT.test(heading)) {
      const { chapter, subheading } = previous;
      previousIndex += 1;
      sections.splice(
        previousIndex,
        0,
        buildSection({ number, heading, paragraphs: [heading], notes: [], chapter, subheading }),
      );
    }
  }
  return sections;
}
