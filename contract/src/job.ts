import {z} from 'zod';
import {latSchema, lngSchema, type Point} from './geo';
import {
  orderStatusSchema,
  orderSummarySchema,
  pickupPointSchema,
} from './order';
import {idSchema, timeSchema} from './text';

export const FAILURE_REASONS = [
  'receiver_absent',
  'wrong_address',
  'damaged',
  'other',
] as const;
export const failureReasonSchema = z.enum(FAILURE_REASONS);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** An order as the driver who accepted it sees it. */
export const jobSchema = orderSummarySchema.extend({
  reference: z.string(),
  status: orderStatusSchema,
  pickupPoint: pickupPointSchema,
  dropAddress: z.string(),
  dropLat: latSchema,
  dropLng: lngSchema,
  receiverName: z.string(),
  /** Given only while the job is active. */
  receiverPhone: z.string().nullable(),
  notes: z.string().nullable(),
  acceptedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  signedBy: z.string().nullable(),
  failure: z
    .object({reason: failureReasonSchema, note: z.string().nullable()})
    .nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export const activeJobsReplySchema = z.object({orders: z.array(jobSchema)});

export const HISTORY_PAGE_SIZE = 30;
export const historyQuerySchema = z.object({cursor: idSchema.optional()});
export const historyPageSchema = z.object({
  orders: z.array(jobSchema),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const stopKindSchema = z.enum(['pickup', 'drop']);
export type StopKind = z.infer<typeof stopKindSchema>;

export function stopPoint(job: Job, stop: StopKind): Point {
  return stop === 'pickup'
    ? {lat: job.pickupPoint.lat, lng: job.pickupPoint.lng}
    : {lat: job.dropLat, lng: job.dropLng};
}

export const etaQuerySchema = z.object({stop: stopKindSchema});
/** Null when the server has no recent position for the driver. */
export const etaReplySchema = z.object({etaSeconds: z.number().nullable()});
