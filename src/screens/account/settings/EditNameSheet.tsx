import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../components/layout/SubmitFooter';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { FormTextField } from '../../../components/ui/TextField';
import { useUpdateAccount } from '../../../hooks/useAccountSettings';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { showSuccess } from '../../../stores/feedbackStore';
import type { Account } from '../../../stores/sessionStore';
import { editNameSchema } from '../../../validation/auth';

export function EditNameSheet({
  account,
  onChangeEmail,
  onClose,
}: {
  account: Account;
  onChangeEmail: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(editNameSchema, { name: account.name });
  const update = useUpdateAccount();

  function handleSaved(): void {
    showSuccess(t('account.nameSaved'));
    onClose();
  }

  const submitForm = form.handleSubmit((values) =>
    update.mutate(values, { onSuccess: handleSaved }),
  );

  return (
    <Sheet
      title={t('account.editName')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} mutation={update} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        form={form}
        name="name"
        kind="name"
        label={t('auth.name')}
        hint={account.role === 'advocate' ? t('account.advocateNameHint') : undefined}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <ListRow
        icon="mail-outline"
        title={t('account.changeEmail')}
        subtitle={account.email}
        disabled={form.formState.isDirty}
        onPress={onChangeEmail}
      />
    </Sheet>
  );
}
