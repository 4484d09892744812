import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { expect, it } from 'vitest';
import type { Page } from '../../src/lib/pagination.js';
import type { ContactRequest } from '../../src/modules/requests/schemas.js';
import { createAccount, createEditor, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { buildProfileFields, createAdvocate } from '../support/profiles.js';
import { postRequest } from '../support/requests.js';
import { createClient } from './client.js';
import {
  initialProfileArbitrary,
  predictChanges,
  stepArbitrary,
  type Model,
  type Step,
} from './state-model.js';

const app = await createTestApp({ DAILY_REQUEST_LIMIT: '1000' });
const client = createClient(app);
const editor = await createEditor(app);

interface System {
  user: TestAccount;
  advocate: TestAccount;
  requestIds: string[];
}

async function executeStep(
  { user, advocate, requestIds }: System,
  { action, requestIndex }: Step,
): Promise<LightMyRequestResponse> {
  const requestId = requestIds[requestIndex % requestIds.length] ?? randomUUID();
  switch (action) {
    case 'submit':
      return client.post(advocate, '/me/profile/submit');
    case 'approve':
    case 'reject':
    case 'revoke': {
      const { revision } = (await client.get(advocate, '/me/profile')).json();
      return client.post(editor, `/editor/profiles/${advocate.id}/${action}`, {
        revision,
        reason: 'Not on the roll.',
      });
    }
    case 'show':
    case 'hide':
      return client.put(advocate, '/me/profile/visibility', { visible: action === 'show' });
    case 'editBio':
      return client.put(advocate, '/me/profile', { bio: `Version ${requestIndex}` });
    case 'editIdentity':
      return client.put(advocate, '/me/profile', { enrolmentNo: buildProfileFields().enrolmentNo });
    case 'send': {
      const response = await postRequest(app, user, { advocateId: advocate.id });
      if (response.statusCode === 201) requestIds.push(response.json().id);
      return response;
    }
    case 'read':
    case 'accept':
    case 'decline':
      return client.post(advocate, `/inbox/${requestId}/${action}`);
    case 'withdraw':
    case 'block':
      return client.post(user, `/requests/${requestId}/${action}`);
    case 'unblock':
      return client.delete(user, `/blocks/${advocate.id}`);
  }
}

async function expectUserView({ user, advocate, requestIds }: System, model: Model): Promise<void> {
  const isListed = model.status === 'verified' && model.visible;
  const search = await client.get(user, '/advocates?limit=100');
  const detail = await client.get(user, `/advocates/${advocate.id}`);
  const { items } = (await client.get(user, '/requests/mine')).json<Page<ContactRequest>>();

  expect(search.body.includes(advocate.id)).toBe(isListed);
  expect(detail.statusCode).toBe(isListed ? 200 : 404);
  expect(items.filter((request) => request.advocate.listing)).toHaveLength(
    isListed ? items.length : 0,
  );
  expect(requestIds.map((id) => items.find((item) => item.id === id)?.status)).toEqual(
    model.requestStatuses,
  );
}

it('lists a profile only while it is verified and visible, under any sequence of actions', async () => {
  const reachedStatuses = new Set<string>();
  const property = fc.asyncProperty(
    initialProfileArbitrary,
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (initialProfile, steps) => {
      const system: System = {
        user: await createAccount(app),
        advocate: await createAdvocate(app, initialProfile),
        requestIds: [],
      };
      let model: Model = { ...initialProfile, isBlocked: false, requestStatuses: [] };

      for (const step of steps) {
        const changes = predictChanges(model, step);
        const { statusCode } = await executeStep(system, step);
        expect(statusCode, step.action).toBeOneOf(changes ? [200, 201, 204] : [403, 404, 409]);
        model = { ...model, ...changes };
        await expectUserView(system, model);
        for (const status of [model.status, ...model.requestStatuses]) reachedStatuses.add(status);
      }

      await client.post(system.advocate, '/me/deletion');
      await expectUserView(system, { ...model, visible: false });
    },
  );

  await fc.assert(property, { seed: 1961, numRuns: 12, unbiased: true });

  expect([...reachedStatuses].sort().join(' ')).toBe(
    'accepted declined draft pending read rejected sent verified withdrawn',
  );
}, 120_000);
