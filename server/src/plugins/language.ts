import fastifyPlugin from 'fastify-plugin';
import { parseLanguage, type Language } from '../lib/language.js';

declare module 'fastify' {
  interface FastifyRequest {
    readonly language: Language;
  }
}

export const languagePlugin = fastifyPlugin(async (fastify) => {
  fastify.decorateRequest('language', {
    getter() {
      return parseLanguage(this.headers['accept-language']);
    },
  });
});
