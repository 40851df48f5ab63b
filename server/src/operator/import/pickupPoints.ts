import {randomUUID} from 'node:crypto';
import type {PickupPoint} from '@waybill/contract';
import type {Query} from '../../database/database';
import type {Booking} from './booking';

export type PlacedBooking = Booking & {pickup: PickupPoint};

function placeKey({
  name,
  address,
}: Pick<PickupPoint, 'name' | 'address'>): string {
  // Upper case, because it also makes "ß" and "ss" one.
  return `${name} ${address}`
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}

export function findPickupPoints(query: Query): Promise<PickupPoint[]> {
  return query<PickupPoint>(
    'SELECT id, name, address, lat, lng FROM pickup_points',
  );
}

/** Bookings that name one place share one pickup point, old or new, so that they form a batch. */
export function placeBookings(
  bookings: Booking[],
  stored: PickupPoint[],
): PlacedBooking[] {
  const byPlace = new Map(stored.map(point => [placeKey(point), point]));
  return bookings.map(booking => {
    const typed = {
      name: booking.pickup_name,
      address: booking.pickup_address,
      lat: booking.pickup_lat,
      lng: booking.pickup_lng,
    };
    const pickup = byPlace.get(placeKey(typed)) ?? {...typed, id: randomUUID()};
    byPlace.set(placeKey(typed), pickup);
    return {...booking, pickup};
  });
}

export async function saveNewPickupPoints(
  query: Query,
  points: PickupPoint[],
): Promise<void> {
  await query(
    `INSERT INTO pickup_points (id, name, address, lat, lng)
     SELECT id, name, address, lat, lng FROM json_populate_recordset(NULL::pickup_points, $1)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(points)],
  );
}
