import { Type, type Static } from 'typebox';
import { Account } from '../accounts/schemas.js';

export const SuspendedAccount = Type.Pick(Account, ['id', 'name', 'email', 'role']);
export type SuspendedAccount = Static<typeof SuspendedAccount>;
