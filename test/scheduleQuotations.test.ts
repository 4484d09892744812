import { addAct } from '../dev/standIn/actFactories';
import { StandInState } from '../dev/standIn/state';
import { initializeTranslations } from '../src/i18n';
import { quoteSchedulePart } from '../src/utils/quotations';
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
