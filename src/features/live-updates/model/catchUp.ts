import {DRIVER_KEY} from '@/entities/driver/model/driverQuery';
import {ACTIVE_JOBS_KEY} from '@/entities/job/model/activeJobs';
import {OFFERS_KEY} from '@/entities/offer/model/offersQuery';
import type {Account} from '@/shared/account/account';
import {refetchQuery} from '@/shared/api/queryCache';

const LIVE_KEYS = [DRIVER_KEY, ACTIVE_JOBS_KEY, OFFERS_KEY];

/** Refetches all that a missed push could have changed. */
export function catchUp({queryClient}: Account): void {
  LIVE_KEYS.forEach(queryKey => refetchQuery(queryClient, queryKey));
}

/** Like `catchUp`, but lets a slow fetch finish, or a weak network would never complete one. */
export function poll({queryClient}: Account): void {
  LIVE_KEYS.forEach(queryKey =>
    queryClient.invalidateQueries({queryKey}, {cancelRefetch: false}),
  );
}
