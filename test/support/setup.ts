import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import type { StoreApi } from 'zustand';

const mockCreatedStores = new Set<StoreApi<unknown>>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Stores are module singletons. Recording them lets each test start from their initial state.
jest.mock('zustand/vanilla', () => ({
  createStore(initializer: unknown) {
    const store = jest.requireActual('zustand/vanilla').createStore(initializer);
    mockCreatedStores.add(store);
    return store;
  },
}));

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  for (const store of mockCreatedStores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
