import { buildSection } from '../dev/standIn/actFactories';
import { listScheduleParagraphs, listSectionParagraphs } from '../src/utils/scheduleParagraphs';

const TABLE = 'Section | Offence | Bail\n303(2) | Theft. | Non-bailable.\nIf petty. | Bailable.';

test("a row that continues a section has the section's number and the column labels", () => {
  expect(listScheduleParagraphs({ title: 'The First Schedule', text: TABLE })[2].cells).toEqual([
    { label: 'Section', text: '303(2)' },
    { label: 'Offence', text: 'If petty.' },
    { label: 'Bail', text: 'Bailable.' },
  ]);
});

test("only the rows of a section's table have cells", () => {
  const paragraphs = listSectionParagraphs(buildSection('act', 0, { text: `(1) Text.\n${TABLE}` }));

  expect(paragraphs.map(({ cells }) => cells?.length)).toEqual([undefined, undefined, 3, 3]);
});

test('the row above the column numbers labels the columns', () => {
  const text = 'Table\nOffence | Section of the Code, 2023\n1 | 2\nHurt. | 115';

  expect(listScheduleParagraphs({ title: '', text })[3].cells?.[0].label).toBe('Offence');
});
