import {cacheDriver, DRIVER_KEY} from '@/entities/driver/model/driverQuery';
import {settleStep} from '@/entities/job/model/settleStep';
import {shiftSlice} from '@/entities/shift/model/shift';
import {settlePings} from '@/features/tracking/model/pingAnswers';
import type {Account} from '@/shared/account/account';
import {createApi} from '@/shared/api/api';
import {ignore} from '@/shared/lib/ignore';
import {createQueue} from '@/shared/queue/queue';
import {openShelf} from '@/shared/queue/shelf';
import {createTransport} from '@/shared/queue/transport';
import type {Runtime} from '@/shared/runtime/runtime';
import type {Session} from '@/shared/runtime/sessions';
import {
  scopedFiles,
  scopedStorage,
  writableWhile,
} from '@/shared/storage/scoped';
import {loadStores} from '@/shared/storage/stores';
import {createQueryClient} from '../queryClient';
import {CACHE_KEY, keepQueriesSaved} from './savedQueries';

/** Loads what this driver has on the phone. It makes no request, so it works with no network. */
export async function openAccount(
  runtime: Runtime,
  session: Session,
): Promise<Account> {
  const {services, clock, device, sessions} = runtime;
  let open = true;
  const ownStorage = scopedStorage(services.storage, `${session.email}/`);
  const storage = writableWhile(() => open, ownStorage);
  const files = scopedFiles(services.files, `${session.email}~`);

  const queryClient = createQueryClient();
  const [shelf, storeOf, cacheSaved] = await Promise.all([
    openShelf(scopedStorage(storage, 'queue/'), files),
    loadStores(scopedStorage(storage, 'state/')),
    keepQueriesSaved(queryClient, storage),
  ]);

  const api = createApi({
    services,
    clock,
    token: session.token,
    onUnauthorized() {
      if (open) {
        account.forgetCache();
        sessions.expire(session);
      }
    },
  });

  const queue = createQueue({
    shelf,
    transport: createTransport(api),
    now: clock.now,
    isConnected: () => device.getState().connected,
    onStepAnswered: (step, verdict) => settleStep(account, step, verdict),
    onPingsAnswered: verdict => settlePings(account, verdict),
  });

  const account: Account = {
    ...runtime,
    api,
    queue,
    queryClient,
    storeOf,
    cacheSaved,
    close() {
      open = false;
      queue.close();
    },
    async forgetCache() {
      account.close();
      await ownStorage.removeMany([CACHE_KEY]).catch(ignore);
    },
    async erase() {
      await ownStorage.removeMany(await ownStorage.keys());
      await Promise.all((await files.names()).map(files.remove));
    },
  };

  const isFirstOpening = queryClient.getQueryData(DRIVER_KEY) === undefined;
  if (session.signIn && isFirstOpening) {
    // However the last session ended, a new one starts offline.
    storeOf(shiftSlice).setState(shiftSlice.initial);
    await queue.clearPings();
    await cacheDriver(account, session.signIn.driver);
  }
  return account;
}
