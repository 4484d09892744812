import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../services/api/client';
import type { ResponseOf } from '../services/api/types';
import { useAccount } from './useAuth';
import { usePolling } from './usePolling';

const POLL_INTERVAL_MS = 60_000;

/** Stays idle for an account that is not an editor's. */
export function useEditorSummary(): UseQueryResult<ResponseOf<'GET /editor/summary'>> {
  const { enabled: isFocused, refetchInterval } = usePolling(POLL_INTERVAL_MS);
  const isEditor = useAccount()?.isEditor ?? false;
  return useQuery({
    queryKey: ['editorSummary'],
    queryFn: ({ signal }) => callApi('GET /editor/summary', { signal }),
    enabled: isEditor && isFocused,
    refetchInterval,
  });
}

/** Returns the number of items that wait in the editors' queues. */
export function useQueuedItemCount(): number {
  const { data } = useEditorSummary();
  return data ? data.pendingProfiles + data.openReports + data.openDeletions : 0;
}
