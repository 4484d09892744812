import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams, NoContent } from '../../lib/schemas.js';
import {
  EditorSchedule,
  MAX_TEXT_BODY_BYTES,
  NewSchedule,
  ScheduleChanges,
  ScheduleParams,
  ScheduleRemoval,
} from '../acts/editor-schemas.js';
import { addSchedule, changeSchedule, removeSchedule } from '../acts/schedule-edits.js';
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

  fastify.post(
    '/editor/acts/:id/edition/schedules',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_TEXT_BODY_BYTES,
      schema: {
        summary: 'Add a schedule to the pending edition',
        params: IdParams,
        body: NewSchedule,
        response: { 201: EditorSchedule },
      },
    },
    async ({ account, params, body }, reply) => {
      const schedule = await editEditionSchedules(db, account, params.id, (schedules) =>
        addSchedule(schedules, body),
      );
      return reply.code(201).send(schedule);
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
