import { MutationCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../utils/time';
import { isConnectionError } from '../api/RequestError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isMemoryOnly?: boolean };
    mutationMeta: { skipsInvalidation?: boolean };
  }
}

const STALE_TIME_MS = 2000;

/** Options for a query that is not worth keeping offline, such as a search. */
export const MEMORY_ONLY_QUERY = { meta: { isMemoryOnly: true }, gcTime: MINUTE_MS };

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always` makes a request fail offline instead of pausing. Persistence expires old queries.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    // Any write can change any list, and a refusal shows that the screen was stale. Only the
    // queries in use are refetched.
    onSettled(_data, error, _variables, _context, mutation) {
      if (!mutation.meta?.skipsInvalidation && !isConnectionError(error)) {
        void queryClient.invalidateQueries();
      }
    },
  }),
});
