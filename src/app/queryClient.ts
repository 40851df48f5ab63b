import {QueryClient} from '@tanstack/react-query';

const RETRY_MS = 10_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The last known data is what the driver works from without a network.
        gcTime: Infinity,
        // A failure shows at once, and the query then keeps trying behind the message.
        retry: false,
        refetchInterval: query => query.state.status === 'error' && RETRY_MS,
      },
      // By default a mutation waits for the network and fires later, which an accept must never do.
      mutations: {networkMode: 'always', gcTime: 1000},
    },
  });
}
