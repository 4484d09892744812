import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import { ApiError } from '../services/api/ApiError';

export function useValidatedForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  // yup's inferred type equals Values for each concrete schema, which a generic cannot express.
  const resolver = yupResolver(schema) as unknown as Resolver<Values>;
  return useForm<Values>({ resolver, defaultValues });
}

/** Shows the server's `fieldErrors` beside the form's fields, and returns those fields' names. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  { shouldFocus = true } = {},
): string[] {
  if (!(error instanceof ApiError)) return [];
  const names = Object.keys(error.fieldErrors).filter((name) => name in form.getValues());
  names.forEach((name, index) =>
    form.setError(
      name as Path<Values>,
      { message: error.fieldErrors[name] },
      { shouldFocus: shouldFocus && index === 0 },
    ),
  );
  return names;
}
