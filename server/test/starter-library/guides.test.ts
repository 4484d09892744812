import { describe, expect, it } from 'vitest';
import { builderDelayGuide } from '../../src/modules/starter-library/guides/builder-delay.js';
import { divorceAndMaintenanceGuide } from '../../src/modules/starter-library/guides/divorce-and-maintenance.js';
import { GUIDE_TRANSLATIONS } from '../../src/modules/starter-library/guides/hindi/index.js';
import { STARTER_GUIDES } from '../../src/modules/starter-library/guides/index.js';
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

it('translates every guide into Hindi once', () => {
  expect(GUIDE_TRANSLATIONS.map(({ original }) => original)).toEqual(STARTER_GUIDES);
});

/** Sorts the matches of each line, because the word order of the two languages differs. */
function listMatchesByLine(markdown: string, pattern: RegExp) {
  return markdown.split('\n').map((line) => line.match(pattern)?.toSorted());
}

function listQuantities(markdown: string, unitPattern: string) {
  return listMatchesByLine(markdown, new RegExp(String.raw`\d+(?= ${unitPattern})`, 'g'));
}

const UNITS = [
  { en: 'hour', hi: 'घंटे' },
  { en: '(calendar )?day', hi: 'दिन' },
  { en: 'working day', hi: 'कामकाजी दिन' },
  { en: 'week', hi: 'हफ़्ता' },
  { en: 'month', hi: '(महीना|महीने)' },
  { en: 'year', hi: 'साल' },
  { en: 'lakh', hi: 'लाख' },
  { en: 'crore', hi: 'करोड़' },
];

describe.each(GUIDE_TRANSLATIONS)(
  'the translation of $original.title',
  ({ bodyMarkdown, original }) => {
    it.each([
      ['numbers', /₹?\d+(?:,\d+)*[A-Z%]?/g],
      ['link targets', /(?<=\]\()[^)]+/g],
      ['heading, list and bold markers', /^## |^- |\*\*/g],
    ])('has the %s of the original on each line', (_kind, pattern) => {
      expect(listMatchesByLine(bodyMarkdown, pattern)).toEqual(
        listMatchesByLine(original.bodyMarkdown, pattern),
      );
    });

    it('gives each period and amount the unit of the original', () => {
      expect(UNITS.map(({ hi }) => listQuantities(bodyMarkdown, hi))).toEqual(
        UNITS.map(({ en }) => listQuantities(original.bodyMarkdown, en)),
      );
    });
  },
);
