import {ARRIVAL_RADIUS_M, haversineM, type Point} from '@waybill/contract';
import type {Fault} from './faults';
import type {PlacedBooking} from './pickupPoints';

function swapped({lat, lng}: Point): Point {
  return {lat: lng, lng: lat};
}

function km(distanceM: number): string {
  return `${(distanceM / 1000).toFixed(1)} km`;
}

/** Swapped coordinates are valid numbers, so only an implausible distance gives them away. */
export function findCoordinateFaults(
  bookings: PlacedBooking[],
  storedPickups: Point[],
  maxKm: number,
): Fault[] {
  const allPickups = [
    ...new Set([...storedPickups, ...bookings.map(({pickup}) => pickup)]),
  ];

  return bookings.flatMap(({line, pickup, ...booking}) => {
    const typedPickup = {lat: booking.pickup_lat, lng: booking.pickup_lng};
    const drop = {lat: booking.drop_lat, lng: booking.drop_lng};
    const hasNeighbour = (point: Point) =>
      allPickups.some(
        other => other !== pickup && haversineM(point, other) <= maxKm * 1000,
      );

    const movedM = haversineM(typedPickup, pickup);
    if (movedM > ARRIVAL_RADIUS_M) {
      const message = `"${pickup.name}" is known at ${pickup.lat}, ${pickup.lng}, which is ${km(movedM)} from this. Are pickup_lat and pickup_lng swapped or mistyped?`;
      return {line, column: 'pickup_lat', message};
    }
    if (!hasNeighbour(pickup) && hasNeighbour(swapped(pickup))) {
      const message =
        'the pickup is far from all others, but near one the other way round. Are pickup_lat and pickup_lng swapped?';
      return {line, column: 'pickup_lat', message};
    }
    const tripM = haversineM(pickup, drop);
    if (tripM > maxKm * 1000) {
      const message = `the drop is ${km(tripM)} from the pickup. Are latitude and longitude swapped? If the trip is that long, raise --max-km.`;
      return {line, column: 'drop_lat', message};
    }
    return [];
  });
}
