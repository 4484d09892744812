import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedValues } from '../utils/pickChangedValues';

/**
 * Returns a function that lists the request body's fields that have changed since the form opened.
 * Unlike `dirtyFields`, it keeps a field that was set back to its default value.
 */
export function useTouchedNames<Values extends FieldValues>(
  { subscribe }: UseFormReturn<Values>,
  convertToBody: (values: Values) => Record<string, unknown>,
): () => string[] {
  const [touchedNames] = useState(() => new Set<string>());

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, defaultValues }) => {
          const defaultBody = convertToBody({ ...values, ...defaultValues });
          const changes = pickChangedValues(convertToBody(values), defaultBody);
          for (const name of Object.keys(changes)) touchedNames.add(name);
        },
      }),
    [subscribe, convertToBody, touchedNames],
  );

  return () => [...touchedNames];
}
