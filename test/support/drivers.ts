import {randomUUID} from 'node:crypto';
import {startSession} from '../../server/src/auth/sessions';
import {backend, sql} from './backend';
import {client} from './http';
import {PNG} from './images';
import {DEPOT} from './places';

export const PROFILE = {
  fullName: 'Sam Keller',
  phone: '+493023125000',
  country: 'DE',
};

export function newEmail() {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(email) {
  await client().post('/auth/code', {email});
  return backend.inbox.lastCodeFor(email);
}

export function vehicleForm({licencePhoto = PNG, ...fields} = {}) {
  const form = new FormData();
  const vehicle = {
    type: 'car',
    plate: 'BMU123E',
    makeModel: 'Skoda Octavia',
    capacityKg: 350,
    ...fields,
  };
  Object.entries(vehicle).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  if (licencePhoto) {
    form.append('licencePhoto', new Blob([licencePhoto]), 'licence.jpg');
  }
  return form;
}

export function ping(point, fields = {}) {
  return {
    ...point,
    accuracyM: 8,
    speedMps: 5,
    recordedAt: new Date().toISOString(),
    ...fields,
  };
}

export function secondsFromNow(seconds) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export async function anAccount(email = newEmail()) {
  const {token} = await startSession(sql, email);
  return {email, token, ...client(token)};
}

export async function aPendingDriver({profile = {}, vehicle = {}} = {}) {
  const account = await anAccount();
  await account.post('/drivers', {...PROFILE, ...profile});
  const {body} = await account.post('/vehicles', vehicleForm(vehicle));
  expect(body).toMatchObject({status: 'pending'});
  return {
    ...account,
    id: body.id,
    sendPings: (...pings) => account.post('/pings', {pings}),
  };
}

export function setDriverStatus(driver, status, reason = null) {
  return sql(
    'UPDATE drivers SET status = $2, rejection_reason = $3 WHERE id = $1',
    [driver.id, status, reason],
  );
}

export async function anApprovedDriver({maxActiveJobs = 5, ...details} = {}) {
  const driver = await aPendingDriver(details);
  await sql(
    `UPDATE drivers SET status = 'approved', max_active_jobs = $2 WHERE id = $1`,
    [driver.id, maxActiveJobs],
  );
  return driver;
}

export async function anOnlineDriver({at = DEPOT, ...details} = {}) {
  const driver = await anApprovedDriver(details);
  await driver.patch('/drivers/me', {online: true});
  await driver.sendPings(ping(at));
  return driver;
}

export async function storedDriver({id}) {
  return (await sql('SELECT * FROM drivers WHERE id = $1', [id]))[0];
}

export function storedPings({id}) {
  return sql('SELECT * FROM location_pings WHERE driver_id = $1 ORDER BY id', [
    id,
  ]);
}
