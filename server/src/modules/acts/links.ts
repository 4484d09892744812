import type { Database } from '../../db/client.js';
import { createNameKey } from '../citations/act-names.js';
import { findTextReferences, type CitedAct } from '../citations/text-references.js';
import type { ActCatalog } from './catalog.js';
import { lookUpSections, type ActWithSections } from './queries.js';
import type { ActSummary, SectionLink } from './schemas.js';

/** Without a year, only the full title counts: an old "Arbitration Act" is not the one of 1996. */
function resolveCitedAct(catalog: ActCatalog, { name, year }: CitedAct): ActSummary | null {
  const act = catalog.findByName(year ? `${name}, ${year}` : name);
  const isCertain = act && (year !== null || createNameKey(act.title) === createNameKey(name));
  return isCertain ? act.summary : null;
}

/** Returns the links of each section by its id, with offsets into the section's whole text. */
export async function resolveLinks(
  db: Database,
  catalog: ActCatalog,
  { act, sections }: ActWithSections,
): Promise<Map<string, SectionLink[]>> {
  const referencesBySection = sections.map((section) => ({
    sectionId: section.id,
    references: findTextReferences(section.text, act.unitName).flatMap((reference) => {
      const otherAct = reference.citedAct && resolveCitedAct(catalog, reference.citedAct);
      const targetAct = reference.citedAct ? otherAct : act;
      // "Article 5 of the Limitation Act" is an entry of its Schedule, not its section 5.
      return targetAct?.unitName === reference.unitName
        ? [{ ...reference, actId: targetAct.id, actTitle: otherAct?.fullTitle }]
        : [];
    }),
  }));
  const targets = await lookUpSections(
    db,
    referencesBySection.flatMap(({ references }) => references),
  );

  return new Map(
    referencesBySection.map(({ sectionId, references }) => [
      sectionId,
      references.flatMap(({ start, end, actId, actTitle, numberKey }) => {
        const target = targets.find(actId, numberKey);
        return target && target.id !== sectionId
          ? [{ start, end, actId, actTitle, sectionId: target.id }]
          : [];
      }),
    ]),
  );
}

/** Returns the name keys of the other acts that this act's links can lead to. */
export function listCitedNameKeys({ act, sections }: ActWithSections): string[] {
  const citedNames = sections
    .flatMap((section) => findTextReferences(section.text, act.unitName))
    .flatMap(({ citedAct }) => citedAct?.name ?? []);
  return [...new Set([...citedNames, act.replacedBy ?? ''].map(createNameKey))].filter(Boolean);
}
