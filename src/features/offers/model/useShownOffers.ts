import type {Offer} from '@waybill/contract';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  earliestExpiry,
  hiddenOrdersSlice,
  openOffers,
} from '@/entities/offer/model/openOffers';
import {useAccount, useSlice} from '@/shared/account/account';

const LIFT_MS = 250;

function useOpenOffers(fetched: Offer[] | undefined): Offer[] {
  const {clock} = useAccount();
  const hiddenIds = useSlice(hiddenOrdersSlice, state => state.orderIds);
  const [lastExpiry, setLastExpiry] = useState(0);
  const offers = useMemo(
    () =>
      openOffers(fetched ?? [], hiddenIds, Math.max(clock.now(), lastExpiry)),
    [fetched, hiddenIds, clock, lastExpiry],
  );

  useEffect(() => {
    if (offers.length === 0) {
      return;
    }
    const nextExpiry = Math.min(...offers.map(earliestExpiry));
    const timer = setTimeout(
      () => setLastExpiry(nextExpiry),
      nextExpiry - clock.now(),
    );
    return () => clearTimeout(timer);
  }, [offers, clock]);

  return offers;
}

/** True from a touch until just after it, since a button's press arrives after the touch has ended. */
function useHold(): [boolean, (touching: boolean) => void] {
  const [thumb, setThumb] = useState<'down' | 'lifting' | 'away'>('away');
  const onTouch = useCallback(
    (touching: boolean) => setThumb(touching ? 'down' : 'lifting'),
    [],
  );

  useEffect(() => {
    if (thumb !== 'lifting') {
      return;
    }
    const timer = setTimeout(() => setThumb('away'), LIFT_MS);
    return () => clearTimeout(timer);
  }, [thumb]);

  return [thumb !== 'away', onTouch];
}

/** The open offers. While a thumb is on a card they stay as they were, so that it answers what it saw. */
export function useShownOffers(fetched: Offer[] | undefined): {
  offers: Offer[];
  onTouch(touching: boolean): void;
} {
  const open = useOpenOffers(fetched);
  const [held, onTouch] = useHold();
  const [offers, setOffers] = useState(open);
  if (!held && offers !== open) {
    setOffers(open);
  }
  return {offers, onTouch};
}
