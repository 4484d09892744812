import type { Database } from '../../db/client.js';
import type { ActCatalog } from '../acts/catalog.js';
import { lookUpSections, type SectionHeader } from '../acts/queries.js';
import type { ResolvedCitation } from '../citations/resolve-citation.js';
import type { SectionReference } from '../mappings/counterparts.js';
import { getTopicRank } from './everyday-terms.js';
import { getSectionsByNumberQuery } from './queries.js';

export interface CitedSection extends SectionReference {
  subsection: string;
  /** Undefined if the act is not in the library or has no such section. */
  section: SectionHeader | undefined;
}

const MAX_PROVISIONS = 12;
const MAX_CANDIDATE_ACTS = 50;

export async function findInActs(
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

/**
 * Lists the candidates for a number with no act, best known first: the major acts' sections, and
 * some of the others'.
 */
export async function findInAnyAct(
  db: Database,
  catalog: ActCatalog,
  citation: ResolvedCitation,
): Promise<CitedSection[]> {
  const { unitName, provisions } = citation;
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

  return [...majorSections, ...otherSections]
    .map((cited) => ({
      ...cited,
      topicRank: getTopicRank(cited),
      hasUnit: (cited.act.summary?.unitName ?? 'section') === (unitName ?? 'section'),
    }))
    .filter(({ section, topicRank }) => section !== undefined || topicRank > 0)
    .filter(({ hasUnit }) => hasUnit || unitName !== 'article')
    .sort(
      (a, b) =>
        Number(b.hasUnit) - Number(a.hasUnit) ||
        b.topicRank - a.topicRank ||
        a.act.index - b.act.index,
    );
}
