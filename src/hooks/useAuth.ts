import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLanguage } from '../i18n';
import { callApi } from '../services/api/client';
import type { BodyOf } from '../services/api/types';
import {
  endSession,
  startSession,
  updateAccount,
  useSessionStore,
  type Account,
} from '../stores/sessionStore';
import { useExclusiveMutation } from './useExclusiveMutation';

/** The signed-in account. Null on the screens that need no session. */
export function useAccount(): Account | null {
  return useSessionStore((session) => session.account);
}

async function signIn(body: BodyOf<'POST /auth/login'>): Promise<void> {
  await startSession(await callApi('POST /auth/login', { body }));
}

export function useSignIn(): UseMutationResult<void, Error, BodyOf<'POST /auth/login'>> {
  return useExclusiveMutation({ mutationFn: signIn });
}

export function useRegister(): UseMutationResult<void, Error, BodyOf<'POST /auth/register'>> {
  return useExclusiveMutation({
    mutationFn: async (body) => {
      await startSession(await callApi('POST /auth/register', { body }), { isNewAccount: true });
    },
  });
}

export function useRequestResetCode(): UseMutationResult<unknown, Error, { email: string }> {
  return useExclusiveMutation({
    mutationFn: (body) => callApi('POST /auth/password/forgot', { body }),
  });
}

export function useResetPassword(): UseMutationResult<
  unknown,
  Error,
  BodyOf<'POST /auth/password/reset'>
> {
  return useExclusiveMutation({
    mutationFn: (body) => callApi('POST /auth/password/reset', { body }),
  });
}

/** Signing out never waits for the server: offline, the discarded token is left to expire. */
export async function signOut(): Promise<void> {
  void Promise.allSettled([callApi('POST /auth/logout')]);
  await endSession('signedOut');
}

async function synchronizeAccount(): Promise<Account> {
  const language = getLanguage();
  const storedAccount = await callApi('GET /me');
  const account =
    storedAccount.language === language
      ? storedAccount
      : await callApi('PATCH /me', { body: { language } });
  updateAccount(account);
  return account;
}

/** Keeps the phone's copy of the account current, and the language of its mail equal to the app's. */
export function useAccountSync(): void {
  useQuery({ queryKey: ['account'], queryFn: synchronizeAccount });
}

/** Takes an advocate who has just registered to the Profile Editor. */
export function useAdvocateOnboarding(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const { isNewAccount, account } = useSessionStore.getState();
    if (isNewAccount && account?.role === 'advocate') navigation.navigate('ProfileEditor');
  }, [navigation]);
}
