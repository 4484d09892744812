import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody, type ScrollBodyHandle } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { RequestTextCard } from '../../components/requests/RequestTextCard';
import {
  useMarkRequestRead,
  useNextRequest,
  useRequest,
  type ContactRequest,
} from '../../hooks/useRequests';
import type { ScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/ApiError';
import { CounterpartCard } from './requestDetail/CounterpartCard';
import { OtherAdvocatesCard } from './requestDetail/OtherAdvocatesCard';
import { RequestActions } from './requestDetail/RequestActions';
import { RequestFooter } from './requestDetail/RequestFooter';
import { StatusSummary } from './requestDetail/StatusSummary';

interface RequestDetailProps {
  request: ContactRequest;
  onRefresh: () => Promise<unknown>;
}

function RequestDetail({ request, onRefresh }: RequestDetailProps): ReactElement {
  const { t } = useTranslation();
  useMarkRequestRead(request);
  const nextRequest = useNextRequest(request);
  const needsAnotherAdvocate =
    request.callerSide === 'user' &&
    (request.status === 'declined' || request.contactState === 'unavailable');

  // A decision's result, such as the contact details, is at the top of the screen.
  const bodyRef = useRef<ScrollBodyHandle>(null);
  useEffect(() => {
    bodyRef.current?.scrollToOffset(0);
  }, [request.decidedAt]);

  return (
    <Screen>
      <TopBar title={t('requests.detail.title')} />
      <ScrollBody ref={bodyRef} onRefresh={onRefresh}>
        <CounterpartCard request={request} />
        <StatusSummary request={request} />
        {needsAnotherAdvocate && <OtherAdvocatesCard request={request} />}
        <RequestTextCard request={request} />
        <RequestActions request={request} hasNextRequest={nextRequest !== undefined} />
      </ScrollBody>
      <RequestFooter request={request} nextRequest={nextRequest} />
    </Screen>
  );
}

/** Shows a request to either party. */
export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useRequest(route.params.requestId);

  // A request that was withdrawn or erased after it was cached must not stay on screen.
  if (!query.data || isNotFoundError(query.error)) {
    return <PlaceholderScreen title={t('requests.detail.title')} query={query} skeletonCount={2} />;
  }
  return <RequestDetail key={query.data.id} request={query.data} onRefresh={query.refetch} />;
}
