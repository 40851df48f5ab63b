import type {Point} from '@waybill/contract';
import type {Unsubscribe} from './unsubscribe';

export interface Fix extends Point {
  accuracyM: number;
  speedMps: number | null;
  /** Whole epoch milliseconds on the phone's own clock, however wrong that is. */
  takenAt: number;
}

/** A driver who waits for offers needs far less of the GPS than one on a job. */
export type GpsPace = 'waiting' | 'onJob';

export interface ForegroundLocation {
  watch(pace: GpsPace, onFix: (fix: Fix) => void): Unsubscribe;
  /** One fix, or null when the phone finds none or may not look. */
  locate(): Promise<Fix | null>;
}

export interface BackgroundListener {
  onFix(fix: Fix): void;
  /** Comes every 5 s from a native timer, since JS timers can stall in the background. */
  onTick(): void;
}

export interface BackgroundLocation {
  /** Call while the app is visible and background location is granted. */
  start(pace: GpsPace, listener: BackgroundListener): Promise<void>;
  /** Safe in the background, where `start` is not. */
  setPace(pace: GpsPace): void;
  stop(): void;
}
