import { ENACTING_FORMULA } from '../layout/line-patterns.js';
import type { SourceLine } from '../layout/types.js';
import { isUpperCase } from '../layout/typography.js';
import { getBaseNumber } from '../section-number.js';
import { isListedOpening, type Arrangement } from './arrangement.js';
import { RULES_TITLE, startsBackMatter } from './back-matter.js';
import type { SectionOpening } from './section-openings.js';

const SHORT_TITLE_CLAUSE =
  /\b(?:may|shall) ?be ?(?:called(?! (?:up)?on\b| for\b| in\b)|cited)|का संक्षिप्त नाम/;
const SHORT_TITLE_LINE_COUNT = 5;
const MAX_FORMULA_DISTANCE = 12;

/** Finds the section 1 that names the act or follows the enacting formula. */
export function findFirstSection(
  lines: SourceLine[],
  openings: SectionOpening[],
): SectionOpening | undefined {
  const readText = (start: number, end: number): string =>
    lines
      .slice(Math.max(start, 0), end)
      .map((line) => line.text)
      .join(' ');
  return openings.find(({ numbers, lineIndex, hasHeading }, index) => {
    if (numbers[0] !== '1') return false;
    const endIndex = Math.min(
      lineIndex + SHORT_TITLE_LINE_COUNT,
      openings[index + 1]?.lineIndex ?? Infinity,
    );
    return (
      SHORT_TITLE_CLAUSE.test(readText(lineIndex, endIndex)) ||
      (hasHeading && ENACTING_FORMULA.test(readText(lineIndex - MAX_FORMULA_DISTANCE, lineIndex)))
    );
  });
}

/** Rules are never quoted whole, but a chapter's title in capitals can wrap onto their name. */
function startsAppendedRules(lines: SourceLine[], index: number): boolean {
  return RULES_TITLE.test(lines[index]?.text ?? '') && !isUpperCase(lines[index - 1]?.text ?? '');
}

/** Returns the index of the first line after the sections. A schedule quoted in a section is passed over. */
export function findBodyEnd(
  lines: SourceLine[],
  openings: SectionOpening[],
  headings: Arrangement['headings'],
): number {
  const firstIndexes = new Map<string, number>();
  for (const opening of openings.toReversed()) {
    if (isListedOpening(opening, headings)) firstIndexes.set(opening.numbers[0], opening.lineIndex);
  }
  const lastListedIndex = Math.max(0, ...firstIndexes.values());
  const ownOpenings = openings.filter((opening) => opening.hasHeading && !opening.isQuoted);

  const endIndex = lines.findIndex((_, index) => {
    if (index <= lastListedIndex || !startsBackMatter(lines, index)) return false;
    if (headings.size > 0 || startsAppendedRules(lines, index)) return true;
    const before = ownOpenings.findLast((opening) => opening.lineIndex < index);
    const after = ownOpenings.find((opening) => opening.lineIndex > index);
    return !before || after?.numbers[0] !== String(getBaseNumber(before.numbers[0]) + 1);
  });
  return endIndex < 0 ? lines.length : endIndex;
}
