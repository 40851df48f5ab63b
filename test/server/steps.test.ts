import {setUpBackend, sql} from '../support/backend';
import {
  anOnlineDriver,
  secondsFromNow,
  setDriverStatus,
} from '../support/drivers';
import {refusal} from '../support/http';
import {PNG} from '../support/images';
import {
  aJob,
  backdate,
  report,
  setOrderStatus,
  sign,
  signaturesOf,
  statusOf,
  stepNamesOf,
  stepsOf,
  storedOrder,
} from '../support/orders';
import {DEPOT, DROP, northOf} from '../support/places';

setUpBackend();

let driver;
beforeEach(async () => {
  driver = await anOnlineDriver();
});

test('each step of a delivery leaves an event', async () => {
  const job = await aJob(driver, {status: 'delivered'});

  expect(await stepsOf(job)).toMatchObject([
    {from_status: 'accepted', to_status: 'at_pickup'},
    {from_status: 'at_pickup', to_status: 'picked_up'},
    {from_status: 'picked_up', to_status: 'delivered'},
  ]);
});

describe('arriving', () => {
  test('within 200 m needs no reason', async () => {
    const job = await aJob(driver);

    await report(driver, job, 'at_pickup', {position: northOf(DEPOT, 199)});

    expect(await statusOf(job)).toBe('at_pickup');
  });

  test.each([
    ['beyond 200 m', northOf(DEPOT, 201)],
    ['with no position', undefined],
  ])('%s is refused without a reason', async (_where, position) => {
    const job = await aJob(driver);

    expect(await report(driver, job, 'at_pickup', {position})).toMatchObject(
      refusal(422, 'step_refused', /needs a reason/),
    );
  });

  test('far away records the reason, on that step alone', async () => {
    const job = await aJob(driver);

    await report(driver, job, 'at_pickup', {
      position: DROP,
      reason: 'The pin is wrong',
    });
    await report(driver, job, 'picked_up');

    expect(await stepsOf(job)).toMatchObject([
      {reason: 'The pin is wrong'},
      {reason: null},
    ]);
  });
});

describe('delivering', () => {
  test('stores the signature with its signer, time and place', async () => {
    const job = await aJob(driver, {status: 'picked_up'});
    await backdate(job, secondsFromNow(-3600));
    const at = secondsFromNow(-600);

    await sign(driver, job, {receiverName: 'A neighbour', at});

    expect(await signaturesOf(job)).toMatchObject([
      {receiver_name: 'A neighbour', signed_at: at, ...DROP},
    ]);
  });

  test('gives the same image back', async () => {
    const job = await aJob(driver, {status: 'delivered'});

    expect((await driver.get(`/orders/${job.id}/signature`)).body).toEqual(PNG);
  });

  test('without a position stores none', async () => {
    const job = await aJob(driver, {status: 'picked_up'});

    await sign(driver, job, {position: undefined});

    expect(await signaturesOf(job)).toMatchObject([{lat: null, lng: null}]);
  });

  test('through the status call is refused', async () => {
    const job = await aJob(driver, {status: 'picked_up'});

    expect(await report(driver, job, 'delivered')).toMatchObject(
      refusal(400, 'bad_request', /signature/),
    );
  });

  test('before the pickup gets 409 and stores no signature', async () => {
    const job = await aJob(driver);

    expect(await sign(driver, job)).toMatchObject(refusal(409, 'step_missing'));
    expect(await signaturesOf(job)).toEqual([]);
  });

  test('still works for a suspended driver', async () => {
    const job = await aJob(driver, {status: 'picked_up'});
    await setDriverStatus(driver, 'suspended');

    await sign(driver, job);

    expect(await statusOf(job)).toBe('delivered');
  });
});

describe('failing', () => {
  test.each(['accepted', 'at_pickup', 'picked_up'])(
    'ends a job that is %s, with its reason',
    async status => {
      const job = await aJob(driver, {status});

      await report(driver, job, 'failed', {reason: 'damaged'});

      expect((await driver.get(`/orders/${job.id}`)).body).toMatchObject({
        status: 'failed',
        failure: {reason: 'damaged'},
      });
    },
  );

  test('for another reason needs a few words', async () => {
    const job = await aJob(driver);

    expect(
      await report(driver, job, 'failed', {reason: 'other'}),
    ).toMatchObject(refusal(400, 'bad_request', /^note/));
  });
});

describe('a step sent twice', () => {
  test('is a success and one event, even after later steps', async () => {
    const job = await aJob(driver, {status: 'picked_up'});

    expect((await report(driver, job, 'at_pickup')).status).toBe(200);
    expect(await stepNamesOf(job)).toEqual(['at_pickup', 'picked_up']);
  });

  test('at the same moment makes one signature', async () => {
    const job = await aJob(driver, {status: 'picked_up'});

    const replies = await Promise.all([sign(driver, job), sign(driver, job)]);

    expect(replies).toMatchObject([{status: 200}, {status: 200}]);
    expect(await signaturesOf(job)).toHaveLength(1);
  });
});

test('a step that skips another gets 409', async () => {
  expect(await report(driver, await aJob(driver), 'picked_up')).toMatchObject(
    refusal(409, 'step_missing'),
  );
});

describe("a step's time", () => {
  test('is no later than now', async () => {
    const job = await aJob(driver);

    await report(driver, job, 'at_pickup', {at: secondsFromNow(900)});

    expect(Date.parse((await stepsOf(job))[0].at)).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  test('is no earlier than the step before', async () => {
    const job = await aJob(driver);

    await report(driver, job, 'at_pickup', {at: '0000-01-01T00:00:00Z'});

    const {accepted_at} = await storedOrder(job);
    expect(Date.parse((await stepsOf(job))[0].at)).toBeGreaterThanOrEqual(
      Date.parse(accepted_at),
    );
  });
});

describe('a report on a cancelled job', () => {
  let job;
  beforeEach(async () => {
    job = await aJob(driver, {status: 'at_pickup'});
    await setOrderStatus(job, 'cancelled');
  });

  test('gets 410, and the cancellation stands', async () => {
    expect(await report(driver, job, 'picked_up')).toMatchObject(
      refusal(410, 'job_ended'),
    );
    expect(await statusOf(job)).toBe('cancelled');
  });

  test('is kept once for the operator, signature included', async () => {
    await sign(driver, job);
    await sign(driver, job);

    expect(
      await sql(
        'SELECT status, receiver_name, bytes FROM late_reports JOIN images ON path = image_path WHERE order_id = $1',
        [job.id],
      ),
    ).toEqual([{status: 'delivered', receiver_name: 'Mira Novak', bytes: PNG}]);
  });
});

describe("another driver's job", () => {
  test.each([
    ['read', 'accepted', (other, job) => other.get(`/orders/${job.id}`)],
    [
      'timed',
      'accepted',
      (other, job) => other.get(`/orders/${job.id}/eta?stop=drop`),
    ],
    ['moved', 'accepted', (other, job) => report(other, job, 'at_pickup')],
    ['signed', 'picked_up', sign],
    [
      'asked for its signature',
      'delivered',
      (other, job) => other.get(`/orders/${job.id}/signature`),
    ],
  ])('cannot be %s', async (_action, status, attempt) => {
    const job = await aJob(driver, {status});

    expect(await attempt(await anOnlineDriver(), job)).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await statusOf(job)).toBe(status);
  });
});
