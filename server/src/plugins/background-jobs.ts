import fastifyPlugin from 'fastify-plugin';
import { deleteExpiredRows } from '../db/cleanup.js';
import { scheduleBackgroundJob } from '../lib/background-job.js';
import { deleteUndeliverableMail, deliverQueuedMail } from '../modules/mail/delivery.js';

export const backgroundJobsPlugin = fastifyPlugin(async (fastify) => {
  const { db, mailer } = fastify;

  scheduleBackgroundJob(fastify, {
    name: 'mail delivery',
    intervalMs: 1000,
    run: (signal) => deliverQueuedMail(db, mailer, signal),
  });
  scheduleBackgroundJob(fastify, {
    name: 'cleanup',
    intervalMs: 60_000,
    async run() {
      await deleteExpiredRows(db);
      await deleteUndeliverableMail(db);
    },
  });
});
