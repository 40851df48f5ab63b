import {getPowerState} from 'react-native-device-info';
import {ignore} from '@/shared/lib/ignore';
import type {Battery, BatteryState} from '@/shared/services';

const POLL_MS = 30_000;

async function readBattery(): Promise<BatteryState> {
  const {batteryLevel = -1, batteryState} = await getPowerState();
  return {
    level: batteryLevel < 0 ? null : batteryLevel,
    pluggedIn: batteryState === 'charging' || batteryState === 'full',
  };
}

export const battery: Battery = {
  // Polled, because the library offers its events only through React hooks.
  subscribe(listener) {
    const report = () => readBattery().then(listener, ignore);
    const timer = setInterval(report, POLL_MS);
    report();
    return () => clearInterval(timer);
  },
};
