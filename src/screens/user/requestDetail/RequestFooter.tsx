import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { ClosedContactFooter } from '../../../components/requests/ClosedContactFooter';
import { Button } from '../../../components/ui/Button';
import { cacheRequest, useNextRequest, type ContactRequest } from '../../../hooks/useRequests';
import { ContactFooter } from './ContactFooter';
import { DecisionFooter } from './DecisionFooter';
import { UnopenedFooter } from './UnopenedFooter';

function NextRequestButton({ nextRequest }: { nextRequest: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openNextRequest(): void {
    cacheRequest(nextRequest);
    navigation.dispatch(StackActions.replace('RequestDetail', { requestId: nextRequest.id }));
  }

  return (
    <Button
      variant="tonal"
      icon="arrow-forward"
      label={t('requests.detail.nextRequest')}
      onPress={openNextRequest}
    />
  );
}

/** Shows the actions that the request's state allows the caller. */
export function RequestFooter({ request }: { request: ContactRequest }): ReactElement | null {
  const { status } = request;
  const nextRequest = useNextRequest(request);
  const nextButton = nextRequest && <NextRequestButton nextRequest={nextRequest} />;

  if (request.callerSide === 'advocate' && !request.decidedAt)
    return <DecisionFooter request={request} />;
  if (request.contactState !== 'open')
    return <ClosedContactFooter request={request}>{nextButton}</ClosedContactFooter>;
  if (status === 'accepted') return <ContactFooter request={request}>{nextButton}</ContactFooter>;
  if (status === 'sent' || (status === 'withdrawn' && request.advocate.listing))
    return <UnopenedFooter request={request} />;
  return nextButton ? <Footer>{nextButton}</Footer> : null;
}
