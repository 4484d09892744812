import { normalizeLine } from '../../server/src/shared/text-normalization';

/** Returns the non-empty lines of `text`, with spaces and apostrophes as the server stores them. */
export function splitParagraphs(text: string): string[] {
  return text.split('\n').map(normalizeLine).filter(Boolean);
}
