import {canMove, type Job} from '@waybill/contract';
import {
  stepsOfJob,
  type StepEntry,
  type StepReport,
} from '@/shared/queue/entry';

/** The job as the server will have it. A step that the job is already past changes nothing. */
export function applyStep(job: Job, report: StepReport): Job {
  if (!canMove(job.status, report.status)) {
    return job;
  }
  const moved = {...job, status: report.status};
  const ended = {...moved, finishedAt: report.at, receiverPhone: null};
  switch (report.status) {
    case 'delivered':
      return {...ended, signedBy: report.receiverName};
    case 'failed':
      return {
        ...ended,
        failure: {reason: report.reason, note: report.note ?? null},
      };
    default:
      return moved;
  }
}

export function applyQueuedSteps(job: Job, steps: StepEntry[]): Job {
  return stepsOfJob(steps, job.id)
    .map(entry => entry.payload.report)
    .reduce(applyStep, job);
}
