import { createActWarning, createDraft, type ActDraft, type DraftWarning } from '../draft.js';
import { ActParseError } from '../errors.js';
import { DIVISION_HEADING } from '../layout/line-patterns.js';
import { extractMarkers } from '../layout/markers.js';
import { splitTextIntoParagraphs } from '../layout/paragraphs.js';
import { cleanText, convertToTitleCase, getComparisonKey } from '../layout/typography.js';
import { MAX_ACT_SECTIONS } from '../limits.js';
import { errorMessages } from '../messages.js';
import type { NamedCells, TableLayout } from '../read-table.js';
import type { ParsedChapter } from '../schemas.js';
import { normalizeSectionNumber } from '../section-number.js';
import { buildSection, type SectionSource } from '../structure/build-section.js';
import { splitHeading, splitMarkedHeading, normalizeHeading } from '../structure/headings.js';
import { removeMarkup } from './markup.js';

const SECTION_COLUMNS = {
  number: [
    'section',
    'section number',
    'section no',
    'section num',
    'sec no',
    'sec',
    'article',
    'article number',
    'article no',
    'number',
    'no',
    'section id',
    'धारा',
  ],
  heading: [
    'heading',
    'section heading',
    'section title',
    'section name',
    'article title',
    'marginal note',
    'title',
    'name',
    'शीर्षक',
  ],
  text: [
    'text',
    'section text',
    'section desc',
    'section description',
    'section content',
    'article text',
    'content',
    'body',
    'description',
    'desc',
    'पाठ',
  ],
  chapter: ['chapter label', 'chapter number', 'chapter no', 'chapter', 'अध्याय'],
  chapterTitle: ['chapter title', 'chapter name', 'chapter heading'],
  subheading: ['subheading', 'chapter subtype'],
  notes: ['amendment notes', 'footnotes', 'footnote'],
  actTitle: ['act title', 'act name', 'act'],
};
type SectionColumn = keyof typeof SECTION_COLUMNS;
export type SectionRecord = NamedCells<SectionColumn>;

export const SECTION_TABLE: TableLayout<SectionColumn> = {
  columns: SECTION_COLUMNS,
  requiredColumns: ['number', 'text'],
};

const EXCERPT_LENGTH = 60;
const MIN_PROSE_WORD_COUNT = 8;
const LEADING_NUMBER = /^(?:\d*\[)?((?:Section )?\d+-?[A-Z]*)\.\s*/;
const TRAILING_SUBHEADING = /(?<=[a-z]{2}\.[”"]?) (\p{Lu}[\p{L} ,-]{3,120})$/u;

function removeRecordMarkup({ cells, otherCells }: SectionRecord): SectionRecord {
  const entries = Object.entries(cells).map(([column, value]) => [column, removeMarkup(value)]);
  return { cells: Object.fromEntries(entries) as SectionRecord['cells'], otherCells };
}

function readChapter({ chapter, chapterTitle }: SectionRecord['cells']): ParsedChapter | null {
  if (chapter === '' && chapterTitle === '') return null;
  const name = cleanText(chapter).normalize('NFKC').replace(/\.0*$/, '');
  const isBareNumber = /^(?:\d+|[IVXL]+)-?[A-Z]?$/i.test(name);
  return {
    label: isBareNumber
      ? `Chapter ${name.toUpperCase()}`
      : name.replace(/^\p{L}+/u, convertToTitleCase),
    title: convertToTitleCase(normalizeHeading(chapterTitle)),
  };
}

/** Takes the number and the heading out of the text, where the record repeats or embeds them. */
function readSectionSource({ cells }: SectionRecord, hasEmbeddedHeadings: boolean): SectionSource {
  const number = normalizeSectionNumber(cleanText(cells.number));
  const text = cells.text.replace(LEADING_NUMBER, (match, leadingNumber: string) =>
    normalizeSectionNumber(leadingNumber) === number ? '' : match,
  );
  const [firstParagraph = '', ...otherParagraphs] = splitTextIntoParagraphs(text);
  const heading = extractMarkers(cells.heading).text;
  const markedHeading = splitMarkedHeading(firstParagraph)?.heading;
  const repeatsHeading =
    markedHeading && getComparisonKey(markedHeading) === getComparisonKey(heading);
  const opening =
    hasEmbeddedHeadings || repeatsHeading
      ? splitHeading(firstParagraph)
      : { heading, text: firstParagraph };
  return {
    number,
    heading: opening.heading,
    paragraphs: [opening.text, ...otherParagraphs],
    notes: cells.notes.split('\n').map(cleanText).filter(Boolean),
    chapter: readChapter(cells),
    subheading: normalizeHeading(cells.subheading) || null,
  };
}

/** Text that was cut from a PDF at each section number ends with the next section's subheading. */
function moveTrailingSubheadings(sources: SectionSource[]): void {
  for (const [index, source] of sources.entries()) {
    const next = sources[index + 1];
    if (!next) return;
    const lastParagraph = source.paragraphs.pop() ?? '';
    const subheading = TRAILING_SUBHEADING.exec(lastParagraph)?.[1];
    source.paragraphs.push(lastParagraph.replace(TRAILING_SUBHEADING, ''));
    const continuesGroup =
      next.chapter?.label === source.chapter?.label &&
      !DIVISION_HEADING.test(source.subheading?.toUpperCase() ?? '');
    if (subheading) next.subheading ??= convertToTitleCase(subheading);
    else if (continuesGroup) next.subheading ??= source.subheading;
  }
}

/** Page numbers, ids and links are no loss, so only prose in an unknown column raises a warning. */
export function findUnusedColumns(otherCells: SectionRecord['otherCells']): DraftWarning[] {
  const names = otherCells
    .filter(([, value]) => value.trim().split(/\s+/).length >= MIN_PROSE_WORD_COUNT)
    .map(([name]) => cleanText(name));
  return [...new Set(names)].map((name) => createActWarning('unused_column', name));
}

function readActTitle(records: SectionRecord[]): string | null {
  const titles = records.map(({ cells }) => cleanText(cells.actTitle)).filter(Boolean);
  const [title = ''] = titles;
  const otherTitle = titles.find((other) => getComparisonKey(other) !== getComparisonKey(title));
  if (otherTitle)
    throw new ActParseError('malformed_file', errorMessages.severalActs([title, otherTitle]));
  // A single word is an abbreviation, not a title.
  return title.includes(' ') ? title : null;
}

/** Builds an act from CSV rows or JSON objects, one for each section. */
export function readRecords(records: SectionRecord[]): ActDraft {
  if (records.length > MAX_ACT_SECTIONS)
    throw new ActParseError('too_many_sections', errorMessages.tooManySections);
  const numberedRecords = records
    .filter(({ cells }) => cells.number !== '')
    .map(removeRecordMarkup);
  const skippedTexts = records
    .filter(({ cells }) => cells.number === '')
    .map(({ cells }) => cleanText(`${cells.heading} ${cells.text}`).slice(0, EXCERPT_LENGTH))
    .filter(Boolean);

  const hasEmbeddedHeadings =
    numberedRecords.every(({ cells }) => cells.heading === '') &&
    numberedRecords.filter(({ cells }) => splitMarkedHeading(cells.text)).length >
      numberedRecords.length / 2;
  const sources = numberedRecords.map((record) => readSectionSource(record, hasEmbeddedHeadings));
  if (hasEmbeddedHeadings) moveTrailingSubheadings(sources);

  return createDraft({
    title: readActTitle(numberedRecords),
    sections: sources.map(buildSection),
    warnings: [
      ...skippedTexts.map((text) => createActWarning('skipped_record', text)),
      ...findUnusedColumns(records.flatMap((record) => record.otherCells)),
    ],
  });
}
