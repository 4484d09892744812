import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { readDraft, saveDraft } from '../stores/draftStore';
import { dismissSnackbar, showSuccess, useFeedbackStore } from '../stores/feedbackStore';
import { pickChangedValues } from '../utils/pickChangedValues';
import { useDiscardGuard } from './useDiscardGuard';
import { useIdempotentCall, type IdempotentCall } from './useIdempotentCall';

export interface FormDraft<Values, Params = unknown> {
  values: Partial<Values>;
  /** An attempt to send the draft may have reached the server before a timeout or a kill. */
  idempotencyKey: string;
  routeParams?: Params;
}

interface DraftOptions<Values> {
  /** For a form without a revision check, whose other fields may be saved elsewhere meanwhile. */
  storesOnlyChanges?: boolean;
  /** Selects the stored values to restore. By default all are restored. */
  pickRestoredValues?: (values: Partial<Values>) => Partial<Values>;
  /** Stored with the values, for a list that reopens the form. They must be JSON. */
  routeParams?: object;
}

interface DraftControls {
  allowLeave: () => void;
  /** Sends the draft's idempotency key. Success deletes the draft, even if the screen has closed. */
  callIdempotently: IdempotentCall;
}

function dismissDraftMessage(): void {
  const text = useFeedbackStore.getState().snackbar?.text;
  if (text === t('common.draftRestored') || text === t('common.draftDiscarded')) dismissSnackbar();
}

/**
 * A discard guard that also keeps the form's unsaved values on the phone under `key`, and restores
 * them when the form next opens. The values must be JSON. After a save, call `allowLeave` first.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  key: string,
  { storesOnlyChanges = false, pickRestoredValues, routeParams }: DraftOptions<Values> = {},
): DraftControls {
  const { reset, subscribe, getValues } = form;
  const deleteDraft = (): void => void saveDraft(key, undefined);
  const guard = useDiscardGuard(form.formState.isDirty, deleteDraft);
  const { callIdempotently, idempotencyKeyRef } = useIdempotentCall();
  const createDraft = useEffectEvent((values: FieldValues) => ({
    values,
    idempotencyKey: idempotencyKeyRef.current,
    routeParams,
  }));

  useEffect(() => {
    void readDraft<FormDraft<Values>>(key).then((draft) => {
      if (!draft) return;
      idempotencyKeyRef.current = draft.idempotencyKey;
      const savedValues = getValues();
      const restoredValues = pickRestoredValues?.(draft.values) ?? draft.values;
      const changedValues = pickChangedValues(restoredValues, savedValues);
      if (Object.keys(changedValues).length === 0) return saveDraft(key, undefined);
      reset({ ...savedValues, ...changedValues }, { keepDefaultValues: true });
      function discardDraft(): void {
        const draftValues = getValues();
        reset(savedValues);
        showSuccess(t('common.draftDiscarded'), {
          label: t('common.undo'),
          onPress: () => reset(draftValues, { keepDefaultValues: true }),
        });
      }
      showSuccess(t('common.draftRestored'), {
        label: t('common.discard'),
        onPress: discardDraft,
      });
    });
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, defaultValues, isDirty }) => {
        // The form mutates its values in place, so the store gets a copy.
        const draftValues = storesOnlyChanges
          ? pickChangedValues(values, defaultValues)
          : { ...values };
        void saveDraft(key, isDirty ? createDraft(draftValues) : undefined);
      },
    });
  }, [key, storesOnlyChanges, pickRestoredValues, reset, subscribe, getValues, idempotencyKeyRef]);

  // After a submit the message would cover the footer's error, and after unmount its action is dead.
  const { isSubmitting, submitCount } = form.formState;
  useEffect(() => dismissDraftMessage, [isSubmitting, submitCount]);

  const callAndDeleteDraft: IdempotentCall = async (sendAttempt) => {
    const result = await callIdempotently(sendAttempt);
    deleteDraft();
    return result;
  };

  function allowLeave(): void {
    dismissDraftMessage();
    reset(getValues());
    guard.allowLeave();
  }

  return { allowLeave, callIdempotently: callAndDeleteDraft };
}
