import { buildParagraphs, splitRunOnParagraph } from '../layout/paragraphs.js';
import type { Paragraph, SourceLine } from '../layout/types.js';
import type { ParsedSection } from '../schemas.js';
import type { Arrangement } from './arrangement.js';
import { buildSection } from './build-section.js';
import { applyHeadings, EMPTY_OUTLINE, findTrailingHeadings, formatChapter } from './divisions.js';
import { splitHeading, type HeadingSplit } from './headings.js';
import { matchNumberedText, type SectionOpening } from './section-openings.js';
import { repairTitleSpacing } from './title-spacing.js';

interface Body {
  lines: SourceLine[];
  openings: SectionOpening[];
  /** The chapter heading and subheading above the first section. */
  leadingHeadings: Paragraph[];
}

/** What the Arrangement of Sections says of the body. */
export interface Contents extends Pick<Arrangement, 'headings' | 'chapterLines'> {
  text: string;
  /** The comparison key of each line. */
  lineKeys: Set<string>;
}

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
function readOmittedChapter(listedLines: SourceLine[], bodyText: string): Paragraph[] {
  const [label] = listedLines;
  return label && !bodyText.includes(`${label.text}\n`) ? buildParagraphs(listedLines) : [];
}

/** Cuts the body at each opening, and gives the headings between two sections to the second. */
export function readSections(
  { lines, openings, leadingHeadings }: Body,
  contents: Contents,
): ParsedSection[] {
  const bodyText = lines.map((line) => line.text).join('\n');
  let outline = EMPTY_OUTLINE;
  let headingParagraphs = leadingHeadings;

  return openings.flatMap(({ lineIndex, numbers }, index) => {
    if (headingParagraphs.length === 0)
      headingParagraphs = readOmittedChapter(contents.chapterLines.get(numbers[0]) ?? [], bodyText);
    const applied = applyHeadings(
      outline,
      headingParagraphs.map((paragraph) => ({
        ...paragraph,
        text: repairTitleSpacing(paragraph.text, contents.text, bodyText),
      })),
    );
    outline = applied.outline;

    const next = openings[index + 1];
    const [firstLine, ...otherLines] = lines.slice(lineIndex, next?.lineIndex);
    if (!firstLine) return [];
    // Wide spacing after the number must not turn the opening line into a table row.
    const paragraphs = buildParagraphs([{ ...firstLine, cells: undefined }, ...otherLines]);
    headingParagraphs = next
      ? paragraphs.splice(findTrailingHeadings(paragraphs, contents.lineKeys))
      : [];

    const [firstText = '', ...otherTexts] = paragraphs.map((paragraph) => paragraph.text);
    const { heading, text } = readOpeningParagraph(
      firstText,
      firstLine,
      contents.headings.get(numbers[0]),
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
