import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { IdParams, NoContent } from '../../lib/schemas.js';
import {
  EditorSchedule,
  MAX_TEXT_BODY_BYTES,
  NewSchedule,
  ScheduleChanges,
  ScheduleParams,
  ScheduleRemoval,
} from './editor-schemas.js';
import { editActSchedules } from './editor-service.js';
import { loadAct } from './queries.js';
import { addSchedule, changeSchedule, getSchedule, removeSchedule } from './schedule-edits.js';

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

  fastify.post(
    '/editor/acts/:id/schedules',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_TEXT_BODY_BYTES,
      schema: {
        summary: 'Add a schedule to an act',
        params: IdParams,
        body: NewSchedule,
        response: { 201: EditorSchedule },
      },
    },
    async ({ account, params, body }, reply) => {
      const schedule = await editActSchedules(db, account, params.id, (schedules) =>
        addSchedule(schedules, body),
      );
      return reply.code(201).send(schedule);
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
      editActSchedules(db, account, params.id, (schedules) =>
        changeSchedule(schedules, params.scheduleIndex, body),
      ),
  );

  fastify.delete(
    '/editor/acts/:id/schedules/:scheduleIndex',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Remove a schedule from an act',
        params: ScheduleParams,
        querystring: ScheduleRemoval,
        response: { 204: NoContent },
      },
    },
    async ({ account, params, query }, reply) => {
      await editActSchedules(db, account, params.id, (schedules) =>
        removeSchedule(schedules, params.scheduleIndex, query.checksum),
      );
      return reply.code(204).send();
    },
  );
};

export default scheduleRoutes;
