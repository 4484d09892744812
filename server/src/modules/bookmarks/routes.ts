import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { Page, PageQuery } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { Bookmark, BookmarkTarget } from './schemas.js';
import { addBookmark, listBookmarks, removeBookmark, removeBookmarkById } from './service.js';

const config = { access: 'account' } as const;

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.get(
    '/bookmarks',
    {
      config,
      schema: {
        summary: "List the account's bookmarks, newest first",
        querystring: Type.Object(PageQuery),
        response: { 200: Page(Bookmark) },
      },
    },
    (request) => listBookmarks(fastify.db, request.account, request.query),
  );

  fastify.post(
    '/bookmarks',
    {
      config,
      schema: {
        summary: 'Bookmark a section or a blog. Idempotent',
        body: BookmarkTarget,
        response: { 201: Bookmark },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addBookmark(fastify.db, request.account, request.body)),
  );

  fastify.delete(
    '/bookmarks',
    {
      config,
      schema: {
        summary: 'Remove the bookmark of a section or a blog. Idempotent',
        querystring: BookmarkTarget,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeBookmark(fastify.db, request.account, request.query);
      return reply.code(204).send();
    },
  );

  fastify.delete(
    '/bookmarks/:id',
    {
      config,
      schema: {
        summary: "Remove one of the account's bookmarks by its id. Idempotent",
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeBookmarkById(fastify.db, request.account, request.params.id);
      return reply.code(204).send();
    },
  );
};

export default routes;
