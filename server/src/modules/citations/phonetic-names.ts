import { isDistinctiveWord, isStatuteWord, splitNameWords } from '../../shared/name-keys.js';
import { getPhoneticKey } from '../advocates/phonetic-key.js';
import { KNOWN_ACTS, type KnownAct } from './known-acts.js';

/** Shorter keys are shared by unrelated names: "IT Act" and "Tea Act". */
const MIN_KEY_LENGTH = 6;
const OPTIONAL_PREFIX_KEY = createWordKey('bharatiya');

/** Returns the consonants that are heard in `word`: "evidence" and "एविडेंस" have the same. */
function createWordKey(word: string): string {
  return getPhoneticKey(word.replace(/c(?=[eiy])|t(?=i[ao])|g(?=e)/g, 's'))
    .replace(/[aeiouyh]/g, '')
    .replaceAll('j', 's');
}

function createPhoneticNameKey(words: string[]): string {
  return words
    .filter((word) => isDistinctiveWord(word) || isStatuteWord(word))
    .map(createWordKey)
    .join(' ');
}

const knownActsByKey = new Map(
  KNOWN_ACTS.flatMap((act) =>
    [act.title, ...act.shortNames].map(
      (name) => [createPhoneticNameKey(splitNameWords(name)), act] as const,
    ),
  ).filter(([key]) => key.length >= MIN_KEY_LENGTH),
);

/** Finds the major act with a name that sounds like `words`, in either script. */
export function findKnownActBySound(words: string[]): KnownAct | undefined {
  const key = createPhoneticNameKey(words);
  return knownActsByKey.get(key) ?? knownActsByKey.get(`${OPTIONAL_PREFIX_KEY} ${key}`);
}
