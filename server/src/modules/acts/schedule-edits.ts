import { createHash } from 'node:crypto';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import { normalizeLine } from '../../lib/text.js';
import type { EditorSchedule, ScheduleChanges, StoredSchedule } from './editor-schemas.js';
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

export function changeSchedule(
  schedules: StoredSchedule[],
  index: number,
  changes: ScheduleChanges,
): ScheduleEdit {
  const current = getUnchangedSchedule(schedules, index, changes.checksum);
  const { title, text, amendmentNotes } = { ...current, ...changes };
  const corrected = {
    title: normalizeLine(title),
    text: normalizeScheduleText(text),
    amendmentNotes,
    isCorrected: true,
  };
  if (!corrected.title) throw createFieldError('title', actMessages.scheduleTitleRequired);
  const schedule = { ...corrected, checksum: computeScheduleChecksum(corrected) };
  return schedule.checksum === current.checksum
    ? { schedules, schedule: current }
    : { schedules: schedules.with(index, corrected), schedule };
}
