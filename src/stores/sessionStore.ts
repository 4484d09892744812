import { create } from 'zustand';

import { queryClient } from '../services/api/queryClient';
import type { ResponseOf } from '../services/api/types';
import { getServices } from '../services/registry';
import { dismissFeedback } from './feedbackStore';
import {
  clearAccountData,
  createPersistedStore,
  saveChanges,
  waitForHydration,
} from './persistence';

export type Account = ResponseOf<'GET /me'>;
export type SessionEndReason = 'expired' | 'signedOut' | 'deletionRequested';

export interface Session {
  token: string | null;
  account: Account | null;
  /** True when the session began with registration. */
  isNewAccount: boolean;
  /** Why the previous session ended, for the notice on Sign in. */
  endReason: SessionEndReason | null;
}

interface StoredSession {
  /** Lets the app open to Home with no connection. The token is in the secure store. */
  account: Account | null;
  /** The account whose saved items are on this phone. It outlives an expired session. */
  dataOwnerId: string | null;
}

const SIGNED_OUT: Session = { token: null, account: null, isNewAccount: false, endReason: null };

export const useSessionStore = create<Session>(() => SIGNED_OUT);

const useStoredSession = createPersistedStore<StoredSession>({
  name: 'session',
  version: 1,
  initialState: { account: null, dataOwnerId: null },
});

/** Android's keystore can lose the key of a stored token. Signing in again replaces both. */
async function readStoredToken(): Promise<string | null> {
  try {
    return await getServices().token.readToken();
  } catch (error) {
    console.warn('Reading the session token failed', error);
    return null;
  }
}

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([readStoredToken(), waitForHydration(useStoredSession)]);
  // The iOS keychain outlives an uninstall, so a token without its account is not a session.
  const { account } = useStoredSession.getState();
  useSessionStore.setState(token && account ? { ...SIGNED_OUT, token, account } : SIGNED_OUT);
}

export async function startSession(
  { token, account }: { token: string; account: Account },
  { isNewAccount = false } = {},
): Promise<void> {
  if (useStoredSession.getState().dataOwnerId !== account.id) await clearAccountData();
  await getServices().token.writeToken(token);
  await useStoredSession.setState({ account, dataOwnerId: account.id });
  queryClient.clear();
  useSessionStore.setState({ token, account, isNewAccount, endReason: null });
}

/** Stores a newer copy of the signed-in account. A copy of any other account is ignored. */
export function updateAccount(account: Account): void {
  if (useSessionStore.getState().account?.id !== account.id) return;
  useSessionStore.setState({ account });
  saveChanges(useStoredSession, { account });
}

/** Records a suspension that a refused write has revealed. */
export function markAccountSuspended(): void {
  const { account } = useSessionStore.getState();
  if (account) updateAccount({ ...account, suspended: true });
}

async function discardCredentials(endReason: SessionEndReason): Promise<void> {
  useSessionStore.setState({ ...SIGNED_OUT, endReason });
  queryClient.clear();
  dismissFeedback();
  // A session needs both, so it stays ended after a restart if either deletion succeeds.
  await Promise.allSettled([
    getServices().token.deleteToken(),
    useStoredSession.setState({ account: null }),
  ]);
}

/** Returns to Sign in and keeps the saved items for the same account. */
export function expireSession(): Promise<void> {
  return discardCredentials('expired');
}

/** Returns to Sign in and removes the account's data from the phone, because phones are shared. */
export async function endSession(endReason: 'signedOut' | 'deletionRequested'): Promise<void> {
  await discardCredentials(endReason);
  await clearAccountData();
  await useStoredSession.setState({ account: null, dataOwnerId: null });
}
