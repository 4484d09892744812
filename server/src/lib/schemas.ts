import { Type, type Static, type TSchema, type TSchemaOptions, type TUnsafe } from 'typebox';

export const Uuid = Type.String({
  format: 'uuid',
  // The format alone admits a "urn:uuid:" prefix, and upper case, which breaks id comparisons.
  pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$',
});

/** An ISO 8601 string on the wire. A handler may return a Date. */
export const DateTime = Type.Unsafe<Date | string>({ type: 'string', format: 'date-time' });

export const IdParams = Type.Object({ id: Uuid });

export const FileContent = Type.Unsafe<unknown>({ type: 'string', format: 'binary' });

export const NoContent = Type.Unsafe<null | void>({ type: 'null', description: 'No content' });

export const ErrorResponse = Type.Object(
  {
    code: Type.String(),
    message: Type.String(),
    resourceId: Type.Optional(
      Type.String({
        description: 'With `idempotency_key_reused`, the id that the first attempt created.',
      }),
    ),
    fieldErrors: Type.Optional(
      Type.Unsafe<Record<string, string>>({ type: 'object', additionalProperties: Type.String() }),
    ),
  },
  { $id: 'ErrorResponse' },
);
export type ErrorResponse = Static<typeof ErrorResponse>;

/** Prefers a type list to anyOf, which makes the serializer validate the value against each branch. */
export function Nullable<Schema extends TSchema>(schema: Schema): TUnsafe<Static<Schema> | null> {
  const { type, enum: values } = schema as { type?: unknown; enum?: unknown[] };
  if (typeof type !== 'string') return Type.Unsafe({ anyOf: [schema, Type.Null()] });
  return Type.Unsafe({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
}

export function StringEnum<const Values extends readonly string[]>(
  values: Values,
  options: TSchemaOptions = {},
): TUnsafe<Values[number]> {
  return Type.Unsafe({ ...options, type: 'string', enum: [...values] });
}
