import {setImmediate, setTimeout} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';

/** Work that no request waits for. A failure is logged, and `stop` waits for what is running. */
export interface Background {
  run(name: string, work: () => Promise<unknown>): void;
  /** Runs now, and again that long after each run ends. */
  every(pauseMs: number, name: string, work: () => unknown): void;
  /** Gathers items, and works on all that came since the last run, one run at a time. */
  inBatches<Item>(
    name: string,
    work: (items: Item[]) => Promise<unknown>,
  ): (item: Item) => void;
  stop(): Promise<void>;
}

export function createBackground(log: FastifyBaseLogger): Background {
  const running = new Set<Promise<unknown>>();
  const stopping = new AbortController();
  const {signal} = stopping;

  async function attempt(name: string, work: () => unknown): Promise<void> {
    try {
      await work();
    } catch (err) {
      if (!signal.aborted) {
        log.error({err}, `${name} failed`);
      }
    }
  }

  function run(name: string, work: () => Promise<unknown>): void {
    const task = attempt(name, work).finally(() => running.delete(task));
    running.add(task);
  }

  return {
    run,

    every(pauseMs, name, work) {
      run(name, async () => {
        while (!signal.aborted) {
          await attempt(name, work);
          await setTimeout(pauseMs, undefined, {signal});
        }
      });
    },

    inBatches<Item>(name: string, work: (items: Item[]) => Promise<unknown>) {
      const waiting = new Set<Item>();
      let draining = false;

      async function drain(): Promise<void> {
        await setImmediate();
        while (waiting.size > 0 && !signal.aborted) {
          const items = [...waiting];
          waiting.clear();
          await attempt(name, () => work(items));
        }
        draining = false;
      }

      return (item: Item) => {
        waiting.add(item);
        if (!draining) {
          draining = true;
          run(name, drain);
        }
      };
    },

    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
