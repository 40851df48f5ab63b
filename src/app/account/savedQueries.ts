import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import {driverSchema, jobSchema} from '@waybill/contract';
import {z} from 'zod';
import {DRIVER_KEY} from '@/entities/driver/model/driverQuery';
import {ACTIVE_JOBS_KEY} from '@/entities/job/model/activeJobs';
import {datedEarningsSchema, EARNINGS_KEY} from '@/entities/job/model/earnings';
import {HISTORY_KEY, historySchema} from '@/entities/job/model/history';
import {ignore} from '@/shared/lib/ignore';
import type {KeyValueStorage} from '@/shared/services';

export const CACHE_KEY = 'cache';

/** The queries that are kept on the phone, and the shape that each must still have when read back. */
const SCHEMAS = new Map<unknown, z.ZodType>([
  [DRIVER_KEY[0], driverSchema.nullable()],
  [ACTIVE_JOBS_KEY[0], z.array(jobSchema)],
  [HISTORY_KEY[0], historySchema],
  [EARNINGS_KEY[0], datedEarningsSchema],
]);

function isKept({queryKey}: {queryKey: QueryKey}): boolean {
  return SCHEMAS.has(queryKey[0]);
}

function createPersister(storage: KeyValueStorage): Persister {
  return {
    persistClient: client => storage.set(CACHE_KEY, JSON.stringify(client)),
    removeClient: () => storage.removeMany([CACHE_KEY]),
    async restoreClient() {
      const json = await storage.get(CACHE_KEY);
      if (!json) {
        return undefined;
      }
      const client: PersistedClient = JSON.parse(json);
      client.clientState.queries = client.clientState.queries.filter(
        ({queryKey, state}) =>
          SCHEMAS.get(queryKey[0])?.safeParse(state.data).success,
      );
      return client;
    },
  };
}

/** Restores the kept queries, and saves them on every change. The result waits for the latest save. */
export async function keepQueriesSaved(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<() => Promise<void>> {
  const persister = createPersister(storage);
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
  }).catch(ignore);

  const save = () =>
    persistQueryClientSave({
      queryClient,
      persister,
      // The default drops a query whose last fetch failed, which is just when its data is needed.
      dehydrateOptions: {
        shouldDehydrateQuery: query =>
          isKept(query) && query.state.data !== undefined,
      },
    }).catch(ignore);

  let lastSave: Promise<void> = Promise.resolve();
  queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isKept(event.query)
    ) {
      lastSave = lastSave.then(save);
    }
  });
  return () => lastSave;
}
