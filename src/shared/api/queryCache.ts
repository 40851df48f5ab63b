import type {QueryClient, QueryKey} from '@tanstack/react-query';

/**
 * Writes what the server has just confirmed into the cache. A fetch under way
 * may predate it, so that one is dropped and made again.
 */
export async function overwriteQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (cached: Data | undefined) => Data | undefined,
): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  const owesFetch =
    state && (state.fetchStatus !== 'idle' || state.status === 'error');
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData<Data>(queryKey, update);
  if (owesFetch) {
    queryClient.invalidateQueries({queryKey});
  }
}

/** Unlike plain invalidation, this also restarts a first fetch, which may predate the news. */
export async function refetchQuery(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
}
