import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Footer } from './Screen';

interface SubmitFooterProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  onPress: () => unknown;
}

/** The footer of a form with one action: its button, and the message of a failed write. */
export function SubmitFooter({ label, mutation, onPress }: SubmitFooterProps): ReactElement {
  return (
    <Footer>
      <ErrorNotice error={mutation.error} />
      <Button needsConnection label={label} isLoading={mutation.isPending} onPress={onPress} />
    </Footer>
  );
}
