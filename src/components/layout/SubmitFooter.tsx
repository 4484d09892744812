import type { ReactElement } from 'react';

import { omitFieldError } from '../../hooks/useValidatedForm';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Footer } from './Screen';

interface SubmitProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  /** An error that this form shows beside one of its fields is not repeated here. */
  form?: { getValues(): object };
  onPress: () => unknown;
}

/** A form's one action: its button, and the message of a failed write. */
export function SubmitButton({ label, mutation, form, onPress }: SubmitProps): ReactElement {
  return (
    <>
      <ErrorNotice error={omitFieldError(mutation.error, form)} />
      <Button needsConnection label={label} isLoading={mutation.isPending} onPress={onPress} />
    </>
  );
}

export function SubmitFooter(props: SubmitProps): ReactElement {
  return (
    <Footer>
      <SubmitButton {...props} />
    </Footer>
  );
}
