import { createActWarning } from '../act-parsing/draft.js';
import { checkNumbering } from '../act-parsing/review/checks.js';
import { listRepeatedSchedules } from '../act-parsing/review/source-checks.js';
import type { ParsedAct, ParseWarningCode } from '../act-parsing/schemas.js';
import type { EditorSection } from '../acts/editor-schemas.js';
import { listSectionWarnings, type LocalizedWarning } from '../acts/section-warnings.js';
import type { EditionContent } from './schemas.js';

/** These are checked again at each preview. The other codes need the source file. */
const RECHECKED_CODES: string[] = [
  'missing_section',
  'duplicate_section',
  'unusual_number',
  'empty_section',
  'repeated_text',
  'missing_heading',
  'duplicate_schedule',
] satisfies ParseWarningCode[];

/** Finds the section that the parser means by `number`. Of several, it is the first with text. */
export function findSectionByNumber(
  sections: EditorSection[],
  number: string,
): EditorSection | undefined {
  const copies = sections.filter((section) => section.number === number);
  return copies.find(({ text }) => text !== '') ?? copies[0];
}

function recheckSections(
  { sections, warnings }: EditionContent,
  unitName: ParsedAct['unitName'],
): LocalizedWarning[] {
  const numbers = sections.map(({ number }) => number);
  const missingNumbers = warnings.flatMap(({ code, sectionNumber }) =>
    code === 'missing_section' ? (sectionNumber ?? []) : [],
  );
  // A missing section that leaves no gap is known only from the source's Arrangement of Sections.
  const gapNumbers = checkNumbering(numbers).map(({ number }) => number);
  const listedNumbers = [
    ...numbers,
    ...missingNumbers.filter((number) => !gapNumbers.includes(number)),
  ];
  return listSectionWarnings(sections, unitName, listedNumbers).filter(({ code }) =>
    RECHECKED_CODES.includes(code),
  );
}

function recheckSchedules({ schedules }: EditionContent): LocalizedWarning[] {
  return listRepeatedSchedules(schedules).map((schedule) => ({
    ...createActWarning('duplicate_schedule', schedule.title),
    sectionId: null,
    scheduleIndex: schedules.indexOf(schedule),
  }));
}

/** A stored warning about a section is resolved once an editor corrects or removes the section. */
function listStoredWarnings({ sections, warnings }: EditionContent): LocalizedWarning[] {
  return warnings.flatMap((warning): LocalizedWarning[] => {
    if (RECHECKED_CODES.includes(warning.code)) return [];
    if (warning.sectionNumber === null) return [{ ...warning, sectionId: null }];
    const section = findSectionByNumber(sections, warning.sectionNumber);
    return section && !section.isCorrected ? [{ ...warning, sectionId: section.id }] : [];
  });
}

/** Returns the parser's warnings that still hold after the editor's corrections. */
export function listParserWarnings(
  content: EditionContent,
  unitName: ParsedAct['unitName'],
): LocalizedWarning[] {
  return [
    ...listStoredWarnings(content),
    ...recheckSchedules(content),
    ...recheckSections(content, unitName),
  ];
}
