import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { NewPasswordField } from '../../components/NewPasswordField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/TextField';
import { useRequestResetCode, useResetPassword, useSignIn } from '../../hooks/useAuth';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { showError, showSuccess } from '../../stores/feedbackStore';
import { resetPasswordSchema } from '../../validation/auth';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useValidatedForm(resetPasswordSchema, { code: '', password: '' });
  const resetPassword = useResetPassword();
  const requestCode = useRequestResetCode();
  const signIn = useSignIn();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function signInWithNewPassword(password: string): void {
    showSuccess(t('auth.passwordChanged'));
    allowLeave();
    // The code is spent, so after a failed sign-in only the Sign in screen can continue.
    signIn.mutate({ email, password }, { onError: () => navigation.popTo('SignIn') });
  }

  const submitForm = form.handleSubmit(({ code, password }) =>
    resetPassword.mutate(
      { email, code, password },
      {
        onSuccess: () => signInWithNewPassword(password),
        onError: (error) => showFieldErrors(form, error),
      },
    ),
  );

  function resendCode(): void {
    requestCode.mutate(
      { email },
      { onSuccess: () => showSuccess(t('auth.codeResent')), onError: showError },
    );
  }

  return (
    <Screen>
      <ScrollBody hero={<GradientHeader isHero hasBackButton title={t('auth.resetPassword')} />}>
        <Card>
          <AppText color="textSecondary">{t('auth.codeSent', { email })}</AppText>
          <FormTextField
            form={form}
            name="code"
            nextField="password"
            kind="number"
            autoComplete="one-time-code"
            icon="keypad-outline"
            label={t('auth.code')}
          />
          <NewPasswordField
            form={form}
            name="password"
            label={t('auth.newPassword')}
            onSubmit={submitForm}
          />
        </Card>
        <Button
          variant="text"
          label={t('auth.resendCode')}
          onPress={resendCode}
          isLoading={requestCode.isPending}
          needsConnection
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('auth.noCodeHint')}
        </AppText>
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={t('auth.savePassword')}
        mutation={resetPassword.isSuccess ? signIn : resetPassword}
        onPress={submitForm}
      />
    </Screen>
  );
}
