import type {Job} from '@waybill/contract';

/** Jobs that share a pickup point. */
export type Batch = [Job, ...Job[]];

export function batchesOf(jobs: Job[]): Batch[] {
  const byPickup = new Map<string, Batch>();
  for (const job of jobs) {
    const batch = byPickup.get(job.pickupPoint.id);
    byPickup.set(job.pickupPoint.id, batch ? [...batch, job] : [job]);
  }
  return [...byPickup.values()];
}
