import { EditorBlogScreen } from '../../screens/editor/EditorBlogScreen';
import { EditorBlogsScreen } from '../../screens/editor/EditorBlogsScreen';
import { EditorFormScreen } from '../../screens/editor/EditorFormScreen';
import { EditorFormsScreen } from '../../screens/editor/EditorFormsScreen';
import { BlogReaderScreen } from '../../screens/library/BlogReaderScreen';
import { BookmarksScreen } from '../../screens/library/BookmarksScreen';
import { DownloadsScreen } from '../../screens/library/DownloadsScreen';
import type { ScreenLoaders } from '../types';

export type PublishingParams = {
  BlogReader: { blogId: string };
  Bookmarks: undefined;
  Downloads: undefined;
  EditorBlogs: undefined;
  /** Without parameters, the screen creates a blog. */
  EditorBlog: { blogId: string } | undefined;
  EditorForms: undefined;
  /** Without parameters, the screen creates a form. */
  EditorForm: { formId: string } | undefined;
};

export const PUBLISHING_SCREENS: ScreenLoaders<PublishingParams> = {
  BlogReader: () => BlogReaderScreen,
  Bookmarks: () => BookmarksScreen,
  Downloads: () => DownloadsScreen,
  EditorBlogs: () => EditorBlogsScreen,
  EditorBlog: () => EditorBlogScreen,
  EditorForms: () => EditorFormsScreen,
  EditorForm: () => EditorFormScreen,
};
