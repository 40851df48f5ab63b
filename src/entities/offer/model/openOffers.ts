import type {Offer} from '@waybill/contract';
import type {Account} from '@/shared/account/account';
import type {StateSlice} from '@/shared/storage/stores';

const REMEMBERED_ORDERS = 2000;

/** Orders taken, withdrawn or declined. Kept apart from the list, so that a slow refetch cannot bring one back. */
export const hiddenOrdersSlice: StateSlice<{orderIds: string[]}> = {
  initial: {orderIds: []},
};

export function hideOrders({storeOf}: Account, ids: string[]): void {
  storeOf(hiddenOrdersSlice).setState(({orderIds}) => ({
    orderIds: [...orderIds, ...ids].slice(-REMEMBERED_ORDERS),
  }));
}

export function unhideOrders({storeOf}: Account, ids: string[]): void {
  storeOf(hiddenOrdersSlice).setState(({orderIds}) => ({
    orderIds: orderIds.filter(id => !ids.includes(id)),
  }));
}

/** Drops the hidden and expired orders. A card that loses none stays the same object, and so does not re-render. */
export function openOffers(
  offers: Offer[],
  hiddenIds: string[],
  now: number,
): Offer[] {
  const hidden = new Set(hiddenIds);
  return offers
    .map(offer => {
      const orders = offer.orders.filter(
        order =>
          !hidden.has(order.id) && Date.parse(order.offerExpiresAt) > now,
      );
      return orders.length === offer.orders.length ? offer : {...offer, orders};
    })
    .filter(offer => offer.orders.length > 0);
}

export function orderIdsOf(offer: Offer): string[] {
  return offer.orders.map(order => order.id);
}

export function earliestExpiry(offer: Offer): number {
  return Math.min(
    ...offer.orders.map(order => Date.parse(order.offerExpiresAt)),
  );
}
