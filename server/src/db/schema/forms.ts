import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PracticeAreaId } from '../../modules/reference-data/practice-areas.js';
import { tsvector } from '../columns.js';

export const formFileType = pgEnum('form_file_type', ['pdf', 'docx']);

export const legalForms = pgTable(
  'legal_forms',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    title: text('title').notNull(),
    category: text('category').notNull(),
    description: text('description').notNull(),
    practiceAreas: text('practice_areas').array().$type<PracticeAreaId[]>().notNull(),
    // Each upload has a new id, so a replacement never overwrites a file that is being downloaded.
    fileId: uuid('file_id').notNull(),
    fileType: formFileType('file_type').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    awaitingReview: boolean('awaiting_review').notNull(),
    published: boolean('published').notNull(),
    searchVector: tsvector('search_vector').notNull(),
    revision: integer('revision').notNull().default(1),
    updatedAt: timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    index('legal_forms_list_order_index').on(
      sql`lower(${table.category})`,
      sql`lower(${table.title})`,
      table.fileType,
      table.id,
    ),
    index('legal_forms_search_index').using(
      'gin',
      table.searchVector,
      table.practiceAreas,
      table.title.op('gin_trgm_ops'),
    ),
  ],
);

export type FormRow = typeof legalForms.$inferSelect;
