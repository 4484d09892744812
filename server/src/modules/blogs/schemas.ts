import { Type, type Static } from 'typebox';
import { LANGUAGES } from '../../lib/language.js';
import { Page, PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { ActTitle, ActYear } from '../acts/editor-schemas.js';
import { UnitName } from '../acts/schemas.js';
import { Revision } from '../editorial/editing.js';
import { EditorForm, LegalForm } from '../forms/schemas.js';
import { PracticeArea } from '../reference-data/schemas.js';

export const MAX_LINK_COUNT = 20;

const Tag = Type.String({ maxLength: 40 });

export const SectionLink = Type.Object({
  actTitle: ActTitle,
  actYear: ActYear,
  sectionNumber: Type.String({ minLength: 1, maxLength: 30 }),
});
export type SectionLink = Static<typeof SectionLink>;

export const ResolvedSectionLink = Type.Object({
  ...SectionLink.properties,
  section: Nullable(
    Type.Object(
      {
        id: Uuid,
        actId: Uuid,
        heading: Type.String(),
        unitName: UnitName,
      },
      { description: 'Null while the library has no such published section.' },
    ),
  ),
});
export type ResolvedSectionLink = Static<typeof ResolvedSectionLink>;

export const SectionMention = Type.Object({
  start: Type.Integer({ description: 'UTF-16 offset in `bodyMarkdown`.' }),
  end: Type.Integer(),
  actId: Uuid,
  sectionId: Uuid,
});
export type SectionMention = Static<typeof SectionMention>;

export const BlogSummary = Type.Object({
  id: Uuid,
  title: Type.String(),
  authorName: Type.String(),
  excerpt: Type.String(),
  tags: Type.Array(Type.String()),
  practiceArea: Nullable(PracticeArea),
  readingMinutes: Type.Integer(),
  awaitingReview: Type.Boolean({ description: 'True if no advocate has reviewed the text yet.' }),
  published: Type.Boolean(),
  publishedAt: Nullable(DateTime),
  updatedAt: DateTime,
});
export type BlogSummary = Static<typeof BlogSummary>;

const BlogContent = Type.Object({
  ...BlogSummary.properties,
  bodyMarkdown: Type.String(),
  sectionLinks: Type.Array(ResolvedSectionLink),
});

export const Blog = Type.Object({
  ...BlogContent.properties,
  // Optional, because the app gives this type to the copies that version 1.1.0 saved.
  sectionMentions: Type.Optional(
    Type.Array(SectionMention, {
      description: 'Where the body names a published section of `sectionLinks`, in order.',
    }),
  ),
  forms: Type.Array(LegalForm),
});
export type Blog = Static<typeof Blog>;

export const EditorBlog = Type.Object({
  ...BlogContent.properties,
  forms: Type.Array(EditorForm),
  revision: Revision,
});
export type EditorBlog = Static<typeof EditorBlog>;

export const BlogListQuery = Type.Object({
  ...PageQuery,
  tag: Type.Optional(Tag),
  language: Type.Optional(
    StringEnum(LANGUAGES, {
      description: 'Lists the blogs and tags in this language before the others.',
    }),
  ),
  q: Type.Optional(
    Type.String({
      maxLength: 200,
      description: 'Part of the title, words of the text, or a problem.',
    }),
  ),
});
export type BlogListQuery = Static<typeof BlogListQuery>;

export const EditorBlogListQuery = Type.Object({
  ...PageQuery,
  q: Type.Optional(Type.String({ maxLength: 100, description: 'Part of the title.' })),
});
export type EditorBlogListQuery = Static<typeof EditorBlogListQuery>;

export const BlogPage = Type.Object({
  ...Page(BlogSummary).properties,
  tags: Type.Optional(
    Type.Array(Type.String(), {
      description: 'On the first page: the tags in use, commonest first.',
    }),
  ),
});
export type BlogPage = Static<typeof BlogPage>;

export const BlogInput = Type.Object({
  title: Type.String({ minLength: 1, maxLength: 150 }),
  authorName: Type.String({ minLength: 1, maxLength: 100 }),
  bodyMarkdown: Type.String({ minLength: 1, maxLength: 50_000 }),
  tags: Type.Optional(Type.Array(Tag, { maxItems: 8 })),
  practiceArea: Type.Optional(Nullable(PracticeArea)),
  sectionLinks: Type.Optional(Type.Array(SectionLink, { maxItems: MAX_LINK_COUNT })),
  formIds: Type.Optional(Type.Array(Uuid, { maxItems: MAX_LINK_COUNT })),
  awaitingReview: Type.Optional(Type.Boolean()),
  published: Type.Optional(Type.Boolean()),
  publishedAt: Type.Optional(
    Nullable(
      Type.String({
        format: 'date-time',
        maxLength: 40,
        description: 'Defaults to the time of first publication.',
      }),
    ),
  ),
});
export type BlogInput = Static<typeof BlogInput>;

export const BlogChanges = Type.Object({
  ...Type.Partial(BlogInput).properties,
  revision: Type.Optional(Revision),
});
export type BlogChanges = Static<typeof BlogChanges>;
