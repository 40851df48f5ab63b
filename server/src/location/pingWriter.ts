import {MAX_PING_AGE_MS, type Ping} from '@waybill/contract';
import DataLoader from 'dataloader';
import type {Query} from '../database/database';

// The ids of this many drivers fit in the 8,000 bytes of one NOTIFY.
const MAX_REQUESTS_A_STATEMENT = 190;
const CLOCK_TOLERANCE_MS = 10_000;
const COARSE_ACCURACY_M = 200;

interface PingRequest {
  driverId: string;
  pings: Ping[];
}

const STORE_PINGS = `
  WITH pings AS (
    SELECT sent.driver_id, lat, lng, accuracy_m, speed_mps,
      least(to_timestamp(recorded_ms / 1000), now()) AS recorded_at
    FROM unnest($1::uuid[], $2::float[], $3::float[], $4::float[], $5::float[], $6::float[])
      AS sent (driver_id, lat, lng, accuracy_m, speed_mps, recorded_ms)
    -- The lock keeps a ping from outliving an account that is being deleted.
    WHERE (SELECT online FROM drivers WHERE id = sent.driver_id FOR KEY SHARE)
  ), stored AS (
    INSERT INTO location_pings (driver_id, lat, lng, accuracy_m, speed_mps, recorded_at)
    SELECT * FROM pings
  ), heard AS (
    INSERT INTO driver_positions AS known (driver_id, lat, lng, accuracy_m, recorded_at)
    SELECT DISTINCT ON (driver_id) driver_id, lat, lng, accuracy_m, recorded_at FROM pings
    -- By driver, or two statements could lock the same rows crosswise.
    ORDER BY driver_id, accuracy_m > $7, recorded_at DESC
    ON CONFLICT (driver_id) DO UPDATE SET heard_at = now(), (lat, lng, accuracy_m, recorded_at) = (
      SELECT excluded.lat, excluded.lng, excluded.accuracy_m, excluded.recorded_at
      WHERE excluded.recorded_at > known.recorded_at AND (
        excluded.accuracy_m <= greatest($7, known.accuracy_m)
        -- A coarse fix counts only once it shows that the driver has left an old position.
        OR (excluded.recorded_at > known.recorded_at + interval '2 minutes'
          AND haversine_m(known.lat, known.lng, excluded.lat, excluded.lng) > excluded.accuracy_m)
      )
      UNION ALL SELECT known.lat, known.lng, known.accuracy_m, known.recorded_at
      ORDER BY recorded_at DESC LIMIT 1
    )
    RETURNING driver_id
  )
  SELECT pg_notify('drivers_moved', json_agg(driver_id)::text) FROM heard HAVING count(*) > 0`;

async function storePings(
  query: Query,
  requests: readonly PingRequest[],
): Promise<void> {
  const now = Date.now();
  const rows = requests
    .flatMap(({driverId, pings}) =>
      pings.map(ping => ({driverId, ping, at: Date.parse(ping.recordedAt)})),
    )
    .filter(
      ({at}) => at >= now - MAX_PING_AGE_MS && at <= now + CLOCK_TOLERANCE_MS,
    );

  await query(STORE_PINGS, [
    rows.map(({driverId}) => driverId),
    rows.map(({ping}) => ping.lat),
    rows.map(({ping}) => ping.lng),
    rows.map(({ping}) => ping.accuracyM),
    rows.map(({ping}) => ping.speedMps),
    rows.map(({at}) => at),
    COARSE_ACCURACY_M,
  ]);
}

/**
 * Joins the requests that arrive together into one statement and one commit.
 * Each resolves only after that commit.
 */
export function createPingWriter(
  query: Query,
): (request: PingRequest) => Promise<unknown> {
  const loader = new DataLoader(
    async (requests: readonly PingRequest[]) => {
      await storePings(query, requests);
      return requests;
    },
    {
      cache: false,
      batchScheduleFn: setImmediate,
      maxBatchSize: MAX_REQUESTS_A_STATEMENT,
    },
  );
  return request => loader.load(request);
}
