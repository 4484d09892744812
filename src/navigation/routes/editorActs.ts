import type { EditorSection, SectionTarget } from '../../hooks/useEditorSections';
import { ActDetailsScreen } from '../../screens/editor/ActDetailsScreen';
import { ActImportScreen } from '../../screens/editor/ActImportScreen';
import { EditionPreviewScreen } from '../../screens/editor/EditionPreviewScreen';
import { EditorActScreen } from '../../screens/editor/EditorActScreen';
import { EditorActsScreen } from '../../screens/editor/EditorActsScreen';
import { EditorMappingsScreen } from '../../screens/editor/EditorMappingsScreen';
import { EditorSectionScreen } from '../../screens/editor/EditorSectionScreen';
import type { ScreenLoaders } from '../types';

export type EditorActParams = {
  EditorActs: undefined;
  EditorAct: { actId: string };
  /** Without `actId`, it creates an act. With `edition`, the date is the pending edition's. */
  ActDetails: { actId?: string; edition?: { asOfDate: string | null } };
  ActImport: undefined;
  EditionPreview: { actId: string };
  EditorSection: SectionTarget & { suggestedNotice?: EditorSection['notice'] };
  EditorMappings: undefined;
};

export const EDITOR_ACT_SCREENS: ScreenLoaders<EditorActParams> = {
  EditorActs: () => EditorActsScreen,
  EditorAct: () => EditorActScreen,
  ActDetails: () => ActDetailsScreen,
  ActImport: () => ActImportScreen,
  EditionPreview: () => EditionPreviewScreen,
  EditorSection: () => EditorSectionScreen,
  EditorMappings: () => EditorMappingsScreen,
};
