import {ignore} from './ignore';

export interface Throttled {
  request(): void;
  cancel(): void;
}

/**
 * Runs at once, then at most once a pause for as long as requests keep coming.
 * The pause starts when a run ends, so slow runs never overtake each other.
 */
export function throttle(
  pauseMs: number,
  work: () => Promise<unknown>,
): Throttled {
  let requested = false;
  let cancelled = false;
  // Kept beside the timer, so that a pause also ends where timers have stalled.
  let freeAt = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function endPause(): void {
    freeAt = 0;
    if (requested) {
      run();
    }
  }

  async function run(): Promise<void> {
    clearTimeout(pause);
    requested = false;
    freeAt = Infinity;
    await work().catch(ignore);
    if (!cancelled) {
      freeAt = Date.now() + pauseMs;
      pause = setTimeout(endPause, pauseMs);
    }
  }

  return {
    request() {
      requested = true;
      if (Date.now() >= freeAt) {
        run();
      }
    },
    cancel() {
      cancelled = true;
      clearTimeout(pause);
    },
  };
}
