import path from 'node:path';
import type { ActDraft } from '../draft.js';
import {
  cleanText,
  convertToTitleCase,
  getComparisonKey,
  isUpperCase,
} from '../layout/typography.js';
import type { ParseActInput, ParsedAct } from '../schemas.js';

const TRAILING_YEAR = /[, ]*\b(1[789]\d\d|20\d\d)$/;
const SHORT_TITLE_CLAUSE =
  /\b(?:may|shall) be (?:called|cited as),? (?:as )?(?:the ?)?(.{3,200}?(?:\b\d{4}(?![^(]*\))|(?=,? and (?:shall|it)|(?<=\w{3})[.;](?:\s|$))))/i;
const HINDI_SHORT_TITLE_CLAUSE = /संक्षिप्त नाम (.{3,200}?\d{4})/;

function findYear(title: string | null | undefined): number | undefined {
  const year = TRAILING_YEAR.exec(title ?? '')?.[1];
  return year ? Number(year) : undefined;
}

/** By convention an act names itself in its first section. */
function findShortTitle({ sections }: ActDraft): string | undefined {
  const firstSection = sections.find(({ number }) => number === '1');
  const text = cleanText(firstSection?.text.replace(/[[\]*“”"]/g, '') ?? '');
  const name = SHORT_TITLE_CLAUSE.exec(text)?.[1];
  return name ? `The ${convertToTitleCase(name)}` : HINDI_SHORT_TITLE_CLAUSE.exec(text)?.[1];
}

/** The short title has the official spelling, but a title that the file declares outranks a corrupt one. */
function chooseContentTitle(draft: ActDraft): string | undefined {
  const shortTitle = findShortTitle(draft);
  if (!draft.title) return shortTitle;
  const getNameKey = (title: string): string =>
    getComparisonKey(title.replace(/^the /i, '').replace(TRAILING_YEAR, ''));
  const isReliable =
    shortTitle &&
    (isUpperCase(draft.title) || getNameKey(draft.title).endsWith(getNameKey(shortTitle)));
  return isReliable ? shortTitle : convertToTitleCase(draft.title.replace(/\.$/, ''));
}

function convertFileNameToTitle(fileName: string): string | undefined {
  const words = cleanText(path.parse(fileName).name.replace(/\(\d\)$|[-_.]/g, ' '));
  return /\p{L}{3}/u.test(words) ? convertToTitleCase(words) : undefined;
}

function inferUnitName({ sections }: ActDraft): ParsedAct['unitName'] {
  const countSections = (phrase: string): number =>
    sections.filter(({ text }) => text.includes(phrase)).length;
  return countSections('this article') > countSections('this section') ? 'article' : 'section';
}

/** An act is cited with its year; a constitution is not. */
function formatCitedTitle(
  title: string,
  year: number | null,
  unitName: ParsedAct['unitName'],
): string {
  const name = title.replace(TRAILING_YEAR, '').replaceAll(' Of ', ' of ');
  return name && year && unitName === 'section' ? `${name}, ${year}` : name;
}

/** Takes the title and year from the caller, else from the content, else from the file's name. */
export function resolveIdentity(
  draft: ActDraft,
  input: ParseActInput,
): Pick<ParsedAct, 'title' | 'statedTitle' | 'year' | 'unitName'> {
  const unitName = draft.unitName ?? inferUnitName(draft);
  const givenTitle = cleanText(input.title ?? '');
  const contentTitle = chooseContentTitle(draft);
  const contentYear = findYear(contentTitle) ?? findYear(draft.title) ?? draft.year;
  const fileTitle = convertFileNameToTitle(input.fileName);
  const year = input.year ?? findYear(givenTitle) ?? contentYear ?? findYear(fileTitle) ?? null;
  const foundTitle = contentTitle ?? fileTitle;
  return {
    title: givenTitle || (foundTitle ? formatCitedTitle(foundTitle, year, unitName) : null),
    statedTitle: contentTitle && formatCitedTitle(contentTitle, contentYear, unitName),
    year,
    unitName,
  };
}
