import {stopPoint, type Job, type StopKind} from '@waybill/contract';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useAccount, useSlice, type Account} from '@/shared/account/account';
import type {StateSlice} from '@/shared/storage/stores';
import {useToast} from '@/shared/ui';

const REMEMBERED_LEGS = 200;

const schema = z.object({legs: z.array(z.string())});

/** The legs that the driver has set off on. The server has no state for this. */
const startedLegsSlice: StateSlice<z.infer<typeof schema>> = {
  initial: {legs: []},
  saved: {key: 'started-legs', schema},
};

export function nextStopKind(job: Job): StopKind {
  return job.status === 'picked_up' ? 'drop' : 'pickup';
}

function legOf(job: Job): string {
  return `${job.id}:${nextStopKind(job)}`;
}

export function startLeg({storeOf}: Account, jobs: Job[]): void {
  storeOf(startedLegsSlice).setState(({legs}) => ({
    legs: [...new Set([...legs, ...jobs.map(legOf)])].slice(-REMEMBERED_LEGS),
  }));
}

export function useLegStarted(job: Job): boolean {
  return useSlice(startedLegsSlice, ({legs}) => legs.includes(legOf(job)));
}

/** Opens Google Maps at the next stop that these jobs share. */
export function useOpenDirections(): (jobs: [Job, ...Job[]]) => Promise<void> {
  const {t} = useTranslation();
  const account = useAccount();
  const toast = useToast();

  return async jobs => {
    const {lat, lng} = stopPoint(jobs[0], nextStopKind(jobs[0]));
    // First, because the app may be put to sleep as soon as Maps is in front.
    startLeg(account, jobs);
    const opened = await account.services.links.open(
      `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`,
    );
    if (!opened) {
      toast(t('job.noMaps'));
    }
  };
}
