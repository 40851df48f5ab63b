const MAX_DELAY_SECONDS = 60;

/** 2, 4, 8 … 60 seconds, after the first, second, third … failure in a row. */
export function backoffMs(failures: number): number {
  return Math.min(2 ** failures, MAX_DELAY_SECONDS) * 1000;
}
