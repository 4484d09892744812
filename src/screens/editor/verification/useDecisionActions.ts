import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  isConflict,
  useDecideProfile,
  type Decision,
  type ProfileReview,
} from '../../../hooks/useVerification';
import { navigationRef } from '../../../navigation/actions';
import {
  askConfirmation,
  dismissSnackbar,
  showError,
  showSuccess,
} from '../../../stores/feedbackStore';

interface DecisionCallbacks {
  onDecided: () => void;
  onConflict: () => void;
}

interface DecisionActions {
  isPending: boolean;
  error: Error | null;
  clearError: () => void;
  sendDecision: (decision: Decision, successText: string) => void;
  confirmReopening: (decidedStatus: 'verified' | 'rejected') => Promise<void>;
}

/** Sends and undoes decisions on `review`, with their snackbars and confirmation. */
export function useDecisionActions(
  review: ProfileReview,
  { onDecided, onConflict }: DecisionCallbacks,
): DecisionActions {
  const { t } = useTranslation();
  const { mutate, mutateAsync, reset, isPending, error } = useDecideProfile(review);
  const { accountId, displayName: name } = review;

  /** Runs after this screen has closed, when `mutate` would no longer call its callbacks. */
  async function undoDecision({ action }: Decision): Promise<void> {
    await mutateAsync({ action: 'reopen', status: action === 'approve' ? 'verified' : 'rejected' });
    showSuccess(t('verification.reopen.done', { name }));
    navigationRef.dispatch(StackActions.push('ProfileReview', { accountId }));
  }

  function sendDecision(decision: Decision, successText: string): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: (): void => void undoDecision(decision).catch(showError),
    };
    mutate(decision, {
      onSuccess: () => {
        showSuccess(successText, decision.action === 'revoke' ? undefined : undoAction);
        onDecided();
      },
      onError: (failure) => {
        // The previous applicant's snackbar would read as this decision's success.
        dismissSnackbar();
        if (isConflict(failure)) onConflict();
      },
    });
  }

  async function confirmReopening(decidedStatus: 'verified' | 'rejected'): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('verification.reopen.title'),
      message: t('verification.reopen.message'),
      confirmLabel: t('verification.reopen.action'),
    });
    if (!isConfirmed) return;
    mutate(
      { action: 'reopen', status: decidedStatus },
      { onSuccess: () => showSuccess(t('verification.reopen.done', { name })) },
    );
  }

  return { isPending, error, clearError: reset, sendDecision, confirmReopening };
}
