import {purgeOldPings} from '../../server/src/location/queries';
import {setUpBackend, sql} from '../support/backend';
import {
  anApprovedDriver,
  anOnlineDriver,
  ping,
  secondsFromNow,
  storedPings,
} from '../support/drivers';
import {DEPOT, DROP, northOf} from '../support/places';

setUpBackend();

const ACROSS_TOWN = northOf(DEPOT, 4000);
const pingAgo = (seconds, point, fields = {}) =>
  ping(point, {recordedAt: secondsFromNow(-seconds), ...fields});

let driver;
beforeEach(async () => {
  driver = await anApprovedDriver();
  await driver.patch('/drivers/me', {online: true});
});

async function latestPosition({id} = driver) {
  return (
    await sql('SELECT lat, lng FROM live_positions WHERE driver_id = $1', [id])
  )[0];
}

test('every ping of a batch is stored by the time it is acknowledged', async () => {
  await driver.sendPings(pingAgo(5, DEPOT), ping(DROP, {speedMps: null}));

  expect(await storedPings(driver)).toMatchObject([
    {...DEPOT, speed_mps: 5},
    {...DROP, speed_mps: null},
  ]);
});

test("an offline driver's pings are acknowledged and not stored", async () => {
  await driver.patch('/drivers/me', {online: false});

  expect((await driver.sendPings(ping(DEPOT))).status).toBe(200);
  expect(await storedPings(driver)).toEqual([]);
});

test('pings that arrive together each go to their own driver', async () => {
  const drivers = await Promise.all(
    Array.from({length: 8}, () => anOnlineDriver()),
  );
  const places = drivers.map((_driver, index) => northOf(DROP, index * 100));

  await Promise.all(
    drivers.map((each, index) => each.sendPings(ping(places[index]))),
  );

  expect(await Promise.all(drivers.map(each => latestPosition(each)))).toEqual(
    places,
  );
});

test('extreme but valid numbers do not fail the batch', async () => {
  await driver.sendPings(pingAgo(300, {lat: 0, lng: 0}));

  const extreme = ping(
    {lat: 5e-324, lng: 1e-200},
    {accuracyM: 1e308, speedMps: 5e-324},
  );

  expect((await driver.sendPings(extreme)).status).toBe(200);
});

describe('the latest position', () => {
  test('is the newest by recorded time, whatever the order in the batch', async () => {
    await driver.sendPings(pingAgo(1, DROP), pingAgo(30, DEPOT));

    expect(await latestPosition()).toEqual(DROP);
  });

  const UNTRUSTED = [
    ['late', () => pingAgo(60, ACROSS_TOWN)],
    ['future-dated', () => pingAgo(-900, ACROSS_TOWN)],
    ['very coarse', () => ping(ACROSS_TOWN, {accuracyM: 3000})],
  ];

  test.each(UNTRUSTED)('is not moved by a %s fix', async (_kind, untrusted) => {
    await driver.sendPings(pingAgo(10, DEPOT));

    await driver.sendPings(untrusted());

    expect(await latestPosition()).toEqual(DEPOT);
  });

  test.each(UNTRUSTED)(
    'follows a good fix that shares its batch with a %s one',
    async (_kind, untrusted) => {
      await driver.sendPings(pingAgo(2, DROP), untrusted());

      expect(await latestPosition()).toEqual(DROP);
    },
  );

  test('is not frozen by a future-dated fix', async () => {
    await driver.sendPings(pingAgo(-900, ACROSS_TOWN));

    await driver.sendPings(ping(DROP));

    expect(await latestPosition()).toEqual(DROP);
  });

  test('follows a coarse fix once that shows the driver has left an old position', async () => {
    await driver.sendPings(pingAgo(300, DEPOT));

    await driver.sendPings(ping(ACROSS_TOWN, {accuracyM: 1000}));

    expect(await latestPosition()).toEqual(ACROSS_TOWN);
  });

  test('stays live while the phone repeats its last fix', async () => {
    const lastFix = pingAgo(180, DEPOT);
    await driver.sendPings(lastFix);
    await sql(`UPDATE driver_positions SET heard_at = recorded_at`);

    await driver.sendPings(lastFix);

    expect(await latestPosition()).toEqual(DEPOT);
  });
});

test('the purge removes pings older than the retention, and no others', async () => {
  await sql(
    `INSERT INTO location_pings (driver_id, lat, lng, accuracy_m, recorded_at)
     SELECT $1, days, 0, 5, now() - make_interval(days => days) FROM unnest(ARRAY[29, 31]) days`,
    [driver.id],
  );

  await purgeOldPings(sql, 30);

  expect(await storedPings(driver)).toMatchObject([{lat: 29}]);
});
