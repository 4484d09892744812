import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams, NoContent } from '../../lib/schemas.js';
import { EditorSection, NewSection, SectionChanges, SectionParams } from './editor-schemas.js';
import { addSection, changeSection, removeSection } from './section-edits.js';
import { editActSections, getActSection } from './section-service.js';

const sectionRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts/:id/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a section for editing',
        params: SectionParams,
        response: { 200: EditorSection },
      },
    },
    ({ params }) => getActSection(db, params.id, params.sectionId),
  );

  fastify.post(
    '/editor/acts/:id/sections',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Add a section to an act',
        params: IdParams,
        body: NewSection,
        response: { 201: EditorSection },
      },
    },
    async ({ account, params, body }, reply) => {
      const section = await editActSections(db, account, params.id, (sections) =>
        addSection(sections, body),
      );
      return reply.code(201).send(section);
    },
  );

  fastify.patch(
    '/editor/acts/:id/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Correct a section of an act, or set its notice',
        params: SectionParams,
        body: SectionChanges,
        response: { 200: EditorSection },
      },
    },
    ({ account, params, body }) =>
      editActSections(db, account, params.id, (sections) =>
        changeSection(sections, params.sectionId, body),
      ),
  );

  fastify.delete(
    '/editor/acts/:id/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Remove a section from an act',
        params: SectionParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await editActSections(db, account, params.id, (sections) =>
        removeSection(sections, params.sectionId),
      );
      return reply.code(204).send();
    },
  );
};

export default sectionRoutes;
