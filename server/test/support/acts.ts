import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/client.js';
import { importAct, publishEdition } from '../../src/modules/act-editions/service.js';
import type { ParsedAct, ParsedSection } from '../../src/modules/act-parsing/schemas.js';
import type { EditorAct } from '../../src/modules/acts/editor-schemas.js';
import { setActPublished } from '../../src/modules/acts/editor-service.js';
import { importMappings } from '../../src/modules/mappings/service.js';

export interface ActOverrides extends Partial<Omit<ParsedAct, 'sections'>> {
  sections?: (Pick<ParsedSection, 'number'> & Partial<ParsedSection>)[];
}

export const MAPPING_HEADER = 'old_act,old_section,new_act,new_section,new_subsection';

export const SAMPLE_SCHEDULES = [
  { title: 'The Schedule', text: 'Sample fees.', amendmentNotes: [] },
];

/** Builds the parser's result for an act with a unique title, unless `overrides` gives one. */
export function buildParsedAct(overrides: ActOverrides = {}): ParsedAct {
  const { sections = [{ number: '1' }, { number: '2' }], ...fields } = overrides;
  return {
    title: `Sample ${randomUUID().slice(0, 8)} Act`,
    year: 2020,
    actNumber: null,
    longTitle: null,
    enactmentDate: null,
    asOfDate: null,
    unitName: 'section',
    preamble: null,
    notes: [],
    statementOfObjects: null,
    schedules: [],
    noticeHints: [],
    warnings: [],
    ...fields,
    sections: sections.map((section) => ({
      heading: 'Sample heading',
      text: 'Sample text.',
      chapter: null,
      subheading: null,
      isRepealed: false,
      amendmentNotes: [],
      stateAmendments: [],
      ...section,
    })),
  };
}

/** Creates a published act, unless `published` is false. */
export async function createAct(
  db: Database,
  { published = true, ...overrides }: ActOverrides & { published?: boolean } = {},
): Promise<EditorAct> {
  const { actId, revision } = await importAct(db, null, buildParsedAct(overrides), 'sample.csv');
  const act = await publishEdition(db, null, actId, revision);
  return published ? act : setActPublished(db, null, actId, false);
}

export function getSectionId(
  act: { sections: { id: string; number: string }[] },
  number: string,
): string {
  const section = act.sections.find((candidate) => candidate.number === number);
  if (!section) throw new Error(`The act has no section with number "${number}"`);
  return section.id;
}

/** Imports CSV `rows` under MAPPING_HEADER. */
export async function createMappings(db: Database, rows: string[]): Promise<void> {
  const bytes = Buffer.from([MAPPING_HEADER, ...rows].join('\n'));
  await importMappings(db, null, { bytes, fileName: 'mappings.csv' });
}
