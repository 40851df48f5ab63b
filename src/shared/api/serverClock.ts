import {ignore} from '@/shared/lib/ignore';
import type {Services} from '@/shared/services';

const OFFSET_KEY = 'clock-offset';

/** The server's time, which holds however wrong the phone's clock is. */
export interface ServerClock {
  now(): number;
  /** Learns from a reply that has just arrived, to a request sent at `sentAt` by the phone's clock. */
  observe(serverTime: number, sentAt: number): void;
}

export async function loadServerClock({
  storage,
  phoneTime,
}: Pick<Services, 'storage' | 'phoneTime'>): Promise<ServerClock> {
  let offset = Number(await storage.get(OFFSET_KEY).catch(ignore)) || 0;

  return {
    now: () => phoneTime() + offset,

    // The server read its clock sometime between sending and receiving. Moving the
    // offset only as far as that demands keeps a slow reply from spoiling a good one.
    observe(serverTime, sentAt) {
      const lowest = serverTime - phoneTime();
      const highest = serverTime - sentAt;
      const corrected = Math.min(Math.max(offset, lowest), highest);
      if (corrected !== offset) {
        offset = corrected;
        storage.set(OFFSET_KEY, String(offset)).catch(ignore);
      }
    },
  };
}
