import { UNSTEMMED_WORDS } from './terms/exceptions.js';
import {
  DEVANAGARI_VERB_ENDINGS,
  FILLER_WORDS,
  FORMS_BY_BASE_WORD,
  HINDI_VERB_STEMS,
  ROMANISED_VERB_ENDINGS,
} from './terms/word-forms.js';
import { getWordKey, isDevanagari, isEnglishWord, splitTermList, splitWords } from './words.js';

const fillerWords = new Set(splitTermList(FILLER_WORDS));

/** English forms are matched exactly, because "bit" is a form of "bite" and "bits" is not. */
function getFormKey(word: string): string {
  return isEnglishWord(word) ? word : getWordKey(word);
}

function indexBaseWords(): Map<string, string> {
  const baseWordsByForm = new Map<string, string>();
  for (const stem of splitTermList(HINDI_VERB_STEMS)) {
    const endings = isDevanagari(stem) ? DEVANAGARI_VERB_ENDINGS : ROMANISED_VERB_ENDINGS;
    const forms = splitTermList(endings).map((ending) => stem + ending);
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

/** Like `splitWords`, but also omits `FILLER_WORDS`. */
export function splitContentWords(text: string): string[] {
  return splitWords(text).filter((word) => !fillerWords.has(word));
}

/** Returns "not" for "never", "pay" for "paid" and "nikal" for "nikalne". */
export function getBaseWord(word: string): string {
  return baseWordsByForm.get(getFormKey(word)) ?? word;
}
