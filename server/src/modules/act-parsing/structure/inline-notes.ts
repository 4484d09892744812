import { isEditorialNote, matchFootnoteStart } from '../layout/footnotes.js';

const REPEALED_CHAPTER = /^\[?CHAPTER [IVXL]+\b.*\b(?:Rep\.|Omitted) by/;

/** Law sites print the note in brackets after the amended words. Captures the note. */
const BRACKETED_NOTE =
  / ?\[{1,2}((?:Substituted|Inserted|Added|Omitted ["'“‘]|The words? |Section \w+ re-?numbered)[^[\]]{0,300}\bby [^[\]]{1,600})\]{1,2}/g;

/** State publishers print footnotes directly under the section, not at the foot of the page. */
function isNoteParagraph(paragraph: string): boolean {
  return isEditorialNote(paragraph) || REPEALED_CHAPTER.test(paragraph);
}

export function separateNoteParagraphs(paragraphs: string[]): { texts: string[]; notes: string[] } {
  return {
    texts: paragraphs.filter((paragraph) => !isNoteParagraph(paragraph)),
    notes: paragraphs.filter(isNoteParagraph).map((note) => matchFootnoteStart(note)?.text ?? note),
  };
}

export function separateBracketedNotes(paragraphs: string[]): { texts: string[]; notes: string[] } {
  return {
    texts: paragraphs.map((paragraph) => paragraph.replace(BRACKETED_NOTE, '').trim()),
    notes: paragraphs.flatMap((paragraph) =>
      Array.from(paragraph.matchAll(BRACKETED_NOTE), ([, note = '']) => note),
    ),
  };
}
