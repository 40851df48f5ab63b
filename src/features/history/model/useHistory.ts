import type {Job} from '@waybill/contract';
import dayjs from 'dayjs';
import {useEffect, useMemo} from 'react';
import {EARNINGS_KEY} from '@/entities/job/model/earnings';
import {
  endTimeOf,
  finishedJobs,
  trimHistory,
  useHistoryQuery,
} from '@/entities/job/model/history';
import {useAccount, useQueuedSteps} from '@/shared/account/account';

export interface HistoryEntry {
  job: Job;
  opensDay: boolean;
  closesDay: boolean;
}

export interface History {
  entries: HistoryEntry[];
  query: ReturnType<typeof useHistoryQuery>;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

function onSameDay(job: Job, other: Job | undefined): boolean {
  return (
    other !== undefined && dayjs(endTimeOf(job)).isSame(endTimeOf(other), 'day')
  );
}

export function useHistory(): History {
  const account = useAccount();
  const query = useHistoryQuery();
  const steps = useQueuedSteps();
  useEffect(() => () => trimHistory(account), [account]);

  const entries = useMemo(
    () =>
      finishedJobs(query.data, steps).map((job, index, jobs) => ({
        job,
        opensDay: !onSameDay(job, jobs[index - 1]),
        closesDay: !onSameDay(job, jobs[index + 1]),
      })),
    [query.data, steps],
  );

  return {
    entries,
    query,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
    refresh: () =>
      Promise.all([
        query.refetch(),
        account.queryClient.invalidateQueries({queryKey: EARNINGS_KEY}),
      ]),
  };
}
