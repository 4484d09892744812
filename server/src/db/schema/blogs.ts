import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES, type Language } from '../../lib/language.js';
import type { PracticeAreaId } from '../../modules/reference-data/practice-areas.js';
import { tsvector } from '../columns.js';
import { accounts } from './accounts.js';
import { legalForms } from './forms.js';

/** A text with any Devanagari is Hindi. The expression has no parameter, so an index can match it. */
export function isWrittenIn(value: SQLWrapper, language: Language): SQL<boolean> {
  return sql`(${value} ${language === 'hi' ? sql`~` : sql`!~`} '[ऀ-ॿ]')`;
}

export const blogs = pgTable(
  'blogs',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    title: text('title').notNull(),
    authorName: text('author_name').notNull(),
    bodyMarkdown: text('body_markdown').notNull(),
    tags: text('tags').array().notNull(),
    practiceArea: text('practice_area').$type<PracticeAreaId>(),
    awaitingReview: boolean('awaiting_review').notNull(),
    published: boolean('published').notNull(),
    publishedAt: timestamp('published_at', { withTimezone: true, precision: 3 }),
    excerpt: text('excerpt').notNull(),
    readingMinutes: integer('reading_minutes').notNull(),
    searchVector: tsvector('search_vector').notNull(),
    revision: integer('revision').notNull().default(1),
    updatedAt: timestamp('updated_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    index('blogs_published_at_index')
      .on(table.publishedAt, table.id)
      .where(sql`${table.published}`),
    ...LANGUAGES.map((language) =>
      index(`blogs_${language}_first_index`)
        .on(isWrittenIn(table.title, language), table.publishedAt, table.id)
        .where(sql`${table.published}`),
    ),
    index('blogs_updated_at_index').on(table.updatedAt, table.id),
    index('blogs_practice_area_index').on(table.practiceArea),
    index('blogs_search_vector_index').using('gin', table.searchVector),
    check(
      'blogs_published_at_check',
      sql`not ${table.published} or ${table.publishedAt} is not null`,
    ),
  ],
);

/** The tags of published blogs, in each spelling. The trigger `sync_blog_tags` maintains it. */
export const blogTags = pgTable('blog_tags', {
  tag: text('tag').primaryKey(),
  blogCount: integer('blog_count').notNull(),
});

/** The account names under which an editor has appeared as a blog's author. */
export const blogAuthorNames = pgTable(
  'blog_author_names',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.name] })],
);

/** A link names its section by key and is resolved on read, so the act may be loaded later. */
export const blogSectionLinks = pgTable(
  'blog_section_links',
  {
    blogId: uuid('blog_id')
      .notNull()
      .references(() => blogs.id, { onDelete: 'cascade' }),
    order: integer('order').notNull(),
    actTitle: text('act_title').notNull(),
    actTitleKey: text('act_title_key').notNull(),
    actYear: integer('act_year').notNull(),
    sectionNumber: text('section_number').notNull(),
    sectionNumberKey: text('section_number_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.blogId, table.order] })],
);

export const blogFormLinks = pgTable(
  'blog_form_links',
  {
    blogId: uuid('blog_id')
      .notNull()
      .references(() => blogs.id, { onDelete: 'cascade' }),
    order: integer('order').notNull(),
    formId: uuid('form_id')
      .notNull()
      .references(() => legalForms.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.blogId, table.order] })],
);

export type BlogRow = typeof blogs.$inferSelect;
