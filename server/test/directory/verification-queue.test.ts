import { describe, expect, it } from 'vitest';
import { createAdvocate, createListedAdvocate, type TestAdvocate } from '../support/profiles.js';
import { setUpVerification } from './verification-support.js';

const { app, createPendingAdvocate, sendDecision, getReview, resubmitProfile, getQueuePage } =
  await setUpVerification();

async function getQueue(query: string): Promise<{ ids: string[]; nextCursor: string | null }> {
  const page = await getQueuePage(query);
  return { ids: page.items.map(({ accountId }) => accountId), nextCursor: page.nextCursor };
}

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
