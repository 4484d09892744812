import { findEntryAt, listScheduleEntries } from '../../../server/src/shared/schedule-parts';
import { listChunkIndexes } from './actCopy';
import { locatePart, type CitedPart } from './citedSchedules';
import type { ActCopy, ActSection, Schedule } from './types';

/** A section, or a line or cited part of a schedule. */
export interface Passage
  extends
    Pick<ActSection, 'number' | 'heading' | 'text'>,
    Partial<Pick<ActSection, 'notice' | 'counterparts' | 'classifications'>> {
  scheduleTitle?: string;
  /** Set where an earlier passage has the same heading, which must match only once. */
  isContinuation?: boolean;
  location: ({ sectionId: string } | { scheduleIndex: number }) & { paragraphIndex?: number };
}

export function createCitedPassage(part: CitedPart): Passage {
  const { provision, heading, body, scheduleTitle } = part;
  return {
    number: provision,
    heading,
    text: body.trim(),
    scheduleTitle,
    location: locatePart(part),
  };
}

function listSchedulePassages({ title, text }: Schedule, scheduleIndex: number): Passage[] {
  const entries = listScheduleEntries(text);
  const titlePassage = {
    number: '',
    heading: title,
    text: '',
    scheduleTitle: title,
    location: { scheduleIndex },
  };
  const linePassages = text.split('\n').map((line, index) => {
    const entry = findEntryAt(entries, index);
    const isContinuation = index !== entry?.paragraphIndex;
    return {
      number: entry?.provision ?? '',
      heading: entry?.heading ?? title,
      text: entry && !isContinuation ? entry.body.replace(/\n.*/g, '') : line,
      scheduleTitle: title,
      isContinuation,
      location: { scheduleIndex, paragraphIndex: index },
    };
  });
  return [titlePassage, ...linePassages];
}

/** Each function reads one small batch of the act's passages. */
export function listBatchReaders(copy: ActCopy): (() => Promise<Passage[]>)[] {
  const sectionReaders = listChunkIndexes(copy).map(
    (chunkIndex) => async (): Promise<Passage[]> => {
      const sections = await copy.readChunk(chunkIndex);
      return sections.map((section) => ({ ...section, location: { sectionId: section.id } }));
    },
  );
  const scheduleReaders = copy.scheduleTitles.map(
    (_, scheduleIndex) => async (): Promise<Passage[]> => {
      const schedule = await copy.readSchedule(scheduleIndex);
      return schedule ? listSchedulePassages(schedule, scheduleIndex) : [];
    },
  );
  return [...sectionReaders, ...scheduleReaders];
}
