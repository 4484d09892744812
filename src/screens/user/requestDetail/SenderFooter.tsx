import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { SuspensionLink } from '../../../components/SuspensionNotice';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { useWithdrawRequest, type ContactRequest } from '../../../hooks/useRequests';
import { askConfirmation } from '../../../stores/feedbackStore';
import { isUnanswered } from '../../../utils/requestState';
import { toRequestValues } from '../../../validation/requests';

/** The sender's actions on a request that is unanswered or withdrawn. */
export function SenderFooter({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const navigation = useNavigation();
  const withdrawal = useWithdrawRequest(request.id);
  const canWithdraw = isUnanswered(request);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.withdraw.title'),
      message: t('requests.withdraw.message'),
      confirmLabel: t('requests.withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  function openForm(): void {
    navigation.navigate('ContactRequest', {
      advocateId: request.advocateId,
      practiceArea: request.practiceArea ?? undefined,
      replacedRequest: { id: request.id, values: toRequestValues(request) },
    });
  }

  return (
    <Footer>
      {isSuspended && <SuspensionLink />}
      <Row wrap>
        {canWithdraw && (
          <Button
            fill
            needsConnection
            variant="tonal"
            label={t('requests.withdraw.confirm')}
            accessibilityLabel={t('requests.withdraw.action')}
            isLoading={withdrawal.isPending}
            onPress={confirmWithdrawal}
          />
        )}
        {request.advocate.listing && (
          <Button
            fill
            needsConnection
            variant={canWithdraw ? 'tonal' : 'primary'}
            label={t(canWithdraw ? 'requests.resend.sent' : 'requests.resend.withdrawn')}
            disabled={isSuspended}
            onPress={openForm}
          />
        )}
      </Row>
    </Footer>
  );
}
