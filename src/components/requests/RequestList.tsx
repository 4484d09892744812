import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedRequests } from '../../hooks/useCachedRequests';
import { usePrefetchUnreadMessages, useRetryableCount } from '../../hooks/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listPageItems, type PagedQuery } from '../../hooks/usePagedQuery';
import type { RequestPage } from '../../hooks/useRequestLists';
import type { RequestPredicate } from '../../services/requests/listRules';
import { Notice } from '../ui/Notice';
import { PagedRows } from '../ui/PagedList';
import { Column } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';
import { RequestCard } from './RequestCard';
import { SendUnsentRow } from './SendUnsentRow';

interface RequestListProps {
  query: PagedQuery<RequestPage>;
  /** Selects the cached requests that replace the rows of `query` while offline. */
  isListed: RequestPredicate;
  emptyState: ReactElement;
  header?: ReactNode;
}

export function RequestList({
  query,
  isListed,
  emptyState,
  header,
}: RequestListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isPlaceholderData, hasNextPage } = query;
  const loadedRequests = useMemo(() => listPageItems(data), [data]);
  const cachedRequests = useCachedRequests();
  const retryableCount = useRetryableCount();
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
      ListHeaderComponent={
        header || retryableCount > 0 ? (
          <Column gap="md">
            <SendUnsentRow count={retryableCount} />
            {header}
          </Column>
        ) : null
      }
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
