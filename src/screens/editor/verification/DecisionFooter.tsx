import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useDecideProfile,
  type Decision,
  type ProfileReview,
} from '../../../hooks/useVerification';
import { navigationRef } from '../../../navigation/actions';
import { askConfirmation, showError, showSuccess } from '../../../stores/feedbackStore';
import { reasonSchema } from '../../../validation/profile';
import { ApproveButton } from './ApproveButton';
import { blocksApproval } from './DuplicateNotices';
import { ReasonSheet } from './ReasonSheet';

interface DecisionFooterProps {
  review: ProfileReview;
  onDecided: () => void;
}

/** Approve or Reject if pending, Revoke if verified, and Return to queue if rejected. */
export function DecisionFooter({ review, onDecided }: DecisionFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutate, mutateAsync, reset, isPending, error } = useDecideProfile(review);
  const reasonForm = useValidatedForm(reasonSchema, { reason: '' });
  const { allowLeave } = useDiscardGuard(reasonForm.formState.isDirty);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { accountId, displayName: name, status } = review;
  const isNumberTaken = review.duplicates.some((duplicate) => blocksApproval(duplicate, review));
  const refusal = status === 'verified' ? 'revoke' : 'reject';
  if (status === 'draft') return null;

  function openReasonSheet(): void {
    reset();
    setIsSheetOpen(true);
  }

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
        setIsSheetOpen(false);
        showSuccess(successText, decision.action === 'revoke' ? undefined : undoAction);
        allowLeave();
        onDecided();
      },
    });
  }

  async function confirmReopening(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('verification.reopen.title'),
      message: t('verification.reopen.message'),
      confirmLabel: t('verification.reopen.confirm'),
    });
    if (!isConfirmed) return;
    mutate(
      { action: 'reopen', status: 'rejected' },
      { onSuccess: () => showSuccess(t('verification.reopen.done', { name })) },
    );
  }

  return (
    <Footer>
      {!isSheetOpen && <ErrorNotice error={error} />}
      <Row wrap>
        {status === 'rejected' ? (
          <Button
            fill
            needsConnection
            variant="tonal"
            icon="arrow-undo-outline"
            label={t('verification.reopen.action')}
            isLoading={isPending}
            onPress={confirmReopening}
          />
        ) : (
          <Button
            fill
            needsConnection
            variant="dangerTonal"
            label={t(`verification.${refusal}.action`)}
            disabled={isPending}
            onPress={openReasonSheet}
          />
        )}
        {status === 'pending' && !isNumberTaken && (
          <ApproveButton
            key={review.revision}
            isLoading={isPending}
            onPress={() =>
              sendDecision({ action: 'approve' }, t('verification.approved', { name }))
            }
          />
        )}
      </Row>
      {isSheetOpen && (
        <ReasonSheet
          action={refusal}
          form={reasonForm}
          isSending={isPending}
          error={error}
          onConfirm={(reason) =>
            sendDecision({ action: refusal, reason }, t(`verification.${refusal}.done`, { name }))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Footer>
  );
}
