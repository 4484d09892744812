import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { listQueuedMail } from '../support/mail.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';
import { REASON, setUpVerification } from './verification-support.js';

const {
  app,
  editorAccount,
  editor,
  createPendingAdvocate,
  sendDecision,
  getReview,
  resubmitProfile,
  reopenProfile,
} = await setUpVerification();

describe('decisions', () => {
  it('lists an approved profile only once the advocate makes it visible', async () => {
    const advocate = await createPendingAdvocate();
    await sendDecision('approve', advocate);
    const namesWhileHidden = await editor.searchNames();

    await createClient(app, advocate).put('/me/profile/visibility', { visible: true });

    expect(namesWhileHidden).toEqual([]);
    expect(await editor.searchNames()).toEqual(['Meera Kulkarni']);
  });

  it('refuses a rejection with a blank reason', async () => {
    const response = await sendDecision('reject', await createPendingAdvocate(), '  ');

    expect(response.json()).toHaveProperty('fieldErrors.reason');
  });

  it('makes a revoked profile rejected and hidden', async () => {
    const advocate = await createListedAdvocate(app);

    await sendDecision('revoke', advocate);

    expect(await createClient(app, advocate).getProfile()).toMatchObject({
      status: 'rejected',
      visible: false,
      rejectionReason: REASON,
    });
  });

  it('releases the enrolment number of a revoked profile that awaits erasure', async () => {
    const impostor = await createListedAdvocate(app, { enrolmentNo: 'MAH/77/2012' });
    const advocate = await createPendingAdvocate({ enrolmentNo: 'MAH/77/2012' });
    await createClient(app, impostor).post('/me/deletion');

    await sendDecision('revoke', impostor);

    expect((await sendDecision('approve', advocate)).json().status).toBe('verified');
  });

  it.each(['approve', 'reject'])('refuses to %s an older revision', async (decision) => {
    const advocate = await createPendingAdvocate();
    await createClient(app, advocate).put('/me/profile', { displayName: 'Another Person' });

    const response = await sendDecision(decision, advocate);

    expect([response.statusCode, response.json()]).toMatchObject([409, { code: 'stale_revision' }]);
  });

  it.each([
    ['approve', 'draft'],
    ['approve', 'rejected'],
    ['reject', 'verified'],
    ['revoke', 'pending'],
  ] as const)('refuses to %s a %s profile', async (decision, status) => {
    const response = await sendDecision(decision, await createAdvocate(app, { status }));

    expect(response.statusCode).toBe(409);
  });

  it("refuses a decision on the editor's own profile", async () => {
    const advocate = await createAdvocate(app, { status: 'pending' }, { isEditor: true });

    const response = await createClient(app, advocate).post(
      `/editor/profiles/${advocate.id}/approve`,
      { revision: advocate.profile.revision },
    );

    expect(response.statusCode).toBe(403);
  });

  it('verifies one of two simultaneous spellings of an enrolment number', async () => {
    const advocates = [
      await createPendingAdvocate({ enrolmentNo: 'MAH/1234/2012' }),
      await createPendingAdvocate({ enrolmentNo: 'mah-01234/12' }),
    ];

    const responses = await Promise.all(
      advocates.map((advocate) => sendDecision('approve', advocate)),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('verifies a number that another bar council also issued', async () => {
    await createListedAdvocate(app, { enrolmentNo: '1234/2012', barCouncil: 'delhi' });

    const response = await sendDecision(
      'approve',
      await createPendingAdvocate({ enrolmentNo: '1234/2012' }),
    );

    expect(response.json()).toMatchObject({ status: 'verified' });
  });
});

describe.each([
  ['approve', 'pending'],
  ['reject', 'pending'],
  ['revoke', 'verified'],
  ['reopen', 'rejected'],
] as const)('%s', (decision, status) => {
  it('is recorded in the audit log', async () => {
    const advocate = await createAdvocate(app, { status });

    await sendDecision(decision, advocate);

    const entries = await app.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.targetId, advocate.id));
    expect(entries).toMatchObject([
      { action: `profile.${decision}`, editorId: editorAccount.id, targetTitle: null },
    ]);
  });

  it('queues one mail, without the name or the reason', async () => {
    const advocate = await createAdvocate(app, { status });

    await sendDecision(decision, advocate);

    const mail = await listQueuedMail(app, advocate.id);
    expect(mail).toHaveLength(1);
    expect(JSON.stringify(mail)).not.toMatch(/Meera|on the roll/);
  });
});

describe('reopening', () => {
  it('makes a listed profile pending and hidden, at its earlier position', async () => {
    const submittedAt = new Date('2026-01-01');

    const response = await reopenProfile(
      await createListedAdvocate(app, { submittedAt }),
      'verified',
    );

    expect(response.json()).toMatchObject({
      status: 'pending',
      visible: false,
      verifiedAt: null,
      submittedAt: submittedAt.toISOString(),
    });
  });

  it('restores the review that preceded a mistaken rejection', async () => {
    const revoked = await createListedAdvocate(app);
    await sendDecision('revoke', revoked);
    const advocate = await resubmitProfile(revoked, { city: 'Nashik' });
    const { updatedAt, ...earlierReview } = await getReview(advocate);
    await sendDecision('reject', advocate, 'A mistake.');

    await reopenProfile(advocate, 'rejected');

    expect(await getReview(advocate)).toMatchObject(earlierReview);
  });

  it('restores the changes that preceded a mistaken approval', async () => {
    const approved = await createPendingAdvocate();
    await sendDecision('approve', approved);
    const advocate = await resubmitProfile(approved, { displayName: 'Meera Joshi' });
    await sendDecision('approve', advocate);

    await reopenProfile(advocate, 'verified');

    expect((await getReview(advocate)).changes).toMatchObject([{ before: ['Meera Kulkarni'] }]);
  });

  it('keeps a revocation in the review', async () => {
    const advocate = await createListedAdvocate(app);
    await sendDecision('revoke', advocate);

    await reopenProfile(advocate, 'rejected');

    expect(await getReview(advocate)).toMatchObject({
      status: 'pending',
      refusals: [{ action: 'revoke' }],
    });
  });

  it('is refused if the status is not the one that the editor saw', async () => {
    const response = await reopenProfile(await createListedAdvocate(app), 'rejected');

    expect([response.statusCode, response.json()]).toMatchObject([409, { code: 'stale_status' }]);
  });

  it('is refused for a profile that has become incomplete', async () => {
    const advocate = await createAdvocate(app, { status: 'rejected', practiceAreas: [] });

    const response = await reopenProfile(advocate, 'rejected');

    expect(response.json()).toMatchObject({ code: 'profile_incomplete' });
  });
});

it('exports the decisions on a profile to its advocate', async () => {
  const advocate = await createPendingAdvocate();
  await sendDecision('reject', advocate);

  const response = await createClient(app, advocate).get('/me/export');

  expect(response.json().profileDecisions).toMatchObject([
    { action: 'reject', reason: REASON, snapshot: { city: ['Pune'] } },
  ]);
});
