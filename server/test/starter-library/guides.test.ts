import { describe, expect, it } from 'vitest';
import { STARTER_GUIDES } from '../../src/modules/starter-library/guides/index.js';

describe.each(STARTER_GUIDES)('the guide $title', ({ bodyMarkdown, sectionLinks }) => {
  it('covers first steps, documents, time limits and state law', () => {
    expect(bodyMarkdown.match(/(?<=^## ).+/gm)).toEqual(
      expect.arrayContaining([
        'First steps',
        'Documents to bring',
        'Time limits',
        'Where state law differs',
      ]),
    );
  });

  it('links exactly the section numbers that it cites', () => {
    const citedNumbers = bodyMarkdown.match(/(?<=section )\d+[A-Z]?/g);

    expect(new Set(sectionLinks.map((link) => link.sectionNumber))).toEqual(new Set(citedNumbers));
  });
});
