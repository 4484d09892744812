import fastifyPlugin from 'fastify-plugin';
import { scheduleBackgroundJob } from '../lib/background-job.js';
import { deleteExpiredAuthRows } from '../modules/auth/cleanup.js';
import { deleteUndeliverableMail, deliverQueuedMail } from '../modules/mail/delivery.js';
import { createMailer } from '../modules/mail/mailer.js';

export const backgroundJobsPlugin = fastifyPlugin(async (fastify) => {
  const { db, config } = fastify;
  const mailer = createMailer(config);
  // onClose hooks run in reverse order, so this one follows the last delivery.
  fastify.addHook('onClose', async () => mailer.close());

  scheduleBackgroundJob(fastify, {
    name: 'mail delivery',
    intervalMs: 1000,
    run: (signal) => deliverQueuedMail(db, mailer, signal),
  });
  scheduleBackgroundJob(fastify, {
    name: 'cleanup',
    intervalMs: 60_000,
    async run() {
      await deleteExpiredAuthRows(db);
      await deleteUndeliverableMail(db);
    },
  });
});
