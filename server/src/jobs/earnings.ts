import type {Earnings, Money, PeriodEarnings} from '@waybill/contract';
import type {Query} from '../database/database';
import {dateAt, startOfDate} from '../lib/calendar';

async function earnedSince(
  query: Query,
  driverId: string,
  since: Date,
): Promise<PeriodEarnings> {
  const rows = await query<Money & {deliveries: number}>(
    `SELECT currency, sum(payout_amount) AS amount, count(*)::int AS deliveries
     FROM orders WHERE driver_id = $1 AND status = 'delivered' AND status_at >= $2
     GROUP BY currency ORDER BY currency`,
    [driverId, since],
  );
  return {
    deliveries: rows.reduce((sum, row) => sum + row.deliveries, 0),
    totals: rows.map(({amount, currency}) => ({amount, currency})),
  };
}

/** By signing time, in the driver's time zone, with weeks from Monday. */
export async function findEarnings(
  query: Query,
  driverId: string,
  timeZone: string,
  now: Date,
): Promise<Earnings> {
  const today = dateAt(now, timeZone);
  const earnedThis = (period: 'day' | 'isoWeek' | 'month') =>
    earnedSince(query, driverId, startOfDate(today.startOf(period), timeZone));
  return {
    day: await earnedThis('day'),
    week: await earnedThis('isoWeek'),
    month: await earnedThis('month'),
  };
}
