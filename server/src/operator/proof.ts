import {idSchema, type OrderStatus} from '@waybill/contract';
import {Command} from 'commander';
import type {Query} from '../database/database';
import {UsageError} from '../lib/runCommand';
import {savePrivateFile, table} from './output';
import {withDatabase} from './withDatabase';

interface ProvenOrder {
  id: string;
  reference: string;
  status: OrderStatus;
  dropAddress: string;
  driver: string | null;
}

interface Signature {
  receiverName: string;
  at: string;
  distanceM: number | null;
  png: Buffer;
}

interface TimelineEntry {
  at: string;
  step: string;
  detail: string;
}

async function getOrder(query: Query, typed: string): Promise<ProvenOrder> {
  const name = typed.trim();
  const reference = name
    .toUpperCase()
    .replace(/^(\w{3})[\s-]*(\w{3})$/, '$1-$2');
  const [order, other] = await query<ProvenOrder>(
    `SELECT orders.id, reference, orders.status, drop_address AS "dropAddress",
       coalesce(full_name, driver_id::text) AS driver
     FROM orders LEFT JOIN drivers ON drivers.id = driver_id
     WHERE reference = $1 OR lower(booking_id) = lower($2) OR orders.id = $3`,
    [reference, name, idSchema.safeParse(name).data],
  );
  if (!order) {
    throw new UsageError(
      `No order has the reference, booking_id or id "${name}".`,
    );
  }
  if (other) {
    throw new UsageError(
      `"${name}" names two orders. Give one of their ids: ${order.id}, ${other.id}.`,
    );
  }
  return order;
}

/** A signature that came after the order had ended is proof too. */
async function findSignature(
  query: Query,
  orderId: string,
): Promise<Signature | undefined> {
  const [signature] = await query<Signature>(
    `SELECT signed.receiver_name AS "receiverName", at, bytes AS png,
       round(haversine_m(lat, lng, drop_lat, drop_lng)) AS "distanceM"
     FROM (
       SELECT order_id, receiver_name, signed_at AS at, lat, lng, image_path FROM signatures
       UNION ALL
       SELECT order_id, receiver_name, at, lat, lng, image_path FROM late_reports
     ) signed
     JOIN images ON path = image_path JOIN orders ON orders.id = order_id
     WHERE order_id = $1`,
    [orderId],
  );
  return signature;
}

function findTimeline(query: Query, orderId: string): Promise<TimelineEntry[]> {
  return query<TimelineEntry>(
    `SELECT created_at AS at, 'booked' AS step, '' AS detail FROM orders WHERE id = $1
     UNION ALL
     SELECT at, to_status::text, concat_ws(': ', reason, note) FROM status_events
     WHERE order_id = $1 AND to_status NOT IN ('open', 'offered')
     UNION ALL
     SELECT at, status || ' (late report)', concat_ws(': ', reason, note) FROM late_reports
     WHERE order_id = $1
     ORDER BY at`,
    [orderId],
  );
}

function describeSignature(signature: Signature | undefined): string[][] {
  if (!signature) {
    return [['Signature', 'none']];
  }
  const {receiverName, at, distanceM} = signature;
  return [
    ['Signed by', receiverName],
    ['Signed at', at],
    [
      'Signed where',
      distanceM === null
        ? 'the phone had no position'
        : `${distanceM} m from the drop`,
    ],
  ];
}

function saveProof(typed: string, {out}: {out: string}): Promise<void> {
  return withDatabase(async ({query}) => {
    const order = await getOrder(query, typed);
    const signature = await findSignature(query, order.id);
    const timeline = await findTimeline(query, order.id);

    const summary = table([
      ['Order', order.reference],
      ['Status', order.status],
      ['Drop', order.dropAddress],
      ['Driver', order.driver ?? 'none'],
      ...describeSignature(signature),
    ]);
    const steps = table(
      timeline.map(({at, step, detail}) => [at, step, detail]),
    );
    const report = `${summary}\n\n${steps}\n`;

    console.log(report);
    await savePrivateFile(out, `proof-${order.reference}.txt`, report);
    if (signature) {
      await savePrivateFile(out, `proof-${order.reference}.png`, signature.png);
    }
  });
}

export const proofCommand = new Command('proof')
  .description("save an order's signature and timeline")
  .argument('<order>', "the order's reference, booking_id or id")
  .option('--out <folder>', 'where to save them', 'exports')
  .action(saveProof);
