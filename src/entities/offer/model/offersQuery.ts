import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {offersReplySchema, type Offer} from '@waybill/contract';
import {useConfirmedOnline} from '@/entities/shift/model/shift';
import {useAccount, type Account} from '@/shared/account/account';
import {hiddenOrdersSlice, openOffers} from './openOffers';

export const OFFERS_KEY = ['offers'] as const;

/** New cards go last, so that none pushes another out from under a thumb. */
function keepPlaces(shown: Offer[], fetched: Offer[]): Offer[] {
  const isShown = (offer: Offer) => shown.some(({id}) => id === offer.id);
  return [
    ...shown.flatMap(({id}) => fetched.filter(offer => offer.id === id)),
    ...fetched.filter(offer => !isShown(offer)),
  ];
}

export function useOffersQuery(): UseQueryResult<Offer[]> {
  const account = useAccount();
  return useQuery({
    queryKey: OFFERS_KEY,
    enabled: useConfirmedOnline(),
    staleTime: Infinity,
    queryFn: async () => {
      const {offers} = await account.api(offersReplySchema, {url: '/offers'});
      return keepPlaces(shownOffers(account), offers);
    },
  });
}

function shownOffers({queryClient, storeOf, clock}: Account): Offer[] {
  const cached = queryClient.getQueryData<Offer[]>(OFFERS_KEY) ?? [];
  return openOffers(
    cached,
    storeOf(hiddenOrdersSlice).getState().orderIds,
    clock.now(),
  );
}
