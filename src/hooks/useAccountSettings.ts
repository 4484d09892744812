import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../services/api/client';
import { queryClient } from '../services/api/queryClient';
import type { BodyOf } from '../services/api/types';
import { getServices } from '../services/registry';
import { ACCOUNT_DIRECTORY } from '../stores/persistence';
import { createSessionCheck } from '../stores/sessionCheck';
import { endSession, updateAccount, type Account } from '../stores/sessionStore';
import { useExclusiveMutation } from './useExclusiveMutation';

type PasswordInput = BodyOf<'POST /me/password/check'>;

/** Runs only after the password is checked, because anyone may be holding a signed-in phone. */
export type PasswordProtectedMutation = UseMutationResult<void, Error, PasswordInput>;

const EXPORT_PATH = `${ACCOUNT_DIRECTORY}/pairvi-data.json`;

function showSavedAccount(account: Account): void {
  updateAccount(account);
  void queryClient.invalidateQueries({ queryKey: ['account'] });
}

export function useUpdateAccount(): UseMutationResult<Account, Error, BodyOf<'PATCH /me'>> {
  return useExclusiveMutation({
    mutationFn: (body) => callApi('PATCH /me', { body }),
    onSuccess: showSavedAccount,
  });
}

export function useChangeEmail(): UseMutationResult<Account, Error, BodyOf<'PUT /me/email'>> {
  return useExclusiveMutation({
    mutationFn: (body) => callApi('PUT /me/email', { body }),
    onSuccess: showSavedAccount,
  });
}

export function useChangePassword(): UseMutationResult<unknown, Error, BodyOf<'PUT /me/password'>> {
  return useExclusiveMutation({ mutationFn: (body) => callApi('PUT /me/password', { body }) });
}

export function useSignOutOtherDevices(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => callApi('DELETE /me/sessions/others') });
}

async function exportAccountData(body: PasswordInput): Promise<void> {
  const isSameSession = createSessionCheck();
  await callApi('POST /me/password/check', { body });
  const accountData = await callApi('GET /me/export');
  if (!isSameSession()) return;
  const { files, sharing } = getServices();
  await files.writeText(EXPORT_PATH, JSON.stringify(accountData, null, 2));
  await sharing.shareFile(EXPORT_PATH, {
    mimeType: 'application/json',
    title: t('account.exportData'),
  });
}

export function useExportAccountData(): PasswordProtectedMutation {
  return useExclusiveMutation({ mutationFn: exportAccountData });
}

export function useRequestDeletion(): PasswordProtectedMutation {
  return useExclusiveMutation({
    mutationFn: async (body) => {
      await callApi('POST /me/password/check', { body });
      await callApi('POST /me/deletion');
      await endSession('deletionRequested');
    },
  });
}
