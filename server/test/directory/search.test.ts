import { beforeEach, describe, expect, it } from 'vitest';
import { advocateProfiles } from '../../src/db/schema/profiles.js';
import { getCurrentYear } from '../../src/modules/profiles/calendar.js';
import { createAccount } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate, createListedAdvocate } from '../support/profiles.js';
import { createClient, type SearchParameters } from './support.js';

const app = await createTestApp();
const user = createClient(app, await createAccount(app));

beforeEach(async () => {
  await app.db.delete(advocateProfiles);
});

describe('filters', () => {
  beforeEach(async () => {
    await createListedAdvocate(app, {
      displayName: 'Meera',
      city: 'Bombay',
      languages: ['mr'],
      enrolmentYear: getCurrentYear() - 10,
    });
    await createListedAdvocate(app, {
      displayName: 'Imran',
      city: 'Bengaluru',
      state: 'karnataka',
      practiceAreas: ['tax', 'civil'],
      enrolmentYear: getCurrentYear() - 9,
    });
  });

  it.each<[SearchParameters, string[]]>([
    [{ q: ' ', areas: '', city: '', lang: '', minYears: '' }, ['Imran', 'Meera']],
    [{ areas: 'tax' }, ['Imran']],
    [{ areas: 'tax,family' }, ['Imran', 'Meera']],
    [{ city: ' MUMBAI ' }, ['Meera']],
    [{ city: 'मुम्बई' }, ['Meera']],
    [{ city: 'Mumbai, Maharashtra' }, ['Meera']],
    [{ city: 'bangalore' }, ['Imran']],
    [{ state: 'karnataka' }, ['Imran']],
    [{ lang: 'mr' }, ['Meera']],
    [{ minYears: '10' }, ['Meera']],
    [{ minYears: '100' }, []],
    [{ city: 'Mumbai', areas: 'tax' }, []],
  ])('%o finds %o', async (query, expectedNames) => {
    expect((await user.searchNames(query)).sort()).toEqual(expectedNames);
  });

  it.each<[SearchParameters, object | undefined]>([
    [{ city: 'Bengaluru', minYears: '10' }, { filter: 'minYears' }],
    [{ city: 'Mumbai', areas: 'cyber' }, { filter: 'areas' }],
    [
      { city: 'Nashik', areas: 'family' },
      { filter: 'city', state: 'maharashtra' },
    ],
    [{ city: 'Patna', areas: 'family' }, { filter: 'city' }],
    [{ q: 'Zubin' }, { filter: 'q' }],
    [{ city: 'Patna', areas: 'cyber' }, undefined],
    [{ city: 'Mumbai' }, undefined],
  ])('%o offers the relaxation %o', async (query, expectedRelaxation) => {
    expect((await user.searchAdvocates(query)).relaxation).toEqual(expectedRelaxation);
  });

  it.each(['areas=astrology', 'lang=xx', 'minYears=-1', 'cursor=abc', 'limit=1000'])(
    'refuses %s',
    async (query) => {
      expect((await user.get(`/advocates?${query}`)).statusCode).toBe(400);
    },
  );
});

describe('text', () => {
  it.each(['draft', 'pending', 'rejected', 'verified'] as const)(
    'does not find a %s profile that is not visible',
    async (status) => {
      await createAdvocate(app, { status, displayName: 'Meera Kulkarni' });
      await createListedAdvocate(app, { displayName: 'Meera Kulkarni Rao' });

      expect(await user.searchNames({ q: 'Meera Kulkarni' })).toEqual(['Meera Kulkarni Rao']);
    },
  );

  it.each([
    ['Laxmi Choudhary', 'Lakshmi Chowdhury'],
    ['लक्ष्मी चौधरी', 'Lakshmi Chowdhury'],
    ['राजे', 'Rajesh Sharma'],
    ['chowdhury l', 'Lakshmi Chowdhury'],
    ['Laksmhi', 'Lakshmi Chowdhury'],
    ['Adv. Mohd. Khan', 'Mohammed Khan'],
    ['D’Souza', "Anita D'Souza"],
    ['d souza', "Anita D'Souza"],
    ['RK Sharma', 'R. K. Sharma'],
    ['RK Sharma', 'Ram Kumar Sharma'],
    ['Ramkumar', 'Ram Kumar'],
    ['Jose', 'José Pinto'],
    ['Adv', 'Advait Rao'],
  ])('"%s" finds %s', async (q, displayName) => {
    await createListedAdvocate(app, { displayName });
    await createListedAdvocate(app);

    expect(await user.searchNames({ q })).toEqual([displayName]);
  });

  it.each([
    'admiralty',
    'Admiral',
    'shipwrecks',
    'Bombay Hi',
    'lawyer in Poona',
    'lady advocate pune',
    'महिला वकील पुणे',
    'MAH/4321/2012',
    '४३२१',
    'मुंबई उच्च न्यायालय',
    'Bombay HC',
    'Tamil speaking lawyer',
  ])('"%s" finds a profile by its other fields', async (q) => {
    await createListedAdvocate(app, {
      bio: 'Admiralty and shipwreck.',
      courts: ['Bombay High Court'],
      languages: ['ta'],
      enrolmentNo: 'MAH/4321/2012',
    });
    await createListedAdvocate(app, { displayName: 'Imran Shaikh', city: 'Nagpur' });

    expect(await user.searchNames({ q })).toEqual(['Meera Kulkarni']);
  });

  it.each(['%', "' | !a & (", '\\', '#', '😀', 'qzxwvk'])('"%s" finds nothing', async (q) => {
    await createListedAdvocate(app);

    expect(await user.searchNames({ q })).toEqual([]);
  });

  it("finds a court under its city's current name", async () => {
    await createListedAdvocate(app, { city: 'Nagpur', courts: ['Bombay High Court'] });

    expect(await user.searchNames({ q: 'Mumbai High Court' })).toEqual(['Meera Kulkarni']);
  });

  it.each(['Hydrabad', 'तेलंगाना'])('"%s" finds an advocate in Hyderabad', async (q) => {
    await createListedAdvocate(app, { city: 'Hyderabad', state: 'telangana' });
    await createListedAdvocate(app, { displayName: 'Imran Shaikh' });

    expect(await user.searchNames({ q })).toEqual(['Meera Kulkarni']);
  });

  it("lists a city's advocates before names that start like the city", async () => {
    for (const displayName of ['Puneet Jain', 'Puneet Rao', 'Puneeta Das', 'Asha Punekar']) {
      await createListedAdvocate(app, { displayName, city: 'Nagpur' });
    }
    await createListedAdvocate(app, { city: 'Pune' });

    const names = await user.searchNames({ q: 'lawyer in Pune' });

    expect([names[0], names.length]).toEqual(['Meera Kulkarni', 5]);
  });

  it('does not correct a name to one that is two edits away', async () => {
    await createListedAdvocate(app, { displayName: 'Seema Singh' });

    expect(await user.searchNames({ q: 'Sinha' })).toEqual([]);
  });

  it.each(['Anil Kumar', 'kumar anil', 'Advocate Anil Kumar'])(
    '"%s" lists the whole name before longer names',
    async (q) => {
      for (const surname of ['Sharma', 'Singh', 'Yadav', 'Gupta', 'Jha']) {
        await createListedAdvocate(app, { displayName: `Anil Kumar ${surname}` });
      }
      await createListedAdvocate(app, { displayName: 'Adv. Anil Kumar' });

      const names = await user.searchNames({ q });

      expect([names[0], names.length]).toEqual(['Adv. Anil Kumar', 6]);
    },
  );

  it('orders by exact name, similar name, other fields and then typing mistake', async () => {
    await createListedAdvocate(app, { displayName: 'Laxma Rao' });
    await createListedAdvocate(app, { displayName: 'Imran Shaikh', bio: 'Office in Laxmi Nagar.' });
    await createListedAdvocate(app, { displayName: 'Lakshmi Rao' });
    await createListedAdvocate(app, { displayName: 'Laxmi Rao' });

    expect(await user.searchNames({ q: 'Laxmi' })).toEqual([
      'Laxmi Rao',
      'Lakshmi Rao',
      'Imran Shaikh',
      'Laxma Rao',
    ]);
  });
});

describe('a problem in plain words', () => {
  const PROBLEM = 'my landlord is not returning the deposit';

  beforeEach(async () => {
    await createListedAdvocate(app, {
      displayName: 'Rohan Joshi',
      practiceAreas: ['rent-tenancy'],
    });
    await createListedAdvocate(app, { displayName: 'Meera Kulkarni', practiceAreas: ['family'] });
  });

  it("lists the suggested area's advocates", async () => {
    const page = await user.searchAdvocates({ q: PROBLEM });

    expect(page).toMatchObject({
      suggestedAreas: ['rent-tenancy'],
      suggestsViolence: false,
      items: [{ displayName: 'Rohan Joshi' }],
    });
  });

  it('is not interpreted with literal=true', async () => {
    const { items, suggestedAreas } = await user.searchAdvocates({ q: PROBLEM, literal: 'true' });

    expect({ items, suggestedAreas }).toEqual({ items: [], suggestedAreas: undefined });
  });

  it('starts with advocates of the city that it names', async () => {
    await createListedAdvocate(app, {
      displayName: 'Imran Shaikh',
      practiceAreas: ['rent-tenancy'],
      city: 'Mumbai',
    });

    expect(await user.searchNames({ q: `Bombay: ${PROBLEM}` })).toEqual([
      'Imran Shaikh',
      'Rohan Joshi',
    ]);
    expect(await user.searchNames({ q: `${PROBLEM} in Pune` })).toEqual([
      'Rohan Joshi',
      'Imran Shaikh',
    ]);
  });

  it('lists everyone for "lawyer near me"', async () => {
    expect(await user.searchNames({ q: 'lawyer near me' })).toHaveLength(2);
  });

  it('flags violence', async () => {
    expect((await user.searchAdvocates({ q: 'my husband beats me' })).suggestsViolence).toBe(true);
  });

  it('answers a statement of self-harm with no area and no advocate', async () => {
    await createListedAdvocate(app, { practiceAreas: ['wills-succession'] });

    expect(await user.searchAdvocates({ q: 'i want to die' })).toEqual({
      items: [],
      nextCursor: null,
      suggestsViolence: true,
      suggestsSelfHarm: true,
    });
  });

  it('flags a request for legal aid and lists every advocate', async () => {
    const { suggestsLegalAid, items } = await user.searchAdvocates({ q: 'free lawyer' });

    expect([suggestsLegalAid, items.length]).toEqual([true, 2]);
  });

  it('also finds profiles that mention the word', async () => {
    await createListedAdvocate(app, {
      displayName: 'Imran Shaikh',
      practiceAreas: ['tax'],
      bio: 'Tax after divorce.',
    });
    await createListedAdvocate(app, { displayName: 'Anita Rao', bio: 'Divorce by consent.' });

    expect(await user.searchNames({ q: 'divorce' })).toEqual([
      'Anita Rao',
      'Meera Kulkarni',
      'Imran Shaikh',
    ]);
  });

  it.each(['Suresh Bail', 'Bail', 'Family Court Pune'])(
    'does not read "%s" as a problem',
    async (q) => {
      await createListedAdvocate(app, { displayName: 'Suresh Bail', courts: ['Family Court'] });

      const page = await user.searchAdvocates({ q });

      expect(page).not.toHaveProperty('suggestedAreas');
      expect(page.items).toMatchObject([{ displayName: 'Suresh Bail' }]);
    },
  );

  it('reads a word as a problem if more profiles mention it than bear it as a name', async () => {
    await createListedAdvocate(app, { displayName: 'Suresh Bail' });
    await createListedAdvocate(app, { bio: 'Bail applications.' });
    await createListedAdvocate(app, { bio: 'Anticipatory bail.' });

    const { suggestedAreas, items } = await user.searchAdvocates({ q: 'bail' });

    expect([suggestedAreas, items[0]?.displayName]).toEqual([['criminal'], 'Suresh Bail']);
  });
});
