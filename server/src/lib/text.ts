export { convertDevanagariDigits } from '../shared/devanagari-digits.js';

// Pasted text often has these. Zero-width joiners are kept, because they shape Indic conjuncts.
const INVISIBLE_CHARACTERS = /[\u200B\u2060\p{Bidi_Control}]/gu;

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

/**
 * Returns the path of the first string in `value` that PostgreSQL rejects: one with NUL or an
 * unpaired surrogate. Call it after schema validation, which bounds the recursion depth.
 */
export function findUnstorableText(value: unknown): string[] | undefined {
  if (typeof value === 'string') return /[\0\p{Surrogate}]/u.test(value) ? [] : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const path = findUnstorableText(child);
    if (path) return [key, ...path];
  }
  return undefined;
}
