import { mergeProvisions } from '../../../server/src/shared/provisions';
import { findCitedParagraph } from '../../../server/src/shared/paragraph-labels';
import type { CitationReading } from '../../../server/src/shared/typed-citation';
import { formatCitation } from '../../utils/formatCitation';
import { listCitedProvisions, type ActNames } from '../../utils/typedCitations';
import { createWordStartPattern } from '../../utils/wordMatching';
import type { Passage } from './passages';
import type { Act, ActSection } from './types';

/** Better matches have lower ranks. */
export const RANKS = {
  order: 0,
  citation: 1,
  scheduleCitation: 2,
  counterpart: 3,
  topic: 4,
  heading: 5,
  phrase: 6,
  words: 7,
};

export interface PassageMatch {
  rank: number;
  /** The cited number with any sub-section: "318(4)". */
  provision?: string;
  /** The cited section of which the passage is a counterpart: "IPC 420". */
  mappedFrom?: string;
  /** Where the words start in the passage's text. */
  offset?: number;
}

type Matcher = (passage: Passage) => PassageMatch | null;

/** Returns the position in [0, 1) of the first of `readings` that cites section `number`, or null. */
function findReadingPosition(readings: CitationReading[], act: Act, number: string): number | null {
  const index = readings.findIndex(
    (reading) => listCitedProvisions([reading], act, number).length > 0,
  );
  return index < 0 ? null : index / readings.length;
}

/** Matches the cited sections of `act`, and its counterparts of other acts' cited sections. */
export function createCitationMatcher(
  readings: CitationReading[],
  act: Act,
  savedActs: Act[],
): Matcher {
  function isCited({
    actId,
    actTitle,
    actShortName,
    number,
    provision,
  }: ActSection['counterparts'][number]): boolean {
    if (!number || !provision) return false;
    const names: ActNames = savedActs.find(({ id }) => id === actId) ?? {
      name: actTitle,
      shortNames: [actShortName],
      unitName: 'section',
    };
    return listCitedProvisions(readings, names, number).some(
      (cited) => provision.includes(cited) || cited.startsWith(provision),
    );
  }

  return ({ number, text, counterparts, scheduleTitle }) => {
    if (scheduleTitle !== undefined) return null;
    // A result must not name a sub-section that the section lacks.
    const provisions = listCitedProvisions(readings, act, number).map((provision) =>
      findCitedParagraph(text, provision) === null ? number : provision,
    );
    const position = findReadingPosition(readings, act, number);
    if (position !== null)
      return { rank: RANKS.citation + position, provision: mergeProvisions(provisions) };
    const sources = counterparts?.filter(isCited) ?? [];
    if (sources.length === 0) return null;
    return {
      rank: RANKS.counterpart,
      provision: mergeProvisions(sources.map(({ ownProvision }) => ownProvision ?? number)),
      mappedFrom: sources
        .map(({ actShortName, provision }) => formatCitation(actShortName, provision ?? ''))
        .join(', '),
    };
  };
}

/** Matches the sections of an everyday term, ranked in the order of `readings`. */
export function createTopicMatcher(readings: CitationReading[], act: Act): Matcher {
  return ({ number, scheduleTitle }) => {
    if (scheduleTitle !== undefined) return null;
    const position = findReadingPosition(readings, act, number);
    return position === null ? null : { rank: RANKS.topic + position, provision: number };
  };
}

/** Matches the passages that have every one of `words`. */
export function createWordMatcher(words: string[]): Matcher {
  const wordPatterns = words.map((word) => createWordStartPattern(word));
  const phrasePattern = createWordStartPattern(words.join('\\W+'));
  const anyWordPattern = createWordStartPattern(words.join('|'));

  return (passage) => {
    const { text, scheduleTitle, isContinuation } = passage;
    // A bare number cites a section, so a rule or article is matched by its number as a word.
    const number = scheduleTitle ? passage.number : '';
    const heading = isContinuation ? '' : `${number} ${passage.heading}`;
    if (!wordPatterns.every((pattern) => pattern.test(heading) || pattern.test(text))) return null;
    const offset = text.search(phrasePattern);
    if (wordPatterns.every((pattern) => pattern.test(heading)))
      return { rank: RANKS.heading, offset };
    return offset >= 0
      ? { rank: RANKS.phrase, offset }
      : { rank: RANKS.words, offset: text.search(anyWordPattern) };
  };
}
