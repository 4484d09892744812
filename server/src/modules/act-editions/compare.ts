import { isDeepStrictEqual } from 'node:util';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import type { EditorSection } from '../acts/editor-schemas.js';
import { hasSameWording } from '../acts/section-edits.js';
import type { EditionContent, SectionComparison } from './schemas.js';

export interface ComparedSection extends SectionComparison {
  /** The pending section or, if it is removed, the current one. */
  section: EditorSection;
}

/** A table or pasted text often has no notes or chapters, which must not erase the current ones. */
function inheritAnnotations(current: EditorSection, imported: EditorSection): EditorSection {
  const { chapter, subheading } = imported.chapter || imported.subheading ? imported : current;
  const section = { ...imported, chapter, subheading };
  if (!hasSameWording(current, imported)) return section;

  const { amendmentNotes } = imported.amendmentNotes.length > 0 ? imported : current;
  const { stateAmendments } = imported.stateAmendments.length > 0 ? imported : current;
  return { ...section, amendmentNotes, stateAmendments };
}

function compareSection(
  current: EditorSection | undefined,
  imported: EditorSection,
): ComparedSection {
  if (!current) return { change: 'added', current: null, pending: imported, section: imported };
  const pending = inheritAnnotations(current, imported);
  const isUnchanged =
    hasSameWording(current, pending) &&
    isDeepStrictEqual(current.amendmentNotes, pending.amendmentNotes) &&
    isDeepStrictEqual(current.stateAmendments, pending.stateAmendments);
  return { change: isUnchanged ? 'unchanged' : 'changed', current, pending, section: pending };
}

/** Pairs sections by number, and repeated numbers in order. A pending section inherits its notice. */
export function compareEdition(
  currentSections: EditorSection[],
  content: EditionContent,
): ComparedSection[] {
  const unpairedByNumber = new Map<string, EditorSection[]>();
  for (const section of currentSections) {
    const numberKey = normalizeSectionNumber(section.number);
    unpairedByNumber.set(numberKey, [...(unpairedByNumber.get(numberKey) ?? []), section]);
  }

  const pendingSections = content.sections.map((section) => {
    const current = unpairedByNumber.get(normalizeSectionNumber(section.number))?.shift();
    const notice =
      current && !content.noticeEditedIds.includes(section.id) ? current.notice : section.notice;
    return compareSection(current, { ...section, notice });
  });
  const removedSections = [...unpairedByNumber.values()].flat().map((current): ComparedSection => ({
    change: 'removed',
    current,
    pending: null,
    section: current,
  }));
  return [...pendingSections, ...removedSections];
}

/** Returns the act's sections after publishing. A section keeps its id, so bookmarks survive. */
export function mergeEdition(comparedSections: ComparedSection[]): EditorSection[] {
  return comparedSections.flatMap(({ current, pending }) => {
    if (!current || !pending) return pending ?? [];
    const keepsCorrection = current.isCorrected && hasSameWording(current, pending);
    return { ...pending, id: current.id, isCorrected: pending.isCorrected || keepsCorrection };
  });
}
