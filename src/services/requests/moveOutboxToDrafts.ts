import { t } from 'i18next';

import { readDraft, saveDraft } from '../../stores/draftStore';
import { showSnackbar } from '../../stores/feedbackStore';
import { removeFromOutbox, useOutboxStore } from '../../stores/outboxStore';
import { waitForHydration } from '../../stores/persistence';
import { getMessageDraftKey } from './draftKeys';

/** On suspension, prepends each unsent message to its draft, so that nothing offers to retry it. */
export async function moveOutboxToDrafts(): Promise<void> {
  await waitForHydration(useOutboxStore);
  const newestFirst = [...useOutboxStore.getState().messages].reverse();
  for (const { id, requestId, text } of newestFirst) {
    const key = getMessageDraftKey(requestId);
    const draft = await readDraft<string>(key);
    await saveDraft(key, draft ? `${text}\n\n${draft}` : text);
    await removeFromOutbox((message) => message.id === id);
  }
  const count = newestFirst.length;
  if (count > 0)
    showSnackbar({ kind: 'error', text: t('moderation.ownSuspension.unsent', { count }) });
}
