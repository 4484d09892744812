import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmailSuggestion } from '../../components/EmailSuggestion';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SubmitButton } from '../../components/layout/SubmitFooter';
import { NewPasswordField } from '../../components/NewPasswordField';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { FormTextField } from '../../components/ui/TextField';
import { useRegister } from '../../hooks/useAuth';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/types';
import { registerSchema, ROLES } from '../../validation/auth';
import { PrivacySummary } from './PrivacySummary';

const ROLE_ICONS = { user: 'person-outline', advocate: 'briefcase-outline' } as const;

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(registerSchema, {
    name: '',
    email: route.params?.email ?? '',
    password: '',
    role: 'user',
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const register = useRegister();
  useDiscardGuard(form.formState.isDirty);

  function submitForm(): Promise<void> {
    // An invalid field above the viewport scrolls into view only if it gains focus anew.
    Keyboard.dismiss();
    return form.handleSubmit((values) =>
      register.mutate(values, { onError: (error) => showFieldErrors(form, error) }),
    )();
  }

  return (
    <Screen>
      <ScrollBody
        hero={
          <GradientHeader
            isHero
            hasBackButton
            title={t('auth.createAccount')}
            subtitle={t('auth.registerSubtitle')}
          />
        }
      >
        <Card>
          <SectionTitle title={t('auth.roleQuestion')} />
          <SegmentedControl
            label={t('auth.roleQuestion')}
            options={ROLES.map((id) => ({
              id,
              label: t(`auth.roles.${id}`),
              icon: ROLE_ICONS[id],
            }))}
            value={role.value}
            onChange={role.onChange}
          />
          <AppText variant="caption" color="textSecondary">
            {t(`auth.roleHints.${role.value}`)}
          </AppText>
          <FormTextField
            form={form}
            name="name"
            nextField="email"
            kind="name"
            icon="person-outline"
            label={t('auth.name')}
          />
          <FormTextField
            form={form}
            name="email"
            nextField="password"
            kind="email"
            icon="mail-outline"
            label={t('auth.email')}
          />
          <EmailSuggestion form={form} name="email" />
          <NewPasswordField form={form} name="password" label={t('auth.password')} />
        </Card>
        <PrivacySummary />
        {/* The button gives consent, so it follows the notice and is not in a fixed footer. */}
        <SubmitButton
          form={form}
          label={t('auth.createAccount')}
          mutation={register}
          onPress={submitForm}
        />
      </ScrollBody>
    </Screen>
  );
}
