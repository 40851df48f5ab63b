import {okSchema, type Ping} from '@waybill/contract';
import {UPLOAD_TIMEOUT_MS, type Api} from '@/shared/api/api';
import {Refused} from '@/shared/api/errors';
import type {Step} from './entry';

/** The server's last word on an entry. `jobEnded` means it kept the report, though the job ended another way. */
export type Verdict = 'recorded' | 'jobEnded' | 'refused';

/** Each call rejects when it is worth making again. */
export interface Transport {
  sendStep(step: Step, pngBase64?: string): Promise<Verdict>;
  sendPings(pings: Ping[]): Promise<Verdict>;
}

// Waiting cures a 409, and the driver's next sign-in cures a 401.
const WORTH_RETRYING = [401, 409];

async function verdictOf(request: Promise<unknown>): Promise<Verdict> {
  try {
    await request;
    return 'recorded';
  } catch (error) {
    if (
      error instanceof Refused &&
      error.status < 500 &&
      !WORTH_RETRYING.includes(error.status)
    ) {
      return error.status === 410 ? 'jobEnded' : 'refused';
    }
    throw error;
  }
}

export function createTransport(api: Api): Transport {
  const post = (url: string, data: unknown, timeout?: number) =>
    verdictOf(api(okSchema, {method: 'POST', url, data, timeout}));

  return {
    sendStep: ({job, report}, pngBase64) =>
      report.status === 'delivered'
        ? post(
            `/orders/${job.id}/signature`,
            {...report, pngBase64},
            UPLOAD_TIMEOUT_MS,
          )
        : post(`/orders/${job.id}/status`, report),
    sendPings: pings => post('/pings', {pings}),
  };
}
