import type {Money} from '@waybill/contract';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import type {TFunction} from 'i18next';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';

dayjs.extend(duration);

export interface Format {
  money(money: Money): string;
  distance(metres: number): string;
  weight(kg: number): string;
  minutes(seconds: number): string;
  countdown(seconds: number): string;
  time(iso: string): string;
  date(iso: string): string;
  dateTime(iso: string): string;
}

/** Numbers and dates follow the phone's locale, even one whose language the app lacks. */
export function createFormat(locale: string | undefined, t: TFunction): Format {
  // Made once, because making a formatter is slow on a phone.
  const oneDecimal = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});
  const twoDecimals = new Intl.NumberFormat(locale, {maximumFractionDigits: 2});
  const clock = {hour: 'numeric', minute: '2-digit'} as const;
  const calendar = {day: 'numeric', month: 'long', year: 'numeric'} as const;
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return (iso: string) => formatter.format(new Date(iso));
  };

  return {
    money: ({amount, currency}) =>
      Number(amount).toLocaleString(locale, {
        style: 'currency',
        currency,
        // A currency that is written without decimals must not have them rounded away.
        ...(amount.endsWith('.00') ? {} : {minimumFractionDigits: 2}),
      }),
    distance: metres =>
      metres < 995
        ? t('units.metres', {value: Math.round(metres / 10) * 10})
        : t('units.kilometres', {value: oneDecimal.format(metres / 1000)}),
    weight: kg => t('units.kilograms', {value: twoDecimals.format(kg)}),
    minutes: seconds =>
      t('units.minutes', {value: Math.max(1, Math.round(seconds / 60))}),
    countdown: seconds => dayjs.duration(seconds, 'seconds').format('m:ss'),
    time: dateFormat(clock),
    date: dateFormat(calendar),
    dateTime: dateFormat({...calendar, ...clock}),
  };
}

export const [FormatProvider, useFormat] =
  createRequiredContext<Format>('Format');

/** Joins the parts of a caption, leaving out the missing ones. */
export function dotted(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
