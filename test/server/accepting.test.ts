import {setUpBackend, sql} from '../support/backend';
import {anOnlineDriver} from '../support/drivers';
import {refusal} from '../support/http';
import {
  accept,
  aJob,
  anOffer,
  expireOffer,
  offeredOrders,
  setOrderStatus,
  statusOf,
} from '../support/orders';

setUpBackend();

const ENDED = refusal(409, 'offer_ended', /^This offer has ended$/);

test('gives the driver every order on the card, with its details', async () => {
  const driver = await anOnlineDriver();

  const {body} = await accept(driver, ...(await offeredOrders(2)));

  const job = {
    status: 'accepted',
    receiverPhone: '+493023125142',
    payoutAmount: '8.40',
  };
  expect(body.accepted).toMatchObject([job, job]);
});

test('leaves an order that the driver had not seen', async () => {
  const driver = await anOnlineDriver();
  const [seen, unseen] = await offeredOrders(2);

  await accept(driver, seen);

  expect(await statusOf(unseen)).toBe('offered');
});

test('takes only as many orders as fit under the cap', async () => {
  const driver = await anOnlineDriver({maxActiveJobs: 3});
  await aJob(driver);

  const {body} = await accept(driver, ...(await offeredOrders(3)));

  expect(body.accepted).toHaveLength(2);
});

test('refuses a sixth active job', async () => {
  const driver = await anOnlineDriver();
  await accept(driver, ...(await offeredOrders(5)));

  expect(await accept(driver, await anOffer())).toMatchObject(
    refusal(409, 'job_limit_reached', /^Job limit reached$/),
  );
});

test('does not count a delivered job towards the cap', async () => {
  const driver = await anOnlineDriver({maxActiveJobs: 1});
  await aJob(driver, {status: 'delivered'});

  expect((await accept(driver, await anOffer())).status).toBe(200);
});

test('ends exactly at the cap after ten accepts at once', async () => {
  const driver = await anOnlineDriver();
  const orders = await offeredOrders(10);

  const replies = await Promise.all(orders.map(order => accept(driver, order)));

  expect(
    replies.filter(reply => reply.body.code === 'job_limit_reached'),
  ).toHaveLength(5);
  expect((await driver.get('/orders/active')).body.orders).toHaveLength(5);
});

test('tells the second driver that the order is taken', async () => {
  const [first, second] = await Promise.all([
    anOnlineDriver(),
    anOnlineDriver(),
  ]);
  const order = await aJob(first);

  expect(await accept(second, order)).toMatchObject(
    refusal(409, 'order_taken', /^Order taken by another driver$/),
  );
});

test('succeeds again when repeated, even at the cap, and takes effect once', async () => {
  const driver = await anOnlineDriver({maxActiveJobs: 1});
  const order = await aJob(driver);

  const {body} = await accept(driver, order);

  expect(body.accepted).toMatchObject([{id: order.id}]);
  expect(
    await sql('SELECT action FROM offer_responses WHERE order_id = $1', [
      order.id,
    ]),
  ).toEqual([{action: 'accept'}]);
  expect(
    await sql(
      `SELECT FROM status_events WHERE order_id = $1 AND to_status = 'accepted'`,
      [order.id],
    ),
  ).toHaveLength(1);
});

test('says that an expired offer has ended', async () => {
  const driver = await anOnlineDriver();
  const order = await anOffer();
  await expireOffer(order);

  expect(await accept(driver, order)).toMatchObject(ENDED);
});

test('says that a cancelled offer has ended', async () => {
  const driver = await anOnlineDriver();
  const order = await anOffer();
  await setOrderStatus(order, 'cancelled');

  expect(await accept(driver, order)).toMatchObject(ENDED);
});

test('refuses a driver who is not eligible', async () => {
  await anOnlineDriver();
  const cyclist = await anOnlineDriver({vehicle: {type: 'bike'}});

  expect(
    await accept(cyclist, await anOffer({required_vehicle: 'car'})),
  ).toMatchObject(ENDED);
});
