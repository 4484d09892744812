import { expect, test } from 'vitest';
import { REPEAL_STATEMENT } from '../../src/modules/act-parsing/structure/headings.js';

test.each([
  ['Omitted by Act 1 of 2000.', true],
  ['Omitted\nOmitted vide Act 1 of 2000.', true],
  ['Omitted entries shall be restored by the Registrar.', false],
])('%j is a repeal statement: %s', (text, expected) => {
  expect(REPEAL_STATEMENT.test(text)).toBe(expected);
});
