import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read shows Retry after one timeout instead of after several.
    queries: { retry: false },
    // The default network mode would hold an offline write and send it later, unasked.
    mutations: { retry: false, networkMode: 'always' },
  },
});
