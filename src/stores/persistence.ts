import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { useSyncExternalStore } from 'react';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { getServices } from '../services/registry';
import { showSnackbar } from './feedbackStore';

/** Every file that belongs to the signed-in account is stored under this FileService path. */
export const ACCOUNT_DIRECTORY = 'account';

const KEY_PREFIX = 'pairvi/';
const ACCOUNT_NAME_PREFIX = 'account/';

/** `setState` returns the promise of the write to AsyncStorage. */
export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', State]]>
>;

interface StoreDefinition<State> {
  name: string;
  /** The stored format's version. A change of format raises it and supplies `migrate`. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
}

const accountStoreResets: (() => Promise<void>)[] = [];

/**
 * zustand never finishes hydrating after a failed read or migration, which would hang the launch.
 * Both therefore run here, and a row that fails either counts as absent.
 */
function createStorage<State>({ version, migrate }: StoreDefinition<State>): PersistStorage<State> {
  return {
    async getItem(key): Promise<StorageValue<State> | null> {
      try {
        const json = await AsyncStorage.getItem(key);
        if (json === null) return null;
        const row = JSON.parse(json) as Required<StorageValue<State>>;
        if (row.version === version || !migrate) return row;
        return { version, state: migrate(row.state, row.version) };
      } catch (error) {
        console.warn(`Reading AsyncStorage key "${key}" failed`, error);
        return null;
      }
    },
    setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** Creates a store that belongs to the phone and outlives a sign-out. */
export function createPersistedStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => definition.initialState, {
      name: KEY_PREFIX + definition.name,
      version: definition.version,
      storage: createStorage(definition),
    }),
  );
}

/** Creates a store that belongs to the signed-in account, which `clearAccountData` empties. */
export function createAccountStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  const store = createPersistedStore({
    ...definition,
    name: ACCOUNT_NAME_PREFIX + definition.name,
  });
  accountStoreResets.push(async () => {
    // A read that is still running would bring the account's state back.
    await waitForHydration(store);
    await store.setState(definition.initialState, true);
  });
  return store;
}

/** Await this before a write: an earlier write would replace the stored state with a partial one. */
export async function waitForHydration<State>(store: PersistedStore<State>): Promise<void> {
  if (store.persist.hasHydrated()) return;
  await new Promise((resolve) => store.persist.onFinishHydration(resolve));
}

/** Applies `changes` at once, and tells the person if the phone cannot store them. */
export function saveChanges<State>(store: PersistedStore<State>, changes: Partial<State>): void {
  Promise.resolve(store.setState(changes)).catch(() =>
    showSnackbar({ kind: 'error', text: t('common.storageFull') }),
  );
}

export function useHasHydrated<State>(store: PersistedStore<State>): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}

export async function clearAccountData(): Promise<void> {
  // Files go first, so that a full disk has room for the stores' writes.
  await Promise.all([getServices().files.deletePath(ACCOUNT_DIRECTORY), Image.clearDiskCache()]);
  await Promise.allSettled(accountStoreResets.map((resetStore) => resetStore()));
  // Stores are created on first use, so some have stored state and no reset function.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX + ACCOUNT_NAME_PREFIX)),
  );
}
