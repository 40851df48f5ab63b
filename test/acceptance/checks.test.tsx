import {screen} from '@testing-library/react-native';
import {ALL_GRANTED, FRESH_INSTALL} from '../../dev/preview/standIns/world';
import {setUpBackend, sql} from '../support/backend';
import {
  anOnlineDriver,
  aPendingDriver,
  newEmail,
  setDriverStatus,
  storedDriver,
} from '../support/drivers';
import {client} from '../support/http';
import {PNG_BASE64} from '../support/images';
import {
  atHome,
  deliver,
  fillInOnboarding,
  onJob,
  online,
  openSignature,
  signedIn,
} from '../support/journeys';
import {gate} from '../support/network';
import {
  accept,
  aJob,
  anOffer,
  aPickup,
  offeredOrders,
  statusOf,
  storedOrder,
  untilStatus,
} from '../support/orders';
import {DEPOT, northOf} from '../support/places';
import {
  control,
  draw,
  enabled,
  sees,
  seesNo,
  swipe,
  tap,
  type,
  until,
} from '../support/user';

setUpBackend();

test('1. Sign-up to pending', async () => {
  const email = newEmail();
  await signedIn({email});

  await fillInOnboarding();
  await tap('Submit for approval');

  await sees('Pending');
  expect(
    await sql('SELECT * FROM drivers_awaiting_approval WHERE email = $1', [
      email,
    ]),
  ).toMatchObject([
    {
      full_name: 'Alex Moreau',
      phone: '+493023125000',
      country: 'DE',
      vehicle: 'car',
      plate: 'BMU123',
    },
  ]);
});

test('2. Approval', async () => {
  const {phone, driver} = await signedIn(await aPendingDriver());
  await phone.pushIsUp();

  await setDriverStatus(driver, 'approved');

  await enabled('Online', 'switch');
  expect(phone.world().notifications).toMatchObject([
    {title: 'You are approved'},
  ]);
});

test('3. Empty offers', async () => {
  await atHome();

  await tap('Online', 'switch');

  await sees('No orders nearby yet');
});

test('4. Vehicle rule', async () => {
  await online({driver: {vehicle: {type: 'motorcycle'}}});
  await anOnlineDriver({vehicle: {type: 'cargo_van'}});

  await anOffer({
    required_vehicle: 'cargo_van',
    pickup: await aPickup({name: 'Furniture store'}),
  });
  await anOffer({
    required_vehicle: 'motorcycle',
    pickup: await aPickup({name: 'Pharmacy'}),
  });

  await sees('Pharmacy');
  expect(screen.queryByText('Furniture store')).toBeNull();
});

test('5. Batch accept', async () => {
  const {driver} = await online();
  await aJob(driver, {pickup: await aPickup({name: 'Pharmacy'})});
  const [order] = await offeredOrders(3);
  await sees('×3 drops');

  await swipe(order, 200);

  await tap('Jobs, 4');
  await sees('Sellerstraße 16 · 3 jobs');
});

test('6. Cap', async () => {
  const {driver} = await online();
  await accept(driver, ...(await offeredOrders(5)));

  await anOffer({pickup: await aPickup({name: 'Pharmacy'})});

  await sees('Pharmacy');
  await sees('Job limit reached');
  expect(control('Accept')).toBeDisabled();
});

test('7. Race', async () => {
  const {phone} = await online();
  const rival = await anOnlineDriver();
  const order = await anOffer();
  const rivalHasWon = gate();
  phone.network.on(/accept$/, forward => rivalHasWon.opened.then(forward));

  await tap('Accept');
  await accept(rival, order).then(rivalHasWon.open);

  await sees('Order taken by another driver');
  expect(await storedOrder(order)).toMatchObject({driver_id: rival.id});
});

test('8. Directions', async () => {
  const {phone} = await onJob('accepted');

  await tap('Navigate to pickup');

  expect(phone.world().links).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=52.5383,13.365&travelmode=driving',
  ]);
});

test('9. Live tracking', async () => {
  const {phone, job} = await onJob('accepted');
  const downTheRoad = northOf(DEPOT, 300);

  await phone.set({position: downTheRoad});

  // The 10 seconds follow from the cadence, which pinger.test.ts holds without a stopwatch.
  await until(async () =>
    expect(
      (await client().get(`/track/${job.tracking_token}/feed`)).body.position,
    ).toMatchObject(downTheRoad),
  );
});

test('10. Signature', async () => {
  const {job} = await onJob('picked_up');
  await openSignature();
  await type('Receiver name', 'Mira Novak');
  await sees('Ask the receiver to sign');
  expect(control('Confirm')).toBeDisabled();

  await draw();
  await tap('Confirm');

  await untilStatus(job, 'delivered');
  await tap('See offers');
  await tap('History');
  await tap(/Signed by Mira Novak/);
  expect(await screen.findByLabelText('Signature of Mira Novak')).toHaveProp(
    'source',
    {uri: `data:image/png;base64,${PNG_BASE64}`},
  );
});

test('11. Offline delivery', async () => {
  const {phone, job} = await onJob('picked_up');
  await phone.set({connected: false});

  await deliver(job);

  await sees('Offline – 1 update waiting');
  expect(await statusOf(job)).toBe('picked_up');
  await phone.set({connected: true});
  await untilStatus(job, 'delivered');
  await seesNo(/waiting/);
});

test('12. Background denied', async () => {
  const {driver} = await atHome({
    grants: FRESH_INSTALL.grants,
    answers: {...ALL_GRANTED, location: 'foreground'},
  });

  await tap('Online', 'switch');
  await tap('Continue');

  await sees(/^Background tracking is off/);
  await until(async () =>
    expect(await storedDriver(driver)).toMatchObject({online: true}),
  );
});
