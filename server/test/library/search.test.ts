import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { statuteWords } from '../../src/db/schema/section-search.js';
import { createAct, getSectionId } from '../support/acts.js';
import { createBlog } from '../support/blogs.js';
import { createForm } from '../support/forms.js';
import { createLibraryClient } from './client.js';

const { app, reader, search, edit } = await createLibraryClient();
const FILLER = 'The register shall be kept at the office. '.repeat(10);

await createAct(app.db, {
  title: 'Negotiable Instruments Act',
  year: 1881,
  sections: [
    { number: '21', heading: 'At sight', text: 'A cheque is payable on demand.' },
    {
      number: '138',
      heading: 'Dishonour of cheque',
      text: `${FILLER}A cheque returned unpaid is an offence. ${FILLER}`,
    },
  ],
});
await createAct(app.db, {
  title: 'Bharatiya Nyaya Sanhita',
  year: 2023,
  sections: [
    { number: '138', heading: 'Abduction', text: 'Whoever compels a person to go from a place.' },
    {
      number: '303',
      heading: 'Theft',
      text: '(1) Whoever takes movable property.\n(2) The penalty is a fine.',
    },
  ],
});
await createAct(app.db, {
  title: 'Constitution of India',
  year: 1950,
  sections: [{ number: '21', heading: 'Protection of life' }],
});
await createAct(app.db, {
  title: 'Model Tenancy Act',
  sections: [
    {
      number: '4',
      heading: 'Records',
      text: 'A penalty is entered in the register, and the notice is given in writing.',
    },
    {
      number: '5',
      heading: 'Penalty',
      text: 'The landlord pays a fine after notice in writing is given.',
    },
    { number: '6', heading: 'Eviction of tenant', text: 'किरायेदार को सूचना दी जाएगी।' },
    { number: '7', heading: 'Advance', text: 'An advance is refundable.' },
  ],
});

async function listHits(query: string): Promise<string[]> {
  return (await search(query)).sections.map(
    ({ actShortName, number }) => `${actShortName} ${number}`,
  );
}

describe('a citation', () => {
  test('goes straight to its section, and shows the cited sub-section', async () => {
    expect((await search('BNS 303(2)')).sections).toMatchObject([
      {
        number: '303',
        provision: '303(2)',
        snippet: '(2) The penalty is a fine.',
        paragraphIndex: 1,
        isUnambiguous: true,
      },
    ]);
  });

  test('of two sub-sections names both', async () => {
    expect((await search('BNS 303(1)/303(2)')).sections).toMatchObject([
      { provision: '303(1), 303(2)' },
    ]);
  });

  test('of an article means the Constitution', async () => {
    expect((await search('Article 21')).sections).toMatchObject([
      { actTitle: 'Constitution of India', isUnambiguous: true },
    ]);
  });

  test('of an article is not a section with that number', async () => {
    expect(await listHits('Article 21 NI Act')).toEqual([]);
  });

  test('with no act lists its candidates, best known first', async () => {
    expect((await search('section 138')).sections).toMatchObject([
      { actShortName: 'NI Act', isUnambiguous: false },
      { actShortName: 'BNS', isUnambiguous: false },
    ]);
  });

  test('of a schedule offers the act and no section', async () => {
    expect(await search('Order 7 Rule 11 BNS')).toMatchObject({
      acts: [{ name: 'Bharatiya Nyaya Sanhita' }],
      sections: [],
    });
  });

  test('of an act that is not loaded offers no other act', async () => {
    expect(await listHits('section 138 of the Companies Act')).toEqual([]);
  });
});

describe('a number beside words', () => {
  test.each([
    ['138 notice', ['NI Act 138', 'BNS 138']],
    ['138 abduction', ['BNS 138', 'NI Act 138']],
    ['303/138 notice', ['BNS 303', 'BNS 138']],
    ['is 303 bailable', ['BNS 303']],
    ['15 days notice under 138', ['NI Act 138']],
    ['my elder brother was arrested under 303 last night', ['BNS 303']],
  ])('"%s" starts with %j', async (query, expectedHits) => {
    expect((await listHits(query)).slice(0, expectedHits.length)).toEqual(expectedHits);
  });

  test.each([
    ['35(3) notice', 'BNSS 35'],
    ['91 notice from police', 'CrPC 91'],
    ['notice under 91', 'CrPC 91'],
  ])('"%s" prefers the section of an everyday term', async (query, expectedHit) => {
    const sections = ['35', '91'].map((number) => ({ number, text: '(3) A notice is sent.' }));
    await createAct(app.db, { title: 'Advocates Act', year: 1961, sections });
    await createAct(app.db, { title: 'Code of Criminal Procedure', year: 1973, sections });
    await createAct(app.db, { title: 'Bharatiya Nagarik Suraksha Sanhita', year: 2023, sections });

    expect((await listHits(query))[0]).toBe(expectedHit);
  });

  test.each([
    '138 rupees fine',
    'fine of 138',
    'Rs. 138 demand',
    'rs138 demand',
    '₹138 demand',
    'demand 138/-',
    '१३८ रुपये जुर्माना',
    '21 days notice',
    '21 to 30 weeks notice',
    '21% penalty',
    '21,000 cheque',
    'notice on 21/3/2024',
    'abduction under 21',
    'theft in flat 303',
    '4 cheques bounced',
    '303 income tax notice',
    'fir no 21/24',
    'fir 21/2024',
    'notice period 21',
    'fir against 21 accused',
    'fir against 21 accused NIA',
    'complaint by 21 villagers',
    '21 लोगों पर केस',
    'I am 21 and got a notice',
  ])('"%s" cites no section', async (query) => {
    expect((await search(query)).sections.map(({ match }) => match)).not.toContain('citation');
  });
});

describe('a known act that the library lacks', () => {
  test.each(['motor vehicles act', 'MVA', 'section 185 MV Act'])('"%s" says so', async (query) => {
    await createAct(app.db, { sections: [{ number: '900', text: 'See the Motor Vehicles Act.' }] });

    expect(await search(query)).toMatchObject({
      missingActTitle: 'Motor Vehicles Act, 1988',
      sections: [],
    });
  });

  test.each([
    'motor vehicles',
    'dowry',
    'दहेज',
    'arms',
    'arbitration',
    'atrocities',
    'insolvency and bankruptcy',
  ])('"%s" is searched as words', async (query) => {
    expect((await search(query)).missingActTitle).toBeNull();
  });
});

describe('an unknown act', () => {
  test.each([
    ['section 7 family courts act', 'Family Courts Act'],
    ['family courts act', 'Family Courts Act'],
    ['advance under the payment of wages act, 1936 section 7', 'Payment of Wages Act, 1936'],
    ['section 8 suchna ka adhikar adhiniyam', 'Right to Information Act, 2005'],
    ['7 factories act', 'Factories Act'],
    ['section 7 consumer protection act 1986', 'Consumer Protection Act, 1986'],
    ['section 7 contract labour act', 'Contract Labour Act'],
    ['Kerala Model Tenancy Act section 7', 'Kerala Model Tenancy Act'],
    ['first schedule stamp act', 'Stamp Act'],
    ['धारा 7 कुटुंब न्यायालय अधिनियम', 'कुटुंब न्यायालय अधिनियम'],
  ])('"%s" reports the %s and gives no section', async (query, missingActTitle) => {
    expect(await search(query)).toMatchObject({ missingActTitle, sections: [] });
  });

  test('gives no section that only has the words of its citation', async () => {
    const sections = [{ number: '7', text: 'This section of the Act lets family sue in courts.' }];
    await createAct(app.db, { sections });

    expect(await listHits('section 7 family courts act')).toEqual([]);
  });

  test('is reported beside the section of a published act', async () => {
    expect(await search('138 NI Act r/w 7 family courts act')).toMatchObject({
      missingActTitle: 'Family Courts Act',
      sections: [{ number: '138', isUnambiguous: false }],
    });
  });

  test.each([
    'section 7 of this act',
    '294 obscene act',
    '138 notice N.I. Act',
    'section 138 negotiable instrments act',
    'cheque bounce act',
    '138 cheque bounce act',
    '138 wala act',
    'section 13 divorce act',
    'dhara 9 hindu vivah act',
    'bharatiya nyaya sanhita 2024',
    'fraudulent act',
    'can police act under section 35',
    'error code 41',
  ])('is not reported for "%s"', async (query) => {
    expect((await search(query)).missingActTitle).toBeNull();
  });
});

describe('an everyday term beside other words', () => {
  test('lists no partial match if they only name a relative', async () => {
    expect(await listHits('cheque bounce against my son')).toEqual(['NI Act 138']);
  });

  test('lists its sections before a match that has none of them', async () => {
    const sections = ['13', '13B'].map((number) => ({ number }));
    await createAct(app.db, { title: 'Hindu Marriage Act', year: 1955, sections });
    await createAct(app.db, { sections: [{ number: '902', text: 'A divorce is recorded.' }] });

    expect((await listHits('divorce abroad')).slice(0, 2)).toEqual(['HMA 13', 'HMA 13B']);
  });
});

test('a statement of self-harm offers help and no section', async () => {
  await createAct(app.db, { sections: [{ number: '901', heading: 'Attempt to commit suicide' }] });

  expect(await search('I want to commit suicide')).toMatchObject({
    suggestsViolence: true,
    sections: [],
  });
});

describe('words', () => {
  test.each([
    ['a heading before a mention', 'penalty', 'MTA 5'],
    ['the exact phrase before scattered words', 'notice is given in writing', 'MTA 4'],
    ['another inflection', 'compelling persons', 'BNS 138'],
    ['American spelling', 'dishonor', 'NI Act 138'],
    ['transposed letters', 'movalbe property', 'BNS 303'],
    ['a missing letter', 'abdction', 'BNS 138'],
    ['an unfinished word', 'refu', 'MTA 7'],
    ['most of the words', 'landlord pays enormous fine', 'MTA 5'],
    ['a wrong first letter', 'novable', 'BNS 303'],
    ['two wrong letters in a long word', 'refandeble', 'MTA 7'],
    ['synonyms', 'forcing people', 'BNS 138'],
    ['words within a named act', 'penalty BNS', 'BNS 303'],
    ['Hindi text', 'सूचना', 'MTA 6'],
    ['an everyday term', 'cheque bounce', 'NI Act 138'],
    ['a misspelt everyday term', 'cheqeu bounced case', 'NI Act 138'],
    ['a typo in a short word of a term', 'check bonce', 'NI Act 138'],
    ['a Hindi term', 'चोरी की सज़ा', 'BNS 303'],
    ['a romanised Hindi term', 'chori', 'BNS 303'],
    ['a term for a subject of state law', 'makan khali', 'MTA 6'],
  ])('match %s', async (_name, query, expectedHit) => {
    expect((await listHits(query))[0]).toBe(expectedHit);
  });

  test('are highlighted in a snippet cut around them', async () => {
    const [hit] = (await search('returning unpaid')).sections;

    expect(hit?.snippetHighlights.map(({ start, end }) => hit.snippet.slice(start, end))).toEqual([
      'returned',
      'unpaid',
    ]);
  });

  test('give the paragraph of their first highlight', async () => {
    expect((await search('penalty BNS')).sections[0]?.paragraphIndex).toBe(1);
  });

  test('are corrected although a statute has the same typo', async () => {
    const sections = [
      { number: '1', text: 'A judical proceeding.' },
      { number: '2', heading: 'Judicial separation' },
    ];
    const act = await createAct(app.db, { sections });

    expect((await search('judical separation')).sections[0]?.id).toBe(getSectionId(act, '2'));
  });

  test('find their definition before their uses', async () => {
    const sections = [
      { number: '2', text: `${FILLER}\n(a) “mineral oil” means petroleum.` },
      { number: '3', text: 'Mineral oil is stored apart from other mineral oil.' },
    ];
    const act = await createAct(app.db, { sections });

    expect((await search('mineral oil')).sections[0]?.id).toBe(getSectionId(act, '2'));
  });

  test("count a word of the act's title as part of each section", async () => {
    const section = { number: '1', heading: 'Licence' };
    await createAct(app.db, {
      title: 'Canal Act',
      sections: [section, { number: '2', text: `${FILLER}Ferry.` }],
    });
    const act = await createAct(app.db, { title: 'Ferry Act', sections: [section] });

    expect((await search('ferry licence')).sections[0]?.actId).toBe(act.id);
  });

  test('match a hyphenated word that is typed as one', async () => {
    const act = await createAct(app.db, { sections: [{ number: '1', heading: 'Sub-letting' }] });

    expect((await search('subletting')).sections[0]?.actId).toBe(act.id);
  });

  test('find a phrase although hundreds of sections have its words', async () => {
    const sections = Array.from({ length: 300 }, (_, index) => ({
      number: String(index + 1),
      text: index === 299 ? 'The master of the vessel.' : 'The vessel and its master.',
    }));
    const act = await createAct(app.db, { sections });

    expect((await search('master of the vessel')).sections[0]?.id).toBe(getSectionId(act, '300'));
  });

  test.each(['', 'zxqv wkjh', 'the of', "'&|!:*()<->\\", '😀'])(
    '"%s" matches nothing',
    async (query) => {
      expect(await listHits(query)).toEqual([]);
    },
  );
});

describe('the index', () => {
  test('follows a correction', async () => {
    const act = await createAct(app.db, {
      title: 'Wild Fauna Act',
      sections: [{ number: '1', text: 'Pangolin.' }],
    });

    await edit(`PATCH /editor/acts/${act.id}/sections/${getSectionId(act, '1')}`, {
      text: 'Rhinoceros.',
    });

    expect([await listHits('pangolin'), await listHits('rhinoceros')]).toEqual([[], ['WFA 1']]);
  });

  test("holds nothing of a draft's text, number or title", async () => {
    await createAct(app.db, {
      title: 'Secret Spice Act',
      published: false,
      sections: [{ number: '777', text: 'Saffron.' }],
    });

    const results = await Promise.all(
      ['saffron', 'section 777', '777 SSA', 'secret spice'].map(search),
    );

    expect(results.flatMap(({ acts, sections }) => [...acts, ...sections])).toEqual([]);
  });

  test('shows nothing of an act once it is withdrawn', async () => {
    const { id } = await createAct(app.db, { sections: [{ number: '1', text: 'Turmeric.' }] });
    // Searching fills the server's caches, which the withdrawal must invalidate.
    expect(await listHits('turmerik')).toHaveLength(1);

    await edit(`POST /editor/acts/${id}/unpublish`);

    expect(await listHits('turmerik')).toEqual([]);
  });

  test('removes the words of a deleted act', async () => {
    const { id } = await createAct(app.db, { sections: [{ number: '1', text: 'Cardamom.' }] });

    await edit(`DELETE /editor/acts/${id}`);

    expect(await app.db.$count(statuteWords, eq(statuteWords.word, 'cardamom'))).toBe(0);
  });

  test('accepts a section of the maximum length', async () => {
    const text = Array.from({ length: 40_000 }, (_, index) => `w${index.toString(36)}`).join(' ');
    const act = await createAct(app.db, { sections: [{ number: '1', heading: 'Glossary', text }] });

    expect((await search('glossary')).sections[0]?.actId).toBe(act.id);
  });
});

describe('other results', () => {
  test('include acts by year', async () => {
    expect((await search('1881')).acts).toMatchObject([{ name: 'Negotiable Instruments Act' }]);
  });

  test("for a problem are its guide, the guide's sections and its forms", async () => {
    const sectionLinks = [{ actTitle: 'Model Tenancy Act', actYear: 2020, sectionNumber: '7' }];
    const guide = await createBlog(app, { practiceArea: 'rent-tenancy', sectionLinks });
    const form = await createForm(app, { practiceAreas: ['rent-tenancy'] });

    expect(await search('owner kept my security deposit')).toMatchObject({
      blogs: [{ id: guide.id }],
      forms: [{ id: form.id }],
      sections: [{ number: '7', match: 'topic' }],
    });
  });

  test("mark a text match that the problem's guide links to as a topic match", async () => {
    const sectionLinks = [{ actTitle: 'Model Tenancy Act', actYear: 2020, sectionNumber: '5' }];
    await createBlog(app, { title: 'Landlord fine', practiceArea: 'rent-tenancy', sectionLinks });

    expect((await search('landlord fine')).sections[0]).toMatchObject({
      number: '5',
      match: 'topic',
    });
  });

  test.each([
    ['I was raped', true],
    ['cheque bounce', false],
  ])('for "%s" have suggestsViolence %s', async (query, expected) => {
    expect((await search(query)).suggestsViolence).toBe(expected);
  });

  test("label a practice area in the reader's language", async () => {
    const response = await app.inject({
      url: '/search?q=divorce',
      headers: { ...reader.headers, 'accept-language': 'hi' },
    });

    expect(response.json().practiceAreas[0]).toEqual({
      id: 'family',
      label: expect.stringMatching(/\p{Script=Devanagari}/u),
    });
  });
});
