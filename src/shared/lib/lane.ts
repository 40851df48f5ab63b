import {backoffMs} from './backoff';

/** Runs one attempt at a time, and rests with the backoff after each failure. */
export interface Lane {
  /** Does nothing while the lane is busy or resting. */
  attempt(work: () => Promise<void>): void;
  isBusy(): boolean;
  endRest(): void;
  close(): void;
}

/** `onFree` is called when an attempt ends and when a rest ends. */
export function createLane(now: () => number, onFree: () => void): Lane {
  let busy = false;
  let closed = false;
  let failures = 0;
  // Kept beside the timer, so that a rest also ends where timers have stalled.
  let restUntil = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function endRest(): void {
    clearTimeout(restTimer);
    restUntil = 0;
  }

  function settle(succeeded: boolean): void {
    busy = false;
    failures = succeeded ? 0 : failures + 1;
    if (closed) {
      return;
    }
    if (!succeeded) {
      restUntil = now() + backoffMs(failures);
      restTimer = setTimeout(() => {
        endRest();
        onFree();
      }, backoffMs(failures));
    }
    onFree();
  }

  return {
    attempt(work) {
      if (busy || closed || now() < restUntil) {
        return;
      }
      endRest();
      busy = true;
      work().then(
        () => settle(true),
        () => settle(false),
      );
    },
    isBusy: () => busy,
    endRest,
    close() {
      closed = true;
      endRest();
    },
  };
}
