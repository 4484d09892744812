import type { ActDraft } from '../draft.js';
import {
  ACT_NUMBER,
  isScheduleHeading,
  SCHEDULE_HEADING,
  STATEMENT_HEADING,
} from '../layout/landmarks.js';
import { buildParagraphs, formatParagraphs, startsParagraph } from '../layout/paragraphs.js';
import type { SourceLine } from '../layout/types.js';
import { isUpperCase } from '../layout/typography.js';
import { formatTitle } from './divisions.js';

export type BackMatter = Pick<ActDraft, 'schedules' | 'statementOfObjects' | 'notes'>;

export const RULES_TITLE = /^THE [^a-z]* (?:RULES|REGULATIONS),? ?\d{4}\W*$/;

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

/** Reads the lines below the last section. */
export function readBackMatter(lines: SourceLine[]): BackMatter {
  const backMatter: BackMatter = { schedules: [], statementOfObjects: null, notes: [] };
  const starts = [...lines.keys()]
    .filter((index) => startsBackMatter(lines, index))
    // A long schedule may repeat its title on each page.
    .filter((start, position, all) => lines[start]?.text !== lines[all[position - 1] ?? -1]?.text);

  for (const [position, start] of starts.entries()) {
    const blockLines = removeImprint(lines.slice(start, starts[position + 1]));
    const heading = blockLines[0]?.text ?? '';
    const texts = buildParagraphs(blockLines.slice(1)).map((paragraph) => paragraph.text);
    const notes = [...new Set(blockLines.flatMap((line) => line.notes))];
    const [, title, remainder = ''] = SCHEDULE_HEADING.exec(heading) ?? [];
    if (title) {
      backMatter.schedules.push({
        title: formatTitle(title),
        text: formatParagraphs([remainder, ...texts]),
        amendmentNotes: notes,
      });
    } else if (STATEMENT_HEADING.test(heading) && backMatter.statementOfObjects === null) {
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
