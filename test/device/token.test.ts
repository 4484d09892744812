import * as SecureStore from 'expo-secure-store';
import { tokenService } from '../../src/services/device/token';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

test('a written token is read back', async () => {
  await tokenService.writeToken('session-token');

  expect(await tokenService.readToken()).toBe('session-token');
});

test('a deleted token reads as null', async () => {
  await tokenService.writeToken('session-token');

  await tokenService.deleteToken();

  expect(await tokenService.readToken()).toBeNull();
});

test('the token is stored for this device only', async () => {
  await tokenService.writeToken('session-token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'session-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
