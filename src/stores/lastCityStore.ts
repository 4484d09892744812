import type { QueryOf } from '../services/api/types';
import { createAccountStore } from './persistence';

/** `state` is stored only for a city whose name a city in another state shares. */
export const useLastCityStore = createAccountStore<
  Pick<QueryOf<'GET /advocates'>, 'city' | 'state'>
>({
  name: 'lastCity',
  version: 1,
  initialState: {},
});
