import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams, NoContent } from '../../lib/schemas.js';
import {
  EditorAct,
  EditorSection,
  NewSection,
  SectionChanges,
  SectionParams,
} from '../acts/editor-schemas.js';
import { addSection, changeSection, removeSection } from '../acts/section-edits.js';
import { getEditionPreview, getSectionReview } from './preview.js';
import { EditionChanges, EditionPreview, PublishEditionBody, SectionReview } from './schemas.js';
import { discardEdition, editEditionSections, publishEdition, updateEdition } from './service.js';

const editionRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts/:id/edition',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Preview an act's pending edition",
        params: IdParams,
        response: { 200: EditionPreview },
      },
    },
    ({ params, language }) => getEditionPreview(db, params.id, language),
  );

  fastify.patch(
    '/editor/acts/:id/edition',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Set the pending edition's as-of date and source",
        params: IdParams,
        body: EditionChanges,
        response: { 204: NoContent },
      },
    },
    async ({ account, params, body }, reply) => {
      await updateEdition(db, account, params.id, body);
      return reply.code(204).send();
    },
  );

  fastify.post(
    '/editor/acts/:id/edition/publish',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Publish the pending edition, keeping section ids and notices',
        params: IdParams,
        body: PublishEditionBody,
        response: { 200: EditorAct },
      },
    },
    ({ account, params, body }) => publishEdition(db, account, params.id, body.revision),
  );

  fastify.delete(
    '/editor/acts/:id/edition',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Discard the pending edition',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await discardEdition(db, account, params.id);
      return reply.code(204).send();
    },
  );

  fastify.get(
    '/editor/acts/:id/edition/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Compare a section's current and pending text",
        params: SectionParams,
        response: { 200: SectionReview },
      },
    },
    ({ params }) => getSectionReview(db, params.id, params.sectionId),
  );

  fastify.post(
    '/editor/acts/:id/edition/sections',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Add a section to the pending edition',
        params: IdParams,
        body: NewSection,
        response: { 201: EditorSection },
      },
    },
    async ({ account, params, body }, reply) => {
      const section = await editEditionSections(db, account, params.id, (sections) =>
        addSection(sections, body),
      );
      return reply.code(201).send(section);
    },
  );

  fastify.patch(
    '/editor/acts/:id/edition/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Correct a section of the pending edition, or set its notice',
        params: SectionParams,
        body: SectionChanges,
        response: { 200: EditorSection },
      },
    },
    ({ account, params, body }) =>
      editEditionSections(db, account, params.id, (sections) =>
        changeSection(sections, params.sectionId, body),
      ),
  );

  fastify.delete(
    '/editor/acts/:id/edition/sections/:sectionId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Remove a section from the pending edition',
        params: SectionParams,
        response: { 204: NoContent },
      },
    },
    async ({ account, params }, reply) => {
      await editEditionSections(db, account, params.id, (sections) =>
        removeSection(sections, params.sectionId),
      );
      return reply.code(204).send();
    },
  );
};

export default editionRoutes;
