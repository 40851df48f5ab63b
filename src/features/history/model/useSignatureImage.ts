import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {z} from 'zod';
import {useAccount, type Account} from '@/shared/account/account';
import {stepsOfJob} from '@/shared/queue/entry';

async function loadPngBase64(
  {api, queue}: Account,
  jobId: string,
): Promise<string> {
  const queued = stepsOfJob(queue.store.getState().steps, jobId).find(
    entry => entry.kind === 'signature',
  );
  if (queued) {
    return queue.readPng(queued);
  }
  const png = await api(z.custom<ArrayBuffer>(), {
    url: `/orders/${jobId}/signature`,
    responseType: 'arraybuffer',
  });
  return fromByteArray(new Uint8Array(png));
}

/** A URI for an `Image`. */
export function useSignatureImage(jobId: string): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: ['signature', jobId],
    queryFn: async () =>
      `data:image/png;base64,${await loadPngBase64(account, jobId)}`,
    // One that is still queued is on the phone.
    networkMode: 'always',
    gcTime: 0,
  });
}
