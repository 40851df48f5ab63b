import {setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anOnlineDriver,
  aPendingDriver,
  ping,
  requestCode,
  setDriverStatus,
  storedPings,
} from '../support/drivers';
import {refusal} from '../support/http';
import {aJob, signaturesOf, storedOrder} from '../support/orders';
import {DEPOT} from '../support/places';

setUpBackend();

async function everyRowAsText() {
  const tables = await sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rows = await Promise.all(
    tables.map(({tablename}) => sql(`SELECT t::text FROM ${tablename} t`)),
  );
  return JSON.stringify(rows);
}

test('leaves nothing personal in any table', async () => {
  const driver = await anOnlineDriver({
    profile: {fullName: 'Zebulon Quill', phone: '+493023125777'},
    vehicle: {plate: 'ZQ7777'},
    at: {lat: 52.5312345, lng: 13.365},
  });
  await aJob(driver, {status: 'delivered'});
  await driver.post('/tickets', {
    subject: 'My bank',
    body: 'Please change my IBAN',
  });
  await requestCode(driver.email);
  const traces = [
    driver.email,
    'Zebulon',
    '3023125777',
    'ZQ7777',
    `licences/${driver.id}`,
    '52.5312345',
    'IBAN',
  ];
  const tracesIn = text => traces.filter(trace => text.includes(trace));
  expect(tracesIn(await everyRowAsText())).toEqual(traces);

  await driver.delete('/drivers/me');

  expect(tracesIn(await everyRowAsText())).toEqual([]);
});

test('keeps a delivered order with its signature and an anonymous driver id', async () => {
  const driver = await anOnlineDriver();
  const order = await aJob(driver, {status: 'delivered'});

  await driver.delete('/drivers/me');

  expect(await storedOrder(order)).toMatchObject({
    status: 'delivered',
    driver_id: driver.id,
  });
  expect(await signaturesOf(order)).toHaveLength(1);
});

test('leaves no ping that was in flight', async () => {
  const driver = await anOnlineDriver();
  const keepPinging = async () => {
    for (let sent = 0; sent < 10; sent++) {
      await driver.sendPings(ping(DEPOT));
    }
  };

  await Promise.all([
    keepPinging(),
    keepPinging(),
    driver.delete('/drivers/me'),
  ]);

  expect(await storedPings(driver)).toEqual([]);
});

test('is refused while the driver holds a job', async () => {
  const driver = await anOnlineDriver();
  await aJob(driver);

  expect(await driver.delete('/drivers/me')).toMatchObject(
    refusal(409, 'has_active_jobs'),
  );
});

test.each(['pending', 'rejected', 'suspended'])(
  'is open to a %s driver',
  async status => {
    const driver = await aPendingDriver();
    await setDriverStatus(driver, status, 'Blurred photo');

    expect((await driver.delete('/drivers/me')).status).toBe(200);
  },
);

test('is open to an account that never began onboarding', async () => {
  const account = await anAccount();

  await account.delete('/drivers/me');

  expect(await everyRowAsText()).not.toContain(account.email);
});

test('revokes the token', async () => {
  const driver = await aPendingDriver();

  await driver.delete('/drivers/me');

  expect((await driver.get('/drivers/me')).status).toBe(401);
});
