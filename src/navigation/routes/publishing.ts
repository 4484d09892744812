import type { ScreenLoaders } from '../types';

export type PublishingParams = {
  BlogReader: { blogId: string };
  Bookmarks: undefined;
  Downloads: undefined;
  EditorBlogs: undefined;
  EditorForms: undefined;
};

export const PUBLISHING_SCREENS: ScreenLoaders<PublishingParams> = {};
