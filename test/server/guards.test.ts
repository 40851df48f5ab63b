import {canMove, haversineM, ORDER_STATUSES} from '@waybill/contract';
import fc from 'fast-check';
import {setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anOnlineDriver,
  aPendingDriver,
  PROFILE,
  setDriverStatus,
  storedDriver,
} from '../support/drivers';
import {
  aJob,
  anOffer,
  anOrder,
  aPickup,
  book,
  report,
  setOrderStatus,
  stepsOf,
} from '../support/orders';
import {DROP} from '../support/places';

setUpBackend();

describe('the database and the phone agree', () => {
  test('on every state move', async () => {
    const moves = await sql(
      `SELECT a AS from, b AS to, order_can_move(a, b) AS allowed
       FROM unnest(enum_range(NULL::order_status)) a, unnest(enum_range(NULL::order_status)) b ORDER BY a, b`,
    );

    expect(moves).toEqual(
      ORDER_STATUSES.flatMap(from =>
        ORDER_STATUSES.map(to => ({from, to, allowed: canMove(from, to)})),
      ),
    );
  });

  test('on distances', async () => {
    const degrees = limit =>
      fc
        .integer({min: -limit * 1e6, max: limit * 1e6})
        .map(micro => micro / 1e6);
    const point = fc.record({lat: degrees(90), lng: degrees(180)});

    await fc.assert(
      fc.asyncProperty(point, point, async (a, b) => {
        const [{metres}] = await sql(
          'SELECT haversine_m($1, $2, $3, $4) AS metres',
          [a.lat, a.lng, b.lat, b.lng],
        );
        expect(metres).toBeCloseTo(haversineM(a, b), 0);
      }),
      {seed: 1},
    );
  });
});

describe('plain SQL on an order', () => {
  const assign = (order, driver) =>
    sql(`UPDATE orders SET status = 'accepted', driver_id = $2 WHERE id = $1`, [
      order.id,
      driver.id,
    ]);

  test('cannot cancel it after the pickup, and is told what it can do', async () => {
    const job = await aJob(await anOnlineDriver(), {status: 'picked_up'});

    await expect(setOrderStatus(job, 'cancelled')).rejects.toThrow(
      `Order ${job.reference} is picked_up, so it cannot become cancelled. It can become: delivered, failed.`,
    );
  });

  test('cannot deliver it without a signature', async () => {
    const job = await aJob(await anOnlineDriver(), {status: 'picked_up'});

    await expect(setOrderStatus(job, 'delivered')).rejects.toThrow(
      'only against a signature',
    );
  });

  test('cannot fail it without a reason', async () => {
    await expect(setOrderStatus(await anOrder(), 'failed')).rejects.toThrow(
      'Set status_reason',
    );
  });

  test('cannot book it in any status but open', async () => {
    await expect(anOrder({status: 'delivered'})).rejects.toThrow(
      'must be open',
    );
  });

  test('cannot give it to a driver at the cap', async () => {
    const driver = await anOnlineDriver({maxActiveJobs: 1});
    await aJob(driver);

    await expect(assign(await anOffer(), driver)).rejects.toThrow(
      'max_active_jobs',
    );
  });

  test('cannot give it to a driver who is not eligible', async () => {
    await anOnlineDriver();

    await expect(
      assign(await anOffer(), await aPendingDriver()),
    ).rejects.toThrow('an online driver');
  });

  test('cannot hand it from one driver to another', async () => {
    const job = await aJob(await anOnlineDriver());

    await expect(assign(job, await anOnlineDriver())).rejects.toThrow(
      'gets its driver once',
    );
  });

  test("leaves an event that inherits nothing from the driver's last step", async () => {
    const driver = await anOnlineDriver();
    const job = await aJob(driver);
    await report(driver, job, 'at_pickup', {
      position: DROP,
      reason: 'The pin is wrong',
    });

    await setOrderStatus(job, 'cancelled');

    expect((await stepsOf(job)).at(-1)).toMatchObject({
      to_status: 'cancelled',
      reason: null,
      lat: null,
    });
  });

  test('cannot send its driver to another pickup point', async () => {
    const job = await aJob(await anOnlineDriver());

    await expect(
      sql('UPDATE orders SET pickup_point_id = $2 WHERE id = $1', [
        job.id,
        (await aPickup()).id,
      ]),
    ).rejects.toThrow('keeps its pickup point');
  });

  test('cannot move its pickup point while the driver is on the way', async () => {
    const job = await aJob(await anOnlineDriver());

    await expect(
      sql('UPDATE pickup_points SET lat = 53 WHERE id = $1', [
        job.pickup_point_id,
      ]),
    ).rejects.toThrow('on the way');
  });

  test('may write the phone and currency as people do', async () => {
    expect(
      await anOrder({receiver_phone: '+49 (0)30 23125-142', currency: 'eur'}),
    ).toMatchObject({
      receiver_phone: '+493023125142',
      currency: 'EUR',
    });
  });

  test.each([
    [{receiver_phone: '030 23125142'}, 'country code'],
    [{drop_lat: 91}, 'latitude_must_be_within_90_degrees'],
    [{weight_kg: 'NaN'}, 'weight_must_be_above_0'],
    [{payout_amount: -1}, 'payout_must_be_0_or_more'],
  ])('cannot book %j', async (fields, why) => {
    await expect(anOrder(fields)).rejects.toThrow(why);
  });

  test('gets a reference that is easy to read out', async () => {
    for (const {reference} of await book(50)) {
      expect(reference).toMatch(/^[^01ILO\Wa-z]{3}-[^01ILO\Wa-z]{3}$/);
    }
  });
});

describe('plain SQL on a driver', () => {
  test('forces a suspended one offline', async () => {
    const driver = await anOnlineDriver();

    await setDriverStatus(driver, 'suspended');

    expect(await storedDriver(driver)).toMatchObject({online: false});
  });

  test('cannot approve one without a vehicle', async () => {
    const {body: driver} = await (await anAccount()).post('/drivers', PROFILE);

    await expect(setDriverStatus(driver, 'approved')).rejects.toThrow(
      'without a vehicle',
    );
  });

  test('cannot reject one who holds a parcel, which would hide it from them', async () => {
    const driver = await anOnlineDriver();
    await aJob(driver, {status: 'picked_up'});

    await expect(
      setDriverStatus(driver, 'rejected', 'Licence expired'),
    ).rejects.toThrow('Suspend them instead');
  });

  test('cannot reject one without a reason', async () => {
    await expect(
      setDriverStatus(await aPendingDriver(), 'rejected'),
    ).rejects.toThrow('rejection_reason');
  });

  test('cannot bring back one who deleted their account', async () => {
    const driver = await aPendingDriver();
    await driver.delete('/drivers/me');

    await expect(setDriverStatus(driver, 'pending')).rejects.toThrow(
      'deleted their account',
    );
  });

  test("can change every driver's cap at once, deleted ones among them", async () => {
    await (await aPendingDriver()).delete('/drivers/me');

    await sql('UPDATE drivers SET max_active_jobs = 8');

    expect(await sql('SELECT DISTINCT max_active_jobs FROM drivers')).toEqual([
      {max_active_jobs: 8},
    ]);
  });
});
