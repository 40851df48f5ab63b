import {
  haversineM,
  MAX_ORDERS_PER_OFFER,
  type Offer,
  type OfferedOrder,
  type PickupPoint,
} from '@waybill/contract';
import type {Context} from '../context';
import type {Query} from '../database/database';
import {findLivePosition} from '../location/queries';

type Card = PickupPoint & {orders: OfferedOrder[]};

/** Nearest first. Selects nothing of the receiver, the notes or the exact drop. */
function findCards(query: Query, driverId: string): Promise<Card[]> {
  return query<Card>(
    `SELECT pickup.id, name, address, lat, lng,
       json_agg(json_build_object(
         'id', offered.id, 'weightKg', weight_kg, 'size', size, 'requiredVehicle', required_vehicle,
         'payoutAmount', payout_amount::text, 'currency', currency, 'dropArea', drop_area,
         'dropDistanceKm', greatest(1, round(haversine_m(lat, lng, drop_lat, drop_lng) / 1000)),
         'offerExpiresAt', date_trunc('milliseconds', offer_expires_at)
       ) ORDER BY created_at, offered.id) AS orders
     FROM order_candidates offered
     JOIN pickup_points pickup ON pickup.id = pickup_point_id
     WHERE candidate_id = $1 AND status = 'offered' AND offer_expires_at > now()
     GROUP BY pickup.id
     ORDER BY min(distance_m)`,
    [driverId],
  );
}

export async function listOffers(
  {db, router}: Context,
  driverId: string,
): Promise<Offer[]> {
  const position = await findLivePosition(db.query, driverId);
  if (!position) {
    return [];
  }
  const cards = await findCards(db.query, driverId);
  const routed = await router.withEtas(position, cards);
  return routed.map(({orders, etaSeconds, ...pickupPoint}) => ({
    id: pickupPoint.id,
    pickupPoint,
    distanceM: Math.round(haversineM(position, pickupPoint)),
    etaSeconds,
    orders: orders.slice(0, MAX_ORDERS_PER_OFFER),
  }));
}
