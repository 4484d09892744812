import { readTypedCitation } from '../typed-citation.ts';

export interface TopicSection {
  /** The act's short name, in lower case. */
  actName: string;
  numberKey: string;
  /** True for the first section that a topic lists for an act. */
  isMain: boolean;
}

const NEW_CODES_YEAR = 2023;

/** Parses the `citations` of a `TopicEntry`. */
export function parseTopicSections(citations: string): TopicSection[] {
  return citations
    .split('; ')
    .flatMap((citation) => readTypedCitation(citation.toLowerCase())[0] ?? [])
    .flatMap(({ wordsBefore, provisions }) =>
      provisions.map(({ numberKey }, index) => ({
        actName: wordsBefore.join(' '),
        numberKey,
        isMain: index === 0,
      })),
    );
}

/** Returns 1 to 3: the higher, the better the section is known. */
export function rankTopicSection({ isMain }: TopicSection, actYear: number): number {
  // A number that people quote without its act is most often from the codes replaced in 2024.
  return isMain ? 2 + Number(actYear < NEW_CODES_YEAR) : 1;
}
