import {useIsFocused} from '@react-navigation/native';
import type {Job} from '@waybill/contract';
import {useEffect, useState} from 'react';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useAppNavigation} from '@/shared/navigation/routes';

export interface PickupBatch {
  jobs: Job[];
  toCollect: Job[];
  ticked: Job[];
  toggle(job: Job): void;
}

/** The screen closes once nothing is left to collect. */
export function usePickupBatch(pickupPointId: string): PickupBatch {
  const navigation = useAppNavigation();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const jobs = useActiveJobs().filter(
    job => job.pickupPoint.id === pickupPointId,
  );
  const toCollect = jobs.filter(job => job.status !== 'picked_up');
  const done = useIsFocused() && toCollect.length === 0;

  useEffect(() => {
    if (done) {
      navigation.goBack();
    }
  }, [done, navigation]);

  return {
    jobs,
    toCollect,
    ticked: toCollect.filter(job => tickedIds.includes(job.id)),
    toggle: ({id}) =>
      setTickedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
  };
}
