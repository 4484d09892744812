import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` does nothing while an earlier call is pending. A form needs it, because
 * its button is disabled only after validation and a render, and its return key never is.
 */
export function useExclusiveMutation<Result, Input = void>(
  options: Omit<UseMutationOptions<Result, Error, Input>, 'mutationKey'>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  const mutate: typeof mutation.mutate = (...parameters) => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}
