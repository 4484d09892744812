import { splitWords } from '../advocates/words.js';
import { findTermMatches } from '../problem-search/term-matches.js';
import { isEnglishWord } from '../problem-search/words.js';
import { SPOKEN_LANGUAGES } from '../reference-data/languages.js';
import { findCitiesByKey, findMistypedCities, type KnownCity } from './known-cities.js';

export interface MentionedCity {
  /** The words of the query that name the city. */
  words: string[];
  /** Empty for a town that the known list lacks. */
  candidates: KnownCity[];
}

/** Longest first, so that Navi Mumbai is not read as Mumbai. */
const NAME_WORD_COUNTS = [3, 2, 1];
const PREPOSITIONS = new Set(['in', 'at', 'near']);
const POSTPOSITIONS = new Set(splitWords('me mein में district jila jile जिला जिले'));

/** Also personal names or everyday words: "chala gaya" is not Gaya, but "Gaya mein" is. */
const AMBIGUOUS_NAMES = new Set(
  splitWords(`
    anand ara baleshwar banda banka baran baroda basar broach chandel dhar dhule doda erode gaya
    guna hansi hassan hawai jalna kalyan kashi katni mahe mangan mansa mau mon nahan nirmal pali
    panna patan patiala phek puri raga sagar sakti salem samba sambhal senapati shamli sidhi sonari
    suri tato una vasco vidisha ziro आरा आलो कल्याण काशी कोटा खूंटी गया गुना जीरो दमन धार धुले निर्मल
    पन्ना पाली पुरी फेक बसर संभल सागर सीधी सेनापति हवाई`),
);

/** Also nouns that take a postposition: "thane mein" is "at the police station". */
const LOCATION_NOUNS = new Set(splitWords('basti bhandara mandi thane बस्ती भंडारा मंडी धर्मशाला'));

/** Proper nouns that follow "in" and that the English dictionary lacks. */
const MONTHS_AND_LANGUAGES = new Set([
  ...splitWords('january february april september october november december'),
  ...SPOKEN_LANGUAGES.flatMap(({ label }) => splitWords(label.en)),
]);

/** Takes the words before and after `name` in the query. */
function isUsedAsCity(name: string, previousWord = '', nextWord = ''): boolean {
  const isWholeQuery = previousWord === '' && nextWord === '';
  if (PREPOSITIONS.has(previousWord)) return true;
  if (LOCATION_NOUNS.has(name)) return isWholeQuery;
  return !AMBIGUOUS_NAMES.has(name) || POSTPOSITIONS.has(nextWord);
}

function findKnownMention(queryWords: string[]): MentionedCity | undefined {
  for (const index of queryWords.keys()) {
    for (const wordCount of NAME_WORD_COUNTS) {
      const words = queryWords.slice(index, index + wordCount);
      const name = words.join('');
      const candidates = findCitiesByKey(name);
      const nextWord = queryWords[index + words.length];
      if (candidates.length > 0 && isUsedAsCity(name, queryWords[index - 1], nextWord)) {
        return { words, candidates };
      }
    }
  }
  return undefined;
}

/** Reads the end of "cheque bounce in Phaltan" as a town, but not that of "fraud in Paytm". */
function findUnknownMention(queryWords: string[]): MentionedCity | undefined {
  const [preposition = '', word = ''] = queryWords.slice(-2);
  const isTown =
    PREPOSITIONS.has(preposition) &&
    /^[a-z]{5,}$/.test(word) &&
    !isEnglishWord(word) &&
    !MONTHS_AND_LANGUAGES.has(word) &&
    findTermMatches(word).every(({ isGuess }) => isGuess);
  return isTown ? { words: [word], candidates: findMistypedCities(word) } : undefined;
}

/** Returns the first city that a search text names. */
export function findMentionedCity(text: string): MentionedCity | undefined {
  const queryWords = splitWords(text);
  return findKnownMention(queryWords) ?? findUnknownMention(queryWords);
}
