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

/** Returns null for an error whose message `showFieldErrors` has put beside one of the fields. */
export function omitFieldError<Failure>(
  error: Failure,
  form?: { getValues(): object },
): Failure | null {
  const fieldNames = Object.keys(form?.getValues() ?? {});
  const isFieldError =
    error instanceof ApiError &&
    fieldNames.some((name) => error.fieldErrors[name] === error.message);
  return isFieldError ? null : error;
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
