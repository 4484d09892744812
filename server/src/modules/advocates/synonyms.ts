import { findKnownCities } from '../cities/known-cities.js';
import { SPOKEN_LANGUAGES } from '../reference-data/languages.js';
import { STATES } from '../reference-data/states.js';
import { romanizeWord } from './phonetic-key.js';
import { toTerm } from './search-terms.js';
import { splitWords } from './words.js';

type Synonym = [word: string, term: string];

/** Advocates name their courts in English. These are the Hindi words and abbreviations. */
const COURT_WORD_SYNONYMS = {
  court: 'कोर्ट न्यायालय अदालत कचहरी',
  supreme: 'सुप्रीम सर्वोच्च उच्चतम supremecourt',
  high: 'हाई उच्च हाईकोर्ट highcourt hc',
  district: 'जिला डिस्ट्रिक्ट',
  sessions: 'सत्र सेशन',
  civil: 'सिविल दीवानी',
  family: 'परिवार पारिवारिक कुटुंब फैमिली',
  labour: 'श्रम लेबर labor',
  consumer: 'उपभोक्ता',
  commission: 'आयोग फोरम forum',
  tribunal: 'अधिकरण न्यायाधिकरण ट्रिब्यूनल',
};

function listSynonyms(text: string, term: string): Synonym[] {
  return splitWords(text).map((word) => [word, term]);
}

/** Pairs the words of the Hindi and English labels in order, if they correspond. */
function listStateSynonyms({ label }: (typeof STATES)[number]): Synonym[] {
  const hindiWords = splitWords(label.hi);
  const terms = splitWords(label.en).map(toTerm.textWord);
  if (terms.length !== hindiWords.length && hindiWords.length !== 1) return [];
  return terms.flatMap((term, index) => listSynonyms(hindiWords[index] ?? '', term));
}

const termsBySynonym = new Map([
  ...Object.entries(COURT_WORD_SYNONYMS).flatMap(([word, synonyms]) =>
    listSynonyms(synonyms, toTerm.textWord(word)),
  ),
  ...STATES.flatMap(listStateSynonyms),
  ...SPOKEN_LANGUAGES.flatMap(({ id, label }) =>
    listSynonyms(`${label.en} ${label.hi}`, toTerm.language(id)),
  ),
]);

/** Returns the terms by which `word` matches the start or another spelling of a name. */
export function listSimilarNameTerms(word: string): string[] {
  const prefixes = new Set([word, romanizeWord(word)]);
  return [...[...prefixes].map(toTerm.namePrefix), toTerm.namePhonetic(word)];
}

/** Returns the terms by which `word` matches the fields other than the name. */
export function listFieldTerms(word: string): string[] {
  // Courts keep a city's old name: "Mumbai High Court" must find the Bombay High Court.
  const cityKeys = findKnownCities(word).flatMap(({ names }) => names.map(({ key }) => key));
  const terms = [word, ...cityKeys].map(toTerm.textWord).concat(termsBySynonym.get(word) ?? []);
  return [...new Set(terms)];
}
