import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  activeJobsReplySchema,
  isActive,
  jobSchema,
  type Job,
} from '@waybill/contract';
import {useMemo} from 'react';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {raiseEndingOnce} from '@/entities/notice/model/notices';
import {
  useAccount,
  useQueuedSteps,
  type Account,
} from '@/shared/account/account';
import {overwriteQuery} from '@/shared/api/queryCache';
import {ignore} from '@/shared/lib/ignore';
import type {StepEntry} from '@/shared/queue/entry';
import {applyQueuedSteps} from './applyStep';

export const ACTIVE_JOBS_KEY = ['active-jobs'] as const;

function stillActive(serverJobs: Job[] | undefined, steps: StepEntry[]): Job[] {
  return (serverJobs ?? [])
    .map(job => applyQueuedSteps(job, steps))
    .filter(job => isActive(job.status));
}

export function getActiveJobs({queryClient, queue}: Account): Job[] {
  return stillActive(
    queryClient.getQueryData(ACTIVE_JOBS_KEY),
    queue.store.getState().steps,
  );
}

/** A job never leaves the list unexplained, even when its push was missed. */
async function explainMissingJobs(
  account: Account,
  fetched: Job[],
): Promise<void> {
  const missing = getActiveJobs(account).filter(
    job => !fetched.some(({id}) => id === job.id),
  );
  for (const {id, reference} of missing) {
    const ended = await account
      .api(jobSchema, {url: `/orders/${id}`})
      .catch(ignore);
    if (ended?.status !== 'delivered') {
      const kind = ended?.status === 'cancelled' ? 'jobCancelled' : 'jobEnded';
      raiseEndingOnce(account, {kind, reference});
    }
  }
}

/** The jobs as the server last had them. Screens use `useActiveJobs`. */
export function useActiveJobsQuery(): UseQueryResult<Job[]> {
  const account = useAccount();
  return useQuery({
    queryKey: ACTIVE_JOBS_KEY,
    enabled: useDriver() !== null,
    staleTime: Infinity,
    queryFn: async ({signal}) => {
      const {orders} = await account.api(activeJobsReplySchema, {
        url: '/orders/active',
        signal,
      });
      await explainMissingJobs(account, orders);
      return orders;
    },
  });
}

/** With the queued steps applied, so that each shows at once. */
export function useActiveJobs(): Job[] {
  const {data} = useActiveJobsQuery();
  const steps = useQueuedSteps();
  return useMemo(() => stillActive(data, steps), [data, steps]);
}

export async function updateActiveJobs(
  account: Account,
  update: (jobs: Job[]) => Job[],
): Promise<void> {
  await overwriteQuery<Job[]>(account.queryClient, ACTIVE_JOBS_KEY, jobs =>
    update(jobs ?? []),
  );
  await account.cacheSaved();
}

export function addAcceptedJobs(
  account: Account,
  accepted: Job[],
): Promise<void> {
  return updateActiveJobs(account, jobs => [
    ...jobs,
    ...accepted.filter(job => !jobs.some(({id}) => id === job.id)),
  ]);
}

export function removeActiveJob(
  account: Account,
  jobId: string,
): Promise<void> {
  return updateActiveJobs(account, jobs =>
    jobs.filter(job => job.id !== jobId),
  );
}

export function getServerJob(
  {queryClient}: Account,
  jobId: string,
): Job | undefined {
  return queryClient
    .getQueryData<Job[]>(ACTIVE_JOBS_KEY)
    ?.find(job => job.id === jobId);
}
