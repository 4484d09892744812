import { createPortraitUpload } from '../../dev/seed/images';
import { buildProfileInput } from '../../dev/testInputs';
import { expect, test } from './fixtures';

test("a new profile is a hidden draft with the account's name", async ({ api }) => {
  const advocate = await api.createAccount({ name: 'Kabir Sethi', role: 'advocate' });

  expect(await api.call('GET /me/profile', { as: advocate })).toMatchObject({
    displayName: 'Kabir Sethi',
    status: 'draft',
    visible: false,
  });
});

for (const route of ['GET /me/profile', 'GET /editor/profiles'] as const) {
  test(`${route} is forbidden to a user`, async ({ api }) => {
    await expect(api.call(route, { as: await api.createAccount() })).rejects.toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });
}

test('a phone number is stored in international form', async ({ api }) => {
  const advocate = await api.createAccount({ role: 'advocate' });

  const profile = await api.call('PUT /me/profile', {
    as: advocate,
    body: { phone: '098765 43210' },
  });

  expect(profile.phone).toBe('+919876543210');
});

test('an enrolment year before 1950 is refused', async ({ api }) => {
  const advocate = await api.createAccount({ role: 'advocate' });

  const response = api.call('PUT /me/profile', { as: advocate, body: { enrolmentYear: 1949 } });

  await expect(response).rejects.toMatchObject({
    status: 400,
    fieldErrors: { enrolmentYear: expect.any(String) },
  });
});

test('a draft without practice areas cannot be submitted', async ({ api }) => {
  const advocate = await api.createAccount({ role: 'advocate' });
  await api.call('PUT /me/profile', {
    as: advocate,
    body: buildProfileInput({ practiceAreas: [] }),
  });

  await expect(api.call('POST /me/profile/submit', { as: advocate })).rejects.toMatchObject({
    status: 400,
    code: 'profile_incomplete',
    fieldErrors: { practiceAreas: expect.any(String) },
  });
});

test('a pending profile cannot be made visible', async ({ api }) => {
  const advocate = await api.createPendingAdvocate();

  const response = api.call('PUT /me/profile/visibility', {
    as: advocate,
    body: { visible: true },
  });

  await expect(response).rejects.toMatchObject({ status: 409, code: 'profile_not_verified' });
});

test('an approved profile is verified and still hidden', async ({ api }) => {
  const advocate = await api.createPendingAdvocate();

  await api.approveAdvocate(advocate);

  expect(await api.call('GET /me/profile', { as: advocate })).toMatchObject({
    status: 'verified',
    visible: false,
    barCouncil: 'maharashtra-goa',
  });
});

test('a decision on an older revision is refused', async ({ api }) => {
  const advocate = await api.createPendingAdvocate();
  const { accountId, revision } = await api.call('GET /me/profile', { as: advocate });
  await api.call('PUT /me/profile', { as: advocate, body: { bio: 'Changed during the review.' } });

  const response = api.call('POST /editor/profiles/{accountId}/approve', {
    as: await api.getEditor(),
    params: { accountId },
    body: { revision },
  });

  await expect(response).rejects.toMatchObject({ status: 409, code: 'stale_revision' });
});

test('a rejected profile carries the reason until it is resubmitted', async ({ api }) => {
  const advocate = await api.createPendingAdvocate();
  const { accountId, revision } = await api.call('GET /me/profile', { as: advocate });

  const rejected = await api.call('POST /editor/profiles/{accountId}/reject', {
    as: await api.getEditor(),
    params: { accountId },
    body: { revision, reason: 'Not on the roll.' },
  });
  const resubmitted = await api.call('POST /me/profile/submit', { as: advocate });

  expect(rejected).toMatchObject({ status: 'rejected', rejectionReason: 'Not on the roll.' });
  expect(resubmitted).toMatchObject({ status: 'pending', rejectionReason: null });
});

for (const { body, status, visible } of [
  { body: { displayName: 'Meera Joshi' }, status: 'pending', visible: false },
  { body: { enrolmentNo: 'MAH/7/2013' }, status: 'pending', visible: false },
  { body: { enrolmentYear: 2014 }, status: 'pending', visible: false },
  { body: { bio: 'A new biography.' }, status: 'verified', visible: true },
]) {
  test(`a listed profile is ${status} after a change of ${Object.keys(body)}`, async ({ api }) => {
    const advocate = await api.createListedAdvocate();

    expect(await api.call('PUT /me/profile', { as: advocate, body })).toMatchObject({
      status,
      visible,
    });
  });
}

test("an uploaded photo appears on the advocate's listing", async ({ api }) => {
  const advocate = await api.createListedAdvocate();
  const body = await createPortraitUpload('long', 0);

  const { photoUrl } = await api.call('POST /me/photo', { as: advocate, body });

  const listing = await api.call('GET /advocates/{accountId}', {
    as: await api.createAccount(),
    params: { accountId: advocate.account.id },
  });
  expect(photoUrl).toEqual(expect.any(String));
  expect(listing.photoUrl).toBe(photoUrl);
});

test('an approval is the newest entry of the audit log', async ({ api }) => {
  await api.createListedAdvocate({ displayName: 'Nandini Bose' });

  const { items } = await api.call('GET /editor/audit', { as: await api.getEditor() });

  expect(items[0]).toMatchObject({
    action: 'profile.approve',
    editorName: 'Devika Rao',
    targetTitle: 'Nandini Bose',
  });
});
