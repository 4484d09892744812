import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../components/layout/SubmitFooter';
import { AppText } from '../../../components/ui/AppText';
import { Sheet } from '../../../components/ui/Sheet';
import { FormTextField } from '../../../components/ui/TextField';
import type { PasswordProtectedMutation } from '../../../hooks/useAccountSettings';
import { showFieldErrors, useValidatedForm } from '../../../hooks/useValidatedForm';
import { checkPasswordSchema } from '../../../validation/auth';

interface PasswordSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The keyboard then neither covers `message` on opening nor confirms with its return key. */
  isDestructive?: boolean;
  mutation: PasswordProtectedMutation;
  onClose: () => void;
}

/** Confirms an action with the account's password. */
export function PasswordSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  mutation,
  onClose,
}: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(checkPasswordSchema, { currentPassword: '' });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function cancelAction(): void {
    // A call that has been sent cannot be cancelled, and closing would suggest that it was.
    if (!(isDestructive && mutation.isPending)) closeSheet();
  }

  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: closeSheet,
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <Sheet
      title={title}
      onClose={cancelAction}
      footer={
        <SubmitButton
          form={form}
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        autoFocus={!isDestructive}
        form={form}
        name="currentPassword"
        kind="currentPassword"
        label={t('account.yourPassword')}
        hint={t('account.forgottenPasswordHint')}
        returnKeyType="done"
        onSubmitEditing={isDestructive ? undefined : () => void submitForm()}
      />
    </Sheet>
  );
}
