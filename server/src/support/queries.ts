import type {TicketForm} from '@waybill/contract';
import {onlyRow, type Database} from '../database/database';
import {Refusal} from '../http/refusal';

const MAX_TICKETS_AN_HOUR = 10;

/** The same message again, as after a lost reply, returns the ticket that it made. */
export function createTicket(
  db: Database,
  driverId: string,
  {subject, body}: TicketForm,
): Promise<{id: string}> {
  return db.transaction(async query => {
    const drivers = await query(
      'SELECT FROM drivers WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
      [driverId],
    );
    if (drivers.length === 0) {
      throw new Refusal('unauthorized', 'This account has been deleted.');
    }

    const recent = await query<{id: string; isRepeat: boolean}>(
      `SELECT id, subject = $2 AND body = $3 AND reply IS NULL AS "isRepeat"
       FROM support_tickets WHERE driver_id = $1 AND created_at > now() - interval '1 hour'`,
      [driverId, subject, body],
    );
    const repeated = recent.find(ticket => ticket.isRepeat);
    if (repeated) {
      return {id: repeated.id};
    }
    if (recent.length >= MAX_TICKETS_AN_HOUR) {
      throw new Refusal(
        'rate_limited',
        `You can send ${MAX_TICKETS_AN_HOUR} messages an hour.`,
      );
    }

    return onlyRow(
      await query<{id: string}>(
        'INSERT INTO support_tickets (driver_id, subject, body) VALUES ($1, $2, $3) RETURNING id',
        [driverId, subject, body],
      ),
    );
  });
}
