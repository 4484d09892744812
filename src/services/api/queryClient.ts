import { notifyManager, QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read shows Retry after one timeout instead of after several.
    queries: { retry: false },
    // The default network mode would pause an offline mutation and resume it on reconnection.
    mutations: { retry: false, networkMode: 'always' },
  },
});

/** The cache also emits events while components render, so `batchCalls` defers `onChange`. */
export function subscribeToCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}
