import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ActDraft } from '../draft.js';
import {
  ACT_NUMBER,
  AS_OF_DATE,
  ENACTING_FORMULA,
  LONG_TITLE,
  SCHEDULE_HEADING,
  STATEMENT_HEADING,
} from '../layout/line-patterns.js';
import { buildParagraphs, formatParagraphs, normalizeParagraph } from '../layout/paragraphs.js';
import type { Paragraph, SourceLine } from '../layout/types.js';
import { findTrailingHeadings } from './divisions.js';

export type FrontMatter = Pick<
  ActDraft,
  | 'title'
  | 'year'
  | 'actNumber'
  | 'longTitle'
  | 'enactmentDate'
  | 'asOfDate'
  | 'preamble'
  | 'notes'
  | 'statementOfObjects'
>;

const TITLE =
  /^(?:The [^.]{3,150}(?:Act|Code|Sanhita|Adhiniyam|Ordinance),? ?\d{4}|THE (?:[^a-z]{3,150}\d{4}|[A-Z ]*\b(?:ACT|CODE|CONSTITUTION)\b[A-Z ]*))\.?$/;
const RECITAL = /^\W*(?:Preamble|Whereas|And whereas|We, the people)/i;
const DATE = /(\d{1,2}) ?(?:st|nd|rd|th)?(?: day of)?[ ./-]*([A-Za-z]{3,9}|\d{1,2})[ ,./-]+(\d{4})/;
const ENACTMENT_DATE = new RegExp(String.raw`^\[ ?${DATE.source}[. ]*\]?\.?$`);
const MASTHEAD_END = /^Separate paging is given/;
const ABBREVIATIONS_HEADING = /^LIST OF ABBREVIATIONS/;
const ABBREVIATION_ENTRY = /(?:\. ){2}|\||,,|\bfor\b/;

function isPreamble(text: string): boolean {
  return RECITAL.test(text) || ENACTING_FORMULA.test(text);
}

/** Reads "25th December, 2023" or "25-12-2023". Indian documents put the day first. */
function findDate(text = ''): string | null {
  const parts = DATE.exec(text)?.slice(1).join(' ') ?? '';
  const date = ['d MMMM yyyy', 'd M yyyy'].map((pattern) => parse(parts, pattern, 0)).find(isValid);
  return date ? format(date, 'yyyy-MM-dd') : null;
}

/** Removes the paragraphs from the one that matches `heading` up to the first that `isEnd` accepts. */
function takeBlock(
  paragraphs: string[],
  heading: RegExp,
  isEnd: (text: string) => boolean,
): string[] {
  const start = paragraphs.findIndex((text) => heading.test(text));
  if (start < 0) return [];
  const end = paragraphs.findIndex((text, index) => index > start && isEnd(text));
  return paragraphs.splice(start, (end < 0 ? paragraphs.length : end) - start);
}

/** Sorts the paragraphs above the first section. Whatever has no field of its own becomes a note. */
export function readFrontMatter(paragraphs: string[]): FrontMatter {
  const remaining = [...paragraphs];
  const isActHeading = (text: string): boolean =>
    [TITLE, ACT_NUMBER, LONG_TITLE].some((pattern) => pattern.test(text));
  const statement = takeBlock(remaining, STATEMENT_HEADING, isActHeading).slice(1);
  takeBlock(
    remaining,
    ABBREVIATIONS_HEADING,
    (text) => isActHeading(text) || !ABBREVIATION_ENTRY.test(text),
  );

  const fieldPatterns = [TITLE, ACT_NUMBER, LONG_TITLE, ENACTMENT_DATE, AS_OF_DATE];
  const [title, actNumberText, longTitle, enactmentDate, asOfDate] = fieldPatterns.map((pattern) =>
    remaining.findLast((text) => pattern.test(text)),
  );
  const [, number, year] = ACT_NUMBER.exec(actNumberText ?? '') ?? [];
  const otherTexts = remaining.filter(
    (text) => !fieldPatterns.some((pattern) => pattern.test(text)),
  );
  const preambleStart = otherTexts.findIndex(isPreamble);
  const preamble = preambleStart < 0 ? [] : otherTexts.splice(preambleStart);
  const note = formatParagraphs(otherTexts.filter((text) => !SCHEDULE_HEADING.test(text)));

  return {
    title: title?.replace(/\.$/, '') ?? null,
    year: year ? Number(year) : null,
    actNumber: number ? `${number} of ${year}` : null,
    longTitle: longTitle ? normalizeParagraph(longTitle) : null,
    enactmentDate: findDate(enactmentDate),
    asOfDate: findDate(asOfDate),
    preamble: formatParagraphs(preamble) || null,
    notes: note ? [note] : [],
    statementOfObjects: formatParagraphs(statement) || null,
  };
}

/** Reads the lines above the first section, and returns that section's chapter headings apart. */
export function readFrontLines(
  lines: SourceLine[],
  contentsKeys: Set<string>,
): { frontMatter: FrontMatter; leadingHeadings: Paragraph[] } {
  const paragraphs = buildParagraphs(
    lines.slice(lines.findIndex((line) => MASTHEAD_END.test(line.text)) + 1),
  );
  // Older acts print the preamble below the first chapter's heading.
  const leadingHeadings = paragraphs
    .slice(findTrailingHeadings(paragraphs, contentsKeys))
    .filter(({ text }) => !isPreamble(text));
  const frontParagraphs = paragraphs.filter((paragraph) => !leadingHeadings.includes(paragraph));

  const frontMatter = readFrontMatter(frontParagraphs.map((paragraph) => paragraph.text));
  const notes = [...frontParagraphs.flatMap((paragraph) => paragraph.notes), ...frontMatter.notes];
  return { frontMatter: { ...frontMatter, notes }, leadingHeadings };
}
