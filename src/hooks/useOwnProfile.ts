import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PENDING_PROFILE_POLL_INTERVAL_MS } from '../constants/profile';
import {
  callApi,
  createUploadBody,
  getRequestHeaders,
  resolveApiUrl,
} from '../services/api/client';
import type { BodyOf, ResponseOf } from '../services/api/types';
import type { PickedFile } from '../services/device/types';
import { getServices } from '../services/registry';
import { showError } from '../stores/feedbackStore';
import { ACCOUNT_DIRECTORY } from '../stores/persistence';
import { createSessionCheck } from '../stores/sessionCheck';
import { useAccount } from './useAuth';

export type Profile = ResponseOf<'GET /me/profile'>;
export type ProfileChanges = BodyOf<'PUT /me/profile'>;
export type Certificate = NonNullable<Profile['certificate']>;

type ProfileMutation<Input> = UseMutationResult<Profile, Error, Input>;

/** Refetches on focus and polls while pending. Stays idle unless the account is an advocate's. */
export function useOwnProfile(): UseQueryResult<Profile> {
  const account = useAccount();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['ownProfile', account?.id],
    queryFn: ({ signal }) => callApi('GET /me/profile', { signal }),
    enabled: isFocused && account?.role === 'advocate',
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_PROFILE_POLL_INTERVAL_MS,
  });
}

function useProfileMutation<Input>(
  mutationFn: (input: Input) => Promise<Profile>,
): ProfileMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (profile) => {
      const queryKey = ['ownProfile', profile.accountId];
      // A read that began before the write would bring the older profile back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, profile);
      void queryClient.invalidateQueries({ queryKey: ['advocates'] });
    },
  });
}

export function useSaveProfile(): ProfileMutation<ProfileChanges> {
  return useProfileMutation((body) => callApi('PUT /me/profile', { body }));
}

export function useSubmitProfile(): ProfileMutation<void> {
  return useProfileMutation(() => callApi('POST /me/profile/submit'));
}

export function useSetVisibility(): ProfileMutation<boolean> {
  return useProfileMutation((visible) =>
    callApi('PUT /me/profile/visibility', { body: { visible } }),
  );
}

/** Uploads the profile's photo or certificate, or removes it when given null. */
export function useSetProfileFile(
  kind: 'photo' | 'certificate',
): ProfileMutation<PickedFile | null> {
  return useProfileMutation((file) =>
    file
      ? callApi(`POST /me/${kind}`, { body: createUploadBody(file) })
      : callApi(`DELETE /me/${kind}`),
  );
}

async function openCertificate({ fileUrl, fileType }: Certificate, title: string): Promise<void> {
  const { files, sharing } = getServices();
  const isSameSession = createSessionCheck();
  // One path for all, so that an editor's phone does not collect advocates' documents.
  const path = `${ACCOUNT_DIRECTORY}/certificate.${fileType}`;
  await files.downloadFile(resolveApiUrl(fileUrl), path, {
    headers: getRequestHeaders(),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  if (!isSameSession()) return files.deletePath(path);

  const mimeType = fileType === 'pdf' ? 'application/pdf' : 'image/jpeg';
  await sharing.shareFile(path, { mimeType, title });
}

export function useOpenCertificate(title: string): UseMutationResult<void, Error, Certificate> {
  return useMutation<void, Error, Certificate>({
    mutationFn: (certificate) => openCertificate(certificate, title),
    onError: showError,
  });
}
