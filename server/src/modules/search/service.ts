import type { Database } from '../../db/client.js';
import type { Language } from '../../lib/language.js';
import { normalizeLine } from '../../lib/text.js';
import type { ActSummary } from '../acts/schemas.js';
import { searchActs } from '../acts/service.js';
import type { BlogSummary } from '../blogs/schemas.js';
import { listLinkedSectionIds, searchBlogs } from '../blogs/search.js';
import { searchForms } from '../forms/search.js';
import { classifyProblem } from '../problem-search/service.js';
import { PRACTICE_AREAS } from '../reference-data/practice-areas.js';
import { findClassificationHits } from './classification-hits.js';
import { getMissingActTitle } from './missing-acts.js';
import type { SearchQuery, SearchResults, SectionMatch } from './schemas.js';
import { loadSectionHits, mergeMatches } from './section-hits.js';
import { findStatuteMatches, type StatuteMatches } from './statute-matches.js';

const MAX_ACTS = 10;
const MAX_EDITORIAL_RESULTS = 6;
const NO_RESULTS: SearchResults = {
  practiceAreas: [],
  suggestsViolence: false,
  acts: [],
  missingActTitle: null,
  sections: [],
  schedules: [],
  mappingNotes: [],
  forms: [],
  blogs: [],
};

/** A problem in plain words shares few words with the statute, but an editor's guide links the two. */
async function findGuideSections(
  db: Database,
  guide: BlogSummary | undefined,
): Promise<SectionMatch[]> {
  const sectionIds = guide ? await listLinkedSectionIds(db, guide.id) : [];
  return sectionIds.map((id) => ({ id, match: 'topic' }));
}

/** Without a title match, offers the act that the query names, unless it cites a part of it. */
function listActResults(
  { catalog, citations, schedules, namedActs }: StatuteMatches,
  query: string,
): ActSummary[] {
  const titleMatches = searchActs(catalog, query);
  const hasCitedPart = citations.matches.length > 0 || schedules[0]?.match === 'citation';
  return titleMatches.length > 0 || hasCitedPart
    ? titleMatches
    : [...new Set(namedActs)].flatMap(({ summary }) => summary ?? []);
}

export async function searchLibrary(
  db: Database,
  { q, limit }: SearchQuery,
  language: Language,
): Promise<SearchResults> {
  const text = normalizeLine(q);
  if (!text) return NO_RESULTS;

  const { practiceAreas: areaIds, suggestsViolence, suggestsSelfHarm } = classifyProblem(text);
  // A person at risk needs a helpline, not the offences that their words match.
  if (suggestsSelfHarm) return { ...NO_RESULTS, suggestsViolence };

  const editorialSearch = { text, practiceAreas: areaIds, limit: MAX_EDITORIAL_RESULTS };
  const [statutes, blogs, forms] = await Promise.all([
    findStatuteMatches(db, text),
    searchBlogs(db, editorialSearch, language),
    searchForms(db, editorialSearch),
  ]);

  const { catalog, citations, words, schedules } = statutes;
  // The words "order" and "CPC" match every civil form, and none of them answers the citation.
  if (schedules[0]?.isUnambiguous) return { ...NO_RESULTS, schedules };

  const isProblem = areaIds.length > 0 && !citations.isWholeQuery && words.quoted.length === 0;
  const guide = isProblem ? blogs[0] : undefined;
  const matches = mergeMatches([
    ...words.quoted,
    ...citations.matches,
    ...words.strong,
    ...(await findGuideSections(db, guide)),
    ...words.weak,
  ]);
  const sections = await loadSectionHits(db, catalog, matches.slice(0, limit), words.terms);

  return {
    practiceAreas: areaIds
      .flatMap((areaId) => PRACTICE_AREAS.find(({ id }) => id === areaId) ?? [])
      .map(({ id, label }) => ({ id, label: label[language] })),
    suggestsViolence,
    acts: listActResults(statutes, text).slice(0, MAX_ACTS),
    missingActTitle: citations.missingActTitle ?? getMissingActTitle(statutes.namedActs),
    sections,
    schedules: [...(await findClassificationHits(db, catalog, text, sections)), ...schedules],
    mappingNotes: citations.mappingNotes,
    forms,
    blogs,
  };
}
