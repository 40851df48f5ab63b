import {screen} from '@testing-library/react-native';
import {ALL_GRANTED, FRESH_INSTALL} from '../../dev/preview/standIns/world';
import {setUpBackend} from '../support/backend';
import {setDriverStatus, storedDriver, storedPings} from '../support/drivers';
import {atHome, onJob, online, reopen, signOut} from '../support/journeys';
import {dropRequest} from '../support/network';
import {aJob} from '../support/orders';
import {DEPOT, northOf} from '../support/places';
import {control, enabled, sees, seesNo, tap, until} from '../support/user';

setUpBackend();

const NOTHING_GRANTED = FRESH_INSTALL.grants;
const serverHas = (driver, online) =>
  until(async () => expect(await storedDriver(driver)).toMatchObject({online}));
const trackingIs = (phone, running) =>
  until(() => expect(phone.world().onlineNotice).toBe(running));

describe('permissions', () => {
  test('are explained before the system asks', async () => {
    const {phone} = await atHome({grants: NOTHING_GRANTED});

    await tap('Online', 'switch');

    await sees('Who sees your location');
    expect(phone.world().grants).toEqual(NOTHING_GRANTED);
  });

  test('without location, the driver stays offline and gets a settings link', async () => {
    const {phone} = await atHome({
      grants: NOTHING_GRANTED,
      answers: NOTHING_GRANTED,
    });
    await tap('Online', 'switch');
    await tap('Continue');

    await tap('Open settings');

    expect(control('Online', 'switch')).not.toBeChecked();
    expect(phone.world().links).toEqual(['app-settings:']);
  });

  test('location withdrawn in Settings takes the driver offline on return', async () => {
    const {phone, driver} = await online();

    await phone.set({grants: NOTHING_GRANTED});
    await reopen(phone);

    await sees('You cannot go online without location access.');
    await serverHas(driver, false);
  });

  test('an approximate location is pointed out', async () => {
    await online({grants: {...ALL_GRANTED, preciseLocation: false}});

    await sees(/^Your location is only approximate/);
  });
});

describe('tracking', () => {
  test.each([
    ['going offline', () => tap('Online', 'switch')],
    ['suspension', driver => setDriverStatus(driver, 'suspended')],
    ['signing out', signOut],
  ])('stops on %s', async (_cause, stop) => {
    const {phone, driver} = await online();
    await trackingIs(phone, true);

    await stop(driver);

    await trackingIs(phone, false);
  });

  test('resumes at launch if the driver was online', async () => {
    const {phone, driver} = await online();
    const position = northOf(DEPOT, 500);
    await phone.kill();
    await phone.set({position});

    phone.launch();

    await until(async () =>
      expect((await storedPings(driver)).at(-1)).toMatchObject(position),
    );
  });

  test('goes on while another app is in front', async () => {
    const {phone, driver} = await onJob();
    const position = northOf(DEPOT, 500);
    await phone.set({foreground: false});

    await phone.set({position});

    await until(async () =>
      expect((await storedPings(driver)).at(-1)).toMatchObject(position),
    );
  });

  test('asks for fast GPS only once there is a job', async () => {
    const backgroundLocation = {
      start: jest.fn(),
      setPace: jest.fn(),
      stop: jest.fn(),
    };
    const {driver} = await online({services: {backgroundLocation}});

    await aJob(driver);

    await until(() =>
      expect(backgroundLocation.start.mock.calls.map(([pace]) => pace)).toEqual(
        ['waiting', 'onJob'],
      ),
    );
  });
});

describe('going offline', () => {
  test('with jobs is allowed after a warning', async () => {
    const {driver} = await online();
    await aJob(driver);
    await enabled('Jobs, 1');
    await tap('Online', 'switch');
    await sees('You still have 1 active job');

    await tap('Go offline');

    await serverHas(driver, false);
  });

  test('stops the GPS at once, with no network', async () => {
    const {phone} = await online();
    await phone.set({connected: false});

    await tap('Online', 'switch');

    await trackingIs(phone, false);
  });

  test('outlasts a restart and a refetch, and is resent until the server has it', async () => {
    const {phone, driver} = await online();
    phone.network.on(/^PATCH/, dropRequest, 2);
    await tap('Online', 'switch');

    await phone.restart();

    await serverHas(driver, false);
    expect(control('Online', 'switch')).not.toBeChecked();
  });
});

test('a suspended driver sees a notice and cannot go online', async () => {
  const {driver} = await online();

  await setDriverStatus(driver, 'suspended');

  await sees(/^Your account is suspended/);
  expect(control('Online', 'switch')).toBeDisabled();
});

describe('the battery', () => {
  const WARNING = /^Battery under 20%/;

  test('tip is shown only on first going online', async () => {
    const {phone} = await online();
    await tap('Online', 'switch');
    await phone.restart();

    await tap('Online', 'switch');

    await sees('No orders nearby yet');
    expect(screen.queryByText(/car charger/)).toBeNull();
  });

  test('warning shows under 20%', async () => {
    const {phone} = await atHome();

    await phone.set({battery: {level: 0.19, pluggedIn: false}});

    await sees(WARNING);
  });

  test.each([
    {level: 0.19, pluggedIn: true},
    {level: 0.2, pluggedIn: false},
    {level: null, pluggedIn: false},
  ])('warning goes at %j', async battery => {
    const {phone} = await atHome({battery: {level: 0.1, pluggedIn: false}});
    await sees(WARNING);

    await phone.set({battery});

    await seesNo(WARNING);
  });
});
