import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';
import { createFieldError } from '../../lib/api-error.js';
import { createTaskQueue } from '../../lib/task-queue.js';
import { messages } from './messages.js';

// OWASP's minimum for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const DUMMY_HASH = hashSync(randomUUID(), ARGON2_OPTIONS);

const runHashTask = createTaskQueue({ concurrency: 2, maxPendingCount: 256 });

/** Keyboards encode the same Devanagari text differently, so it is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return runHashTask(() => hash(password.normalize('NFKC'), ARGON2_OPTIONS));
}

/** Does the same work when there is no hash, so that timing does not reveal which accounts exist. */
export function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return runHashTask(() => verify(passwordHash ?? DUMMY_HASH, password.normalize('NFKC')));
}

export async function assertUncommonPassword(field: string, password: string): Promise<void> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  // zxcvbn leaves repeats such as "aaaaaaaa" out of its list because it matches them by pattern.
  const isRepetition = /^(.{1,4})\1+$/su.test(password);
  const isProductName = /^\P{Letter}*(pairvi|पैरवी)\P{Letter}*$/iu.test(password);
  if (
    isRepetition ||
    isProductName ||
    dictionary['passwords-common'].includes(password.toLowerCase())
  ) {
    throw createFieldError(field, messages.commonPassword);
  }
}
