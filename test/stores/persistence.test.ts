import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore, waitForHydration } from '../../src/stores/persistence';

async function createHydratedStore() {
  const store = createPersistedStore({ name: 'counter', version: 1, initialState: { count: 0 } });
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
