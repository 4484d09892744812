import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { PresetChips } from '../../../components/ui/PresetChips';
import { Sheet } from '../../../components/ui/Sheet';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_REASON_LENGTH } from '../../../constants/profile';
import { getLanguage } from '../../../i18n';
import type { Language } from '../../../stores/preferenceStore';

const COMMON_REASONS = {
  reject: ['notFound', 'name', 'years', 'councils', 'claims', 'duplicate', 'certificate'],
  revoke: ['misconduct', 'notFound', 'suspension'],
} as const;

interface ReasonSheetProps {
  action: 'reject' | 'revoke';
  /** The language of the presets' texts. Their labels stay in the editor's. */
  advocateLanguage: Language;
  /** Owned by the caller, so that closing the sheet keeps the typed reason. */
  form: UseFormReturn<{ reason: string }>;
  isSending: boolean;
  error: unknown;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

export function ReasonSheet({
  action,
  advocateLanguage,
  form,
  isSending,
  error,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const presets = COMMON_REASONS[action].map((id) => ({
    label: t(`verification.commonReasons.${id}.label`),
    text: t(`verification.commonReasons.${id}.text`, { lng: advocateLanguage }),
  }));

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        needsConnection
        variant="danger"
        label={t(`verification.${action}.confirm`)}
        isLoading={isSending}
        onPress={form.handleSubmit(({ reason }) => onConfirm(reason))}
      />
    </>
  );

  return (
    <Sheet title={t(`verification.${action}.action`)} footer={footer} onClose={onClose}>
      <FormTextField
        form={form}
        name="reason"
        multiline
        label={t('verification.reason')}
        hint={t(
          advocateLanguage === getLanguage()
            ? 'verification.reasonHint'
            : `verification.reasonLanguageHints.${advocateLanguage}`,
        )}
        characterLimit={MAX_REASON_LENGTH}
      />
      <PresetChips form={form} name="reason" presets={presets} />

      <AppText variant="caption" color="textSecondary">
        {t(`verification.${action}.explanation`)}
      </AppText>
    </Sheet>
  );
}
