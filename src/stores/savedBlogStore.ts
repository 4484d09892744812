import { randomUUID } from 'expo-crypto';

import type { ItemOf, ResponseOf } from '../services/api/types';
import { readJsonFile } from '../services/readJsonFile';
import { getServices } from '../services/registry';
import { ACCOUNT_DIRECTORY, createAccountStore, waitForHydration } from './persistence';
import { createSessionCheck } from './sessionCheck';

export type Blog = ResponseOf<'GET /blogs/{id}'>;
export type BlogSummary = ItemOf<'GET /blogs'>;

export interface SavedBlog {
  summary: BlogSummary;
  localPath: string;
  sizeBytes: number;
  /** True if the copy exists only because the blog is bookmarked. */
  isBookmarkCopy?: boolean;
}

/** The index of saved blogs, newest first. Each blog is a file, because AsyncStorage is capped. */
export const useSavedBlogStore = createAccountStore<{ savedBlogs: SavedBlog[] }>({
  name: 'savedBlogs',
  version: 1,
  initialState: { savedBlogs: [] },
});

export function findSavedBlog(blogId: string): SavedBlog | undefined {
  return useSavedBlogStore.getState().savedBlogs.find(({ summary }) => summary.id === blogId);
}

/** Deletes the earlier file only after the index has stopped naming it. */
async function replaceEntry(blogId: string, entry: SavedBlog | null): Promise<void> {
  const earlierEntry = findSavedBlog(blogId);
  await useSavedBlogStore.setState(({ savedBlogs }) => {
    const others = savedBlogs.filter((other) => other !== earlierEntry);
    return { savedBlogs: entry ? [entry, ...others] : others };
  });
  if (earlierEntry) await getServices().files.deletePath(earlierEntry.localPath);
}

/** Writes a new file each time, so that a failed save leaves the earlier copy readable. */
export async function saveBlog(
  blog: Blog,
  { isBookmarkCopy }: Pick<SavedBlog, 'isBookmarkCopy'> = {},
): Promise<void> {
  const { files } = getServices();
  const isSameSession = createSessionCheck();
  const { bodyMarkdown, sectionLinks, sectionMentions, forms, ...summary } = blog;
  const localPath = `${ACCOUNT_DIRECTORY}/blogs/${randomUUID()}.json`;
  await waitForHydration(useSavedBlogStore);
  try {
    await files.writeText(localPath, JSON.stringify(blog));
    const sizeBytes = await files.getSize(localPath);
    if (isSameSession())
      await replaceEntry(blog.id, { summary, localPath, sizeBytes, isBookmarkCopy });
  } finally {
    if (findSavedBlog(blog.id)?.localPath !== localPath) await files.deletePath(localPath);
  }
}

export function removeSavedBlog(blogId: string): Promise<void> {
  return replaceEntry(blogId, null);
}

/** Returns null if the blog is not saved or its file is missing or truncated. */
export async function readSavedBlog(blogId: string): Promise<Blog | null> {
  await waitForHydration(useSavedBlogStore);
  const entry = findSavedBlog(blogId);
  if (!entry) return null;
  const blog = await readJsonFile<Blog>(entry.localPath);
  if (!blog) await removeSavedBlog(blogId);
  return blog;
}

/** Replaces the saved copy of `blog`, if there is one and it differs. */
export async function refreshSavedBlog(blog: Blog): Promise<void> {
  const savedCopy = await readSavedBlog(blog.id);
  if (savedCopy && JSON.stringify(savedCopy) !== JSON.stringify(blog))
    await saveBlog(blog, findSavedBlog(blog.id));
}

/** Saves `blog` as a bookmark copy, unless it is already saved. */
export async function saveBookmarkCopy(blog: Blog): Promise<void> {
  if (!(await readSavedBlog(blog.id))) await saveBlog(blog, { isBookmarkCopy: true });
}
