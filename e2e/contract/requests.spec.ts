import { SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import {
  createAcceptedRequest,
  createRequest,
  reachRequestLimit,
  sendMessage,
} from '../support/requests';
import { expect, test } from './fixtures';

test("a new request is in the inbox as sent, without the requester's email", async ({ api }) => {
  const { requestId, user, advocate } = await createRequest(api);

  const { items } = await api.call('GET /inbox', { as: advocate });

  expect(items).toMatchObject([
    { id: requestId, status: 'sent', unreadCount: 1, ...SAMPLE_REQUEST },
  ]);
  expect(items[0]?.requester).toEqual({ name: user.account.name });
});

for (const [action, status] of [
  ['read', 'read'],
  ['accept', 'accepted'],
  ['decline', 'declined'],
] as const) {
  test(`after ${action}, the user sees the status ${status}`, async ({ api }) => {
    const { requestId, user, advocate } = await createRequest(api);

    await api.call(`POST /inbox/{id}/${action}`, { as: advocate, params: { id: requestId } });

    expect((await api.call('GET /requests/mine', { as: user })).items).toMatchObject([{ status }]);
  });
}

test("accept reveals the requester's email and phone", async ({ api }) => {
  const { user, advocate } = await createAcceptedRequest(api, {
    preferredMethod: 'phone',
    phone: '098765 43210',
  });

  const { items } = await api.call('GET /inbox', { as: advocate });

  expect(items[0]?.requester).toMatchObject({ email: user.account.email, phone: '+919876543210' });
});

test('a fourth sent request is refused', async ({ api }) => {
  const { user, advocate } = await reachRequestLimit(api);

  await expect(createRequest(api, { user, advocate })).rejects.toMatchObject({
    status: 409,
    code: 'request_limit',
  });
});

test('a request that is withdrawn after it was read stays in the inbox', async ({ api }) => {
  const { requestId, user, advocate } = await createRequest(api);
  await api.call('POST /inbox/{id}/read', { as: advocate, params: { id: requestId } });

  await api.call('POST /requests/{id}/withdraw', { as: user, params: { id: requestId } });

  expect((await api.call('GET /inbox', { as: advocate })).items).toMatchObject([
    { status: 'withdrawn' },
  ]);
});

test('an unchanged replacement is refused', async ({ api }) => {
  const { requestId, user, advocate } = await createRequest(api);

  await expect(
    createRequest(api, { user, advocate, replacedRequestId: requestId }),
  ).rejects.toMatchObject({ status: 409, code: 'request_unchanged' });
});

test('a request to oneself is refused', async ({ api }) => {
  const advocate = await api.createListedAdvocate();

  await expect(createRequest(api, { user: advocate, advocate })).rejects.toMatchObject({
    status: 403,
    code: 'self_request',
  });
});

test('a hidden advocate keeps existing requests and receives no new one', async ({ api }) => {
  const { advocate } = await createRequest(api);

  await api.call('PUT /me/profile/visibility', { as: advocate, body: { visible: false } });

  await expect(createRequest(api, { advocate })).rejects.toMatchObject({
    status: 403,
    code: 'advocate_unavailable',
  });
  expect((await api.call('GET /inbox', { as: advocate })).items).toHaveLength(1);
});

test('a short message is refused with a field error', async ({ api }) => {
  await expect(createRequest(api, { message: 'Please help.' })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { message: expect.any(String) },
  });
});

test('reading the decision leaves later messages unread', async ({ api }) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  await sendMessage(api, advocate, requestId, 'Please call me.');

  await api.call('POST /requests/{id}/read', { as: user, params: { id: requestId } });

  expect(await api.call('GET /requests/unread', { as: user })).toEqual({ mine: 1, inbox: 0 });
});
