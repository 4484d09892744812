import { toNumberKey, type Provision } from './find-citations.ts';
import { findListParts } from './legislative-lists.ts';
import { isWithinProvision } from './provisions.ts';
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
/** The same for a table row that starts with a section's number: "318(4) | Cheating". */
const ROW_OPENING = /^(\d{1,3}[A-Z]?(?: ?\(\w+\))*) \| ([A-Z].*?)(?: \| |$)/;
/** The acts whose schedules are cited by article. */
const ACTS_WITH_ARTICLES = /Limitation Act|Stamp Act|Court.fees/i;
/** The title of an Order's second version, within the text of the first. */
const COMMERCIAL_ORDER_TITLE = /^\W*Order [IVXL]+\b.*Commercial/im;
/** "Interlocutory orders", between two rules, belongs to neither. */
const CROSS_HEADING = /^\[?[A-Z][^.:;|\d]*$/;
/** Without the lookbehind, the dot leaders of a form take quadratic time. */
const TRAILING_DOTS = /(?<![. ])[. ]+$/;

export function isCaption(line: string): boolean {
  return /[A-Z]{4}/.test(line) && !/[a-z|]/.test(line);
}

export function hasScheduleArticles(actTitle: string): boolean {
  return ACTS_WITH_ARTICLES.test(actTitle);
}

function matchEntryOpening(line: string): RegExpExecArray | null {
  return ENTRY_OPENING.exec(line) ?? ROW_OPENING.exec(line);
}

/** Lists the numbered rules, articles or paragraphs of a schedule's `text`. */
export function listScheduleEntries(text: string): SchedulePart[] {
  const lines = text.split('\n');
  const boundaries = lines.flatMap((line, index) =>
    matchEntryOpening(line) || isCaption(line) ? [index] : [],
  );
  return boundaries.flatMap((paragraphIndex, boundaryIndex) => {
    const [firstLine = '', ...otherLines] = lines.slice(
      paragraphIndex,
      boundaries[boundaryIndex + 1],
    );
    const [opening, number = '', heading = ''] = matchEntryOpening(firstLine) ?? [];
    if (!opening) return [];
    if (CROSS_HEADING.test(otherLines.at(-1) ?? '')) otherLines.pop();
    return {
      provision: toNumberKey(number).replace(/\(.*/, (labels) => labels.toLowerCase()),
      heading: heading
        .replace(/[[\]]/g, '')
        .replace(/\. Explanation\.?$/, '')
        .replace(TRAILING_DOTS, ''),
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

function findCitedEntries(
  entries: SchedulePart[],
  { numberKey, subsection }: Provision,
): SchedulePart[] {
  const provision = numberKey + subsection;
  const rows = entries.filter((entry) => isWithinProvision(entry.provision, provision));
  if (rows.length > 0) return rows;
  return entries
    .filter((entry) => entry.provision === numberKey)
    .map((entry) => ({
      ...entry,
      provision,
      paragraphIndex: entry.paragraphIndex + (findCitedParagraph(entry.body, subsection) ?? 0),
    }));
}

/** Distinguishes the two rules that Order XI has for each number. */
function markCommercialRule(part: SchedulePart, text: string): SchedulePart {
  const precedingText = text.split('\n', part.paragraphIndex).join('\n');
  return COMMERCIAL_ORDER_TITLE.test(precedingText)
    ? { ...part, heading: `${part.heading} (commercial disputes)` }
    : part;
}

/** Returns the cited parts of a schedule whose title `citesTitle` accepts. */
export function findCitedParts(citation: ScheduleCitation, schedule: ScheduleText): SchedulePart[] {
  if (citation.legislativeList) return findListParts(citation.legislativeList, schedule.text);
  if (citation.provisions.length === 0) return [describeSchedule(schedule)];
  const entries = listScheduleEntries(schedule.text);
  return citation.provisions
    .flatMap((provision) => findCitedEntries(entries, provision))
    .map((part) => markCommercialRule(part, schedule.text));
}

/** Shows the cells of table rows as running text. The length of `text` does not change. */
export function joinTableCells(text: string): string {
  return text.replaceAll('|', '·');
}
