import {setTimeout} from 'node:timers/promises';

/** Repeats a check until it stops throwing, and returns what it returns. */
export async function eventually(check, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setTimeout(20);
    }
  }
}
