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
import { showSuccess } from '../../../stores/feedbackStore';
import { reasonSchema } from '../../../validation/profile';
import { ReasonSheet } from './ReasonSheet';

interface DecisionFooterProps {
  review: ProfileReview;
  onDecided: () => void;
}

/** Approve or Reject for a pending profile, and Revoke for a verified one. */
export function DecisionFooter({ review, onDecided }: DecisionFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useDecideProfile(review);
  const reasonForm = useValidatedForm(reasonSchema, { reason: '' });
  const { allowLeave } = useDiscardGuard(reasonForm.formState.isDirty);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canApprove = review.status === 'pending';
  const canRefuse = canApprove || review.status === 'verified';
  const refusal = canApprove ? 'reject' : 'revoke';
  if (!canRefuse && !error) return null;

  function openReasonSheet(): void {
    reset();
    setIsSheetOpen(true);
  }

  function sendDecision(decision: Decision, successText: string): void {
    mutate(decision, {
      onSuccess: () => {
        setIsSheetOpen(false);
        showSuccess(successText);
        allowLeave();
        onDecided();
      },
    });
  }

  return (
    <Footer>
      {!isSheetOpen && <ErrorNotice error={error} />}
      <Row wrap>
        {canRefuse && (
          <Button
            fill
            needsConnection
            variant="dangerTonal"
            label={t(`verification.${refusal}.action`)}
            disabled={isPending}
            onPress={openReasonSheet}
          />
        )}
        {canApprove && (
          <Button
            fill
            needsConnection
            icon="shield-checkmark-outline"
            label={t('verification.approve')}
            isLoading={isPending}
            onPress={() =>
              sendDecision(
                { action: 'approve' },
                t('verification.approved', { name: review.displayName }),
              )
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
            sendDecision({ action: refusal, reason }, t(`verification.${refusal}.done`))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Footer>
  );
}
