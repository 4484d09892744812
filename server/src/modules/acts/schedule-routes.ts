import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import {
  EditorSchedule,
  MAX_TEXT_BODY_BYTES,
  ScheduleChanges,
  ScheduleParams,
} from './editor-schemas.js';
import { updateSchedule } from './editor-service.js';
import { loadAct } from './queries.js';
import { getSchedule } from './schedule-edits.js';

const scheduleRoutes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/acts/:id/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a schedule of an act',
        params: ScheduleParams,
        response: { 200: EditorSchedule },
      },
    },
    async ({ params }) => {
      const { schedules } = await loadAct(db, params.id);
      return getSchedule(schedules, params.scheduleIndex);
    },
  );

  fastify.patch(
    '/editor/acts/:id/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_TEXT_BODY_BYTES,
      schema: {
        summary: 'Correct a schedule of an act',
        params: ScheduleParams,
        body: ScheduleChanges,
        response: { 200: EditorSchedule },
      },
    },
    ({ account, params, body }) =>
      updateSchedule(db, account, params.id, params.scheduleIndex, body),
  );
};

export default scheduleRoutes;
