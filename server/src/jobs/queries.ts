import {HISTORY_PAGE_SIZE, type HistoryPage, type Job} from '@waybill/contract';
import type {Query} from '../database/database';

const SELECT_JOBS = `
  SELECT jobs.id, reference, status,
    (SELECT json_build_object('id', id, 'name', name, 'address', address, 'lat', lat, 'lng', lng)
     FROM pickup_points WHERE id = pickup_point_id) AS "pickupPoint",
    drop_address AS "dropAddress", drop_lat AS "dropLat", drop_lng AS "dropLng",
    receiver_name AS "receiverName",
    (SELECT receiver_phone FROM active_orders WHERE id = jobs.id) AS "receiverPhone",
    weight_kg AS "weightKg", size, required_vehicle AS "requiredVehicle",
    payout_amount AS "payoutAmount", currency, notes, accepted_at AS "acceptedAt",
    CASE WHEN status IN ('delivered', 'failed', 'cancelled') THEN status_at END AS "finishedAt",
    (SELECT receiver_name FROM signatures WHERE order_id = jobs.id) AS "signedBy",
    CASE WHEN status = 'failed'
      THEN json_build_object('reason', status_reason, 'note', status_note) END AS failure`;

export function findJobs(
  query: Query,
  driverId: string,
  orderIds: string[],
): Promise<Job[]> {
  return query<Job>(
    `${SELECT_JOBS} FROM orders jobs WHERE driver_id = $1 AND id = ANY($2) ORDER BY created_at, id`,
    [driverId, orderIds],
  );
}

export function findActiveJobs(query: Query, driverId: string): Promise<Job[]> {
  return query<Job>(
    `${SELECT_JOBS} FROM active_orders jobs WHERE driver_id = $1 ORDER BY accepted_at, created_at, id`,
    [driverId],
  );
}

/** The cursor is the last job seen, so a job finished meanwhile shifts no page. */
export async function findHistoryPage(
  query: Query,
  driverId: string,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const finished = `${SELECT_JOBS} FROM orders jobs
    WHERE driver_id = $1 AND status IN ('delivered', 'failed')`;
  // One more than a page tells whether another page follows.
  const newestFirst = `ORDER BY status_at DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE + 1}`;
  const jobs = cursor
    ? await query<Job>(
        `${finished} AND (status_at, id) < ((SELECT status_at FROM orders WHERE id = $2 AND driver_id = $1), $2)
         ${newestFirst}`,
        [driverId, cursor],
      )
    : await query<Job>(`${finished} ${newestFirst}`, [driverId]);
  const orders = jobs.slice(0, HISTORY_PAGE_SIZE);
  const last = jobs.length > HISTORY_PAGE_SIZE ? orders.at(-1) : undefined;
  return {orders, nextCursor: last?.id ?? null};
}

export async function findSignaturePng(
  query: Query,
  driverId: string,
  orderId: string,
): Promise<Buffer | undefined> {
  const [image] = await query<{bytes: Buffer}>(
    `SELECT bytes FROM orders
     JOIN signatures ON order_id = orders.id JOIN images ON path = image_path
     WHERE driver_id = $1 AND orders.id = $2`,
    [driverId, orderId],
  );
  return image?.bytes;
}
