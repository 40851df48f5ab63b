import type {EventSubscription} from 'react-native';
import {ignore} from '@/shared/lib/ignore';
import type {BackgroundLocation, GpsPace} from '@/shared/services';
import {PACES, toFix} from './gps';
import type {Spec} from './native/NativeBackgroundLocation';

const TICK_MS = 5000;

export function createBackgroundLocation(native: Spec): BackgroundLocation {
  let subscriptions: EventSubscription[] = [];

  function unsubscribe(): void {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
  }

  function runAt(pace: GpsPace): Promise<void> {
    return native.start(PACES[pace].intervalMs, PACES[pace].precise, TICK_MS);
  }

  return {
    start(pace, listener) {
      unsubscribe();
      subscriptions = [
        native.onTick(listener.onTick),
        native.onFix(reading => {
          const fix = toFix(reading, Date.now() - reading.ageMs);
          if (fix) {
            listener.onFix(fix);
          }
        }),
      ];
      return runAt(pace);
    },

    setPace(pace) {
      if (subscriptions.length > 0) {
        runAt(pace).catch(ignore);
      }
    },

    stop() {
      unsubscribe();
      native.stop();
    },
  };
}
