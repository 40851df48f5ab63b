import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {setUpBackend, sql} from '../support/backend';
import {withClockStopped} from '../support/clock';
import {anApprovedDriver} from '../support/drivers';
import {
  deliver,
  onJob,
  online,
  openSignature,
  reopen,
  signAndConfirm,
  signIn,
  signOut,
} from '../support/journeys';
import {
  answerWith,
  captivePortal,
  dropRequest,
  gate,
  loseReply,
} from '../support/network';
import {
  anOffer,
  setOrderStatus,
  signaturesOf,
  stepNamesOf,
  untilStatus,
} from '../support/orders';
import {
  control,
  draw,
  enabled,
  sees,
  seesNo,
  tap,
  type,
  until,
} from '../support/user';

setUpBackend();

const SIGNATURE = /^POST .*signature$/;

test('a job goes from arrival to signature with no network at all', async () => {
  const {phone, job} = await onJob();
  await phone.set({connected: false});

  for (const button of ['Already here', 'Arrived at pickup', 'Picked up']) {
    await tap(button);
  }
  await deliver(job);

  await sees('Offline – 3 updates waiting');
  await phone.set({connected: true});
  await untilStatus(job, 'delivered');
});

test('a lost reply still makes one event, one signature and one payout, and shows no error', async () => {
  const {phone, driver, job} = await onJob('picked_up');
  phone.network.on(SIGNATURE, loseReply, 1);

  await deliver(job);

  await until(() => expect(phone.network.sent(SIGNATURE)).toHaveLength(2));
  await seesNo(/waiting/);
  expect(await stepNamesOf(job)).toEqual([
    'at_pickup',
    'picked_up',
    'delivered',
  ]);
  expect(await signaturesOf(job)).toHaveLength(1);
  expect(
    (await driver.get('/earnings?timeZone=UTC')).body.month.totals,
  ).toMatchObject([{amount: '8.40'}]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['once', 1],
  ['every time', Infinity],
])(
  "when an accept's reply is lost %s, the driver ends up holding the job",
  async (_how, times) => {
    const {phone} = await online();
    await anOffer();
    phone.network.on(/accept$/, loseReply, times);

    await tap('Accept');

    await enabled('Jobs, 1');
    expect(await screen.findByRole('status')).not.toHaveTextContent(
      /another driver/,
    );
  },
);

test.each([
  ['requests fail', dropRequest],
  ['a captive portal answers 200', captivePortal],
  ['the server answers 503', answerWith(503, 'unavailable')],
])(
  'while %s, a signature waits, and then goes with no change of network',
  async (_trouble, fault) => {
    const {phone, job} = await onJob('picked_up');
    phone.network.on(/./, fault);
    await deliver(job);
    await sees('Offline – 1 update waiting');

    phone.network.heal();

    await untilStatus(job, 'delivered');
  },
);

describe('a queued signature', () => {
  let phone, driver, job;
  beforeEach(async () => {
    ({phone, driver, job} = await onJob('picked_up'));
    await phone.set({connected: false});
    await deliver(job);
  });

  test('that gets 401 opens Sign-in, and is sent once the same driver is back', async () => {
    await driver.post('/auth/sign-out');
    await phone.set({connected: true});
    await sees(/^You were signed out/);

    await signIn(driver.email);

    await untilStatus(job, 'delivered');
  });

  test('is neither seen nor sent by the next driver, and goes when its own returns', async () => {
    await tap('See offers');
    await signOut();
    await phone.set({connected: true});

    await signIn((await anApprovedDriver()).email);
    await tap('History');
    await sees('No finished jobs yet');
    expect(phone.network.sent(SIGNATURE)).toEqual([]);

    await tap('Go back');
    await signOut();
    await signIn(driver.email);
    await untilStatus(job, 'delivered');
  });
});

test('a cancellation while a pickup is queued leaves one lasting notice, no job and nothing to retry', async () => {
  const {phone, job} = await onJob('at_pickup');
  await phone.set({connected: false});
  await tap('Picked up');
  await setOrderStatus(job, 'cancelled');

  await phone.set({connected: true});

  await sees('No active jobs');
  await until(() =>
    expect(String([...phone.disk.values.values()])).not.toContain(
      '"kind":"status"',
    ),
  );
  expect(
    await sql('SELECT status FROM late_reports WHERE order_id = $1', [job.id]),
  ).toEqual([{status: 'picked_up'}]);
  await phone.restart();
  await sees(/by the operator/);
  await tap('Dismiss');
  await seesNo(/by the operator/);
});

test('a slow refetch never brings an old button back', async () => {
  const {phone, job} = await onJob('at_pickup');
  const [fetched, stepSent] = [gate(), gate()];
  phone.network.on(/orders\/active/, dropRequest);
  phone.network.on(
    /orders\/active/,
    forward => forward().finally(() => (fetched.open(), stepSent.opened)),
    1,
  );
  await reopen(phone);
  await fetched.opened;
  await tap('Picked up');
  await untilStatus(job, 'picked_up');

  stepSent.open();

  await enabled('Navigate to drop');
  await phone.restart();
  await enabled(/^Next stop, Kastanienallee/);
});

describe('a double tap', () => {
  test('on "Arrived at pickup" is one step, even once the next button has appeared', async () => {
    const {phone} = await onJob();
    await phone.set({connected: false});
    await tap('Already here');
    const button = await enabled('Arrived at pickup');

    await withClockStopped(async () => {
      await fireEventAsync.press(button);
      await fireEventAsync.press(control('Picked up'));
    });

    await sees('Offline – 1 update waiting');
  });

  test('on Confirm is one signature', async () => {
    const {phone} = await onJob('picked_up');
    await phone.set({connected: false});
    await openSignature();
    await draw();
    await type('Receiver name', 'Mira Novak');
    const confirm = await enabled('Confirm');

    fireEvent.press(confirm);
    fireEvent.press(confirm);

    await sees('No active jobs');
    await sees('Offline – 1 update waiting');
  });
});

test('with the storage full, Confirm shows an error and keeps the drawing for another try', async () => {
  const {phone, job} = await onJob('picked_up');
  await openSignature();
  phone.disk.full = true;

  await signAndConfirm();

  await sees(/^This could not be saved on your phone/);
  phone.disk.full = false;
  await tap('Confirm');
  await untilStatus(job, 'delivered');
});
