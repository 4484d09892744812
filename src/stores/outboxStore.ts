import { createAccountStore, waitForHydration } from './persistence';

/** A message that the server has not confirmed. Its `id` stays the same across attempts. */
export interface OutboxMessage {
  id: string;
  requestId: string;
  text: string;
}

export const useOutboxStore = createAccountStore<{ messages: OutboxMessage[] }>({
  name: 'outbox',
  version: 1,
  initialState: { messages: [] },
});

export async function countOutboxMessages(): Promise<number> {
  await waitForHydration(useOutboxStore);
  return useOutboxStore.getState().messages.length;
}

export async function addToOutbox(message: OutboxMessage): Promise<void> {
  await waitForHydration(useOutboxStore);
  await useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export async function removeFromOutbox(
  isObsolete: (message: OutboxMessage) => boolean,
): Promise<void> {
  await waitForHydration(useOutboxStore);
  const { messages } = useOutboxStore.getState();
  if (!messages.some(isObsolete)) return;
  await useOutboxStore.setState({ messages: messages.filter((message) => !isObsolete(message)) });
}
