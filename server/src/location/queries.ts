import type {Point} from '@waybill/contract';
import {onlyRow, type Query} from '../database/database';

const PURGE_BATCH = 10_000;

/** Nothing for a driver who has been silent for two minutes. */
export async function findLivePosition(
  query: Query,
  driverId: string,
): Promise<Point | undefined> {
  const [position] = await query<Point>(
    'SELECT lat, lng FROM live_positions WHERE driver_id = $1',
    [driverId],
  );
  return position;
}

/** In short transactions, so that a backlog never holds the table for long. */
export async function purgeOldPings(
  query: Query,
  retentionDays: number,
): Promise<void> {
  await query(
    'DELETE FROM driver_positions WHERE heard_at < now() - make_interval(days => $1)',
    [retentionDays],
  );
  let purged: number;
  do {
    const rows = await query<{count: number}>(
      `WITH purged AS (
         DELETE FROM location_pings WHERE id = ANY(ARRAY(
           SELECT id FROM location_pings WHERE recorded_at < now() - make_interval(days => $1)
           ORDER BY recorded_at LIMIT $2 FOR UPDATE SKIP LOCKED
         )) RETURNING id
       )
       SELECT count(*)::int FROM purged`,
      [retentionDays, PURGE_BATCH],
    );
    purged = onlyRow(rows).count;
  } while (purged === PURGE_BATCH);
}
