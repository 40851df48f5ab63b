import type {Offer} from '@waybill/contract';
import {useEffect, useMemo, useState} from 'react';
import {
  earliestExpiry,
  hiddenOrdersSlice,
  openOffers,
} from '@/entities/offer/model/openOffers';
import {useAccount, useSlice} from '@/shared/account/account';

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

/** The open offers. While a thumb is on a card they stay as they were, so that it answers what it saw. */
export function useShownOffers(fetched: Offer[] | undefined): {
  offers: Offer[];
  onTouch(touching: boolean): void;
} {
  const open = useOpenOffers(fetched);
  const [touching, setTouching] = useState(false);
  const [offers, setOffers] = useState(open);
  if (!touching && offers !== open) {
    setOffers(open);
  }
  return {offers, onTouch: setTouching};
}
