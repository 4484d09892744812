import { isDeepStrictEqual } from 'node:util';
import { normalizeLine, normalizeSearchText } from '../../lib/text.js';
import type { ParsedChapter } from '../act-parsing/schemas.js';
import type { EditorSection } from './editor-schemas.js';

// A chapter is a run of consecutive sections with an equal `chapter`.

type Chapter = ParsedChapter | null;

export function normalizeChapter(chapter: Chapter): Chapter {
  return chapter && { label: normalizeLine(chapter.label), title: normalizeLine(chapter.title) };
}

function hasSameLabel(first: Chapter, second: Chapter): boolean {
  if (!first || !second) return false;
  return normalizeSearchText(first.label) === normalizeSearchText(second.label);
}

/** Returns the chapter for a section inserted at `index`: an adjacent one, `preferred` if it is. */
export function findAdjacentChapter(
  sections: EditorSection[],
  index: number,
  preferred: Chapter,
): Chapter {
  const chapters = sections.slice(Math.max(index - 1, 0), index + 1).map(({ chapter }) => chapter);
  return chapters.find((chapter) => hasSameLabel(chapter, preferred)) ?? chapters[0] ?? null;
}

/** A new section joins an adjacent chapter, unless `requested` has the label of neither. */
export function chooseNewSectionChapter(
  sections: EditorSection[],
  index: number,
  requested: Chapter,
): Chapter {
  const adjacent = findAdjacentChapter(sections, index, requested);
  return !requested || hasSameLabel(adjacent, requested) ? adjacent : normalizeChapter(requested);
}

/**
 * Applies the `requested` chapter of `section`. A new title or a new label renames its chapter. An
 * adjacent chapter's label moves the boundary between the two. A new label with a new title starts
 * a chapter at `section`. Null takes `section` alone out of its chapter.
 */
export function changeChapter(
  sections: EditorSection[],
  section: EditorSection,
  requested: Chapter,
): EditorSection[] {
  const oldChapter = normalizeChapter(section.chapter);
  const newChapter = normalizeChapter(requested);
  if (isDeepStrictEqual(oldChapter, newChapter)) return sections;

  const index = sections.indexOf(section);
  const isMember = sections.map(({ chapter }) => isDeepStrictEqual(chapter, section.chapter));
  const start = isMember.lastIndexOf(false, index) + 1;
  const end = [...isMember, false].indexOf(false, index);
  const [preceding, following] = [sections[start - 1], sections[end]];
  const assignChapter = (from: number, to: number, chapter: Chapter): EditorSection[] =>
    sections.map((other, otherIndex) =>
      otherIndex >= from && otherIndex < to ? { ...other, chapter } : other,
    );

  if (!newChapter) return assignChapter(index, index + 1, null);
  if (hasSameLabel(oldChapter, newChapter)) return assignChapter(start, end, newChapter);
  if (preceding && hasSameLabel(preceding.chapter, newChapter)) {
    return assignChapter(start, index + 1, preceding.chapter);
  }
  if (following && hasSameLabel(following.chapter, newChapter)) {
    return assignChapter(index, end, following.chapter);
  }
  return assignChapter(oldChapter?.title === newChapter.title ? start : index, end, newChapter);
}
