import { UNSTEMMED_WORDS } from './terms/exceptions.js';
import {
  FILLER_WORDS,
  FORMS_BY_BASE_WORD,
  HINDI_VERB_ENDINGS,
  HINDI_VERB_STEMS,
} from './terms/word-forms.js';
import { getWordKey, isEnglishWord, splitTermList, splitWords } from './words.js';

const fillerWords = new Set(splitTermList(FILLER_WORDS));

/** English forms are matched exactly, because "bit" is a form of "bite" and "bits" is not. */
function getFormKey(word: string): string {
  return isEnglishWord(word) ? word : getWordKey(word);
}

function indexBaseWords(): Map<string, string> {
  const baseWordsByForm = new Map<string, string>();
  for (const stem of splitTermList(HINDI_VERB_STEMS)) {
    const forms = splitTermList(HINDI_VERB_ENDINGS).map((ending) => stem + ending);
    for (const key of forms.map(getFormKey)) {
      if (!isEnglishWord(key)) baseWordsByForm.set(key, stem);
    }
  }
  for (const word of splitTermList(UNSTEMMED_WORDS)) baseWordsByForm.delete(word);
  for (const [baseWord, forms] of Object.entries(FORMS_BY_BASE_WORD)) {
    for (const form of splitTermList(forms)) baseWordsByForm.set(getFormKey(form), baseWord);
  }
  return baseWordsByForm;
}

const baseWordsByForm = indexBaseWords();

/** Like `splitWords`, but "never paid" gives "not", "pay", and "nikalne" gives "nikal". */
export function splitBaseWords(text: string): string[] {
  return splitWords(text)
    .filter((word) => !fillerWords.has(word))
    .map((word) => baseWordsByForm.get(getFormKey(word)) ?? word);
}
