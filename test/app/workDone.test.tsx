import {act, screen} from '@testing-library/react-native';
import {createScriptedPushChannel} from '../../dev/preview/standIns/scriptedPushChannel';
import {setUpBackend, sql} from '../support/backend';
import {withClockStopped} from '../support/clock';
import {deliver, onJob, online, openSignature} from '../support/journeys';
import {gate} from '../support/network';
import {accept, anOrder, book, offeredOrders} from '../support/orders';
import {DEPOT, northOf} from '../support/places';
import {draw, enabled, sees, tap, until} from '../support/user';

// There is no phone to time, so these count the work that the app does.

setUpBackend();

/** React gives an element new props whenever it renders it, so the same object means that it did not. */
async function rerendered(find, change) {
  const before = find().map(element => element.props);
  await change();
  return find().filter((element, index) => element.props !== before[index])
    .length;
}

describe('with 50 offers', () => {
  const cardBodies = () => screen.getAllByText('€8.40');
  let phone;
  beforeEach(async () => {
    ({phone} = await online());
    await Promise.all(Array.from({length: 50}, () => anOrder()));
    await until(() =>
      expect(screen.getByTestId('map').props.markers).toHaveLength(50),
    );
    await until(() => expect(cardBodies()).toHaveLength(50));
  });

  test('a countdown tick re-renders no card body', async () => {
    const countdown = () => screen.getAllByText(/^0:\d\d$/)[0].props.children;
    const shown = countdown();

    expect(
      await rerendered(cardBodies, () =>
        until(() => expect(countdown()).not.toBe(shown)),
      ),
    ).toBe(0);
  });

  test('a GPS fix re-renders no card body', async () => {
    const position = northOf(DEPOT, 100);

    expect(await rerendered(cardBodies, () => phone.set({position}))).toBe(0);
    expect(screen.getByTestId('map').props.driver).toMatchObject(position);
  });
});

test('a point added to a signature re-renders no form', async () => {
  await onJob('picked_up');
  await openSignature();
  await draw();
  await sees('Enter the receiver’s name');

  expect(
    await rerendered(
      () => screen.getAllByLabelText('Receiver name'),
      () => draw(200),
    ),
  ).toBe(0);
});

test('launch and every job step wait for no request', async () => {
  const {phone, job} = await onJob();
  await phone.kill();
  phone.network.on(/./, () => gate().opened);

  phone.launch();

  for (const button of [
    /^Next stop/,
    'Already here',
    'Arrived at pickup',
    'Picked up',
  ]) {
    await tap(button);
  }
  await deliver(job);
});

test('History loads one page on each visit, however far it was read before', async () => {
  const {phone, driver} = await online({driver: {maxActiveJobs: 100}});
  await accept(driver, ...(await offeredOrders(70)));
  await sql(
    `UPDATE orders SET status = 'failed', status_reason = 'damaged' WHERE driver_id = $1`,
    [driver.id],
  );
  const pagesLoaded = () => phone.network.sent(/orders\/history/).length;
  await tap('History');
  await enabled('Show older jobs');
  expect(pagesLoaded()).toBe(1);
  await tap('Show older jobs');
  await enabled('Show older jobs');

  await tap('Go back');
  await tap('History');

  await enabled('Show older jobs');
  expect(pagesLoaded()).toBe(3);
});

test('300 bookings at once cause at most two alerts and two refetches', async () => {
  const {phone} = await online();
  await phone.pushIsUp();
  await enabled('Online', 'switch');
  const before = phone.network.sent(/^GET \/offers/).length;

  await book(300);

  await sees('×300 drops');
  expect(phone.world().notifications.length).toBeLessThanOrEqual(2);
  expect(
    phone.network.sent(/^GET \/offers/).length - before,
  ).toBeLessThanOrEqual(2);
});

test('an idle hour online, launch included, makes at most 14 requests beside pings', async () => {
  const services = {};
  const {phone} = await online({services});
  await phone.kill();
  phone.network.requests.length = 0;
  // The real channel would miss its heartbeats on a clock that runs this fast.
  services.pushChannel = createScriptedPushChannel([
    {afterMs: 0, event: {type: 'channel', up: true}},
  ]);

  await withClockStopped(async () => {
    phone.launch();
    for (let seconds = 0; seconds < 3600; seconds += 5) {
      await act(() => jest.advanceTimersByTimeAsync(5000));
      // A real round trip, during which the pings can make theirs.
      await sql('SELECT 1');
    }
    await phone.kill();
  });

  expect(phone.network.sent(/pings/).length).toBeGreaterThan(100);
  expect(phone.network.sent(/^(?!POST \/pings)/).length).toBeLessThanOrEqual(
    14,
  );
});
