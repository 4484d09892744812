import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addAcceptedRequest,
  addMessage,
  type RequestOptions,
} from '../../dev/standIn/requestFactories';
import { pressControl } from './interactions';
import { renderApp, setSwitches, standIn } from './renderApp';

/** Opens, from My requests, a conversation that holds one message from the advocate. */
export async function renderConversation(options?: RequestOptions) {
  const request = addAcceptedRequest(standIn.state, options);
  addMessage(standIn.state, request.advocate, request.requestId, 'Any receipts?');
  await renderApp({ signedInAs: request.user, screen: 'MyRequests' });
  await pressControl(/2 unread/);
  await screen.findByLabelText(/^Meera Kulkarni, Any receipts/);
  return request;
}

export async function writeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send message' })));
}

export async function writeMessagesOffline(...texts: string[]) {
  await setSwitches({ offline: true });
  for (const text of texts) await writeMessage(text);
  await waitFor(() =>
    expect(screen.getAllByText("Not sent. You're offline.")).toHaveLength(texts.length),
  );
  await setSwitches({ offline: false });
}

export function listStoredTexts() {
  return standIn.state.requests[0]?.internal.messages.map(({ text }) => text);
}
