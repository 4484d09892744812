import { hash, randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Type } from 'typebox';
import type { Transaction } from '../db/client.js';
import { getOnlyRow } from '../db/rows.js';
import { idempotencyKeys } from '../db/schema/idempotency.js';
import { ApiError } from './api-error.js';
import type { LocalizedText } from './language.js';

export const IdempotencyHeaders = Type.Object({
  'idempotency-key': Type.Optional(Type.String({ minLength: 1, maxLength: 200 })),
});

interface CreationAttempt {
  accountId: string | null;
  idempotencyKey: string | undefined;
  /** The values that a retry must repeat. */
  content: object;
  /** The message of the 409 for a key that was used with other content. */
  conflictMessage: LocalizedText;
}

const KEY_LIFETIME = sql`interval '30 days'`;

/**
 * Returns the id for the resource that `tx` creates or, for a retry, the id of the resource that
 * the first attempt created. A simultaneous attempt waits until the first one's transaction ends.
 */
export async function reserveResourceId(
  tx: Transaction,
  { accountId, idempotencyKey, content, conflictMessage }: CreationAttempt,
): Promise<{ id: string; isRetry: boolean }> {
  const newId = randomUUID();
  if (!accountId || !idempotencyKey) return { id: newId, isRetry: false };

  const contentHash = hash('sha256', JSON.stringify(content));
  const expiresAt = sql`now() + ${KEY_LIFETIME}`;
  const firstAttempt = getOnlyRow(
    await tx
      .insert(idempotencyKeys)
      .values({ accountId, key: idempotencyKey, contentHash, resourceId: newId, expiresAt })
      .onConflictDoUpdate({
        target: [idempotencyKeys.accountId, idempotencyKeys.key],
        set: { expiresAt },
      })
      .returning(),
  );
  if (firstAttempt.contentHash !== contentHash) {
    throw new ApiError(409, 'idempotency_key_reused', conflictMessage).withResourceId(
      firstAttempt.resourceId,
    );
  }
  return { id: firstAttempt.resourceId, isRetry: firstAttempt.resourceId !== newId };
}
