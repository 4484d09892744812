import { formatParagraphs, splitRunOnParagraph } from '../layout/paragraphs.js';
import type { ParsedChapter, ParsedSection } from '../schemas.js';
import { REPEAL_STATEMENT, splitMarkedHeading, normalizeHeading } from './headings.js';
import { separateBracketedNotes, separateNoteParagraphs } from './inline-notes.js';
import { separateStateAmendments } from './state-amendments.js';

export interface SectionSource {
  number: string;
  heading: string;
  paragraphs: string[];
  notes: string[];
  chapter: ParsedChapter | null;
  subheading: string | null;
}

/** The dash after a heading, where it has wrapped onto the next line. */
const LEADING_DASH = /^[—–-]\s+/;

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
  const printed = separateNoteParagraphs(source.paragraphs);
  const { nationalParagraphs, stateAmendments } = separateStateAmendments(printed.texts);
  const national = separateBracketedNotes([source.heading, ...nationalParagraphs]);
  const [headingText = '', ...paragraphs] = national.texts;
  const heading = normalizeHeading(headingText);
  const [firstParagraph = '', ...otherParagraphs] = paragraphs.filter(Boolean);
  // A bracketed note can hide the break between two provisions.
  const text = formatParagraphs(
    [firstParagraph.replace(LEADING_DASH, ''), ...otherParagraphs].flatMap(splitRunOnParagraph),
  );
  return {
    number: source.number,
    heading,
    text,
    chapter: source.chapter,
    subheading: source.subheading,
    isRepealed: isRepealedStub(heading, text),
    amendmentNotes: [...new Set([...source.notes, ...printed.notes, ...national.notes])],
    stateAmendments,
  };
}
