import {setUpBackend, sql} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {
  aJob,
  anOffer,
  aPickup,
  decline,
  expireOffer,
  offeredIds,
  offeredOrders,
  untilOfferedAgain,
} from '../support/orders';
import {DEPOT, northOf} from '../support/places';

setUpBackend();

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
