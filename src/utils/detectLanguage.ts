import type { Language } from '../stores/preferenceStore';

/** A text with any Devanagari is Hindi, as the server also decides for an article's title. */
export function detectLanguage(text: string): Language {
  return /[\u0900-\u097F]/.test(text) ? 'hi' : 'en';
}
