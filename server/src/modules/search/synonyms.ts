import { tokenizeText, toTerm } from './terms.js';
import { SYNONYMS } from './topics/synonyms.js';

const synonymsByTerm = new Map<string, string[]>();
for (const entry of SYNONYMS.split(';')) {
  const [everydayTerms = [], statutoryTerms = []] = entry
    .split('>')
    .map((words) => tokenizeText(words).map(toTerm));
  for (const term of everydayTerms) {
    const synonyms = new Set([...listSynonyms(term), ...statutoryTerms]);
    synonyms.delete(term);
    synonymsByTerm.set(term, [...synonyms]);
  }
}

/** Returns the terms that statutes use where people say `term`. */
export function listSynonyms(term: string): string[] {
  return synonymsByTerm.get(term) ?? [];
}
