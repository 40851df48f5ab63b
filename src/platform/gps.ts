import type {Fix, GpsPace} from '@/shared/services';

export const PACES: Record<GpsPace, {intervalMs: number; precise: boolean}> = {
  waiting: {intervalMs: 15_000, precise: false},
  onJob: {intervalMs: 1000, precise: true},
};

interface Reading {
  latitude: number;
  longitude: number;
  accuracy: number;
  speed: number | null;
}

/** A negative speed means that it is unknown, and a negative accuracy that the whole reading is. */
export function toFix(
  {latitude, longitude, accuracy, speed}: Reading,
  takenAt: number,
): Fix | null {
  if (accuracy < 0) {
    return null;
  }
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    takenAt: Math.round(takenAt),
  };
}
