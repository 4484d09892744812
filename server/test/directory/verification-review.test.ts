import { describe, expect, it } from 'vitest';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';
import { REASON, setUpVerification } from './verification-support.js';

const { app, createPendingAdvocate, sendDecision, getReview, resubmitProfile } =
  await setUpVerification();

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
