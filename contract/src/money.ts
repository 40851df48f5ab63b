import {z} from 'zod';

export const amountSchema = z.string().regex(/^\d+\.\d{2}$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const moneySchema = z.object({
  amount: amountSchema,
  currency: currencySchema,
});
export type Money = z.infer<typeof moneySchema>;

/** One exact total per currency, in the order that the currencies first appear. */
export function sumByCurrency(payouts: Money[]): Money[] {
  const totals = new Map<string, bigint>();
  for (const {amount, currency} of payouts) {
    const hundredths = BigInt(amount.replace('.', ''));
    totals.set(currency, (totals.get(currency) ?? 0n) + hundredths);
  }
  return Array.from(totals, ([currency, hundredths]) => ({
    amount: `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`,
    currency,
  }));
}
