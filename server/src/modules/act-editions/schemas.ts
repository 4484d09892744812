import { Type, type Static } from 'typebox';
import { Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { NoticeHint, type ParsedAct } from '../act-parsing/schemas.js';
import {
  ActTitle,
  ActWarning,
  ActYear,
  EditorActSummary,
  EditorSchedule,
  EditorSection,
  EditorSectionSummary,
  NewAct,
  type StoredSchedule,
} from '../acts/editor-schemas.js';
import { IsoDate } from '../acts/schemas.js';

/** The stored form of a pending edition. */
export interface EditionContent extends Omit<ParsedAct, 'sections'> {
  sections: EditorSection[];
  schedules: StoredSchedule[];
  /** Sections whose notice the editor set or cleared here. The others keep their current notice. */
  noticeEditedIds: string[];
  /** Sections whose notes the editor changed here. They inherit none from the current text. */
  notesEditedIds?: string[];
  /** What the editor deleted here. Publishing appends them to the act's columns of these names. */
  deletedNumberKeys?: string[];
  deletedScheduleKeys?: string[];
  /** Replaces the act's source on publishing. Undefined keeps it. */
  source?: string | null;
}

export const PastedAct = Type.Object({
  text: Type.String({ minLength: 1, maxLength: 2_000_000 }),
  title: Type.Optional(ActTitle),
  year: Type.Optional(ActYear),
});

export const EditionChanges = Type.Object({
  asOfDate: Nullable(IsoDate),
  source: NewAct.properties.source,
});
export type EditionChanges = Static<typeof EditionChanges>;

export const PublishEditionBody = Type.Object({ revision: Uuid });

export const SectionChange = StringEnum(['added', 'changed', 'removed', 'unchanged']);

export const SectionComparison = Type.Object({
  change: SectionChange,
  current: Nullable(EditorSection),
  pending: Nullable(EditorSection),
});
export type SectionComparison = Static<typeof SectionComparison>;

export const SectionReview = Type.Object({
  ...SectionComparison.properties,
  nextSectionId: Nullable(
    Type.String({ format: 'uuid', description: 'The next added, changed or removed section.' }),
  ),
});
export type SectionReview = Static<typeof SectionReview>;

export const ScheduleReview = Type.Object({
  ...EditorSchedule.properties,
  superseded: Type.Optional(
    Type.Object(
      { title: Type.String(), text: Type.String() },
      { description: "The act's corrected schedule that publishing would replace." },
    ),
  ),
});
export type ScheduleReview = Static<typeof ScheduleReview>;

export const EditionPreview = Type.Object({
  actId: Uuid,
  revision: Uuid,
  act: EditorActSummary,
  fileName: Type.String({ description: 'Empty for pasted text.' }),
  isFirstEdition: Type.Boolean(),
  actNumber: Nullable(Type.String()),
  longTitle: Nullable(Type.String()),
  asOfDate: Nullable(IsoDate),
  source: Nullable(Type.String({ description: 'The source that readers see after publishing.' })),
  warnings: Type.Array(
    Type.Object({
      ...ActWarning.properties,
      needsConfirmation: Type.Boolean({
        description: 'Publishing would lose text, or the file is older, damaged or of another act.',
      }),
    }),
  ),
  noticeHints: Type.Array(
    Type.Object({ ...NoticeHint.properties, sectionId: Uuid, hasNotice: Type.Boolean() }),
  ),
  counts: Type.Object({
    added: Type.Integer(),
    changed: Type.Integer(),
    removed: Type.Integer(),
    unchanged: Type.Integer(),
  }),
  sections: Type.Array(Type.Object({ ...EditorSectionSummary.properties, change: SectionChange }), {
    description: 'The pending sections in order, then the removed ones.',
  }),
  scheduleTitles: Type.Array(Type.String()),
});
export type EditionPreview = Static<typeof EditionPreview>;
