import { readScheduleCitation } from '../../server/src/shared/schedule-citation';
import { normalizeCitation } from '../../server/src/shared/text-normalization';
import type { CitedPart } from '../services/acts/citedSchedules';
import type { ActOutline, SectionEntry } from '../services/acts/types';
import { convertDevanagariDigits } from './convertDevanagariDigits';
import { formatSchedulePart } from './formatCitation';
import { createWordTest, splitWords } from './wordMatching';

export type Chapter = ActOutline['chapters'][number];

export type ContentsEntry =
  | { kind: 'chapter'; key: string; chapter: Chapter; range: string; isExpanded: boolean }
  | { kind: 'section'; key: string; section: SectionEntry }
  | {
      kind: 'schedule';
      key: string;
      title: string;
      subtitle?: string;
      scheduleIndex: number;
      paragraphIndex?: number;
    };

export function findChapter({ chapters }: ActOutline, sectionIndex: number): Chapter | undefined {
  return chapters.find(
    ({ firstSectionIndex, sectionCount }) =>
      sectionIndex >= firstSectionIndex && sectionIndex < firstSectionIndex + sectionCount,
  );
}

export function getScheduleKey(scheduleIndex: number): string {
  return `schedule-${scheduleIndex}`;
}

function createScheduleEntry(
  title: string,
  scheduleIndex: number,
): ContentsEntry & { kind: 'schedule' } {
  return { kind: 'schedule', key: getScheduleKey(scheduleIndex), title, scheduleIndex };
}

export function createCitedEntry({ act }: ActOutline, part: CitedPart): ContentsEntry {
  const { provision, heading, scheduleTitle, scheduleIndex, paragraphIndex } = part;
  const entry = createScheduleEntry(heading, scheduleIndex);
  if (!provision) return entry;
  const subtitle = formatSchedulePart(act.name, scheduleTitle, provision);
  return { ...entry, key: `${entry.key}-${paragraphIndex}`, subtitle, paragraphIndex };
}

function createSectionEntry(section: SectionEntry): ContentsEntry {
  return { kind: 'section', key: section.id, section };
}

/** Lists chapters, the sections of the expanded ones and of no chapter, and then the schedules. */
export function listContents(
  outline: ActOutline,
  isChapterExpanded: (chapter: Chapter) => boolean,
): ContentsEntry[] {
  const entries: ContentsEntry[] = [];
  for (const [index, section] of outline.sections.entries()) {
    const chapter = findChapter(outline, index);
    const isExpanded = !chapter || isChapterExpanded(chapter);
    if (chapter?.firstSectionIndex === index) {
      const lastNumber = outline.sections[index + chapter.sectionCount - 1]?.number;
      const range = chapter.sectionCount > 1 ? `${section.number}–${lastNumber}` : section.number;
      entries.push({ kind: 'chapter', key: `chapter-${index}`, chapter, range, isExpanded });
    }
    if (isExpanded) entries.push(createSectionEntry(section));
  }
  return [...entries, ...outline.scheduleTitles.map(createScheduleEntry)];
}

/** "s. 498-A(1)" and "498a" give the same key. Text without a number gives an empty one. */
function getNumberKey(text: string): string {
  return splitWords(convertDevanagariDigits(text).replace(/^\D*|\(.*/g, '')).join('');
}

/** The numbers of "Order 39", and of "Article 35" in an act of sections, are not sections. */
function citesSchedule({ act }: ActOutline, text: string): boolean {
  const citation = readScheduleCitation(normalizeCitation(text));
  return citation !== null && citation.unitName !== act.unitName;
}

export function findSectionByNumber(outline: ActOutline, text: string): SectionEntry | undefined {
  if (citesSchedule(outline, text)) return undefined;
  const numberKey = getNumberKey(text);
  return outline.sections.find(
    ({ number }) => numberKey !== '' && getNumberKey(number) === numberKey,
  );
}

/** Lists the sections whose number starts with `text` or whose heading has its words. */
export function filterSections<Section extends SectionEntry>(
  sections: Section[],
  text: string,
): Section[] {
  const numberKey = getNumberKey(text);
  const hasWords = createWordTest(text);
  return sections.filter(
    ({ number, heading }) =>
      (numberKey !== '' && getNumberKey(number).startsWith(numberKey)) || hasWords(heading),
  );
}

/** Lists the sections and schedules that match `text`; none if `text` cites a schedule's part. */
export function filterContents(outline: ActOutline, text: string): ContentsEntry[] {
  if (citesSchedule(outline, text)) return [];
  const hasWords = createWordTest(text);
  return [
    ...filterSections(outline.sections, text).map(createSectionEntry),
    ...outline.scheduleTitles.map(createScheduleEntry).filter(({ title }) => hasWords(title)),
  ];
}
