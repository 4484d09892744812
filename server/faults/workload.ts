import { randomUUID } from 'node:crypto';
import type { Database } from '../src/db/client.js';
import { accounts, type AccountRow } from '../src/db/schema/accounts.js';
import { advocateProfiles } from '../src/db/schema/profiles.js';
import { contactRequests, conversationMessages } from '../src/db/schema/requests.js';
import { createSession } from '../src/modules/auth/sessions.js';
import type { RetryingClient } from './retrying-client.js';

interface Party {
  id: string;
  token: string;
}
export interface PartyPair {
  user: Party;
  advocate: Party;
}

const PAIR_COUNT = 20;
const CONVERSATIONS_PER_PAIR = 100;
const WRITES_PER_CONVERSATION = 5;
export const WRITE_COUNT = PAIR_COUNT * CONVERSATIONS_PER_PAIR * WRITES_PER_CONVERSATION;

async function createParty(db: Database, role: AccountRow['role']): Promise<Party> {
  const id = randomUUID();
  await db
    .insert(accounts)
    .values({ id, role, name: role, email: `${id}@example.test`, passwordHash: '' });
  return { id, token: await createSession(db, id) };
}

export async function createPartyPair(db: Database): Promise<PartyPair> {
  const advocate = await createParty(db, 'advocate');
  await db
    .insert(advocateProfiles)
    .values({ accountId: advocate.id, displayName: 'Advocate', status: 'verified', visible: true });
  return { advocate, user: await createParty(db, 'user') };
}

/** The sides alternate, so each write queues exactly one mail. */
async function writeConversation(
  client: RetryingClient,
  { user, advocate }: PartyPair,
): Promise<string[]> {
  const requestId = await client.post({
    path: '/requests',
    token: user.token,
    idempotencyKey: randomUUID(),
    body: {
      advocateId: advocate.id,
      subject: 'Deposit',
      message: 'The landlord has kept my deposit.',
      preferredMethod: 'in_app',
    },
  });
  await client.post({ path: `/inbox/${requestId}/accept`, token: advocate.token });
  const writeKeys = [`request ${requestId}`, `acceptance ${requestId}`];
  for (const { token } of [user, advocate, user]) {
    const body = { id: randomUUID(), text: 'Noted.' };
    writeKeys.push(
      `message ${await client.post({ path: `/requests/${requestId}/messages`, token, body })}`,
    );
  }
  return writeKeys;
}

/** Returns one key for each acknowledged write. */
export async function runWorkload(db: Database, client: RetryingClient): Promise<string[]> {
  const pairs = await Promise.all(Array.from({ length: PAIR_COUNT }, () => createPartyPair(db)));
  const writeKeys: string[] = [];
  await Promise.all(
    pairs.map(async (pair) => {
      for (let index = 0; index < CONVERSATIONS_PER_PAIR; index++) {
        writeKeys.push(...(await writeConversation(client, pair)));
      }
    }),
  );
  return writeKeys;
}

/** Returns the keys of the writes that the database holds. */
export async function listStoredWrites(db: Database): Promise<string[]> {
  const requests = await db.select().from(contactRequests);
  const messages = await db.select().from(conversationMessages);
  return [
    ...requests.map(({ id }) => `request ${id}`),
    ...requests.filter(({ status }) => status === 'accepted').map(({ id }) => `acceptance ${id}`),
    ...messages.map(({ id }) => `message ${id}`),
  ];
}
