import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useDevice} from '@/shared/runtime/runtime';

export interface AcceptLimits {
  /** Why no offer can be accepted now, if that is so. */
  blockedBecause: string | undefined;
  /** The vehicle's capacity, less the load on board. */
  spareKg: number;
}

export function totalWeightKg(orders: {weightKg: number}[]): number {
  return orders.reduce((sum, order) => sum + order.weightKg, 0);
}

export function useAcceptLimits(): AcceptLimits {
  const {t} = useTranslation();
  const driver = useDriver();
  const jobs = useActiveJobs();
  const connected = useDevice('connected');

  const onBoard = jobs.filter(job => job.status === 'picked_up');
  const spareKg = (driver?.vehicle?.capacityKg ?? 0) - totalWeightKg(onBoard);
  if (driver && jobs.length >= driver.maxActiveJobs) {
    return {spareKg, blockedBecause: t('errors.job_limit_reached')};
  }
  return {
    spareKg,
    blockedBecause: connected ? undefined : t('offers.needsNetwork'),
  };
}
