import {setUpBackend} from '../support/backend';
import {anOnlineDriver, ping} from '../support/drivers';
import {client, refusal} from '../support/http';
import {followFeed} from '../support/listeners';
import {
  accept,
  aJob,
  anOffer,
  report,
  setOrderStatus,
  sign,
} from '../support/orders';
import {DEPOT, DROP, northOf} from '../support/places';

setUpBackend();

const ON_THE_ROAD = northOf(DEPOT, 1000);
const feedOf = async order =>
  (await client().get(`/track/${order.tracking_token}/feed`)).body;

let driver;
beforeEach(async () => {
  driver = await anOnlineDriver();
});

describe('the feed', () => {
  test.each(['accepted', 'at_pickup', 'picked_up'])(
    'shows the position while the order is %s',
    async status => {
      const job = await aJob(driver, {status});

      await driver.sendPings(ping(ON_THE_ROAD));

      expect(await feedOf(job)).toMatchObject({status, position: ON_THE_ROAD});
    },
  );

  test('shows no position before a driver has accepted', async () => {
    expect(await feedOf(await anOffer())).toEqual({
      status: 'offered',
      position: null,
      nextStop: null,
    });
  });

  test.each([
    ['delivered', 'picked_up', job => sign(driver, job)],
    [
      'failed',
      'accepted',
      job => report(driver, job, 'failed', {reason: 'damaged'}),
    ],
    ['cancelled', 'accepted', job => setOrderStatus(job, 'cancelled')],
  ])(
    'shows only the outcome once the order is %s',
    async (outcome, status, end) => {
      const job = await aJob(driver, {status});
      await driver.sendPings(ping(ON_THE_ROAD));

      await end(job);

      expect(await feedOf(job)).toEqual({
        status: outcome,
        position: null,
        nextStop: null,
      });
    },
  );

  test('never shows a position from before acceptance, even one that arrives after it', async () => {
    const order = await anOffer();
    const atHome = ping(ON_THE_ROAD, {
      recordedAt: new Date(Date.now() - 5).toISOString(),
    });
    await accept(driver, order);

    await driver.sendPings(atHome);

    expect(await feedOf(order)).toMatchObject({
      status: 'accepted',
      position: null,
    });
  });

  test('holds the status, the position and the next stop, and nothing else', async () => {
    const job = await aJob(driver);
    const sent = ping(ON_THE_ROAD);

    await driver.sendPings(sent);

    expect(await feedOf(job)).toEqual({
      status: 'accepted',
      position: {
        ...ON_THE_ROAD,
        recordedAt: sent.recordedAt,
        ageSeconds: expect.any(Number),
      },
      nextStop: {kind: 'pickup', distanceM: 1000, etaSeconds: 120},
    });
  });

  test('measures to the drop once the parcel is on board', async () => {
    const job = await aJob(driver, {status: 'picked_up'});

    await driver.sendPings(ping(northOf(DROP, 500)));

    expect((await feedOf(job)).nextStop).toMatchObject({
      kind: 'drop',
      distanceM: 500,
    });
  });

  test("is not found by the order's id", async () => {
    const job = await aJob(driver);

    expect(await client().get(`/track/${job.id}/feed`)).toMatchObject(
      refusal(404, 'not_found'),
    );
  });
});

describe('the event stream', () => {
  test('follows a driver who accepts after it was opened', async () => {
    const order = await anOffer();
    const stream = await followFeed(order);
    await accept(driver, order);

    await driver.sendPings(ping(ON_THE_ROAD));

    await stream.shows({status: 'accepted', position: ON_THE_ROAD});
  });

  test('ends with the outcome', async () => {
    const job = await aJob(driver, {status: 'picked_up'});
    const stream = await followFeed(job);

    await sign(driver, job);

    await stream.ends();
    await stream.shows({status: 'delivered', position: null});
  });
});
