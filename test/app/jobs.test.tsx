import {screen} from '@testing-library/react-native';
import {setUpBackend} from '../support/backend';
import {
  deliver,
  onJob,
  online,
  openJob,
  signAndConfirm,
} from '../support/journeys';
import {
  accept,
  aJob,
  anOffer,
  aPickup,
  offeredOrders,
  setOrderStatus,
  stepNamesOf,
  stepsOf,
  untilStatus,
} from '../support/orders';
import {DEPOT, northOf} from '../support/places';
import {control, enabled, sees, swipe, tap, type, until} from '../support/user';

setUpBackend();

const FAR_AWAY = northOf(DEPOT, 900);
const serverHasSteps = (job, steps) =>
  until(async () => expect(await stepsOf(job)).toMatchObject(steps));

describe('Job Detail', () => {
  test('leads from a swipe to a delivery through its five buttons', async () => {
    await online();
    const job = await anOffer();
    await swipe(job, 200);
    await tap('Jobs, 1');
    await openJob(job);

    for (const button of [
      'Navigate to pickup',
      'Arrived at pickup',
      'Picked up',
      'Navigate to drop',
      'Collect signature',
    ]) {
      await tap(button);
    }
    await signAndConfirm();

    await untilStatus(job, 'delivered');
    expect(await stepNamesOf(job)).toEqual([
      'at_pickup',
      'picked_up',
      'delivered',
    ]);
  });

  test('remembers across a restart that the driver has set off', async () => {
    const {phone} = await onJob();
    await tap('Navigate to pickup');

    await phone.restart();
    await tap(/^Next stop/);

    await enabled('Arrived at pickup');
  });

  test('opens directions to the drop again after setting off', async () => {
    const {phone} = await onJob('picked_up');
    await tap('Already here');

    await tap('Open directions');

    expect(phone.world().links).toEqual([
      expect.stringContaining('destination=52.538,13.4095&'),
    ]);
  });

  test('warns beyond 200 m, and records the reason', async () => {
    const {job} = await onJob('accepted', {position: FAR_AWAY});
    await tap('Already here');
    await tap('Arrived at pickup');
    await sees(/900 m from the pickup/);
    await tap('I could not park closer', 'radio');

    await tap('I am here');

    await serverHasSteps(job, [
      {to_status: 'at_pickup', reason: 'I could not park closer'},
    ]);
  });

  test('shows four digits of the phone, and dials all of it', async () => {
    const {phone} = await onJob();

    await tap('Call');

    expect(screen.getByText(/5142/)).toHaveTextContent('••• ••• 5142');
    expect(phone.world().links).toEqual(['tel:+493023125142']);
  });

  test('closes with a notice when the job is cancelled', async () => {
    const {job} = await onJob();

    await setOrderStatus(job, 'cancelled');

    await sees('No active jobs');
    await sees(new RegExp(`^Job ${job.reference} was cancelled`));
  });
});

describe('Report problem', () => {
  async function choose(status, reason) {
    const {job} = await onJob(status);
    await tap('Report problem');
    await tap(reason, 'radio');
    return job;
  }

  test('fails the job, and History shows why', async () => {
    const job = await choose('accepted', 'Other');
    await type('What happened?', 'The shop is closed');

    await tap('Fail job');

    await serverHasSteps(job, [
      {to_status: 'failed', reason: 'other', note: 'The shop is closed'},
    ]);
    await tap('See offers');
    await tap('History');
    await tap(/Other/);
    await sees('The shop is closed');
  });

  test('needs a few words for "Other"', async () => {
    await choose('accepted', 'Other');

    await sees('Add a few words');
    expect(control('Fail job')).toBeDisabled();
  });

  test('says to return a parcel that is on board', async () => {
    const job = await choose('picked_up', 'Receiver absent');

    await tap('Fail job');

    await sees(`Return parcel ${job.reference} to its pickup.`);
  });
});

describe('Pickup Batch', () => {
  async function pickUpTwoOfThree(options = {}) {
    const {driver} = await online(options);
    const jobs = await offeredOrders(3);
    await accept(driver, ...jobs);
    await tap(/^Next stop.*Collect 3 parcels/);
    for (const {reference} of jobs.slice(0, 2)) {
      await tap(new RegExp(reference), 'checkbox');
    }
    await tap('Picked up all');
    return jobs;
  }

  test('records the arrival and pickup of ticked jobs, and leaves the rest', async () => {
    const jobs = await pickUpTwoOfThree();

    const both = ['at_pickup', 'picked_up'];
    await until(async () =>
      expect(await Promise.all(jobs.map(stepNamesOf))).toEqual([
        both,
        both,
        [],
      ]),
    );
  });

  test('asks for one reason for all when far away', async () => {
    const jobs = await pickUpTwoOfThree({position: FAR_AWAY});
    await tap('GPS is weak here', 'radio');

    await tap('I am here');

    for (const job of jobs.slice(0, 2)) {
      await serverHasSteps(job, [
        {reason: 'GPS is weak here'},
        {to_status: 'picked_up'},
      ]);
    }
  });
});

test('Next stop opens directions to the first stop of the shortest way', async () => {
  const {phone, driver} = await online();
  await aJob(driver, {
    pickup: await aPickup({name: 'Far shop', lat: 52.6, lng: 13.4}),
  });
  await aJob(driver, {
    pickup: await aPickup({name: 'Near shop', lat: 52.54, lng: 13.36}),
  });
  await enabled(/^Next stop, Near shop/);

  await tap('Directions to the next stop');

  expect(phone.world().links).toEqual([
    expect.stringContaining('destination=52.54,13.36&'),
  ]);
});

test("History shows a new delivery in the day's, week's and month's totals", async () => {
  const {job} = await onJob('picked_up', {languageTag: 'de-DE'});
  await deliver(job);
  await tap('See offers');

  await tap('History');

  await sees('Today · 1 delivery');
  expect(screen.getAllByText('8,40 €')).toHaveLength(4);
});
