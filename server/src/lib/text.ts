export { convertDevanagariDigits } from '../shared/devanagari-digits.js';
export {
  normalizeLine,
  normalizeMultiline,
  normalizeSearchText,
} from '../shared/text-normalization.js';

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

/** Makes every character of `text` match itself in a regular expression. */
export function escapeRegExp(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}
