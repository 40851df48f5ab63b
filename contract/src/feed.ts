import {z} from 'zod';
import {pointSchema} from './geo';
import {stopKindSchema} from './job';
import {orderStatusSchema} from './order';
import {timeSchema} from './text';

/** All that the holder of a tracking link may know. */
export const feedSchema = z.object({
  status: orderStatusSchema,
  position: pointSchema
    .extend({recordedAt: timeSchema, ageSeconds: z.number()})
    .nullable(),
  nextStop: z
    .object({
      kind: stopKindSchema,
      distanceM: z.number(),
      etaSeconds: z.number(),
    })
    .nullable(),
});
export type Feed = z.infer<typeof feedSchema>;
