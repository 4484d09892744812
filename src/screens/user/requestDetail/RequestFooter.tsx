import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { ClosedContactFooter } from '../../../components/requests/ClosedContactFooter';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { cacheRequest, type ContactRequest } from '../../../hooks/useRequests';
import { isUnanswered, needsAnswer } from '../../../utils/requestState';
import { ContactFooter } from './ContactFooter';
import { DecisionFooter } from './DecisionFooter';
import { SenderFooter } from './SenderFooter';

function NextRequestButton({ nextRequest }: { nextRequest: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openNextRequest(): void {
    cacheRequest(nextRequest);
    navigation.dispatch(StackActions.replace('RequestDetail', { requestId: nextRequest.id }));
  }

  return (
    <Button
      fill
      variant="tonal"
      icon="arrow-forward"
      label={t('requests.detail.nextRequest')}
      onPress={openNextRequest}
    />
  );
}

interface RequestFooterProps {
  request: ContactRequest;
  nextRequest?: ContactRequest;
}

/** Shows the actions that the request's state allows the caller. */
export function RequestFooter({ request, nextRequest }: RequestFooterProps): ReactElement | null {
  const { status } = request;
  const isAdvocate = request.callerSide === 'advocate';
  const nextButton =
    nextRequest && !needsAnswer(request) ? (
      <NextRequestButton nextRequest={nextRequest} />
    ) : undefined;

  if (isAdvocate && isUnanswered(request) && !nextButton)
    return <DecisionFooter request={request} />;
  if (request.contactState !== 'open')
    return <ClosedContactFooter request={request}>{nextButton}</ClosedContactFooter>;
  if (status === 'accepted') return <ContactFooter request={request}>{nextButton}</ContactFooter>;
  if (nextButton)
    return (
      <Footer>
        <Row>{nextButton}</Row>
      </Footer>
    );
  if (isAdvocate) return null;
  if (isUnanswered(request) || (status === 'withdrawn' && request.advocate.listing))
    return <SenderFooter request={request} />;
  return null;
}
