import { randomUUID } from 'expo-crypto';
import { useRef, type RefObject } from 'react';

import { hasErrorCode } from '../services/api/ApiError';

export type IdempotentCall = <Result>(
  sendAttempt: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

/** Every attempt from one form carries the same key, so a retry after a timeout creates no duplicate. */
export function useIdempotentCall(): {
  callIdempotently: IdempotentCall;
  idempotencyKeyRef: RefObject<string>;
} {
  const idempotencyKeyRef = useRef(randomUUID());

  const callIdempotently: IdempotentCall = async (sendAttempt) => {
    try {
      return await sendAttempt({ 'Idempotency-Key': idempotencyKeyRef.current });
    } catch (error) {
      // The person now knows that the earlier text arrived, so another tap means a new item.
      if (hasErrorCode(error, 'idempotency_key_reused')) idempotencyKeyRef.current = randomUUID();
      throw error;
    }
  };

  return { callIdempotently, idempotencyKeyRef };
}
