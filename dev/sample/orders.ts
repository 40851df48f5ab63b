import type {Point} from '@waybill/contract';
import {onlyRow, type Query} from '../../server/src/database/database';

const BOOKING_PAUSE_MS = 8000;

// `north` and `east` are degrees from the driver, so that the samples work wherever a real phone is.
const PICKUPS = [
  {
    name: 'Nordhafen Depot',
    address: 'Sellerstraße 16',
    north: 0.008,
    east: -0.012,
  },
  {
    name: 'Blumen am Park',
    address: 'Turmstraße 3',
    north: -0.004,
    east: -0.024,
  },
  {
    name: 'Apotheke am Tor',
    address: 'Chausseestraße 5',
    north: -0.003,
    east: 0.009,
  },
];

const DROPS = [
  {
    address: 'Kastanienallee 24',
    area: 'Prenzlauer Berg',
    receiver: 'Mira Novak',
    kg: 6.5,
    size: 'm',
    payout: '8.40',
    north: 0.008,
    east: 0.03,
    notes: 'Rear building, ring twice',
  },
  {
    address: 'Florastraße 9',
    area: 'Pankow',
    receiver: 'Jon Berg',
    kg: 1.5,
    size: 's',
    payout: '9.10',
    north: 0.03,
    east: 0.019,
  },
  {
    address: 'Wichertstraße 51',
    area: 'Prenzlauer Berg',
    receiver: 'Ada Kaya',
    kg: 11,
    size: 'l',
    payout: '9.20',
    north: 0.019,
    east: 0.043,
  },
  {
    address: 'Birkenstraße 40',
    area: 'Moabit',
    receiver: 'Lu Chen',
    kg: 2,
    size: 's',
    payout: '6.20',
    north: 0.003,
    east: -0.04,
    notes: 'Keep upright',
  },
  {
    address: 'Torstraße 112',
    area: 'Mitte',
    receiver: 'Eva Roth',
    kg: 4,
    size: 'm',
    payout: '7.80',
    north: -0.001,
    east: 0.022,
  },
];

function* forEver<Item>(items: Item[]): Generator<Item, never> {
  for (;;) {
    yield* items;
  }
}
const pickups = forEver(PICKUPS);
const drops = forEver(DROPS);

/** Books orders at one new pickup point, and returns their ids and its own. */
export async function bookSampleOrders(
  query: Query,
  {lat, lng}: Point,
  count: number,
): Promise<{pickupPointId: string; orderIds: string[]}> {
  const {name, address, north, east} = pickups.next().value;
  const pickup = onlyRow(
    await query<{id: string}>(
      'INSERT INTO pickup_points (name, address, lat, lng) VALUES ($1, $2, $3, $4) RETURNING id',
      [name, address, (lat + north).toFixed(4), (lng + east).toFixed(4)],
    ),
  );
  const orders = await query<{id: string}>(
    `INSERT INTO orders (pickup_point_id, drop_address, drop_area, drop_lat, drop_lng, receiver_name,
       receiver_phone, weight_kg, size, required_vehicle, payout_amount, currency, notes)
     SELECT $1, address, area, round($2 + north, 4), round($3 + east, 4), receiver,
       '+493023125142', kg, size, 'bike', payout, 'EUR', notes
     FROM json_to_recordset($4) AS drops (address text, area text, north numeric, east numeric,
       receiver text, kg float, size parcel_size, payout numeric, notes text)
     RETURNING id`,
    [
      pickup.id,
      lat,
      lng,
      JSON.stringify(Array.from({length: count}, () => drops.next().value)),
    ],
  );
  return {pickupPointId: pickup.id, orderIds: orders.map(order => order.id)};
}

/** Books near each online driver who is short of orders, for as long as the result's `on` is true. */
export function keepOrdersComing(query: Query): {on: boolean} {
  const state = {on: true};
  const batchSizes = forEver([3, 1, 1, 2]);

  async function topUp(): Promise<void> {
    const positions = await query<Point>(
      `SELECT lat, lng FROM live_positions JOIN drivers ON drivers.id = driver_id
       WHERE online AND 4 > (
         SELECT count(*) FROM order_candidates WHERE candidate_id = drivers.id AND status IN ('open', 'offered')
       )`,
    );
    for (const position of positions) {
      await bookSampleOrders(query, position, batchSizes.next().value);
    }
  }

  setInterval(
    () => state.on && topUp().catch(console.error),
    BOOKING_PAUSE_MS,
  ).unref();
  return state;
}
