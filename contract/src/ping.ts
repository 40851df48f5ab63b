import {z} from 'zod';
import {pointSchema} from './geo';
import {timeSchema} from './text';

export const MAX_PING_AGE_MS = 10 * 60_000;
export const MAX_PINGS_PER_BATCH = 500;

export const pingSchema = pointSchema.extend({
  accuracyM: z.number().min(0),
  speedMps: z.number().min(0).nullish(),
  recordedAt: timeSchema,
});
export type Ping = z.infer<typeof pingSchema>;

export const pingBatchSchema = z.object({
  pings: z.array(pingSchema).min(1).max(MAX_PINGS_PER_BATCH),
});
