import { buildSection } from '../dev/standIn/actFactories';
import type { ActSection } from '../src/services/acts/types';
import { selectCounterpartText } from '../src/utils/selectCounterpartText';

type Counterpart = ActSection['counterparts'][number];

const PARAGRAPHS = [
  { kind: 'subsection', depth: 0, line: '(1) Opening' },
  { kind: 'clause', depth: 1, line: '(h) Eighth' },
  { kind: 'clause', depth: 2, line: '(i) Nested' },
  { kind: 'clause', depth: 1, line: '(i) Ninth' },
  { kind: 'clause', depth: 1, line: '(j) Tenth' },
  { kind: 'text', depth: 0, line: 'Closing' },
  { kind: 'subsection', depth: 0, line: '(2) Second' },
  { kind: 'proviso', depth: 0, line: 'Provided' },
  { kind: 'subsection', depth: 0, line: '(3) Third' },
  { kind: 'subsection', depth: 0, line: '(4) Fourth' },
  { kind: 'subsection', depth: 0, line: '(4) Duplicate' },
] as const;
const LINES = PARAGRAPHS.map(({ line }) => line);

function buildCounterpart(fields: Partial<Counterpart>): Counterpart {
  return {
    direction: 'old',
    actId: 'oldAct',
    actTitle: 'Old Code, 1860',
    actShortName: 'OC',
    number: null,
    provision: null,
    ownProvision: null,
    sectionId: null,
    heading: null,
    paragraphIndex: null,
    ...fields,
  };
}

function selectProvision(provision: string, counterparts: Counterpart[] = []) {
  const section = buildSection('newAct', 0, {
    number: '9',
    text: LINES.join('\n'),
    paragraphs: [...PARAGRAPHS],
    counterparts,
  });
  const other = buildSection('oldAct', 0, {
    id: 'oldSection',
    counterparts: [buildCounterpart({ direction: 'new', sectionId: section.id, provision })],
  });
  return selectCounterpartText(section, other);
}

test.each([
  ['a sub-section with its proviso', '9(2)', ['(2) Second', 'Provided']],
  ['every sub-section of a list', '9(2), 9(3)', ['(2) Second', 'Provided', '(3) Third']],
  [
    'a clause within its sentence',
    '9(1)(h)',
    ['(1) Opening', '(h) Eighth', '(i) Nested', 'Closing'],
  ],
  ['the outermost clause with a label', '9(1)(i)', ['(1) Opening', '(i) Ninth', 'Closing']],
])('selects %s', (_name, provision, expectedLines) => {
  expect(selectProvision(provision)).toMatchObject({ provision, text: expectedLines.join('\n\n') });
});

test.each([
  ['a missing sub-section in a list', '9(2), 9(7)'],
  ['a missing clause', '9(2)(h)'],
  ['a repeated label', '9(4)'],
  ['a range', '9(1) - 9(3)'],
  ['a part with no label', '9(Proviso)'],
])('falls back to the whole section for %s', (_name, provision) => {
  expect(selectProvision(provision)).toMatchObject({ provision: '9', text: LINES.join('\n\n') });
});

test.each([
  ['9(2)', ['OC 143']],
  ['9', ['OC 143', 'OC 145']],
])('the other counterparts of %s are %j', (provision, expectedCitations) => {
  const counterparts = [
    buildCounterpart({ provision: '142', ownProvision: '9(2)', sectionId: 'oldSection' }),
    buildCounterpart({ provision: '143', ownProvision: '9(2)' }),
    buildCounterpart({ provision: '145', ownProvision: '9(3)' }),
  ];

  expect(selectProvision(provision, counterparts).otherCitations).toEqual(expectedCitations);
});
