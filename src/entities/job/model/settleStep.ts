import {hasEnded} from '@waybill/contract';
import {raiseEndingOnce, raiseNotice} from '@/entities/notice/model/notices';
import type {Account} from '@/shared/account/account';
import type {Step} from '@/shared/queue/entry';
import type {Verdict} from '@/shared/queue/transport';
import {removeActiveJob, updateActiveJobs} from './activeJobs';
import {applyStep} from './applyStep';
import {EARNINGS_KEY} from './earnings';
import {addToHistory} from './history';

/** Takes in the server's answer to a queued step, just before its entry leaves the queue. */
export async function settleStep(
  account: Account,
  {job, report}: Step,
  verdict: Verdict,
): Promise<void> {
  const {reference} = job;
  if (verdict === 'refused') {
    raiseNotice(account, {kind: 'stepRefused', reference});
  } else if (verdict === 'jobEnded') {
    raiseEndingOnce(account, {kind: 'jobEnded', reference});
    await removeActiveJob(account, job.id);
  } else if (hasEnded(report.status)) {
    await addToHistory(account, applyStep(job, report));
    await removeActiveJob(account, job.id);
    account.queryClient.invalidateQueries({queryKey: EARNINGS_KEY});
  } else {
    await updateActiveJobs(account, jobs =>
      jobs.map(each => (each.id === job.id ? applyStep(each, report) : each)),
    );
  }
}
