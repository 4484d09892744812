import { createAccountStore } from './persistence';

export const useLastCityStore = createAccountStore<{ city?: string }>({
  name: 'lastCity',
  version: 1,
  initialState: {},
});
