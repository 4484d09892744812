import { describe, expect, it } from 'vitest';
import type { ErrorResponse } from '../../src/lib/schemas.js';
import { getCurrentYear } from '../../src/modules/profiles/calendar.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

const app = await createTestApp();
const user = createClient(app, await createAccount(app));

async function registerAdvocate() {
  return createClient(app, await createAccount(app, { role: 'advocate', name: 'Imran Shaikh' }));
}

describe('saving a profile', () => {
  it("starts as a hidden draft with the account's name", async () => {
    const advocate = await registerAdvocate();

    expect(await advocate.getProfile()).toMatchObject({
      displayName: 'Imran Shaikh',
      status: 'draft',
      visible: false,
      submittedAt: null,
    });
  });

  it('normalises typed values', async () => {
    const advocate = await registerAdvocate();

    const response = await advocate.put('/me/profile', {
      displayName: '  Anita  D’Souza ',
      courts: [' High Court', '', 'High Court '],
      enrolmentNo: 'UP०४५१२/०९',
      phone: '098765 43210',
      officeEmail: ' Office@Example.com',
    });

    expect(response.json()).toMatchObject({
      displayName: "Anita D'Souza",
      courts: ['High Court'],
      enrolmentNo: 'UP04512/09',
      phone: '+919876543210',
      officeEmail: 'office@example.com',
    });
  });

  it('clears blank fields and keeps an omitted field', async () => {
    const advocate = createClient(app, await createAdvocate(app, { phone: '+919876543210' }));

    const response = await advocate.put('/me/profile', { phone: ' ', state: '' });

    expect(response.json()).toMatchObject({ phone: null, state: null, city: 'Pune' });
  });

  it.each([
    ['phone', '12345'],
    ['officeEmail', 'office@example'],
    ['enrolmentYear', 1949],
    ['enrolmentYear', getCurrentYear() + 1],
    ['bio', 'a'.repeat(1501)],
    ['state', 'atlantis'],
    ['practiceAreas', ['astrology']],
  ])('refuses an invalid %s and names the field', async (field, value) => {
    const advocate = await registerAdvocate();

    const response = await advocate.put('/me/profile', { [field]: value });

    expect(response.statusCode).toBe(400);
    expect(Object.keys(response.json<ErrorResponse>().fieldErrors ?? {})).toEqual([
      expect.stringContaining(field),
    ]);
  });

  it('ignores a status and visibility in the body', async () => {
    const advocate = await registerAdvocate();

    const response = await advocate.put('/me/profile', { status: 'verified', visible: true });

    expect(response.json()).toMatchObject({ status: 'draft', visible: false });
  });

  it('takes the bar council from the first state and keeps it after a move', async () => {
    const advocate = await registerAdvocate();
    await advocate.put('/me/profile', { state: 'haryana' });

    const response = await advocate.put('/me/profile', { state: 'kerala', barCouncil: null });

    expect(response.json()).toMatchObject({ state: 'kerala', barCouncil: 'punjab-haryana' });
  });

  it('increments the revision once for each of several simultaneous saves', async () => {
    const advocate = await registerAdvocate();

    await Promise.all(['a', 'b', 'c', 'd'].map((bio) => advocate.put('/me/profile', { bio })));

    expect((await advocate.getProfile()).revision).toBe(5);
  });
});

describe('submitting a profile', () => {
  it('names every missing field and keeps the draft', async () => {
    const advocate = await registerAdvocate();
    await advocate.put('/me/profile', { city: 'Pune', enrolmentNo: 'pending' });

    const response = await advocate.post('/me/profile/submit');

    expect(Object.keys(response.json<ErrorResponse>().fieldErrors ?? {})).toEqual([
      'practiceAreas',
      'state',
      'enrolmentNo',
      'enrolmentYear',
    ]);
    expect(await advocate.getProfile()).toMatchObject({ status: 'draft', city: 'Pune' });
  });

  it.each([
    ['draft', 'pending'],
    ['rejected', 'pending'],
    ['pending', 'pending'],
    ['verified', 'verified'],
  ] as const)('leaves a %s profile %s', async (status, expectedStatus) => {
    const rejectionReason = status === 'rejected' ? 'Unreadable certificate' : null;
    const advocate = createClient(app, await createAdvocate(app, { status, rejectionReason }));

    const response = await advocate.post('/me/profile/submit');

    expect(response.json()).toMatchObject({ status: expectedStatus, rejectionReason: null });
  });
});

describe('editing a verified profile', () => {
  it.each([
    { displayName: 'Meera Joshi' },
    { enrolmentNo: 'MAH/77/2012' },
    { enrolmentYear: 2001 },
    { barCouncil: 'delhi' },
  ])('returns it to pending and hides it after %o', async (change) => {
    const advocate = createClient(app, await createListedAdvocate(app));

    const response = await advocate.put('/me/profile', change);

    expect(response.json()).toMatchObject({ status: 'pending', visible: false, verifiedAt: null });
  });

  it('keeps it listed when no identity field changes', async () => {
    const advocate = createClient(app, await createListedAdvocate(app));
    const profile = await advocate.getProfile();

    const response = await advocate.put('/me/profile', {
      ...profile,
      displayName: `${profile.displayName} `,
      state: 'goa',
    });

    expect(response.json()).toMatchObject({ status: 'verified', visible: true, state: 'goa' });
  });

  it.each([
    ['displayName', 'r.k. sharma', 'R. K. Sharma', 'verified'],
    ['displayName', 'Adv. Rutuja Deshmukh', 'Rutuja Deshmukh', 'verified'],
    ['displayName', 'Rutuja Deshmukh', 'Smt. Rutuja Deshmukh, Advocate', 'verified'],
    ['displayName', 'एडवोकेट राम वर्मा', 'श्री राम वर्मा', 'verified'],
    ['displayName', 'MR. RAM VERMA', 'Mr. Ram Verma', 'verified'],
    ['displayName', 'MS Rao', 'MR Rao', 'pending'],
    ['displayName', 'Advait Rao', 'Ait Rao', 'pending'],
    ['displayName', 'Adv. Rutuja Deshmukh', 'Adv. Rutuja Patil', 'pending'],
    ['enrolmentNo', 'mah / 501 / 2012', 'MAH/501/2012', 'verified'],
    ['enrolmentNo', 'MAH 502 2012', 'MAH 5022012', 'pending'],
    ['enrolmentNo', 'MAH/503 A B/2012', 'MAH/503 AB/2012', 'pending'],
  ])('with %s changed from "%s" to "%s" leaves it %s', async (field, before, after, status) => {
    const advocate = createClient(app, await createListedAdvocate(app, { [field]: before }));

    const response = await advocate.put('/me/profile', { [field]: after });

    expect(response.json()).toMatchObject({
      [field]: after,
      status,
      visible: status === 'verified',
    });
  });

  it('keeps it listed when a save converts its stored Devanagari digits', async () => {
    const advocate = await createListedAdvocate(app, { enrolmentNo: 'MAH/५०४/२०१२' });

    const response = await createClient(app, advocate).put('/me/profile', { bio: 'A new bio' });

    expect(response.json()).toMatchObject({ enrolmentNo: 'MAH/504/2012', visible: true });
  });

  it('refuses to empty a required field', async () => {
    const advocate = createClient(app, await createListedAdvocate(app));

    const response = await advocate.put('/me/profile', { practiceAreas: [] });

    expect(response.json()).toMatchObject({ code: 'profile_incomplete' });
  });
});

describe('visibility', () => {
  it.each(['draft', 'pending', 'rejected'] as const)(
    'cannot be turned on while %s',
    async (status) => {
      const advocate = createClient(app, await createAdvocate(app, { status }));

      const response = await advocate.put('/me/profile/visibility', { visible: true });

      expect(response.statusCode).toBe(409);
    },
  );

  it('removes a hidden profile from search and from the detail endpoint', async () => {
    const advocate = await createListedAdvocate(app, { displayName: 'Zubin Wadia' });

    await createClient(app, advocate).put('/me/profile/visibility', { visible: false });

    expect(await user.searchNames({ q: 'Zubin Wadia' })).toEqual([]);
    expect((await user.get(`/advocates/${advocate.id}`)).statusCode).toBe(404);
  });
});

describe('advocate detail', () => {
  it('gives the bar council, the date verified and the years of practice', async () => {
    const { id, profile } = await createListedAdvocate(app, {
      enrolmentYear: getCurrentYear() - 9,
    });

    const response = await user.get(`/advocates/${id}`);

    expect(response.json()).toMatchObject({
      barCouncil: 'maharashtra-goa',
      verifiedAt: profile.verifiedAt?.toISOString(),
      yearsOfPractice: 9,
    });
  });

  it.each([
    ['showPhone', 'phone', 'officeEmail'],
    ['showEmail', 'officeEmail', 'phone'],
  ])('with %s alone, has %s and omits %s', async (switchName, shownField, hiddenField) => {
    const { id } = await createListedAdvocate(app, {
      phone: '+919876543210',
      officeEmail: 'office@example.com',
      [switchName]: true,
    });

    const detail: unknown = (await user.get(`/advocates/${id}`)).json();

    expect(detail).toHaveProperty(shownField);
    expect(detail).not.toHaveProperty(hiddenField);
  });
});
