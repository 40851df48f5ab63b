import type {Database} from '../../database/database';
import {COLUMNS, OPTIONAL_COLUMNS, readBookings} from './booking';
import {
  bookOrders,
  findBookedOrders,
  findRepeatFaults,
  type BookedOrder,
} from './bookOrders';
import {findCoordinateFaults} from './coordinateFaults';
import {refuseFile, refuseIfAny} from './faults';
import {
  findPickupPoints,
  placeBookings,
  type PlacedBooking,
} from './pickupPoints';
import {readSheet} from './sheet';

const MAX_BOOKINGS = 10_000;

export interface ImportOptions {
  dryRun?: boolean;
  country?: string;
  maxKm: number;
}

export interface ImportedBooking {
  booking: PlacedBooking;
  isNew: boolean;
  /** A dry run leaves a new booking without one. */
  order?: BookedOrder;
}

/** Books every new booking in the file, or none and names each fault. */
export async function importBookings(
  db: Database,
  csv: string,
  {dryRun, country, maxKm}: ImportOptions,
): Promise<{imported: ImportedBooking[]; ignoredColumns: string[]}> {
  const {rows, ignoredColumns} = readSheet(csv, COLUMNS, OPTIONAL_COLUMNS);
  if (rows.length === 0 || rows.length > MAX_BOOKINGS) {
    refuseFile(
      `A file holds 1 to ${MAX_BOOKINGS} bookings, and this one has ${rows.length}.`,
    );
  }
  const read = readBookings(rows, country);

  return db.transaction(async query => {
    // One import at a time, or two could each make the same pickup point.
    await query(`SELECT pg_advisory_xact_lock(hashtext('import'))`);
    const storedPickups = await findPickupPoints(query);
    const bookings = placeBookings(read.bookings, storedPickups);
    const bookedBefore = await findBookedOrders(query, bookings);
    refuseIfAny([
      ...read.faults,
      ...findCoordinateFaults(bookings, storedPickups, maxKm),
      ...findRepeatFaults(bookings, bookedBefore),
    ]);

    const isNew = (booking: PlacedBooking) =>
      !bookedBefore.has(booking.booking_id);
    if (!dryRun) {
      await bookOrders(query, bookings.filter(isNew));
    }
    const booked = await findBookedOrders(query, bookings);
    const imported = bookings.map(booking => ({
      booking,
      isNew: isNew(booking),
      order: booked.get(booking.booking_id),
    }));
    return {imported, ignoredColumns};
  });
}
