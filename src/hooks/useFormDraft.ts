import { t } from 'i18next';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { readDraft, saveDraft } from '../stores/draftStore';
import { dismissSnackbar, showSuccess, useFeedbackStore } from '../stores/feedbackStore';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * A discard guard that also keeps the form's unsaved values on the phone under `key`, and restores
 * them when the form next opens. The values must be JSON. After a save, call `allowLeave` first.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  key: string,
): { allowLeave: () => void } {
  const { reset, subscribe, getValues } = form;
  const deleteDraft = (): void => void saveDraft(key, undefined);
  const guard = useDiscardGuard(form.formState.isDirty, deleteDraft);

  useEffect(() => {
    void readDraft<Values>(key).then((draft) => {
      if (!draft) return;
      const savedValues = getValues();
      reset({ ...savedValues, ...draft }, { keepDefaultValues: true });
      showSuccess(t('common.draftRestored'), {
        label: t('common.discard'),
        onPress: () => reset(savedValues),
      });
    });
    return subscribe({
      formState: { values: true, isDirty: true },
      // The form mutates its values in place, so the store gets a copy.
      callback: ({ values, isDirty }) => void saveDraft(key, isDirty ? { ...values } : undefined),
    });
  }, [key, reset, subscribe, getValues]);

  function allowLeave(): void {
    if (useFeedbackStore.getState().snackbar?.text === t('common.draftRestored')) dismissSnackbar();
    reset(getValues());
    guard.allowLeave();
  }

  return { allowLeave };
}
