import {Command, InvalidArgumentError} from 'commander';
import {stringify} from 'csv-stringify/sync';
import type {Dayjs} from 'dayjs';
import {z} from 'zod';
import {calendarDate, isTimeZone, startOfDate} from '../lib/calendar';
import {UsageError} from '../lib/runCommand';
import {oneLine} from './output';
import {withDatabase} from './withDatabase';

interface Period {
  from: Dayjs;
  to: Dayjs;
  timeZone: string;
}

function parseDate(typed: string): Dayjs {
  if (!z.iso.date().safeParse(typed).success) {
    throw new InvalidArgumentError('Write a date as YYYY-MM-DD.');
  }
  return calendarDate(typed);
}

function parseTimeZone(typed: string): string {
  if (!isTimeZone(typed)) {
    throw new InvalidArgumentError('Name a time zone such as Europe/Berlin.');
  }
  return typed;
}

async function printPayouts({from, to, timeZone}: Period): Promise<void> {
  if (to.isBefore(from)) {
    throw new UsageError('--to is before --from.');
  }
  const payouts = await withDatabase(({query}) =>
    query(
      `SELECT driver_id, coalesce(full_name, 'Deleted driver') AS name, email, currency, deliveries, amount
       FROM (
         SELECT driver_id, currency, count(*) AS deliveries, sum(payout_amount) AS amount
         FROM orders WHERE status = 'delivered' AND status_at >= $1 AND status_at < $2
         GROUP BY driver_id, currency
       ) earned
       JOIN drivers ON drivers.id = driver_id
       LEFT JOIN accounts ON accounts.id = auth_user_id
       ORDER BY name, driver_id, currency`,
      [startOfDate(from, timeZone), startOfDate(to.add(1, 'day'), timeZone)],
    ),
  );
  process.stdout.write(
    stringify(payouts, {
      header: true,
      columns: [
        'driver_id',
        'name',
        'email',
        'currency',
        'deliveries',
        'amount',
      ],
      // Without the mark, Excel garbles names in other scripts.
      bom: true,
      cast: {string: oneLine},
      escape_formulas: true,
      // Where a spreadsheet splits on semicolons, one in a name could start a formula.
      quoted_match: ';',
    }),
  );
}

export const payoutsCommand = new Command('payouts')
  .description('print, as CSV, what each driver earned per currency')
  .requiredOption('--from <date>', 'the first day, as YYYY-MM-DD', parseDate)
  .requiredOption('--to <date>', 'the last day, included', parseDate)
  .requiredOption(
    '--time-zone <name>',
    'where those days begin and end, such as Europe/Berlin',
    parseTimeZone,
  )
  .action(printPayouts);
