import {useStore, type StoreApi} from 'zustand';
import type {ServerClock} from '@/shared/api/serverClock';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Services} from '@/shared/services';
import type {DeviceState} from './device';
import type {Sessions} from './sessions';

/** What lives as long as the app does, whoever is signed in. */
export interface Runtime {
  services: Services;
  clock: ServerClock;
  device: StoreApi<DeviceState>;
  sessions: Sessions;
}

export const [RuntimeProvider, useRuntime] =
  createRequiredContext<Runtime>('Runtime');

export function useServices(): Services {
  return useRuntime().services;
}

export function useDevice<Key extends keyof DeviceState>(
  key: Key,
): DeviceState[Key] {
  return useStore(useRuntime().device, state => state[key]);
}
