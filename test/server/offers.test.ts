import {setUpBackend, sql} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {eventually} from '../support/eventually';
import {
  aJob,
  anOffer,
  anOrder,
  aPickup,
  decline,
  expireOffer,
  offeredIds,
  offeredOrders,
  statusOf,
  storedOrder,
  untilStatus,
} from '../support/orders';
import {DEPOT, northOf} from '../support/places';

setUpBackend();

/** Returns once a whole sweep has run, so that a test can say what the sweep left alone. */
async function afterASweep() {
  const elsewhere = {lat: -33.9, lng: 18.4};
  await anOnlineDriver({at: elsewhere});
  const marker = await anOffer({pickup: await aPickup(elsewhere)});
  await expireOffer(marker, 20);
  await untilOfferedAgain(marker);
}

function untilOfferedAgain(order) {
  return eventually(async () => {
    const {offer_expires_at} = await storedOrder(order);
    expect(Date.parse(offer_expires_at)).toBeGreaterThan(Date.now());
    return offer_expires_at;
  });
}

describe('who sees an order', () => {
  // A driver who can take anything, so that each order is on offer to someone.
  beforeEach(() =>
    anOnlineDriver({vehicle: {type: 'truck', capacityKg: 30_000}}),
  );

  async function sees(driver, orderFields = {}) {
    const order = await anOffer(orderFields);
    return (await offeredIds(driver)).includes(order.id);
  }

  test.each([
    ['bike', 'motorcycle', false],
    ['motorcycle', 'cargo_van', false],
    ['cargo_van', 'truck', false],
    ['car', 'car', true],
    ['cargo_van', 'motorcycle', true],
  ])(
    'a %s, for an order that needs a %s: %s',
    async (type, required_vehicle, seen) => {
      expect(
        await sees(await anOnlineDriver({vehicle: {type}}), {required_vehicle}),
      ).toBe(seen);
    },
  );

  test.each([
    [20, true],
    [20.1, false],
  ])('a capacity of 20 kg, for %d kg: %s', async (weight_kg, seen) => {
    expect(
      await sees(await anOnlineDriver({vehicle: {capacityKg: 20}}), {
        weight_kg,
      }),
    ).toBe(seen);
  });

  test.each([
    [14_990, true],
    [-14_990, true],
    [15_010, false],
  ])('a driver %i m north of the pickup: %s', async (metres, seen) => {
    expect(await sees(await anOnlineDriver({at: northOf(DEPOT, metres)}))).toBe(
      seen,
    );
  });

  test('a driver across the antimeridian does', async () => {
    const driver = await anOnlineDriver({at: {lat: -16.8, lng: 179.99}});

    expect(
      await sees(driver, {pickup: await aPickup({lat: -16.8, lng: -179.99})}),
    ).toBe(true);
  });

  test('an offline driver does not', async () => {
    const driver = await anOnlineDriver();
    await driver.patch('/drivers/me', {online: false});

    expect(await sees(driver)).toBe(false);
  });

  test('a driver who has been silent for two minutes does not', async () => {
    const driver = await anOnlineDriver();
    await sql(
      `UPDATE driver_positions SET heard_at = now() - interval '2 minutes' WHERE driver_id = $1`,
      [driver.id],
    );

    expect(await sees(driver)).toBe(false);
  });

  test('a driver at the cap still does', async () => {
    const driver = await anOnlineDriver({maxActiveJobs: 1});
    await aJob(driver);

    expect(await sees(driver)).toBe(true);
  });
});

describe('a card', () => {
  const cardsOf = async driver => (await driver.get('/offers')).body.offers;

  test('holds all the orders of one pickup point, under its id', async () => {
    const driver = await anOnlineDriver();
    const [order] = await offeredOrders(3);

    expect(await cardsOf(driver)).toMatchObject([
      {id: order.pickup_point_id, orders: [{}, {}, {}]},
    ]);
  });

  test('comes before cards that are further away', async () => {
    const driver = await anOnlineDriver();
    await anOffer({pickup: await aPickup(northOf(DEPOT, 5000))});
    await anOffer({pickup: await aPickup(northOf(DEPOT, 1000))});

    expect((await cardsOf(driver)).map(card => card.distanceM)).toEqual([
      1000, 5000,
    ]);
  });

  test('has an ETA at 30 km/h when there is no routing service', async () => {
    const driver = await anOnlineDriver({at: northOf(DEPOT, 5000)});
    await anOffer();

    expect(await cardsOf(driver)).toMatchObject([{etaSeconds: 600}]);
  });

  test('never carries the receiver, the notes or the exact drop', async () => {
    const driver = await anOnlineDriver();
    await anOffer({notes: 'Ring twice', drop_area: 'Pankow'});

    const cards = await cardsOf(driver);

    expect(cards[0].orders).toMatchObject([
      {dropArea: 'Pankow', dropDistanceKm: 3},
    ]);
    expect(JSON.stringify(cards)).not.toMatch(
      /Mira|3023125142|Ring twice|Kastanienallee|13\.4095/,
    );
  });
});

describe('declining', () => {
  test('hides the order in later rounds too', async () => {
    const [driver] = await Promise.all([anOnlineDriver(), anOnlineDriver()]);
    const order = await anOffer();

    await decline(driver, order);
    await expireOffer(order, 15);
    await untilOfferedAgain(order);

    expect(await offeredIds(driver)).toEqual([]);
  });

  test('affects nobody else', async () => {
    const [driver, other] = await Promise.all([
      anOnlineDriver(),
      anOnlineDriver(),
    ]);
    const order = await anOffer();

    await decline(driver, order);

    expect(await offeredIds(other)).toEqual([order.id]);
  });
});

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
