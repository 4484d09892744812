import { isDeepStrictEqual } from 'node:util';
import type { ActRow } from '../../db/schema/acts.js';
import { normalizeSectionNumber } from '../act-parsing/section-number.js';
import type { EditorSection, StoredSchedule } from '../acts/editor-schemas.js';
import {
  computeScheduleChecksum,
  filterByScheduleKey,
  getScheduleKey,
} from '../acts/schedule-edits.js';
import { hasSameContent, hasSameWording } from '../acts/section-edits.js';
import type { EditionContent, SectionComparison } from './schemas.js';

export interface ComparedSection extends SectionComparison {
  /** The pending section or, if it is removed, the current one. */
  section: EditorSection;
}

/** A table or pasted text often has no notes or chapters, which must not erase the current ones. */
function inheritAnnotations(
  current: EditorSection,
  imported: EditorSection,
  { noticeEditedIds, notesEditedIds = [] }: EditionContent,
): EditorSection {
  const { notice } = noticeEditedIds.includes(imported.id) ? imported : current;
  const { chapter, subheading } = imported.chapter || imported.subheading ? imported : current;
  const section = { ...imported, notice, chapter, subheading };
  if (notesEditedIds.includes(imported.id) || !hasSameWording(current, imported)) return section;

  const { amendmentNotes } = imported.amendmentNotes.length > 0 ? imported : current;
  const { stateAmendments } = imported.stateAmendments.length > 0 ? imported : current;
  return { ...section, amendmentNotes, stateAmendments };
}

function compareSection(
  current: EditorSection | undefined,
  pending: EditorSection,
): ComparedSection {
  if (!current) return { change: 'added', current: null, pending, section: pending };
  // Sources spell chapter titles differently, so a chapter counts only in a corrected section.
  const keepsCorrection = !current.isCorrected || hasSameContent(current, pending);
  const isUnchanged =
    keepsCorrection &&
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

  // In an edition without chapters, an added section joins the chapter of the section before it.
  const hasChapters = content.sections.some(({ chapter }) => chapter !== null);
  let previousChapter = currentSections[0]?.chapter ?? null;
  const pendingSections = content.sections.map((imported) => {
    const current = unpairedByNumber.get(normalizeSectionNumber(imported.number))?.shift();
    const pending = current
      ? inheritAnnotations(current, imported, content)
      : { ...imported, chapter: hasChapters ? imported.chapter : previousChapter };
    previousChapter = pending.chapter;
    return compareSection(current, pending);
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

/** Returns the act's schedules after publishing. One that repeats a correction stays corrected. */
export function mergeSchedules(act: ActRow, { schedules }: EditionContent): StoredSchedule[] {
  const correctedChecksums = act.schedules
    .filter(({ isCorrected }) => isCorrected)
    .map(computeScheduleChecksum);
  return schedules.map((schedule) =>
    correctedChecksums.includes(computeScheduleChecksum(schedule))
      ? { ...schedule, isCorrected: true }
      : schedule,
  );
}

interface UndoneSchedule {
  schedule: StoredSchedule;
  /** The pending schedule that replaces it. Undefined if the edition has none. */
  pendingIndex: number | undefined;
}

/** Copies of a title pair in order. If their counts differ, the exact title is preferred. */
function findTitleMatch(
  act: ActRow,
  { schedules }: EditionContent,
  schedule: StoredSchedule,
): StoredSchedule | undefined {
  const key = getScheduleKey(schedule);
  const currentCopies = filterByScheduleKey(act.schedules, key);
  const pendingCopies = filterByScheduleKey(schedules, key);
  return pendingCopies.length === currentCopies.length
    ? pendingCopies[currentCopies.indexOf(schedule)]
    : (pendingCopies.find(({ title }) => title === schedule.title) ?? pendingCopies[0]);
}

function listImportedSchedules(schedules: StoredSchedule[]): StoredSchedule[] {
  return schedules.filter(({ isAdded }) => !isAdded);
}

/** Pairs by title. An imported schedule may have been renamed, so it also pairs by its index. */
function findPendingSchedule(
  act: ActRow,
  content: EditionContent,
  schedule: StoredSchedule,
): StoredSchedule | undefined {
  const titleMatch = findTitleMatch(act, content, schedule);
  if (titleMatch || schedule.isAdded) return titleMatch;
  const index = listImportedSchedules(act.schedules).indexOf(schedule);
  const indexMatch = listImportedSchedules(content.schedules)[index];
  if (!indexMatch) return undefined;
  const isPaired = filterByScheduleKey(act.schedules, getScheduleKey(indexMatch)).length > 0;
  return isPaired ? undefined : indexMatch;
}

/** Returns the act's corrected schedules that the edition neither repeats nor corrects anew. */
export function listUndoneSchedules(act: ActRow, content: EditionContent): UndoneSchedule[] {
  const pendingChecksums = content.schedules.map(computeScheduleChecksum);
  return act.schedules.flatMap((schedule) => {
    if (!schedule.isCorrected || pendingChecksums.includes(computeScheduleChecksum(schedule)))
      return [];
    const pending = findPendingSchedule(act, content, schedule);
    if (pending?.isCorrected) return [];
    return { schedule, pendingIndex: pending && content.schedules.indexOf(pending) };
  });
}

/** Returns the edition's schedules that an editor deleted from the act. */
export function listRestoredSchedules(act: ActRow, content: EditionContent): StoredSchedule[] {
  const currentChecksums = act.schedules.map(computeScheduleChecksum);
  const pairedIndexes = listUndoneSchedules(act, content).map(({ pendingIndex }) => pendingIndex);
  return content.schedules.filter((schedule, index) => {
    const key = getScheduleKey(schedule);
    if (schedule.isCorrected || !act.deletedScheduleKeys.includes(key)) return false;
    // A title can be repeated, and the act may still have one copy.
    const addsCopy =
      filterByScheduleKey(content.schedules, key).length >
      filterByScheduleKey(act.schedules, key).length;
    const isPaired =
      pairedIndexes.includes(index) || currentChecksums.includes(computeScheduleChecksum(schedule));
    return addsCopy && !isPaired;
  });
}

export function getEditionSource(act: ActRow, { source }: EditionContent): string | null {
  return source === undefined ? act.source : source;
}
