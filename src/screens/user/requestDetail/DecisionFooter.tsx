import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '../../../components/layout/Screen';
import { ClosedContactFooter } from '../../../components/requests/ClosedContactFooter';
import { SuspensionFooter } from '../../../components/SuspensionNotice';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { useAcceptRequest, type ContactRequest } from '../../../hooks/useRequests';
import { DeclineSheet } from './DeclineSheet';

export function DecisionFooter({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  const acceptance = useAcceptRequest(request.id);
  const [isDeclining, setIsDeclining] = useState(false);
  if (useIsSuspended()) return <SuspensionFooter />;

  const declineButton = (
    <Button
      fill
      needsConnection
      variant="tonal"
      label={t('requests.decline.action')}
      disabled={acceptance.isPending}
      onPress={() => setIsDeclining(true)}
    />
  );

  return (
    <>
      {request.contactState === 'open' ? (
        <Footer>
          <ErrorNotice error={acceptance.error} />
          <Row wrap>
            {declineButton}
            <Button
              fill
              needsConnection
              label={t('requests.detail.accept')}
              isLoading={acceptance.isPending}
              onPress={acceptance.mutate}
            />
          </Row>
        </Footer>
      ) : (
        <ClosedContactFooter request={request}>{declineButton}</ClosedContactFooter>
      )}
      {isDeclining && <DeclineSheet request={request} onClose={() => setIsDeclining(false)} />}
    </>
  );
}
