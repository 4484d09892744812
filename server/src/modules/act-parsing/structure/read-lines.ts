import { createDraft, type ActDraft } from '../draft.js';
import { ActParseError } from '../errors.js';
import type { SourceLine } from '../layout/types.js';
import { getComparisonKey } from '../layout/typography.js';
import { MAX_ACT_SECTIONS } from '../limits.js';
import { errorMessages } from '../messages.js';
import { addListedStubs, readArrangement } from './arrangement.js';
import { readBackMatter } from './back-matter.js';
import { findBodyEnd, findFirstSection } from './body-bounds.js';
import { readFrontLines } from './front-matter.js';
import { splitMarkedHeading } from './headings.js';
import { readSections, type Contents } from './read-sections.js';
import { listOpenings } from './section-openings.js';
import { selectSections } from './select-sections.js';
import { repairWordSpacing } from './word-spacing.js';

/** Contents, lists and schedules are numbered too. */
const MAX_NUMBERED_LINE_COUNT = 4 * MAX_ACT_SECTIONS;
const MIN_HEADED_SHARE = 0.4;
const STATUTORY_WORDING =
  /\bthis (?:Act|Code|Sanhita|Adhiniyam|Ordinance|Constitution)\b|\bsub-(?:section|rule)|\bshall be punish|इस अधिनियम/i;

/** An excerpt has no enacting words, so its headings must show that it is not a judgment or a form. */
function findBodyStart(lines: SourceLine[]): number {
  const openings = listOpenings(lines);
  if (openings.length > MAX_NUMBERED_LINE_COUNT)
    throw new ActParseError('too_many_sections', errorMessages.tooManySections);
  const firstSection = findFirstSection(lines, openings);
  if (firstSection) return firstSection.lineIndex;

  const headedOpenings = openings.filter((opening) => opening.hasHeading);
  const isStatutory =
    headedOpenings.some(({ text }) => splitMarkedHeading(text)) ||
    lines.some(({ text }) => STATUTORY_WORDING.test(text));
  if (
    !headedOpenings[0] ||
    !isStatutory ||
    headedOpenings.length < MIN_HEADED_SHARE * openings.length
  )
    throw new ActParseError('not_an_act', errorMessages.notAnAct);
  return headedOpenings[0].lineIndex;
}

/** Finds an act's structure in the lines of a PDF or of plain text. */
export function readLines(sourceLines: SourceLine[]): ActDraft {
  const lines = repairWordSpacing(sourceLines);
  const bodyStart = findBodyStart(lines);
  const [frontLines, actLines] = [lines.slice(0, bodyStart), lines.slice(bodyStart)];

  const { headings, chapterLines, startIndex, endIndex } = readArrangement(frontLines);
  const contentsLines = frontLines.splice(startIndex, endIndex - startIndex);
  const contentsTexts = contentsLines.map((line) => line.text);
  const contents: Contents = {
    headings,
    chapterLines,
    text: contentsTexts.join(' '),
    lineKeys: new Set(contentsTexts.map(getComparisonKey)),
  };
  const listedNumbers = [...headings.keys()];

  const { frontMatter, leadingHeadings } = readFrontLines(frontLines, contents.lineKeys);

  const numberedLines = listOpenings(actLines, listedNumbers);
  const bodyEnd = findBodyEnd(actLines, numberedLines, headings);
  const openings = selectSections(
    numberedLines.filter(({ lineIndex }) => lineIndex < bodyEnd),
    headings,
  );
  const sections = readSections(
    { lines: actLines.slice(0, bodyEnd), openings, leadingHeadings },
    contents,
  );
  const backMatter = readBackMatter(actLines.slice(bodyEnd));

  return createDraft({
    ...frontMatter,
    sections: addListedStubs(sections, headings),
    schedules: backMatter.schedules,
    notes: [
      ...new Set([
        ...contentsLines.flatMap((line) => line.notes),
        ...frontMatter.notes,
        ...backMatter.notes,
      ]),
    ],
    statementOfObjects:
      [frontMatter.statementOfObjects, backMatter.statementOfObjects].filter(Boolean).join('\n') ||
      null,
    listedNumbers,
  });
}
