import {screen} from '@testing-library/react-native';
import {findEarnings} from '../../server/src/jobs/earnings';
import {setUpBackend, sql} from '../support/backend';
import {storedPings} from '../support/drivers';
import {PNG_BASE64} from '../support/images';
import {deliver, onJob, online} from '../support/journeys';
import {anOffer, backdate, signaturesOf, untilStatus} from '../support/orders';
import {sees, tap} from '../support/user';

setUpBackend();

const MINUTE = 60_000;
const minutesFromNow = time =>
  Math.abs(Math.round((Date.parse(time) - Date.now()) / MINUTE));

describe('signed with no network at 23:50 on 31 January in São Paulo, and then killed', () => {
  let phone, driver, job;
  beforeEach(async () => {
    ({phone, driver, job} = await onJob('picked_up'));
    await backdate(job, '2026-01-31T23:00:00-03:00');
    await phone.kill();
    await phone.set({connected: false});
    phone.clockSkewMs = Date.parse('2026-01-31T23:50:01-03:00') - Date.now();
    phone.disk.values.set('storage:clock-offset', '0');
    phone.launch();
    await tap(/^Next stop/);
    await deliver(job);
    phone.clockSkewMs = 0;
    await phone.restart();
  });

  test('the app opens signed in, with the update waiting', async () => {
    await sees('Offline – 1 update waiting');
  });

  test('History shows the job and its signature', async () => {
    await tap('History');

    await tap(/Signed by Mira Novak/);

    expect(
      (await screen.findByLabelText('Signature of Mira Novak')).props.source
        .uri,
    ).toContain(PNG_BASE64);
  });

  test('the server gets the original time', async () => {
    await phone.set({connected: true});

    await untilStatus(job, 'delivered');
    expect((await signaturesOf(job))[0].signed_at).toMatch(/^2026-02-01T02:50/);
  });

  test('the delivery counts in January, not February', async () => {
    await phone.set({connected: true});
    await untilStatus(job, 'delivered');

    const monthAt = async now =>
      (await findEarnings(sql, driver.id, 'America/Sao_Paulo', new Date(now)))
        .month.deliveries;
    expect([
      await monthAt('2026-01-31T23:59:00-03:00'),
      await monthAt('2026-02-01T00:20:00-03:00'),
    ]).toEqual([1, 0]);
  });
});

describe.each([
  ['fast', 15 * MINUTE],
  ['slow', -15 * MINUTE],
])("with the phone's clock 15 minutes %s", (_how, clockSkewMs) => {
  test('a countdown starts near 45 seconds and runs', async () => {
    await online({clockSkewMs});

    await anOffer();

    await sees(/^0:(3\d|4[0-4])$/);
  });

  test('pings count, at the right time', async () => {
    const {driver} = await online({clockSkewMs});

    expect(minutesFromNow((await storedPings(driver))[0].recorded_at)).toBe(0);
  });

  test('a signature has the right time, even after a restart with no network', async () => {
    const {phone, job} = await onJob('picked_up', {clockSkewMs});
    await phone.set({connected: false});
    await phone.restart();
    await tap(/^Next stop/);
    await deliver(job);

    await phone.set({connected: true});

    await untilStatus(job, 'delivered');
    expect(
      minutesFromNow(JSON.parse(phone.network.sent(/signature$/)[0].body).at),
    ).toBe(0);
  });
});

test('a step whose entry is damaged can be taken again, and then the signature behind it goes', async () => {
  const {phone, job} = await onJob('at_pickup');
  await phone.set({connected: false});
  await tap('Picked up');
  await deliver(job);
  const [key] = [...phone.disk.values].find(([, value]) =>
    value.includes('"kind":"status"'),
  );
  phone.disk.values.set(key, '{"id":');
  await phone.restart();
  await phone.set({connected: true});
  await tap(/^Next stop/);

  await tap('Picked up');

  await untilStatus(job, 'delivered');
  expect(phone.disk.values.get(key)).toBe('{"id":');
});

test('saved jobs of the wrong shape are fetched again', async () => {
  const {phone, driver} = await onJob();
  await phone.kill();
  const key = `storage:${driver.email}/cache`;
  phone.disk.values.set(
    key,
    phone.disk.values.get(key).replace('pickupPoint', 'renamed'),
  );

  phone.launch();

  await sees('Next stop');
});

test("yesterday's saved totals are not shown as today's", async () => {
  const {phone} = await online();
  await tap('History');
  await sees('Today · 0 deliveries');
  await phone.set({connected: false});
  phone.clockSkewMs += 25 * 60 * MINUTE;

  await phone.restart();
  await tap('History');

  await sees(/^Your totals will show once/);
});
