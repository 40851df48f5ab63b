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
  let state: 'idle' | 'busy' | 'requested' | 'cancelled' = 'idle';
  let pause: ReturnType<typeof setTimeout> | undefined;

  function endPause(): void {
    if (state === 'requested') {
      run();
    } else {
      state = 'idle';
    }
  }

  function run(): void {
    state = 'busy';
    work()
      .catch(ignore)
      .then(() => {
        if (state !== 'cancelled') {
          pause = setTimeout(endPause, pauseMs);
        }
      });
  }

  return {
    request() {
      if (state === 'idle') {
        run();
      } else if (state === 'busy') {
        state = 'requested';
      }
    },
    cancel() {
      state = 'cancelled';
      clearTimeout(pause);
    },
  };
}
