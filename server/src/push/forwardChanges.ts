import type {PushEvent} from '@waybill/contract';
import type {Context} from '../context';
import type {Query} from '../database/database';
import type {DriverChange} from '../database/listener';
import type {Phones} from './phones';

type OfferEventType = Extract<PushEvent, {orderIds: string[]}>['type'];

interface Recipient {
  accountId: string;
  orderIds: string[];
}

function findRecipients(
  query: Query,
  orderIds: string[],
): Promise<Recipient[]> {
  return query<Recipient>(
    `SELECT candidate_account_id AS "accountId", json_agg(id) AS "orderIds"
     FROM order_candidates WHERE id = ANY($1) GROUP BY candidate_account_id`,
    [orderIds],
  );
}

function driverEvent({newStatus, reason}: DriverChange): PushEvent {
  switch (newStatus) {
    case 'approved':
    case 'suspended':
      return {type: newStatus};
    case 'rejected':
      return {type: 'rejected', reason};
    default:
      return {type: 'changed'};
  }
}

/** Turns the database's notifications into events for the phones on this process. */
export function forwardChanges(
  {db, changes, background}: Context,
  phones: Phones,
): void {
  // In batches, so that hundreds of orders booked at once reach a phone as one event.
  const announcer = (type: OfferEventType) =>
    background.inBatches<string>('Pushing offers', async ids => {
      const recipients = phones.isEmpty()
        ? []
        : await findRecipients(db.query, ids);
      for (const {accountId, orderIds} of recipients) {
        phones.send(accountId, {type, orderIds});
      }
    });
  const announceNew = announcer('offer');
  const announceRepeated = announcer('offer_repeated');
  const announceGone = announcer('offer_gone');

  function closeRevoked(accountId: string): void {
    background.run('Closing sockets', () => phones.closeRevoked(accountId));
  }

  changes.on('order_changed', ({id, from, to, offeredBefore}) => {
    if (to === 'offered') {
      (offeredBefore ? announceRepeated : announceNew)(id);
    } else if (from === 'offered' && to !== 'open') {
      // A round that merely ran out needs no event: phones count it down themselves.
      announceGone(id);
    }
  });

  changes.on('order_changed', ({id, from, to, accountId}) => {
    if (!accountId) {
      return;
    }
    // Accepting is among them because its reply may never have reached the phone.
    if (from === to || to === 'failed' || to === 'accepted') {
      phones.send(accountId, {type: 'changed'});
    } else if (to === 'cancelled') {
      phones.send(accountId, {type: 'cancelled', orderId: id});
    }
  });

  changes.on('driver_changed', change => {
    phones.send(change.accountId, driverEvent(change));
  });

  changes.on('session_ended', ({accountId}) => closeRevoked(accountId));

  changes.on('listening', () => {
    for (const accountId of phones.accountIds()) {
      phones.send(accountId, {type: 'changed'});
      closeRevoked(accountId);
    }
  });
}
