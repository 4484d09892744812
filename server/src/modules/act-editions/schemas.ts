import { Type, type Static } from 'typebox';
import { Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { NoticeHint, type ParsedAct } from '../act-parsing/schemas.js';
import {
  ActTitle,
  ActYear,
  EditorActSummary,
  EditorSection,
  EditorSectionSummary,
} from '../acts/editor-schemas.js';
import { IsoDate } from '../acts/schemas.js';

/** The stored form of a pending edition. */
export interface EditionContent extends Omit<ParsedAct, 'sections'> {
  sections: EditorSection[];
  /** Sections whose notice the editor set or cleared here. The others keep their current notice. */
  noticeEditedIds: string[];
}

export const PastedAct = Type.Object({
  text: Type.String({ minLength: 1, maxLength: 2_000_000 }),
  title: Type.Optional(ActTitle),
  year: Type.Optional(ActYear),
});

export const EditionChanges = Type.Object({ asOfDate: Nullable(IsoDate) });

export const PublishEditionBody = Type.Object({ revision: Uuid });

export const SectionChange = StringEnum(['added', 'changed', 'removed', 'unchanged']);

export const SectionComparison = Type.Object({
  change: SectionChange,
  current: Nullable(EditorSection),
  pending: Nullable(EditorSection),
});
export type SectionComparison = Static<typeof SectionComparison>;

export const EditionPreview = Type.Object({
  actId: Uuid,
  revision: Uuid,
  act: EditorActSummary,
  fileName: Type.String({ description: 'Empty for pasted text.' }),
  isFirstEdition: Type.Boolean(),
  actNumber: Nullable(Type.String()),
  longTitle: Nullable(Type.String()),
  asOfDate: Nullable(IsoDate),
  warnings: Type.Array(
    Type.Object({
      code: Type.String(),
      message: Type.String(),
      sectionNumber: Nullable(Type.String()),
      sectionId: Nullable(Uuid),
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
