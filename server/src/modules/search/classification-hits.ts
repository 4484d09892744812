import type { Database } from '../../db/client.js';
import { CLASSIFICATION_WORDS } from '../../shared/topics/section-words.js';
import type { ActCatalog } from '../acts/catalog.js';
import {
  isPenalCode,
  loadClassifications,
  selectClassifications,
} from '../acts/classifications.js';
import type { ScheduleHit, SectionHit } from './schemas.js';
import { hasAnyTerm, listContentTerms } from './terms.js';

const classificationTerms = new Set(listContentTerms(CLASSIFICATION_WORDS));

/** Only the best hit's act counts: "438 bail" is about the CrPC, although the IPC has a 438 too. */
function listCitedOffences(sections: SectionHit[]): SectionHit[] {
  const [best] = sections;
  return sections
    .filter(
      ({ match, actTitle }) =>
        (match === 'citation' || match === 'mapping') && isPenalCode(actTitle),
    )
    .filter(
      ({ actId, mappedFrom }) =>
        actId === best?.actId || mappedFrom?.startsWith(`${best?.actShortName} `),
    );
}

/** Answers "is 506 bailable" with the schedule rows of the cited sections or their counterparts. */
export async function findClassificationHits(
  db: Database,
  catalog: ActCatalog,
  query: string,
  sections: SectionHit[],
): Promise<ScheduleHit[]> {
  if (!hasAnyTerm(query, classificationTerms)) return [];
  const classifications = await loadClassifications(db, catalog);
  return listCitedOffences(sections).flatMap(({ provision, mappedFrom, actShortName }) =>
    selectClassifications(classifications, provision).map((row): ScheduleHit => ({
      ...row,
      actStatus: catalog.findById(row.actId)?.summary?.status ?? 'in_force',
      heading: `${actShortName} ${row.provision}: ${row.offence}`,
      headingHighlights: [],
      snippet: [row.bailability, row.cognizability, row.court].join(' · '),
      match: 'citation',
      isUnambiguous: false,
      isClassification: true,
      mappedFrom,
    })),
  );
}
