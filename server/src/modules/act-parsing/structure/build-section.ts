import { isEditorialNote, matchFootnoteStart } from '../layout/footnotes.js';
import { formatParagraphs } from '../layout/paragraphs.js';
import type { ParsedChapter, ParsedSection } from '../schemas.js';
import { REPEAL_STATEMENT, splitMarkedHeading, tidyHeading } from './headings.js';
import { separateStateAmendments } from './state-amendments.js';

export interface SectionSource {
  number: string;
  heading: string;
  paragraphs: string[];
  notes: string[];
  chapter: ParsedChapter | null;
  subheading: string | null;
}

const REPEALED_CHAPTER = /^\[?CHAPTER [IVXL]+\b.*\b(?:Rep\.|Omitted) by/;

/** State publishers print footnotes directly under the section, not at the foot of the page. */
function isInlineNote(paragraph: string): boolean {
  return isEditorialNote(paragraph) || REPEALED_CHAPTER.test(paragraph);
}

function isRepealedStub(heading: string, text: string): boolean {
  if (text.includes('\n')) return REPEAL_STATEMENT.test(text);
  const isOmissionMark = /^[^\p{L}]*\*[^\p{L}]*$|^\W*x ?x ?x\W*$/iu.test(text || heading);
  return (
    isOmissionMark ||
    [heading, splitMarkedHeading(text)?.text ?? ''].some((part) => REPEAL_STATEMENT.test(part))
  );
}

/** The last stage for every format: separates a section's own text from what is printed with it. */
export function buildSection(source: SectionSource): ParsedSection {
  const inlineNotes = source.paragraphs
    .filter(isInlineNote)
    .map((note) => matchFootnoteStart(note)?.text ?? note);
  const { nationalParagraphs, stateAmendments } = separateStateAmendments(
    source.paragraphs.filter((paragraph) => !isInlineNote(paragraph)),
  );
  const heading = tidyHeading(source.heading);
  const text = formatParagraphs(nationalParagraphs);
  return {
    number: source.number,
    heading,
    text,
    chapter: source.chapter,
    subheading: source.subheading,
    isRepealed: isRepealedStub(heading, text),
    amendmentNotes: [...new Set([...source.notes, ...inlineNotes])],
    stateAmendments,
  };
}
