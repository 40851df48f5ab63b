import type {Driver} from '@waybill/contract';
import {createStore, type StoreApi} from 'zustand';
import {ignore} from '@/shared/lib/ignore';
import type {Services} from '@/shared/services';

const EMAIL_KEY = 'signed-in-email';

export interface Session {
  email: string;
  token: string;
  /** What signing in returned. A session restored at launch has none. */
  signIn?: {driver: Driver | null};
}

interface SessionState {
  session: Session | null;
  /** Set when the server, not the driver, ended the last session. */
  expiredEmail: string | null;
}

export interface Sessions {
  store: StoreApi<SessionState>;
  begin(session: Session): Promise<void>;
  end(): Promise<void>;
  /** Ends the session because the server no longer takes its token. */
  expire(session: Session): Promise<void>;
}

export async function loadSessions({
  tokenStore,
  storage,
}: Services): Promise<Sessions> {
  const [token, email] = await Promise.all([
    tokenStore.read(),
    storage.get(EMAIL_KEY),
  ]);
  const store = createStore<SessionState>(() => ({
    session: token && email ? {token, email} : null,
    expiredEmail: null,
  }));

  // The iOS keychain outlives a reinstall, but the storage does not.
  if (token && !email) {
    await tokenStore.clear().catch(ignore);
  }

  async function end(expiredEmail: string | null): Promise<void> {
    store.setState({session: null, expiredEmail});
    // Either one is enough to keep the next launch signed out.
    await Promise.allSettled([
      tokenStore.clear(),
      storage.removeMany([EMAIL_KEY]),
    ]);
  }

  return {
    store,

    // In this order, a crash never leaves one driver's token beside another's email.
    async begin(session) {
      await storage.removeMany([EMAIL_KEY]);
      await tokenStore.save(session.token);
      await storage.set(EMAIL_KEY, session.email);
      store.setState({session, expiredEmail: null});
    },

    end: () => end(null),

    async expire(session) {
      if (store.getState().session === session) {
        await end(session.email);
      }
    },
  };
}
