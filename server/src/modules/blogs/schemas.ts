import { Type, type Static } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, Uuid } from '../../lib/schemas.js';
import { ActTitle, ActYear } from '../acts/editor-schemas.js';
import { UnitName } from '../acts/schemas.js';
import { Revision } from '../editorial/editing.js';
import { EditorForm, LegalForm } from '../forms/schemas.js';
import { PracticeArea } from '../reference-data/schemas.js';

const MAX_LINK_COUNT = 20;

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

export const Blog = Type.Object({
  ...BlogSummary.properties,
  bodyMarkdown: Type.String(),
  sectionLinks: Type.Array(ResolvedSectionLink),
  forms: Type.Array(LegalForm),
});
export type Blog = Static<typeof Blog>;

export const EditorBlog = Type.Object({
  ...Blog.properties,
  forms: Type.Array(EditorForm),
  revision: Revision,
});
export type EditorBlog = Static<typeof EditorBlog>;

export const BlogListQuery = Type.Object({
  ...PageQuery,
  tag: Type.Optional(Tag),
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
