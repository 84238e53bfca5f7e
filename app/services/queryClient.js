import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are always tried, since the phone's idea of being offline can be wrong. A failure shows Retry at once.
    queries: { networkMode: 'always', retry: false, staleTime: 5_000 },
    mutations: { networkMode: 'always' },
  },
});
