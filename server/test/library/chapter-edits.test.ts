import { describe, expect, test } from 'vitest';
import type { EditorSection } from '../../src/modules/acts/editor-schemas.js';
import {
  addSection,
  changeSection,
  type SectionEdit,
} from '../../src/modules/acts/section-edits.js';
import { buildParsedAct } from '../support/acts.js';

const general = { label: 'I', title: 'General' };
const fees = { label: 'II', title: 'Fees' };
const wording = { heading: 'Heading', text: 'Text.' };

/** Sections 2 to 4 are in `general`, and 5 and 6 in `fees`. Each id is the section's number. */
const sections: EditorSection[] = buildParsedAct({
  sections: [general, general, general, fees, fees].map((chapter, index) => ({
    number: `${index + 2}`,
    chapter,
  })),
}).sections.map((section) => ({
  ...section,
  id: section.number,
  notice: null,
  isCorrected: false,
}));

/** Gives each run of a chapter as "label title: numbers". */
function listChapterRuns(edit: SectionEdit): string[] {
  const runs: { name: string; numbers: string[] }[] = [];
  for (const { chapter, number } of edit.sections) {
    const name = `${chapter?.label} ${chapter?.title}`;
    if (runs.at(-1)?.name !== name) runs.push({ name, numbers: [] });
    runs.at(-1)?.numbers.push(number);
  }
  return runs.map(({ name, numbers }) => `${name}: ${numbers.join(' ')}`);
}

describe('in the middle of a chapter', () => {
  test.each([
    [
      'a new title renames the chapter',
      { label: 'I', title: 'Scope' },
      ['I Scope: 2 3 4', 'II Fees: 5 6'],
    ],
    [
      'a new label renames the chapter',
      { label: 'IA', title: 'General' },
      ['IA General: 2 3 4', 'II Fees: 5 6'],
    ],
    [
      'a new label and title start a chapter',
      { label: 'IA', title: 'Scope' },
      ['I General: 2', 'IA Scope: 3 4', 'II Fees: 5 6'],
    ],
    [
      "the next chapter's label moves its start",
      { label: 'ii', title: 'General' },
      ['I General: 2', 'II Fees: 3 4 5 6'],
    ],
  ])('%s', (_, chapter, expectedRuns) => {
    expect(listChapterRuns(changeSection(sections, '3', { chapter }))).toEqual(expectedRuns);
  });
});

test("the previous chapter's label moves a section into that chapter", () => {
  const edit = changeSection(sections, '5', { chapter: { label: 'I', title: 'Fees' } });

  expect(listChapterRuns(edit)).toEqual(['I General: 2 3 4 5', 'II Fees: 6']);
});

test('a renumbered section joins the chapter that it moves into', () => {
  const edit = changeSection(sections, '3', { number: '5A', chapter: general });

  expect(listChapterRuns(edit)).toEqual(['I General: 2 4', 'II Fees: 5 5A 6']);
});

describe('a new section', () => {
  test.each([
    ['3A', null, ['I General: 2 3 3A 4', 'II Fees: 5 6']],
    ['1', null, ['I General: 1 2 3 4', 'II Fees: 5 6']],
    ['4A', { label: 'II', title: '' }, ['I General: 2 3 4', 'II Fees: 4A 5 6']],
    ['4A', { label: 'IA', title: 'Scope' }, ['I General: 2 3 4', 'IA Scope: 4A', 'II Fees: 5 6']],
  ])('numbered %s with chapter %j splits no chapter', (number, chapter, expectedRuns) => {
    expect(listChapterRuns(addSection(sections, { number, chapter, ...wording }))).toEqual(
      expectedRuns,
    );
  });
});
