import type { Database } from '../../db/client.js';
import { isStatuteWord, splitNameWords } from '../../shared/name-keys.js';
import { citesSection } from '../../shared/quantities.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import { splitTitle } from '../acts/act-title.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { loadCatalog } from '../acts/load-catalog.js';
import { createNameKey, isAbbreviation } from '../citations/act-names.js';
import { findCitationMatches, type CitationMatches } from './citation-matches.js';
import { findUnknownActTitle } from './missing-acts.js';
import { loadScheduleIndex } from './schedule-index.js';
import {
  findCitedSchedules,
  findScheduleArticles,
  findScheduleHeadings,
  type CitedSchedules,
} from './schedule-matches.js';
import type { ScheduleHit } from './schemas.js';
import { findWordMatches, type WordMatches } from './word-matches.js';

export interface StatuteMatches {
  catalog: ActCatalog;
  citations: CitationMatches;
  words: WordMatches;
  schedules: ScheduleHit[];
  /** The acts that the query names, published or not. */
  namedActs: CatalogAct[];
}

const NO_CITATIONS: CitationMatches = {
  matches: [],
  mappingNotes: [],
  acts: [],
  missingActTitle: null,
  isWholeQuery: true,
};
const NO_WORD_MATCHES: WordMatches = { terms: [], quoted: [], strong: [], weak: [] };

/** Returns the acts whose name is all of `query`, unless it may be ordinary words: "companies". */
function findActsByName(catalog: ActCatalog, query: string): CatalogAct[] {
  const acts = catalog.findByNameKey(createNameKey(query), splitTitle(query).year);
  const words = splitNameWords(query);
  return acts.length > 0 && (words.some(isStatuteWord) || isAbbreviation(words)) ? acts : [];
}

/** Beside a schedule's citation, only a section that the query also cites or quotes is a match. */
async function findSectionsBesideSchedule(
  db: Database,
  catalog: ActCatalog,
  query: string,
  { hits, sectionCitation, isWholeQuery }: CitedSchedules,
): Promise<Pick<StatuteMatches, 'citations' | 'words'>> {
  if (isWholeQuery) return { citations: NO_CITATIONS, words: NO_WORD_MATCHES };
  const [citations, words] = await Promise.all([
    findCitationMatches(db, catalog, sectionCitation),
    findWordMatches(db, catalog, query),
  ]);
  const matches = citations.matches.map((match) =>
    hits.length > 0 ? { ...match, isUnambiguous: false } : match,
  );
  const missingActTitle = citations.missingActTitle ?? findUnknownActTitle(catalog, query);
  return {
    citations: { ...citations, matches, missingActTitle, isWholeQuery: true },
    words: { ...words, strong: [], weak: [] },
  };
}

/** Reads `query` as an absent act's name, a schedule's citation, a section's citation, or words. */
export async function findStatuteMatches(db: Database, query: string): Promise<StatuteMatches> {
  const catalog = await loadCatalog(db);
  const noMatches = { catalog, citations: NO_CITATIONS, words: NO_WORD_MATCHES, schedules: [] };

  const namedActs = findActsByName(catalog, query);
  if (namedActs.length > 0 && namedActs.every(({ summary }) => !summary)) {
    return { ...noMatches, namedActs };
  }

  const scheduleIndex = await loadScheduleIndex(db, catalog);
  const cited = findCitedSchedules(scheduleIndex, catalog, query);
  if (cited) {
    const sections = await findSectionsBesideSchedule(db, catalog, query, cited);
    return { catalog, ...sections, schedules: cited.hits, namedActs: cited.acts ?? [] };
  }

  const citations = await findCitationMatches(db, catalog, query);
  if (citations.isWholeQuery) {
    const schedules = findScheduleArticles(scheduleIndex, query);
    return { ...noMatches, citations, schedules, namedActs: citations.acts };
  }

  const words = await findWordMatches(db, catalog, query);
  if (citations.missingActTitle && citesSection(normalizeCitation(query))) {
    // A section with the same number and words would be mistaken for the cited one.
    const strong = words.strong.filter(({ match }) => match === 'topic');
    return { ...noMatches, citations, words: { ...words, strong, weak: [] }, namedActs: [] };
  }

  const scopeAct = words.scope && catalog.findById(words.scope.actId);
  return {
    catalog,
    citations,
    words,
    schedules: findScheduleHeadings(scheduleIndex, words.scope ?? { text: query }),
    namedActs: scopeAct ? [scopeAct] : [],
  };
}
