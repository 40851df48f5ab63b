import {
  MAX_PING_AGE_MS,
  MAX_PINGS_PER_BATCH,
  type Ping,
} from '@waybill/contract';
import {ignore} from '@/shared/lib/ignore';
import type {PingEntry} from './entry';
import type {Shelf} from './shelf';
import type {Transport, Verdict} from './transport';

export interface PingQueueOptions {
  shelf: Shelf;
  transport: Transport;
  now(): number;
  onPingsAnswered(verdict: Verdict): void;
}

export interface PingQueue {
  add(ping: Ping): Promise<void>;
  isEmpty(): boolean;
  sendBatch(): Promise<void>;
  clear(): Promise<void>;
}

/** Unlike a step, a ping that cannot be saved is still worth sending. */
export function createPingQueue({
  shelf,
  transport,
  now,
  onPingsAnswered,
}: PingQueueOptions): PingQueue {
  let waiting = shelf.found.filter(entry => entry.kind === 'ping');

  async function drop(entries: PingEntry[]): Promise<void> {
    if (entries.length > 0) {
      waiting = waiting.filter(entry => !entries.includes(entry));
      await shelf.remove(entries).catch(ignore);
    }
  }

  function dropExpired(): Promise<void> {
    return drop(
      waiting.filter(
        ({payload}) => now() - Date.parse(payload.recordedAt) > MAX_PING_AGE_MS,
      ),
    );
  }

  return {
    async add(payload) {
      const entry: PingEntry = {
        id: shelf.newId(),
        kind: 'ping',
        payload,
        attempts: 0,
        createdAt: now(),
      };
      waiting = [...waiting, entry];
      await shelf.put(entry).catch(ignore);
      await dropExpired();
    },

    isEmpty: () => waiting.length === 0,

    async sendBatch() {
      await dropExpired();
      const batch = waiting.slice(0, MAX_PINGS_PER_BATCH);
      if (batch.length > 0) {
        const verdict = await transport.sendPings(
          batch.map(entry => entry.payload),
        );
        await drop(batch);
        onPingsAnswered(verdict);
      }
    },

    clear: () => drop(waiting),
  };
}
