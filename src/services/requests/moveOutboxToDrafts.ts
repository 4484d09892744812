import { readDraft, saveDraft } from '../../stores/draftStore';
import { removeFromOutbox, useOutboxStore } from '../../stores/outboxStore';
import { waitForHydration } from '../../stores/persistence';
import { getMessageDraftKey } from './draftKeys';

/** Prepends each unsent message to its conversation's draft, so that nothing offers to retry it. */
export async function moveOutboxToDrafts(): Promise<void> {
  await waitForHydration(useOutboxStore);
  const newestFirst = [...useOutboxStore.getState().messages].reverse();
  for (const { id, requestId, text } of newestFirst) {
    const key = getMessageDraftKey(requestId);
    const draft = await readDraft<string>(key);
    await saveDraft(key, draft ? `${text}\n\n${draft}` : text);
    await removeFromOutbox((message) => message.id === id);
  }
}
