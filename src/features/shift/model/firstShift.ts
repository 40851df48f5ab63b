import {z} from 'zod';
import type {StateSlice} from '@/shared/storage/stores';

const schema = z.object({
  permissionsAsked: z.boolean(),
  chargerTipShown: z.boolean(),
});

/** What a driver is shown only once. */
export const firstShiftSlice: StateSlice<z.infer<typeof schema>> = {
  initial: {permissionsAsked: false, chargerTipShown: false},
  saved: {key: 'first-shift', schema},
};
