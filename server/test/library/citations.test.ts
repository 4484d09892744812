import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ActCatalog } from '../../src/modules/acts/catalog.js';
import { listNameKeys } from '../../src/modules/citations/act-names.js';
import { findCitations } from '../../src/shared/find-citations.js';
import { citesSection } from '../../src/shared/quantities.js';
import { KNOWN_ACTS, suggestShortNames } from '../../src/modules/citations/known-acts.js';
import { resolveTypedCitation } from '../../src/modules/citations/resolve-citation.js';

const catalog = new ActCatalog([], []);

/** Formats each reading that names an act as "IPC 302", and the others as "? 302". */
function readCitations(query: string): string[] {
  return resolveTypedCitation(catalog, query).flatMap(({ acts, provisions }) =>
    (acts?.map(({ shortName }) => shortName) ?? ['?']).flatMap((name) =>
      provisions.map(({ numberKey, subsection }) => `${name} ${numberKey}${subsection}`),
    ),
  );
}

describe('typed citations', () => {
  test.each([
    ['138 NI Act', 'NI Act 138'],
    ['138ni act', 'NI Act 138'],
    ['s. 13B HMA', 'HMA 13B'],
    ['sec13-b hindu marrige act', 'HMA 13B'],
    ['u/s 498A I.P.C.', 'IPC 498A'],
    ['498 a ipc', 'IPC 498A'],
    ['498(A) IPC', 'IPC 498A'],
    ['498aipc', 'IPC 498A'],
    ['ipc420', 'IPC 420'],
    ['I.P.C. s. 302', 'IPC 302'],
    ['171-I IPC', 'IPC 171I'],
    ['BNS 103(1)', 'BNS 103(1)'],
    ['B.N.S.S. 482', 'BNSS 482'],
    ['B. N. S. 103', 'BNS 103'],
    ['sub-section (2) of section 106 BNS', 'BNS 106'],
    ['156 (3) Cr. P.C.', 'CrPC 156(3)'],
    ['125 Criminal Procedure Code', 'CrPC 125'],
    ['66 A IT Act', 'IT Act 66A'],
    ['66 IT Act', 'IT Act 66'],
    ['Section 302 of the Indian Penal Code, 1860 (45 of 1860)', 'IPC 302'],
    ['RTI Act 2005 section 6', 'RTI Act 6'],
    ['धारा 302 IPC', 'IPC 302'],
    ['आईपीसी की धारा ३०२', 'IPC 302'],
    ['धारा 498ए आईपीसी', 'IPC 498A'],
    ['भारतीय दंड संहिता धारा 304 ख', 'IPC 304B'],
    ['धारा 316 बी.एन.एस.', 'BNS 316'],
    ['304 part II IPC', 'IPC 304'],
    ['482 quashing petition crpc', 'CrPC 482'],
    ['artical 25 constitution', 'Constitution 25'],
    ['section 201 indian panel code', 'IPC 201'],
    ['न्याय संहिता धारा 70', 'BNS 70'],
    ['एविडेंस एक्ट धारा 24', 'Evidence Act 24'],
    ['dand prakriya sanhita dhara 125', 'CrPC 125'],
    ['BNS equivalent of IPC 498A', 'IPC 498A'],
    ['द.प्र.स. की धारा 319', 'CrPC 319'],
    ['इंडियन पीनल कोड धारा 186', 'IPC 186'],
    ['25 आर्म्स एक्ट', 'Arms Act 25'],
    ['3/4 दहेज अधिनियम', 'DP Act 3'],
    ['3/4 dahej act', 'DP Act 3'],
    ['धारा 12 महिला संरक्षण अधिनियम', 'DV Act 12'],
    ['498A dowry', '? 498A'],
    ['art 243 ZA', '? 243ZA'],
    ['13(1)(i-a) of Hindu Marriage Act', 'HMA 13(1)(i-a)'],
    ['punishment under 420 IPC', 'IPC 420'],
    ['Art. 19(1)(a) of the Constitution of India, 1950', 'Constitution 19(1)(a)'],
    ['Article 21', '? 21'],
    ['section 302', '? 302'],
  ])('"%s" is read as %s', (query, expected) => {
    expect(readCitations(query)[0]).toBe(expected);
  });

  test.each([
    '302/34 IPC',
    'u/s 302 r/w 34 IPC',
    'sections 302 and 34 IPC',
    'section 302 read with section 34 IPC',
  ])('"%s" cites two sections', (query) => {
    expect(readCitations(query)).toEqual(['IPC 302', 'IPC 34']);
  });

  test.each([
    'cheque bounce',
    '2005',
    '7 years imprisonment',
    'Order 7 Rule 11 CPC',
    'section 8 of the Lighthouse Act',
    'section 8 of the Tea Act',
    'section 8 of the Bonus Act',
    'धारा 4 भारतीय न्यास अधिनियम',
    'धारा 5 नागरिकता अधिनियम',
    'section 12 Consumer Protection Act, 1986',
    'section 5 of the Kerala Consumer Protection Act',
  ])('"%s" cites nothing', (query) => {
    expect(readCitations(query)).toEqual([]);
  });

  test.each([
    'kidnapping under 365',
    'arrested under 120 b',
    'booked under 25 arms act',
    'arrest after 41 notice',
    '32 writs',
  ])('the number in "%s" is not a quantity', (query) => {
    expect(citesSection(query)).toBe(true);
  });

  test('a letter after the number does not name an act', () => {
    expect(readCitations('section 304 B')).toEqual(['? 304B']);
  });

  test.each(['u/s 498A, 406 I.P.C. and 3/4 DP Act', 'धारा 498ए, 406 भादवि व 3/4 दहेज अधिनियम'])(
    '"%s" cites two acts',
    (query) => {
      expect(readCitations(query)).toEqual(['IPC 498A', 'IPC 406', 'DP Act 3', 'DP Act 4']);
    },
  );

  test('any number, name and layout of a citation is read back', () => {
    const citation = fc.record({
      name: fc.constantFrom(
        ...KNOWN_ACTS.flatMap(({ title, shortNames }) =>
          [title, ...shortNames].map((text) => ({ text, shortName: shortNames[0] })),
        ),
      ),
      number: fc.integer({ min: 1, max: 599 }),
      letter: fc.constantFrom('', 'A', '-B', 'AA'),
      subsection: fc.constantFrom('', '(1)', '(2)(b)'),
      unit: fc.constantFrom('', 's. ', 'Sec.', 'section ', 'u/s ', 'धारा ', '§ '),
      isNameFirst: fc.boolean(),
    });

    fc.assert(
      fc.property(citation, ({ name, number, letter, subsection, unit, isNameFirst }) => {
        const provision = `${unit}${number}${letter}${subsection}`;
        const query = isNameFirst ? `${name.text} ${provision}` : `${provision} ${name.text}`;
        expect(readCitations(query)[0]).toBe(
          `${name.shortName} ${number}${letter.replace('-', '')}${subsection}`,
        );
      }),
      { seed: 138, numRuns: 1000 },
    );
  });

  test('in any text, provisions lie in order within their citation', () => {
    const fragment = fc.constantFrom(
      'section ',
      's.',
      '12',
      'A',
      '(',
      ')',
      '(1)',
      ', ',
      ' and ',
      '-',
      '😀',
      'धारा',
    );

    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 30 }), (text) => {
        const offsets = findCitations(text, 'typed').flatMap(({ start, end, provisions }) => [
          start,
          ...provisions.flatMap((provision) => [provision.start, provision.end]),
          end,
        ]);
        expect([...offsets, text.length]).toEqual([...offsets, text.length].sort((a, b) => a - b));
      }),
      { seed: 302, numRuns: 500 },
    );
  });
});

describe('short names', () => {
  test.each([
    ['The Karnataka Rent Act, 1999', 1999, ['KRA', 'KR Act']],
    ['Street Vendors (Protection of Livelihood) Act', 2014, ['SVA', 'SV Act']],
    ['Inland Ports Code', 2020, []],
    ['Specific Relief Act', 1963, ['SRA', 'SR Act']],
  ])('"%s" of %i starts with %j', (title, year, expected) => {
    expect(suggestShortNames(title, year)).toEqual(expected);
  });

  test('no two major acts share a name', () => {
    const nameKeys = KNOWN_ACTS.flatMap(listNameKeys);

    expect(nameKeys).toEqual([...new Set(nameKeys)]);
  });
});
