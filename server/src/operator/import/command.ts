import {readFile, stat} from 'node:fs/promises';
import {Command, InvalidArgumentError} from 'commander';
import {isSupportedCountry} from 'libphonenumber-js';
import {readSettings, settingsSchema} from '../../settings';
import {oneLine, table} from '../output';
import {withDatabase} from '../withDatabase';
import {COLUMNS, OPTIONAL_COLUMNS} from './booking';
import {refuseFile} from './faults';
import {
  importBookings,
  type ImportedBooking,
  type ImportOptions,
} from './importBookings';

const MAX_FILE_MB = 10;

async function readText(path: string): Promise<string> {
  const cannotRead = (error: Error) =>
    refuseFile(`Cannot read ${path}: ${error.message}`);
  const {size} = await stat(path).catch(cannotRead);
  if (size > MAX_FILE_MB * 1024 * 1024) {
    refuseFile(`${path} is over ${MAX_FILE_MB} MB.`);
  }
  const bytes = await readFile(path).catch(cannotRead);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    refuseFile(
      `${path} is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".`,
    );
  }
}

function parseCountry(typed: string): string {
  const country = typed.toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new InvalidArgumentError(
      'Give a two-letter country code such as DE.',
    );
  }
  return country;
}

function parseKm(typed: string): number {
  if (!/^[1-9]\d*$/.test(typed)) {
    throw new InvalidArgumentError('Give a whole number of kilometres.');
  }
  return Number(typed);
}

/** A dry run shows how each row was understood, which is what there is to check. */
function asRead({booking, isNew}: ImportedBooking): string[] {
  return [
    booking.booking_id,
    isNew ? 'new' : 'already booked',
    `${booking.pickup.name} → ${booking.drop_address} (${booking.drop_lat}, ${booking.drop_lng})`,
    `${booking.receiver_name} ${booking.receiver_phone}`,
    `${booking.weight_kg} kg ${booking.size} ${booking.required_vehicle}`,
    `${booking.payout_amount.toFixed(2)} ${booking.currency}`,
  ];
}

async function runImport(path: string, options: ImportOptions): Promise<void> {
  const {PUBLIC_URL} = readSettings(
    settingsSchema.pick({DATABASE_URL: true, PUBLIC_URL: true}),
  );
  const csv = await readText(path);
  const {imported, ignoredColumns} = await withDatabase(db =>
    importBookings(db, csv, options),
  );

  const asBooked = ({booking, isNew, order}: ImportedBooking) => [
    booking.booking_id,
    isNew ? 'booked' : 'already booked',
    ...(order
      ? [order.reference, `${PUBLIC_URL}/track/${order.tracking_token}`]
      : []),
  ];
  const newCount = imported.filter(({isNew}) => isNew).length;

  console.log(table(imported.map(options.dryRun ? asRead : asBooked)));
  if (ignoredColumns.length > 0) {
    console.log(oneLine(`Ignored columns: ${ignoredColumns.join(', ')}`));
  }
  console.log(
    `${options.dryRun ? 'Dry run: would book' : 'Booked'} ${newCount}, already booked ${imported.length - newCount}.`,
  );
}

export const importCommand = new Command('import')
  .description('book orders from a CSV file: all of them or none')
  .argument('<file>', 'a CSV file like docs/bookings.csv')
  .option('--dry-run', 'check the file and show how it reads, booking nothing')
  .option(
    '--country <code>',
    'the country of phone numbers written without a +',
    parseCountry,
  )
  .option('--max-km <km>', 'the longest believable trip', parseKm, 300)
  .addHelpText(
    'after',
    `\nColumns: ${COLUMNS.join(', ')}.\nOptional: ${OPTIONAL_COLUMNS.join(', ')}.`,
  )
  .action(runImport);
