import type { ReactElement } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../constants/limits';
import { FormTextField } from './ui/TextField';

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  label: string;
  /** Called by the keyboard's return key. Without it, that key closes the keyboard. */
  onSubmit?: () => Promise<void>;
}

export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...props
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      kind="newPassword"
      icon="lock-closed-outline"
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={() => void onSubmit?.()}
    />
  );
}
