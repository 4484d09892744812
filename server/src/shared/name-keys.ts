export const CONNECTIVES = new Set('the of and on for from to in at का की के'.split(' '));
/** Words that say "this is a statute" without saying which. */
const STATUTE_WORDS = new Set(['act', 'code', 'अधिनियम', 'एक्ट', 'ऐक्ट', 'कोड', 'कानून', 'kanoon']);
const COUNTRY_WORDS = new Set(['india', 'indian', 'इंडियन']);
/** Anusvara and nukta, which people often leave out: दं.प्र.सं. is also typed द.प्र.स. */
const OPTIONAL_HINDI_MARKS = /\u0902|\u093C/g;
/** A word of this length also matches its inflections: महिला matches महिलाओं. */
const MIN_STEM_LENGTH = 5;

/** Splits a name into lower-case words. "Cr.P.C." gives "cr", "p" and "c". */
export function splitNameWords(name: string): string[] {
  return (
    name
      .replace(/['‘’\p{Cf}]/gu, '')
      .normalize()
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export function isStatuteWord(word: string): boolean {
  return STATUTE_WORDS.has(word);
}

/** Returns false for the words that people add to or drop from a name at will. */
export function isDistinctiveWord(word: string): boolean {
  return !CONNECTIVES.has(word) && !STATUTE_WORDS.has(word) && !COUNTRY_WORDS.has(word);
}

function hasWord(nameWords: string[], word: string): boolean {
  return word.length < MIN_STEM_LENGTH
    ? nameWords.includes(word)
    : nameWords.some((nameWord) => nameWord.startsWith(word));
}

/** "दहेज अधिनियम" is a partial name of the दहेज प्रतिषेध अधिनियम. */
export function isPartialName(words: string[], names: string[]): boolean {
  const distinctiveWords = words.filter(isDistinctiveWord);
  if (!words.some(isStatuteWord) || distinctiveWords.length === 0) return false;
  return names
    .map(splitNameWords)
    .some((nameWords) => distinctiveWords.every((word) => hasWord(nameWords, word)));
}

/** Joins `words` into the key that the spellings of one name share. */
export function joinNameKey(words: string[]): string {
  // The length test keeps the final letter of an abbreviation: BNSS is not BNS.
  return words
    .filter(isDistinctiveWord)
    .map((word) => (word.length > 5 ? word.replace(/s$/, '') : word))
    .join('')
    .replace(OPTIONAL_HINDI_MARKS, '');
}
