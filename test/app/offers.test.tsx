import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createScriptedPushChannel} from '../../dev/preview/standIns/scriptedPushChannel';
import {ALL_GRANTED} from '../../dev/preview/standIns/world';
import {setUpBackend, sql} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {atHome, online, reopen} from '../support/journeys';
import {dropRequest} from '../support/network';
import {
  accept,
  aJob,
  anOffer,
  aPickup,
  offeredIds,
  offeredOrders,
} from '../support/orders';
import {DEPOT, northOf} from '../support/places';
import {control, sees, seesNo, swipe, tap, until} from '../support/user';

setUpBackend();

const CARD = 'Nordhafen Depot';

async function withCard(count = 1, options = {}) {
  const shift = await online(options);
  const [order] = await offeredOrders(count);
  await sees(CARD);
  return {...shift, order};
}

describe('a card', () => {
  test('shows the payout, the areas, the distance, the vehicle and a countdown', async () => {
    await online({position: northOf(DEPOT, 1200)});

    await offeredOrders(3, {drop_area: 'Pankow', required_vehicle: 'car'});

    for (const text of [
      '€25.20',
      CARD,
      'Pankow',
      '1.2 km away · 2 min',
      'Car · 19.5 kg',
      /^0:\d\d$/,
    ]) {
      await sees(text);
    }
  });

  test('appears for a driver who goes online in the middle of a round', async () => {
    await anOnlineDriver();
    await anOffer();
    await atHome();

    await tap('Online', 'switch');

    await sees(CARD);
  });

  test('appears with notifications denied', async () => {
    const {phone} = await online();
    await phone.set({grants: {...ALL_GRANTED, notifications: false}});
    await reopen(phone);

    await anOffer();

    await sees(CARD);
  });

  test('appears by polling when push is down', async () => {
    await online({services: {pushChannel: createScriptedPushChannel([])}});

    await anOffer();

    await sees(CARD);
  });

  test('warns when the load on board plus the offer is over capacity', async () => {
    const {phone, driver} = await online({driver: {vehicle: {capacityKg: 20}}});
    await aJob(driver, {status: 'picked_up', weight_kg: 15});
    await reopen(phone);

    await anOffer({weight_kg: 8});

    await sees(/3 kg over your capacity/);
  });

  test('leaves when it expires, even with no network', async () => {
    const {phone, order} = await withCard();
    await sql(
      `UPDATE orders SET offer_expires_at = now() + interval '6 seconds' WHERE id = $1`,
      [order.id],
    );
    await sees(/^0:0\d$/);

    await phone.set({connected: false});

    await seesNo(CARD);
  });

  test('leaves when another driver takes it, with no request needed', async () => {
    const {phone, order} = await withCard();
    phone.network.on(/./, dropRequest);

    await accept(await anOnlineDriver(), order);

    await seesNo(CARD);
  });

  test('keeps its place when a nearer offer arrives', async () => {
    await online();
    await anOffer({
      pickup: await aPickup({name: 'Far shop', ...northOf(DEPOT, 5000)}),
    });
    await sees('Far shop');

    await anOffer({pickup: await aPickup({name: 'Near shop'})});

    await sees('Near shop');
    expect(
      screen.getAllByText(/ shop$/).map(title => title.props.children),
    ).toEqual(['Far shop', 'Near shop']);
  });

  test('does not gain an order while a thumb is on it', async () => {
    const {phone, order} = await withCard();
    const {config} = getByGestureTestId(`swipe-${order.pickup_point_id}`);
    await act(async () => config.onBegin());

    // Each fetch starts only once the one before it has landed.
    for (const fetched of [1, 2].map(
      more => phone.network.sent(/^GET \/offers/).length + more,
    )) {
      await anOffer({pickup: {id: order.pickup_point_id}});
      await until(() =>
        expect(phone.network.sent(/^GET \/offers/)).toHaveLength(fetched),
      );
    }

    expect(screen.queryByText(/drops/)).toBeNull();
    await act(async () => config.onFinalize());
    await sees('×3 drops');
  });
});

describe('answering', () => {
  test('a swipe to the left declines', async () => {
    const {driver, order} = await withCard();

    await swipe(order, -200);

    await seesNo(CARD);
    await until(async () => expect(await offeredIds(driver)).toEqual([]));
  });

  test('a decline that fails brings the card back', async () => {
    const {phone} = await withCard();
    phone.network.on(/decline/, dropRequest);

    await tap('Decline');

    await sees(/cannot be reached/);
    await sees(CARD);
  });

  test.each([
    ['a short swipe', 60, {}],
    ['a swipe at the cap', 200, {driver: {maxActiveJobs: 0}}],
  ])('%s does not accept', async (_swipe, distance, options) => {
    const {phone, order} = await withCard(1, options);

    await swipe(order, distance);
    await tap('Decline');

    await until(() => expect(phone.network.sent(/decline$/)).toHaveLength(1));
    expect(phone.network.sent(/accept$/)).toEqual([]);
  });

  test('a partial accept says how many were taken', async () => {
    await withCard(3, {driver: {maxActiveJobs: 2}});

    await tap('Accept');

    await sees('You took 2 of 3 orders');
  });

  test('accept is disabled with no network, and says why', async () => {
    const {phone} = await withCard();

    await phone.set({connected: false});

    await sees('Accepting needs a network');
    expect(control('Accept')).toBeDisabled();
  });
});

describe('the map', () => {
  test("shows the driver, and the job's pickup and drop", async () => {
    const {driver} = await online();

    await aJob(driver);

    await until(() =>
      expect(screen.getByTestId('map').props).toMatchObject({
        driver: DEPOT,
        markers: [{kind: 'pickup'}, {kind: 'drop'}],
      }),
    );
  });

  test('failing leaves the list working', async () => {
    await withCard();

    await act(async () => screen.getByTestId('map').props.onUnavailable());
    await tap('Accept');

    await sees('The map is not available');
    await sees('You took 1 order');
  });
});
