import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitFooter } from '../../components/layout/SubmitFooter';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/TextField';
import { useRequestResetCode } from '../../hooks/useAuth';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { forgotPasswordSchema } from '../../validation/auth';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(forgotPasswordSchema, route.params);
  const requestCode = useRequestResetCode();
  useDiscardGuard(form.formState.isDirty);

  function openCodeForm(values: { email: string }): void {
    // A submitted email is no longer an unsaved change.
    form.reset(values);
    navigation.navigate('ResetPassword', values);
  }

  const sendCode = form.handleSubmit((values) =>
    requestCode.mutate(values, { onSuccess: () => openCodeForm(values) }),
  );

  return (
    <Screen>
      <ScrollBody hero={<GradientHeader isHero hasBackButton title={t('auth.forgotPassword')} />}>
        <Card>
          <AppText color="textSecondary">{t('auth.forgotIntroduction')}</AppText>
          <FormTextField
            form={form}
            name="email"
            kind="email"
            icon="mail-outline"
            label={t('auth.email')}
            returnKeyType="send"
            onSubmitEditing={() => void sendCode()}
          />
        </Card>
        <Button
          variant="text"
          label={t('auth.haveCode')}
          onPress={form.handleSubmit(openCodeForm)}
        />
      </ScrollBody>
      <SubmitFooter label={t('auth.sendCode')} mutation={requestCode} onPress={sendCode} />
    </Screen>
  );
}
