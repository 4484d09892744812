import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FIELD_LABELS } from '../../src/lib/field-labels.js';
import { encodeCursor } from '../../src/lib/pagination.js';
import { createTestApp } from '../support/app.js';
import { getAllowedActors } from './access-rules.js';
import { createInputArbitrary, SPECIAL_TEXTS } from './arbitraries.js';
import {
  buildRequest,
  listOperations,
  type Field,
  type Input,
  type JsonSchema,
  type Operation,
} from './operations.js';
import { applyReferences, createMinimalInput, createScenario, type Scenario } from './scenario.js';

const app = await createTestApp();
const operations = listOperations(app).filter(({ fields }) => fields.length > 0);

const SAMPLE_COUNT = Number(process.env.FUZZ_SAMPLE_COUNT ?? 8);
const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 20240701);
// Each accepted request to these routes starts a parser process.
const SAMPLE_COUNT_BY_ROUTE: Record<string, number> = {
  'POST /editor/acts/import': 2,
  'POST /editor/acts/import-text': 2,
};

const UUID = '0b9e6c1e-5d0a-4c53-9f0e-2f6f3f1c7a11';
const INVALID_VALUES = [
  null,
  '',
  'a\0b',
  '\uD800',
  -1,
  1.5,
  2 ** 31,
  1e308,
  '1e999',
  [[]],
  { a: 1 },
];
const INVALID_BY_FORMAT: Record<string, string[]> = {
  uuid: [UUID, `urn:uuid:${UUID}`],
  date: ['0000-01-01', '2023-02-30'],
  'date-time': ['0000-01-01T00:00:00Z', '2016-12-31T23:59:60Z', '9999-12-31T23:59:59-23:59'],
};
const INVALID_CURSORS = [null, 1e30, [1e30, UUID], [0, 'id'], ['\0', '', UUID], { id: UUID }].map(
  encodeCursor,
);

function listInvalidValues({ isUpload }: Operation, { name, location, schema }: Field): unknown[] {
  // A multipart body carries only text, so a number or an object would be a valid string.
  const isMultipartString = isUpload && location === 'body' && schema.type === 'string';
  return [
    ...INVALID_VALUES.filter((value) => !isMultipartString || typeof value === 'string'),
    ...(INVALID_BY_FORMAT[schema.format ?? ''] ?? []),
    ...(name === 'cursor' ? INVALID_CURSORS : []),
    ...(location === 'query' ? SPECIAL_TEXTS : []),
  ];
}

/** Sends each input as an allowed actor and returns the requests that were answered with 5xx. */
async function findServerErrors(
  operation: Operation,
  inputFactories: ((scenario: Scenario) => Input)[],
) {
  const actorName = getAllowedActors(operation.route)[0]!;
  const failedRequests = [];
  let scenario: Scenario | undefined;
  for (const createInput of inputFactories) {
    scenario ??= await createScenario(app, operation);
    const request = buildRequest(
      operation,
      createInput(scenario),
      scenario.actors[actorName]?.headers,
    );
    const { statusCode } = await app.inject(request);
    if (statusCode >= 500) failedRequests.push({ url: request.url, payload: request.payload });
    // A successful write may have deleted the resource, or changed its status or revision.
    if (statusCode < 300 && operation.method !== 'GET') scenario = undefined;
  }
  return failedRequests;
}

function listUnboundedPaths(path: string, schema: JsonSchema): string[] {
  const { type, items, properties = {}, anyOf = [] } = schema;
  const needsBound = [type]
    .flat()
    .some((name) => ['string', 'integer', 'number', 'array'].includes(name!));
  const bound =
    schema.enum ?? schema.format ?? schema.maxLength ?? schema.maximum ?? schema.maxItems;
  return [
    ...(needsBound && bound === undefined ? [path] : []),
    ...Object.entries(properties).flatMap(([name, child]) =>
      listUnboundedPaths(`${path}.${name}`, child),
    ),
    ...[...anyOf, ...(items ? [items] : [])].flatMap((child) => listUnboundedPaths(path, child)),
  ];
}

test('every input has an upper bound', () => {
  const unboundedPaths = operations.flatMap(({ route, fields }) =>
    fields.flatMap(({ name, schema }) => listUnboundedPaths(`${route} ${name}`, schema)),
  );

  expect(unboundedPaths).toEqual([]);
});

test('every input that a person types has a label for error messages', () => {
  const unlabelledNames = operations
    .flatMap(({ fields }) => fields)
    .filter(({ schema }) => !schema.enum && schema.type !== 'boolean' && schema.format !== 'uuid')
    .map(({ name }) => name)
    .filter((name) => !FIELD_LABELS[name]);

  expect(new Set(unlabelledNames)).toEqual(
    new Set(['checksum', 'cursor', 'idempotency-key', 'ids', 'limit', 'revision', 'scheduleIndex']),
  );
});

for (const operation of operations) {
  describe(operation.route, () => {
    test('answers generated valid input without a 5xx', async () => {
      const inputFactories = fc
        .sample(createInputArbitrary(operation), {
          seed: FUZZ_SEED,
          numRuns: SAMPLE_COUNT_BY_ROUTE[operation.route] ?? SAMPLE_COUNT,
        })
        .map((input) => (scenario: Scenario) => applyReferences(operation, input, scenario));

      expect(await findServerErrors(operation, inputFactories)).toEqual([]);
    });

    test('answers an invalid value in any one field without a 5xx', async () => {
      const inputFactories = operation.fields.flatMap((field) =>
        listInvalidValues(operation, field).map((value) => (scenario: Scenario) => {
          const input = createMinimalInput(operation, scenario);
          input[field.location][field.name] = value;
          return input;
        }),
      );

      expect(await findServerErrors(operation, inputFactories)).toEqual([]);
    });
  });
}
