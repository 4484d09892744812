import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  isConflict,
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
  /** The editor came from the pending list, and `onDone` opens the profile that follows. */
  opensNext: boolean;
  onDone: () => void;
}

/** Approve or Reject if pending, Revoke if verified, and Undo decision if verified or rejected. */
export function DecisionFooter({
  review,
  opensNext,
  onDone,
}: DecisionFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutate, mutateAsync, reset, isPending, error } = useDecideProfile(review);
  const reasonForm = useValidatedForm(reasonSchema, { reason: '' });
  const [sheetAction, setSheetAction] = useState<'reject' | 'revoke' | null>(null);
  const { accountId, displayName: name, status } = review;
  const isNumberTaken = review.duplicates.some((duplicate) => blocksApproval(duplicate, review));
  const refusal = status === 'verified' ? 'revoke' : 'reject';
  const isDecided = status === 'verified' || status === 'rejected';
  const isStatusConflict = isConflict(error) && error.code === 'profile_not_pending';
  const conflictMessage =
    isDecided && (opensNext || isStatusConflict)
      ? t(`verification.alreadyDecided.${status}`)
      : undefined;
  const { allowLeave } = useDiscardGuard(reasonForm.formState.isDirty && !conflictMessage);
  useAnnouncement(conflictMessage);
  if (status === 'draft') return null;

  function openReasonSheet(): void {
    reset();
    setSheetAction(refusal);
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
        setSheetAction(null);
        showSuccess(successText, decision.action === 'revoke' ? undefined : undoAction);
        allowLeave();
        onDone();
      },
      // A retry in the sheet would apply to a profile or a status that the editor has not read.
      onError: (failure) => {
        if (isConflict(failure)) setSheetAction(null);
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

  return (
    <Footer>
      {conflictMessage && <Notice tone="info" message={conflictMessage} />}
      {!sheetAction && !(isDecided && isStatusConflict) && <ErrorNotice error={error} />}
      <Row wrap>
        {isDecided && (
          <Button
            fill
            needsConnection
            variant="tonal"
            label={t('verification.reopen.action')}
            isLoading={isPending && !sheetAction}
            onPress={() => confirmReopening(status)}
          />
        )}
        {status !== 'rejected' && (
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
      {conflictMessage && (
        <Button
          label={t(
            opensNext && review.nextPendingId ? 'verification.nextApplicant' : 'common.done',
          )}
          onPress={onDone}
        />
      )}
      {sheetAction && (
        <ReasonSheet
          action={sheetAction}
          advocateLanguage={review.accountLanguage}
          form={reasonForm}
          isSending={isPending}
          error={error}
          onConfirm={(reason) =>
            sendDecision(
              { action: sheetAction, reason },
              t(`verification.${sheetAction}.done`, { name }),
            )
          }
          onClose={() => setSheetAction(null)}
        />
      )}
    </Footer>
  );
}
