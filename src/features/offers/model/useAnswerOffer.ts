import {useMutation, useMutationState} from '@tanstack/react-query';
import {acceptReplySchema, okSchema, type Offer} from '@waybill/contract';
import type {AxiosRequestConfig} from 'axios';
import {useTranslation} from 'react-i18next';
import {
  ACTIVE_JOBS_KEY,
  addAcceptedJobs,
} from '@/entities/job/model/activeJobs';
import {OFFERS_KEY} from '@/entities/offer/model/offersQuery';
import {
  hideOrders,
  orderIdsOf,
  unhideOrders,
} from '@/entities/offer/model/openOffers';
import {useAccount} from '@/shared/account/account';
import {Unreachable} from '@/shared/api/errors';
import {refetchQuery} from '@/shared/api/queryCache';
import {useErrorText} from '@/shared/api/useErrorText';
import {useToast} from '@/shared/ui';

const ACCEPT_KEY = ['accept'];
// Short, so that asking again still fits into the offer's 45 seconds.
const ANSWER_TIMEOUT_MS = 6000;
const ACCEPT_REPEATS = 2;

export interface OfferAnswers {
  accept(offer: Offer): void;
  decline(offer: Offer): void;
  acceptingIds: string[];
}

function answer(
  action: 'accept' | 'decline',
  offer: Offer,
): AxiosRequestConfig {
  return {
    method: 'POST',
    url: `/offers/${offer.id}/${action}`,
    data: {orderIds: orderIdsOf(offer)},
    timeout: ANSWER_TIMEOUT_MS,
  };
}

export function useAnswerOffer(): OfferAnswers {
  const {t} = useTranslation();
  const account = useAccount();
  const {api, queryClient} = account;
  const toast = useToast();
  const errorText = useErrorText();

  const accepting = useMutation({
    mutationKey: ACCEPT_KEY,
    mutationFn: (offer: Offer) =>
      api(acceptReplySchema, answer('accept', offer)),
    // Only the reply may have been lost, and an accept that has won wins again.
    retry: (failures, error) =>
      error instanceof Unreachable && failures < ACCEPT_REPEATS,
    retryDelay: 500,
    async onSuccess({accepted}, offer) {
      await addAcceptedJobs(account, accepted);
      hideOrders(
        account,
        accepted.map(job => job.id),
      );
      const counts = {count: offer.orders.length, taken: accepted.length};
      toast(
        t(
          counts.taken < counts.count ? 'offers.tookSome' : 'offers.tookAll',
          counts,
        ),
      );
    },
    onError(error) {
      toast(
        error instanceof Unreachable ? t('offers.noReply') : errorText(error),
      );
      refetchQuery(queryClient, OFFERS_KEY);
    },
    onSettled() {
      refetchQuery(queryClient, ACTIVE_JOBS_KEY);
    },
  });

  const declining = useMutation({
    mutationFn: (offer: Offer) => api(okSchema, answer('decline', offer)),
    onMutate: offer => hideOrders(account, orderIdsOf(offer)),
    onError(error, offer) {
      unhideOrders(account, orderIdsOf(offer));
      toast(errorText(error));
    },
  });

  const acceptingIds = useMutationState({
    filters: {mutationKey: ACCEPT_KEY, status: 'pending'},
    select: mutation => (mutation.state.variables as Offer).id,
  });

  return {accept: accepting.mutate, decline: declining.mutate, acceptingIds};
}
