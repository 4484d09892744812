import type { ScreenLoaders } from '../types';

export type EditorActParams = {
  EditorActs: undefined;
  EditorMappings: undefined;
};

export const EDITOR_ACT_SCREENS: ScreenLoaders<EditorActParams> = {};
