import fc from 'fast-check';
import type { Field, Input, JsonSchema, Location, Operation } from './operations.js';

/** Text with a meaning in SQL, tsquery, LIKE, regular expressions, paths, HTML or JavaScript. */
export const SPECIAL_TEXTS = [
  ' ',
  '👩🏽‍⚖️',
  'धारा ३०२ क्\u200Dष',
  '\u200D\u0301',
  "'; drop table accounts; --",
  "a:* & !(b | '\\",
  '%_\\',
  '([{"$^',
  '../../package.json',
  '<script>alert(1)</script>\r\n',
  '__proto__',
  'constructor',
  's. 99999999999999999999 IPC',
];

const DATES = fc.date({
  min: new Date('0000-01-01'),
  max: new Date('9999-12-31'),
  noInvalidDate: true,
});

function createStringArbitrary(schema: JsonSchema): fc.Arbitrary<string> {
  const { format, pattern, minLength = 0, maxLength = 100 } = schema;
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return DATES.map((date) => date.toISOString());
  if (format === 'date') return DATES.map((date) => date.toISOString().slice(0, 10));
  if (pattern) return fc.stringMatching(new RegExp(pattern, 'u'));
  return fc
    .oneof(
      fc.lorem(),
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(...SPECIAL_TEXTS),
      fc
        .constantFrom('a', 'ज', '𠀀', 'ﷺ')
        .map((character) => character.repeat(Math.min(maxLength, 5000))),
    )
    .map((text) => [...text, ...'x'.repeat(minLength)].slice(0, maxLength).join(''));
}

function createRecordArbitrary(
  fields: Omit<Field, 'location'>[],
): fc.Arbitrary<Record<string, unknown>> {
  return fc.record(
    Object.fromEntries(fields.map(({ name, schema }) => [name, createArbitrary(schema)])),
    {
      requiredKeys: fields.filter(({ isRequired }) => isRequired).map(({ name }) => name),
    },
  );
}

/** Generates values that `schema` accepts. */
function createArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { type, properties = {}, required = [] } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createArbitrary));
  if (Array.isArray(type))
    return fc.oneof(...type.map((oneType) => createArbitrary({ ...schema, type: oneType })));
  switch (type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      return fc.array(createArbitrary(schema.items!), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object':
      return createRecordArbitrary(
        Object.entries(properties).map(([name, property]) => ({
          name,
          schema: property,
          isRequired: required.includes(name),
        })),
      );
    default:
      throw new Error(`No arbitrary for schema ${JSON.stringify(schema)}`);
  }
}

export function createInputArbitrary({ fields }: Operation): fc.Arbitrary<Input> {
  const selectLocation = (location: Location) =>
    createRecordArbitrary(fields.filter((field) => field.location === location));
  return fc.record({
    path: selectLocation('path'),
    query: selectLocation('query'),
    header: selectLocation('header'),
    body: selectLocation('body'),
  });
}
