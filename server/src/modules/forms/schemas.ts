import { Type, type Static } from 'typebox';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, StringEnum, Uuid } from '../../lib/schemas.js';
import { ActListQuery } from '../acts/schemas.js';
import { Revision } from '../editorial/editing.js';
import { PRACTICE_AREA_IDS } from '../reference-data/practice-areas.js';
import { PracticeArea } from '../reference-data/schemas.js';

const PracticeAreas = Type.Array(PracticeArea, { maxItems: PRACTICE_AREA_IDS.length });

export const FileType = StringEnum(['pdf', 'docx']);

export const LegalForm = Type.Object({
  id: Uuid,
  title: Type.String(),
  category: Type.String(),
  description: Type.String(),
  fileUrl: Type.String({ description: "Relative to the API's address. Needs the session token." }),
  fileId: Type.String({ description: 'Changes when an editor replaces the file.' }),
  fileType: FileType,
  sizeBytes: Type.Integer(),
  awaitingReview: Type.Boolean({ description: 'True if no advocate has reviewed the form yet.' }),
  updatedAt: DateTime,
});
export type LegalForm = Static<typeof LegalForm>;

export const EditorForm = Type.Object({
  ...LegalForm.properties,
  practiceAreas: PracticeAreas,
  published: Type.Boolean(),
  revision: Revision,
});
export type EditorForm = Static<typeof EditorForm>;

export const FormGroup = Type.Object({
  forms: Type.Array(EditorForm, { description: 'They share a title and category. PDF is first.' }),
});

export const FormListQuery = Type.Object({
  ...PageQuery,
  q: Type.Optional(Type.String({ maxLength: 100 })),
  ids: ActListQuery.properties.ids,
});
export type FormListQuery = Static<typeof FormListQuery>;

export const FormFileQuery = Type.Object({ fileId: Type.Optional(Uuid) });

export const FormInput = Type.Object({
  title: Type.String({ minLength: 1, maxLength: 150 }),
  category: Type.String({ minLength: 1, maxLength: 60 }),
  description: Type.Optional(Type.String({ maxLength: 300 })),
  practiceAreas: Type.Optional(PracticeAreas),
  awaitingReview: Type.Optional(Type.Boolean()),
  published: Type.Optional(Type.Boolean()),
});
export type FormInput = Static<typeof FormInput>;

export const FormChanges = Type.Object({
  ...Type.Partial(FormInput).properties,
  revision: Type.Optional(Revision),
});
export type FormChanges = Static<typeof FormChanges>;
