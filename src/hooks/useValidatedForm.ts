import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import { ApiError } from '../services/api/ApiError';
import { createResolver } from '../validation/createResolver';

export function useValidatedForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({ resolver: createResolver(schema), defaultValues });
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
