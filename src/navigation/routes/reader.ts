import { ActContentsScreen } from '../../screens/library/ActContentsScreen';
import { CompareSectionsScreen } from '../../screens/library/CompareSectionsScreen';
import { FindInActsScreen } from '../../screens/library/FindInActsScreen';
import { ScheduleReaderScreen } from '../../screens/library/ScheduleReaderScreen';
import { SectionReaderScreen } from '../../screens/library/SectionReaderScreen';
import type { ScreenLoaders } from '../types';

type SectionAddress = { actId: string; sectionId: string };

/** `paragraphIndex` is the cited or matched paragraph, at which the text opens. */
type TextTarget = { paragraphIndex?: number | null };

export type ReaderParams = {
  ActContents: { actId: string };
  SectionReader: SectionAddress & TextTarget;
  ScheduleReader: { actId: string; scheduleIndex: number } & TextTarget;
  CompareSections: { old: SectionAddress; new: SectionAddress };
  /** Without `actId`, it finds in every saved act. */
  FindInActs: { actId?: string; searchText?: string };
};

export const READER_SCREENS: ScreenLoaders<ReaderParams> = {
  ActContents: () => ActContentsScreen,
  SectionReader: () => SectionReaderScreen,
  ScheduleReader: () => ScheduleReaderScreen,
  CompareSections: () => CompareSectionsScreen,
  FindInActs: () => FindInActsScreen,
};
