import { addAct, buildSection } from '../dev/standIn/actFactories';
import { StandInState } from '../dev/standIn/state';
import { initializeTranslations } from '../src/i18n';
import { quoteParagraph } from '../src/utils/quotations';
import { quoteSchedulePart } from '../src/utils/scheduleQuotations';
import { listScheduleParagraphs } from '../src/utils/scheduleParagraphs';

const { act } = addAct(new StandInState());
const LINES = [
  '11. Rejection.',
  '(d) Clause;',
  '12. Costs.—(1) First',
  '(a) Inner;',
  '(2) Second',
  'Provided that',
  '(a) Nested.',
];
const paragraphs = listScheduleParagraphs({
  title: 'Order VII',
  text: LINES.join('\n'),
  amendmentNotes: [],
});

beforeAll(initializeTranslations);

test.each([
  ['11. Rejection.', 'Rule 11'],
  ['(d) Clause;', 'Rule 11(d)'],
  ['(a) Inner;', 'Rule 12(1)(a)'],
  ['(2) Second', 'Rule 12(2)'],
  ['(a) Nested.', 'Rule 12'],
])('"%s" is cited as %s', (line, expectedRule) => {
  const { name } = quoteSchedulePart(act, 'Order VII', paragraphs, LINES.indexOf(line));

  expect(name).toBe(`Order VII, ${expectedRule}`);
});

test('a sub-rule is quoted with its proviso and clauses', () => {
  const { excerpt } = quoteSchedulePart(act, 'Order VII', paragraphs, LINES.indexOf('(2) Second'));

  expect(excerpt).toBe('(2) Second\nProvided that\n(a) Nested.');
});

test('an entry of the Seventh Schedule is cited with its list', () => {
  const schedule = {
    title: 'Seventh Schedule',
    text: '3. List III-Concurrent List\n(13) Procedure.',
    amendmentNotes: [],
  };

  const { name } = quoteSchedulePart(act, schedule.title, listScheduleParagraphs(schedule), 1);

  expect(name).toBe('Seventh Schedule, List III, Entry 13');
});

test.each([
  [0, '(1) Period—\n(a) Either—\n(i) Days;\n(b) Or.\nProvided that'],
  [1, '(a) Either—\n(i) Days;'],
  [4, 'Provided that'],
])('paragraph %i of a section is quoted as %j', (index, expectedExcerpt) => {
  const section = buildSection(act.id, 0, {
    text: '(1) Period—\n(a) Either—\n(i) Days;\n(b) Or.\nProvided that\n(2) Next.',
    paragraphs: [
      { kind: 'subsection', depth: 0 },
      { kind: 'clause', depth: 1 },
      { kind: 'clause', depth: 2 },
      { kind: 'clause', depth: 1 },
      { kind: 'proviso', depth: 0 },
      { kind: 'subsection', depth: 0 },
    ],
  });

  expect(quoteParagraph(act, section, index).excerpt).toBe(expectedExcerpt);
});
