import type { Act } from '../services/acts/types';
import {
  createAccountStore,
  createPersistedStore,
  saveChanges,
  waitForHydration,
} from './persistence';

const MAX_POSITION_COUNT = 50;

interface ActPosition {
  actId: string;
  actTitle: string;
  /** How far through the act's sections, or its schedules, the text is, from 0 to 1. */
  fraction: number;
}

interface SectionPosition extends ActPosition {
  unitName: Act['unitName'];
  sectionId: string;
  number: string;
  heading: string;
}

interface SchedulePosition extends ActPosition {
  scheduleIndex: number;
  scheduleTitle: string;
  /** The rule or row at which the schedule was opened. */
  paragraphIndex?: number | null;
}

export type ReadingPosition = SectionPosition | SchedulePosition;

/** The last section or schedule read in each act, most recent first. */
export const useReadingPositionStore = createAccountStore<{ positions: ReadingPosition[] }>({
  name: 'readingPositions',
  version: 1,
  initialState: { positions: [] },
});

export async function recordReadingPosition(position: ReadingPosition): Promise<void> {
  await waitForHydration(useReadingPositionStore);
  await useReadingPositionStore.setState(({ positions }) => {
    const others = positions.filter(({ actId }) => actId !== position.actId);
    return { positions: [position, ...others].slice(0, MAX_POSITION_COUNT) };
  });
}

export function clearReadingPositions(): void {
  saveChanges(useReadingPositionStore, { positions: [] });
}

export const TEXT_SIZES = { small: 16, medium: 18, large: 21, largest: 25 } as const;
export type TextSize = keyof typeof TEXT_SIZES;

export const useTextSizeStore = createPersistedStore<{ textSize: TextSize }>({
  name: 'textSize',
  version: 1,
  initialState: { textSize: 'medium' },
});

export function setTextSize(textSize: TextSize): void {
  saveChanges(useTextSizeStore, { textSize });
}
