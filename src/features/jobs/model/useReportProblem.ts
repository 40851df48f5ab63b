import {useMutation} from '@tanstack/react-query';
import type {FailureReason, Job} from '@waybill/contract';
import {stampNow} from '@/entities/job/model/stamp';
import {raiseNotice} from '@/entities/notice/model/notices';
import {useAccount} from '@/shared/account/account';

interface Problem {
  reason: FailureReason;
  note?: string;
}

export function useReportProblem(job: Job): {
  report(problem: Problem): void;
  busy: boolean;
  notSaved: boolean;
} {
  const account = useAccount();
  const {mutate, isPending, isError} = useMutation({
    mutationFn: async (problem: Problem) => {
      const stamp = await stampNow(account);
      await account.queue.addStep({
        job,
        report: {status: 'failed', ...problem, ...stamp},
      });
      if (job.status === 'picked_up') {
        raiseNotice(account, {kind: 'returnParcel', reference: job.reference});
      }
    },
  });
  return {report: mutate, busy: isPending, notSaved: isError};
}
