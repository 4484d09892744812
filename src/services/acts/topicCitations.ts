import { CONNECTIVES } from '../../../server/src/shared/name-keys';
import { TOPICS } from '../../../server/src/shared/topics';
import { readTypedCitation, type CitationReading } from '../../../server/src/shared/typed-citation';
import { splitWords } from '../../utils/wordMatching';

/** Ignores word order, connectives and the nukta. */
function createTermKey(term: string): string {
  return splitWords(term)
    .filter((word) => !CONNECTIVES.has(word))
    .map((word) => word.replaceAll('\u093C', ''))
    .sort()
    .join(' ');
}

const citationsByTermKey = new Map(
  TOPICS.flatMap(([, citations, terms]) =>
    terms.split(', ').map((term) => [createTermKey(term), citations] as const),
  ),
);

/** If `searchText` is an everyday term, returns one reading for each of its sections, best first. */
export function readTopicCitations(searchText: string): CitationReading[] {
  const citations = citationsByTermKey.get(createTermKey(searchText)) ?? '';
  return citations
    .split('; ')
    .flatMap((citation) => readTypedCitation(citation.toLowerCase())[0] ?? [])
    .flatMap((reading) =>
      reading.provisions.map((provision) => ({ ...reading, provisions: [provision] })),
    );
}
