import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { advocateProfiles, type ProfileRow } from '../../src/db/schema/profiles.js';
import type { ProfileReview, QueuePage } from '../../src/modules/verification/schemas.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { listQueuedMail } from '../support/mail.js';
import { createAdvocate, createListedAdvocate, type TestAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

const REASON = 'The number is not on the roll.';

const app = await createTestApp();
const editorAccount = await createEditor(app);
const editor = createClient(app, editorAccount);

beforeEach(async () => {
  await app.db.delete(advocateProfiles);
});

function createPendingAdvocate(overrides: Partial<ProfileRow> = {}): Promise<TestAdvocate> {
  return createAdvocate(app, { status: 'pending', ...overrides });
}

function sendDecision(decision: string, { id, profile }: TestAdvocate, reason = REASON) {
  const { revision, status } = profile;
  return editor.post(`/editor/profiles/${id}/${decision}`, { revision, status, reason });
}

async function getReview({ id }: TestAdvocate): Promise<ProfileReview> {
  return (await editor.get(`/editor/profiles/${id}`)).json();
}

function reopenProfile({ id }: TestAdvocate, status: 'verified' | 'rejected') {
  return editor.post(`/editor/profiles/${id}/reopen`, { status });
}

/** Returns the advocate with the profile's new revision. */
async function resubmitProfile(advocate: TestAdvocate, changes = {}): Promise<TestAdvocate> {
  const client = createClient(app, advocate);
  await client.put('/me/profile', changes);
  const { revision } = (await client.post('/me/profile/submit')).json();
  return { ...advocate, profile: { ...advocate.profile, revision } };
}

async function getQueuePage(query = ''): Promise<QueuePage> {
  return (await editor.get(`/editor/profiles?${query}`)).json();
}

async function getQueue(query: string): Promise<{ ids: string[]; nextCursor: string | null }> {
  const page = await getQueuePage(query);
  return { ids: page.items.map(({ accountId }) => accountId), nextCursor: page.nextCursor };
}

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

describe('queue', () => {
  it('pages through pending profiles by longest wait', async () => {
    const newer = await createPendingAdvocate({ submittedAt: new Date('2026-02-01') });
    const older = await createPendingAdvocate({ submittedAt: new Date('2026-01-01') });
    await createAdvocate(app);

    const firstPage = await getQueue('status=pending&limit=1');
    const secondPage = await getQueue(`status=pending&limit=1&cursor=${firstPage.nextCursor}`);

    expect([firstPage.ids, secondPage]).toEqual([
      [older.id],
      { ids: [newer.id], nextCursor: null },
    ]);
  });

  it('omits an account that requested deletion', async () => {
    await createAdvocate(app, { status: 'pending' }, { deletionRequested: true });

    expect((await getQueue('')).ids).toEqual([]);
  });

  it.each(['shaikh', 'MAH-55/99', 'MAH/055', '55'])(
    'finds a verified profile by "%s"',
    async (q) => {
      const { id } = await createListedAdvocate(app, {
        displayName: 'Imran Shaikh',
        enrolmentNo: 'MAH/55/1999',
      });
      await createListedAdvocate(app, { enrolmentNo: 'MAH/550/1999' });

      expect((await getQueue(`status=verified&q=${q}`)).ids).toEqual([id]);
    },
  );

  it('names the statuses that have a person who is not pending', async () => {
    await createListedAdvocate(app, { displayName: 'Imran Shaikh' });
    await createAdvocate(app, { status: 'rejected' });

    expect((await getQueuePage('status=pending&q=imran')).matchingStatuses).toEqual(['verified']);
  });

  it('flags a resubmission', async () => {
    await createPendingAdvocate();
    const advocate = await createPendingAdvocate();
    await sendDecision('reject', advocate);

    await resubmitProfile(advocate);

    expect((await getQueuePage()).items.map((item) => item.isResubmission)).toEqual([false, true]);
  });

  it.each([
    ['verified', true],
    ['pending', true],
    ['rejected', false],
    ['draft', false],
  ] as const)('flags a number that a %s profile also has: %s', async (status, hasDuplicate) => {
    await createPendingAdvocate({ enrolmentNo: 'MAH/9/2012' });
    await createAdvocate(app, { status, enrolmentNo: 'Mah. 09 of 2012' });

    expect((await getQueuePage()).items[0]).toMatchObject({ hasDuplicate });
  });

  it('flags a year that disagrees with the number', async () => {
    await createPendingAdvocate({ enrolmentYear: 2001 });

    expect((await getQueuePage()).items).toMatchObject([{ conflictingYear: 2012 }]);
  });
});

describe('a number under another bar council', () => {
  function createHolder(enrolmentNo: string): Promise<TestAdvocate> {
    return createListedAdvocate(app, { enrolmentNo, barCouncil: 'uttar-pradesh' });
  }

  it.each([
    ['UP01234/21', 'UP01234/21', true],
    ['U.P. 1234 of 2021', 'यूपी १२३४/२०२१', true],
    ['UP01234/21', '1234/2021', true],
    ['XYZ/1234/2021', 'xyz 1234/21', true],
    ['MAH/1234/2021', 'UP01234/21', false],
    ['No. 1234/2021', 'No. 1234/2021', false],
    ['UP01235/21', 'UP01234/21', false],
  ])('flags %s as a duplicate of %s: %s', async (enrolmentNo, holderNumber, hasDuplicate) => {
    await createHolder(holderNumber);
    await createPendingAdvocate({ enrolmentNo });

    expect((await getQueuePage()).items).toMatchObject([{ hasDuplicate }]);
  });

  it('is listed in the review of both profiles', async () => {
    const holder = await createHolder('UP01234/21');
    const applicant = await createPendingAdvocate({ enrolmentNo: 'UP01234/21' });

    expect((await getReview(applicant)).duplicates).toMatchObject([{ accountId: holder.id }]);
    expect((await getReview(holder)).duplicates).toMatchObject([{ accountId: applicant.id }]);
  });

  it('can still be approved', async () => {
    await createHolder('UP01234/21');
    const applicant = await createPendingAdvocate({ enrolmentNo: 'UP01234/21' });

    expect((await sendDecision('approve', applicant)).json().status).toBe('verified');
  });

  it.each([
    ['UP01234/21', 'uttar-pradesh'],
    ['Mah. 1234/21', null],
    ['XYZ/1234/21', null],
    ['1234/21', null],
  ])('gives %s the conflictingBarCouncil %s', async (enrolmentNo, conflictingBarCouncil) => {
    await createPendingAdvocate({ enrolmentNo });

    expect((await getQueuePage()).items).toMatchObject([{ conflictingBarCouncil }]);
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

describe('review of a resubmission', () => {
  it.each([
    ['reject', 'pending'],
    ['revoke', 'verified'],
  ] as const)('shows the decision to %s, and that nothing changed', async (action, status) => {
    const advocate = await createAdvocate(app, { status });
    await sendDecision(action, advocate);

    await resubmitProfile(advocate);

    expect(await getReview(advocate)).toMatchObject({
      refusals: [{ action, reason: REASON, decidedAt: expect.any(String) }],
      changesSinceRefusal: [],
    });
  });

  it('lists what changed since the refusal', async () => {
    const advocate = await createPendingAdvocate();
    await sendDecision('reject', advocate);

    await resubmitProfile(advocate, { city: 'Nashik' });

    expect((await getReview(advocate)).changesSinceRefusal).toEqual([
      { field: 'city', before: ['Pune'], after: ['Nashik'] },
    ]);
  });

  it('keeps a revocation after a later rejection', async () => {
    const advocate = await createListedAdvocate(app);
    await sendDecision('revoke', advocate);

    await sendDecision('reject', await resubmitProfile(advocate));

    expect((await getReview(advocate)).refusals).toMatchObject([
      { action: 'reject' },
      { action: 'revoke' },
    ]);
  });

  it('stops comparing with a refusal once the profile is approved', async () => {
    const advocate = await createPendingAdvocate();
    await sendDecision('reject', advocate);

    await sendDecision('approve', await resubmitProfile(advocate));

    expect((await getReview(advocate)).changesSinceRefusal).toBeNull();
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

describe('review', () => {
  it('has no findings for a consistent first submission', async () => {
    const review = await getReview(await createPendingAdvocate());

    expect(review).toMatchObject({ changes: null, duplicates: [], conflictingYear: null });
  });

  it('lists what changed since the last approval', async () => {
    const advocate = await createPendingAdvocate();
    await sendDecision('approve', advocate);

    await createClient(app, advocate).put('/me/profile', { enrolmentYear: 2001, courts: ['NCLT'] });

    expect((await getReview(advocate)).changes).toEqual([
      { field: 'enrolmentYear', before: ['2012'], after: ['2001'] },
      { field: 'courts', before: [], after: ['NCLT'] },
    ]);
  });

  it("names the next pending profile, omitting earlier ones and the editor's own", async () => {
    await createPendingAdvocate({ submittedAt: new Date('2026-01-01') });
    const current = await createPendingAdvocate({ submittedAt: new Date('2026-01-02') });
    const reviewer = await createAdvocate(
      app,
      { status: 'pending', submittedAt: new Date('2026-01-03') },
      { isEditor: true },
    );
    const next = await createPendingAdvocate({ submittedAt: new Date('2026-01-04') });

    const response = await createClient(app, reviewer).get(`/editor/profiles/${current.id}`);

    expect(response.json().nextPendingId).toBe(next.id);
  });

  it("has the account's reports and suspension", async () => {
    const advocate = await createAdvocate(app, { status: 'pending' }, { suspended: true });

    expect((await getReview(advocate)).reportHistory).toEqual({
      openReportCount: 0,
      upheldReportCount: 0,
      suspended: true,
    });
  });

  it("has the account's language", async () => {
    const advocate = await createAdvocate(app, { status: 'pending' }, { language: 'hi' });

    expect((await getReview(advocate)).accountLanguage).toBe('hi');
  });

  it('lists other profiles with the same number', async () => {
    const holder = await createListedAdvocate(app, { enrolmentNo: 'MAH/9/2012' });

    const review = await getReview(await createPendingAdvocate({ enrolmentNo: 'Mah. 09 of 2012' }));

    expect(review.duplicates).toMatchObject([{ accountId: holder.id, status: 'verified' }]);
  });

  it('reports a year that disagrees with the number', async () => {
    const advocate = await createPendingAdvocate({
      enrolmentNo: 'UP01234/21',
      enrolmentYear: 2001,
    });

    expect((await getReview(advocate)).conflictingYear).toBe(2021);
  });
});
