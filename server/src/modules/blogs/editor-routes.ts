import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdempotencyHeaders } from '../../lib/idempotency.js';
import { Page } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import {
  createBlog,
  deleteBlog,
  getEditorBlog,
  listAllBlogs,
  updateBlog,
} from './editor-service.js';
import { BlogChanges, BlogInput, BlogSummary, EditorBlog, EditorBlogListQuery } from './schemas.js';

const config = { access: 'editor' } as const;

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/editor/blogs',
    {
      config,
      schema: {
        summary: 'List all blogs, drafts included, last edited first',
        querystring: EditorBlogListQuery,
        response: { 200: Page(BlogSummary) },
      },
    },
    (request) => listAllBlogs(fastify.db, request.query),
  );

  fastify.post(
    '/editor/blogs',
    {
      config,
      schema: {
        summary: 'Create a blog, as a draft unless `published` is true',
        headers: IdempotencyHeaders,
        body: BlogInput,
        response: { 201: EditorBlog },
      },
    },
    async ({ account, body, headers }, reply) => {
      const blog = await createBlog(fastify.db, account.id, body, headers['idempotency-key']);
      return reply.code(201).send(blog);
    },
  );

  fastify.get(
    '/editor/blogs/:id',
    {
      config,
      schema: {
        summary: 'Get a blog for editing',
        params: IdParams,
        response: { 200: EditorBlog },
      },
    },
    (request) => getEditorBlog(fastify.db, request.params.id),
  );

  fastify.patch(
    '/editor/blogs/:id',
    {
      config,
      schema: {
        summary: 'Edit, publish or unpublish a blog',
        params: IdParams,
        body: BlogChanges,
        response: { 200: EditorBlog },
      },
    },
    (request) => updateBlog(fastify.db, request.account.id, request.params.id, request.body),
  );

  fastify.delete(
    '/editor/blogs/:id',
    {
      config,
      schema: { summary: 'Delete a blog', params: IdParams, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await deleteBlog(fastify.db, request.account.id, request.params.id);
      return reply.code(204).send();
    },
  );
};

export default routes;
