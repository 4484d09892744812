import fastifySwagger, { type SwaggerTransform } from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { Type, type TObject } from 'typebox';
import { ErrorResponse, FileContent } from '../lib/schemas.js';

declare module 'fastify' {
  interface FastifySchema {
    /** The text fields of a multipart body. The handler validates them after `readUpload`. */
    uploadFields?: TObject;
  }
}

interface ObjectSchema {
  properties: Record<string, { default?: unknown }>;
  required?: string[];
}

/** Upload routes declare no body schema, because `readUpload` parses the body in the handler. */
function describeUploadBody(uploadFields?: TObject): TObject {
  return Type.Object({ file: FileContent, ...uploadFields?.properties });
}

/** A parameter with a default is always present for the handler but optional for the client. */
function makeDefaultsOptional(schema: ObjectSchema): ObjectSchema {
  const required = schema.required?.filter(
    (name) => schema.properties[name]?.default === undefined,
  );
  return { ...schema, required };
}

const describeRoute: SwaggerTransform = ({ schema, url, route }) => {
  const access = route.config?.access;
  const querystring = schema.querystring as ObjectSchema | undefined;
  return {
    url,
    schema: {
      ...schema,
      ...(querystring && { querystring: makeDefaultsOptional(querystring) }),
      ...(schema.consumes?.includes('multipart/form-data') && {
        body: describeUploadBody(schema.uploadFields),
      }),
      'x-access': access,
      security: access === 'public' ? [] : [{ session: [] }],
      response: {
        ...(schema.response as object),
        default: { description: 'Error', $ref: 'ErrorResponse#' },
      },
    },
  };
};

export const openApiPlugin = fastifyPlugin(async (fastify) => {
  fastify.addSchema(ErrorResponse);
  await fastify.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pairvi API', version: '1.2.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id as string },
    transform: describeRoute,
  });
});
