import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExclusiveMutation } from '../../../hooks/useExclusiveMutation';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useSaveProfile, useSubmitProfile, type Profile } from '../../../hooks/useOwnProfile';
import { showFieldErrors, useValidatedForm } from '../../../hooks/useValidatedForm';
import { askConfirmation, showSuccess } from '../../../stores/feedbackStore';
import {
  convertProfileToValues,
  convertValuesToChanges,
  needsNewVerification,
  profileSchema,
  type ProfileValues,
} from '../../../validation/profile';

type Intent = 'save' | 'submit';

interface ProfileFormOptions {
  onSubmitted: () => void;
  /** Receives the names of the fields that the form or the server refused. */
  onInvalid: (fieldNames: string[]) => void;
}

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  pendingIntent: Intent | undefined;
  error: Error | null;
  sendForm: (intent: Intent) => Promise<void>;
}

export function useProfileForm(
  profile: Profile,
  { onSubmitted, onInvalid }: ProfileFormOptions,
): ProfileForm {
  const { t } = useTranslation();
  const form = useValidatedForm(profileSchema, convertProfileToValues(profile));
  const { allowLeave } = useFormDraft(form, 'profile', { storesOnlyChanges: true });
  const { mutateAsync: saveProfile } = useSaveProfile();
  const { mutateAsync: submitProfile, error: submissionError } = useSubmitProfile();

  async function saveValues(values: ProfileValues): Promise<Profile> {
    const typedValues = form.getValues();
    const saved = await saveProfile(convertValuesToChanges(values));
    // Text that was typed while the request was in flight stays, and counts as unsaved.
    form.reset(typedValues, { keepValues: true, keepIsSubmitted: true });
    return saved;
  }

  async function confirmYears({ conflictingYear, enrolmentYear }: Profile): Promise<boolean> {
    if (conflictingYear === null || enrolmentYear === null) return true;
    return askConfirmation({
      title: t('verification.yearConflictTitle'),
      message: t('verification.yearConflict', { numberYear: conflictingYear, enrolmentYear }),
      confirmLabel: t('profile.submitAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  /** Saves first, so that a refused submission still keeps the draft. */
  async function writeProfile({
    values,
    intent,
  }: {
    values: ProfileValues;
    intent: Intent;
  }): Promise<void> {
    const saved = await saveValues(values);
    if (intent === 'save')
      return showSuccess(
        t(saved.status === 'draft' ? 'profile.draftSaved' : 'profile.changesSaved'),
      );
    if (!(await confirmYears(saved))) return onInvalid(['enrolmentYear']);

    await submitProfile();
    showSuccess(t('profile.submitted'));
    allowLeave();
    onSubmitted();
  }

  const write = useExclusiveMutation({
    mutationFn: writeProfile,
    onError: (error) => onInvalid(showFieldErrors(form, error, { shouldFocus: false })),
  });

  async function confirmAndWrite(values: ProfileValues, intent: Intent): Promise<void> {
    const isConfirmed =
      !needsNewVerification(profile, values) ||
      (await askConfirmation({
        title: t('profile.identityTitle'),
        message: t('profile.identityMessage'),
        confirmLabel: t('profile.identityConfirm'),
      }));
    if (isConfirmed) write.mutate({ values, intent });
  }

  function sendForm(intent: Intent): Promise<void> {
    return form.handleSubmit(
      (values) => confirmAndWrite(values, intent),
      (errors) => onInvalid(Object.keys(errors)),
    )();
  }

  // A refused submission says that the draft is saved, which a later edit makes false.
  const isErrorStale = write.error === submissionError && form.formState.isDirty;

  return {
    form,
    sendForm,
    error: isErrorStale ? null : write.error,
    pendingIntent: write.isPending ? write.variables.intent : undefined,
  };
}
