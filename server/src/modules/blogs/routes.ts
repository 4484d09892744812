import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams } from '../../lib/schemas.js';
import { listBlogs } from './list.js';
import { Blog, BlogListQuery, BlogPage } from './schemas.js';
import { getBlog } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/blogs',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List published blogs, newest first',
        querystring: BlogListQuery,
        response: { 200: BlogPage },
      },
    },
    (request) => listBlogs(fastify.db, request.query),
  );

  fastify.get(
    '/blogs/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get a published blog with its linked sections and forms',
        params: IdParams,
        response: { 200: Blog },
      },
    },
    (request) => getBlog(fastify.db, request.params.id),
  );
};

export default routes;
