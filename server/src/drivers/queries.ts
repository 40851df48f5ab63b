import type {Driver, DriverPatch, ProfileForm} from '@waybill/contract';
import type {Query} from '../database/database';
import {Refusal} from '../http/refusal';

export async function findDriver(
  query: Query,
  accountId: string,
): Promise<Driver | null> {
  const [driver] = await query<Driver>(
    `SELECT drivers.id, email, full_name AS "fullName", phone, country, status,
       rejection_reason AS "rejectionReason", online, max_active_jobs AS "maxActiveJobs",
       drivers.created_at AS "createdAt", submitted_at AS "submittedAt",
       (SELECT json_build_object(
          'id', id, 'type', type, 'plate', plate, 'makeModel', make_model,
          'capacityKg', capacity_kg, 'hasLicencePhoto', licence_photo_path IS NOT NULL
        ) FROM vehicles WHERE driver_id = drivers.id) AS vehicle
     FROM drivers JOIN accounts ON accounts.id = auth_user_id
     WHERE auth_user_id = $1`,
    [accountId],
  );
  return driver ?? null;
}

export async function getDriver(
  query: Query,
  accountId: string,
): Promise<Driver> {
  const driver = await findDriver(query, accountId);
  if (!driver) {
    throw new Refusal('no_driver', 'This account has no driver profile yet.');
  }
  return driver;
}

/** An upsert, so that an onboarding which broke off can be sent again. */
export async function saveProfile(
  query: Query,
  accountId: string,
  {fullName, phone, country}: ProfileForm,
): Promise<void> {
  await query(
    `INSERT INTO drivers (auth_user_id, full_name, phone, country) VALUES ($1, $2, $3, $4)
     ON CONFLICT (auth_user_id) DO UPDATE SET full_name = $2, phone = $3, country = $4`,
    [accountId, fullName, phone, country],
  );
}

export async function patchDriver(
  query: Query,
  driverId: string,
  {fullName, phone, country, online}: DriverPatch,
): Promise<void> {
  await query(
    `UPDATE drivers SET full_name = coalesce($2, full_name), phone = coalesce($3, phone),
       country = coalesce($4, country), online = coalesce($5, online)
     WHERE id = $1`,
    [driverId, fullName, phone, country, online],
  );
}
