import {z} from 'zod';
import {driverSchema} from './driver';
import {withLatinDigits} from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an email address'));

export const codeRequestSchema = z.object({email: emailSchema});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(typed => withLatinDigits(typed).replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${CODE_LENGTH}}$`),
      `must be ${CODE_LENGTH} digits`,
    ),
});

export const verifyReplySchema = z.object({
  token: z.string(),
  driver: driverSchema.nullable(),
});
