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
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  // yup's inferred type equals Values for each concrete schema, which a generic cannot express.
  const resolver = yupResolver(schema) as unknown as Resolver<Values>;
  return useForm<Values>({ resolver, defaultValues });
}

/** Shows each of the server's `fieldErrors` beside the form field of the same name. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) return;
  Object.entries(error.fieldErrors)
    .filter(([name]) => name in form.getValues())
    .forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
}
