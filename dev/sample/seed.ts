import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {stopPoint} from '@waybill/contract';
import {startSession} from '../../server/src/auth/sessions';
import type {Database, Query} from '../../server/src/database/database';
import {getDriver, saveProfile} from '../../server/src/drivers/queries';
import {saveVehicle} from '../../server/src/drivers/saveVehicle';
import {decodeLicencePhoto} from '../../server/src/images/decode';
import {recordStep} from '../../server/src/jobs/recordStep';
import {acceptOffer} from '../../server/src/offers/answerOffer';
import {HOME} from './home';
import {bookSampleOrders} from './orders';

export const SAMPLE_DRIVER_EMAIL = 'sam@example.com';

const LICENCE = readFileSync(join(__dirname, '../preview/public/licence.png'));
const SIGNATURE = readFileSync(join(__dirname, 'signature.png'));
const PAST_JOBS_HOURS_AGO = [
  0.5, 1, 1.7, 2.5, 3.2, 24, 25, 26.5, 49, 50, 170, 171,
];

async function createApprovedDriver(db: Database): Promise<string> {
  const {accountId} = await startSession(db.query, SAMPLE_DRIVER_EMAIL);
  await saveProfile(db.query, accountId, {
    fullName: 'Sam Keller',
    phone: '+493023125000',
    country: 'DE',
  });
  const {id} = await getDriver(db.query, accountId);
  await saveVehicle(
    db,
    id,
    {
      type: 'car',
      plate: 'BMU123E',
      makeModel: 'Skoda Octavia',
      capacityKg: 350,
    },
    await decodeLicencePhoto(LICENCE),
  );
  await db.query(`UPDATE drivers SET status = 'approved' WHERE id = $1`, [id]);
  return id;
}

async function moveIntoPast(
  query: Query,
  orderId: string,
  hours: number,
): Promise<void> {
  await query(
    `WITH events AS (UPDATE status_events SET at = at - $2::interval WHERE order_id = $1),
       signature AS (UPDATE signatures SET signed_at = signed_at - $2::interval WHERE order_id = $1)
     UPDATE orders SET created_at = created_at - $2::interval, accepted_at = accepted_at - $2::interval,
       status_at = status_at - $2::interval
     WHERE id = $1`,
    [orderId, `${hours} hours`],
  );
}

/** Through the server's own code and the database's guards, so that the sample is a true record. */
async function playJob(
  db: Database,
  driverId: string,
  hoursAgo: number,
  fails: boolean,
): Promise<void> {
  const booked = await bookSampleOrders(db.query, HOME, 1);
  await db.query(`UPDATE orders SET status = 'offered' WHERE id = ANY($1)`, [
    booked.orderIds,
  ]);

  for (const job of await acceptOffer(db, {driverId, ...booked})) {
    const step = {orderId: job.id, at: new Date().toISOString()};
    const atPickup = {...step, position: stopPoint(job, 'pickup')};
    const atDrop = {...step, position: stopPoint(job, 'drop')};
    const signature = {
      receiverName: job.receiverName,
      png: SIGNATURE,
    };

    await recordStep(db, driverId, {...atPickup, status: 'at_pickup'});
    await recordStep(db, driverId, {...atPickup, status: 'picked_up'});
    await recordStep(
      db,
      driverId,
      fails
        ? {...atDrop, status: 'failed', reason: 'receiver_absent'}
        : {...atDrop, status: 'delivered', signature},
    );
    await moveIntoPast(db.query, job.id, hoursAgo);
  }
}

async function seed(db: Database): Promise<void> {
  const driverId = await createApprovedDriver(db);
  await db.query('UPDATE drivers SET online = true');
  await db.query(
    'INSERT INTO driver_positions (driver_id, lat, lng, accuracy_m, recorded_at) VALUES ($1, $2, $3, 5, now())',
    [driverId, HOME.lat, HOME.lng],
  );
  for (const [index, hoursAgo] of PAST_JOBS_HOURS_AGO.entries()) {
    await playJob(db, driverId, hoursAgo, index % 6 === 2);
  }
  await db.query('UPDATE drivers SET online = false');
  await db.query('DELETE FROM mail_outbox');
}

/** Gives an empty database one approved driver with some history: all of it or, if interrupted, none. */
export function seedOnce(db: Database): Promise<void> {
  return db.transaction(async query => {
    if ((await query('SELECT FROM drivers LIMIT 1')).length === 0) {
      await seed({query, transaction: work => work(query)});
    }
  });
}
