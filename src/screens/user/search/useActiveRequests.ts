import type { InfiniteData } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { listPageItems } from '../../../hooks/usePagedQuery';
import type { ContactRequest } from '../../../hooks/useRequests';
import { queryClient, subscribeToCache } from '../../../services/api/queryClient';
import type { ResponseOf } from '../../../services/api/types';
import { OWN_REQUESTS_KEY } from '../../../services/requests/queryKeys';
import { isActive } from '../../../utils/requestState';

/** Returns the active requests in the phone's copy of My requests. It fetches nothing. */
export function useActiveRequests(): ContactRequest[] {
  const list = useSyncExternalStore(subscribeToCache, () =>
    queryClient.getQueryData<InfiniteData<ResponseOf<'GET /requests/mine'>>>(OWN_REQUESTS_KEY),
  );
  return listPageItems(list).filter(isActive);
}
