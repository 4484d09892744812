import { isMatch } from 'date-fns/isMatch';
import { createDraft, type ActDraft } from '../draft.js';
import { ActParseError } from '../errors.js';
import { formatParagraphs, splitRunOnParagraph } from '../layout/paragraphs.js';
import { cleanText, convertToTitleCase } from '../layout/typography.js';
import { errorMessages } from '../messages.js';
import type { ParsedSchedule } from '../schemas.js';
import { normalizeSectionNumber } from '../section-number.js';
import { buildSection } from '../structure/build-section.js';
import {
  EMPTY_OUTLINE,
  enterDivision,
  formatChapter,
  formatTitle,
  type Outline,
} from '../structure/divisions.js';
import { readFrontMatter } from '../structure/front-matter.js';
import { splitMarkedHeading } from '../structure/headings.js';
import { readParagraphs, readText } from './akoma-ntoso-text.js';
import {
  findChild,
  findDescendant,
  listChildren,
  listDescendants,
  parseXml,
  type XmlElement,
} from './xml-tree.js';

/** The text of each note in the metadata, by the `href` that cites it. */
type NoteIndex = Map<string, string>;

const UNIT_NAMES = ['section', 'article', 'rule'];
const DIVISION_NAMES = ['book', 'title', 'part', 'chapter'];
const LABEL_NAMES = ['num', 'heading'];
const ORDINAL_DATE = /^\d{1,2}(?:st|nd|rd|th)\.? [A-Za-z]+,? \d{4}\.?$/;

/** The Slaw converter writes this expression date when it is given none. */
const PLACEHOLDER_DATE = '1980-01-01';

function readNotes(element: XmlElement | undefined, noteIndex: NoteIndex): string[] {
  return listDescendants(element, 'authorialNote', 'noteRef')
    .map((note) => noteIndex.get(note.attributes.href ?? '') ?? readText(note))
    .filter(Boolean);
}

function readLabel(element: XmlElement): string {
  return LABEL_NAMES.map((name) => readText(findChild(element, name)))
    .join(' ')
    .trim();
}

function readSchedule(element: XmlElement, noteIndex: NoteIndex): ParsedSchedule {
  return {
    title: formatTitle(
      readLabel(element) || (findDescendant(element, 'FRBRalias')?.attributes.value ?? 'Schedule'),
    ),
    text: formatParagraphs(readParagraphs(element, LABEL_NAMES)),
    amendmentNotes: readNotes(element, noteIndex),
  };
}

function addSection(
  draft: ActDraft,
  element: XmlElement,
  outline: Outline,
  noteIndex: NoteIndex,
): void {
  const paragraphs = readParagraphs(element, LABEL_NAMES);
  const heading = readText(findChild(element, 'heading'));
  // Converters leave the opening words in the heading, or the heading in the first paragraph.
  const split = splitMarkedHeading(heading || (paragraphs[0] ?? ''));
  if (split) paragraphs.splice(0, heading ? 0 : 1, split.text);
  draft.sections.push(
    buildSection({
      number: normalizeSectionNumber(readText(findChild(element, 'num'))),
      heading: split?.heading ?? heading,
      paragraphs: paragraphs.flatMap(splitRunOnParagraph),
      notes: readNotes(element, noteIndex),
      chapter: formatChapter(outline),
      subheading: outline.subheading,
    }),
  );
  if (element.name === 'article') draft.unitName = 'article';
}

function enterContainer(outline: Outline, element: XmlElement): Outline {
  const title = formatTitle(readText(findChild(element, 'heading')));
  if (!DIVISION_NAMES.includes(element.name))
    return { ...outline, subheading: title || outline.subheading };
  const number = readText(findChild(element, 'num')).replace(
    new RegExp(`^${element.name} ?|\\.$`, 'gi'),
    '',
  );
  return enterDivision(outline, { kind: convertToTitleCase(element.name), number, title });
}

/** Adds the sections under `container` to `draft`. Text outside any section becomes a note. */
function addBodyContent(
  draft: ActDraft,
  container: XmlElement,
  containerOutline: Outline,
  noteIndex: NoteIndex,
): void {
  let outline = containerOutline;
  for (const child of listChildren(container)) {
    if (LABEL_NAMES.includes(child.name)) draft.notes.push(...readNotes(child, noteIndex));
    else if (child.attributes.name === 'schedule')
      draft.schedules.push(readSchedule(child, noteIndex));
    else if (UNIT_NAMES.includes(child.name) && readText(findChild(child, 'num')))
      addSection(draft, child, outline, noteIndex);
    else if (findDescendant(child, ...UNIT_NAMES))
      addBodyContent(draft, child, enterContainer(outline, child), noteIndex);
    else if (/^crossheading$/i.test(child.attributes.name ?? child.name))
      outline = { ...outline, subheading: formatTitle(readText(child)) };
    else draft.notes.push(formatParagraphs(readParagraphs(child)), ...readNotes(child, noteIndex));
  }
}

/** A converter can take the date "21st March, 1908" for a section that holds the preamble. */
function findDateSection(body: XmlElement): XmlElement | undefined {
  const [first] = listChildren(body);
  return first && ORDINAL_DATE.test(readLabel(first)) ? first : undefined;
}

function readMetadata(
  act: XmlElement,
  dateSection: XmlElement | undefined,
  noteIndex: NoteIndex,
): ActDraft {
  const frontElements = ['coverPage', 'preface', 'preamble'].map((name) => findChild(act, name));
  const title = readText(findDescendant(findChild(act, 'preface'), 'shortTitle', 'docTitle'));
  const frontParagraphs = frontElements.flatMap((element) => readParagraphs(element));
  if (dateSection) {
    const enactmentDate = `[${readLabel(dateSection).replace('.', '')}]`;
    frontParagraphs.push(enactmentDate, ...readParagraphs(dateSection, LABEL_NAMES));
  }
  const frontMatter = readFrontMatter(frontParagraphs.filter((text) => text !== title));
  const work = findDescendant(act, 'FRBRWork');
  const workUri = findChild(work, 'FRBRuri')?.attributes.value ?? '';
  const [, year, number] = /\/(\d{4})(?:-\d\d-\d\d)?\/0*([1-9]\d*)?/.exec(workUri) ?? [];
  // Converters put a default number in the URI, so a printed number outranks it.
  const printsArabicNumber = /^\d/.test(frontMatter.actNumber ?? '');
  const date = findChild(findDescendant(act, 'FRBRExpression'), 'FRBRdate')?.attributes.date ?? '';
  const isRealDate =
    date !== PLACEHOLDER_DATE &&
    date.length === PLACEHOLDER_DATE.length &&
    isMatch(date, 'yyyy-MM-dd');

  return createDraft({
    ...frontMatter,
    title:
      title || cleanText(findChild(work, 'FRBRalias')?.attributes.value ?? '') || frontMatter.title,
    year: year ? Number(year) : frontMatter.year,
    actNumber: number && !printsArabicNumber ? `${number} of ${year}` : frontMatter.actNumber,
    asOfDate: isRealDate ? date : frontMatter.asOfDate,
    notes: [
      ...frontMatter.notes,
      ...[...frontElements, dateSection].flatMap((element) => readNotes(element, noteIndex)),
      formatParagraphs(readParagraphs(findChild(act, 'conclusions'))),
    ],
  });
}

/** Reads Akoma Ntoso 2.0 or 3.0. Schedules use `<section>` too, so only `<body>` gives sections. */
export function readAkomaNtoso(text: string): ActDraft {
  const root = text.includes('akomaNtoso') ? findChild(parseXml(text), 'akomaNtoso') : undefined;
  const act = findChild(root, 'act');
  const body = findChild(act, 'body');
  if (!act || !body) throw new ActParseError('not_an_act', errorMessages.notAkomaNtoso);

  const noteIndex: NoteIndex = new Map(
    listDescendants(findChild(act, 'meta'), 'note').map((note) => [
      `#${note.attributes.eId ?? note.attributes.id}`,
      readText(note),
    ]),
  );
  const dateSection = findDateSection(body);
  const draft = readMetadata(act, dateSection, noteIndex);
  const children = body.children.filter((child) => child !== dateSection);
  addBodyContent(draft, { ...body, children }, EMPTY_OUTLINE, noteIndex);
  const attachments = listDescendants(root, 'component', 'attachment').map((element) =>
    readSchedule(element, noteIndex),
  );
  return {
    ...draft,
    schedules: [...draft.schedules, ...attachments],
    notes: draft.notes.filter(Boolean),
  };
}
