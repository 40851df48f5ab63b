import type {Ping} from '@waybill/contract';
import {createLane, type Lane} from '@/shared/lib/lane';
import {jobIdOf, type Step, type StepEntry} from './entry';
import {createPingQueue, type PingQueueOptions} from './pingQueue';
import {
  createStepQueue,
  type StepQueue,
  type StepQueueOptions,
} from './stepQueue';

/** One driver's local queue. docs/offline.md says what it promises. */
export interface Queue {
  store: StepQueue['store'];
  unreadableCount: number;
  /** Resolves once the step is on disk, and rejects if it is not. It never waits for the network. */
  addStep(step: Step, pngBase64?: string): Promise<void>;
  addPing(ping: Ping): Promise<void>;
  clearPings(): Promise<void>;
  readPng(entry: StepEntry): Promise<string>;
  /** Sends what is due. */
  flush(): void;
  /** Sends everything that waits, without sitting out the backoff. */
  flushNow(): void;
  sendAgain(jobId: string): Promise<void>;
  discard(jobId: string): Promise<void>;
  close(): void;
}

interface QueueOptions extends StepQueueOptions, PingQueueOptions {
  isConnected(): boolean;
}

export function createQueue(options: QueueOptions): Queue {
  const steps = createStepQueue(options);
  const pings = createPingQueue(options);
  // A lane for each job, so that one job never holds up another.
  const jobLanes = new Map<string, Lane>();
  const pingLane = createLane(options.now, flush);
  const allLanes = () => [...jobLanes.values(), pingLane];
  let closed = false;

  function flush(): void {
    if (closed || !options.isConnected()) {
      return;
    }
    for (const entry of steps.nextEntries()) {
      const lane =
        jobLanes.get(jobIdOf(entry)) ?? createLane(options.now, flush);
      jobLanes.set(jobIdOf(entry), lane);
      lane.attempt(() => steps.send(entry));
    }
    // Pings go last, so that a weak signal is spent on deliveries first.
    if (!pings.isEmpty() && !allLanes().some(lane => lane.isBusy())) {
      pingLane.attempt(pings.sendBatch);
    }
  }

  function flushNow(): void {
    allLanes().forEach(lane => lane.endRest());
    flush();
  }

  return {
    store: steps.store,
    unreadableCount: options.shelf.unreadableCount,
    addStep: (step, pngBase64) => steps.add(step, pngBase64).then(flush),
    addPing: ping => pings.add(ping).then(flush),
    clearPings: pings.clear,
    readPng: options.shelf.readPng,
    flush,
    flushNow,
    sendAgain: jobId => steps.resume(jobId).then(flushNow),
    discard: steps.discard,
    close() {
      closed = true;
      allLanes().forEach(lane => lane.close());
    },
  };
}
