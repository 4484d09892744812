import { describe, expect, it } from 'vitest';
import { createPdf, FIRST_SECTION, parseBytes } from './fixtures.js';

const NOTE = 'Subs. by Act 4 of 2022, s. 2.';

describe('a footnote in a PDF', () => {
  it.each([
    ['an asterisk', '*', `*. ${NOTE}`],
    ['a starred number', '^1^', `*1. ${NOTE}`],
    ['no marker', '', NOTE],
  ])('is removed from the section text when it has %s', async (_, marker, footnote) => {
    const bytes = await createPdf([
      [FIRST_SECTION],
      [
        `2. Tolls.—Whoever crosses a river by a public ferry shall pay ten rupees${marker} to the`,
        { text: footnote, fontSize: 9, top: 740 },
      ],
      ['person who holds the licence for that ferry.'],
    ]);

    expect((await parseBytes(bytes)).sections[1]).toMatchObject({
      text: 'Whoever crosses a river by a public ferry shall pay ten rupees to the person who holds the licence for that ferry.',
      amendmentNotes: [NOTE],
    });
  });

  it('continues at the foot of a page that has no footnote of its own', async () => {
    const bytes = await createPdf([
      [
        FIRST_SECTION,
        '2. Tolls.—Whoever crosses a river by a public ferry shall pay ^1^[ten rupees].',
        { text: '1. Subs. by Act 4 of 2022, s. 2,', fontSize: 9, top: 740 },
      ],
      [
        '3. Fine.—Whoever fails to pay the toll shall be punished with fine.',
        { text: 'for “one rupee” (w.e.f. 1-4-2022).', fontSize: 9, top: 740 },
      ],
    ]);

    expect((await parseBytes(bytes)).sections[1]?.amendmentNotes).toEqual([
      'Subs. by Act 4 of 2022, s. 2, for “one rupee” (w.e.f. 1-4-2022).',
    ]);
  });
});
