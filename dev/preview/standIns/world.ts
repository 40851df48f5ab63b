import type {Point} from '@waybill/contract';
import type {StoreApi} from 'zustand';
import type {BatteryState, Grants, LocalNotification} from '@/shared/services';
import {HOME} from '../../sample/home';

/** All that surrounds the app on a phone. The panel and the tests change it, and the stand-ins follow. */
export interface World {
  position: Point;
  hasGps: boolean;
  connected: boolean;
  foreground: boolean;
  battery: BatteryState;
  grants: Grants;
  /** What the driver will answer to the system's prompts. */
  answers: Grants;
  /** What the app has handed to the phone, newest first. */
  links: string[];
  notifications: LocalNotification[];
  tappedNotification: LocalNotification | null;
  onlineNotice: boolean;
}

export type WorldStore = StoreApi<World>;

export const ALL_GRANTED: Grants = {
  location: 'always',
  preciseLocation: true,
  notifications: true,
};

export const FRESH_INSTALL: World = {
  position: HOME,
  hasGps: true,
  connected: true,
  foreground: true,
  battery: {level: 0.8, pluggedIn: false},
  grants: {location: 'none', preciseLocation: false, notifications: false},
  answers: ALL_GRANTED,
  links: [],
  notifications: [],
  tappedNotification: null,
  onlineNotice: false,
};
