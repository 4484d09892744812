import { Type, type Static } from 'typebox';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { BYTES_PER_MEGABYTE } from '../../lib/uploads.js';
import { ParsedSchedule, ParsedSection } from '../act-parsing/schemas.js';
import { PRACTICE_AREA_IDS } from '../reference-data/practice-areas.js';
import {
  ActStatus,
  ActSummary,
  IsoDate,
  MAX_QUERY_LENGTH,
  SectionNotice,
  UnitName,
} from './schemas.js';

export const MIN_ACT_YEAR = 1600;
export const MAX_ACT_YEAR = 2099;
export const MAX_TITLE_LENGTH = 300;
const MAX_SCHEDULE_INDEX = 10_000;
/** The body limit of a route that takes a whole act or schedule as text. */
export const MAX_TEXT_BODY_BYTES = 8 * BYTES_PER_MEGABYTE;

export const ActTitle = Type.String({ minLength: 1, maxLength: MAX_TITLE_LENGTH });
export const ActYear = Type.Integer({ minimum: MIN_ACT_YEAR, maximum: MAX_ACT_YEAR });

export const SectionParams = Type.Object({ id: Uuid, sectionId: Uuid });

export const ScheduleParams = Type.Object({
  id: Uuid,
  scheduleIndex: Type.Integer({ minimum: 0, maximum: MAX_SCHEDULE_INDEX }),
});

export const EditorActQuery = Type.Object({
  ...PageQuery,
  q: Type.Optional(Type.String({ maxLength: MAX_QUERY_LENGTH })),
});
export type EditorActQuery = Static<typeof EditorActQuery>;

export const NewAct = Type.Object({
  title: ActTitle,
  year: ActYear,
  shortDescription: Type.Optional(Type.String({ maxLength: 2000 })),
  shortNames: Type.Optional(Type.Array(Type.String({ maxLength: 100 }), { maxItems: 20 })),
  source: Type.Optional(Nullable(Type.String({ maxLength: 500 }))),
  practiceArea: Type.Optional(Nullable(StringEnum(PRACTICE_AREA_IDS))),
  unitName: Type.Optional(UnitName),
  asOfDate: Type.Optional(Nullable(IsoDate)),
  status: Type.Optional(ActStatus),
  repealedOn: Type.Optional(Nullable(IsoDate)),
  replacedBy: Type.Optional(Nullable(Type.String({ maxLength: MAX_TITLE_LENGTH }))),
});
export type NewAct = Static<typeof NewAct>;

export const ActChanges = Type.Partial(NewAct);
export type ActChanges = Static<typeof ActChanges>;

const SectionText = Type.String({ maxLength: 200_000 });

export const NewSection = Type.Object({
  number: Type.String({ minLength: 1, maxLength: 20 }),
  heading: Type.String({ maxLength: 1000 }),
  text: SectionText,
  chapter: Type.Optional(
    Nullable(
      Type.Object({
        label: Type.String({ minLength: 1, maxLength: 100 }),
        title: Type.String({ maxLength: 500 }),
      }),
    ),
  ),
  isRepealed: Type.Optional(Type.Boolean()),
  amendmentNotes: Type.Optional(Type.Array(SectionText, { maxItems: 1000 })),
  stateAmendments: Type.Optional(
    Type.Array(Type.Object({ state: Type.String({ maxLength: 500 }), text: SectionText }), {
      maxItems: 200,
    }),
  ),
  notice: Type.Optional(Nullable(SectionNotice)),
});
export type NewSection = Static<typeof NewSection>;

export const NewActWithSections = Type.Object({
  ...NewAct.properties,
  sections: Type.Optional(
    Type.Array(NewSection, {
      maxItems: 1000,
      description: 'Stored in the order of their numbers.',
    }),
  ),
  published: Type.Optional(Type.Boolean()),
});
export type NewActWithSections = Static<typeof NewActWithSections>;

export const SectionChanges = Type.Partial(NewSection);
export type SectionChanges = Static<typeof SectionChanges>;

export const EditorSection = Type.Object({
  id: Uuid,
  ...ParsedSection.properties,
  notice: Nullable(SectionNotice),
  isCorrected: Type.Boolean(),
});
export type EditorSection = Static<typeof EditorSection>;

export const EditorSectionSummary = Type.Pick(EditorSection, [
  'id',
  'number',
  'heading',
  'chapter',
  'isRepealed',
  'notice',
  'isCorrected',
]);

export interface StoredSchedule extends ParsedSchedule {
  /** True if an editor changed it, so that an import warns before undoing that. */
  isCorrected?: boolean;
  /** True if an editor added it, so that no imported schedule with another title is paired with it. */
  isAdded?: boolean;
}

export const EditorSchedule = Type.Object({
  ...ParsedSchedule.properties,
  checksum: Type.String({ description: 'Changes with the title or text.' }),
});
export type EditorSchedule = Static<typeof EditorSchedule>;

const ScheduleWording = {
  title: Type.String({ minLength: 1, maxLength: 1000 }),
  text: Type.String({ maxLength: 2_000_000 }),
};

export const NewSchedule = Type.Object({
  ...ScheduleWording,
  amendmentNotes: NewSection.properties.amendmentNotes,
  scheduleIndex: Type.Optional(
    Type.Integer({ minimum: 0, maximum: MAX_SCHEDULE_INDEX, description: 'Defaults to the end.' }),
  ),
});
export type NewSchedule = Static<typeof NewSchedule>;

export const ScheduleChanges = Type.Partial(
  Type.Object({
    ...ScheduleWording,
    checksum: Type.String({
      maxLength: 64,
      description: 'The change is refused with 409 if the schedule now has another checksum.',
    }),
  }),
);
export type ScheduleChanges = Static<typeof ScheduleChanges>;

export const ScheduleRemoval = Type.Required(Type.Pick(ScheduleChanges, ['checksum']));

export const EditorActSummary = Type.Object({
  ...ActSummary.properties,
  source: Nullable(Type.String()),
  asOfDate: Nullable(IsoDate),
  repealedOn: Nullable(IsoDate),
  replacedBy: Nullable(Type.String()),
  published: Type.Boolean(),
  updatedAt: DateTime,
  pendingEdition: Nullable(
    Type.Object({ fileName: Type.String(), sectionCount: Type.Integer(), createdAt: DateTime }),
  ),
});
export type EditorActSummary = Static<typeof EditorActSummary>;

export const EditorAct = Type.Object({
  ...EditorActSummary.properties,
  sections: Type.Array(EditorSectionSummary),
});
export type EditorAct = Static<typeof EditorAct>;

export const ActWarning = Type.Object({
  code: Type.String(),
  message: Type.String(),
  sectionNumber: Nullable(Type.String()),
  sectionId: Nullable(Uuid),
  scheduleIndex: Type.Optional(Type.Integer()),
  removedScheduleIndex: Type.Optional(
    Type.Integer({ description: "The act's schedule that the pending edition lacks." }),
  ),
});
export type ActWarning = Static<typeof ActWarning>;

export const EditorActDetail = Type.Object({
  ...EditorAct.properties,
  scheduleTitles: Type.Array(Type.String()),
  warnings: Type.Array(ActWarning, { description: 'Repeated numbers and sections with no text.' }),
});
export type EditorActDetail = Static<typeof EditorActDetail>;
