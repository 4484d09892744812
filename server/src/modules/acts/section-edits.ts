import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createFieldError } from '../../lib/api-error.js';
import { normalizeLine } from '../../lib/text.js';
import { compareSectionNumbers, normalizeSectionNumber } from '../act-parsing/section-number.js';
import {
  changeChapter,
  chooseNewSectionChapter,
  findAdjacentChapter,
  normalizeChapter,
} from './chapter-edits.js';
import type { EditorSection, NewSection, SectionChanges } from './editor-schemas.js';
import { actMessages } from './messages.js';
import { createSectionNotFoundError } from './queries.js';
import type { SectionNotice } from './schemas.js';

/** The result of an edit to a list of sections, which is an act's own or a pending edition's. */
export interface SectionEdit {
  sections: EditorSection[];
  /** The section that was added, changed or removed. */
  section: EditorSection;
}

type SectionNotes = Pick<EditorSection, 'amendmentNotes' | 'stateAmendments'>;

function normalizeParagraphs(text: string): string {
  return text
    .split(/[\r\n]/)
    .map(normalizeLine)
    .filter(Boolean)
    .join('\n');
}

/** Compares what the law says. Spacing and the style of apostrophes do not count. */
export function hasSameWording(first: EditorSection, second: EditorSection): boolean {
  const getWording = ({ number, heading, text, isRepealed }: EditorSection): string =>
    normalizeParagraphs(
      [normalizeSectionNumber(number), isRepealed, `${heading}.`, text].join('\n'),
    );
  return getWording(first) === getWording(second);
}

function normalizeNotes({ amendmentNotes, stateAmendments }: SectionNotes): SectionNotes {
  return {
    amendmentNotes: normalizeParagraphs(amendmentNotes.join('\n')).split('\n').filter(Boolean),
    stateAmendments: stateAmendments
      .map(({ state, text }) => ({ state: normalizeLine(state), text: normalizeParagraphs(text) }))
      .filter(({ text }) => text !== ''),
  };
}

export function hasSameNotes(first: SectionNotes, second: SectionNotes): boolean {
  return isDeepStrictEqual(normalizeNotes(first), normalizeNotes(second));
}

/** Compares all that an editor can correct and an import can replace. */
export function hasSameContent(first: EditorSection, second: EditorSection): boolean {
  return (
    hasSameWording(first, second) &&
    hasSameNotes(first, second) &&
    isDeepStrictEqual(normalizeChapter(first.chapter), normalizeChapter(second.chapter))
  );
}

export function getSection(sections: EditorSection[], sectionId: string): EditorSection {
  const section = sections.find(({ id }) => id === sectionId);
  if (!section) throw createSectionNotFoundError();
  return section;
}

function validateNumber(number: string, otherSections: EditorSection[]): string {
  const numberKey = normalizeSectionNumber(number);
  if (!/[\p{L}\p{N}]/u.test(numberKey))
    throw createFieldError('number', actMessages.numberRequired);
  if (otherSections.some((section) => normalizeSectionNumber(section.number) === numberKey)) {
    throw createFieldError('number', actMessages.duplicateSection(numberKey));
  }
  return numberKey;
}

function normalizeNotice(notice: SectionNotice | null): SectionNotice | null {
  if (!notice) return null;
  const text = normalizeLine(notice.text);
  if (!text) throw createFieldError('notice.text', actMessages.noticeTextRequired);
  return { kind: notice.kind, text };
}

function findInsertionIndex(sections: EditorSection[], number: string): number {
  return sections.findLastIndex((section) => compareSectionNumbers(section.number, number) < 0) + 1;
}

/** Inserts the section in number order. It joins an adjacent chapter unless given another. */
export function addSection(sections: EditorSection[], input: NewSection): SectionEdit {
  const number = validateNumber(input.number, sections);
  const index = findInsertionIndex(sections, number);
  const previous = sections[index - 1];
  const { isRepealed = false, notice = null, amendmentNotes = [], stateAmendments = [] } = input;
  const chapter = chooseNewSectionChapter(sections, index, input.chapter ?? null);
  const section = {
    id: randomUUID(),
    number,
    heading: normalizeLine(input.heading),
    text: normalizeParagraphs(input.text),
    chapter,
    subheading: chapter?.label === previous?.chapter?.label ? (previous?.subheading ?? null) : null,
    isRepealed,
    ...normalizeNotes({ amendmentNotes, stateAmendments }),
    notice: normalizeNotice(notice),
    isCorrected: true,
  };
  return { sections: sections.toSpliced(index, 0, section), section };
}

export function changeSection(
  sections: EditorSection[],
  sectionId: string,
  { chapter, ...changes }: SectionChanges,
): SectionEdit {
  const stored = getSection(sections, sectionId);
  const { sections: others, section: current } = removeSection(
    chapter === undefined ? sections : changeChapter(sections, stored, chapter),
    sectionId,
  );
  const merged = { ...current, ...changes };
  const isRenumbered =
    normalizeSectionNumber(merged.number) !== normalizeSectionNumber(current.number);
  const isReworded = !hasSameWording(current, merged);
  const number = isRenumbered ? validateNumber(merged.number, others) : current.number;
  const storedIndex = sections.indexOf(stored);
  const index = isRenumbered ? findInsertionIndex(others, number) : storedIndex;
  const section = {
    ...current,
    ...(!hasSameNotes(current, merged) && normalizeNotes(merged)),
    number,
    heading: isReworded ? normalizeLine(merged.heading) : current.heading,
    text: isReworded ? normalizeParagraphs(merged.text) : current.text,
    chapter:
      index === storedIndex ? current.chapter : findAdjacentChapter(others, index, current.chapter),
    isRepealed: merged.isRepealed,
    notice: normalizeNotice(merged.notice),
    isCorrected: current.isCorrected || !hasSameContent(stored, merged),
  };
  return { sections: others.toSpliced(index, 0, section), section };
}

export function removeSection(sections: EditorSection[], sectionId: string): SectionEdit {
  const section = getSection(sections, sectionId);
  return { sections: sections.filter((other) => other !== section), section };
}
