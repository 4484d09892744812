import type { DraftWarning } from '../draft.js';
import type { ParsedAct, ParsedSection } from '../schemas.js';
import {
  compareSectionNumbers,
  getBaseNumber,
  isRegularNumber,
  normalizeSectionNumber,
} from '../section-number.js';
import { formatMissingRange, sectionWarningMessages, UNIT_WORDS } from '../warning-messages.js';

export interface SectionWarning extends DraftWarning {
  /** The index of the section among those checked; null if the section is missing. */
  sectionIndex: number | null;
}

interface Defect {
  code: keyof typeof sectionWarningMessages;
  number: string;
  /** Set if several consecutive numbers are missing, starting at `number`. */
  range?: string;
  index?: number;
}

const MIN_REPEATED_TEXT_LENGTH = 150;
const LETTERED_OPENING = /(?<=(?:^|[a-z]{3}\.|\]) ?\[?)\d+-?[A-Z]{1,3}(?=\.? \[?[A-Z][a-z])/gm;

/** Reports a run of absent numbers once, as "12–40". */
export function checkNumbering(numbers: string[]): Defect[] {
  const bases = [...new Set(numbers.filter(isRegularNumber).map(getBaseNumber))].sort(
    (first, second) => first - second,
  );
  return bases.flatMap((base, index) => {
    const firstAbsent = (bases[index - 1] ?? 0) + 1;
    const lastAbsent = numbers.includes(`${base}`) ? base - 1 : base;
    if (firstAbsent > lastAbsent) return [];
    const range = firstAbsent === lastAbsent ? undefined : `${firstAbsent}–${lastAbsent}`;
    return [{ code: 'missing_section', number: `${firstAbsent}`, range }];
  });
}

function checkArrangement(numbers: string[], listedNumbers: string[]): Defect[] {
  if (listedNumbers.length === 0) return [];
  const found = new Set(numbers);
  const listed = new Set(listedNumbers);
  return [
    ...[...listed]
      .filter((number) => !found.has(number))
      .map((number): Defect => ({ code: 'missing_section', number })),
    ...[...found]
      .filter((number) => !listed.has(number))
      .map((number): Defect => ({
        code: 'unlisted_section',
        number,
        index: numbers.indexOf(number),
      })),
  ];
}

function checkOrder(numbers: string[], listedNumbers: string[]): Defect[] {
  return numbers.flatMap((number, index): Defect[] => {
    if (numbers.indexOf(number) < index) return [{ code: 'duplicate_section', number, index }];
    if (!isRegularNumber(number)) return [{ code: 'unusual_number', number, index }];
    const previous = numbers[index - 1] ?? '';
    if (!isRegularNumber(previous) || compareSectionNumbers(previous, number) < 0) return [];
    const isListedOrder = listedNumbers[listedNumbers.indexOf(number) - 1] === previous;
    return isListedOrder ? [] : [{ code: 'out_of_order', number, index }];
  });
}

/** A lettered section leaves no gap in the numbering, so one that has run into the text above is sought there. */
function checkRunOnSections({ number, text }: ParsedSection, knownNumbers: string[]): Defect[] {
  return Array.from(text.matchAll(LETTERED_OPENING), ([match]) => normalizeSectionNumber(match))
    .filter(
      (other) => getBaseNumber(other) === getBaseNumber(number) && !knownNumbers.includes(other),
    )
    .map((other) => ({ code: 'missing_section', number: other }));
}

function checkContent(
  { number, heading, text, isRepealed }: ParsedSection,
  index: number,
  sections: ParsedSection[],
): Defect[] {
  if (isRepealed) return [];
  const next = sections[index + 1];
  const codes: Defect['code'][] = [];
  if (text === '') codes.push('empty_section');
  if (text.length >= MIN_REPEATED_TEXT_LENGTH && text === next?.text && number !== next.number)
    codes.push('repeated_text');
  if (heading === '') codes.push('missing_heading');
  return codes.map((code) => ({ code, number, index }));
}

/** Checks the sections against the Arrangement of Sections and their own numbering. */
export function checkSections(
  sections: ParsedSection[],
  listedNumbers: string[],
  unitName: ParsedAct['unitName'],
): SectionWarning[] {
  const numbers = sections.map((section) => section.number);
  const knownNumbers = [...numbers, ...listedNumbers];
  return [
    ...checkArrangement(numbers, listedNumbers),
    ...checkNumbering(knownNumbers),
    ...sections.flatMap((section) => checkRunOnSections(section, knownNumbers)),
    ...checkOrder(numbers, listedNumbers),
    ...sections.flatMap(checkContent),
  ]
    .sort((first, second) => compareSectionNumbers(first.number, second.number))
    .map(({ code, number, range, index }) => ({
      code,
      sectionNumber: number,
      sectionIndex: index ?? null,
      localizedMessage: range
        ? formatMissingRange(range, UNIT_WORDS[unitName])
        : sectionWarningMessages[code](number, UNIT_WORDS[unitName]),
    }));
}
