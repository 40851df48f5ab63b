import {setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anApprovedDriver,
  anOnlineDriver,
  aPendingDriver,
  PROFILE,
  secondsFromNow,
  setDriverStatus,
} from '../support/drivers';
import {aJob, anOrder, report, setOrderStatus, sign} from '../support/orders';
import {DEPOT, DROP, northOf} from '../support/places';

setUpBackend();

test('drivers_awaiting_approval lists complete applications alone', async () => {
  const applicant = await aPendingDriver();
  await (await anAccount()).post('/drivers', PROFILE);
  await anApprovedDriver();

  expect(
    await sql('SELECT email, vehicle FROM drivers_awaiting_approval'),
  ).toEqual([{email: applicant.email, vehicle: 'car'}]);
});

test('live_orders lists unfinished orders with their tracking tokens', async () => {
  const driver = await anOnlineDriver();
  const {tracking_token} = await aJob(driver);
  await aJob(driver, {status: 'delivered'});

  expect(await sql('SELECT tracking_token, driver FROM live_orders')).toEqual([
    {tracking_token, driver: 'Sam Keller'},
  ]);
});

test('open_tickets lists tickets until they have a reply', async () => {
  const driver = await aPendingDriver();
  await driver.post('/tickets', {
    subject: 'Answered',
    body: 'When will I be paid?',
  });
  await driver.post('/tickets', {
    subject: 'Open',
    body: 'When will I be paid?',
  });
  await sql(
    `UPDATE support_tickets SET reply = 'Friday' WHERE subject = 'Answered'`,
  );

  expect(await sql('SELECT subject FROM open_tickets')).toEqual([
    {subject: 'Open'},
  ]);
});

describe('needs_attention', () => {
  const problemsOf = async ({reference}) =>
    (
      await sql('SELECT * FROM needs_attention WHERE reference = $1', [
        reference,
      ])
    ).map(row => `${row.problem}: ${row.detail}`);

  let driver;
  beforeEach(async () => {
    driver = await anOnlineDriver();
  });

  test.each(['picked_up', 'delivered'])(
    'leaves out a %s job that went well',
    async status => {
      expect(await problemsOf(await aJob(driver, {status}))).toEqual([]);
    },
  );

  test('shows an order that nobody has taken for five minutes', async () => {
    const order = await anOrder({
      required_vehicle: 'truck',
      created_at: secondsFromNow(-301),
    });

    expect(await problemsOf(order)).toEqual([
      'nobody takes it: no driver has been eligible',
    ]);
  });

  test('shows a silent driver with a parcel', async () => {
    const job = await aJob(driver, {status: 'picked_up'});
    await sql(
      `UPDATE driver_positions SET heard_at = now() - interval '3 minutes'`,
    );

    expect(await problemsOf(job)).toEqual([
      'driver silent: the order is picked_up',
    ]);
  });

  test('shows a suspended driver with a parcel', async () => {
    const job = await aJob(driver, {status: 'picked_up'});
    await setDriverStatus(driver, 'suspended');

    expect(await problemsOf(job)).toEqual([
      'driver suspended: the order is picked_up',
    ]);
  });

  test('shows a late report on a cancelled order', async () => {
    const job = await aJob(driver, {status: 'at_pickup'});
    await setOrderStatus(job, 'cancelled');
    await report(driver, job, 'picked_up');

    expect(await problemsOf(job)).toEqual([
      'late report: reported picked_up, but the order is cancelled',
    ]);
  });

  test('shows an arrival far from the pickup', async () => {
    const job = await aJob(driver);
    await report(driver, job, 'at_pickup', {
      position: northOf(DEPOT, 900),
      reason: 'Road closed',
    });

    expect(await problemsOf(job)).toEqual([
      'arrived far away: 900 m from the pickup: Road closed',
    ]);
  });

  test.each([
    [northOf(DROP, 700), 'signed far away: 700 m from the drop'],
    [undefined, 'signed far away: no position'],
  ])('shows a signature taken at %j', async (position, problem) => {
    const job = await aJob(driver, {status: 'picked_up'});
    await sign(driver, job, {position});

    expect(await problemsOf(job)).toEqual([problem]);
  });
});
