import type {PushEvent} from '@waybill/contract';
import type {TFunction} from 'i18next';
import {getServerJob, removeActiveJob} from '@/entities/job/model/activeJobs';
import {raiseEndingOnce} from '@/entities/notice/model/notices';
import {OFFERS_KEY} from '@/entities/offer/model/offersQuery';
import {hideOrders} from '@/entities/offer/model/openOffers';
import {chooseOnline} from '@/entities/shift/model/shift';
import type {Account} from '@/shared/account/account';
import {refetchQuery} from '@/shared/api/queryCache';
import {ignore} from '@/shared/lib/ignore';
import {throttle} from '@/shared/lib/throttle';
import type {NotificationTopic} from '@/shared/services';
import {catchUp} from './catchUp';

const OFFER_PAUSE_MS = 2000;

export interface PushHandler {
  handle(event: PushEvent): void;
  stop(): void;
}

export function createPushHandler(account: Account, t: TFunction): PushHandler {
  const {services, queryClient, device} = account;
  const alertedOrderIds = new Set<string>();

  function notify(
    topic: NotificationTopic,
    title: string,
    body: string,
    id: string = topic,
  ): Promise<void> {
    const channelName = t(`notifications.channels.${topic}`);
    return services.notifications
      .show({id, topic, title, body, channelName})
      .catch(ignore);
  }

  const refetchOffers = throttle(OFFER_PAUSE_MS, () =>
    refetchQuery(queryClient, OFFERS_KEY),
  );
  const alertToOffers = throttle(OFFER_PAUSE_MS, () =>
    notify(
      'offers',
      t('notifications.offerTitle'),
      t('notifications.offerBody'),
    ),
  );

  function onRound(orderIds: string[], isFirst: boolean): void {
    // A later round is still news to a driver who came into range with the screen off.
    const mayAlert = isFirst || !device.getState().foreground;
    if (mayAlert && orderIds.some(id => !alertedOrderIds.has(id))) {
      alertToOffers.request();
    }
    orderIds.forEach(id => alertedOrderIds.add(id));
    refetchOffers.request();
  }

  function onCancelled(orderId: string): void {
    const reference = getServerJob(account, orderId)?.reference;
    if (reference) {
      raiseEndingOnce(account, {kind: 'jobCancelled', reference});
      notify(
        'jobs',
        t('notifications.cancelledTitle'),
        t('notices.jobCancelled', {reference}),
        orderId,
      );
    }
    removeActiveJob(account, orderId);
  }

  function onDecision(title: string, body: string): void {
    notify('account', title, body);
    catchUp(account);
  }

  return {
    handle(event) {
      switch (event.type) {
        case 'offer':
        case 'offer_repeated':
          return onRound(event.orderIds, event.type === 'offer');
        case 'offer_gone':
          event.orderIds.forEach(id => alertedOrderIds.delete(id));
          return hideOrders(account, event.orderIds);
        case 'cancelled':
          return onCancelled(event.orderId);
        case 'approved':
          return onDecision(
            t('notifications.approvedTitle'),
            t('notifications.approvedBody'),
          );
        case 'rejected':
          return onDecision(t('approval.rejectedTitle'), event.reason);
        case 'suspended':
          chooseOnline(account, false);
          return onDecision(
            t('notifications.suspendedTitle'),
            t('shift.suspended'),
          );
        case 'changed':
          return catchUp(account);
      }
    },

    stop() {
      refetchOffers.cancel();
      alertToOffers.cancel();
    },
  };
}
