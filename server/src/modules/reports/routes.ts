import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Page } from '../../lib/pagination.js';
import { IdParams } from '../../lib/schemas.js';
import { reopenReport, resolveReport, suspendReportedAccount } from './decisions.js';
import { getReport, listReports } from './editor-service.js';
import {
  NewReport,
  QueuedReport,
  Report,
  ReportDetail,
  ReportQuery,
  ReportResolution,
} from './schemas.js';
import { reportCounterpart } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  fastify.post(
    '/requests/:id/report',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Report the other party to a request',
        params: IdParams,
        body: NewReport,
        response: { 201: Report },
      },
    },
    async ({ account, params, body }, reply) => {
      const report = await reportCounterpart(fastify.db, account, params.id, body);
      return reply.code(201).send(report);
    },
  );

  fastify.get(
    '/editor/reports',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List reports: open ones oldest first, resolved ones newest first',
        description: '`accountId` keeps the reports about or from that account.',
        querystring: ReportQuery,
        response: { 200: Page(QueuedReport) },
      },
    },
    (request) => listReports(fastify.db, request.account, request.query),
  );

  fastify.get(
    '/editor/reports/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a report with its evidence',
        params: IdParams,
        response: { 200: ReportDetail },
      },
    },
    (request) => getReport(fastify.db, request.account, request.params.id),
  );

  fastify.post(
    '/editor/reports/:id/resolve',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Uphold or dismiss a report',
        params: IdParams,
        body: ReportResolution,
        response: { 200: ReportDetail },
      },
    },
    (request) => resolveReport(fastify.db, request.account, request.params.id, request.body),
  );

  fastify.post(
    '/editor/reports/:id/suspend',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Suspend the reported account, and uphold the report if it is open',
        params: IdParams,
        response: { 200: ReportDetail },
      },
    },
    ({ account, params }) =>
      suspendReportedAccount(fastify.db, account, params.id, fastify.config.grievanceContact),
  );

  fastify.post(
    '/editor/reports/:id/reopen',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Reopen a decided report, which reveals its evidence again',
        params: IdParams,
        response: { 200: ReportDetail },
      },
    },
    (request) => reopenReport(fastify.db, request.account, request.params.id),
  );
};

export default routes;
