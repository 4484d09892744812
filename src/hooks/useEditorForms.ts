import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { FORM_PAGE_SIZE } from '../constants/publishing';
import { callApi, createUploadBody } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import type { EditorForm, LegalFormValues } from '../validation/publishing';
import { EDITED_ITEM_OPTIONS, type SubmitOptions } from './useEditorial';
import { invalidateForms } from './useForms';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useEditorFormList(searchText: string): PagedQuery<ResponseOf<'GET /editor/forms'>> {
  return usePagedQuery({
    queryKey: ['forms', 'editorList', searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/forms', {
        query: { q: searchText, cursor, limit: FORM_PAGE_SIZE },
        signal,
      }),
    keepsPreviousRows: true,
  });
}

export function useFormCategories(): string[] {
  const { data } = useQuery({
    queryKey: ['forms', 'categories'],
    queryFn: () => callApi('GET /editor/form-categories'),
  });
  return data?.items ?? [];
}

export function fetchEditorForm(id: string): Promise<EditorForm> {
  return callApi('GET /editor/forms/{id}', { params: { id } });
}

export function useEditorForm(formId: string | undefined): UseQueryResult<EditorForm> {
  return useQuery({
    ...EDITED_ITEM_OPTIONS,
    queryKey: ['editedForm', formId],
    queryFn: formId ? (): Promise<EditorForm> => fetchEditorForm(formId) : skipToken,
  });
}

/** One request carries the file and the other values, so a failure saves neither. */
export async function submitForm(
  { file, hasStoredFile, ...values }: LegalFormValues,
  { published, base, headers }: SubmitOptions,
  onUploadProgress: (fraction: number) => void,
): Promise<void> {
  if (file) {
    const fields = Object.entries({
      ...values,
      published,
      ...(base && { revision: base.revision }),
    });
    // String() joins a list with commas, which is the form that the route takes.
    const body = createUploadBody(
      file,
      Object.fromEntries(fields.map(([name, value]) => [name, String(value)])),
    );
    if (base)
      await callApi('PUT /editor/forms/{id}/file', {
        params: { id: base.id },
        body,
        onUploadProgress,
      });
    else await callApi('POST /editor/forms', { body, headers, onUploadProgress });
  } else if (base) {
    await callApi('PATCH /editor/forms/{id}', {
      params: { id: base.id },
      body: { ...values, published, revision: base.revision },
    });
  } else {
    throw new Error('submitForm requires values.file when base is undefined');
  }
  invalidateForms();
}

export async function deleteForm(id: string): Promise<void> {
  await callApi('DELETE /editor/forms/{id}', { params: { id } });
  invalidateForms();
}
