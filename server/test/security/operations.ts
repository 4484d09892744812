import type { FastifyInstance, InjectOptions } from 'fastify';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface OpenApiOperation {
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export type Location = 'path' | 'query' | 'header' | 'body';

export interface Field {
  location: Location;
  name: string;
  isRequired: boolean;
  schema: JsonSchema;
}

export interface Operation {
  /** Such as `GET /blogs/{id}`. */
  route: string;
  method: string;
  path: string;
  fields: Field[];
  isUpload: boolean;
}

export type Input = Record<Location, Record<string, unknown>>;

function listFields({ parameters = [], requestBody }: OpenApiOperation): Field[] {
  const { properties = {}, required = [] } =
    Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
  return [
    ...parameters.map(({ name, schema, ...parameter }) => ({
      location: parameter.in as Location,
      name,
      isRequired: parameter.required,
      schema,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      location: 'body' as const,
      name,
      isRequired: required.includes(name),
      schema,
    })),
  ];
}

/** Lists every operation in the app's OpenAPI document. */
export function listOperations(app: FastifyInstance): Operation[] {
  const paths = app.swagger().paths as Record<string, Record<string, OpenApiOperation>>;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      fields: listFields(operation),
      isUpload: 'multipart/form-data' in (operation.requestBody?.content ?? {}),
    })),
  );
}

function stringifyValue(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function encodeValue(value: unknown): string {
  // The round trip replaces an unpaired surrogate, which a URL cannot carry.
  return encodeURIComponent(Buffer.from(stringifyValue(value)).toString());
}

/** A list is sent as repeated fields, which is OpenAPI's default. */
function encodeMultipartBody(fields: Input['body'] = {}): FormData {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const item of [value].flat()) {
      body.append(name, item instanceof File ? item : stringifyValue(item));
    }
  }
  return body;
}

export function buildRequest(
  { method, path, fields, isUpload }: Operation,
  input: Partial<Input>,
  sessionHeaders: Record<string, string> = {},
): InjectOptions {
  const query = Object.entries(input.query ?? {}).map(
    ([name, value]) => `${name}=${encodeValue(value)}`,
  );
  const headers = Object.entries(input.header ?? {}).map(([name, value]) => [
    name,
    encodeValue(value),
  ]);
  const body = isUpload ? encodeMultipartBody(input.body) : input.body;
  return {
    method: method as InjectOptions['method'],
    url: `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(input.path?.[name]))}?${query.join('&')}`,
    headers: { ...Object.fromEntries(headers), ...sessionHeaders },
    payload: fields.some(({ location }) => location === 'body') ? body : undefined,
  };
}
