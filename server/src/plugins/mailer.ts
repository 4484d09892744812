import fastifyPlugin from 'fastify-plugin';
import { createMailer, type Mailer } from '../modules/mail/mailer.js';

declare module 'fastify' {
  interface FastifyInstance {
    mailer: Mailer;
  }
}

/** Register it before the background jobs: onClose hooks run in reverse order. */
export const mailerPlugin = fastifyPlugin(async (fastify) => {
  const mailer = createMailer(fastify.config);
  fastify.decorate('mailer', mailer);
  fastify.addHook('onClose', async () => mailer.close());
});
