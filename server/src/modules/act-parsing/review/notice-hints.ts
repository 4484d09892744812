import type { ActDraft } from '../draft.js';
import type { NoticeHint } from '../schemas.js';
import { expandNumberRange, normalizeSectionNumber } from '../section-number.js';

const STRUCK_DOWN =
  /\b(?:struck|read) down|\bunconstitutional|\bultra vires|\b(?:declared|held) (?:\w+ ){0,3}(?:void|invalid)/i;
const NOT_IN_FORCE =
  /\bnot (?:yet |been |so far )*(?:come |brought )?(?:in(?:to)? force|notified|enforced)|\b(?:yet|date) to be notified|\bshall stand (?:inserted|substituted|omitted)/i;
const COMMENCEMENT_NOTE = /\bvide\b|\bnotifi|\binto force\b/i;
const EXCEPTION = /\b(?:except|other than|excluding)\b(.*?)(?=\bvide\b|[\]}]|\bshall\b|$)/gi;
const NUMBER = String.raw`\d+-?[A-Z]{0,3}\b(?: ?\(\w+\))*`;
const SECTION_LIST = new RegExp(
  String.raw`(?<!\w-?)(?:[Ss]ections?|[Aa]rticles?|[Ss]s?\.) ?(${NUMBER}(?:(?:, ?| and | to )${NUMBER})*)`,
  'g',
);

/** Lists the numbers in "section 106" and "ss. 3, 5 to 7". */
function findCitedNumbers(text: string, actNumbers: string[]): string[] {
  return [...text.matchAll(SECTION_LIST)]
    .flatMap(([, list = '']) => list.replace(/ ?\(\w+\)/g, '').split(/, ?| and /))
    .flatMap((item) => {
      const [first = '', last] = item.split(' to ').map(normalizeSectionNumber);
      return last ? expandNumberRange(first, last, actNumbers) : [first];
    })
    .filter((number) => actNumbers.includes(number));
}

function createHints(kind: NoticeHint['kind'], numbers: string[], note: string): NoticeHint[] {
  return [...new Set(numbers)].map((sectionNumber) => ({ sectionNumber, kind, note }));
}

function isCommencementNote(note: string): boolean {
  return (
    COMMENCEMENT_NOTE.test(note) && !/\b(?:subs\.|ins\.|omitted) by|\bthe State of\b/i.test(note)
  );
}

/** Acts come into force in stages, so an exception counts only if no note gives the section a date. */
function findCommencementHints(notes: string[], actNumbers: string[]): NoticeHint[] {
  const commencementNotes = notes.filter(isCommencementNote);
  const commencedNumbers = commencementNotes.flatMap((note) =>
    findCitedNumbers(note.replace(EXCEPTION, ''), actNumbers),
  );
  return commencementNotes.flatMap((note) => {
    const exceptedNumbers = [...note.matchAll(EXCEPTION)]
      .filter(([exception]) => !/\bschedule\b/i.test(exception))
      .flatMap(([exception]) => findCitedNumbers(exception, actNumbers))
      .filter((number) => !commencedNumbers.includes(number));
    return createHints('not_in_force', exceptedNumbers, note);
  });
}

function findHintsInNote(
  note: string,
  ownNumber: string | null,
  actNumbers: string[],
): NoticeHint[] {
  if (!STRUCK_DOWN.test(note) && !NOT_IN_FORCE.test(note)) return [];

  // In "Ins. by Act 10 of 2009, s. 32", the section is the amending act's.
  const citedNumbers = findCitedNumbers(
    note.replace(/(?:\d{4}\)?,?|by) (?:s\.|section) ?\d+/g, ''),
    actNumbers,
  );
  // Notes on the title and on the commencement section speak of other sections.
  const isGeneralNote = ownNumber === null || (ownNumber === '1' && citedNumbers.length > 0);
  return createHints(
    STRUCK_DOWN.test(note) ? 'struck_down' : 'not_in_force',
    isGeneralNote ? citedNumbers : [ownNumber],
    note,
  );
}

/** Finds the footnotes which say that a section is struck down or not yet in force. */
export function findNoticeHints({ sections, notes: actNotes }: ActDraft): NoticeHint[] {
  // A note of several paragraphs is an appended document, not a footnote.
  const notes = actNotes.filter((note) => !note.includes('\n'));
  const actNumbers = sections.map((section) => section.number);
  return [
    ...findCommencementHints([...notes, ...(sections[0]?.amendmentNotes ?? [])], actNumbers),
    ...notes.flatMap((note) => findHintsInNote(note, null, actNumbers)),
    ...sections.flatMap(({ number, amendmentNotes }) =>
      amendmentNotes.flatMap((note) => findHintsInNote(note, number, actNumbers)),
    ),
  ];
}
