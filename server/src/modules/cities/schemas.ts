import { Type, type Static } from 'typebox';
import { State } from '../reference-data/schemas.js';

export const CityQuery = Type.Object({ q: Type.String({ maxLength: 80, default: '' }) });

export const City = Type.Object({
  name: Type.String({ description: 'The value for a filter or a profile' }),
  label: Type.String({ description: "The name in the request's language" }),
  state: State,
  isSharedName: Type.Optional(
    Type.Boolean({
      description: 'A city in another state has this name, so a filter needs `state`',
    }),
  ),
  matchedName: Type.Optional(
    Type.String({ description: 'The old or common name that q matched, such as Bombay' }),
  ),
});
export type City = Static<typeof City>;
