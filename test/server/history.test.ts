import {findEarnings} from '../../server/src/jobs/earnings';
import {setUpBackend, sql} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {
  accept,
  aJob,
  backdate,
  offeredOrders,
  report,
  setOrderStatus,
} from '../support/orders';

setUpBackend();

let driver;
beforeEach(async () => {
  driver = await anOnlineDriver({maxActiveJobs: 50});
});

describe('history', () => {
  const page = async (query = '') =>
    (await driver.get(`/orders/history${query}`)).body;

  test('lists delivered and failed jobs, newest first, and no others', async () => {
    const delivered = await aJob(driver, {status: 'delivered'});
    const failed = await aJob(driver);
    await report(driver, failed, 'failed', {reason: 'damaged'});
    await setOrderStatus(await aJob(driver), 'cancelled');
    await aJob(driver);

    expect(await page()).toMatchObject({
      orders: [{id: failed.id}, {id: delivered.id}],
      nextCursor: null,
    });
  });

  test('pages through jobs that ended at one instant, skipping none', async () => {
    const orders = await offeredOrders(35);
    await accept(driver, ...orders);
    await sql(
      `UPDATE orders SET status = 'failed', status_reason = 'damaged' WHERE driver_id = $1`,
      [driver.id],
    );

    const first = await page();
    const second = await page(`?cursor=${first.nextCursor}`);

    const sortedIds = jobs => jobs.map(job => job.id).sort();
    expect(first.orders).toHaveLength(30);
    expect(sortedIds([...first.orders, ...second.orders])).toEqual(
      sortedIds(orders),
    );
  });

  test("no longer gives the receiver's phone", async () => {
    await aJob(driver, {status: 'delivered'});

    expect((await page()).orders).toMatchObject([{receiverPhone: null}]);
  });
});

describe('totals', () => {
  const deliver = (payout_amount, currency = 'EUR') =>
    aJob(driver, {status: 'delivered', payout_amount, currency});
  const thisMonth = async () =>
    (await driver.get('/earnings?timeZone=UTC')).body.month;

  async function deliveriesAfterSigningAt(signedAt, timeZone, now) {
    await backdate(await deliver('8.40'), signedAt);
    const {day, week, month} = await findEarnings(
      sql,
      driver.id,
      timeZone,
      new Date(now),
    );
    return {
      day: day.deliveries,
      week: week.deliveries,
      month: month.deliveries,
    };
  }

  test('are exact, and one per currency', async () => {
    await deliver('0.10');
    await deliver('0.20');
    await deliver('25.00', 'PLN');

    expect(await thisMonth()).toEqual({
      deliveries: 3,
      totals: [
        {amount: '0.30', currency: 'EUR'},
        {amount: '25.00', currency: 'PLN'},
      ],
    });
  });

  test('leave out failed jobs', async () => {
    await report(driver, await aJob(driver), 'failed', {reason: 'damaged'});

    expect(await thisMonth()).toEqual({deliveries: 0, totals: []});
  });

  test.each([
    ['2027-01-31T23:55:00-03:00', 1],
    ['2027-02-01T00:20:00-03:00', 0],
  ])(
    'at %s count %i for 23:50 on 31 January in São Paulo',
    async (now, month) => {
      expect(
        await deliveriesAfterSigningAt(
          '2027-01-31T23:50:00-03:00',
          'America/Sao_Paulo',
          now,
        ),
      ).toMatchObject({month});
    },
  );

  test.each([
    ['Sunday night', '2027-01-03T23:59:00+01:00', 0],
    ['Monday morning', '2027-01-04T00:00:00+01:00', 1],
  ])('start the week on Monday: %s', async (_when, signedAt, week) => {
    expect(
      await deliveriesAfterSigningAt(
        signedAt,
        'Europe/Berlin',
        '2027-01-10T12:00:00Z',
      ),
    ).toEqual({day: 0, week, month: 1});
  });

  test('start the month at its own midnight when the clocks have changed since', async () => {
    expect(
      await deliveriesAfterSigningAt(
        '2026-10-01T00:30:00+02:00',
        'Europe/Berlin',
        '2026-10-30T12:00:00Z',
      ),
    ).toMatchObject({month: 1});
  });
});
