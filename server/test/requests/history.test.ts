import { describe, expect, it } from 'vitest';
import type { ContactHistory } from '../../src/modules/requests/schemas.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createSentRequest, type TestRequest } from '../support/requests.js';
import { createClient } from './client.js';

const app = await createTestApp();
const client = createClient(app);

async function getHistory({ user, advocate }: TestRequest): Promise<ContactHistory> {
  return (await client.get(user, `/advocates/${advocate.id}/history`)).json();
}

describe('the history with an advocate', () => {
  it('holds only the requests between the caller and that advocate', async () => {
    const request = await createSentRequest(app);
    await createSentRequest(app, {}, { user: request.user });
    await createSentRequest(app, {}, { advocate: request.advocate });

    expect(await getHistory(request)).toMatchObject({
      isBlocked: false,
      requests: [{ id: request.id }],
    });
  });

  it.each(['withdraw', 'archive'])('omits a request after %s', async (action) => {
    const request = await createSentRequest(app);

    await client.post(request.user, `/requests/${request.id}/${action}`);

    expect((await getHistory(request)).requests).toEqual([]);
  });

  it.each([
    ['user', true],
    ['advocate', false],
  ] as const)('after a block by the %s has isBlocked %s', async (side, expected) => {
    const request = await createSentRequest(app);

    await client.post(request[side], `/requests/${request.id}/block`);

    expect((await getHistory(request)).isBlocked).toBe(expected);
  });
});

describe("a request's reportStatus", () => {
  it.each([
    ['user', 'advocate'],
    ['advocate', 'user'],
  ] as const)(
    'shows a report to the %s who made it, and not to the %s',
    async (side, otherSide) => {
      const request = await createSentRequest(app);
      const url = `/requests/${request.id}`;

      await client.post(request[side], `${url}/report`, { reason: 'spam' });

      expect((await client.get(request[side], url)).json().reportStatus).toBe('open');
      expect((await client.get(request[otherSide], url)).json().reportStatus).toBeNull();
    },
  );

  it("shows the editors' outcome", async () => {
    const { id, user } = await createSentRequest(app);
    const report = (await client.post(user, `/requests/${id}/report`, { reason: 'spam' })).json();

    await client.post(await createEditor(app), `/editor/reports/${report.id}/resolve`, {
      status: 'dismissed',
    });

    expect((await client.get(user, `/requests/${id}`)).json().reportStatus).toBe('dismissed');
  });
});
