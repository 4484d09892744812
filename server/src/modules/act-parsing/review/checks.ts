import { createSectionWarning, type DraftWarning } from '../draft.js';
import type { ParsedSection, ParseWarningCode } from '../schemas.js';
import { compareSectionNumbers, getBaseNumber, isRegularNumber } from '../section-number.js';

const MIN_REPEATED_TEXT_LENGTH = 150;

/** Reports a run of absent numbers once, as "12–40". */
function checkNumbering(numbers: string[]): DraftWarning[] {
  const bases = [...new Set(numbers.filter(isRegularNumber).map(getBaseNumber))].sort(
    (first, second) => first - second,
  );
  return bases.flatMap((base, index) => {
    const firstAbsent = (bases[index - 1] ?? 0) + 1;
    if (firstAbsent >= base) return [];
    const range = firstAbsent === base - 1 ? `${firstAbsent}` : `${firstAbsent}–${base - 1}`;
    return [{ ...createSectionWarning('missing_section', range), sectionNumber: `${firstAbsent}` }];
  });
}

function checkArrangement(numbers: string[], listedNumbers: string[]): DraftWarning[] {
  if (listedNumbers.length === 0) return [];
  const found = new Set(numbers);
  const listed = new Set(listedNumbers);
  return [
    ...[...listed]
      .filter((number) => !found.has(number))
      .map((number) => createSectionWarning('missing_section', number)),
    ...[...found]
      .filter((number) => !listed.has(number))
      .map((number) => createSectionWarning('unlisted_section', number)),
  ];
}

function checkOrder(numbers: string[], listedNumbers: string[]): DraftWarning[] {
  return numbers.flatMap((number, index) => {
    if (numbers.indexOf(number) < index) return [createSectionWarning('duplicate_section', number)];
    if (!isRegularNumber(number)) return [createSectionWarning('unusual_number', number)];
    const previous = numbers[index - 1] ?? '';
    if (!isRegularNumber(previous) || compareSectionNumbers(previous, number) < 0) return [];
    const isListedOrder = listedNumbers[listedNumbers.indexOf(number) - 1] === previous;
    return isListedOrder ? [] : [createSectionWarning('out_of_order', number)];
  });
}

function checkContent(
  { number, heading, text, isRepealed }: ParsedSection,
  next: ParsedSection | undefined,
): DraftWarning[] {
  if (isRepealed) return [];
  const codes: ParseWarningCode[] = [];
  if (text === '') codes.push('empty_section');
  if (text.length >= MIN_REPEATED_TEXT_LENGTH && text === next?.text && number !== next.number)
    codes.push('repeated_text');
  if (heading === '') codes.push('missing_heading');
  return codes.map((code) => createSectionWarning(code, number));
}

/** Checks the sections against the Arrangement of Sections and their own numbering. */
export function checkSections(sections: ParsedSection[], listedNumbers: string[]): DraftWarning[] {
  const numbers = sections.map((section) => section.number);
  return [
    ...checkArrangement(numbers, listedNumbers),
    ...checkNumbering([...numbers, ...listedNumbers]),
    ...checkOrder(numbers, listedNumbers),
    ...sections.flatMap((section, index) => checkContent(section, sections[index + 1])),
  ].sort((first, second) =>
    compareSectionNumbers(first.sectionNumber ?? '', second.sectionNumber ?? ''),
  );
}
