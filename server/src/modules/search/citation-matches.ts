import type { Database } from '../../db/client.js';
import { removeQuantities } from '../../shared/quantities.js';
import { normalizeCitation } from '../../shared/text-normalization.js';
import { splitCitedActs } from '../../shared/typed-citation.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { resolveTypedCitation, type ResolvedCitation } from '../citations/resolve-citation.js';
import { findCounterparts } from '../mappings/counterparts.js';
import { findInActs, findInAnyAct, type CitedSection } from './cited-sections.js';
import { getTopicRank } from './everyday-terms.js';
import { findUnknownActTitle, getMissingActTitle } from './missing-acts.js';
import { rankByOtherWords, type RankedSections } from './number-ranking.js';
import type { MappingNote, SectionMatch } from './schemas.js';
import { mergeCitedParts } from './section-hits.js';

export interface CitationMatches {
  matches: SectionMatch[];
  mappingNotes: MappingNote[];
  /** The acts that the citation names. */
  acts: CatalogAct[];
  /** The first act that the query names and the library lacks. */
  missingActTitle: string | null;
  /** True if the query is a citation and nothing else, so that its words need no text search. */
  isWholeQuery: boolean;
}

/** A large library has a page of candidates for a bare number, which would hide its counterparts. */
const MAX_CANDIDATES_BEFORE_MAPPINGS = 4;

function resolveCitations(catalog: ActCatalog, query: string): ResolvedCitation[] {
  const citations = resolveTypedCitation(catalog, query);
  return citations.every(({ isBare }) => isBare)
    ? resolveTypedCitation(catalog, removeQuantities(normalizeCitation(query)))
    : citations;
}

/** Without this, "section 10 Contract Labour Act" would cite the Contract Act. */
function removeUnknownActs(
  catalog: ActCatalog,
  query: string,
): { text: string; unknownActTitle: string | null } {
  const parts = splitCitedActs(query);
  const titles = parts.map((part) => findUnknownActTitle(catalog, part));
  const unknownActTitle = titles.find((title) => title !== null) ?? null;
  const text = unknownActTitle ? parts.filter((_, index) => !titles[index]).join(' and ') : query;
  return { text, unknownActTitle };
}

async function findCitedSections(
  db: Database,
  catalog: ActCatalog,
  query: string,
  citation: ResolvedCitation,
): Promise<RankedSections> {
  if (citation.acts) return { likely: await findInActs(db, citation), unlikely: [] };
  const candidates = await findInAnyAct(db, catalog, citation);
  return citation.otherWords.length > 0
    ? rankByOtherWords(db, query, citation, candidates)
    : { likely: candidates, unlikely: [] };
}

async function listMappings(
  db: Database,
  catalog: ActCatalog,
  sources: CitedSection[],
): Promise<MappingNote[]> {
  const counterpartLists = await findCounterparts(db, catalog, sources);
  return sources.flatMap(({ act, numberKey, subsection, section }, index) => {
    const isCitedPart = (ownProvision: string | null): number =>
      Number(subsection !== '' && (ownProvision?.includes(numberKey + subsection) ?? false));
    return (
      (counterpartLists[index] ?? [])
        // A number that a loaded act lacks is a mistake, not a section without a counterpart.
        .filter(({ number }) => number !== null || section !== undefined || act.summary === null)
        .sort((a, b) => isCitedPart(b.ownProvision) - isCitedPart(a.ownProvision))
        .map((counterpart) => ({ ...counterpart, mappedFrom: `${act.shortName} ${numberKey}` }))
    );
  });
}

/** Returns the sections that `query` cites, then their counterparts in the old or new code. */
export async function findCitationMatches(
  db: Database,
  catalog: ActCatalog,
  query: string,
): Promise<CitationMatches> {
  const { text, unknownActTitle } = removeUnknownActs(catalog, query);
  const citations = resolveCitations(catalog, text);
  const namedCitations = citations.filter(({ acts }) => acts !== null);
  const namesAct = namedCitations.length > 0;
  const isWholeQuery = citations[0]?.otherWords.length === 0;
  const rankings = await Promise.all(
    (namesAct ? namedCitations : citations).map((citation) =>
      findCitedSections(db, catalog, query, citation),
    ),
  );
  const citedSections = rankings.flatMap(({ likely }) => likely);
  // Of a bare number's candidates, only a well-known one ("420") is worth mapping.
  const isBareNumber = isWholeQuery && !namesAct;
  const mappingSources = citedSections.filter((cited) => !isBareNumber || getTopicRank(cited) > 0);
  const mappings = await listMappings(db, catalog, mappingSources);

  const citationMatches = mergeCitedParts(
    citedSections.flatMap(({ section, numberKey, subsection }) =>
      section
        ? { id: section.id, match: 'citation' as const, provision: numberKey + subsection }
        : [],
    ),
  );
  const [missingActTitle = unknownActTitle] = namedCitations.flatMap(
    ({ acts }) => getMissingActTitle(acts ?? []) ?? [],
  );
  const isUnambiguous =
    isWholeQuery &&
    missingActTitle === null &&
    citationMatches.length === 1 &&
    citations.some(({ acts, unitName }) => (acts ? acts.length === 1 : unitName === 'article'));
  const mappingMatches = mappings.flatMap(({ sectionId, provision, mappedFrom }) =>
    sectionId && provision
      ? { id: sectionId, match: 'mapping' as const, provision, mappedFrom }
      : [],
  );
  const numberMatches = rankings
    .flatMap(({ unlikely }) => unlikely)
    .flatMap(({ section }) => (section ? { id: section.id, match: 'text' as const } : []));
  return {
    matches: citationMatches
      .map((match): SectionMatch => ({ ...match, isUnambiguous }))
      .toSpliced(
        namesAct ? citationMatches.length : MAX_CANDIDATES_BEFORE_MAPPINGS,
        0,
        ...mergeCitedParts(mappingMatches),
      )
      .concat(numberMatches),
    mappingNotes: mappings.filter(({ sectionId }) => sectionId === null),
    acts: namedCitations.flatMap(({ acts }) => acts ?? []),
    missingActTitle,
    isWholeQuery,
  };
}
