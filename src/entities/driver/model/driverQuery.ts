import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {driverSchema, type Driver} from '@waybill/contract';
import {useAccount, type Account} from '@/shared/account/account';
import {isRefusedWith} from '@/shared/api/errors';
import {overwriteQuery} from '@/shared/api/queryCache';

export const DRIVER_KEY = ['driver'] as const;

/** Null until onboarding has begun. */
export function useDriverQuery(): UseQueryResult<Driver | null> {
  const {api} = useAccount();
  return useQuery({
    queryKey: DRIVER_KEY,
    // With no profile there is nothing to refetch until this phone has made one.
    enabled: query => query.state.data !== null,
    staleTime: Infinity,
    queryFn: () =>
      api(driverSchema, {url: '/drivers/me'}).catch((error: unknown) => {
        if (isRefusedWith(error, 'no_driver')) {
          return null;
        }
        throw error;
      }),
  });
}

export function useDriver(): Driver | null {
  return useDriverQuery().data ?? null;
}

export function cacheDriver(
  {queryClient}: Account,
  driver: Driver | null,
): Promise<void> {
  return overwriteQuery(queryClient, DRIVER_KEY, () => driver);
}
