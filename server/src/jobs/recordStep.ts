import {hasEnded, type OrderStatus, type Point} from '@waybill/contract';
import type {Database, Query} from '../database/database';
import {Refusal} from '../http/refusal';
import {saveImage} from '../images/queries';

export interface Step {
  orderId: string;
  status: OrderStatus;
  at: string;
  position?: Point | null;
  reason?: string;
  note?: string;
  signature?: {receiverName: string; png: Buffer};
}

/** $1 to $7 of the statements below. */
function valuesOf({
  orderId,
  status,
  at,
  position,
  reason,
  note,
}: Step): unknown[] {
  return [
    orderId,
    status,
    new Date(at),
    position?.lat,
    position?.lng,
    reason,
    note,
  ];
}

async function lockJob(
  query: Query,
  driverId: string,
  orderId: string,
): Promise<OrderStatus> {
  const [job] = await query<{status: OrderStatus}>(
    'SELECT status FROM orders WHERE id = $1 AND driver_id = $2 FOR NO KEY UPDATE',
    [orderId, driverId],
  );
  if (!job) {
    throw new Refusal('not_found', 'You have no such job.');
  }
  return job.status;
}

async function isRecorded(query: Query, step: Step): Promise<boolean> {
  const events = await query(
    'SELECT FROM status_events WHERE order_id = $1 AND to_status = $2',
    [step.orderId, step.status],
  );
  return events.length > 0;
}

async function moveJob(query: Query, step: Step): Promise<void> {
  const {orderId, at, position, signature} = step;
  if (signature) {
    const path = `signatures/${orderId}.png`;
    await saveImage(query, path, signature.png);
    await query(
      `INSERT INTO signatures (order_id, receiver_name, image_path, signed_at, lat, lng)
       SELECT id, $2, $3, next_step_time(status_at, $4), $5, $6 FROM orders WHERE id = $1`,
      [
        orderId,
        signature.receiverName,
        path,
        new Date(at),
        position?.lat,
        position?.lng,
      ],
    );
  }
  await query(
    `UPDATE orders SET status = $2, status_at = next_step_time(status_at, $3),
       status_lat = $4, status_lng = $5, status_reason = $6, status_note = $7
     WHERE id = $1`,
    valuesOf(step),
  );
}

async function keepLateReport(query: Query, step: Step): Promise<void> {
  const kept = await query(
    `INSERT INTO late_reports (order_id, status, at, lat, lng, reason, note)
     SELECT id, $2, next_step_time(accepted_at, $3), $4, $5, $6, $7 FROM orders WHERE id = $1
     ON CONFLICT DO NOTHING RETURNING order_id`,
    valuesOf(step),
  );
  if (kept.length > 0 && step.signature) {
    const path = `late-signatures/${step.orderId}.png`;
    await saveImage(query, path, step.signature.png);
    await query(
      'UPDATE late_reports SET receiver_name = $3, image_path = $4 WHERE order_id = $1 AND status = $2',
      [step.orderId, step.status, step.signature.receiverName, path],
    );
  }
}

/**
 * Records a driver's step once, however often it is sent. The database's guards
 * refuse a step that skips another or lacks its reason.
 */
export async function recordStep(
  db: Database,
  driverId: string,
  step: Step,
): Promise<void> {
  const endedAs = await db.transaction(async query => {
    const status = await lockJob(query, driverId, step.orderId);
    if (await isRecorded(query, step)) {
      return null;
    }
    if (hasEnded(status)) {
      await keepLateReport(query, step);
      return status;
    }
    await moveJob(query, step);
    return null;
  });

  // Thrown after the commit, or the late report would be rolled back.
  if (endedAs) {
    throw new Refusal(
      'job_ended',
      `This job is already ${endedAs}. Your report is kept for the operator.`,
    );
  }
}
