import { createDraft, type ActDraft } from '../draft.js';
import { ActParseError } from '../errors.js';
import { buildParagraphs, splitRunOnParagraph } from '../layout/paragraphs.js';
import type { Paragraph, SourceLine } from '../layout/types.js';
import { getComparisonKey } from '../layout/typography.js';
import { MAX_ACT_SECTIONS } from '../limits.js';
import { errorMessages } from '../messages.js';
import type { ParsedSection } from '../schemas.js';
import { addListedStubs, readArrangement, type Arrangement } from './arrangement.js';
import { readBackMatter } from './back-matter.js';
import { findBodyEnd, findFirstSection } from './body-bounds.js';
import { buildSection } from './build-section.js';
import { applyHeadings, EMPTY_OUTLINE, findTrailingHeadings, formatChapter } from './divisions.js';
import { readFrontLines } from './front-matter.js';
import { splitHeading, splitMarkedHeading, type HeadingSplit } from './headings.js';
import { listOpenings, matchNumberedText, type SectionOpening } from './section-openings.js';
import { selectSections } from './select-sections.js';

interface Body {
  lines: SourceLine[];
  openings: SectionOpening[];
  /** The chapter heading and subheading above the first section. */
  leadingHeadings: Paragraph[];
  listedHeadings: Arrangement['headings'];
  chapterLines: Arrangement['chapterLines'];
  contentsKeys: Set<string>;
}

/** Contents, lists and schedules are numbered too. */
const MAX_NUMBERED_LINE_COUNT = 4 * MAX_ACT_SECTIONS;
const MIN_HEADED_SHARE = 0.4;
const STATUTORY_WORDING =
  /\bthis (?:Act|Code|Sanhita|Adhiniyam|Ordinance|Constitution)\b|\bsub-(?:section|rule)|\bshall be punish|इस अधिनियम/i;

function readOpeningParagraph(
  paragraph: string,
  line: SourceLine,
  listedHeading?: string,
): HeadingSplit {
  const text = matchNumberedText(paragraph)?.text ?? paragraph;
  return line.marginHeading
    ? { heading: line.marginHeading, text }
    : splitHeading(text, listedHeading);
}

/** A chapter heading that the body omits comes from the Arrangement. */
function readOmittedChapter(listedLines: SourceLine[], bodyLines: SourceLine[]): Paragraph[] {
  const [label] = listedLines;
  if (!label || bodyLines.some(({ text }) => text.endsWith(label.text))) return [];
  return buildParagraphs(listedLines);
}

function readSections({
  lines,
  openings,
  leadingHeadings,
  listedHeadings,
  chapterLines,
  contentsKeys,
}: Body): ParsedSection[] {
  let outline = EMPTY_OUTLINE;
  let headingParagraphs = leadingHeadings;

  return openings.flatMap(({ lineIndex, numbers }, index) => {
    if (headingParagraphs.length === 0)
      headingParagraphs = readOmittedChapter(chapterLines.get(numbers[0]) ?? [], lines);
    const applied = applyHeadings(outline, headingParagraphs);
    outline = applied.outline;

    const next = openings[index + 1];
    const [firstLine, ...otherLines] = lines.slice(lineIndex, next?.lineIndex);
    if (!firstLine) return [];
    // Wide spacing after the number must not turn the opening line into a table row.
    const paragraphs = buildParagraphs([{ ...firstLine, cells: undefined }, ...otherLines]);
    headingParagraphs = next
      ? paragraphs.splice(findTrailingHeadings(paragraphs, contentsKeys))
      : [];

    const [firstText = '', ...otherTexts] = paragraphs.map((paragraph) => paragraph.text);
    const { heading, text } = readOpeningParagraph(
      firstText,
      firstLine,
      listedHeadings.get(numbers[0]),
    );
    return numbers.map((number) =>
      buildSection({
        number,
        heading,
        paragraphs: [text, ...otherTexts].flatMap(splitRunOnParagraph),
        notes: [...applied.notes, ...paragraphs.flatMap((paragraph) => paragraph.notes)],
        chapter: formatChapter(outline),
        subheading: outline.subheading,
      }),
    );
  });
}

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
export function readLines(lines: SourceLine[]): ActDraft {
  const bodyStart = findBodyStart(lines);
  const [frontLines, actLines] = [lines.slice(0, bodyStart), lines.slice(bodyStart)];

  const {
    headings: listedHeadings,
    chapterLines,
    startIndex,
    endIndex,
  } = readArrangement(frontLines);
  const contentsLines = frontLines.splice(startIndex, endIndex - startIndex);
  const contentsKeys = new Set(contentsLines.map((line) => getComparisonKey(line.text)));
  const listedNumbers = [...listedHeadings.keys()];

  const { frontMatter, leadingHeadings } = readFrontLines(frontLines, contentsKeys);

  const numberedLines = listOpenings(actLines, listedNumbers);
  const bodyEnd = findBodyEnd(actLines, numberedLines, listedHeadings);
  const openings = selectSections(
    numberedLines.filter(({ lineIndex }) => lineIndex < bodyEnd),
    listedHeadings,
  );
  const sections = readSections({
    lines: actLines.slice(0, bodyEnd),
    openings,
    leadingHeadings,
    listedHeadings,
    chapterLines,
    contentsKeys,
  });
  const backMatter = readBackMatter(actLines.slice(bodyEnd));

  return createDraft({
    ...frontMatter,
    sections: addListedStubs(sections, listedHeadings),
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
