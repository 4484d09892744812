import type { AccountRow } from '../db/schema/accounts.js';

/** The signed-in account on whose behalf a service runs. */
export type Caller = Pick<AccountRow, 'id' | 'email' | 'name' | 'role' | 'isEditor'>;
