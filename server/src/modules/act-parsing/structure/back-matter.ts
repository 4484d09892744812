import type { ActDraft } from '../draft.js';
import { isScheduleHeading, SCHEDULE_HEADING, STATEMENT_HEADING } from '../layout/landmarks.js';
import { buildParagraphs, formatParagraphs, startsParagraph } from '../layout/paragraphs.js';
import type { SourceLine } from '../layout/types.js';
import { isUpperCase } from '../layout/typography.js';
import { formatTitle } from './divisions.js';

export type BackMatter = Pick<ActDraft, 'schedules' | 'statementOfObjects' | 'notes'>;

const SIGNATORY_NAME = /^(?:Dr\. )?[A-Z. ]{5,40},$/;
const SIGNATORY_OFFICE = /\b(?:Secretary|Secy\.|Counsel) to (?:the )?Gov/;

/** True at a schedule, the Statement of Objects and Reasons, or the Gazette's closing signature. */
export function startsBackMatter(lines: SourceLine[], index: number): boolean {
  const line = lines[index];
  if (!line) return false;
  if (SIGNATORY_NAME.test(line.text) && SIGNATORY_OFFICE.test(lines[index + 1]?.text ?? ''))
    return true;
  if (!isScheduleHeading(line.text) && !STATEMENT_HEADING.test(line.text)) return false;
  return isUpperCase(line.text) || line.isCentered || startsParagraph(line, lines[index - 1]);
}

/** Reads the lines below the last section. */
export function readBackMatter(lines: SourceLine[]): BackMatter {
  const backMatter: BackMatter = { schedules: [], statementOfObjects: null, notes: [] };
  const starts = [...lines.keys()].filter((index) => startsBackMatter(lines, index));

  for (const [position, start] of starts.entries()) {
    const blockLines = lines.slice(start, starts[position + 1]);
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
  return backMatter;
}
