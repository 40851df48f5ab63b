import {createTurns} from '@/shared/lib/turns';
import type {
  BackgroundListener,
  GpsPace,
  NotificationText,
  Services,
} from '@/shared/services';

export interface BackgroundTracking {
  /** Call while the app is visible. Calling it again restarts whatever the system has stopped. */
  start(pace: GpsPace, notice: NotificationText): void;
  setPace(pace: GpsPace): void;
  stop(): void;
}

export function createBackgroundTracking(
  {backgroundLocation, notifications}: Services,
  listener: BackgroundListener,
): BackgroundTracking {
  // In turn, so that a slow start cannot outlive the stop that followed it.
  const inTurn = createTurns();

  return {
    start(pace, notice) {
      inTurn(() => notifications.showOnlineNotice(notice));
      inTurn(() => backgroundLocation.start(pace, listener));
    },
    setPace: pace => inTurn(() => backgroundLocation.setPace(pace)),
    stop() {
      inTurn(() => backgroundLocation.stop());
      inTurn(() => notifications.hideOnlineNotice());
    },
  };
}
