import { isEditorialNote } from '../layout/footnotes.js';
import {
  STATE_AMENDMENT_HEADING,
  STATE_ATTRIBUTION,
  STATE_LABEL,
} from '../layout/line-patterns.js';
import { OPERATIVE_VERB, PROVISION_START, startsParagraph } from '../layout/paragraphs.js';
import { isTableRow } from '../layout/tables.js';
import type { SourceLine } from '../layout/types.js';
import { isUpperCase, joinLines } from '../layout/typography.js';
import { expandNumberRange, getBaseNumber, normalizeSectionNumber } from '../section-number.js';
import { REPEAL_STATEMENT, splitMarkedHeading } from './headings.js';

export interface NumberedText {
  /** More than one if a single stub stands for a range of repealed sections. */
  numbers: [string, ...string[]];
  text: string;
}

/** A numbered line that may open a section. */
export interface SectionOpening extends NumberedText {
  lineIndex: number;
  hasHeading: boolean;
  startsParagraph: boolean;
  /** The line stands in a state amendment, or in text that this act inserts into another. */
  isQuoted: boolean;
}

const NUMBER = String.raw`\d{1,3}(?:[-– ]?[A-Z]{1,4}(?:-[A-Z])?)?`;
const DOTTED_LETTER_NUMBER = String.raw`\d{1,3}\. ?[A-H](?=\. ?[A-Z][a-z]{2})`;
const PREFIX = String.raw`^[[*†.\s]*(?:(?<=\[)\(|(?:Sections?|Article|धारा) )?`;
const NUMBER_RANGE = new RegExp(
  String.raw`${PREFIX}(${NUMBER})\.?(?:, ?${NUMBER}){0,20} ?(?:to|and|&|[-–—,]) ?(${NUMBER})\b\.? ?(?=[x*] ?[x*]|(?<=to \w+\.)$|.*(?:\[|\b(?:Rep\b|[Rr]epealed|[Oo]mitted)))`,
);
const SINGLE_NUMBER = new RegExp(
  String.raw`${PREFIX}(${DOTTED_LETTER_NUMBER}|${NUMBER})\]? ?(?:[.:](?!\d)[. ]*(?:[—–-] ?)?|[—–-] (?=[A-Z]))`,
);
const UNDOTTED_NUMBER = new RegExp(
  String.raw`^[[*\s]*(\d{1,3}(?:-?[A-Z]{1,3})?),? ?(?=\(1\) [A-Z]|[[“]?[A-Z][a-z].*(?:\. ?[—–―-]| [—–] [A-Z(]|\] ?(?:Rep|Omitted)))`,
);

const DASHED_HEADING = /^(\p{Lu}[^:;—–]*?\p{L}) ?(?:[—–]+|--|- ) ?((?:\(1\)|\p{Lu}).*)/u;
const MAX_HEADING_LINE_COUNT = 5;
const INSERTION_FORMULA =
  /\b(?:inserted|substituted|added|insert|substitute)\b.{0,60}(?:namely|[:,] ?[—–-])\W*$/;
const QUOTATION_END = /[.;\]] ?[”’"']+ ?[.;]?$/;

function createNumberList(
  first: string,
  last: string | undefined,
  listedNumbers: string[],
): NumberedText['numbers'] {
  const number = normalizeSectionNumber(first.replace(/[–.]/, '-'));
  const range = last ? expandNumberRange(number, normalizeSectionNumber(last), listedNumbers) : [];
  return [number, ...range.slice(1)];
}

/** Splits "13B. Divorce by consent" or "5 to 8. [Repealed.]" after the numbers. */
export function matchNumberedText(text: string, listedNumbers: string[] = []): NumberedText | null {
  const match = NUMBER_RANGE.exec(text) ?? SINGLE_NUMBER.exec(text) ?? UNDOTTED_NUMBER.exec(text);
  if (!match?.[1]) return null;
  return {
    numbers: createNumberList(match[1], match[2], listedNumbers),
    text: text.slice(match[0].length),
  };
}

/** Joins the line at `index` with those that its heading may wrap onto. */
function readOpeningText(firstText: string, lines: SourceLine[], index: number): string {
  const followingTexts = lines
    .slice(index + 1, index + MAX_HEADING_LINE_COUNT)
    .map((line) => line.text);
  const endIndex = followingTexts.findIndex(
    (text) => PROVISION_START.test(text) || SINGLE_NUMBER.test(text),
  );
  return joinLines([firstText, ...followingTexts.slice(0, endIndex < 0 ? undefined : endIndex)]);
}

/** State publishers often leave out the full stop before the dash: "Tolls – A toll shall be paid." */
function hasDashedHeading(text: string): boolean {
  const [, heading = '', sentence = ''] = DASHED_HEADING.exec(text) ?? [];
  return !OPERATIVE_VERB.test(heading) && OPERATIVE_VERB.test(sentence);
}

/** Web pages and state publishers set the heading on a line of its own, with no dash. */
function isHeadingLine(text: string, line: SourceLine, next: SourceLine | undefined): boolean {
  const isPhrase =
    /^\[? ?[“"]?\p{Lu}.*[^,;:]$/u.test(text) && !OPERATIVE_VERB.test(text) && !isTableRow(line);
  if (!isPhrase || !next || isTableRow(next) || !startsParagraph(next, line)) return false;
  if (PROVISION_START.test(next.text)) return next.text.startsWith('(1)');
  return (
    /^[“"]?\p{Lu}/u.test(next.text) &&
    !isUpperCase(next.text) &&
    (OPERATIVE_VERB.test(next.text) || !next.isShort)
  );
}

function opensStateAmendment(line: SourceLine, previous: SourceLine | undefined): boolean {
  if (STATE_AMENDMENT_HEADING.test(line.text)) return true;
  return line.isShort && startsParagraph(line, previous) && STATE_LABEL.test(line.text);
}

function opensQuotation(line: SourceLine, previous: SourceLine | undefined): boolean {
  return (
    /[:—–-]$/.test(line.text) && INSERTION_FORMULA.test(`${previous?.text ?? ''} ${line.text}`)
  );
}

function readOpening(
  lines: SourceLine[],
  lineIndex: number,
  listedNumbers: string[],
): Omit<SectionOpening, 'isQuoted'> | null {
  const line = lines[lineIndex];
  const numbered = line && matchNumberedText(line.text, listedNumbers);
  if (!numbered) return null;
  // "6. Omitted by Act 53 of 1952" may be a footnote or a stub; the numbering decides.
  const isFootnote = isEditorialNote(line.text);
  if (isFootnote && !REPEAL_STATEMENT.test(numbered.text)) return null;

  const text = readOpeningText(numbered.text, lines, lineIndex);
  const hasHeading =
    !!line.marginHeading ||
    (!/^[(\p{Ll}]/u.test(text) && !!splitMarkedHeading(text)) ||
    hasDashedHeading(text) ||
    isHeadingLine(numbered.text, line, lines[lineIndex + 1]);
  return {
    numbers: numbered.numbers,
    text,
    lineIndex,
    hasHeading: hasHeading && !isFootnote,
    startsParagraph: startsParagraph(line, lines[lineIndex - 1]),
  };
}

/** Lists every numbered line, with the evidence for and against its opening a section. */
export function listOpenings(lines: SourceLine[], listedNumbers: string[] = []): SectionOpening[] {
  const openings: SectionOpening[] = [];
  let isQuoted = false;
  let lastOwnNumber = 0;
  let stateAmendedNumber = 0;

  for (const [lineIndex, line] of lines.entries()) {
    const opening = readOpening(lines, lineIndex, listedNumbers);
    if (opening) {
      // The closing quotation mark is often missing, so the act's next number also ends a quotation.
      const isNextNumber =
        opening.startsParagraph && opening.numbers[0] === String(lastOwnNumber + 1);
      // A state's act has sections of its own, which stand outside its quotation marks.
      const isStateSection =
        stateAmendedNumber === lastOwnNumber && getBaseNumber(opening.numbers[0]) < lastOwnNumber;
      if (isNextNumber) isQuoted = false;
      else if (isStateSection) isQuoted = true;
      if (isNextNumber || (opening.hasHeading && !isQuoted))
        lastOwnNumber = getBaseNumber(opening.numbers.at(-1) ?? '');
      openings.push({ ...opening, isQuoted });
    }
    const isStateHeading = opensStateAmendment(line, lines[lineIndex - 1]);
    if (isStateHeading) stateAmendedNumber = lastOwnNumber;
    if (isStateHeading || opensQuotation(line, lines[lineIndex - 1])) isQuoted = true;
    else if (STATE_ATTRIBUTION.test(line.text) || QUOTATION_END.test(line.text)) isQuoted = false;
  }
  return openings;
}
