import type { ActDraft } from '../draft.js';
import {
  ACT_NUMBER,
  isScheduleHeading,
  ORDER_HEADING,
  SCHEDULE_HEADING,
  STATEMENT_HEADING,
} from '../layout/line-patterns.js';
import { buildParagraphs, formatParagraphs, startsParagraph } from '../layout/paragraphs.js';
import type { SourceLine } from '../layout/types.js';
import { isUpperCase } from '../layout/typography.js';
import type { ParsedSchedule } from '../schemas.js';
import { formatTitle } from './divisions.js';

export type BackMatter = Pick<ActDraft, 'schedules' | 'statementOfObjects' | 'notes'>;

export const RULES_TITLE = /^[A-Z][^a-z]* (?:RULES|REGULATIONS),? ?\d{4}\W*$/;

const NOTIFICATION_HEADING = /^NOTIFICATIONS?\W*[IVX]*$/;
const PRESS_IMPRINT = /^(?:UPLOADED|PRINTED) ?BY ?THE .*PRESS/;
const MAX_IMPRINT_LINE_COUNT = 15;
const SIGNATORY_NAME = /^(?:Dr\. )?[A-Z. ]{5,40},$/;
const SIGNATORY_OFFICE = /\b(?:Secretary|Secy\.|Counsel) to (?:the )?Gov/;

/** True at a schedule, the Statement of Objects, the signature, or an appended act or rules. */
export function startsBackMatter(lines: SourceLine[], index: number): boolean {
  const line = lines[index];
  if (!line) return false;
  if (SIGNATORY_NAME.test(line.text) && SIGNATORY_OFFICE.test(lines[index + 1]?.text ?? ''))
    return true;
  if (RULES_TITLE.test(line.text) || NOTIFICATION_HEADING.test(line.text)) return true;
  if (ACT_NUMBER.test(line.text) && isUpperCase(line.text)) return true;
  if (!isScheduleHeading(line.text) && !STATEMENT_HEADING.test(line.text)) return false;
  const title = SCHEDULE_HEADING.exec(line.text)?.[1] ?? line.text;
  return isUpperCase(title) || line.isCentered || startsParagraph(line, lines[index - 1]);
}

/** The Gazette closes with the press's imprint and the stamp of its digital signature. */
function removeImprint(lines: SourceLine[]): SourceLine[] {
  const index = lines.findIndex((line) => PRESS_IMPRINT.test(line.text));
  return index >= 0 && lines.length - index <= MAX_IMPRINT_LINE_COUNT
    ? lines.slice(0, index)
    : lines;
}

function listBlockStarts(lines: SourceLine[]): number[] {
  const starts: number[] = [];
  let heading = '';
  for (const [index, { text }] of lines.entries()) {
    // A long schedule may repeat its title on each page.
    if (text === heading || !startsBackMatter(lines, index)) continue;
    // The forms in an appendix have schedules of their own.
    if (/^\W*appendix/i.test(heading) && /^(?:the )?schedule\W*$/i.test(text)) continue;
    starts.push(index);
    heading = text;
  }
  return starts;
}

/** Reads the paragraphs below a block's heading line, and the notes of the whole block. */
function readBlock(lines: SourceLine[]): { texts: string[]; notes: string[] } {
  return {
    texts: buildParagraphs(lines.slice(1)).map((paragraph) => paragraph.text),
    notes: [...new Set(lines.flatMap((line) => line.notes))],
  };
}

/** A schedule of rules of court runs to hundreds of pages, so each of its Orders stands alone. */
function readSchedule(lines: SourceLine[]): ParsedSchedule[] {
  const [, title = '', remainder = ''] = SCHEDULE_HEADING.exec(lines[0]?.text ?? '') ?? [];
  const starts = lines.flatMap(({ text }, index) =>
    index === 0 || ORDER_HEADING.test(text) ? [index] : [],
  );
  return starts
    .map((start, position) => {
      const order = ORDER_HEADING.exec(lines[start]?.text ?? '')?.[1]?.replace(/[- ]/, '');
      const { texts, notes } = readBlock(lines.slice(start, starts[position + 1]));
      return {
        title: formatTitle(title) + (order ? `, Order ${order}` : ''),
        text: formatParagraphs(order ? texts : [remainder, ...texts]),
        amendmentNotes: notes,
      };
    })
    .filter(({ text, amendmentNotes }) => starts.length === 1 || text || amendmentNotes.length > 0);
}

/** Reads the lines below the last section. */
export function readBackMatter(lines: SourceLine[]): BackMatter {
  const backMatter: BackMatter = { schedules: [], statementOfObjects: null, notes: [] };
  const starts = listBlockStarts(lines);

  for (const [position, start] of starts.entries()) {
    const blockLines = removeImprint(lines.slice(start, starts[position + 1]));
    const heading = blockLines[0]?.text ?? '';
    if (SCHEDULE_HEADING.test(heading)) {
      backMatter.schedules.push(...readSchedule(blockLines));
      continue;
    }
    const { texts, notes } = readBlock(blockLines);
    if (STATEMENT_HEADING.test(heading) && backMatter.statementOfObjects === null) {
      backMatter.statementOfObjects = formatParagraphs(texts);
      backMatter.notes.push(...notes);
    } else {
      backMatter.notes.push(formatParagraphs([heading, ...texts]), ...notes);
    }
  }
  // A bare "SCHEDULES" only introduces the schedules below it.
  return {
    ...backMatter,
    schedules: backMatter.schedules.filter(
      ({ title, text }) => title !== 'Schedules' || text !== '',
    ),
  };
}
