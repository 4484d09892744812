import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { readUpload } from '../../lib/uploads.js';
import { MAX_ACT_BYTES } from '../act-parsing/limits.js';
import { MAX_TEXT_BODY_BYTES } from '../acts/editor-schemas.js';
import { importActSource, readImportFields } from './import-source.js';
import { EditionPreview, PastedAct } from './schemas.js';

const importRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.post(
    '/editor/acts/import',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Import a file as a pending edition',
        consumes: ['multipart/form-data'],
        uploadFields: Type.Omit(PastedAct, ['text']),
        response: { 201: EditionPreview },
      },
    },
    async (request, reply) => {
      const { bytes, fileName, fields } = await readUpload(request, { maxBytes: MAX_ACT_BYTES });
      const source = { bytes, fileName, ...readImportFields(fields), language: request.language };
      return reply.code(201).send(await importActSource(db, request.account, source, 'file'));
    },
  );

  fastify.post(
    '/editor/acts/import-text',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_TEXT_BODY_BYTES,
      schema: {
        summary: 'Import pasted text as a pending edition',
        body: PastedAct,
        response: { 201: EditionPreview },
      },
    },
    async ({ account, body, language }, reply) => {
      const { text, title, year } = body;
      const source = { bytes: Buffer.from(text), fileName: '', title, year, language };
      return reply.code(201).send(await importActSource(db, account, source, 'text'));
    },
  );
};

export default importRoutes;
