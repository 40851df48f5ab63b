import {createStore, type StoreApi} from 'zustand';
import {ignore} from '@/shared/lib/ignore';
import {createTurns} from '@/shared/lib/turns';
import {
  isSetAside,
  jobIdOf,
  stepsOfJob,
  type Step,
  type StepEntry,
} from './entry';
import type {Shelf} from './shelf';
import type {Transport, Verdict} from './transport';

export interface StepQueueOptions {
  shelf: Shelf;
  transport: Transport;
  now(): number;
  /** Awaited before the entry goes, so that what it showed can first be saved elsewhere. */
  onStepAnswered(step: Step, verdict: Verdict): Promise<void>;
}

export interface StepQueue {
  store: StoreApi<{steps: StepEntry[]}>;
  add(step: Step, pngBase64?: string): Promise<void>;
  /** The next entry of each job that is not set aside. */
  nextEntries(): StepEntry[];
  send(entry: StepEntry): Promise<void>;
  resume(jobId: string): Promise<void>;
  discard(jobId: string): Promise<void>;
}

export function createStepQueue({
  shelf,
  transport,
  now,
  onStepAnswered,
}: StepQueueOptions): StepQueue {
  const store = createStore(() => ({
    steps: shelf.found.filter(entry => entry.kind !== 'ping'),
  }));
  const steps = () => store.getState().steps;
  const inTurn = createTurns();

  async function save(payload: Step, pngBase64?: string): Promise<void> {
    const {status} = payload.report;
    if (
      stepsOfJob(steps(), payload.job.id).some(
        entry => entry.payload.report.status === status,
      )
    ) {
      return;
    }
    const entry: StepEntry = {
      id: shelf.newId(),
      kind: status === 'delivered' ? 'signature' : 'status',
      payload,
      attempts: 0,
      createdAt: now(),
      setAside: false,
    };
    await shelf.put(entry, pngBase64);
    store.setState({steps: [...steps(), entry]});
  }

  // If this write fails, the entry is still there as it was, and is merely tried again.
  async function amend(
    entry: StepEntry,
    change: Partial<StepEntry>,
  ): Promise<void> {
    const amended = {...entry, ...change};
    await shelf.put(amended).catch(ignore);
    store.setState({
      steps: steps().map(each => (each.id === entry.id ? amended : each)),
    });
  }

  async function remove(entries: StepEntry[]): Promise<void> {
    await shelf.remove(entries);
    store.setState({
      steps: steps().filter(({id}) => !entries.some(gone => gone.id === id)),
    });
  }

  async function ask(entry: StepEntry): Promise<Verdict> {
    if (entry.kind === 'status') {
      return transport.sendStep(entry.payload);
    }
    const pngBase64 = await shelf.readPng(entry).catch(ignore);
    return pngBase64 ? transport.sendStep(entry.payload, pngBase64) : 'refused';
  }

  return {
    store,

    // One save at a time, so that a second tap finds the first one's entry.
    add: (step, pngBase64) => inTurn(() => save(step, pngBase64)),

    nextEntries: () =>
      [...new Set(steps().map(jobIdOf))]
        .filter(jobId => !isSetAside(steps(), jobId))
        .flatMap(jobId => stepsOfJob(steps(), jobId).slice(0, 1)),

    async send(entry) {
      const verdict = await ask(entry).catch(async (error: unknown) => {
        await amend(entry, {attempts: entry.attempts + 1});
        throw error;
      });
      await onStepAnswered(entry.payload, verdict);
      await (verdict === 'refused'
        ? amend(entry, {setAside: true})
        : remove([entry]));
    },

    async resume(jobId) {
      for (const entry of stepsOfJob(steps(), jobId).filter(
        each => each.setAside,
      )) {
        await amend(entry, {setAside: false});
      }
    },

    discard: jobId => remove(stepsOfJob(steps(), jobId)),
  };
}
