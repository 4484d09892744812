import type { Act } from '../services/acts/types';
import {
  createAccountStore,
  createPersistedStore,
  saveChanges,
  waitForHydration,
} from './persistence';

const MAX_POSITION_COUNT = 50;

export interface ReadingPosition {
  actId: string;
  actTitle: string;
  unitName: Act['unitName'];
  sectionId: string;
  number: string;
  heading: string;
  /** How far through the act the section is, from 0 to 1. */
  fraction: number;
}

/** The last section read in each act, most recent first. */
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
