import {focusManager, onlineManager} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand';
import {ignore} from '@/shared/lib/ignore';
import type {Grants, Services, Unsubscribe} from '@/shared/services';

const LOW_BATTERY_LEVEL = 0.2;

export interface DeviceState {
  /** The network. "Online" always means the driver's own switch. */
  connected: boolean;
  foreground: boolean;
  batteryLow: boolean;
  grants: Grants;
}

export async function watchDevice({
  connectivity,
  visibility,
  battery,
  permissions,
}: Services): Promise<{device: StoreApi<DeviceState>; stop: Unsubscribe}> {
  const initialGrants = await permissions.check();
  const device = createStore<DeviceState>(() => ({
    connected: true,
    foreground: true,
    batteryLow: false,
    grants: initialGrants,
  }));

  const subscriptions = [
    connectivity.subscribe(connected => {
      device.setState({connected});
      onlineManager.setOnline(connected);
    }),
    visibility.subscribe(foreground => {
      device.setState({foreground});
      focusManager.setFocused(foreground);
      if (foreground) {
        // The driver may be coming back from Settings.
        permissions.check().then(grants => device.setState({grants}), ignore);
      }
    }),
    battery.subscribe(({level, pluggedIn}) => {
      device.setState({
        batteryLow: level !== null && level < LOW_BATTERY_LEVEL && !pluggedIn,
      });
    }),
  ];

  return {
    device,
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
