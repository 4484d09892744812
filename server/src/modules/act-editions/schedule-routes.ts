import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import {
  EditorSchedule,
  MAX_TEXT_BODY_BYTES,
  ScheduleChanges,
  ScheduleParams,
} from '../acts/editor-schemas.js';
import { getSchedule } from '../acts/schedule-edits.js';
import { loadEdition } from './queries.js';
import { updateEditionSchedule } from './service.js';

const editionScheduleRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts/:id/edition/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a schedule of the pending edition',
        params: ScheduleParams,
        response: { 200: EditorSchedule },
      },
    },
    async ({ params }) => {
      const { content } = await loadEdition(db, params.id);
      return getSchedule(content.schedules, params.scheduleIndex);
    },
  );

  fastify.patch(
    '/editor/acts/:id/edition/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_TEXT_BODY_BYTES,
      schema: {
        summary: 'Correct a schedule of the pending edition',
        params: ScheduleParams,
        body: ScheduleChanges,
        response: { 200: EditorSchedule },
      },
    },
    ({ account, params, body }) =>
      updateEditionSchedule(db, account, params.id, params.scheduleIndex, body),
  );
};

export default editionScheduleRoutes;
