import {setUpBackend, sql} from '../support/backend';
import {
  anAccount,
  anOnlineDriver,
  aPendingDriver,
  setDriverStatus,
} from '../support/drivers';
import {eventually} from '../support/eventually';
import {listenForPushes, openPushSocket} from '../support/listeners';
import {
  accept,
  aJob,
  anOffer,
  book,
  expireOffer,
  setOrderStatus,
} from '../support/orders';

setUpBackend();

const ofType = (pushes, type) =>
  pushes.events.filter(event => event.type === type);

test.each([
  ['approved', {type: 'approved'}],
  ['rejected', {type: 'rejected', reason: 'Blurred photo'}],
  ['suspended', {type: 'suspended'}],
])("the operator's UPDATE to %s reaches the phone", async (status, event) => {
  const driver = await aPendingDriver();
  const pushes = await listenForPushes(driver);

  await setDriverStatus(driver, status, 'Blurred photo');

  await pushes.receives(event);
});

describe('an online driver', () => {
  let driver, pushes;
  beforeEach(async () => {
    driver = await anOnlineDriver();
    pushes = await listenForPushes(driver);
  });

  test('hears only of orders that they may take', async () => {
    await anOnlineDriver({vehicle: {type: 'truck'}});
    await anOffer({required_vehicle: 'truck'});

    const order = await anOffer();

    await eventually(() =>
      expect(ofType(pushes, 'offer')).toEqual([
        {type: 'offer', orderIds: [order.id]},
      ]),
    );
  });

  test('hears of a later round silently', async () => {
    const order = await anOffer();

    await expireOffer(order, 15);

    await eventually(() =>
      expect(ofType(pushes, 'offer_repeated')).toHaveLength(2),
    );
    expect(ofType(pushes, 'offer')).toHaveLength(1);
  });

  test('hears of 300 orders booked at once in a few events', async () => {
    await book(300);

    await eventually(() =>
      expect(
        ofType(pushes, 'offer').flatMap(event => event.orderIds),
      ).toHaveLength(300),
    );
    expect(ofType(pushes, 'offer').length).toBeLessThanOrEqual(5);
  });

  test('hears that another driver took an order', async () => {
    const order = await anOffer();

    await accept(await anOnlineDriver(), order);

    await pushes.receives({type: 'offer_gone', orderIds: [order.id]});
  });

  test('hears that an offer was withdrawn', async () => {
    const order = await anOffer();

    await setOrderStatus(order, 'cancelled');

    await pushes.receives({type: 'offer_gone', orderIds: [order.id]});
  });

  test('hears that their job was cancelled', async () => {
    const job = await aJob(driver);

    await setOrderStatus(job, 'cancelled');

    await pushes.receives({type: 'cancelled', orderId: job.id});
  });

  test('hears that the operator edited their job', async () => {
    const job = await aJob(driver);

    await sql(`UPDATE orders SET notes = 'Side door' WHERE id = $1`, [job.id]);

    await pushes.receives({type: 'changed'});
  });
});

describe('a socket is closed as unauthorized', () => {
  test.each([
    ['an unknown token', '{"token":"guess"}'],
    ['a first message that is not JSON', 'hello'],
  ])('for %s', async (_cause, hello) => {
    expect(await (await openPushSocket(hello)).closeCode).toBe(4401);
  });

  test('when its driver signs in on another phone', async () => {
    const driver = await aPendingDriver();
    const pushes = await listenForPushes(driver);

    await anAccount(driver.email);

    expect(await pushes.closeCode).toBe(4401);
  });
});
