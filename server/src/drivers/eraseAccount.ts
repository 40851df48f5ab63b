import type {Session} from '../auth/sessions';
import type {Database, Query} from '../database/database';
import {Refusal} from '../http/refusal';
import {deleteImage} from '../images/queries';
import {licencePhotoPath} from './saveVehicle';

async function eraseDriver(query: Query, driverId: string): Promise<void> {
  const id = [driverId];
  // The full lock waits for accepts and pings under way, and keeps later ones out.
  await query('SELECT FROM drivers WHERE id = $1 FOR UPDATE', id);
  const jobs = await query(
    'SELECT FROM active_orders WHERE driver_id = $1',
    id,
  );
  if (jobs.length > 0) {
    throw new Refusal('has_active_jobs', 'Finish your active jobs first.');
  }

  await query('DELETE FROM vehicles WHERE driver_id = $1', id);
  await deleteImage(query, licencePhotoPath(driverId));
  await query('DELETE FROM support_tickets WHERE driver_id = $1', id);
  await query('DELETE FROM location_pings WHERE driver_id = $1', id);
  await query('DELETE FROM driver_positions WHERE driver_id = $1', id);
  await query(
    `UPDATE drivers SET deleted_at = now(), status = 'suspended',
       auth_user_id = NULL, full_name = NULL, phone = NULL, country = NULL, rejection_reason = NULL
     WHERE id = $1`,
    id,
  );
}

export async function eraseAccount(
  db: Database,
  {accountId, driverId}: Session,
): Promise<void> {
  await db.transaction(async query => {
    if (driverId) {
      await eraseDriver(query, driverId);
    }
    // The session and any unsent mail go with the account.
    await query(
      `WITH erased AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
       DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM erased)`,
      [accountId],
    );
  });
}
