import { isDistinctiveWord, isStatuteWord } from '../../shared/name-keys.js';
import { citesSection } from '../../shared/quantities.js';
import {
  extractSectionCitation,
  isCertainCitation,
  listChainedCitations,
  readScheduleCitation,
  type ScheduleCitation,
} from '../../shared/schedule-citation.js';
import { citesTitle, findCitedParts, hasScheduleArticles } from '../../shared/schedule-parts.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { isConstitution } from '../citations/known-acts.js';
import { listActMentions } from '../citations/resolve-citation.js';
import type { IndexedSchedule, ScheduleIndex, ScheduleMatch } from './schedule-index.js';
import type { ScheduleHit } from './schemas.js';
import { createSnippet, createTermFinder } from './snippets.js';
import { listContentTerms } from './terms.js';

export interface CitedSchedules {
  hits: ScheduleHit[];
  /** Null if the query names no act; empty if it names one that the catalog lacks. */
  acts: CatalogAct[] | null;
  /** The query's citations of sections; empty if it has none. */
  sectionCitation: string;
  /** True if the query has only the schedule's citation and the act's name. */
  isWholeQuery: boolean;
}

const MAX_CITED_PARTS = 20;
const MAX_HEADING_MATCHES = 4;
/** The least share of a heading's terms that a query must have. */
const MIN_HEADING_COVERAGE = 0.25;
/** Inside a sentence, these are a pronoun or a count: "payment schedule I missed", "per schedule 3 months". */
const FALSE_CITATION = /\w (?:schedule\W+(?:i|\d+)|order\W+i)\W+(?!of\b|to\b)\w/;

function createHit({ schedule, part }: ScheduleMatch, terms: string[]): ScheduleHit {
  const { act, scheduleIndex, title } = schedule;
  return {
    actId: act.id,
    actTitle: act.fullTitle,
    actStatus: act.status,
    scheduleIndex,
    scheduleTitle: title,
    provision: part.provision,
    heading: part.heading,
    headingHighlights: createTermFinder(terms)(part.heading),
    snippet: createSnippet(part.body.trim(), () => []).snippet,
    paragraphIndex: part.provision ? part.paragraphIndex : null,
    match: terms.length > 0 ? 'heading' : 'citation',
    isUnambiguous: false,
  };
}

function matchCitation(schedules: IndexedSchedule[], citation: ScheduleCitation): ScheduleMatch[] {
  return schedules
    .filter(({ title }) => citesTitle(citation, title))
    .flatMap((schedule) => findCitedParts(citation, schedule).map((part) => ({ schedule, part })));
}

function findNamedActs(
  catalog: ActCatalog,
  words: string[],
): { acts: CatalogAct[] | null; otherWords: string[] } {
  const [mention] = listActMentions(catalog, words);
  if (mention) {
    return {
      acts: mention.acts,
      otherWords: words.toSpliced(mention.start, mention.end - mention.start),
    };
  }
  return words.some(isStatuteWord) && words.some(isDistinctiveWord)
    ? { acts: catalog.searchNames(words.join(' '), ['title']), otherWords: [] }
    : { acts: null, otherWords: words };
}

/** Returns the Orders, rules, schedules or articles of a schedule that `query` cites, or null. */
export function findCitedSchedules(
  index: ScheduleIndex,
  catalog: ActCatalog,
  query: string,
): CitedSchedules | null {
  const text = normalizeCitation(query);
  const citation = readScheduleCitation(text);
  if (!citation) return null;
  const { acts, otherWords } = findNamedActs(catalog, citation.words);
  const hasOtherWords = otherWords.some(isDistinctiveWord) || acts?.length === 0;
  if (hasOtherWords && !citation.unitName && FALSE_CITATION.test(text)) return null;
  const citesConstitution =
    citation.unitName === 'article' && (acts?.some(({ title }) => isConstitution(title)) ?? true);
  if (citesConstitution && !isCertainCitation(citation)) return null;

  const schedules = index.schedules.filter(
    ({ act }) => acts?.some(({ summary }) => summary?.id === act.id) ?? true,
  );
  const matches = listChainedCitations(citation).flatMap((chained) =>
    matchCitation(schedules, chained),
  );
  const otherTerms = listContentTerms(otherWords.join(' '));
  // The subject confirms the citation in "Order 39 injunction", but not in "protection order 7 days".
  const isDescribed = ({ part }: ScheduleMatch): boolean =>
    listContentTerms(part.heading).some((term) => term !== 'order' && otherTerms.includes(term));
  const isCertain = isCertainCitation(citation) || (citation.isShorthand && acts !== null);
  if (hasOtherWords && !isCertain && !matches.some(isDescribed)) return null;
  if (citation.isShorthand && matches.length === 0) return null;
  // The words of "39/1 injunction" exclude its reading as sections. "Flat 12/4 notice" has neither reading.
  const isOnlyRule = citation.isShorthand && !isCertain && hasOtherWords;
  if (isOnlyRule && !citesSection(text)) return null;

  const actName = matches[0]?.schedule.act.name ?? acts?.[0]?.title ?? '';
  const sectionCitation = isOnlyRule ? '' : extractSectionCitation(text, citation, actName);
  const isWholeQuery = !hasOtherWords && sectionCitation === '';
  const isUnambiguous = isWholeQuery && matches.length === 1;
  return {
    hits: matches
      .slice(0, MAX_CITED_PARTS)
      .map((match) => ({ ...createHit(match, []), isUnambiguous })),
    acts,
    sectionCitation,
    isWholeQuery,
  };
}

/** A bare "Article 58" cites the Constitution, but may mean an article of the Limitation Act. */
export function findScheduleArticles(index: ScheduleIndex, query: string): ScheduleHit[] {
  const citation = readScheduleCitation(normalizeCitation(query));
  if (citation?.unitName !== 'article' || citation.words.length > 0) return [];
  const schedules = index.schedules.filter(({ act }) => hasScheduleArticles(act.name));
  return matchCitation(schedules, citation).map((match) => ({
    ...createHit(match, []),
    match: 'heading',
  }));
}

/** Returns the headings that, with their act's name, have every term of `text`, shortest first. */
export function findScheduleHeadings(
  index: ScheduleIndex,
  { text, actId }: { text: string; actId?: string },
): ScheduleHit[] {
  const terms = listContentTerms(text);
  const headings = new Set(terms.flatMap((term) => index.headingsByTerm.get(term) ?? []));
  return [...headings]
    .filter(
      (heading) =>
        (actId === undefined || heading.schedule.act.id === actId) &&
        terms.length >= heading.terms.length * MIN_HEADING_COVERAGE &&
        terms.every((term) => heading.terms.includes(term) || heading.actTerms.includes(term)),
    )
    .sort((first, second) => first.terms.length - second.terms.length)
    .slice(0, MAX_HEADING_MATCHES)
    .map((heading) => createHit(heading, terms));
}
