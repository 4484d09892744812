import type { Act, ActDocument, ActSection } from '../../src/services/acts/types';
import { createId } from './createId';
import type { StandInState } from './state';

export type StoredAct = ActDocument & { published: boolean };

type ActOptions = Partial<Act> &
  Partial<Pick<StoredAct, 'chapters' | 'schedules' | 'published'>> & {
    sections?: Partial<ActSection>[];
  };

const SAMPLE_SECTIONS = [
  { heading: 'Short title', text: 'This invented sample may be called the Sample Tenancy Act.' },
  {
    heading: 'Return of deposit',
    text: 'The landlord shall return the deposit within thirty days.',
  },
];

export function buildSection(
  actId: string,
  order: number,
  overrides: Partial<ActSection>,
): ActSection {
  const text = overrides.text ?? 'Sample text.';
  return {
    id: createId(),
    actId,
    number: String(order + 1),
    heading: `Heading ${order + 1}`,
    text,
    order,
    paragraphs: text.split('\n').map(() => ({ kind: 'text', depth: 0 })),
    subheading: null,
    isRepealed: false,
    notice: null,
    amendmentNotes: [],
    stateAmendments: [],
    counterparts: [],
    ...overrides,
  };
}

/** Adds an act, by default a published sample with two sections. */
export function addAct(state: StandInState, options: ActOptions = {}): StoredAct {
  const {
    sections = SAMPLE_SECTIONS,
    chapters = [],
    schedules = [],
    published = true,
    ...overrides
  } = options;
  const { id = createId(), name = 'Sample Tenancy Act', year = 2024 } = overrides;
  const act: Act = {
    id,
    title: name,
    name,
    fullTitle: `${name}, ${year}`,
    year,
    shortDescription: 'An invented sample, not a real law.',
    shortNames: [],
    unitName: 'section',
    status: 'in_force',
    practiceArea: null,
    sectionCount: sections.length,
    contentVersion: createId(),
    actNumber: null,
    longTitle: null,
    enactmentDate: null,
    asOfDate: null,
    source: null,
    repealedOn: null,
    replacedBy: null,
    replacedByActId: null,
    preamble: null,
    statementOfObjects: null,
    notes: [],
    ...overrides,
  };
  const items = sections.map((section, order) => buildSection(id, order, section));
  const storedAct = { act, chapters, schedules, items, nextCursor: null, published };
  state.acts.push(storedAct);
  return storedAct;
}

/** Adds an unpublished act whose sample sections await review, and returns those sections. */
export function addFirstEdition(state: StandInState, name: string): ActSection[] {
  const { act } = addAct(state, { name, sections: [], published: false });
  const sections = SAMPLE_SECTIONS.map((section, order) => buildSection(act.id, order, section));
  state.editionSectionsByActId.set(act.id, sections);
  return sections;
}

/** Adds an entry to the editor's list of mapping tables. It gives no section a counterpart. */
export function addMappingTable(state: StandInState): void {
  state.mappingTables.push({
    id: createId(),
    oldAct: { title: 'Sample Rent Act, 1975', shortName: 'SRA', actId: null },
    newAct: { title: 'Sample Tenancy Act, 2024', shortName: 'STA', actId: null },
    fileName: 'sample-mappings.csv',
    rowCount: SAMPLE_SECTIONS.length,
    importedAt: new Date().toISOString(),
  });
}
