import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { isNotFoundError } from '../services/api/ApiError';
import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import { showSnackbar } from '../stores/feedbackStore';
import type { Language } from '../stores/preferenceStore';
import {
  readSavedBlog,
  refreshSavedBlog,
  useSavedBlogStore,
  type Blog,
  type SavedBlog,
} from '../stores/savedBlogStore';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useBlogList(
  tag: string | undefined,
  searchText: string,
  language: Language,
): PagedQuery<ResponseOf<'GET /blogs'>> {
  return usePagedQuery({
    queryKey: ['blogs', 'list', tag, searchText, language],
    fetchPage: (cursor, signal) =>
      callApi('GET /blogs', { query: { tag, q: searchText, language, cursor }, signal }),
    keepsPreviousRows: true,
  });
}

async function fetchBlog(id: string, signal: AbortSignal): Promise<Blog> {
  const blog = await callApi('GET /blogs/{id}', { params: { id }, signal });
  // A full disk must not stop the article from opening. The earlier copy then stays saved.
  await Promise.allSettled([refreshSavedBlog(blog)]);
  return blog;
}

interface BlogResult {
  /** The server's copy or, until that arrives, the saved one. */
  blog: Blog | null;
  query: UseQueryResult<Blog>;
  isReadingSavedCopy: boolean;
  /** True if an editor has unpublished or deleted the blog. */
  isWithdrawn: boolean;
}

export function useBlog(blogId: string): BlogResult {
  const query = useQuery({
    queryKey: ['blogs', 'detail', blogId],
    queryFn: ({ signal }) => fetchBlog(blogId, signal),
  });
  const savedCopy = useQuery({
    queryKey: ['savedBlog', blogId],
    queryFn: () => readSavedBlog(blogId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const isWithdrawn = isNotFoundError(query.error);
  const serverCopy = isWithdrawn ? undefined : query.data;
  return {
    blog: serverCopy ?? savedCopy.data ?? null,
    query,
    isReadingSavedCopy: savedCopy.isPending,
    isWithdrawn,
  };
}

export function useSavedBlogs(): SavedBlog[] {
  return useSavedBlogStore((state) => state.savedBlogs);
}

export function useIsBlogSaved(blogId: string): boolean {
  return useSavedBlogStore(({ savedBlogs }) =>
    savedBlogs.some(({ summary }) => summary.id === blogId),
  );
}

export function showSaveError(): void {
  showSnackbar({ kind: 'error', text: t('blogs.saveFailed') });
}
