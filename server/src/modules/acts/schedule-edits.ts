import { createHash } from 'node:crypto';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import { normalizeLine } from '../../lib/text.js';
import { getComparisonKey } from '../act-parsing/layout/typography.js';
import type {
  EditorSchedule,
  NewSchedule,
  ScheduleChanges,
  StoredSchedule,
} from './editor-schemas.js';
import { actMessages } from './messages.js';

/** The result of an edit to a list of schedules, which is an act's own or a pending edition's. */
export interface ScheduleEdit {
  schedules: StoredSchedule[];
  schedule: EditorSchedule;
}

/** Normalizes each cell separately, so that a table row keeps its empty cells. */
function normalizeScheduleText(text: string): string {
  return text
    .split(/[\r\n]/)
    .map((line) => line.split('|').map(normalizeLine).join(' | '))
    .filter(Boolean)
    .join('\n');
}

/** Hashes the title and text. Spacing and the style of apostrophes do not count. */
export function computeScheduleChecksum({ title, text }: StoredSchedule): string {
  const wording = `${normalizeLine(title)}\n${normalizeScheduleText(text)}`;
  return createHash('sha256').update(wording).digest('hex');
}

export function getScheduleKey({ title }: Pick<StoredSchedule, 'title'>): string {
  return getComparisonKey(title);
}

export function filterByScheduleKey(schedules: StoredSchedule[], key: string): StoredSchedule[] {
  return schedules.filter((schedule) => getScheduleKey(schedule) === key);
}

/** Returns the title keys of which `after` has fewer schedules than `before`. */
export function listDeletedScheduleKeys(
  before: StoredSchedule[],
  after: StoredSchedule[],
): string[] {
  return [...new Set(before.map(getScheduleKey))].filter(
    (key) => filterByScheduleKey(after, key).length < filterByScheduleKey(before, key).length,
  );
}

export function getSchedule(schedules: StoredSchedule[], index: number): EditorSchedule {
  const schedule = schedules[index];
  if (!schedule) throw new ApiError(404, 'not_found', actMessages.scheduleNotFound);
  return { ...schedule, checksum: computeScheduleChecksum(schedule) };
}

/** A new edition or a deletion can put another schedule at `index`, which `checksum` detects. */
function getUnchangedSchedule(
  schedules: StoredSchedule[],
  index: number,
  checksum: string | undefined,
): EditorSchedule {
  const schedule = getSchedule(schedules, index);
  if (checksum !== undefined && checksum !== schedule.checksum) {
    throw new ApiError(409, 'schedule_changed', actMessages.scheduleChanged);
  }
  return schedule;
}

export function removeSchedule(
  schedules: StoredSchedule[],
  index: number,
  checksum: string,
): ScheduleEdit {
  const schedule = getUnchangedSchedule(schedules, index, checksum);
  return { schedules: schedules.toSpliced(index, 1), schedule };
}

function createCorrectedSchedule({ title, text, ...fields }: StoredSchedule): StoredSchedule {
  const wording = { title: normalizeLine(title), text: normalizeScheduleText(text) };
  if (!wording.title) throw createFieldError('title', actMessages.scheduleTitleRequired);
  return { ...fields, ...wording, isCorrected: true };
}

/** Refuses a title that is in use, so that a retry after a timeout adds no second copy. */
export function addSchedule(
  schedules: StoredSchedule[],
  { title, text, amendmentNotes = [], scheduleIndex = schedules.length }: NewSchedule,
): ScheduleEdit {
  const added = createCorrectedSchedule({
    title,
    text,
    amendmentNotes: amendmentNotes.map(normalizeLine).filter(Boolean),
    isAdded: true,
  });
  if (filterByScheduleKey(schedules, getScheduleKey(added)).length > 0) {
    throw createFieldError('title', actMessages.duplicateSchedule);
  }
  const schedule = { ...added, checksum: computeScheduleChecksum(added) };
  return { schedules: schedules.toSpliced(scheduleIndex, 0, added), schedule };
}

export function changeSchedule(
  schedules: StoredSchedule[],
  index: number,
  changes: ScheduleChanges,
): ScheduleEdit {
  const current = getUnchangedSchedule(schedules, index, changes.checksum);
  const { checksum, ...stored } = current;
  const { title = stored.title, text = stored.text } = changes;
  const corrected = createCorrectedSchedule({ ...stored, title, text });
  const schedule = { ...corrected, checksum: computeScheduleChecksum(corrected) };
  return schedule.checksum === checksum
    ? { schedules, schedule: current }
    : { schedules: schedules.with(index, corrected), schedule };
}
