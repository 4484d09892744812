import type { ReactElement } from 'react';

import { ApiError } from '../../services/api/ApiError';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Footer } from './Screen';

interface SubmitFooterProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  /** An error that this form shows beside one of its fields is not repeated here. */
  form?: { getValues(): object };
  onPress: () => unknown;
}

/** The footer of a form with one action: its button, and the message of a failed write. */
export function SubmitFooter({ label, mutation, form, onPress }: SubmitFooterProps): ReactElement {
  const { error } = mutation;
  const fieldNames = Object.keys(form?.getValues() ?? {});
  const isFieldError =
    error instanceof ApiError &&
    fieldNames.some((name) => error.fieldErrors[name] === error.message);
  return (
    <Footer>
      {!isFieldError && <ErrorNotice error={error} />}
      <Button needsConnection label={label} isLoading={mutation.isPending} onPress={onPress} />
    </Footer>
  );
}
