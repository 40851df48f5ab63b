import {z} from 'zod';
import {pointSchema} from './geo';
import {amountSchema, currencySchema, type Money} from './money';
import {idSchema} from './text';
import {vehicleTypeSchema} from './vehicle';

export const ORDER_STATUSES = [
  'open',
  'offered',
  'accepted',
  'at_pickup',
  'picked_up',
  'delivered',
  'failed',
  'cancelled',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const MOVES: Record<OrderStatus, OrderStatus[]> = {
  open: ['offered', 'failed', 'cancelled'],
  offered: ['open', 'accepted', 'failed', 'cancelled'],
  accepted: ['at_pickup', 'failed', 'cancelled'],
  at_pickup: ['picked_up', 'failed', 'cancelled'],
  picked_up: ['delivered', 'failed'],
  delivered: [],
  failed: [],
  cancelled: [],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return MOVES[from].includes(to);
}

export function hasEnded(status: OrderStatus): boolean {
  return MOVES[status].length === 0;
}

/** Active jobs count towards the cap and show the customer a position. */
export function isActive(status: OrderStatus): boolean {
  return ['accepted', 'at_pickup', 'picked_up'].includes(status);
}

export const parcelSizeSchema = z.enum(['s', 'm', 'l', 'xl']);

export const pickupPointSchema = pointSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string(),
});
export type PickupPoint = z.infer<typeof pickupPointSchema>;

/** What any eligible driver may know of an order. */
export const orderSummarySchema = z.object({
  id: idSchema,
  weightKg: z.number(),
  size: parcelSizeSchema,
  requiredVehicle: vehicleTypeSchema,
  payoutAmount: amountSchema,
  currency: currencySchema,
});

export function payoutOf(order: z.infer<typeof orderSummarySchema>): Money {
  return {amount: order.payoutAmount, currency: order.currency};
}
