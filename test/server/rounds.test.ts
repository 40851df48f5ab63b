import {setUpBackend} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {eventually} from '../support/eventually';
import {
  anOffer,
  anOrder,
  aPickup,
  expireOffer,
  offeredIds,
  offeredOrders,
  statusOf,
  storedOrder,
  untilOfferedAgain,
  untilStatus,
} from '../support/orders';

setUpBackend();

/** Returns once a whole sweep has run, so that a test can say what the sweep left alone. */
async function afterASweep() {
  const elsewhere = {lat: -33.9, lng: 18.4};
  await anOnlineDriver({at: elsewhere});
  const marker = await anOffer({pickup: await aPickup(elsewhere)});
  await expireOffer(marker, 20);
  await untilOfferedAgain(marker);
}

describe('a round', () => {
  test('does not start while nobody is eligible', async () => {
    const order = await anOrder();

    await afterASweep();

    expect(await statusOf(order)).toBe('open');
  });

  test('starts when a driver becomes eligible', async () => {
    const order = await anOrder();

    const driver = await anOnlineDriver();

    await eventually(async () =>
      expect(await offeredIds(driver)).toEqual([order.id]),
    );
  });

  test('lasts 45 seconds', async () => {
    await anOnlineDriver();

    const {status_at, offer_expires_at} = await storedOrder(await anOffer());

    expect(
      (Date.parse(offer_expires_at) - Date.parse(status_at)) / 1000,
    ).toBeCloseTo(45, 1);
  });

  test('is followed by a rest', async () => {
    await anOnlineDriver();
    const order = await anOffer();

    await expireOffer(order);
    await afterASweep();

    expect(await statusOf(order)).toBe('open');
  });

  test('is repeated after 15 seconds of rest', async () => {
    const driver = await anOnlineDriver();
    const order = await anOffer();

    await expireOffer(order, 15);

    await eventually(async () =>
      expect(await offeredIds(driver)).toEqual([order.id]),
    );
  });

  test('brings together the orders that wait at one pickup point', async () => {
    await anOnlineDriver();
    const pickup = await aPickup();
    const [early, late] = await offeredOrders(2, {pickup});
    await expireOffer(early, 15);
    await afterASweep();

    await expireOffer(late, 15);

    expect(await untilOfferedAgain(late)).toBe(await untilOfferedAgain(early));
  });

  test('for a new order takes a resting neighbour along', async () => {
    const driver = await anOnlineDriver();
    const pickup = await aPickup();
    const resting = await anOffer({pickup});
    await expireOffer(resting);
    await untilStatus(resting, 'open');

    const fresh = await anOffer({pickup});

    expect(await offeredIds(driver)).toEqual([resting.id, fresh.id]);
  });
});
