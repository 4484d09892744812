import type { FastifyInstance } from 'fastify';
import { createBlog as storeBlog } from '../../src/modules/blogs/editor-service.js';
import type { BlogInput, EditorBlog } from '../../src/modules/blogs/schemas.js';

export const BLOG_INPUT = {
  title: 'Reading a summons',
  authorName: 'Pairvi editors',
  bodyMarkdown: 'A summons names the court and the date.',
};

/** Creates a published blog, unless `overrides` says otherwise. */
export function createBlog(
  app: FastifyInstance,
  overrides: Partial<BlogInput> = {},
): Promise<EditorBlog> {
  return storeBlog(app.db, null, { ...BLOG_INPUT, published: true, ...overrides });
}
