import { CONNECTIVES } from '../../shared/name-keys.js';
import { citesSection } from '../../shared/quantities.js';
import { readScheduleCitation } from '../../shared/schedule-citation.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import { readActName, type TypedActName } from '../../shared/typed-act-name.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { createNameKey, isAbbreviation } from '../citations/act-names.js';
import { findSimilarActs, listActMentions } from '../citations/resolve-citation.js';
import { STATE_IDS } from '../reference-data/states.js';
import { findTopics } from './everyday-terms.js';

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
  return [...mentionedActs, ...findSimilarActs(catalog, words)].filter(
    (act) => year === null || act.year === year,
  );
}

/** With no section number, "cheque bounce act" and "uniform civil code" ask about a subject. */
function isTitleQuery(query: string, { words }: TypedActName): boolean {
  return (
    createNameKey(query) === createNameKey(words.join(' ')) &&
    words.at(-1) !== 'code' &&
    findTopics(query).length === 0
  );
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
  return listPossibleActs(catalog, name).length === 0 ? formatActName(name) : null;
}
