import {z} from 'zod';
import {haversineM, pointSchema, type Point} from './geo';
import {failureReasonSchema} from './job';
import {text, timeSchema} from './text';

export const ARRIVAL_RADIUS_M = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_SIGNATURE_BYTES = 200 * 1024;

export function arrivalNeedsReason(
  position: Point | undefined,
  pickup: Point,
): boolean {
  return !position || haversineM(position, pickup) > ARRIVAL_RADIUS_M;
}

export const reasonTextSchema = text(2, MAX_REASON_LENGTH);
export const receiverNameSchema = text(1, 120);

const stampSchema = z.object({
  at: timeSchema,
  position: pointSchema.nullish(),
});

export const statusReportSchema = z.discriminatedUnion(
  'status',
  [
    stampSchema.extend({
      status: z.literal('at_pickup'),
      reason: reasonTextSchema.optional(),
      note: reasonTextSchema.optional(),
    }),
    stampSchema.extend({status: z.literal('picked_up')}),
    stampSchema
      .extend({
        status: z.literal('failed'),
        reason: failureReasonSchema,
        note: reasonTextSchema.optional(),
      })
      .refine(({reason, note}) => reason !== 'other' || note !== undefined, {
        path: ['note'],
        error: 'must say what happened when the reason is "other"',
      }),
  ],
  'must be at_pickup, picked_up or failed; a delivery is made by sending its signature',
);

export const signatureReportSchema = stampSchema.extend({
  receiverName: receiverNameSchema,
  pngBase64: z.base64('must be base64'),
});
