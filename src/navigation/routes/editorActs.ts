import type { ScheduleTarget } from '../../hooks/useEditorSchedules';
import type { EditorSection, SectionTarget } from '../../hooks/useEditorSections';
import { ActDetailsScreen } from '../../screens/editor/ActDetailsScreen';
import { ActImportScreen } from '../../screens/editor/ActImportScreen';
import { EditionPreviewScreen } from '../../screens/editor/EditionPreviewScreen';
import { EditorActScreen } from '../../screens/editor/EditorActScreen';
import { EditorActsScreen } from '../../screens/editor/EditorActsScreen';
import { EditorMappingsScreen } from '../../screens/editor/EditorMappingsScreen';
import { EditorScheduleScreen } from '../../screens/editor/EditorScheduleScreen';
import { EditorSectionScreen } from '../../screens/editor/EditorSectionScreen';
import { NewScheduleScreen } from '../../screens/editor/NewScheduleScreen';
import type { Act } from '../../services/acts/types';
import type { ScreenLoaders } from '../types';

export type EditorActParams = {
  EditorActs: undefined;
  EditorAct: { actId: string };
  /** Without `actId`, it creates an act. With `edition`, those values are the pending edition's. */
  ActDetails: { actId?: string; edition?: { asOfDate: string | null; source: string | null } };
  /** With a title and year, it imports a new edition of that act. */
  ActImport: { title: string; year: string } | undefined;
  EditionPreview: { actId: string };
  EditorSection: SectionTarget & {
    unitName: Act['unitName'];
    suggestedNotice?: EditorSection['notice'];
    suggestedNumber?: string;
  };
  EditorSchedule: ScheduleTarget;
  NewSchedule: Omit<ScheduleTarget, 'scheduleIndex'> & {
    /** The schedules among which the new one is placed. */
    scheduleTitles: string[];
    /** The act's own schedule that the form starts from. */
    copiedIndex?: number;
  };
  EditorMappings: undefined;
};

export const EDITOR_ACT_SCREENS: ScreenLoaders<EditorActParams> = {
  EditorActs: () => EditorActsScreen,
  EditorAct: () => EditorActScreen,
  ActDetails: () => ActDetailsScreen,
  ActImport: () => ActImportScreen,
  EditionPreview: () => EditionPreviewScreen,
  EditorSection: () => EditorSectionScreen,
  EditorSchedule: () => EditorScheduleScreen,
  NewSchedule: () => NewScheduleScreen,
  EditorMappings: () => EditorMappingsScreen,
};
