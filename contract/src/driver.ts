import {isSupportedCountry} from 'libphonenumber-js';
import {z} from 'zod';
import {toE164} from './phone';
import {idSchema, text, timeSchema} from './text';
import {vehicleSchema} from './vehicle';

export const driverStatusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'suspended',
]);
export type DriverStatus = z.infer<typeof driverStatusSchema>;

export const PHONE_RULE =
  'must be a phone number, written locally or with its country code';

const typedProfileSchema = z.object({
  fullName: text(1, 120).regex(/\p{L}/u, 'must contain a letter'),
  phone: text(1, 40),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code): boolean => isSupportedCountry(code),
      'must be a two-letter country code',
    ),
});

export const profileFormSchema = typedProfileSchema.transform(
  (typed, context) => {
    const phone = toE164(typed.phone, typed.country);
    if (phone === null) {
      context.addIssue({code: 'custom', path: ['phone'], message: PHONE_RULE});
      return z.NEVER;
    }
    return {...typed, phone};
  },
);
export type ProfileForm = z.output<typeof profileFormSchema>;

/** `phone` stays as typed, because reading it may need the stored country. */
export const driverPatchSchema = z
  .strictObject({...typedProfileSchema.shape, online: z.boolean()})
  .partial();
export type DriverPatch = z.infer<typeof driverPatchSchema>;

export const driverSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  phone: z.string(),
  country: z.string(),
  status: driverStatusSchema,
  rejectionReason: z.string().nullable(),
  online: z.boolean(),
  maxActiveJobs: z.number(),
  createdAt: timeSchema,
  submittedAt: timeSchema,
  vehicle: vehicleSchema.nullable(),
});
export type Driver = z.infer<typeof driverSchema>;
