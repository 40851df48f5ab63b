import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {
  Fix,
  ForegroundLocation,
  GpsPace,
  Unsubscribe,
} from '@/shared/services';
import {PACES, toFix} from './gps';

const LOCATE_TIMEOUT_MS = 15_000;
const RESTART_AFTER_ERROR_MS = 15_000;

/**
 * All callers share one watch, because the library heeds only its first watcher's
 * options, and its `getCurrentPosition` disturbs a watch on iOS.
 */
export function createForegroundLocation(): ForegroundLocation {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // "auto" never picks it. A phone without it falls back to Android's own provider.
    locationProvider: 'playServices',
  });

  const watchers = new Set<{pace: GpsPace; onFix(fix: Fix): void}>();
  let watchId: number | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function onReading({coords, timestamp}: GeolocationResponse): void {
    clearTimeout(restartTimer);
    // Android's timestamp may come from the satellites, and not the phone's clock.
    const fix = toFix(
      coords,
      Platform.OS === 'android' ? Date.now() : timestamp,
    );
    if (fix) {
      [...watchers].forEach(watcher => watcher.onFix(fix));
    }
  }

  // On Android, a watch begun while location was switched off never recovers by itself.
  function onError(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restart, RESTART_AFTER_ERROR_MS);
  }

  function restart(): void {
    clearTimeout(restartTimer);
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
    if (watchers.size > 0) {
      const {intervalMs, precise} =
        PACES[
          [...watchers].some(({pace}) => pace === 'onJob') ? 'onJob' : 'waiting'
        ];
      watchId = Geolocation.watchPosition(onReading, onError, {
        distanceFilter: 0,
        maximumAge: 0,
        // On Android the only other choice is accurate to a town, so the interval does the saving.
        enableHighAccuracy: precise || Platform.OS === 'android',
        interval: intervalMs,
        fastestInterval: intervalMs,
      });
    }
  }

  function watch(pace: GpsPace, onFix: (fix: Fix) => void): Unsubscribe {
    const watcher = {pace, onFix};
    watchers.add(watcher);
    restart();
    return () => {
      watchers.delete(watcher);
      restart();
    };
  }

  function locate(): Promise<Fix | null> {
    return new Promise(resolve => {
      const timer = setTimeout(() => finish(null), LOCATE_TIMEOUT_MS);
      const stop = watch('onJob', fix => {
        // iOS opens with whatever fix it has cached.
        if (Date.now() - fix.takenAt < LOCATE_TIMEOUT_MS) {
          finish(fix);
        }
      });
      function finish(fix: Fix | null): void {
        clearTimeout(timer);
        stop();
        resolve(fix);
      }
    });
  }

  return {watch, locate};
}
