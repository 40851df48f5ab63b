import {z} from 'zod';
import {idSchema, text, withLatinDigits} from './text';

/** In rank order: a type may take orders that require any type before it. */
export const VEHICLE_TYPES = [
  'bike',
  'motorcycle',
  'car',
  'cargo_van',
  'truck',
] as const;
export const vehicleTypeSchema = z.enum(VEHICLE_TYPES);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const MAX_CAPACITY_KG = 30_000;
export const MAX_LICENCE_PHOTO_BYTES = 10 * 1024 * 1024;

/** Every type but a bike has a plate and needs a licence photo. */
export function isMotorised(type: VehicleType): boolean {
  return type !== 'bike';
}

const PLATE_SEPARATORS = /[\s\p{Pd}.·・]/gu;
const PLATE_OR_NONE = /^(?:(?:[\p{L}\p{N}]\p{M}*){2,12})?$/u;
const PLATE_RULE = 'must be 2 to 12 letters or digits';

const plateSchema = z
  .string()
  .max(64)
  .normalize('NFKC')
  .overwrite(typed => typed.replace(PLATE_SEPARATORS, ''))
  .toUpperCase()
  .regex(PLATE_OR_NONE, PLATE_RULE);

// Kilograms are whole, so a mark before exactly three digits groups thousands.
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d?[\s.,'’٬]\d{3})$/;
const CAPACITY_RULE = `must be a whole number from 1 to ${MAX_CAPACITY_KG}`;

const capacitySchema = z
  .string()
  .trim()
  .overwrite(withLatinDigits)
  .regex(WHOLE_NUMBER, CAPACITY_RULE)
  .transform(typed => Number(typed.replace(/\D/g, '')))
  .pipe(z.number().min(1, CAPACITY_RULE).max(MAX_CAPACITY_KG, CAPACITY_RULE));

/** The text fields of the vehicle form, and of its multipart request. */
export const vehicleFormSchema = z
  .object({
    type: vehicleTypeSchema,
    plate: plateSchema.default(''),
    makeModel: text(1, 80),
    capacityKg: capacitySchema,
  })
  .refine(({type, plate}) => plate !== '' || !isMotorised(type), {
    path: ['plate'],
    error: PLATE_RULE,
  });
export type VehicleForm = z.output<typeof vehicleFormSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  type: vehicleTypeSchema,
  plate: z.string().nullable(),
  makeModel: z.string(),
  capacityKg: z.number(),
  hasLicencePhoto: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
