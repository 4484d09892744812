import { expect, test } from 'vitest';
import { findCitedParagraph } from '../../src/shared/paragraph-labels.js';
import { describeParagraphs } from '../../src/modules/acts/paragraphs.js';

test.each([
  ['nested lists', '(1) (a) (i) (ii) (A) (b) (2)', '0 1 2 2 3 1 0'],
  ['(i) as the letter after (h)', 'Text (g) (h) (i) (j)', '0 1 1 1 1'],
  ['(i) as a numeral under (h)', 'Text (h) (i) (ii) (i)', '0 1 2 2 1'],
  ['letters under numerals', '(1) (i) (ia) (a) (b) (ii)', '0 1 1 2 2 1'],
  [
    'a list inside one of the same style',
    '(1) (a) (b) (i) (a) (b) (c) (c) (d)',
    '0 1 1 2 3 3 3 1 1',
  ],
  ['a proviso between clauses', 'Text (a) Provided (b) Provided', '0 1 1 1 0'],
  ["a proviso's own list", 'Text (a) (b) Provided (i) (ii)', '0 1 1 0 1 1'],
])('indents %s', (_name, lines, expectedDepths) => {
  const depths = describeParagraphs(lines.split(' ')).map(({ depth }) => depth);

  expect(depths.join(' ')).toBe(expectedDepths);
});

test('names the kind of each paragraph', () => {
  const kindsByLine = {
    'Whoever takes property—': 'text',
    '(a) without consent;': 'clause',
    'Provided that it is movable.': 'proviso',
    'Explanation 1.—A tree is not movable.': 'explanation',
    'Illustrations.': 'caption',
    '(a) A cuts down a tree.': 'illustration',
    'First Exception.—Good faith.': 'exception',
    '(2) The offender shall be fined.': 'subsection',
  };

  const kinds = describeParagraphs(Object.keys(kindsByLine)).map(({ kind }) => kind);

  expect(kinds).toEqual(Object.values(kindsByLine));
});

test.each([
  ['9(2)', 3],
  ['9(1)(b)', 2],
  ['9(2)(a)', 3],
  ['9(2)(b), 9(3)', 4],
  ['9(1)(c)', 0],
  ['9(7)', null],
  ['9', null],
])('provision %s is paragraph %s', (provision, expectedIndex) => {
  const text = '(1) A\n(a) B\n(b) C\n[(2) (a) D\n(b) E\n(c) F]';

  expect(findCitedParagraph(text, provision)).toBe(expectedIndex);
});
