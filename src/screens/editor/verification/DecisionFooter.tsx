import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { type ProfileReview } from '../../../hooks/useVerification';
import { hasErrorCode, isNotFoundError } from '../../../services/api/ApiError';
import { reasonSchema } from '../../../validation/profile';
import { ApproveButton } from './ApproveButton';
import { blocksApproval } from './DuplicateNotices';
import { ReasonSheet } from './ReasonSheet';
import { useDecisionActions } from './useDecisionActions';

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
  const reasonForm = useValidatedForm(reasonSchema, { reason: '' });
  const [sheetAction, setSheetAction] = useState<'reject' | 'revoke' | null>(null);
  const { isPending, error, clearError, sendDecision, confirmReopening } = useDecisionActions(
    review,
    {
      onDecided: finishReview,
      // A retry in the sheet would apply to a profile or a status that the editor has not read.
      onConflict: () => setSheetAction(null),
    },
  );
  const { displayName: name, status } = review;
  const isNumberTaken = review.duplicates.some((duplicate) => blocksApproval(duplicate, review));
  const refusal = status === 'verified' ? 'revoke' : 'reject';
  const isDecided = status === 'verified' || status === 'rejected';
  const isStatusConflict = hasErrorCode(error, 'profile_not_pending');
  const conflictMessage =
    isDecided && (opensNext || isStatusConflict)
      ? t(`verification.alreadyDecided.${status}`)
      : undefined;
  const isUnavailable = isNotFoundError(error);
  const { allowLeave } = useDiscardGuard(
    reasonForm.formState.isDirty && !conflictMessage && !isUnavailable,
  );
  useAnnouncement(conflictMessage);
  if (status === 'draft') return null;

  function openReasonSheet(): void {
    clearError();
    setSheetAction(refusal);
  }

  function finishReview(): void {
    setSheetAction(null);
    allowLeave();
    onDone();
  }

  const doneLabel = t(
    opensNext && review.nextPendingId ? 'verification.nextApplicant' : 'common.done',
  );
  const doneButton = <Button label={doneLabel} onPress={onDone} />;
  if (isUnavailable) {
    return (
      <Footer>
        <ErrorNotice error={error} />
        {doneButton}
      </Footer>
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
      {conflictMessage && doneButton}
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
