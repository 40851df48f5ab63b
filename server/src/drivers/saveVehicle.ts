import {isMotorised, type VehicleForm} from '@waybill/contract';
import type {Database} from '../database/database';
import {deleteImage, saveImage} from '../images/queries';

export function licencePhotoPath(driverId: string): string {
  return `licences/${driverId}.jpg`;
}

/**
 * The last step of an application, so it also resubmits a rejected one. With no
 * new photo the stored one stays, unless the vehicle no longer needs it.
 */
export async function saveVehicle(
  db: Database,
  driverId: string,
  {type, plate, makeModel, capacityKg}: VehicleForm,
  licencePhoto: Buffer | undefined,
): Promise<void> {
  const path = licencePhotoPath(driverId);
  const needsLicence = isMotorised(type);

  await db.transaction(async query => {
    if (licencePhoto && needsLicence) {
      await saveImage(query, path, licencePhoto);
    }
    await query(
      `INSERT INTO vehicles (driver_id, type, plate, make_model, capacity_kg, licence_photo_path)
       VALUES ($1, $2, nullif($3, ''), $4, $5, (SELECT path FROM images WHERE path = $6 AND $7))
       ON CONFLICT (driver_id) DO UPDATE SET
         type = excluded.type, plate = excluded.plate, make_model = excluded.make_model,
         capacity_kg = excluded.capacity_kg, licence_photo_path = excluded.licence_photo_path`,
      [driverId, type, plate, makeModel, capacityKg, path, needsLicence],
    );
    if (!needsLicence) {
      await deleteImage(query, path);
    }
    await query(
      `UPDATE drivers SET status = 'pending' WHERE id = $1 AND status = 'rejected'`,
      [driverId],
    );
  });
}
