import fastifyPlugin from 'fastify-plugin';
import { compileValidator } from '../lib/validation.js';

export const validationPlugin = fastifyPlugin(async (fastify) => {
  fastify.setValidatorCompiler(({ schema, httpPart }) => {
    const textSource = httpPart === 'headers' ? 'headers' : 'text';
    const validate = compileValidator(schema, httpPart === 'body' ? 'json' : textSource);
    return (value: unknown) => {
      const error = validate(value);
      return error ? { error } : true;
    };
  });

  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  // HTTP clients label a POST without a body as one of these types, which Fastify would refuse.
  fastify.addContentTypeParser<string>(
    ['application/json', 'application/x-www-form-urlencoded'],
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
});
