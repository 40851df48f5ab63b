import {haversineM, MAX_PING_AGE_MS, type Ping} from '@waybill/contract';
import type {Fix} from '@/shared/services';

const QUICK_MS = 5000;
const SLOW_MS = 15_000;
const MOVED_M = 20;
// Ticks come every 5 s, and one that is a hair early must not cost a whole further tick.
const TICK_JITTER_MS = 250;
const STANDING_MPS = 1;
const LONGEST_GAP_MS = 60_000;

interface PingerOptions {
  /** Whether this phone stops giving fixes while it stands still. */
  quietWhenParked: boolean;
  phoneTime(): number;
  serverTime(): number;
  situation(): {onJob: boolean; foreground: boolean};
  send(ping: Ping): void;
}

/** Decides which of the phone's fixes become pings. */
export interface Pinger {
  onFix(fix: Fix): void;
  onTick(): void;
}

export function createPinger({
  quietWhenParked,
  phoneTime,
  serverTime,
  situation,
  send,
}: PingerOptions): Pinger {
  let latest: Fix | undefined;
  let lastPing: {fix: Fix; sentAt: number} | undefined;

  function isDue(fix: Fix): boolean {
    if (!lastPing) {
      return true;
    }
    const {onJob, foreground} = situation();
    // Absolute, so that a clock set back does not silence the driver.
    const elapsed = Math.abs(phoneTime() - lastPing.sentAt) + TICK_JITTER_MS;
    const moved = haversineM(lastPing.fix, fix) >= MOVED_M;
    if (onJob && foreground) {
      return elapsed >= QUICK_MS || moved;
    }
    return elapsed >= SLOW_MS || (onJob && moved && elapsed >= QUICK_MS);
  }

  function ageOf(fix: Fix): number {
    return Math.max(0, phoneTime() - fix.takenAt);
  }

  /**
   * No news since a standing fix means that the phone is still there. Not so after
   * a moving one, as into a tunnel, or after a gap in which nothing was watching.
   */
  function isStillParked(fix: Fix): boolean {
    return (
      quietWhenParked &&
      fix === lastPing?.fix &&
      (fix.speedMps ?? 0) < STANDING_MPS &&
      ageOf(fix) < LONGEST_GAP_MS
    );
  }

  function pingIfDue(): void {
    if (!latest || !isDue(latest) || ageOf(latest) > MAX_PING_AGE_MS) {
      return;
    }
    if (isStillParked(latest)) {
      latest = {...latest, takenAt: phoneTime()};
    }
    const {lat, lng, accuracyM, speedMps} = latest;
    const recordedAt = new Date(serverTime() - ageOf(latest)).toISOString();
    send({lat, lng, accuracyM, speedMps, recordedAt});
    lastPing = {fix: latest, sentAt: phoneTime()};
  }

  return {
    onFix(fix) {
      latest = fix;
      pingIfDue();
    },
    onTick: pingIfDue,
  };
}
