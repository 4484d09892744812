import { describe, expect, it } from 'vitest';
import { builderDelayGuide } from '../../src/modules/starter-library/guides/builder-delay.js';
import { divorceAndMaintenanceGuide } from '../../src/modules/starter-library/guides/divorce-and-maintenance.js';
import {
  GUIDE_TRANSLATIONS,
  STARTER_GUIDES,
} from '../../src/modules/starter-library/guides/index.js';
import { onlineFraudGuide } from '../../src/modules/starter-library/guides/online-fraud.js';
import { rightToInformationGuide } from '../../src/modules/starter-library/guides/right-to-information.js';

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

it.each([
  [divorceAndMaintenanceGuide, "**30 days** from a Family Court's judgment"],
  [builderDelayGuide, 'District Commission only if you paid up to **₹50 lakh**'],
  [onlineFraudGuide, 'within **45 days** of receiving your complaint'],
  [rightToInformationGuide, 'from the day the decision on the first appeal was due'],
])('the guide $0.title states the limit $1', ({ bodyMarkdown }, expectedText) => {
  expect(bodyMarkdown).toContain(expectedText);
});

function listNumbers(markdown: string) {
  return markdown.match(/\d+/g)?.toSorted();
}

it.each(GUIDE_TRANSLATIONS)(
  '$title has exactly the numbers of its original',
  ({ bodyMarkdown, original }) => {
    expect(listNumbers(bodyMarkdown)).toEqual(listNumbers(original.bodyMarkdown));
  },
);
