import type { Database } from '../../db/client.js';
import type { ResolvedCitation } from '../citations/resolve-citation.js';
import type { CitedSection } from './cited-sections.js';
import { findTopics, getTopicRank } from './everyday-terms.js';
import { getSectionTermsQuery } from './queries.js';
import { hasAnyTerm, listContentTerms } from './terms.js';
import { OFFENCE_WORDS, PROCEEDING_WORDS } from './topics/section-words.js';

/** Each list is best first. */
export interface RankedSections {
  likely: CitedSection[];
  /** Sections that have the number, and little else that the query asks for. */
  unlikely: CitedSection[];
}

interface ScoredSection extends CitedSection {
  /** True if the other words are an everyday term that lists the section. */
  isInTopic: boolean;
  hasWordInHeading: boolean;
  score: number;
}

/** These add to a section's topic rank, which is 0 to 3. */
const SIGNAL_WEIGHTS = { topic: 6, heading: 3, text: 2, offence: 3, inForce: 0.5 };
const MIN_LIKELY_SCORE = 3;
const MIN_LIKELY_SCORE_FRACTION = 0.6;
const MAX_UNLIKELY_SECTIONS = 4;
/** With more words around it, a number may be part of a sentence. */
const MAX_WORDS_BESIDE_BARE_NUMBER = 3;

const PUNISHMENT_TERM = 'punish';
const offenceTerms = new Set(listContentTerms(OFFENCE_WORDS));
const legalTerms = new Set([...offenceTerms, ...listContentTerms(PROCEEDING_WORDS)]);

async function scoreSections(
  db: Database,
  query: string,
  otherText: string,
  candidates: CitedSection[],
): Promise<ScoredSection[]> {
  const terms = listContentTerms(otherText);
  const topicSections = findTopics(otherText).flatMap(({ sections }) => sections);
  const isAboutOffence = hasAnyTerm(query, offenceTerms);
  const rows = await getSectionTermsQuery(db).execute({
    ids: candidates.flatMap(({ section }) => section?.id ?? []),
    terms: [...terms, PUNISHMENT_TERM],
  });
  const measureCoverage = (foundTerms: string[]): number =>
    terms.filter((term) => foundTerms.includes(term)).length / (terms.length || 1);

  return candidates.map((cited) => {
    const { act, numberKey, section } = cited;
    const textTerms = rows.find(({ id }) => id === section?.id)?.terms ?? [];
    const headingCoverage = measureCoverage(listContentTerms(section?.heading ?? ''));
    const isInTopic = topicSections.some(
      (listed) => listed.knownAct === act.knownAct && listed.numberKey === numberKey,
    );
    const score =
      getTopicRank(cited) +
      SIGNAL_WEIGHTS.topic * Number(isInTopic) +
      SIGNAL_WEIGHTS.heading * headingCoverage +
      SIGNAL_WEIGHTS.text * measureCoverage(textTerms) +
      SIGNAL_WEIGHTS.offence * Number(isAboutOffence && textTerms.includes(PUNISHMENT_TERM)) +
      SIGNAL_WEIGHTS.inForce * Number(act.summary?.status === 'in_force');
    return { ...cited, isInTopic, hasWordInHeading: headingCoverage > 0, score };
  });
}

function isSentence({ otherWords }: ResolvedCitation): boolean {
  return otherWords.length > MAX_WORDS_BESIDE_BARE_NUMBER;
}

/** Returns false for a number that may be a count or a label: "3 cheques bounced". */
function isSectionNumber(
  query: string,
  citation: ResolvedCitation,
  sections: ScoredSection[],
): boolean {
  const numbers = citation.provisions.map(({ numberKey, subsection }) => numberKey + subsection);
  if (citation.unitName !== null || numbers.some((number) => /\D/.test(number))) return true;
  if (numbers.some((number) => number.length > 1)) {
    return !isSentence(citation) || hasAnyTerm(query, legalTerms);
  }
  return (
    !isSentence(citation) && sections.some((cited) => cited.isInTopic || cited.hasWordInHeading)
  );
}

/** The numbers of a list such as "107/151" belong to one act, most likely one that has them all. */
function scoreAct(actSections: ScoredSection[]): number {
  return actSections.length * actSections.reduce((sum, { score }) => sum + score, 0);
}

/** Orders the `candidates` for a number with no act by the other words of `query`: "138 notice". */
export async function rankByOtherWords(
  db: Database,
  query: string,
  citation: ResolvedCitation,
  candidates: CitedSection[],
): Promise<RankedSections> {
  const sections = await scoreSections(db, query, citation.otherWords.join(' '), candidates);
  if (!isSectionNumber(query, citation, sections)) return { likely: [], unlikely: [] };

  const [bestGroup = [], ...otherGroups] = [...new Set(sections.map(({ act }) => act))]
    .map((act) => sections.filter((cited) => cited.act === act))
    .sort((a, b) => scoreAct(b) - scoreAct(a));
  // An everyday term leaves no doubt about the act, and a sentence needs room for its text matches.
  const listsOneAct = bestGroup.some(({ isInTopic }) => isInTopic) || isSentence(citation);
  const groups = listsOneAct ? [bestGroup] : [bestGroup, ...otherGroups];
  const likely = groups
    .filter((group) => group.some(({ score }) => score >= MIN_LIKELY_SCORE))
    .filter((group) => scoreAct(group) >= MIN_LIKELY_SCORE_FRACTION * scoreAct(bestGroup))
    .flat();
  const unlikely = groups.flat().filter((cited) => !likely.includes(cited));
  return { likely, unlikely: unlikely.slice(0, MAX_UNLIKELY_SECTIONS) };
}
