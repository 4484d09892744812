import type { Database } from '../../db/client.js';
import { rankCandidates, type RankedCandidates } from '../../shared/number-ranking.js';
import { OFFENCE_WORDS, PROCEEDING_WORDS } from '../../shared/topics/section-words.js';
import type { ResolvedCitation } from '../citations/resolve-citation.js';
import type { CitedSection } from './cited-sections.js';
import { findTopics, getTopicRank, listTopicTerms } from './everyday-terms.js';
import { getSectionTermsQuery } from './queries.js';
import { hasAnyTerm, listContentTerms } from './terms.js';

export type RankedSections = RankedCandidates<CitedSection>;

const PUNISHMENT_TERM = 'punish';
const offenceTerms = new Set(listContentTerms(OFFENCE_WORDS));
const legalTerms = new Set([...offenceTerms, ...listContentTerms(PROCEEDING_WORDS)]);

/** Orders the `sections` for a number with no act by the other words of `query`: "138 notice". */
export async function rankByOtherWords(
  db: Database,
  query: string,
  citation: ResolvedCitation,
  sections: CitedSection[],
): Promise<RankedSections> {
  const otherText = citation.otherWords.join(' ');
  const terms = listContentTerms(otherText);
  const topicSections = findTopics(otherText).flatMap((topic) => topic.sections);
  const isAboutOffence = hasAnyTerm(query, offenceTerms);
  const rows = await getSectionTermsQuery(db).execute({
    ids: sections.flatMap(({ section }) => section?.id ?? []),
    terms: [...terms, PUNISHMENT_TERM],
  });
  const measureCoverage = (foundTerms: string[]): number =>
    terms.filter((term) => foundTerms.includes(term)).length / (terms.length || 1);

  const candidates = sections.map((cited) => {
    const { act, numberKey, section } = cited;
    const textTerms = rows.find(({ id }) => id === section?.id)?.terms ?? [];
    return {
      ...cited,
      topicRank: getTopicRank(cited),
      isInTopic: topicSections.some(
        (listed) => listed.knownAct === act.knownAct && listed.numberKey === numberKey,
      ),
      hasTopicWord: measureCoverage(listTopicTerms(cited)) > 0,
      headingCoverage: measureCoverage(listContentTerms(section?.heading ?? '')),
      textCoverage: measureCoverage(textTerms),
      isCitedOffence: isAboutOffence && textTerms.includes(PUNISHMENT_TERM),
      isInForce: act.summary?.status === 'in_force',
    };
  });
  return rankCandidates({ ...citation, hasLegalWord: hasAnyTerm(query, legalTerms) }, candidates);
}
