import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { TopBar } from '../../components/layout/TopBar';
import { NewPasswordField } from '../../components/NewPasswordField';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { FormTextField } from '../../components/ui/TextField';
import { useChangePassword } from '../../hooks/useAccountSettings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccess } from '../../stores/feedbackStore';
import { changePasswordSchema } from '../../validation/auth';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(changePasswordSchema, { currentPassword: '', newPassword: '' });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const changePassword = useChangePassword();

  function handleChanged(): void {
    showSuccess(t('auth.passwordChanged'));
    allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess: handleChanged,
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <Screen>
      <TopBar title={t('account.changePassword')} />
      <ScrollBody>
        <Card>
          <FormTextField
            form={form}
            name="currentPassword"
            nextField="newPassword"
            kind="currentPassword"
            icon="key-outline"
            label={t('account.currentPassword')}
          />
          <NewPasswordField
            form={form}
            name="newPassword"
            label={t('auth.newPassword')}
            onSubmit={submitForm}
          />
        </Card>
        <Notice message={t('account.changePasswordHint')} />
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('account.changePassword')}
        mutation={changePassword}
        onPress={submitForm}
      />
    </Screen>
  );
}
