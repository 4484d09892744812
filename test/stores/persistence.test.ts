import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  clearAccountData,
  createAccountStore,
  createPersistedStore,
  waitForHydration,
} from '../../src/stores/persistence';
import '../support/renderApp';

const COUNTER = { name: 'counter', version: 1, initialState: { count: 0 } };

async function createHydratedStore(overrides = {}) {
  const store = createPersistedStore({ ...COUNTER, ...overrides });
  await waitForHydration(store);
  return store;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a store starts from its stored state', async () => {
  await (await createHydratedStore()).setState({ count: 2 });

  expect((await createHydratedStore()).getState()).toEqual({ count: 2 });
});

test('a store with a corrupt row starts from its initial state', async () => {
  await AsyncStorage.setItem('pairvi/counter', '{"state":');

  expect((await createHydratedStore()).getState()).toEqual({ count: 0 });
});

test('a store whose read fails starts from its initial state', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  expect((await createHydratedStore()).getState()).toEqual({ count: 0 });
});

test('a row of an earlier version is migrated', async () => {
  await (await createHydratedStore()).setState({ count: 2 });
  const migrate = jest.fn(() => ({ count: 20 }));

  const store = await createHydratedStore({ version: 2, migrate });

  expect(migrate).toHaveBeenCalledWith({ count: 2 }, 1);
  expect(store.getState()).toEqual({ count: 20 });
});

test('a store whose migration fails starts from its initial state', async () => {
  await (await createHydratedStore()).setState({ count: 2 });
  const migrate = () => {
    throw new TypeError('storedState has no items');
  };

  expect((await createHydratedStore({ version: 2, migrate })).getState()).toEqual({ count: 0 });
});

test("a read that ends after sign-out does not restore the account's state", async () => {
  const row = JSON.stringify({ version: 1, state: { count: 2 } });
  jest
    .mocked(AsyncStorage.getItem)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(row), 0)));
  const store = createAccountStore(COUNTER);

  await Promise.all([clearAccountData(), waitForHydration(store)]);

  expect(store.getState()).toEqual({ count: 0 });
});
