import { describe, expect, it } from 'vitest';
import { FIRST_SECTION, parseLines } from './fixtures.js';

describe("a section's text", () => {
  const USAGE =
    '3. Use.—It shall pay the cheque of ten rupees. It shall not pay the cheque of ten rupees.';

  it.each([
    ['Present thecheque.', 'Present the cheque.'],
    ['Then paythe cheque.', 'Then pay the cheque.'],
    ['He shallpay it.', 'He shallpay it.'],
    ['Itshall be paid.', 'It shall be paid.'],
    ['See section138.', 'See section 138.'],
    ['It is often paid.', 'It is often paid.'],
    ['Pay the theatre.', 'Pay the theatre.'],
  ])('reads %j as %j', async (printed, expected) => {
    const act = await parseLines(FIRST_SECTION, `2. Payment.—${printed}`, USAGE);

    expect(act.sections[1]?.text).toBe(expected);
  });
});

describe("a chapter's title", () => {
  it.each([
    ['PARTIESTO BILLSAND CHEQUES', 'Parties to Bills and Cheques'],
    ['OF BI LLS I N SETS', 'Of Bills in Sets'],
    ['BILLS AND PARTIES THERETO', 'Bills and Parties Thereto'],
    ['BILLS OF A HUSBAND', 'Bills of a Husband'],
  ])('reads %j as %j', async (printed, expected) => {
    const act = await parseLines(
      FIRST_SECTION,
      'CHAPTER II',
      printed,
      '2. Parties.—All parties to bills are named there in full.',
    );

    expect(act.sections[1]?.chapter?.title).toBe(expected);
  });
});
