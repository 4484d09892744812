import { ActContentsScreen } from '../../screens/library/ActContentsScreen';
import { CompareSectionsScreen } from '../../screens/library/CompareSectionsScreen';
import { FindInActsScreen } from '../../screens/library/FindInActsScreen';
import { ScheduleReaderScreen } from '../../screens/library/ScheduleReaderScreen';
import { SectionReaderScreen } from '../../screens/library/SectionReaderScreen';
import type { ScreenLoaders } from '../types';

/** `actTitle` names the act if it turns out to be neither saved nor reachable. */
type ActAddress = { actId: string; actTitle?: string };
type SectionAddress = ActAddress & { sectionId: string };

/** `paragraphIndex` is the cited or matched paragraph, at which the text opens. */
type TextTarget = { paragraphIndex?: number | null };

export type ReaderParams = {
  /** `currentKey` is the entry that the reader on the screen below shows. */
  ActContents: ActAddress & { currentKey?: string };
  /** Every part of `provision` ("351(2), 351(3)") is marked. */
  SectionReader: { provision?: string } & SectionAddress & TextTarget;
  /** `scheduleTitle` finds the schedule again if a later edition has changed its index. */
  ScheduleReader: ActAddress & { scheduleIndex: number; scheduleTitle?: string } & TextTarget;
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
