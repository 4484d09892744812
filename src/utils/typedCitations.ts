import { toNumberKey } from '../../server/src/shared/find-citations';
import { joinNameKey, splitNameWords } from '../../server/src/shared/name-keys';
import { normalizeCitation } from '../../server/src/shared/text-normalization';
import { readActName } from '../../server/src/shared/typed-act-name';
import {
  listNameWords,
  readTypedCitation,
  splitCitedActs,
  type CitationReading,
} from '../../server/src/shared/typed-citation';
import type { Act } from '../services/acts/types';

export type ActNames = Pick<Act, 'name' | 'shortNames' | 'unitName'> & { year?: number };

/** A shorter start of a title may be another act's abbreviation. */
const MIN_TITLE_PREFIX_LENGTH = 6;

function listNameKeys({ name, shortNames }: ActNames): string[] {
  return [name, ...shortNames].map((text) => joinNameKey(splitNameWords(text)));
}

/** Returns `words` without a leading or trailing name of `act`, unless they are only its name. */
export function removeActName(words: string[], act: ActNames): string[] {
  const nameKeys = listNameKeys(act);
  if (nameKeys.includes(joinNameKey(words))) return words;
  for (let length = words.length - 1; length > 0; length -= 1) {
    if (nameKeys.includes(joinNameKey(words.slice(0, length)))) return words.slice(length);
    if (nameKeys.includes(joinNameKey(words.slice(-length)))) return words.slice(0, -length);
  }
  return words;
}

/** Returns true if `words` are a short name of `act`, its title or the start of its title. */
export function isActName(words: string[], act: ActNames): boolean {
  const typedKey = joinNameKey(words);
  const nameKeys = listNameKeys(act);
  return (
    nameKeys.includes(typedKey) ||
    (typedKey.length >= MIN_TITLE_PREFIX_LENGTH && nameKeys.some((key) => key.startsWith(typedKey)))
  );
}

/** Returns true if `words` are a name of `act`, or start or end with one. */
export function hasActName(words: string[], act: ActNames): boolean {
  return isActName(words, act) || removeActName(words, act).length < words.length;
}

/** Returns the name of one of `acts` that stands next to the number: "138 NI Act notice". */
export function findCitedName(
  { wordsBefore, wordsAfter }: CitationReading,
  acts: ActNames[],
): string[] | undefined {
  const nameKeys = acts.flatMap(listNameKeys);
  const name = [
    ...wordsAfter.map((_, index) => wordsAfter.slice(0, index + 1)),
    ...wordsBefore.map((_, index) => wordsBefore.slice(index)),
  ].find((words) => nameKeys.includes(joinNameKey(words)));
  if (!name) return undefined;
  // "Advocates" is only the start of "Advocates Welfare Fund Act".
  const isInOtherName = [wordsBefore, wordsAfter]
    .map((words) => joinNameKey(readActName(words.join(' '))?.words ?? []))
    .some((key) => key.includes(joinNameKey(name)) && !nameKeys.includes(key));
  return isInOtherName ? undefined : name;
}

export function createReading(
  actName: string,
  provisions: CitationReading['provisions'],
): CitationReading {
  return {
    unitName: null,
    provisions,
    year: null,
    wordsBefore: splitNameWords(actName),
    wordsAfter: [],
  };
}

/** Returns the ways to read `text` as citations of sections, most likely first. */
export function readCitations(text: string): CitationReading[] {
  const query = normalizeCitation(text);
  const parts = splitCitedActs(query).map(readTypedCitation);
  const isList = parts.every((readings) =>
    readings.some((reading) => listNameWords(reading).length > 0),
  );
  return (isList ? parts : [readTypedCitation(query)]).flatMap((readings) => readings.reverse());
}

/** Returns each part ("318(4)") of section `number` that `readings` cite, in `act` or in no act. */
export function listCitedProvisions(
  readings: CitationReading[],
  act: ActNames,
  number: string,
): string[] {
  for (const reading of readings) {
    const provisions = reading.provisions.filter(
      ({ numberKey }) => numberKey === toNumberKey(number),
    );
    if (provisions.length === 0) continue;
    const words = listNameWords(reading);
    // The Constitution is cited with either of two years, and its articles are called sections too.
    const agreesWithAct =
      act.unitName === 'article' ||
      (reading.unitName !== 'article' && (!reading.year || !act.year || reading.year === act.year));
    if (agreesWithAct && (words.length === 0 || isActName(words, act)))
      return provisions.map(({ subsection }) => number + subsection);
  }
  return [];
}
