import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/audit.js';
import { advocateProfiles, type ProfileRow } from '../../src/db/schema/profiles.js';
import type { Page } from '../../src/lib/pagination.js';
import type { ProfileReview, ProfileSummary } from '../../src/modules/verification/schemas.js';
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
  return editor.post(`/editor/profiles/${id}/${decision}`, { revision: profile.revision, reason });
}

async function getReview({ id }: TestAdvocate): Promise<ProfileReview> {
  return (await editor.get(`/editor/profiles/${id}`)).json();
}

async function getQueue(query: string): Promise<{ ids: string[]; nextCursor: string | null }> {
  const page = (await editor.get(`/editor/profiles?${query}`)).json<Page<ProfileSummary>>();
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

  it.each(['shaikh', 'MAH-55/99'])('finds a verified profile by "%s"', async (q) => {
    const { id } = await createListedAdvocate(app, {
      displayName: 'Imran Shaikh',
      enrolmentNo: 'MAH/55/1999',
    });
    await createListedAdvocate(app);

    expect((await getQueue(`status=verified&q=${q}`)).ids).toEqual([id]);
  });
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
