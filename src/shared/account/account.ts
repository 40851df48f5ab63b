import type {QueryClient} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Api} from '@/shared/api/api';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {jobIdOf, type StepEntry} from '@/shared/queue/entry';
import type {Queue} from '@/shared/queue/queue';
import type {Runtime} from '@/shared/runtime/runtime';
import type {StateSlice, StoreOf} from '@/shared/storage/stores';

/** All that belongs to the signed-in driver. The next driver on this phone gets another. */
export interface Account extends Runtime {
  api: Api;
  queue: Queue;
  queryClient: QueryClient;
  storeOf: StoreOf;
  /** Resolves once the cached server data is on disk. */
  cacheSaved(): Promise<void>;
  /** Stops all sending and saving. */
  close(): void;
  /** Closes, and removes the profile, jobs and history from the phone. The queue stays. */
  forgetCache(): Promise<void>;
  /** Removes all of this driver's data from the phone. */
  erase(): Promise<void>;
}

export const [AccountProvider, useAccount] =
  createRequiredContext<Account>('Account');

export function useSlice<State extends object, Selected>(
  slice: StateSlice<State>,
  select: (state: State) => Selected,
): Selected {
  return useStore(useAccount().storeOf(slice), select);
}

export function useQueuedSteps(): StepEntry[] {
  return useStore(useAccount().queue.store, state => state.steps);
}

/** Whether the server has yet to hear of something that happened on this job. */
export function useIsUnsent(jobId: string): boolean {
  return useStore(useAccount().queue.store, ({steps}) =>
    steps.some(entry => jobIdOf(entry) === jobId),
  );
}
