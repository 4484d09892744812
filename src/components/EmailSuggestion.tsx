import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestEmail } from '../utils/suggestEmail';
import { Button } from './ui/Button';

interface EmailSuggestionProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Offers to correct a mistyped domain, to which no password reset could be delivered. */
export function EmailSuggestion<Values extends FieldValues>({
  form,
  name,
}: EmailSuggestionProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const email = suggestEmail(field.value);
  if (!email) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      label={t('auth.emailSuggestion', { email })}
      onPress={() => field.onChange(email)}
    />
  );
}
