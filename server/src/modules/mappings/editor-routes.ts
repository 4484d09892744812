import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { readUpload } from '../../lib/uploads.js';
import { MAX_MAPPING_BYTES } from './read-mappings.js';
import { MappingImport, MappingPreview, MappingTable, MappingTableQuery } from './schemas.js';
import {
  deleteMappingTable,
  importMappings,
  listMappingTables,
  previewMappings,
} from './service.js';

const mappingRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/mappings',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List section mapping tables',
        querystring: MappingTableQuery,
        response: { 200: Page(MappingTable) },
      },
    },
    ({ query }) => listMappingTables(db, query),
  );

  fastify.post(
    '/editor/mappings',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Import a mapping file, replacing the table of each pair of acts in it',
        consumes: ['multipart/form-data'],
        response: { 201: MappingImport },
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request, { maxBytes: MAX_MAPPING_BYTES });
      return reply.code(201).send(await importMappings(db, request.account, upload));
    },
  );

  fastify.post(
    '/editor/mappings/preview',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List the tables that a mapping file would replace, without storing it',
        consumes: ['multipart/form-data'],
        response: { 200: MappingPreview },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, { maxBytes: MAX_MAPPING_BYTES });
      return previewMappings(db, bytes, request.language);
    },
  );

  fastify.delete(
    '/editor/mappings/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Delete a section mapping table',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await deleteMappingTable(db, account, params.id);
      return reply.code(204).send();
    },
  );
};

export default mappingRoutes;
