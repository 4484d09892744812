import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EditionContent } from '../../modules/act-editions/schemas.js';
import type { ParsedChapter, StateAmendment } from '../../modules/act-parsing/schemas.js';
import type { StoredSchedule } from '../../modules/acts/editor-schemas.js';
import type { SectionNotice } from '../../modules/acts/schemas.js';

/** One row. Each library write updates it, which serialises writers and invalidates catalogs. */
export const libraryState = pgTable('library_state', {
  id: integer('id').primaryKey(),
  revision: uuid('revision').notNull(),
});

export const acts = pgTable(
  'acts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    title: text('title').notNull(),
    /** With `year`, the identity of the act across editions. */
    titleKey: text('title_key').notNull(),
    year: integer('year').notNull(),
    shortDescription: text('short_description').notNull().default(''),
    shortNames: text('short_names').array().notNull().default([]),
    source: text('source'),
    practiceArea: text('practice_area'),
    status: text('status', { enum: ['in_force', 'repealed'] })
      .notNull()
      .default('in_force'),
    repealedOn: date('repealed_on'),
    /** A title rather than an id, because the replacement may not be in the library. */
    replacedBy: text('replaced_by'),
    unitName: text('unit_name', { enum: ['section', 'article'] })
      .notNull()
      .default('section'),
    actNumber: text('act_number'),
    longTitle: text('long_title'),
    enactmentDate: date('enactment_date'),
    asOfDate: date('as_of_date'),
    preamble: text('preamble'),
    statementOfObjects: text('statement_of_objects'),
    notes: jsonb('notes').$type<string[]>().notNull().default([]),
    schedules: jsonb('schedules').$type<StoredSchedule[]>().notNull().default([]),
    sectionCount: integer('section_count').notNull().default(0),
    /** Sections that an editor deleted or renumbered, which an import would restore. */
    deletedNumberKeys: text('deleted_number_keys').array().notNull().default([]),
    /** Title keys of the schedules that an editor deleted or renamed. */
    deletedScheduleKeys: text('deleted_schedule_keys').array().notNull().default([]),
    /** Name keys of the acts that this act links to, whether or not they are in the library. */
    citedNameKeys: text('cited_name_keys').array().notNull().default([]),
    contentVersion: uuid('content_version').notNull().defaultRandom(),
    published: boolean('published').notNull().default(false),
    updatedAt: timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [uniqueIndex('acts_identity_index').on(table.titleKey, table.year)],
);

export const actSections = pgTable(
  'act_sections',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    actId: uuid('act_id')
      .notNull()
      .references(() => acts.id, { onDelete: 'cascade' }),
    number: text('number').notNull(),
    /** `number` normalised for comparison: "171-I" is "171I". */
    numberKey: text('number_key').notNull(),
    heading: text('heading').notNull(),
    text: text('text').notNull(),
    order: integer('order').notNull(),
    chapter: jsonb('chapter').$type<ParsedChapter>(),
    subheading: text('subheading'),
    isRepealed: boolean('is_repealed').notNull().default(false),
    amendmentNotes: jsonb('amendment_notes').$type<string[]>().notNull().default([]),
    stateAmendments: jsonb('state_amendments').$type<StateAmendment[]>().notNull().default([]),
    notice: jsonb('notice').$type<SectionNotice>(),
    /** True if an editor wrote or changed the wording, so that an import warns before undoing it. */
    isCorrected: boolean('is_corrected').notNull().default(false),
  },
  (table) => [
    index('act_sections_order_index').on(table.actId, table.order),
    index('act_sections_number_index').on(table.numberKey, table.actId),
  ],
);

/** An imported text that awaits an editor's review. Readers never see it. */
export const actEditions = pgTable('act_editions', {
  actId: uuid('act_id')
    .primaryKey()
    .references(() => acts.id, { onDelete: 'cascade' }),
  /** Changes on each import or correction, so that an editor publishes what they previewed. */
  revision: uuid('revision').notNull().defaultRandom(),
  fileName: text('file_name').notNull(),
  content: jsonb('content').$type<EditionContent>().notNull(),
  sectionCount: integer('section_count').notNull(),
  /** True if the import created the act, in which case discarding the edition deletes the act. */
  createdAct: boolean('created_act').notNull(),
  isEdited: boolean('is_edited').notNull().default(false),
  createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
});

export type ActRow = typeof acts.$inferSelect;
export type SectionRow = typeof actSections.$inferSelect;
export type EditionRow = typeof actEditions.$inferSelect;
