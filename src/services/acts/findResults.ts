import { isWithinProvision } from '../../../server/src/shared/provisions';
import { findCitedParagraph } from '../../../server/src/shared/paragraph-labels';
import type { TextRange } from '../../utils/textRanges';
import { createSnippet, findWordRanges } from '../../utils/wordMatching';
import { RANKS, type PassageMatch } from './passageMatchers';
import type { Passage } from './passages';
import type { Act } from './types';

/** Its `location` has the line of the cited sub-section, or of the first match in the text. */
export interface FindResult extends Pick<
  Passage,
  'heading' | 'notice' | 'scheduleTitle' | 'location'
> {
  act: Act;
  provision: string;
  mappedFrom?: string;
  snippet: string;
  /** True if `snippet` says whether the offence is bailable. */
  isClassification?: boolean;
  headingHighlights: TextRange[];
  snippetHighlights: TextRange[];
}

export interface Match extends PassageMatch {
  act: Act;
  passage: Passage;
}

function locateMatch({ passage: { text }, rank, provision, offset = 0 }: Match): {
  snippet: string;
  paragraphIndex?: number;
} {
  if (provision) {
    const paragraphIndex = findCitedParagraph(text, provision) ?? undefined;
    return {
      paragraphIndex,
      snippet: createSnippet(text.split('\n').slice(paragraphIndex).join(' '), 0),
    };
  }
  const snippet = createSnippet(text, offset);
  if (rank <= RANKS.heading) return { snippet };
  return { snippet, paragraphIndex: text.slice(0, offset).split('\n').length - 1 };
}

export function createResult(match: Match, words: string[]): FindResult {
  const { act, passage, rank, provision = passage.number, mappedFrom } = match;
  const { heading, notice, scheduleTitle, location } = passage;
  const { snippet, paragraphIndex } = locateMatch(match);
  const isWordMatch = rank >= RANKS.heading;
  return {
    act,
    provision,
    mappedFrom,
    heading,
    notice,
    scheduleTitle,
    location: { paragraphIndex, ...location },
    snippet,
    headingHighlights: isWordMatch ? findWordRanges(heading, words) : [],
    snippetHighlights: isWordMatch ? findWordRanges(snippet, words) : [],
  };
}

/** Replaces the snippet with a line for each offence in the result's provision, if it has any. */
export function addClassifications(
  result: FindResult,
  { classifications = [] }: Passage,
): FindResult {
  const lines = classifications
    .filter(({ provision }) => isWithinProvision(provision, result.provision))
    .map(({ provision, offence, bailability, cognizability }, index, rows) => {
      // A second row for one provision states the condition under which it applies.
      const label = provision === rows[index - 1]?.provision ? offence : provision;
      return `${label}: ${bailability} · ${cognizability}`;
    });
  return lines.length > 0
    ? { ...result, snippet: lines.join('\n'), snippetHighlights: [], isClassification: true }
    : result;
}
