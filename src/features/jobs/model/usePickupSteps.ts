import {useMutation} from '@tanstack/react-query';
import {arrivalNeedsReason, haversineM, type Job} from '@waybill/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyStep} from '@/entities/job/model/applyStep';
import {stampNow, type Stamp} from '@/entities/job/model/stamp';
import {useAccount} from '@/shared/account/account';
import type {Queue} from '@/shared/queue/queue';
import {useToast} from '@/shared/ui';

interface Move {
  jobs: Job[];
  to: 'at_pickup' | 'picked_up';
  reason?: string;
}

export interface ArrivalQuestion {
  /** Undefined when the phone has no position. */
  distanceM: number | undefined;
  answer(reason: string): void;
  cancel(): void;
}

export interface PickupSteps {
  /** A job that is still `accepted` has its arrival recorded on the way to `picked_up`. */
  move(move: Move): void;
  busy: boolean;
  /** Set while an arrival far from the pickup waits for its reason. */
  question: ArrivalQuestion | null;
}

async function queueMove(
  queue: Queue,
  {jobs, to, reason}: Move,
  stamp: Stamp,
): Promise<void> {
  const arrival = {status: 'at_pickup', reason, ...stamp} as const;
  for (const job of jobs) {
    if (job.status === 'accepted') {
      await queue.addStep({job, report: arrival});
    }
    if (to === 'picked_up') {
      await queue.addStep({
        job: applyStep(job, arrival),
        report: {status: to, ...stamp},
      });
    }
  }
}

export function usePickupSteps(): PickupSteps {
  const {t} = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const [unexplained, setUnexplained] = useState<{
    move: Move;
    distanceM?: number;
  } | null>(null);

  const {mutate, isPending} = useMutation({
    onMutate: () => setUnexplained(null),
    mutationFn: async (move: Move) => {
      const stamp = await stampNow(account);
      const pickup = move.jobs.find(
        job => job.status === 'accepted',
      )?.pickupPoint;
      if (
        pickup &&
        !move.reason &&
        arrivalNeedsReason(stamp.position, pickup)
      ) {
        setUnexplained({
          move,
          distanceM: stamp.position && haversineM(stamp.position, pickup),
        });
      } else {
        await queueMove(account.queue, move, stamp);
      }
    },
    onError: () => toast(t('errors.notSaved')),
  });

  return {
    move: mutate,
    busy: isPending,
    question: unexplained && {
      distanceM: unexplained.distanceM,
      answer: reason => mutate({...unexplained.move, reason}),
      cancel: () => setUnexplained(null),
    },
  };
}
