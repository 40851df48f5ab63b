import {z} from 'zod';
import {moneySchema} from './money';
import {text} from './text';

export const earningsQuerySchema = z.object({timeZone: text(1, 64)});

const periodEarningsSchema = z.object({
  deliveries: z.number(),
  totals: z.array(moneySchema),
});
export type PeriodEarnings = z.infer<typeof periodEarningsSchema>;

export const earningsSchema = z.object({
  day: periodEarningsSchema,
  week: periodEarningsSchema,
  month: periodEarningsSchema,
});
export type Earnings = z.infer<typeof earningsSchema>;
