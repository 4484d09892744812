import { AxiosError } from 'axios';
import { addAccount } from '../../dev/standIn/factories';
import { initializeTranslations } from '../../src/i18n';
import { callApi } from '../../src/services/api/client';
import { useLastCityStore } from '../../src/stores/lastCityStore';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
  useSessionStore,
} from '../../src/stores/sessionStore';
import { services, standIn } from '../support/renderApp';

const SAVED_FILE = 'account/saved.json';

async function startSessionWithSavedData() {
  const session = addAccount(standIn.state);
  await startSession(session);
  await services.files.writeText(SAVED_FILE, '{}');
  await useLastCityStore.setState({ city: 'Pune' });
  return session;
}

async function getSavedData() {
  return { hasFile: await services.files.hasFile(SAVED_FILE), ...useLastCityStore.getState() };
}

beforeEach(initializeTranslations);

test("sign-out removes the account's data", async () => {
  await startSessionWithSavedData();

  await endSession('signedOut');

  expect(await getSavedData()).toEqual({ hasFile: false });
});

test('after expiry, the same account keeps its data', async () => {
  const session = await startSessionWithSavedData();
  await expireSession();

  await startSession(session);

  expect(await getSavedData()).toEqual({ hasFile: true, city: 'Pune' });
});

test("after expiry, another account does not get the first one's data", async () => {
  await startSessionWithSavedData();
  await expireSession();

  await startSession(addAccount(standIn.state));

  expect(await getSavedData()).toEqual({ hasFile: false });
});

test('a token left by an uninstall does not sign in', async () => {
  await services.token.writeToken(addAccount(standIn.state).token);

  await restoreSession();

  expect(useSessionStore.getState().token).toBeNull();
});

test('a 401 deletes the token', async () => {
  await startSession({ ...addAccount(standIn.state), token: 'expired' });

  await expect(callApi('GET /me')).rejects.toMatchObject({ status: 401 });

  expect(await services.token.readToken()).toBeNull();
});

test("a 401 for an earlier session's token keeps the current session", async () => {
  const { token } = await startSessionWithSavedData();

  await expect(
    callApi('GET /me', { headers: { Authorization: 'Bearer earlier' } }),
  ).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().token).toBe(token);
});

test('a write is sent once, with a 15 s timeout', async () => {
  const adapter = jest.fn().mockRejectedValue(new AxiosError('timeout', AxiosError.ECONNABORTED));
  services.httpAdapter = adapter;

  await expect(callApi('POST /me/profile/submit')).rejects.toMatchObject({ code: 'timeout' });

  expect(adapter.mock.calls).toEqual([[expect.objectContaining({ timeout: 15_000 })]]);
});

test('an undecryptable token starts the app signed out', async () => {
  await startSessionWithSavedData();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(services.token, 'readToken').mockRejectedValue(new Error('Could not decrypt'));

  await restoreSession();

  expect(useSessionStore.getState().token).toBeNull();
});

test('sign-out completes when the token cannot be deleted', async () => {
  await startSessionWithSavedData();
  jest.spyOn(services.token, 'deleteToken').mockRejectedValue(new Error('Keystore unavailable'));

  await endSession('signedOut');
  await restoreSession();

  expect(useSessionStore.getState().token).toBeNull();
  expect(await getSavedData()).toEqual({ hasFile: false });
});
