import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { FORM_PAGE_SIZE } from '../constants/publishing';
import { isNotFoundError } from '../services/api/ApiError';
import { callApi, createUploadBody } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { BodyOf, ResponseOf } from '../services/api/types';
import { listFormGroups, type FormGroup } from '../utils/formGroups';
import { pickChangedValues } from '../utils/pickChangedValues';
import type { LegalFormValues } from '../validation/publishing';
import { EDITED_ITEM_OPTIONS, type SubmitOptions } from './useEditorial';
import { invalidateForms } from './useForms';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type FormChanges = BodyOf<'PATCH /editor/form-groups/{id}'>;

export function useEditorFormList(
  searchText: string,
  { enabled = true } = {},
): PagedQuery<ResponseOf<'GET /editor/forms'>> {
  return usePagedQuery({
    queryKey: ['forms', 'editorList', searchText],
    fetchPage: (cursor, signal) =>
      callApi('GET /editor/forms', {
        query: { q: searchText, cursor, limit: FORM_PAGE_SIZE },
        signal,
      }),
    keepsPreviousRows: true,
    enabled,
  });
}

export function useFormCategories(): string[] {
  const { data } = useQuery({
    queryKey: ['forms', 'categories'],
    queryFn: () => callApi('GET /editor/form-categories'),
  });
  return data?.items ?? [];
}

/** `id` is that of any of the form's files. */
async function fetchFormGroup(id: string): Promise<FormGroup> {
  const { forms } = await callApi('GET /editor/form-groups/{id}', { params: { id } });
  const [group] = listFormGroups(forms);
  if (!group) throw new Error(`The form group of id ${id} has no forms`);
  return group;
}

/** Falls back to the second file's id, because another editor may have deleted the first file. */
export async function refetchFormGroup({ id, files }: FormGroup): Promise<FormGroup> {
  try {
    return await fetchFormGroup(id);
  } catch (error) {
    if (!isNotFoundError(error) || !files[1]) throw error;
    return fetchFormGroup(files[1].id);
  }
}

export function useFormGroup(formId: string | undefined): UseQueryResult<FormGroup> {
  return useQuery({
    ...EDITED_ITEM_OPTIONS,
    queryKey: ['editedForm', formId],
    queryFn: formId ? (): Promise<FormGroup> => fetchFormGroup(formId) : skipToken,
  });
}

/** `revision` covers only the first file, so a detail that every file already has is not sent. */
function pickFormChanges(details: FormChanges, { files, revision }: FormGroup): FormChanges {
  return Object.assign({ revision }, ...files.map((file) => pickChangedValues(details, file)));
}

/** One request carries the file and the other values, so a failure saves neither. */
export async function submitForm(
  { file, hasStoredFile, ...values }: LegalFormValues,
  { published, base, headers }: SubmitOptions<FormGroup>,
  onUploadProgress: (fraction: number) => void,
): Promise<void> {
  const details = { ...values, published };
  const fields = base ? pickFormChanges(details, base) : details;
  if (file) {
    // String() joins a list with commas, which is the form that the route takes.
    const body = createUploadBody(
      file,
      Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, String(value)])),
    );
    if (base)
      await callApi('PUT /editor/form-groups/{id}/file', {
        params: { id: base.id },
        body,
        onUploadProgress,
      });
    else await callApi('POST /editor/forms', { body, headers, onUploadProgress });
  } else if (base) {
    await callApi('PATCH /editor/form-groups/{id}', {
      params: { id: base.id },
      body: fields,
    });
  } else {
    throw new Error('submitForm requires values.file when base is undefined');
  }
  invalidateForms();
}

export async function deleteFormGroup(id: string): Promise<void> {
  await callApi('DELETE /editor/form-groups/{id}', { params: { id } });
  invalidateForms();
}

/** Resolves to false, and deletes nothing, if `id` has become the only file of its group. */
export async function deleteFormFile(id: string): Promise<boolean> {
  const { files } = await fetchFormGroup(id);
  if (files.length === 1) return false;
  await callApi('DELETE /editor/forms/{id}', { params: { id } });
  // A refetch would replace the revision that the open editor started from.
  queryClient.setQueriesData<FormGroup>(
    { queryKey: ['editedForm'] },
    (group) => group && listFormGroups(group.files.filter((file) => file.id !== id))[0],
  );
  invalidateForms();
  return true;
}
