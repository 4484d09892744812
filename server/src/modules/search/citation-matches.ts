import type { Database } from '../../db/client.js';
import type { ActCatalog, CatalogAct } from '../acts/catalog.js';
import { lookUpSections, type SectionHeader } from '../acts/queries.js';
import { resolveTypedCitation, type ResolvedCitation } from '../citations/resolve-citation.js';
import { findCounterparts, type SectionReference } from '../mappings/counterparts.js';
import { getTopicRank } from './everyday-terms.js';
import { getSectionsByNumberQuery } from './queries.js';
import type { MappingNote, SectionMatch } from './schemas.js';
import { isContentTerm, tokenizeText, toTerm } from './terms.js';

export interface CitationMatches {
  matches: SectionMatch[];
  mappingNotes: MappingNote[];
  /** The acts that the citation names. */
  acts: CatalogAct[];
  /** True if the query is a citation and nothing else, so that its words need no text search. */
  isWholeQuery: boolean;
}

interface CitedSection extends SectionReference {
  subsection: string;
  /** Undefined if the act is not in the library or has no such section. */
  section: SectionHeader | undefined;
}

const MAX_PROVISIONS = 12;
const MAX_CANDIDATE_ACTS = 50;
/** A large library has a page of candidates for a bare number, which would hide its counterparts. */
const MAX_CANDIDATES_BEFORE_MAPPINGS = 4;
/** With more words around it, a number is part of a sentence. */
const MAX_WORDS_BESIDE_BARE_NUMBER = 3;

async function findInActs(
  db: Database,
  { acts, provisions, unitName }: ResolvedCitation,
): Promise<CitedSection[]> {
  // "Article 5 of the Limitation Act" is an entry of its Schedule, not its section 5.
  const candidateActs = (acts ?? [])
    .filter((act) => unitName !== 'article' || act.summary?.unitName === 'article')
    .slice(0, MAX_CANDIDATE_ACTS);
  const references = provisions
    .slice(0, MAX_PROVISIONS)
    .flatMap((provision) => candidateActs.map((act) => ({ ...provision, act })));
  const lookup = await lookUpSections(
    db,
    references.flatMap(({ act, numberKey }) =>
      act.summary ? { actId: act.summary.id, numberKey } : [],
    ),
  );
  return references.map((reference) => ({
    ...reference,
    section: lookup.find(reference.act.summary?.id, reference.numberKey),
  }));
}

/** Lists the candidates for a number with no act: the major acts' sections, and some of the others'. */
async function findInAnyAct(
  db: Database,
  catalog: ActCatalog,
  citation: ResolvedCitation,
): Promise<CitedSection[]> {
  const { unitName, provisions, otherWords } = citation;
  if (otherWords.length > MAX_WORDS_BESIDE_BARE_NUMBER) return [];
  const [majorSections, anySections] = await Promise.all([
    findInActs(db, { ...citation, acts: catalog.acts.filter((act) => act.knownAct) }),
    getSectionsByNumberQuery(db).execute({
      numberKeys: provisions.map(({ numberKey }) => numberKey),
    }),
  ]);
  const otherSections = anySections.flatMap((section) => {
    const act = catalog.findById(section.actId);
    return act && !act.knownAct
      ? { act, section, numberKey: section.numberKey, subsection: '' }
      : [];
  });

  const otherTerms = otherWords.map(toTerm).filter(isContentTerm);
  return [...majorSections, ...otherSections]
    .map((cited) => ({
      ...cited,
      topicRank: getTopicRank(cited),
      isDescribed:
        otherTerms.length > 0 &&
        tokenizeText(cited.section?.heading ?? '').some((word) =>
          otherTerms.includes(toTerm(word)),
        ),
      hasUnit: (cited.act.summary?.unitName ?? 'section') === (unitName ?? 'section'),
    }))
    .filter(({ section, topicRank }) => section !== undefined || topicRank > 0)
    .filter(({ hasUnit }) => hasUnit || unitName !== 'article')
    .filter(({ isDescribed }) => isDescribed || unitName !== null || otherWords.length === 0)
    .sort(
      (a, b) =>
        Number(b.isDescribed) - Number(a.isDescribed) ||
        Number(b.hasUnit) - Number(a.hasUnit) ||
        b.topicRank - a.topicRank ||
        a.act.index - b.act.index,
    );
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
  const citations = resolveTypedCitation(catalog, query);
  const namedCitations = citations.filter(({ acts }) => acts !== null);
  const namesAct = namedCitations.length > 0;
  const citedLists = await Promise.all(
    namesAct
      ? namedCitations.map((citation) => findInActs(db, citation))
      : citations.map((citation) => findInAnyAct(db, catalog, citation)),
  );
  const citedSections = citedLists.flat();
  // Of a bare number's candidates, only a well-known one ("420") is worth mapping.
  const mappingSources = citedSections.filter((cited) => namesAct || getTopicRank(cited) > 0);
  const mappings = await listMappings(db, catalog, mappingSources);

  const isWholeQuery = citations[0]?.otherWords.length === 0;
  const citationMatches = citedSections.flatMap(({ section, numberKey, subsection }) =>
    section
      ? { id: section.id, match: 'citation' as const, provision: numberKey + subsection }
      : [],
  );
  const isUnambiguous =
    isWholeQuery &&
    citationMatches.length === 1 &&
    citations.some(({ acts, unitName }) => (acts ? acts.length === 1 : unitName === 'article'));
  const mappingMatches = mappings.flatMap(({ sectionId, provision, mappedFrom }) =>
    sectionId && provision
      ? { id: sectionId, match: 'mapping' as const, provision, mappedFrom }
      : [],
  );
  return {
    matches: citationMatches
      .map((match): SectionMatch => ({ ...match, isUnambiguous }))
      .toSpliced(
        namesAct ? citationMatches.length : MAX_CANDIDATES_BEFORE_MAPPINGS,
        0,
        ...mappingMatches,
      ),
    mappingNotes: mappings.filter(({ sectionId }) => sectionId === null),
    acts: namedCitations.flatMap(({ acts }) => acts ?? []),
    isWholeQuery,
  };
}
