import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { BodyOf, ResponseOf } from '../services/api/types';
import { confirmChanges, type Edit } from '../services/editConflicts';
import { formatSectionVersion } from '../utils/formatVersions';
import { convertSectionToBody } from '../validation/sections';
import { useLibraryMutation } from './useEditorActs';

export type EditorSection = ResponseOf<'GET /editor/acts/{id}/sections/{sectionId}'>;
export type SectionBody = BodyOf<'POST /editor/acts/{id}/sections'>;

export interface SectionTarget {
  actId: string;
  /** Undefined for a new section. */
  sectionId?: string;
  /** True for a section of the pending edition, false for one of the act itself. */
  isEdition: boolean;
}

export interface SectionVersions {
  /** What an edit changes. Null for a new section, or one that the pending edition lacks. */
  editable: EditorSection | null;
  /** The act's own version, where the pending edition differs from it. */
  superseded: EditorSection | null;
  /** The next section that the pending edition adds, changes or removes. */
  nextSectionId?: string | null;
}

async function fetchVersions({
  actId,
  sectionId,
  isEdition,
}: SectionTarget): Promise<SectionVersions> {
  if (!sectionId) return { editable: null, superseded: null };
  const params = { id: actId, sectionId };
  if (!isEdition)
    return {
      editable: await callApi('GET /editor/acts/{id}/sections/{sectionId}', { params }),
      superseded: null,
    };

  const { change, current, pending, nextSectionId } = await callApi(
    'GET /editor/acts/{id}/edition/sections/{sectionId}',
    { params },
  );
  return { editable: pending, superseded: change === 'unchanged' ? null : current, nextSectionId };
}

function getSectionsPath({
  isEdition,
}: SectionTarget): `/editor/acts/{id}${'/edition' | ''}/sections` {
  return isEdition ? '/editor/acts/{id}/edition/sections' : '/editor/acts/{id}/sections';
}

export function useSectionVersions(target: SectionTarget): UseQueryResult<SectionVersions> {
  return useQuery({
    queryKey: ['editorSection', target],
    queryFn: () => fetchVersions(target),
    gcTime: 0,
  });
}

/** The result is null if the editor declines to replace another editor's change. */
export function useSaveSection(
  target: SectionTarget,
): UseMutationResult<EditorSection | null, Error, Edit<SectionBody>> {
  const { actId: id, sectionId } = target;
  const path = getSectionsPath(target);
  return useLibraryMutation(async (edit: Edit<SectionBody>) => {
    if (!sectionId) return callApi(`POST ${path}`, { params: { id }, body: edit.edited });
    const { editable } = await fetchVersions(target);
    const stored = convertSectionToBody({ ...editable });
    const body = await confirmChanges(edit, stored, formatSectionVersion);
    return body && callApi(`PATCH ${path}/{sectionId}`, { params: { id, sectionId }, body });
  });
}

export function useDeleteSection(target: SectionTarget): UseMutationResult<unknown, Error, string> {
  return useLibraryMutation((sectionId: string) =>
    callApi(`DELETE ${getSectionsPath(target)}/{sectionId}`, {
      params: { id: target.actId, sectionId },
    }),
  );
}
