import { expect, test } from 'vitest';
import { findTextReferences } from '../../src/modules/citations/text-references.js';

function readReferences(text: string, unitName: 'section' | 'article' = 'section'): string {
  return findTextReferences(text, unitName)
    .map(({ numberKey, citedAct }) => `${citedAct?.name ?? 'this'} ${numberKey}`)
    .join('; ');
}

test.each([
  ['rent that is due under section 8;', 'this 8'],
  ['Sections 4, 5 and 13B of this Act apply', 'this 4; this 5; this 13B'],
  ['statements under section 161 of all the persons named', 'this 161'],
  ['an order under section 9 in the High Court', 'this 9'],
  ['section 8 of the Companies Act', 'Companies Act 8'],
  [
    'section 2 of the Juvenile Justice (Care and Protection of Children) Act, 2015',
    'Juvenile Justice (Care and Protection of Children) Act 2',
  ],
  ['section 195 of the Code of Criminal Procedure, 1973', 'Code of Criminal Procedure 195'],
  [
    'section 195 and Chapter XXVI of the Code of Criminal Procedure, 1973',
    'Code of Criminal Procedure 195',
  ],
  [
    'sections 172 to 188 (both inclusive) of the Indian Penal Code',
    'Indian Penal Code 172; Indian Penal Code 188',
  ],
  [
    'section 64, sub-section (2) of section 70 or section 71 of the Arms Act',
    'Arms Act 64; Arms Act 70; Arms Act 71',
  ],
  ['section 4 applies to an offence under section 9 of the Arms Act', 'this 4; Arms Act 9'],
  ['under section 4 or under section 9 of the Arms Act', 'Arms Act 9'],
  ['insult under section 4, and threats under section 9 of the Arms Act', 'Arms Act 9'],
  ['section 3, clause (43), of the General Clauses Act', 'General Clauses Act 3'],
  ['Section 117 of the Arms Act applies. A is charged under section 117.', 'Arms Act 117'],
  ['section 9 of the Arms Act and section 9 of this Act', 'Arms Act 9; this 9'],
  ['article 356 of the Constitution', 'Constitution 356'],
])('"%s" refers to %s', (text, expected) => {
  expect(readReferences(text)).toBe(expected);
});

test.each([
  'sub-section 2 applies',
  'section 27 of that Act',
  'section 27 of the said Code',
  'section 8 of the companies act',
  'section 5 of Act 2 of 1974',
  'section 153A or section 154 thereof',
  'the Limitation Act, 1877 (15 of 1877), section 22',
  'the following sections of the Arms Act, namely:\nsections 3 and 4',
  'In the Arms Act, 1959, after section 3, insert',
  'section 233 and section 340 (read with section 337) of that Sanhita',
  'section 302 I.P.C.',
  'section 302, Indian Penal Code',
  'article 21 applies',
])('"%s" is not linked', (text) => {
  expect(readReferences(text)).toBe('');
});

test('in the Constitution, an article is its own and a bare section is not', () => {
  expect(readReferences('article 14, but not section 3', 'article')).toBe('this 14');
});

test('a link covers the unit word for the first number and only the number for the rest', () => {
  const text = 'see sections 4(1) and 9.';

  const labels = findTextReferences(text, 'section').map(({ start, end }) =>
    text.slice(start, end),
  );

  expect(labels).toEqual(['sections 4(1)', '9']);
});
