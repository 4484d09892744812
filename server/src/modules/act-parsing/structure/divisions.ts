import { isEditorialNote, matchFootnoteStart } from '../layout/footnotes.js';
import {
  DIVISION_HEADING,
  STATE_AMENDMENT_HEADING,
  STATE_ATTRIBUTION,
} from '../layout/line-patterns.js';
import {
  ILLUSTRATION_HEADING,
  OPERATIVE_VERB,
  PROVISION_START,
  normalizeParagraph,
} from '../layout/paragraphs.js';
import { CELL_SEPARATOR } from '../layout/tables.js';
import type { Paragraph } from '../layout/types.js';
import { convertToTitleCase, getComparisonKey, isUpperCase } from '../layout/typography.js';
import type { ParsedChapter } from '../schemas.js';
import { normalizeHeading } from './headings.js';

export interface Division {
  /** "Chapter" or "Part". */
  kind: string;
  number: string;
  title: string;
}

/** Where in the act's outline a section stands. */
export interface Outline {
  /** The enclosing divisions, outermost first. */
  divisions: Division[];
  subheading: string | null;
}

export const EMPTY_OUTLINE: Outline = { divisions: [], subheading: null };

const MAX_SUBHEADING_LENGTH = 200;
const MAX_TITLE_PARAGRAPH_COUNT = 5;
const REPEAL_NOTE = /\b(?:Rep\.|Repealed|Omitted),? ?(?:by|ibid).*/is;
const LETTERED_SUBHEADING = /^\(\w\) [A-Z][\w ,-]+$/;
const SPACED_CAPITALS = /^[A-Z](?: [A-Z]){2,}$/;
const CLOSING_PUNCTUATION = /[.;:,—–*।-][\])”’"\s]*$/;

function isProvision({ text }: Paragraph): boolean {
  return (
    [PROVISION_START, STATE_ATTRIBUTION, STATE_AMENDMENT_HEADING].some((pattern) =>
      pattern.test(text),
    ) || text.includes(CELL_SEPARATOR)
  );
}

function isSubheading(paragraph: Paragraph, above: Paragraph, contentsKeys: Set<string>): boolean {
  const { text, isCentered } = paragraph;
  if (
    text.length > MAX_SUBHEADING_LENGTH ||
    !/(?:\p{L} ?){3}/u.test(text) ||
    ILLUSTRATION_HEADING.test(above.text)
  )
    return false;
  if (contentsKeys.has(getComparisonKey(text)) && !/^\p{Ll}/u.test(text)) return true;
  if (isCentered && LETTERED_SUBHEADING.test(text) && above.text.endsWith('.')) return true;
  if (
    isProvision(paragraph) ||
    !/^\[?\p{Lu}/u.test(text) ||
    /\d{4}|[:—–,-]$/.test(text) ||
    /[:—–,-]$/.test(above.text)
  )
    return false;
  if (!CLOSING_PUNCTUATION.test(text))
    return isCentered || (CLOSING_PUNCTUATION.test(above.text) && !OPERATIVE_VERB.test(text));
  return (isCentered || isUpperCase(text)) && !OPERATIVE_VERB.test(text);
}

/**
 * Returns the index at which the headings for the next section begin, among the paragraphs that
 * follow a section's number. `contentsKeys` holds the Arrangement's lines, which repeat them.
 */
export function findTrailingHeadings(paragraphs: Paragraph[], contentsKeys: Set<string>): number {
  let start = paragraphs.length;
  for (let index = start - 1; index > 0 && start - index <= MAX_TITLE_PARAGRAPH_COUNT; index -= 1) {
    const [above, paragraph] = [paragraphs[index - 1], paragraphs[index]];
    if (!above || !paragraph) break;
    const isAboveDivision = DIVISION_HEADING.test(paragraphs[start]?.text ?? '');
    if (DIVISION_HEADING.test(paragraph.text)) start = index;
    else if (
      index === start - 1 &&
      !isAboveDivision &&
      isSubheading(paragraph, above, contentsKeys)
    )
      start = index;
    else if (isProvision(paragraph) && !paragraph.isCentered && !isUpperCase(paragraph.text)) break;
  }
  return start;
}

export function formatTitle(text: string): string {
  const title = normalizeParagraph(normalizeHeading(text));
  return convertToTitleCase(SPACED_CAPITALS.test(title) ? title.replaceAll(' ', '') : title);
}

/** A division replaces the open one of its kind, with everything inside that one. */
export function enterDivision({ divisions }: Outline, division: Division): Outline {
  const depth = divisions.findIndex(({ kind }) => kind === division.kind);
  return {
    divisions: [...divisions.slice(0, depth < 0 ? undefined : depth), division],
    subheading: null,
  };
}

/** Applies the headings between two sections. A repealed chapter's stub is returned as a note. */
export function applyHeadings(
  outline: Outline,
  paragraphs: Paragraph[],
): { outline: Outline; notes: string[] } {
  const notes = paragraphs.flatMap((paragraph) => paragraph.notes);
  const groups: string[][] = [];
  for (const { text } of paragraphs) {
    if (groups.length === 0 || DIVISION_HEADING.test(text)) groups.push([]);
    if (isEditorialNote(text)) notes.push(matchFootnoteStart(text)?.text ?? text);
    else groups.at(-1)?.push(text);
  }

  let current = outline;
  for (const groupTexts of groups) {
    if (REPEAL_NOTE.test(groupTexts.join(' ')))
      notes.push(normalizeParagraph(groupTexts.join(' ')));
    const group = groupTexts.join('\n').replace(REPEAL_NOTE, '').split('\n').filter(Boolean);
    const [, kind, number = '', inlineTitle] = DIVISION_HEADING.exec(group[0] ?? '') ?? [];
    const texts = kind ? [...(inlineTitle ? [inlineTitle] : []), ...group.slice(1)] : group;
    if (kind) {
      // A title in capitals may wrap; a subheading below it is in lower case or has a letter of its own.
      const titleEnd = texts.findIndex(
        (text, index) => index > 0 && (!isUpperCase(text) || /^\W*\w[.)]/.test(text)),
      );
      const title = formatTitle(texts.splice(0, titleEnd < 0 ? texts.length : titleEnd).join(' '));
      current = enterDivision(current, {
        kind: convertToTitleCase(kind),
        number: number.replace(/[- ]/, ''),
        title,
      });
    }
    if (texts.length > 0) current = { ...current, subheading: formatTitle(texts.join(' ')) };
  }
  return { outline: current, notes };
}

/** Names a chapter with its part ("Part II, Chapter I"), since chapter numbers may restart in each. */
export function formatChapter({ divisions }: Outline): ParsedChapter | null {
  if (divisions.length === 0) return null;
  return {
    label: divisions.map(({ kind, number }) => `${kind} ${number}`.trim()).join(', '),
    title: divisions
      .map(({ title }) => title)
      .filter(Boolean)
      .join(': '),
  };
}
