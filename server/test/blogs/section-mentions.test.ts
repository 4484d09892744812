import { expect, test } from 'vitest';
import type { ResolvedSectionLink } from '../../src/modules/blogs/schemas.js';
import { findSectionMentions } from '../../src/modules/blogs/section-mentions.js';

const ACTS = {
  BNSS: { actTitle: 'Bharatiya Nagarik Suraksha Sanhita', actYear: 2023 },
  HMA: { actTitle: 'Hindu Marriage Act', actYear: 1955 },
  FCA: { actTitle: 'Family Courts Act', actYear: 1984 },
  COI: { actTitle: 'Constitution of India', actYear: 1949 },
};

function createLink(actId: keyof typeof ACTS, sectionNumber: string): ResolvedSectionLink {
  const unitName = actId === 'COI' ? 'article' : 'section';
  const section = { id: `${actId} ${sectionNumber}`, actId, heading: '', unitName } as const;
  return { ...ACTS[actId], sectionNumber, section };
}

const LINKS = [
  createLink('BNSS', '173'),
  createLink('BNSS', '482'),
  createLink('HMA', '13'),
  createLink('HMA', '19'),
  createLink('HMA', '24'),
  createLink('FCA', '19'),
  { ...createLink('FCA', '24'), section: null },
  createLink('COI', '22'),
];

function listMentions(body: string): string[] {
  return findSectionMentions(body, LINKS).map(
    ({ start, end, sectionId }) => `${body.slice(start, end)} = ${sectionId}`,
  );
}

test.each([
  ['The copy is free (Section 173(2)).', ['Section 173(2) = BNSS 173']],
  ['कॉपी मुफ़्त है (धारा १७३)।', ['धारा १७३ = BNSS 173']],
  ['See **section 19** of the Family Courts Act, 1984.', ['section 19 = FCA 19']],
  ['See section 19 of the 1955 Hindu Marriage Act.', ['section 19 = HMA 19']],
  ['See section 19 HMA.', ['section 19 = HMA 19']],
  ['हिंदू विवाह अधिनियम की धारा 13 और धारा 19', ['धारा 13 = HMA 13', 'धारा 19 = HMA 19']],
  [
    'section 19 and section 13 of the Hindu Marriage Act',
    ['section 19 = HMA 19', 'section 13 = HMA 13'],
  ],
  ['हिंदू विवाह अधिनियम, यानी हिंदू मैरिज एक्ट, की धारा 19', ['धारा 19 = HMA 19']],
  ['Read sections 173, 174 and 482.', ['sections 173 = BNSS 173', '482 = BNSS 482']],
  ['Under section 173, 13 people complained.', ['section 173 = BNSS 173']],
  ['The grounds are in section 13 of the Act.', ['section 13 = HMA 13']],
  ['Apply (section 482). The IPC is repealed.', ['section 482 = BNSS 482']],
  ['Section 438 Cr.P.C. is now section 482 BNSS.', ['section 482 = BNSS 482']],
  ['The CrPC is repealed.\n\n## Bail\n\nApply (section 482).', ['section 482 = BNSS 482']],
  ['Article 22 of the Constitution', ['Article 22 = COI 22']],
])('"%s" has the mentions %j', (body, expected) => {
  expect(listMentions(body)).toEqual(expected);
});

test.each([
  ['a section that is not linked', 'section 174'],
  ['a number that two linked acts have', 'section 19'],
  ['a number that an unpublished link also has', 'section 24'],
  ['an unpublished section', 'section 24 of the Family Courts Act'],
  ['a section of another act', 'section 13 of the Rent Control Act'],
  ['a section of another act, on the next line', 'section 13\nof the Rent Control Act'],
  ['a section of an act of another year', 'section 13 of the Hindu Marriage Act, 2017'],
  ['a section of an act with another year in brackets', 'section 13 HMA (2017)'],
  ['a section after the abbreviation of another act', 'CrPC section 482'],
  ['a section after the Hindi name of another act', 'दंड प्रक्रिया संहिता की धारा 482'],
  ['an old section beside its counterpart', 'Section 482 CrPC is now section 528 of the BNSS.'],
  ['a section in a paragraph about another act', 'The CrPC is repealed. See section 482.'],
  ['a number that is cited with another act too', 'section 482 CrPC\n\nUse section 482.'],
  ['a section before a dotted abbreviation', 'Section 482 Cr.P.C., धारा 173 द.प्र.सं.'],
  ['a section beside an unknown abbreviation', 'section 13 MCOCA. See FEMA section 173.'],
  ['a section of the replaced code, in lower case', 'section 482 crpc'],
  ['a section below a heading that names the replaced code', '## The CrPC\n\n- section 482'],
  ['a section in the past tense', 'Quashing was section 482. चार्जशीट धारा 173 थी।'],
  ['a section of an act with another year before it', 'the 2017 Hindu Marriage Act, section 13'],
  ['a section beside a name in lower case', 'section 13 rent control act; arms act section 173'],
  ['a former section', 'the old section 482, यानी पुरानी धारा 173'],
  ['a section of an act that is named by its year', 'section 13 of the Act of 1954'],
  ['a section of another act, in a wrapped quotation', '> section 13\n> of the Rent Control Act'],
  ['a section of a document', 'section 13 of your lease, या किरायानामे की धारा 173'],
  ['a longer number', 'section 13B, section 13 B, धारा 13-बी, section 13.2'],
  ['another unit', 'sub-section 13, Article 13, section 22'],
  ['a number without a unit word', "It's 13 days. Call us 173 times. Read the section. 482"],
  ["the editor's own link", '[see section 173](https://example.com)'],
  ['code', '`section 173`\n\n```\nsection 173\n```\n\n    section 173'],
])('%s is no mention', (_name, body) => {
  expect(listMentions(body)).toEqual([]);
});
