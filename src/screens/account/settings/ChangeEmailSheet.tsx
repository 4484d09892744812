import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailSuggestion } from '../../../components/EmailSuggestion';
import { SubmitButton } from '../../../components/layout/SubmitFooter';
import { Sheet } from '../../../components/ui/Sheet';
import { FormTextField } from '../../../components/ui/TextField';
import { useChangeEmail } from '../../../hooks/useAccountSettings';
import { useAccount } from '../../../hooks/useAuth';
import { showFieldErrors, useValidatedForm } from '../../../hooks/useValidatedForm';
import { showSuccess } from '../../../stores/feedbackStore';
import { changeEmailSchema } from '../../../validation/auth';

export function ChangeEmailSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const email = useAccount()?.email ?? '';
  const form = useValidatedForm(changeEmailSchema, { email, currentPassword: '' });
  const changeEmail = useChangeEmail();

  const submitForm = form.handleSubmit((values) =>
    changeEmail.mutate(values, {
      onSuccess: () => {
        showSuccess(t('account.emailChanged'));
        onClose();
      },
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <Sheet
      title={t('account.changeEmail')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('common.save')}
          mutation={changeEmail}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        autoFocus
        form={form}
        name="email"
        nextField="currentPassword"
        kind="email"
        label={t('auth.email')}
      />
      <EmailSuggestion form={form} name="email" />
      <FormTextField
        form={form}
        name="currentPassword"
        kind="currentPassword"
        label={t('account.currentPassword')}
        hint={t('account.changePasswordHint')}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
