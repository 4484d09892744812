import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import type { Executor } from '../../src/db/client.js';
import { prepareOnce } from '../../src/db/prepared.js';
import { createTestApp } from '../support/app.js';

const { db, config } = await createTestApp();

function selectTransactionId(executor: Executor) {
  return executor.select({ id: sql<string>`id` }).from(sql`txid_current() as id`);
}

test('a statement runs inside the transaction that executes it', async () => {
  const getStatement = prepareOnce((executor) => selectTransactionId(executor).prepare('first'));
  await getStatement(db).execute();

  const results = await Promise.all(
    Array.from({ length: 3 * config.databasePoolSize }, () =>
      db.transaction(async (tx) => ({
        actual: await getStatement(tx).execute(),
        expected: await selectTransactionId(tx),
      })),
    ),
  );

  expect(results.map(({ actual }) => actual)).toEqual(results.map(({ expected }) => expected));
});

test('transactions build a statement at most once for each connection', async () => {
  const prepare = vi.fn((executor: Executor) => selectTransactionId(executor).prepare('second'));
  const getStatement = prepareOnce(prepare);

  for (let index = 0; index < 2 * config.databasePoolSize; index += 1) {
    await db.transaction((tx) => getStatement(tx).execute());
  }

  expect(prepare.mock.calls.length).toBeLessThanOrEqual(config.databasePoolSize);
});
