import { Type, type Static } from 'typebox';
import { PageQuery } from '../../lib/pagination.js';
import { Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { ParsedChapter, ParsedSchedule, StateAmendment } from '../act-parsing/schemas.js';

export const MAX_QUERY_LENGTH = 500;

export const ActStatus = StringEnum(['in_force', 'repealed']);
export const UnitName = StringEnum(['section', 'article']);
export const IsoDate = Type.String({ format: 'date', pattern: '^[12]', maxLength: 10 });

export const ActListQuery = Type.Object({
  ...PageQuery,
  q: Type.Optional(Type.String({ maxLength: MAX_QUERY_LENGTH })),
  ids: Type.Optional(
    Type.String({ maxLength: 3700, description: 'Comma-separated. Restricts the list to these.' }),
  ),
});
export type ActListQuery = Static<typeof ActListQuery>;

export const ActSummary = Type.Object({
  id: Uuid,
  title: Type.String(),
  name: Type.String({ description: 'The title without "The" and the year.' }),
  fullTitle: Type.String({ description: 'The title as it is cited: "Limitation Act, 1963".' }),
  year: Type.Integer(),
  shortDescription: Type.String(),
  shortNames: Type.Array(Type.String()),
  unitName: UnitName,
  status: ActStatus,
  practiceArea: Nullable(Type.String()),
  sectionCount: Type.Integer(),
  contentVersion: Type.String({ description: 'Changes whenever the whole-act response does.' }),
});
export type ActSummary = Static<typeof ActSummary>;

export const MAX_NOTICE_LENGTH = 1000;

export const SectionNotice = Type.Object({
  kind: StringEnum(['struck_down', 'not_in_force', 'other']),
  text: Type.String({ minLength: 1, maxLength: MAX_NOTICE_LENGTH }),
});
export type SectionNotice = Static<typeof SectionNotice>;

export const SectionLink = Type.Object({
  start: Type.Integer({ description: 'UTF-16 offset in the paragraph.' }),
  end: Type.Integer(),
  actId: Uuid,
  sectionId: Uuid,
  actTitle: Type.Optional(Type.String({ description: 'Set on a link to another act.' })),
});
export type SectionLink = Static<typeof SectionLink>;

export const Paragraph = Type.Object({
  kind: StringEnum([
    'text',
    'subsection',
    'clause',
    'proviso',
    'explanation',
    'exception',
    'caption',
    'illustration',
  ]),
  depth: Type.Integer({ description: 'Indent level, 0 to 4.' }),
  links: Type.Optional(Type.Array(SectionLink)),
});
export type Paragraph = Static<typeof Paragraph>;

export const ParagraphIndex = Nullable(
  Type.Integer({ description: "The line of the section's text to open, if not its start." }),
);

export const Counterpart = Type.Object({
  direction: StringEnum(['new', 'old'], { description: "The counterpart's side of the table." }),
  actId: Nullable(Uuid),
  actTitle: Type.String(),
  actShortName: Type.String(),
  number: Nullable(Type.String({ description: 'Null if the table lists no direct counterpart.' })),
  provision: Nullable(Type.String({ description: 'The number with any sub-section: "318(4)".' })),
  ownProvision: Nullable(
    Type.String({ description: 'The part of this section that corresponds, if not all of it.' }),
  ),
  sectionId: Nullable(Uuid),
  heading: Nullable(Type.String()),
  paragraphIndex: ParagraphIndex,
});
export type Counterpart = Static<typeof Counterpart>;

export const Classification = Type.Object({
  provision: Type.String({ description: 'The classified part of the section: "351(2)".' }),
  offence: Type.String(),
  cognizability: Type.String(),
  bailability: Type.String(),
  court: Type.String(),
  actId: Uuid,
  actTitle: Type.String({ description: 'The act whose schedule has this row.' }),
  scheduleIndex: Type.Integer(),
  scheduleTitle: Type.String(),
  paragraphIndex: Type.Integer(),
});
export type Classification = Static<typeof Classification>;

export const ActSection = Type.Object({
  id: Uuid,
  actId: Uuid,
  number: Type.String(),
  heading: Type.String(),
  text: Type.String(),
  order: Type.Integer(),
  paragraphs: Type.Array(Paragraph, { description: 'One per line of `text`.' }),
  subheading: Nullable(Type.String()),
  isRepealed: Type.Boolean(),
  notice: Nullable(SectionNotice),
  amendmentNotes: Type.Array(Type.String()),
  stateAmendments: Type.Array(StateAmendment),
  counterparts: Type.Array(Counterpart),
  classifications: Type.Optional(Type.Array(Classification, { description: 'Only in the BNS.' })),
});
export type ActSection = Static<typeof ActSection>;

export const ActChapter = Type.Object({
  ...ParsedChapter.properties,
  firstSectionIndex: Type.Integer(),
  sectionCount: Type.Integer(),
});
export type ActChapter = Static<typeof ActChapter>;

export const ActDocument = Type.Object({
  act: Type.Object({
    ...ActSummary.properties,
    actNumber: Nullable(Type.String()),
    longTitle: Nullable(Type.String()),
    enactmentDate: Nullable(IsoDate),
    asOfDate: Nullable(IsoDate),
    source: Nullable(Type.String()),
    repealedOn: Nullable(IsoDate),
    replacedBy: Nullable(Type.String()),
    replacedByActId: Nullable(Uuid),
    preamble: Nullable(Type.String()),
    statementOfObjects: Nullable(Type.String()),
    notes: Type.Array(Type.String()),
  }),
  chapters: Type.Array(ActChapter),
  schedules: Type.Array(ParsedSchedule),
  items: Type.Array(ActSection),
  nextCursor: Type.Null(),
});
export type ActDocument = Static<typeof ActDocument>;
