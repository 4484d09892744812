import { createAccountStore, saveChanges, waitForHydration } from './persistence';
import { createSessionCheck } from './sessionCheck';

/** Unsaved text by key. A draft is the JSON values of a form, or the text of a message. */
export const useDraftStore = createAccountStore<{ drafts: Record<string, unknown> }>({
  name: 'drafts',
  version: 1,
  initialState: { drafts: {} },
});

async function listDrafts(): Promise<Record<string, unknown>> {
  await waitForHydration(useDraftStore);
  return useDraftStore.getState().drafts;
}

export async function readDraft<Draft>(key: string): Promise<Draft | undefined> {
  return (await listDrafts())[key] as Draft | undefined;
}

export async function countDrafts(): Promise<number> {
  return Object.keys(await listDrafts()).length;
}

/** An undefined `draft` removes the entry. A failed write shows a message and does not reject. */
export async function saveDraft(key: string, draft: unknown): Promise<void> {
  const isSameSession = createSessionCheck();
  await waitForHydration(useDraftStore);
  const { [key]: earlierDraft, ...others } = useDraftStore.getState().drafts;
  if (draft === earlierDraft || !isSameSession()) return;
  saveChanges(useDraftStore, {
    drafts: draft === undefined ? others : { ...others, [key]: draft },
  });
}
