import { CONNECTIVES } from '../../shared/name-keys.js';
import { citesSection } from '../../shared/quantities.js';
import { readScheduleCitation } from '../../shared/schedule-citation.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import { readActName, type TypedActName } from '../../shared/typed-act-name.js';
import { readTypedCitation, splitOtherWords } from '../../shared/typed-citation.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { createNameKey, isAbbreviation } from '../citations/act-names.js';
import { findSimilarActs, listActMentions } from '../citations/resolve-citation.js';
import { STATE_IDS } from '../reference-data/states.js';
import { findTopics, getTopicRank } from './everyday-terms.js';

/** Most acts have a section with any shorter number. */
const MIN_DISTINCTIVE_NUMBER_LENGTH = 3;

/** Returns the title of the first of `acts`, unless the library has one of them. */
export function getMissingActTitle(acts: CatalogAct[]): string | null {
  return acts.some(({ summary }) => summary) ? null : (acts[0]?.title ?? null);
}

/** The words before a known name may be a subject ("65B certificate Evidence Act"), but not a state. */
function listPossibleActs(catalog: ActCatalog, { words, year }: TypedActName): CatalogAct[] {
  const mentionedActs = listActMentions(catalog, words)
    .filter(({ start }) => !STATE_IDS.some((id) => words.slice(0, start).join('-').endsWith(id)))
    .filter(({ start, end }) => end === words.length || isAbbreviation(words.slice(start, end)))
    .flatMap(({ acts }) => acts);
  // "Hindu Vivah Act" is a Hindi title with an English ending.
  const similarActs = [words, words.with(-1, 'adhiniyam')].flatMap((variant) =>
    findSimilarActs(catalog, splitOtherWords(variant.join(' '))),
  );
  // Only a much earlier `year` means another act. "BNS 2024" has the year of commencement.
  return [...mentionedActs, ...similarActs].filter((act) => year === null || year >= act.year - 1);
}

/** With no section number, "cheque bounce act" and "cruel act" ask about a subject. */
function isTitleQuery(query: string, { words, year }: TypedActName): boolean {
  return (
    createNameKey(query) === createNameKey(words.join(' ')) &&
    (words.length > 2 || year !== null) &&
    findTopics(query).length === 0
  );
}

/**
 * Returns true if the name may be an informal one for a major act: it is the everyday term for the
 * cited section ("13 divorce act"), or that section is known by its number alone ("138 cheque act").
 */
function isInformalName(
  catalog: ActCatalog,
  query: string,
  { words, year }: TypedActName,
): boolean {
  const numberKey = readTypedCitation(query)[0]?.provisions[0]?.numberKey;
  if (!numberKey || year !== null) return false;
  if (numberKey.length >= MIN_DISTINCTIVE_NUMBER_LENGTH) {
    return catalog.acts.some((act) => getTopicRank({ act, numberKey }) > 0);
  }
  return findTopics(words.join(' '))
    .flatMap(({ sections }) => sections)
    .some((section) => section.numberKey === numberKey);
}

function formatActName({ words, year }: TypedActName): string {
  const name = words
    .map((word) => (CONNECTIVES.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1)))
    .join(' ');
  return year === null ? name : `${name}, ${year}`;
}

/** If `query` cites or is the name of an act that the catalog lacks, returns that name as a title. */
export function findUnknownActTitle(catalog: ActCatalog, query: string): string | null {
  const text = normalizeCitation(query);
  const scheduleCitation = readScheduleCitation(text);
  const name = readActName(scheduleCitation?.remainder ?? text);
  if (!name || !(scheduleCitation || citesSection(text) || isTitleQuery(text, name))) return null;
  if (isInformalName(catalog, text, name)) return null;
  return listPossibleActs(catalog, name).length === 0 ? formatActName(name) : null;
}
