import {raiseNotice} from '@/entities/notice/model/notices';
import {OFFERS_KEY} from '@/entities/offer/model/offersQuery';
import type {Account} from '@/shared/account/account';
import {refetchQuery} from '@/shared/api/queryCache';
import type {Verdict} from '@/shared/queue/transport';
import type {StateSlice} from '@/shared/storage/stores';

const LONG_SILENCE_MS = 60_000;

const lastHeardSlice: StateSlice<{at: number}> = {initial: {at: 0}};

export function awaitFirstPosition({storeOf}: Account): void {
  storeOf(lastHeardSlice).setState({at: 0});
}

/** The server lists offers only once it knows where the driver is, so a first position is worth a refetch. */
export function settlePings(account: Account, verdict: Verdict): void {
  if (verdict !== 'recorded') {
    raiseNotice(account, {kind: 'pingsRefused'});
    return;
  }
  const lastHeard = account.storeOf(lastHeardSlice);
  const now = account.clock.now();
  if (now - lastHeard.getState().at > LONG_SILENCE_MS) {
    refetchQuery(account.queryClient, OFFERS_KEY);
  }
  lastHeard.setState({at: now});
}
