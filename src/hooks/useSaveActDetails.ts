import type { UseMutationResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import { confirmChanges, type Edit } from '../services/editConflicts';
import { formatActVersion } from '../utils/formatVersions';
import { convertActToDetails } from '../validation/acts';
import { useLibraryMutation, type ActDetails } from './useEditorActs';
import { useReferenceLabel } from './useReferenceData';

async function fetchDetails(id: string, isEdition: boolean): Promise<ActDetails> {
  const params = { id };
  if (!isEdition) return convertActToDetails(await callApi('GET /editor/acts/{id}', { params }));
  const { act, asOfDate, source } = await callApi('GET /editor/acts/{id}/edition', { params });
  return convertActToDetails({ ...act, asOfDate, source });
}

/** The server clears `repealedOn` and `replacedBy` in an act in force, so they go with `status`. */
function includeStatus(edit: Edit<ActDetails>): Edit<ActDetails> {
  const { touchedNames } = edit;
  const touchesRepeal = touchedNames.includes('repealedOn') || touchedNames.includes('replacedBy');
  return touchesRepeal ? { ...edit, touchedNames: [...touchedNames, 'status'] } : edit;
}

/**
 * Creates an act if there is no `id`. With `isEdition`, the edition takes the date and source. The
 * result is null if the editor declines to replace another editor's change.
 */
export function useSaveActDetails(
  id: string | undefined,
  isEdition: boolean,
): UseMutationResult<{ id: string } | null, Error, Edit<ActDetails>> {
  const getLabel = useReferenceLabel();
  return useLibraryMutation(async (edit: Edit<ActDetails>) => {
    if (!id) return callApi('POST /editor/acts', { body: edit.edited });
    const params = { id };
    const stored = await fetchDetails(id, isEdition);
    const changes = await confirmChanges(includeStatus(edit), stored, (details) =>
      formatActVersion(details, getLabel),
    );
    if (!changes) return null;
    if (!isEdition) return callApi('PATCH /editor/acts/{id}', { params, body: changes });
    const { asOfDate = stored.asOfDate ?? null, source, ...actChanges } = changes;
    await callApi('PATCH /editor/acts/{id}/edition', { params, body: { asOfDate, source } });
    if (Object.keys(actChanges).length === 0) return { id };
    return callApi('PATCH /editor/acts/{id}', { params, body: actChanges });
  });
}
