import type { ScreenLoaders } from '../types';

export type ReaderParams = {
  ActContents: { actId: string };
  SectionReader: { actId: string; sectionId: string };
};

export const READER_SCREENS: ScreenLoaders<ReaderParams> = {};
