import {z} from 'zod';
import {useSlice, type Account} from '@/shared/account/account';
import type {StateSlice} from '@/shared/storage/stores';

const REMEMBERED_ENDINGS = 100;

const noticeSchema = z.object({
  kind: z.enum([
    'jobCancelled',
    'jobEnded',
    'returnParcel',
    'stepRefused',
    'pingsRefused',
    'chargerTip',
    'batteryLow',
  ]),
  reference: z.string().optional(),
});
export type Notice = z.infer<typeof noticeSchema>;

const schema = z.object({
  notices: z.array(noticeSchema),
  endedReferences: z.array(z.string()),
});

const noticesSlice: StateSlice<z.infer<typeof schema>> = {
  initial: {notices: [], endedReferences: []},
  saved: {key: 'notices', schema},
};

function without(notices: Notice[], {kind, reference}: Notice): Notice[] {
  return notices.filter(
    other => other.kind !== kind || other.reference !== reference,
  );
}

/** The notice stays, across restarts too, until the driver dismisses it. */
export function raiseNotice({storeOf}: Account, notice: Notice): void {
  storeOf(noticesSlice).setState(({notices}) => ({
    notices: [notice, ...without(notices, notice)],
  }));
}

export function dismissNotice({storeOf}: Account, notice: Notice): void {
  storeOf(noticesSlice).setState(({notices}) => ({
    notices: without(notices, notice),
  }));
}

/** A push, a refetch and each queued step can all report one ending. Only the first is news. */
export function raiseEndingOnce(
  account: Account,
  notice: Required<Notice>,
): void {
  const store = account.storeOf(noticesSlice);
  const {endedReferences} = store.getState();
  if (endedReferences.includes(notice.reference)) {
    return;
  }
  raiseNotice(account, notice);
  store.setState({
    endedReferences: [...endedReferences, notice.reference].slice(
      -REMEMBERED_ENDINGS,
    ),
  });
}

/** The newest one. The rest wait behind it, so that they never fill the screen. */
export function useTopNotice(): Notice | undefined {
  return useSlice(noticesSlice, ({notices}) => notices[0]);
}
