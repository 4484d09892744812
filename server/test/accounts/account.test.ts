import { expect, test } from 'vitest';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp({ GRIEVANCE_CONTACT: 'privacy@pairvi.test' });

async function patchNewAccount(payload: object) {
  const { headers } = await createAccount(app);
  const response = await app.inject({ method: 'PATCH', url: '/me', headers, payload });
  return { response, stored: (await app.inject({ url: '/me', headers })).json() };
}

test.each([{ name: 'आशा वर्मा' }, { language: 'hi' }, { mailNotifications: false }])(
  'PATCH /me stores %j',
  async (changes) => {
    const { stored } = await patchNewAccount(changes);

    expect(stored).toMatchObject({
      name: 'Asha Verma',
      language: 'en',
      mailNotifications: true,
      ...changes,
    });
  },
);

test('PATCH /me cannot change the role or the editor flag', async () => {
  const { response } = await patchNewAccount({ role: 'advocate', isEditor: true });

  expect(response.json()).toMatchObject({ role: 'user', isEditor: false });
});

test('PATCH /me refuses a blank name', async () => {
  const { response } = await patchNewAccount({ name: '  ' });

  expect(response.json().fieldErrors).toEqual({ name: 'This is required.' });
});

test('the grievance contact is available before registration', async () => {
  const response = await app.inject({ url: '/privacy' });

  expect(response.json().grievanceContact).toBe('privacy@pairvi.test');
});
