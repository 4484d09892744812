import { toNumberKey } from '../../../server/src/shared/find-citations';
import { splitNameWords } from '../../../server/src/shared/name-keys';
import { rankCandidates, type NumberCandidate } from '../../../server/src/shared/number-ranking';
import { STOP_WORDS } from '../../../server/src/shared/stop-words';
import { OFFENCE_WORDS, PROCEEDING_WORDS } from '../../../server/src/shared/topics/section-words';
import { rankTopicSection } from '../../../server/src/shared/topics/topic-sections';
import { listNameWords, type CitationReading } from '../../../server/src/shared/typed-citation';
import { createReading, isActName } from '../../utils/typedCitations';
import { createWordStartPattern, splitWords } from '../../utils/wordMatching';
import { readSection } from './actCopy';
import { listTopicSections, splitTermWords, type ListedSection } from './topicCitations';
import type { Act, ActCopy, ActSection } from './types';

/** A section with the cited number. One that is not saved is known only from its `listings`. */
interface NumberedSection {
  actName: string;
  listings: ListedSection[];
  act?: Act;
  section?: ActSection;
}

/** Each ranked number costs one file read for each saved act. */
const MAX_RANKED_NUMBERS = 4;
const OFFENCE_WORD = createWordStartPattern(splitWords(OFFENCE_WORDS).join('|'));
const PROCEEDING_WORD = createWordStartPattern(splitWords(PROCEEDING_WORDS).join('|'));

async function listNumberedSections(
  copies: ActCopy[],
  numberKey: string,
): Promise<NumberedSection[]> {
  const allListings = listTopicSections(numberKey);
  const savedSections: NumberedSection[] = [];
  for (const copy of copies) {
    const { act, sections } = copy;
    const index = sections.findIndex(({ number }) => toNumberKey(number) === numberKey);
    if (index < 0) continue;
    const listings = allListings.filter(({ actName }) => isActName(splitNameWords(actName), act));
    savedSections.push({
      actName: act.name,
      listings,
      act,
      section: await readSection(copy, index),
    });
  }
  const otherActNames = allListings
    .filter((listing) => !savedSections.some(({ listings }) => listings.includes(listing)))
    .map(({ actName }) => actName);
  const otherSections = [...new Set(otherActNames)].map((actName) => ({
    actName,
    listings: allListings.filter((listing) => listing.actName === actName),
  }));
  return [...savedSections, ...otherSections];
}

function measureSection(
  query: string,
  words: string[],
  { actName, listings, act, section }: NumberedSection,
): NumberCandidate & { act: string } {
  const { heading = '', text = '' } = section ?? {};
  const measureCoverage = (passage: string): number =>
    words.filter((word) => createWordStartPattern(word).test(passage)).length / (words.length || 1);
  const terms = listings.flatMap((listing) => listing.terms.map(splitTermWords));
  return {
    act: actName,
    topicRank: Math.max(0, ...listings.map((listing) => rankTopicSection(listing, act?.year ?? 0))),
    isInTopic: terms.some((termWords) => termWords.every((word) => words.includes(word))),
    hasTopicWord: measureCoverage(terms.flat().join(' ')) > 0,
    headingCoverage: measureCoverage(heading),
    textCoverage: measureCoverage(text),
    isCitedOffence: OFFENCE_WORD.test(query) && text.includes('punish'),
    isInForce: act?.status === 'in_force',
  };
}

/**
 * Returns the sections that a number with no act most likely cites, best first. `reading` is that
 * of `query`, which has other words too: "138 notice".
 */
export async function rankByOtherWords(
  copies: ActCopy[],
  query: string,
  reading: CitationReading,
): Promise<CitationReading[]> {
  const otherWords = listNameWords(reading);
  const words = splitTermWords(otherWords.join(' ')).filter((word) => !STOP_WORDS.has(word));
  const sectionLists = await Promise.all(
    reading.provisions
      .slice(0, MAX_RANKED_NUMBERS)
      .map(({ numberKey }) => listNumberedSections(copies, numberKey)),
  );
  const candidates = sectionLists.flat().map((section) => measureSection(query, words, section));
  const hasLegalWord = OFFENCE_WORD.test(query) || PROCEEDING_WORD.test(query);
  const { likely } = rankCandidates({ ...reading, otherWords, hasLegalWord }, candidates);
  // Words that say nothing about a section may be the misspelt name of another act.
  const describedCandidates = likely.filter(
    ({ hasTopicWord, headingCoverage, textCoverage }) =>
      hasLegalWord || hasTopicWord || headingCoverage + textCoverage > 0,
  );
  return describedCandidates.map(({ act }) => createReading(act, reading.provisions));
}
