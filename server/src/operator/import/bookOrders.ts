import type {Query} from '../../database/database';
import type {Fault} from './faults';
import {saveNewPickupPoints, type PlacedBooking} from './pickupPoints';

const DETAILS = [
  'drop_address',
  'drop_lat',
  'drop_lng',
  'drop_area',
  'receiver_name',
  'receiver_phone',
  'weight_kg',
  'size',
  'required_vehicle',
  'payout_amount',
  'currency',
  'notes',
] as const;
const ORDER_COLUMNS = ['booking_id', 'pickup_point_id', ...DETAILS].join(', ');

export type BookedOrder = Record<(typeof DETAILS)[number], unknown> & {
  pickup_point_id: string;
  reference: string;
  tracking_token: string;
};

/** The orders that these bookings already have, by booking id. */
export async function findBookedOrders(
  query: Query,
  bookings: PlacedBooking[],
): Promise<Map<string, BookedOrder>> {
  const rows = await query<{bookingId: string; booked: BookedOrder}>(
    `SELECT typed AS "bookingId", to_json(orders) AS booked
     FROM unnest($1::text[]) typed JOIN orders ON lower(booking_id) = lower(typed)`,
    [bookings.map(booking => booking.booking_id)],
  );
  return new Map(rows.map(({bookingId, booked}) => [bookingId, booked]));
}

function firstDifference(
  booking: PlacedBooking,
  order: BookedOrder,
): string | undefined {
  return booking.pickup.id === order.pickup_point_id
    ? DETAILS.find(column => booking[column] !== (order[column] ?? ''))
    : 'pickup';
}

/** An id used for two different bookings is a fault, since passing over one would lose it. */
export function findRepeatFaults(
  bookings: PlacedBooking[],
  booked: Map<string, BookedOrder>,
): Fault[] {
  const firstLines = new Map<string, number>();

  return bookings.flatMap(booking => {
    const {line, booking_id: id} = booking;
    const firstLine = firstLines.get(id.toLowerCase());
    if (firstLine) {
      return {
        line,
        column: 'booking_id',
        message: `"${id}" is also on line ${firstLine}`,
      };
    }
    firstLines.set(id.toLowerCase(), line);

    const order = booked.get(id);
    const difference = order && firstDifference(booking, order);
    if (difference) {
      const message = `"${id}" is already order ${order.reference}, with another ${difference}. Remove the row, or give it a new booking_id.`;
      return {line, column: 'booking_id', message};
    }
    return [];
  });
}

export async function bookOrders(
  query: Query,
  bookings: PlacedBooking[],
): Promise<void> {
  await saveNewPickupPoints(
    query,
    bookings.map(({pickup}) => pickup),
  );
  const orders = bookings.map(booking => ({
    ...booking,
    pickup_point_id: booking.pickup.id,
    drop_area: booking.drop_area || null,
    notes: booking.notes || null,
  }));
  await query(
    `INSERT INTO orders (${ORDER_COLUMNS})
     SELECT ${ORDER_COLUMNS} FROM json_populate_recordset(NULL::orders, $1)`,
    [JSON.stringify(orders)],
  );
}
