import { convertDevanagariDigits } from './devanagari-digits.ts';

// Zero-width spaces and bidirectional controls, which pasted text often has.
// Zero-width joiners are kept, because they shape Indic conjuncts.
const INVISIBLE_CHARACTERS = /[\u200B\u2060\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

function normalizeCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/[‘’]/g, "'");
}

/** NFC, no invisible characters, straight apostrophes, single spaces, trimmed. */
export function normalizeLine(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/** NFC, no invisible characters, straight apostrophes, LF line endings, trimmed. */
export function normalizeMultiline(text: string): string {
  return normalizeCharacters(text).replace(/\r\n?/g, '\n').trim();
}

/** Hindi keyboards insert zero-width joiners, which make equal words compare as different. */
export function normalizeSearchText(text: string): string {
  return normalizeLine(text.replace(/[\u200B-\u200D]/g, '')).toLowerCase();
}

/** Returns `text` in the form that the citation grammar reads. */
export function normalizeCitation(text: string): string {
  return convertDevanagariDigits(normalizeSearchText(text));
}

export function splitSearchWords(searchText: string): string[] {
  return normalizeSearchText(searchText).split(' ').filter(Boolean);
}
