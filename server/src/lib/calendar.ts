import dayjs, {type Dayjs} from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);
dayjs.extend(isoWeek);

// Zones are worked out here, not in PostgreSQL, which reads "UTC+3" backwards
// and may lack the older names that phones still report, such as Asia/Calcutta.

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone: name});
    return true;
  } catch {
    return false;
  }
}

/** A date on the calendar, in no zone, from YYYY-MM-DD. */
export function calendarDate(isoDate: string): Dayjs {
  return dayjs.utc(isoDate);
}

export function dateAt(instant: Date, timeZone: string): Dayjs {
  return calendarDate(dayjs(instant).tz(timeZone).format('YYYY-MM-DD'));
}

export function startOfDate(date: Dayjs, timeZone: string): Date {
  return dayjs.tz(date.format('YYYY-MM-DD'), timeZone).toDate();
}
