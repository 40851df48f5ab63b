import {
  latSchema,
  lngSchema,
  MAX_CAPACITY_KG,
  parcelSizeSchema,
  text,
  toE164,
  VEHICLE_TYPES,
} from '@waybill/contract';
import {z} from 'zod';
import {choiceCell, degreesCell, quantityCell} from './cells';
import type {Fault} from './faults';
import type {SheetRow} from './sheet';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const bookingSchema = z.object({
  booking_id: text(1, 100)
    .normalize('NFKC')
    .refine(
      id => !/^\d[.,]\d+e\+\d+$/i.test(id),
      'has been rounded by a spreadsheet: format the column as text',
    ),
  pickup_name: text(1, 200),
  pickup_address: text(1, 300),
  pickup_lat: degreesCell.pipe(latSchema),
  pickup_lng: degreesCell.pipe(lngSchema),
  drop_address: text(1, 300),
  drop_lat: degreesCell.pipe(latSchema),
  drop_lng: degreesCell.pipe(lngSchema),
  drop_area: text(0, 100),
  receiver_name: text(1, 120),
  receiver_phone: z.string(
    'must start with + and its country code, or be a number of the --country given',
  ),
  weight_kg: quantityCell.pipe(
    z
      .number()
      .positive('must be above 0')
      .max(MAX_CAPACITY_KG, `must be at most ${MAX_CAPACITY_KG}`),
  ),
  size: choiceCell(parcelSizeSchema.options, {
    small: 's',
    medium: 'm',
    large: 'l',
    extralarge: 'xl',
  }),
  required_vehicle: choiceCell(VEHICLE_TYPES, {van: 'cargo_van'}),
  payout_amount: quantityCell.refine(
    amount => /^\d{1,8}(\.\d{1,2})?$/.test(String(amount)),
    'must be from 0 to 99999999.99, with at most two decimals',
  ),
  currency: z
    .string()
    .normalize('NFKC')
    .toUpperCase()
    .refine(
      code => CURRENCIES.has(code),
      'must be a currency code such as EUR',
    ),
  notes: text(0, 1000),
});

export const COLUMNS = Object.keys(bookingSchema.shape);
export const OPTIONAL_COLUMNS = ['drop_area', 'notes'];

export type Booking = z.infer<typeof bookingSchema> & {line: number};

/** A spreadsheet saves a cell formatted as money with its sign. Another currency's sign stays, and is refused. */
function withoutCurrencySign(amount: string, currency: string): string {
  if (!/\p{Sc}/u.test(amount) || !CURRENCIES.has(currency.toUpperCase())) {
    return amount;
  }
  const sign = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(part => part.type === 'currency');
  return amount.replace(sign?.value ?? '', '').trim();
}

export function readBookings(
  rows: SheetRow[],
  phoneCountry?: string,
): {bookings: Booking[]; faults: Fault[]} {
  const bookings: Booking[] = [];
  const faults: Fault[] = [];

  for (const {line, cells} of rows) {
    const {
      receiver_phone = '',
      weight_kg = '',
      payout_amount = '',
      currency = '',
    } = cells;
    const {data, error} = bookingSchema.safeParse({
      ...cells,
      // People type an apostrophe first to keep a spreadsheet from eating the plus.
      receiver_phone: toE164(receiver_phone.replace(/^'/, ''), phoneCountry),
      weight_kg: weight_kg.replace(/\s*kg$/i, ''),
      payout_amount: withoutCurrencySign(payout_amount, currency),
    });
    if (data) {
      bookings.push({...data, line});
    }
    for (const {path, message} of error?.issues ?? []) {
      const column = String(path[0]);
      const typed = cells[column]?.slice(0, 60);
      faults.push({
        line,
        column,
        message: typed ? `"${typed}" ${message}` : 'is empty',
      });
    }
  }
  return {bookings, faults};
}
