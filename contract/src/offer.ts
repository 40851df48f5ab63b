import {z} from 'zod';
import {jobSchema} from './job';
import {orderSummarySchema, pickupPointSchema} from './order';
import {idSchema, timeSchema} from './text';

export const OFFER_SECONDS = 45;
export const MAX_ORDERS_PER_OFFER = 500;

export const offeredOrderSchema = orderSummarySchema.extend({
  dropArea: z.string().nullable(),
  /** From the pickup, in whole kilometres so that it does not give the drop away. */
  dropDistanceKm: z.number(),
  offerExpiresAt: timeSchema,
});
export type OfferedOrder = z.infer<typeof offeredOrderSchema>;

/** One card: the orders on offer at one pickup point, whose id it shares. */
export const offerSchema = z.object({
  id: idSchema,
  pickupPoint: pickupPointSchema,
  distanceM: z.number(),
  etaSeconds: z.number(),
  orders: z.array(offeredOrderSchema),
});
export type Offer = z.infer<typeof offerSchema>;

export const offersReplySchema = z.object({offers: z.array(offerSchema)});

/** Names the orders that the driver saw, so that none is answered unseen. */
export const offerAnswerSchema = z.object({
  orderIds: z.array(idSchema).min(1).max(MAX_ORDERS_PER_OFFER),
});

export const acceptReplySchema = z.object({accepted: z.array(jobSchema)});
