import { CONNECTIVES, isDistinctiveWord, splitNameWords } from './name-keys.ts';
import { STOP_WORDS } from './stop-words.ts';
import { INITIALS_SEPARATOR, YEAR } from './typed-citation.ts';

export interface TypedActName {
  /** The last is one of `TITLE_ENDINGS`. */
  words: string[];
  year: number | null;
}

/** "Code" is omitted, because it is more often an ordinary noun: "error code 404". */
const TITLE_ENDINGS = new Set('act adhiniyam sanhita अधिनियम एक्ट ऐक्ट संहिता'.split(' '));
/** These precede an act's name, and are in none. */
const NAME_BOUNDARIES = new Set('per r w tahat mein kis तहत अंतर्गत में इस उस किस'.split(' '));
/** After one of these, "act" is an ordinary word or refers to no act by name. */
const ORDINARY_QUALIFIERS = new Set(
  `said same new old other central state bare amended repealed criminal illegal unlawful wrongful
   negligent rash obscene indecent sexual unnatural terrorist violent overt not`.split(/\s+/),
);
/** Before one of these, "act" is a verb: "can police act under section 35". */
const VERB_PREPOSITIONS = new Set(['against', 'on', 'under', 'upon']);

/** The stop words that are part of a name are connectives, and "it" in "IT Act". */
function isNameBoundary(word: string): boolean {
  if (CONNECTIVES.has(word) || word === 'it') return false;
  return NAME_BOUNDARIES.has(word) || STOP_WORDS.has(word) || /\d/.test(word);
}

/** Returns the name of the first act in `query`, known or not: "family courts act". */
export function readActName(query: string): TypedActName | null {
  const queryWords = splitNameWords(query.replace(INITIALS_SEPARATOR, ''));
  const endIndex = queryWords.findIndex((word) => TITLE_ENDINGS.has(word));
  const qualifier = queryWords[endIndex - 1];
  if (!qualifier || CONNECTIVES.has(qualifier) || ORDINARY_QUALIFIERS.has(qualifier)) return null;
  const nextWord = queryWords[endIndex + 1] ?? '';
  if (VERB_PREPOSITIONS.has(nextWord)) return null;

  const leadingWords = queryWords.slice(0, endIndex + 1);
  const words = leadingWords.slice(leadingWords.map(isNameBoundary).lastIndexOf(true) + 1);
  const startIndex = words.findIndex(isDistinctiveWord);
  if (startIndex < 0) return null;
  const year = YEAR.exec(nextWord)?.[0];
  return { words: words.slice(startIndex), year: year ? Number(year) : null };
}
