import { get, set, type FieldValues, type Resolver } from 'react-hook-form';
import { ValidationError, type ObjectSchema } from 'yup';

/**
 * Validates a form with `schema`, and reports each field's first error. Metro resolves
 * `@hookform/resolvers/yup` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
): Resolver<Values> {
  return async (typedValues) => {
    try {
      // yup's inferred type equals Values for each concrete schema, which a generic cannot express.
      const values = (await schema.validate(typedValues, { abortEarly: false })) as Values;
      return { values, errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = {};
      for (const { path = '', type, message } of error.inner)
        if (!get(errors, path)) set(errors, path, { type, message });
      return { values: {}, errors };
    }
  };
}
