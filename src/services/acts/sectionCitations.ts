import { MAJOR_ACTS } from '../../../server/src/shared/major-acts';
import {
  isPartialName,
  isStatuteWord,
  joinNameKey,
  splitNameWords,
} from '../../../server/src/shared/name-keys';
import { removeQuantities } from '../../../server/src/shared/quantities';
import {
  extractSectionCitation,
  readScheduleCitation,
} from '../../../server/src/shared/schedule-citation';
import { STOP_WORDS } from '../../../server/src/shared/stop-words';
import { readActName } from '../../../server/src/shared/typed-act-name';
import { listNameWords, type CitationReading } from '../../../server/src/shared/typed-citation';
import { findCitedName, isActName, readCitations } from '../../utils/typedCitations';
import { rankByOtherWords } from './numberCitations';
import type { Act, ActCopy } from './types';

/** One word, or capitals before "Act". */
const ABBREVIATION = /^\S+$|^[A-Z]+ Act$/;
const abbreviationKeys = new Set(
  MAJOR_ACTS.flatMap(([, , shortNames]) => shortNames.split(', '))
    .filter((name) => ABBREVIATION.test(name))
    .map((name) => joinNameKey(splitNameWords(name))),
);

/** Returns true for the abbreviation of a major act, whether or not the act is saved. */
function isActAbbreviation(word: string): boolean {
  return abbreviationKeys.has(joinNameKey([word])) && !STOP_WORDS.has(word);
}

/** An "article" may be the Constitution's, so it stays in `query` unless a section is cited too. */
function getSectionText(query: string, scheduleAct: Act | undefined): string {
  const citation = readScheduleCitation(query);
  if (!citation || (citation.isShorthand && !scheduleAct)) return query;
  const text = extractSectionCitation(query, citation, scheduleAct?.name ?? '');
  return citation.orderKey || (citation.scheduleKey && scheduleAct) ? text : text || query;
}

function replaceNameWords(reading: CitationReading, nameWords: string[]): CitationReading {
  return { ...reading, wordsBefore: nameWords, wordsAfter: [] };
}

/**
 * Returns the citations of sections in `query`, most likely first. `scheduleAct` is the act of the
 * schedule that `query` also cites, if any.
 */
export async function resolveSectionCitations(
  copies: ActCopy[],
  query: string,
  scheduleAct: Act | undefined,
): Promise<CitationReading[]> {
  const text = getSectionText(query, scheduleAct);
  const readings = readCitations(text);
  const savedActs = copies.map(({ act }) => act);
  const isWholeQuery = readings
    .map(listNameWords)
    .some((words) => words.length === 0 || savedActs.some((act) => isActName(words, act)));
  if (isWholeQuery) return readings;

  const namedReadings = readings.flatMap((reading) => {
    const nameWords = findCitedName(reading, savedActs);
    if (nameWords) return replaceNameWords(reading, nameWords);
    return savedActs
      .filter((act) => isPartialName(listNameWords(reading), [act.name, ...act.shortNames]))
      .map(({ name }) => replaceNameWords(reading, splitNameWords(name)));
  });
  if (namedReadings.length > 0) return namedReadings;

  const [reading] = readCitations(removeQuantities(text));
  const words = reading ? listNameWords(reading) : [];
  // `readings` still match the saved counterparts of an act that is not saved.
  if (!reading || scheduleAct || words.some(isStatuteWord) || readActName(text)) return readings;
  const abbreviation = words.find(isActAbbreviation);
  if (abbreviation) return [replaceNameWords(reading, [abbreviation]), ...readings];
  return [...(await rankByOtherWords(copies, text, reading)), ...readings];
}
