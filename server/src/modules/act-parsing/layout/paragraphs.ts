import { isEditorialNote } from './footnotes.js';
import {
  ACT_NUMBER,
  AS_OF_DATE,
  DIVISION_HEADING,
  LONG_TITLE,
  SCHEDULE_HEADING,
  STATE_AMENDMENT_HEADING,
  STATE_ATTRIBUTION,
} from './line-patterns.js';
import { extractMarkers, joinDetachedMarkers, removeUnpairedBrackets } from './markers.js';
import { continuesTableRow, formatTableRow, isTableRow } from './tables.js';
import type { Paragraph, SourceLine } from './types.js';
import { cleanText, isUpperCase, joinLines } from './typography.js';

const CLAUSE_LABEL = String.raw`\((?:\d{1,3}-?[A-Z]{0,3}|[a-z]{1,3}|[ivxl]+[a-z]?|[A-Z]|[IVX]+|[क-ह])\)`;
const KEYWORD = String.raw`(?:Provided|Explanation[s\d]?|Illustrations?|Exceptions?|First(?:ly)?(?=[.,]? ?[—–-])|(?:Second|Third|[A-Z][a-z]+th)ly)\b|परंतु|परन्तु|स्पष्टीकरण`;

export const PROVISION_START = new RegExp(String.raw`^[[“"‘ ]*(?:${CLAUSE_LABEL}|${KEYWORD})`);
export const ILLUSTRATION_HEADING = /^\[?[Il]{3}ustrations?\W*$/;
/** Tells a sentence from a heading. */
export const OPERATIVE_VERB = /\b(?:shall|may|means|is|are|has|was)\b/;
const UNSPACED_LABEL = new RegExp(String.raw`^${CLAUSE_LABEL}(?=[\p{L}"“])`, 'u');
const NUMBERED_ITEM = /^[[“"]*\d+[A-Z]*\. /;
const NUMBERED_HEADING = /^\[?\d.*\. ?[—–]/;
const OMISSION_ROW = /^[[\] ]*\*[*[\] .;]*$/;
const STANDALONE_LINES = [STATE_AMENDMENT_HEADING, ILLUSTRATION_HEADING, OMISSION_ROW, AS_OF_DATE];
const CLAUSE_END = /(?:[.;:—–―।*]|[,:. -]-|[,;]\]? ?\[?(?:or|and))[\]”’"]*$/;
const INCOMPLETE_PHRASE_END = /\b(?:the|an?|(?:sub-)?(?:section|clause|article)s?|Chapter)$/;
const TRAILING_PREPOSITION = /\b(?:of|to|by|in|for|with|such|dated)$/;
const NUMERIC_DATE = /^\d{1,2}[.-]\d{1,2}[.-]\d{4}/;
const HEADING_WORDS = /^(?:[A-Z]\. ?[—–-] ?)?[\p{L} ,]+$/u;
const COMMA_END = /(?<!\)),\]*$/;

/** Where a provision starts in the middle of a line, in text that has lost its line breaks. */
const RUN_ON_BREAK = new RegExp(
  [
    String.raw`(?<=(?<!\b(?:cls?|ss?|sec|No|Rs|etc|Explanation.{0,4}))\.\]?|[;:]\]?|[^.—–-](?:[—–]+|--)|; (?:or|and)) ?(?=\[?(?:${CLAUSE_LABEL}|${KEYWORD}))`,
    String.raw`(?<=[a-z],|[a-z,:] ?-)(?=${CLAUSE_LABEL}[^\s.,;])`,
    String.raw`(?<=\bIllustrations?\.) `,
  ].join('|'),
);

/** Copied text wraps within this range of line lengths. A longer line is a whole paragraph. */
const MIN_WRAPPED_LENGTH = 55;
const MAX_WRAPPED_LENGTH = 160;

function isStandalone({ text }: SourceLine): boolean {
  return (
    STANDALONE_LINES.some((pattern) => pattern.test(text)) ||
    ((ACT_NUMBER.test(text) || SCHEDULE_HEADING.test(text)) && isUpperCase(text))
  );
}

export function startsParagraph(line: SourceLine, previous: SourceLine | undefined): boolean {
  if (!previous || isStandalone(line) || isStandalone(previous)) return true;
  const { text } = line;
  if (STATE_ATTRIBUTION.test(text) || isEditorialNote(text)) return true;

  if (INCOMPLETE_PHRASE_END.test(previous.text) && !NUMBERED_HEADING.test(text)) return false;

  const followsClause = CLAUSE_END.test(previous.text);
  const followsComma = COMMA_END.test(previous.text);
  const followsBreak = line.hasGapAbove || previous.isShort;
  if (PROVISION_START.test(text)) return followsClause || followsComma || followsBreak;
  if (/^\p{Ll}/u.test(text)) {
    if (followsClause || followsComma) return followsBreak;
    const wrapsSubheading = line.isCentered && previous.isCentered && !isUpperCase(previous.text);
    return line.hasGapAbove && previous.isShort && !wrapsSubheading;
  }
  if ([NUMBERED_ITEM, DIVISION_HEADING, LONG_TITLE].some((pattern) => pattern.test(text))) {
    return followsClause || followsBreak;
  }
  if (TRAILING_PREPOSITION.test(previous.text) && !NUMBERED_ITEM.test(previous.text)) return false;
  if (NUMERIC_DATE.test(text) && !previous.isShort) return false;
  const looksLikeHeading = line.isCentered || (line.isShort && HEADING_WORDS.test(text));
  return followsBreak || (followsClause && looksLikeHeading);
}

/** Gives dashes and omission marks one spelling, and puts a provision's label first. */
export function normalizeParagraph(text: string): string {
  const unbracketed = PROVISION_START.test(text) ? text.replace(/^[[ ]+/, '') : text;
  return removeUnpairedBrackets(unbracketed)
    .replace(UNSPACED_LABEL, '$& ')
    .replace(/[—–―─⎯]{2,}|[―─⎯]|(?<!-)--(?!-)/g, '—')
    .replace(/\*(?: ?\*)+/g, '* * *')
    .replace(/(?<=[([]) | (?=[)\],;])/g, '');
}

/** Joins wrapped lines, so that each provision or table row is one paragraph. */
export function buildParagraphs(lines: SourceLine[]): Paragraph[] {
  const groups: [SourceLine, ...SourceLine[]][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const continuesGroup =
      group && isTableRow(group[0])
        ? continuesTableRow(group[0], line)
        : !isTableRow(line) && !startsParagraph(line, group?.at(-1));
    if (group && continuesGroup) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => ({
    text: isTableRow(group[0]) ? formatTableRow(group) : joinLines(group.map((line) => line.text)),
    notes: group.flatMap((line) => line.notes),
    isCentered: group.at(-1)?.isCentered ?? false,
  }));
}

function isHardWrapped(texts: string[]): boolean {
  const wrapCount = texts.filter(
    (text, index) => /\p{L}$/u.test(text) && /^\p{Ll}/u.test(texts[index + 1] ?? ''),
  ).length;
  return wrapCount > texts.length / 20 || texts.every((text) => text.length <= MAX_WRAPPED_LENGTH);
}

/** Infers from blank lines, tabs and line lengths what a PDF shows by position. */
export function convertTextToLines(rawLines: string[]): SourceLine[] {
  const lines = rawLines.map((rawLine) => extractMarkers(cleanText(rawLine)));
  const isWrapped = isHardWrapped(lines.map((line) => line.text));
  return lines
    .map(({ text, markers }, index) => ({
      text,
      markers,
      notes: [],
      hasGapAbove: lines[index - 1]?.text === '' || (rawLines[index]?.startsWith('\t') ?? false),
      isShort: !isWrapped || text.length < MIN_WRAPPED_LENGTH,
      isCentered: false,
    }))
    .filter(({ text }) => text !== '');
}

export function splitRunOnParagraph(text: string): string[] {
  return text.split(RUN_ON_BREAK);
}

/** Splits a table cell or JSON value into paragraphs, whether it is wrapped, run on or neither. */
export function splitTextIntoParagraphs(text: string): string[] {
  return buildParagraphs(convertTextToLines(joinDetachedMarkers(text).split(/\r\n?|\n/))).flatMap(
    (paragraph) => splitRunOnParagraph(paragraph.text),
  );
}

export function formatParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map(normalizeParagraph)
    .filter((text) => /[^\s.]/.test(text))
    .join('\n');
}
