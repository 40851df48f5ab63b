import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  hasEnded,
  historyPageSchema,
  type HistoryPage,
  type Job,
} from '@waybill/contract';
import {z} from 'zod';
import {useAccount, type Account} from '@/shared/account/account';
import {overwriteQuery} from '@/shared/api/queryCache';
import type {StepEntry} from '@/shared/queue/entry';
import {applyStep} from './applyStep';

export const HISTORY_KEY = ['history'] as const;

// Bounds the saved page for a driver who never opens History.
const MAX_KEPT_JOBS = 100;

type History = InfiniteData<HistoryPage>;

export const historySchema = z.object({
  pages: z.array(historyPageSchema),
  pageParams: z.array(z.string().nullable()),
});

export function useHistoryQuery(): UseInfiniteQueryResult<History> {
  const {api} = useAccount();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    initialPageParam: null as string | null,
    getNextPageParam: (page: HistoryPage) => page.nextCursor,
    queryFn: ({pageParam}) =>
      api(historyPageSchema, {
        url: '/orders/history',
        params: {cursor: pageParam},
      }),
  });
}

/** A refetch loads every cached page again, so only the first is kept between visits. */
export function trimHistory({queryClient}: Account): void {
  queryClient.setQueryData<History>(
    HISTORY_KEY,
    history =>
      history && {pages: history.pages.slice(0, 1), pageParams: [null]},
  );
}

/** Keeps a job in view between leaving the queue and the next fetch, which may have no network. */
export function addToHistory({queryClient}: Account, job: Job): Promise<void> {
  return overwriteQuery<History>(queryClient, HISTORY_KEY, history => {
    const [first = {orders: [], nextCursor: null}, ...rest] =
      history?.pages ?? [];
    return {
      pages: [
        {...first, orders: [job, ...first.orders].slice(0, MAX_KEPT_JOBS)},
        ...rest,
      ],
      pageParams: history?.pageParams ?? [null],
    };
  });
}

/** The fetched jobs and those whose ending is still queued, newest first. */
export function finishedJobs(
  history: History | undefined,
  steps: StepEntry[],
): Job[] {
  const queued = steps
    .map(({payload}) => applyStep(payload.job, payload.report))
    .filter(job => hasEnded(job.status));
  const fetched = history?.pages.flatMap(page => page.orders) ?? [];
  const byId = new Map([...queued, ...fetched].map(job => [job.id, job]));
  return [...byId.values()].sort(
    (a, b) => Date.parse(endTimeOf(b)) - Date.parse(endTimeOf(a)),
  );
}

export function endTimeOf(job: Job): string {
  return job.finishedAt ?? job.acceptedAt;
}
