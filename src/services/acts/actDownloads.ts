import { t } from 'i18next';

import { showSnackbar } from '../../stores/feedbackStore';
import { listSavedActs, openSavedAct, saveAct, setActWithdrawn } from '../../stores/savedActStore';
import { createSessionCheck } from '../../stores/sessionCheck';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { createMemoryCopy } from './actCopy';
import type { ActCopy, ActDocument } from './types';

const MAX_IDS_PER_REQUEST = 100;

let lastSave: Promise<void> = Promise.resolve();

/** Saves run one at a time, because each deletes the act's other copies. */
function enqueueSave(actDocument: ActDocument, isSameSession: () => boolean): Promise<void> {
  lastSave = lastSave
    .then(() => (isSameSession() ? saveAct(actDocument) : undefined))
    .catch(() => showSnackbar({ kind: 'error', text: t('acts.saveFailed') }));
  return lastSave;
}

export function getActQueryKey(actId: string): string[] {
  return ['actCopy', actId];
}

/** Opens the saved copy, or downloads the act and saves it while the person reads. */
export async function openAct(actId: string): Promise<ActCopy> {
  const savedCopy = await openSavedAct(actId);
  if (savedCopy) return savedCopy;

  const isSameSession = createSessionCheck();
  const actDocument = await callApi('GET /acts/{id}/sections', { params: { id: actId } });
  void enqueueSave(actDocument, isSameSession);
  return createMemoryCopy(actDocument);
}

/** Saves the server's text of an act, in place of any earlier copy. */
export async function downloadAct(actId: string): Promise<void> {
  const isSameSession = createSessionCheck();
  const actDocument = await callApi('GET /acts/{id}/sections', { params: { id: actId } });
  const queryKey = getActQueryKey(actId);
  // The save deletes the earlier files, so a screen that is open, or opens meanwhile, reads memory.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ActCopy>(queryKey, createMemoryCopy(actDocument));
  await enqueueSave(actDocument, isSameSession);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
}

/** Downloads each saved act that has changed on the server, and returns their count. */
export async function refreshSavedActs(): Promise<number> {
  const savedVersions = new Map((await listSavedActs()).map((act) => [act.id, act.contentVersion]));
  const uncheckedIds = [...savedVersions.keys()];
  let changedCount = 0;
  while (uncheckedIds.length > 0) {
    const ids = uncheckedIds.splice(0, MAX_IDS_PER_REQUEST);
    const query = { ids: ids.join(','), limit: MAX_IDS_PER_REQUEST };
    const { items } = await callApi('GET /acts', { query });
    for (const id of ids) await setActWithdrawn(id, !items.some((act) => act.id === id));
    const changedActs = items.filter((act) => act.contentVersion !== savedVersions.get(act.id));
    for (const { id } of changedActs) await downloadAct(id);
    changedCount += changedActs.length;
  }
  return changedCount;
}
