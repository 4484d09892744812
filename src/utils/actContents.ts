import type { ActOutline, SectionEntry } from '../services/acts/types';
import { convertDevanagariDigits } from './convertDevanagariDigits';
import { createWordStartPattern, splitWords } from './wordMatching';

export type Chapter = ActOutline['chapters'][number];

export type ContentsEntry =
  | { kind: 'chapter'; key: string; chapter: Chapter; range: string; isExpanded: boolean }
  | { kind: 'section'; key: string; section: SectionEntry }
  | { kind: 'schedule'; key: string; title: string; scheduleIndex: number };

export function findChapter({ chapters }: ActOutline, sectionIndex: number): Chapter | undefined {
  return chapters.find(
    ({ firstSectionIndex, sectionCount }) =>
      sectionIndex >= firstSectionIndex && sectionIndex < firstSectionIndex + sectionCount,
  );
}

export function createSectionEntry(section: SectionEntry): ContentsEntry {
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
  for (const [scheduleIndex, title] of outline.scheduleTitles.entries()) {
    entries.push({ kind: 'schedule', key: `schedule-${scheduleIndex}`, title, scheduleIndex });
  }
  return entries;
}

/** "s. 498-A(1)" and "498a" give the same key. Text without a number gives an empty one. */
function getNumberKey(text: string): string {
  return splitWords(convertDevanagariDigits(text).replace(/^\D*|\(.*/g, '')).join('');
}

export function findSectionByNumber(
  { sections }: ActOutline,
  text: string,
): SectionEntry | undefined {
  const numberKey = getNumberKey(text);
  return sections.find(({ number }) => numberKey !== '' && getNumberKey(number) === numberKey);
}

/** Lists the sections whose number starts with `text` or whose heading has its words. */
export function filterSections<Section extends SectionEntry>(
  sections: Section[],
  text: string,
): Section[] {
  const numberKey = getNumberKey(text);
  const wordPatterns = splitWords(text).map((word) => createWordStartPattern(word));
  return sections.filter(
    ({ number, heading }) =>
      (numberKey !== '' && getNumberKey(number).startsWith(numberKey)) ||
      wordPatterns.every((pattern) => pattern.test(heading)),
  );
}
