import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { NoContent } from '../../lib/schemas.js';
import {
  EditorSchedule,
  MAX_TEXT_BODY_BYTES,
  ScheduleChanges,
  ScheduleParams,
  ScheduleRemoval,
} from '../acts/editor-schemas.js';
import { changeSchedule, removeSchedule } from '../acts/schedule-edits.js';
import { getScheduleReview } from './preview.js';
import { ScheduleReview } from './schemas.js';
import { editEditionSchedules } from './service.js';

const editionScheduleRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts/:id/edition/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a schedule of the pending edition',
        params: ScheduleParams,
        response: { 200: ScheduleReview },
      },
    },
    ({ params }) => getScheduleReview(db, params.id, params.scheduleIndex),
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
      editEditionSchedules(db, account, params.id, (schedules) =>
        changeSchedule(schedules, params.scheduleIndex, body),
      ),
  );

  fastify.delete(
    '/editor/acts/:id/edition/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Remove a schedule from the pending edition',
        params: ScheduleParams,
        querystring: ScheduleRemoval,
        response: { 204: NoContent },
      },
    },
    async ({ account, params, query }, reply) => {
      await editEditionSchedules(db, account, params.id, (schedules) =>
        removeSchedule(schedules, params.scheduleIndex, query.checksum),
      );
      return reply.code(204).send();
    },
  );
};

export default editionScheduleRoutes;
