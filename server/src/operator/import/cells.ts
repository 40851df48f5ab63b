import {withLatinDigits} from '@waybill/contract';
import {z} from 'zod';

/** "Booking ID", "booking_id" and "BookingId" are all one name. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** One of `options`, however it is spaced or cased, or one of its `otherNames`. */
export function choiceCell<Option extends string>(
  options: readonly Option[],
  otherNames: Record<string, Option> = {},
): z.ZodType<Option, string> {
  const byKey = new Map([
    ...options.map(option => [nameKey(option), option] as const),
    ...Object.entries(otherNames),
  ]);
  return z
    .string()
    .transform((typed): unknown => byKey.get(nameKey(typed)))
    .pipe(z.custom<Option>(Boolean, `must be one of ${options.join(', ')}`));
}

const numberText = z
  .string()
  .normalize('NFKC')
  .overwrite(typed => withLatinDigits(typed).replace('−', '-'));

const decimal = z
  .string()
  .regex(/^[+-]?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d{1,2})?$/i, 'must be a number')
  .transform(typed => Number(typed.replace(',', '.')));

/** Degrees never reach a thousand, so a comma or a dot is always the decimal mark. */
export const degreesCell = numberText.pipe(decimal);

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED =
  /^[1-9]\d{0,2}(?<mark>[.,'’ ])\d{3}(\k<mark>\d{3})*((?!\k<mark>)[.,]\d+)?$/;

/** A weight or an amount, which may group its thousands. */
export const quantityCell = numberText
  .refine(
    typed => !THOUSANDS_OR_DECIMALS.test(typed),
    'could mean thousands or decimals: write thousands with no mark, or decimals with other than three digits',
  )
  .overwrite(typed =>
    typed.replaceAll(GROUPED.exec(typed)?.groups?.mark ?? '', ''),
  )
  .pipe(decimal);
