import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { ClosedContactFooter } from '../../../components/requests/ClosedContactFooter';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { useWithdrawRequest, type ContactRequest } from '../../../hooks/useRequests';
import { composeEmail, dialPhone } from '../../../services/openExternalUrl';
import { askConfirmation } from '../../../stores/feedbackStore';
import { DecisionFooter } from './DecisionFooter';

interface RequestFooterProps {
  request: ContactRequest;
}

function WithdrawFooter({ request }: RequestFooterProps): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useWithdrawRequest(request.id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('requests.withdraw.title'),
      message: t('requests.withdraw.message'),
      confirmLabel: t('requests.withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Footer>
      <Button
        needsConnection
        variant="tonal"
        icon="arrow-undo-outline"
        label={t('requests.withdraw.action')}
        isLoading={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </Footer>
  );
}

function ContactFooter({ request }: RequestFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, email } = request.requester;
  const isAdvocate = request.callerSide === 'advocate';
  return (
    <Footer>
      <Row wrap style={{ alignItems: 'stretch' }}>
        {isAdvocate && phone ? (
          <Button
            fill
            isCompact
            variant="tonal"
            icon="call-outline"
            label={t('requests.detail.call')}
            onPress={() => dialPhone(phone)}
          />
        ) : null}
        {isAdvocate && email ? (
          <Button
            fill
            isCompact
            variant="tonal"
            icon="mail-outline"
            label={t('requests.methods.email')}
            onPress={() => composeEmail(email)}
          />
        ) : null}
        <Button
          fill
          label={t('requests.detail.openConversation')}
          onPress={() =>
            navigation.navigate('Conversation', { requestId: request.id }, { pop: true })
          }
        />
      </Row>
    </Footer>
  );
}

/** Shows the actions that the request's state allows the caller. */
export function RequestFooter({ request }: RequestFooterProps): ReactElement | null {
  if (request.callerSide === 'advocate' && !request.decidedAt)
    return <DecisionFooter request={request} />;
  if (request.contactState !== 'open') return <ClosedContactFooter request={request} />;
  if (request.status === 'accepted') return <ContactFooter request={request} />;
  return request.status === 'sent' ? <WithdrawFooter request={request} /> : null;
}
