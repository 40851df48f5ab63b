import {
  haversineM,
  type Feed,
  type OrderStatus,
  type Point,
  type StopKind,
} from '@waybill/contract';
import type {Query} from '../database/database';
import type {Router} from '../routing/router';

export interface TrackedOrder {
  token: string;
  orderId: string;
  driverId: string | null;
  status: OrderStatus;
  stop: Point & {kind: StopKind};
  position: (Point & {recordedAt: string; ageSeconds: number}) | null;
}

/** A position comes only while the order is active, and never from before it was accepted. */
export function findTrackedOrders(
  query: Query,
  tokens: string[],
): Promise<TrackedOrder[]> {
  return query<TrackedOrder>(
    `SELECT tracking_token AS token, orders.id AS "orderId", driver_id AS "driverId", status,
       CASE status WHEN 'picked_up'
         THEN json_build_object('kind', 'drop', 'lat', drop_lat, 'lng', drop_lng)
         ELSE json_build_object('kind', 'pickup', 'lat', pickup.lat, 'lng', pickup.lng)
       END AS stop,
       (SELECT json_build_object('lat', lat, 'lng', lng, 'recordedAt', recorded_at,
          'ageSeconds', greatest(0, round(extract(epoch FROM now() - recorded_at))))
        FROM active_orders JOIN driver_positions USING (driver_id)
        WHERE id = orders.id AND recorded_at >= accepted_at) AS position
     FROM orders JOIN pickup_points pickup ON pickup.id = pickup_point_id
     WHERE tracking_token = ANY($1)`,
    [tokens],
  );
}

export async function feedOf(
  {status, stop, position}: TrackedOrder,
  router: Router,
): Promise<Feed> {
  const [routed] = position ? await router.withEtas(position, [stop]) : [];
  if (!position || !routed) {
    return {status, position: null, nextStop: null};
  }
  return {
    status,
    position: {
      ...position,
      recordedAt: new Date(position.recordedAt).toISOString(),
    },
    nextStop: {
      kind: stop.kind,
      distanceM: Math.round(haversineM(position, stop)),
      etaSeconds: routed.etaSeconds,
    },
  };
}
