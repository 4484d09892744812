import type { Database } from '../../db/client.js';
import type { Language } from '../../lib/language.js';
import { normalizeLine } from '../../lib/text.js';
import type { ActCatalog } from '../acts/catalog.js';
import { loadCatalog } from '../acts/load-catalog.js';
import type { ActSummary } from '../acts/schemas.js';
import { searchActs } from '../acts/service.js';
import type { BlogSummary } from '../blogs/schemas.js';
import { listLinkedSectionIds, searchBlogs } from '../blogs/search.js';
import { searchForms } from '../forms/search.js';
import { classifyProblem } from '../problem-search/service.js';
import { PRACTICE_AREAS } from '../reference-data/practice-areas.js';
import { findCitationMatches, type CitationMatches } from './citation-matches.js';
import type { SearchQuery, SearchResults, SectionMatch } from './schemas.js';
import { loadSectionHits, removeDuplicates } from './section-hits.js';
import { findWordMatches, type WordMatches } from './word-matches.js';

const MAX_ACTS = 10;
const MAX_EDITORIAL_RESULTS = 5;
const NO_WORD_MATCHES: WordMatches = { terms: [], quoted: [], strong: [], weak: [] };

async function findSections(
  db: Database,
  query: string,
): Promise<{ catalog: ActCatalog; citations: CitationMatches; words: WordMatches }> {
  const catalog = await loadCatalog(db);
  const citations = await findCitationMatches(db, catalog, query);
  const words = citations.isWholeQuery
    ? NO_WORD_MATCHES
    : await findWordMatches(db, catalog, query);
  return { catalog, citations, words };
}

/** A problem in plain words shares few words with the statute, but an editor's guide links the two. */
async function findGuideSections(
  db: Database,
  guide: BlogSummary | undefined,
): Promise<SectionMatch[]> {
  const sectionIds = guide ? await listLinkedSectionIds(db, guide.id) : [];
  return sectionIds.map((id) => ({ id, match: 'topic' }));
}

/** "Order 7 Rule 11 CPC" matches no title or section, but the act's Schedule has the answer. */
function listActResults(
  catalog: ActCatalog,
  query: string,
  namedActId: string | undefined,
): ActSummary[] {
  const titleMatches = searchActs(catalog, query).slice(0, MAX_ACTS);
  const namedAct = namedActId && catalog.findById(namedActId)?.summary;
  return namedAct && titleMatches.length === 0 ? [namedAct] : titleMatches;
}

export async function searchLibrary(
  db: Database,
  { q, limit }: SearchQuery,
  language: Language,
): Promise<SearchResults> {
  const text = normalizeLine(q);
  if (!text)
    return {
      practiceAreas: [],
      suggestsViolence: false,
      acts: [],
      sections: [],
      mappingNotes: [],
      forms: [],
      blogs: [],
    };

  const { practiceAreas: areaIds, suggestsViolence } = classifyProblem(text);
  const editorialSearch = { text, practiceAreas: areaIds, limit: MAX_EDITORIAL_RESULTS };
  const [{ catalog, citations, words }, blogs, forms] = await Promise.all([
    findSections(db, text),
    searchBlogs(db, editorialSearch),
    searchForms(db, editorialSearch),
  ]);

  const isProblem = areaIds.length > 0 && !citations.isWholeQuery && words.quoted.length === 0;
  const guide = isProblem ? blogs[0] : undefined;
  const matches = removeDuplicates([
    ...words.quoted,
    ...citations.matches,
    ...words.strong,
    ...(await findGuideSections(db, guide)),
    ...words.weak,
  ]);

  return {
    practiceAreas: areaIds
      .flatMap((areaId) => PRACTICE_AREAS.find(({ id }) => id === areaId) ?? [])
      .map(({ id, label }) => ({ id, label: label[language] })),
    suggestsViolence,
    acts: listActResults(
      catalog,
      text,
      citations.matches.length > 0 ? undefined : words.namedActId,
    ),
    sections: await loadSectionHits(db, catalog, matches.slice(0, limit), words.terms),
    mappingNotes: citations.mappingNotes,
    forms,
    blogs,
  };
}
