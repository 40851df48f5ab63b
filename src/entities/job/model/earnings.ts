import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {earningsSchema} from '@waybill/contract';
import {z} from 'zod';
import {useAccount} from '@/shared/account/account';

export const EARNINGS_KEY = ['earnings'] as const;

/** With its time, so that yesterday's saved totals are never shown as today's. */
export const datedEarningsSchema = earningsSchema.extend({
  fetchedAt: z.number(),
});
export type DatedEarnings = z.infer<typeof datedEarningsSchema>;

export function useEarningsQuery(): UseQueryResult<DatedEarnings> {
  const {api, clock, services} = useAccount();
  return useQuery({
    queryKey: EARNINGS_KEY,
    queryFn: async () => {
      const params = {timeZone: services.locale.timeZone()};
      return {
        ...(await api(earningsSchema, {url: '/earnings', params})),
        fetchedAt: clock.now(),
      };
    },
  });
}
