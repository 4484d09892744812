import type { ReactElement } from 'react';

import { omitFieldError } from '../../hooks/useValidatedForm';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Footer } from './Screen';

interface SubmitProps extends Pick<ButtonProps, 'label' | 'variant' | 'onPress'> {
  mutation: { error: unknown; isPending: boolean };
  /** An error that this form shows beside one of its fields is not repeated here. */
  form?: { getValues(): object };
}

/** A form's one action: its button, and the message of a failed write. */
export function SubmitButton({ mutation, form, ...buttonProps }: SubmitProps): ReactElement {
  return (
    <>
      <ErrorNotice error={omitFieldError(mutation.error, form)} />
      <Button needsConnection isLoading={mutation.isPending} {...buttonProps} />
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
