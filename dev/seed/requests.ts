import { randomUUID } from 'node:crypto';
import type { TestApi } from '../testApi';
import type { Session } from '../launch';
import { registerAccount } from './accounts';
import { SAMPLE_REQUESTS, type SampleRequest } from './data/requests';

function findSession(sessions: Session[], name: string): Session {
  const session = sessions.find(({ account }) => account.name === name);
  if (!session) throw new Error(`No seeded account is named "${name}"`);
  return session;
}

async function seedRequest(
  api: TestApi,
  sample: SampleRequest,
  sessions: Session[],
): Promise<void> {
  const user = findSession(sessions, sample.userName);
  const advocate = findSession(sessions, sample.advocateName);
  const { id } = await api.call('POST /requests', {
    as: user,
    body: { ...sample.fields, advocateId: advocate.account.id },
  });
  const params = { id };

  if (sample.status === 'withdrawn') {
    await api.call('POST /requests/{id}/withdraw', { as: user, params });
  } else if (sample.status === 'read') {
    await api.call('POST /inbox/{id}/read', { as: advocate, params });
  } else if (sample.status === 'accepted') {
    await api.call('POST /inbox/{id}/accept', { as: advocate, params });
  } else if (sample.status === 'declined') {
    await api.call('POST /inbox/{id}/decline', {
      as: advocate,
      params,
      body: { note: sample.declineNote },
    });
  }

  for (const [sender, text] of sample.messages ?? []) {
    const options = { as: sender === 'user' ? user : advocate, params };
    const messageId = randomUUID();
    await api.call('POST /requests/{id}/messages', { ...options, body: { id: messageId, text } });
    await api.call('POST /requests/{id}/messages/read', { ...options, body: { messageId } });
  }

  if (sample.advocateReport) {
    await api.call('POST /requests/{id}/report', {
      as: advocate,
      params,
      body: sample.advocateReport,
    });
  }
}

export async function seedRequests(api: TestApi, advocates: Session[]): Promise<void> {
  const userNames = new Set(SAMPLE_REQUESTS.map(({ userName }) => userName));
  const users = await Promise.all([...userNames].map((name) => registerAccount(api, name, 'user')));
  for (const sample of SAMPLE_REQUESTS) {
    await seedRequest(api, sample, [...users, ...advocates]);
  }
}

export async function seedDeletionRequest(api: TestApi): Promise<void> {
  await api.call('POST /me/deletion', { as: await registerAccount(api, 'Kiran Thapa', 'user') });
}
