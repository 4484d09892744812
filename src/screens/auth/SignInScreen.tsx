import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { Column } from '../../components/ui/Stack';
import { FormTextField } from '../../components/ui/TextField';
import { useSignIn } from '../../hooks/useAuth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { signInSchema } from '../../validation/auth';
import { WelcomeHeader } from './WelcomeHeader';

/** The height of the link and the button under the password field. */
const ACTIONS_HEIGHT = 124;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const endReason = useSessionStore((session) => session.endReason);
  const form = useValidatedForm(signInSchema, { email: '', password: '' });
  const signIn = useSignIn();
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <Screen>
      <ScrollBody hero={<WelcomeHeader />} fieldClearance={ACTIONS_HEIGHT}>
        <Card>
          <AppText role="heading" variant="title">
            {t('auth.signIn')}
          </AppText>
          {endReason && endReason !== 'signedOut' && signIn.isIdle && (
            <Notice message={t(`auth.sessionEnded.${endReason}`)} />
          )}
          <ErrorNotice error={signIn.error} />
          <FormTextField
            form={form}
            name="email"
            nextField="password"
            kind="email"
            icon="mail-outline"
            label={t('auth.email')}
          />
          <Column gap="xs">
            <FormTextField
              form={form}
              name="password"
              kind="currentPassword"
              icon="lock-closed-outline"
              label={t('auth.password')}
              returnKeyType="go"
              onSubmitEditing={() => void submitForm()}
            />
            <Button
              variant="text"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
              style={{ alignSelf: 'flex-end' }}
            />
            <Button
              label={t('auth.signIn')}
              onPress={submitForm}
              isLoading={signIn.isPending}
              needsConnection
            />
          </Column>
          <Button
            variant="tonal"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('Register', { email: form.getValues('email') })}
          />
        </Card>
        <RowGroup>
          <ListRow
            icon="call"
            tone="warning"
            title={t('auth.helpTitle')}
            subtitle={t('auth.helpSubtitle')}
            onPress={() => navigation.navigate('HelpNow')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
