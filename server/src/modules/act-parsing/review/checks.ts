import { createSectionWarning, type DraftWarning } from '../draft.js';
import type { ParsedSection, ParseWarningCode } from '../schemas.js';
import {
  compareSectionNumbers,
  getBaseNumber,
  isRegularNumber,
  normalizeSectionNumber,
} from '../section-number.js';

const MIN_REPEATED_TEXT_LENGTH = 150;
const LETTERED_OPENING = /(?<=(?:^|[a-z]{3}\.|\]) ?\[?)\d+-?[A-Z]{1,3}(?=\.? \[?[A-Z][a-z])/gm;

/** Reports a run of absent numbers once, as "12–40". */
function checkNumbering(numbers: string[]): DraftWarning[] {
  const bases = [...new Set(numbers.filter(isRegularNumber).map(getBaseNumber))].sort(
    (first, second) => first - second,
  );
  return bases.flatMap((base, index) => {
    const firstAbsent = (bases[index - 1] ?? 0) + 1;
    const lastAbsent = numbers.includes(`${base}`) ? base - 1 : base;
    if (firstAbsent > lastAbsent) return [];
    const range = firstAbsent === lastAbsent ? `${firstAbsent}` : `${firstAbsent}–${lastAbsent}`;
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

/** A lettered section leaves no gap in the numbering, so one that has run into the text above is sought there. */
function checkRunOnSections(
  { number, text }: ParsedSection,
  knownNumbers: string[],
): DraftWarning[] {
  return Array.from(text.matchAll(LETTERED_OPENING), ([match]) => normalizeSectionNumber(match))
    .filter(
      (other) => getBaseNumber(other) === getBaseNumber(number) && !knownNumbers.includes(other),
    )
    .map((other) => createSectionWarning('missing_section', other));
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
  const knownNumbers = [...numbers, ...listedNumbers];
  return [
    ...checkArrangement(numbers, listedNumbers),
    ...checkNumbering(knownNumbers),
    ...sections.flatMap((section) => checkRunOnSections(section, knownNumbers)),
    ...checkOrder(numbers, listedNumbers),
    ...sections.flatMap((section, index) => checkContent(section, sections[index + 1])),
  ].sort((first, second) =>
    compareSectionNumbers(first.sectionNumber ?? '', second.sectionNumber ?? ''),
  );
}
