import { toNumberKey } from './find-citations.ts';
import { findCitedParagraph } from './paragraph-labels.ts';
import { readOrderKey, readScheduleKey, type ScheduleCitation } from './schedule-citation.ts';

export interface ScheduleText {
  title: string;
  text: string;
}

/** A whole schedule, or one numbered rule, article or paragraph of it. */
export interface SchedulePart {
  /** The number with any sub-rule: "11(d)". Empty for a whole schedule. */
  provision: string;
  heading: string;
  /** The text after the heading. */
  body: string;
  /** The line of the schedule's text to open. */
  paragraphIndex: number;
  paragraphCount: number;
}

/** Captures the number, and the heading up to its dash or the end of its cell. */
const ENTRY_OPENING =
  /^[["“']*(\d{1,3}(?:[- ]?[A-Z]{1,2})?)\.\]?[ —](.*?)(?:— ?|\. ?– ?|\.\] | \| |$)/;
/** "Interlocutory orders", between two rules, belongs to neither. */
const CROSS_HEADING = /^\[?[A-Z][^.:;|\d]*$/;
/** Without the lookbehind, the dot leaders of a form take quadratic time. */
const TRAILING_DOTS = /(?<![. ])[. ]+$/;

export function isCaption(line: string): boolean {
  return /[A-Z]{4}/.test(line) && !/[a-z|]/.test(line);
}

/** Lists the numbered rules, articles or paragraphs of a schedule's `text`. */
export function listScheduleEntries(text: string): SchedulePart[] {
  const lines = text.split('\n');
  const boundaries = lines.flatMap((line, index) =>
    ENTRY_OPENING.test(line) || isCaption(line) ? [index] : [],
  );
  return boundaries.flatMap((paragraphIndex, boundaryIndex) => {
    const [firstLine = '', ...otherLines] = lines.slice(
      paragraphIndex,
      boundaries[boundaryIndex + 1],
    );
    const [opening, number = '', heading = ''] = ENTRY_OPENING.exec(firstLine) ?? [];
    if (!opening) return [];
    if (CROSS_HEADING.test(otherLines.at(-1) ?? '')) otherLines.pop();
    return {
      provision: toNumberKey(number),
      heading: heading.replace(/[[\]]/g, '').replace(TRAILING_DOTS, ''),
      body: [firstLine.slice(opening.length), ...otherLines].join('\n'),
      paragraphIndex,
      paragraphCount: otherLines.length + 1,
    };
  });
}

export function findEntryAt(entries: SchedulePart[], lineIndex: number): SchedulePart | undefined {
  return entries.find(
    ({ paragraphIndex, paragraphCount }) =>
      lineIndex >= paragraphIndex && lineIndex < paragraphIndex + paragraphCount,
  );
}

/** A printed schedule or Order has its subject below its title, in capitals. */
export function describeSchedule({ title, text }: ScheduleText): SchedulePart {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const hasSubject = isCaption(firstLine);
  return {
    provision: '',
    heading: hasSubject ? `${title}: ${firstLine}` : title,
    body: hasSubject ? text.slice(firstLine.length) : text,
    paragraphIndex: 0,
    paragraphCount: otherLines.length + 1,
  };
}

/** Rules are only in Orders, and articles only in other schedules. */
export function citesTitle(citation: ScheduleCitation, title: string): boolean {
  const orderKey = readOrderKey(title);
  if (citation.orderKey) return citation.orderKey === orderKey;
  if (citation.scheduleKey) return citation.scheduleKey === readScheduleKey(title);
  return citation.unitName === 'rule' ? orderKey !== null : !orderKey && /schedule/i.test(title);
}

/** Returns the cited parts of a schedule whose title `citesTitle` accepts. */
export function findCitedParts(citation: ScheduleCitation, schedule: ScheduleText): SchedulePart[] {
  if (citation.provisions.length === 0) return [describeSchedule(schedule)];
  const entries = listScheduleEntries(schedule.text);
  return citation.provisions.flatMap(({ numberKey, subsection }) =>
    entries
      .filter(({ provision }) => provision === numberKey)
      .map((entry) => ({
        ...entry,
        provision: numberKey + subsection,
        paragraphIndex: entry.paragraphIndex + (findCitedParagraph(entry.body, subsection) ?? 0),
      })),
  );
}

/** Shows the cells of table rows as running text. The length of `text` does not change. */
export function joinTableCells(text: string): string {
  return text.replaceAll('|', '·');
}
