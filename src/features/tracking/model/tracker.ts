import {Platform} from 'react-native';
import {getActiveJobs} from '@/entities/job/model/activeJobs';
import {freshFix, recordFix} from '@/entities/position/model/position';
import type {Account} from '@/shared/account/account';
import type {BackgroundListener, Unsubscribe} from '@/shared/services';
import {awaitFirstPosition} from './pingAnswers';
import {createPinger, type Pinger} from './pinger';

/** Where fixes and ticks go, from the foreground and the background alike. */
export interface Tracker extends BackgroundListener {
  startPinging(): Unsubscribe;
}

export function createTracker(account: Account): Tracker {
  const {services, clock, device, queue} = account;
  let pinger: Pinger | undefined;

  return {
    onFix(fix) {
      recordFix(account, fix);
      pinger?.onFix(fix);
      queue.flush();
    },

    // In the background, this stands in for the timers of the queue and the socket.
    onTick() {
      pinger?.onTick();
      queue.flush();
      services.pushChannel.registerDevice();
    },

    startPinging() {
      awaitFirstPosition(account);
      pinger = createPinger({
        // Android keeps to its interval, so silence there means that location is off.
        quietWhenParked: Platform.OS !== 'android',
        phoneTime: services.phoneTime,
        serverTime: clock.now,
        situation: () => ({
          onJob: getActiveJobs(account).length > 0,
          foreground: device.getState().foreground,
        }),
        send: queue.addPing,
      });
      const fix = freshFix(account);
      if (fix) {
        pinger.onFix(fix);
      }
      return () => {
        pinger = undefined;
      };
    },
  };
}
