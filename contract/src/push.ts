import {z} from 'zod';
import {idSchema} from './text';

/** The server sends a heartbeat this often, so that silence means a dead socket. */
export const PUSH_HEARTBEAT_MS = 15_000;
/** The close code for a token that is unknown, expired or revoked. */
export const PUSH_UNAUTHORIZED = 4401;

/** The phone's first and only message. */
export const pushHelloSchema = z.object({token: z.string().max(200)});

const orderIds = z.array(idSchema);

export const pushEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('approved')}),
  z.object({type: z.literal('rejected'), reason: z.string()}),
  z.object({type: z.literal('suspended')}),
  z.object({type: z.literal('cancelled'), orderId: idSchema}),
  z.object({type: z.literal('offer'), orderIds}),
  // The rest are silent: a later round, orders taken or withdrawn, and any
  // other change, or missed changes, that call for a refetch.
  z.object({type: z.literal('offer_repeated'), orderIds}),
  z.object({type: z.literal('offer_gone'), orderIds}),
  z.object({type: z.literal('changed')}),
]);
export type PushEvent = z.infer<typeof pushEventSchema>;

export const pushMessageSchema = z.union([
  pushEventSchema,
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('heartbeat')}),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
