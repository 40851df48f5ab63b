import {sql} from './backend';
import {eventually} from './eventually';
import {PNG_BASE64} from './images';
import {DEPOT, DROP} from './places';

export async function aPickup({
  name = 'Nordhafen Depot',
  lat = DEPOT.lat,
  lng = DEPOT.lng,
} = {}) {
  const [pickup] = await sql(
    `INSERT INTO pickup_points (name, address, lat, lng) VALUES ($1, 'Sellerstraße 16', $2, $3) RETURNING *`,
    [name, lat, lng],
  );
  return pickup;
}

/** Books orders at one pickup point with one plain INSERT. `fields` are columns. */
export async function book(count, {pickup = undefined, ...fields} = {}) {
  const order = {
    pickup_point_id: (pickup ?? (await aPickup())).id,
    drop_address: 'Kastanienallee 24',
    drop_lat: DROP.lat,
    drop_lng: DROP.lng,
    receiver_name: 'Mira Novak',
    receiver_phone: '+493023125142',
    weight_kg: 6.5,
    size: 'm',
    required_vehicle: 'bike',
    payout_amount: '8.40',
    currency: 'EUR',
    ...fields,
  };
  const columns = Object.keys(order).join(', ');
  return sql(
    `INSERT INTO orders (${columns})
     SELECT ${columns} FROM json_populate_record(NULL::orders, $1), generate_series(1, $2) RETURNING *`,
    [order, count],
  );
}

export async function anOrder(fields = {}) {
  return (await book(1, fields))[0];
}

export async function storedOrder({id}) {
  return (await sql('SELECT * FROM orders WHERE id = $1', [id]))[0];
}

export async function statusOf(order) {
  return (await storedOrder(order)).status;
}

export function untilStatus(order, status) {
  return eventually(async () => expect(await statusOf(order)).toBe(status));
}

export async function offeredOrders(count, fields = {}) {
  const orders = await book(count, fields);
  await Promise.all(orders.map(order => untilStatus(order, 'offered')));
  return orders;
}

export async function anOffer(fields = {}) {
  return (await offeredOrders(1, fields))[0];
}

function answer(action, driver, orders) {
  return driver.post(`/offers/${orders[0].pickup_point_id}/${action}`, {
    orderIds: orders.map(order => order.id),
  });
}

export const accept = (driver, ...orders) => answer('accept', driver, orders);
export const decline = (driver, ...orders) => answer('decline', driver, orders);

export async function offeredIds(driver) {
  const {body} = await driver.get('/offers');
  return body.offers.flatMap(offer => offer.orders.map(order => order.id));
}

export function report(driver, order, status, fields = {}) {
  return driver.post(`/orders/${order.id}/status`, {
    status,
    at: new Date().toISOString(),
    position: DEPOT,
    ...fields,
  });
}

export function sign(driver, order, fields = {}) {
  return driver.post(`/orders/${order.id}/signature`, {
    receiverName: 'Mira Novak',
    pngBase64: PNG_BASE64,
    at: new Date().toISOString(),
    position: DROP,
    ...fields,
  });
}

/** An order that this online driver has accepted and carried as far as `status`. */
export async function aJob(driver, {status = 'accepted', ...fields} = {}) {
  const order = await anOffer(fields);
  const steps = {
    accepted: () => accept(driver, order),
    at_pickup: () => report(driver, order, 'at_pickup'),
    picked_up: () => report(driver, order, 'picked_up'),
    delivered: () => sign(driver, order),
  };
  for (const [reached, take] of Object.entries(steps)) {
    expect(await take()).toMatchObject({status: 200});
    if (reached === status) {
      break;
    }
  }
  return order;
}

export function setOrderStatus(order, status) {
  return sql('UPDATE orders SET status = $2 WHERE id = $1', [order.id, status]);
}

/** Moves the time of an order's present status, which is the earliest that its next step can have. */
export function backdate(order, time) {
  return sql('UPDATE orders SET status_at = $2 WHERE id = $1', [
    order.id,
    time,
  ]);
}

export function expireOffer(order, secondsAgo = 0) {
  return sql(
    'UPDATE orders SET offer_expires_at = now() - make_interval(secs => $2) WHERE id = $1',
    [order.id, secondsAgo],
  );
}

/** The order's status events since it was accepted. */
export function stepsOf(order) {
  return sql(
    `SELECT * FROM status_events WHERE order_id = $1 AND from_status NOT IN ('open', 'offered') ORDER BY at`,
    [order.id],
  );
}

export async function stepNamesOf(order) {
  return (await stepsOf(order)).map(step => step.to_status);
}

export function signaturesOf(order) {
  return sql('SELECT * FROM signatures WHERE order_id = $1', [order.id]);
}

/** Resolves with the new round's expiry. */
export function untilOfferedAgain(order) {
  return eventually(async () => {
    const {offer_expires_at} = await storedOrder(order);
    expect(Date.parse(offer_expires_at)).toBeGreaterThan(Date.now());
    return offer_expires_at;
  });
}
