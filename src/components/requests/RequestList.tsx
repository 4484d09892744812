import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedRequests } from '../../hooks/useCachedRequests';
import { usePrefetchUnreadMessages } from '../../hooks/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listPageItems, type PagedQuery } from '../../hooks/usePagedQuery';
import type { RequestPage } from '../../hooks/useRequestLists';
import type { RequestPredicate } from '../../services/requests/listRules';
import { Notice } from '../ui/Notice';
import { PagedRows } from '../ui/PagedList';
import { StateCard } from '../ui/StateCard';
import { RequestCard } from './RequestCard';

interface RequestListProps {
  query: PagedQuery<RequestPage>;
  /** Selects the cached requests that replace the rows of `query` while offline. */
  isListed: RequestPredicate;
  emptyState: ReactElement;
}

export function RequestList({ query, isListed, emptyState }: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isPlaceholderData, hasNextPage } = query;
  const loadedRequests = useMemo(() => listPageItems(data), [data]);
  const cachedRequests = useCachedRequests();
  usePrefetchUnreadMessages(loadedRequests);

  const requests = isOnline ? loadedRequests : cachedRequests.filter(isListed);
  const isComplete = data !== undefined && !isPlaceholderData && !hasNextPage;
  const offlineProps = {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    message: t('conversation.offlineList.hint'),
  } as const;

  return (
    <PagedRows
      query={query}
      data={requests}
      renderItem={({ item }) => <RequestCard request={item} />}
      emptyState={emptyState}
      {...(!isOnline &&
        !isComplete && {
          ListEmptyComponent: (
            <StateCard {...offlineProps} title={t('conversation.offlineList.noneStored')} />
          ),
          ListFooterComponent:
            requests.length > 0 ? (
              <Notice {...offlineProps} title={t('conversation.offlineList.onlyStored')} />
            ) : null,
        })}
    />
  );
}
