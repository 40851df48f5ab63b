import {parseJson} from '@waybill/contract';
import type {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import {ignore} from '@/shared/lib/ignore';
import type {KeyValueStorage} from '@/shared/services';

/** A piece of client state. Each signed-in driver gets a store of their own for it. */
export interface StateSlice<State> {
  initial: State;
  /** Keeps the state across restarts. */
  saved?: {key: string; schema: z.ZodType<State>};
}

export type StoreOf = <State extends object>(
  slice: StateSlice<State>,
) => StoreApi<State>;

/** Reads all saved state up front, so that no screen ever renders without it. */
export async function loadStores(storage: KeyValueStorage): Promise<StoreOf> {
  const savedJson = new Map<string, string | null | undefined>();
  for (const key of await storage.keys()) {
    savedJson.set(key, await storage.get(key).catch(ignore));
  }

  function create<State extends object>({
    initial,
    saved,
  }: StateSlice<State>): StoreApi<State> {
    if (!saved) {
      return createStore(() => initial);
    }
    const store = createStore(
      () => parseJson(saved.schema, savedJson.get(saved.key) ?? '') ?? initial,
    );
    store.subscribe(state => {
      storage.set(saved.key, JSON.stringify(state)).catch(ignore);
    });
    return store;
  }

  const stores = new Map<object, unknown>();
  return <State extends object>(slice: StateSlice<State>) => {
    if (!stores.has(slice)) {
      stores.set(slice, create(slice));
    }
    return stores.get(slice) as StoreApi<State>;
  };
}
