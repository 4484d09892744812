import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { ResponseOf } from '../services/api/types';
import type { SectionLink } from '../utils/sectionLinks';
import { parseTags, type BlogValues, type EditorBlog } from '../validation/publishing';
import { EDITED_ITEM_OPTIONS, type SubmitOptions } from './useEditorial';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useEditorBlogList(searchText: string): PagedQuery<ResponseOf<'GET /editor/blogs'>> {
  return usePagedQuery({
    queryKey: ['blogs', 'editorList', searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/blogs', { query: { q: searchText, cursor }, signal }),
    keepsPreviousRows: true,
  });
}

export function fetchEditorBlog(id: string): Promise<EditorBlog> {
  return callApi('GET /editor/blogs/{id}', { params: { id } });
}

export function useEditorBlog(blogId: string | undefined): UseQueryResult<EditorBlog> {
  return useQuery({
    ...EDITED_ITEM_OPTIONS,
    queryKey: ['editedBlog', blogId],
    queryFn: blogId ? (): Promise<EditorBlog> => fetchEditorBlog(blogId) : skipToken,
  });
}

function invalidateBlogs(): void {
  void queryClient.invalidateQueries({ queryKey: ['blogs'] });
  void queryClient.invalidateQueries({ queryKey: ['librarySearch'] });
}

export async function submitBlog(
  { tags, forms, baseRevision, ...values }: BlogValues,
  { published, base, headers }: SubmitOptions,
): Promise<void> {
  const body = {
    ...values,
    published,
    tags: parseTags(tags),
    formIds: forms.map((form) => form.id),
  };
  if (base) {
    await callApi('PATCH /editor/blogs/{id}', {
      params: { id: base.id },
      body: { ...body, revision: base.revision },
    });
  } else {
    await callApi('POST /editor/blogs', { body, headers });
  }
  invalidateBlogs();
}

export async function deleteBlog(id: string): Promise<void> {
  await callApi('DELETE /editor/blogs/{id}', { params: { id } });
  invalidateBlogs();
}

async function searchSectionLinks(q: string, signal: AbortSignal): Promise<SectionLink[]> {
  const { sections } = await callApi('GET /search', { query: { q }, signal });
  return sections.map(({ id, actId, actTitle, actYear, number, heading, unitName }) => ({
    actTitle: actTitle.replace(`, ${actYear}`, ''),
    actYear,
    sectionNumber: number,
    section: { id, actId, heading, unitName },
  }));
}

export function useSectionLinkSearch(searchText: string): UseQueryResult<SectionLink[]> {
  return useQuery({
    queryKey: ['sectionLinks', searchText],
    queryFn: ({ signal }) => searchSectionLinks(searchText, signal),
    placeholderData: keepPreviousData,
  });
}

export function getBlogDraftKey(blogId = 'new'): string {
  return `blog/${blogId}`;
}
