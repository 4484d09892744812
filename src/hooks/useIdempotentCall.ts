import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { hasErrorCode } from '../services/api/ApiError';

type IdempotentCall = <Result>(
  sendAttempt: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

/** Every attempt from one form carries the same key, so a retry after a timeout creates no duplicate. */
export function useIdempotentCall(): IdempotentCall {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);

  return async (sendAttempt) => {
    try {
      return await sendAttempt({ 'Idempotency-Key': idempotencyKey });
    } catch (error) {
      // The person now knows that the earlier text arrived, so another tap means a new item.
      if (hasErrorCode(error, 'idempotency_key_reused')) setIdempotencyKey(randomUUID());
      throw error;
    }
  };
}
