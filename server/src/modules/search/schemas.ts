import { Type, type Static } from 'typebox';
import { Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import {
  ActStatus,
  ActSummary,
  Counterpart,
  MAX_QUERY_LENGTH,
  ParagraphIndex,
  SectionNotice,
  UnitName,
} from '../acts/schemas.js';
import { BlogSummary } from '../blogs/schemas.js';
import { LegalForm } from '../forms/schemas.js';

export const SearchQuery = Type.Object({
  q: Type.String({ maxLength: MAX_QUERY_LENGTH }),
  limit: Type.Integer({ minimum: 1, maximum: 50, default: 20, description: 'Of sections.' }),
});
export type SearchQuery = Static<typeof SearchQuery>;

export const Highlight = Type.Object({ start: Type.Integer(), end: Type.Integer() });
export type Highlight = Static<typeof Highlight>;

export const SectionHit = Type.Object({
  id: Uuid,
  actId: Uuid,
  actTitle: Type.String(),
  actShortName: Type.String(),
  actYear: Type.Integer(),
  actStatus: ActStatus,
  unitName: UnitName,
  number: Type.String(),
  provision: Type.String({ description: 'The number with any sub-section: "318(4)".' }),
  heading: Type.String(),
  snippet: Type.String(),
  paragraphIndex: ParagraphIndex,
  headingHighlights: Type.Array(Highlight),
  snippetHighlights: Type.Array(Highlight),
  notice: Nullable(SectionNotice),
  match: StringEnum(['citation', 'mapping', 'text', 'topic']),
  isUnambiguous: Type.Boolean({ description: 'The query is a citation of this section alone.' }),
  mappedFrom: Nullable(Type.String({ description: 'The cited section of a mapping: "IPC 420".' })),
});
export type SectionHit = Static<typeof SectionHit>;

/** A hit before its text is loaded. */
export type SectionMatch = Pick<SectionHit, 'id' | 'match'> &
  Partial<Pick<SectionHit, 'provision' | 'isUnambiguous' | 'mappedFrom'>>;

export const ScheduleHit = Type.Object({
  actId: Uuid,
  actTitle: Type.String(),
  actStatus: ActStatus,
  scheduleIndex: Type.Integer({ description: "The index in the act's `schedules`." }),
  scheduleTitle: Type.String(),
  provision: Type.String({
    description: 'The rule or article: "11(d)". Empty for a whole schedule.',
  }),
  heading: Type.String(),
  snippet: Type.String(),
  paragraphIndex: ParagraphIndex,
  headingHighlights: Type.Array(Highlight),
  match: StringEnum(['citation', 'heading']),
  isUnambiguous: Type.Boolean({ description: 'The query is a citation of this part alone.' }),
  isClassification: Type.Optional(
    Type.Boolean({ description: 'The row says whether a cited offence is bailable.' }),
  ),
  mappedFrom: Type.Optional(SectionHit.properties.mappedFrom),
});
export type ScheduleHit = Static<typeof ScheduleHit>;

export const MappingNote = Type.Object({ ...Counterpart.properties, mappedFrom: Type.String() });
export type MappingNote = Static<typeof MappingNote>;

export const SearchResults = Type.Object({
  practiceAreas: Type.Array(Type.Object({ id: Type.String(), label: Type.String() })),
  suggestsViolence: Type.Boolean({ description: 'The query describes violence or a threat.' }),
  acts: Type.Array(ActSummary),
  missingActTitle: Nullable(
    Type.String({ description: 'An act that the query names and the library lacks.' }),
  ),
  sections: Type.Array(SectionHit),
  schedules: Type.Array(ScheduleHit),
  mappingNotes: Type.Array(MappingNote, {
    description:
      "A citation's counterparts that cannot be opened: none is listed, or it is not loaded.",
  }),
  forms: Type.Array(LegalForm),
  blogs: Type.Array(BlogSummary),
});
export type SearchResults = Static<typeof SearchResults>;
