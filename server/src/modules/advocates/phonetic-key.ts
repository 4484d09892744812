import sanscriptModule from '@indic-transliteration/sanscript';
import { isDevanagari } from '../problem-search/words.js';

// The package's types declare a `default` property that its CommonJS build does not have.
const sanscript = sanscriptModule as unknown as typeof sanscriptModule.default;

/** Abbreviations and spellings that follow no rule. */
const IRREGULAR_SPELLINGS = new Map([
  ['md', 'mohammed'],
  ['mohd', 'mohammed'],
  ['kr', 'kumar'],
  ['pd', 'prasad'],
  ['syed', 'sayed'],
  ['iyer', 'aiyar'],
  ['tewari', 'tiwari'],
  ['mondal', 'mandal'],
  ['dutta', 'datta'],
  ['ghose', 'ghosh'],
  ['rathore', 'rathod'],
  ['rathor', 'rathod'],
  ['राठौर', 'rathod'],
  ['सिंह', 'singh'],
  ['बोस', 'bose'],
  ['अरोडा', 'arora'],
  ['चोपडा', 'chopra'],
  ['जॉर्ज', 'george'],
]);

/** Applied in order. Each rule merges spellings that Indian names use for one sound. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/x/g, 'ks'], // Laxmi, Lakshmi
  [/qu[ie]$/, 'ki'], // Siddiqui, Siddiqi
  [/q|ck|c(?![ch])/g, 'k'], // Qureshi, Kureshi
  [/ph/g, 'f'], // Phadke, Fadke
  [/^dny/, 'gy'], // Dnyaneshwar, Gyaneshwar
  [/z/g, 'j'], // Zaheer, Jaheer
  [/(?<=[^aeiou])h+/g, ''], // Geetha, Geeta
  [/([aeo]y|ai)$/, 'e'], // Pandey, Pande
  [/a[ouw]$/, 'av'], // Jadhao, Jadhav
  [/n[iy]am$/, 'nian'], // Subramanyam, Subramanian
  [/o[ei](?!$)/, 'oya'], // Goel, Goyal
  [/ai?y+[ae](?!$)/g, 'ai'], // Nayyar, Nair
  [/eey?|iy|(?<=[^aeiou])y/g, 'i'], // Banerjee, Banerji
  [/^e(?=[bks])/, 'i'], // Ebrahim, Ibrahim
  [/[ao]u|[ao]w(?![aeiou])|o/g, 'u'], // Chowdhury, Chaudhari
  [/[vw]/g, 'b'], // Vishwas, Biswas
  [/(ai|ei|ae)(?!$)/g, 'e'], // Shaikh, Shekh
  [/(.)\1+/g, '$1'], // Aggarwal, Agarwal
  [/e(?!$)/g, 'a'], // Verma, Varma
  [/(?<=[aiu][^aeiu].*)[aiu]+(?=[^aeiu])/g, ''], // Agarwal, Agrawal
  [/(?<=.{6})a$/, ''], // Srivastava, Shrivastav
];

/** Hindi omits a word's last inherent vowel, except after a cluster as in Aditya or Krishna. */
const SILENT_FINAL_VOWEL = /(?<![^aeiouAIU][lNrvy])a$/;

/** Returns a Devanagari word in Latin letters, and any other word unchanged. */
export function romanizeWord(word: string): string {
  if (!isDevanagari(word)) return word;
  return sanscript
    .t(word.replaceAll('ॉ', 'ो').replaceAll('ऑ', 'ओ'), 'devanagari', 'itrans')
    .replace(/j~n/g, 'gy')
    .replace(/RRi/g, 'ri')
    .replace(/M(?=[pb])/g, 'm')
    .replace(/M|~n|~N/g, 'n')
    .replace(SILENT_FINAL_VOWEL, '')
    .toLowerCase();
}

/**
 * Returns a key that is equal for the usual spellings of one name, in Latin letters or Devanagari.
 * Soundex and Metaphone encode English: they separate Laxmi from Lakshmi and merge Sunil with Sonali.
 */
export function getPhoneticKey(word: string): string {
  const latinWord = romanizeWord(IRREGULAR_SPELLINGS.get(word) ?? word);
  if (!/^[a-z]{3,}$/.test(latinWord)) return latinWord;
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    latinWord,
  );
}
