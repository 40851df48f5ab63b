import {parseDigits} from 'libphonenumber-js';
import {z} from 'zod';

export const idSchema = z.guid('must be a UUID').toLowerCase();

export const timeSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time with its zone',
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text, measured in characters as PostgreSQL counts them. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      value => !UNSTORABLE.test(value),
      'must not contain NUL or broken characters',
    )
    .refine(value => {
      const length = Array.from(value).length;
      return length >= min && length <= max;
    }, `must be ${min} to ${max} characters long`);
}

/** Rewrites Arabic, Persian and full-width digits, as some keyboards type them, as 0 to 9. */
export function withLatinDigits(typed: string): string {
  return typed.replace(/\p{Nd}/gu, digit => parseDigits(digit) || digit);
}
