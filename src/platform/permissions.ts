import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import {ignore} from '@/shared/lib/ignore';
import type {Grants, Permissions} from '@/shared/services';

const {ANDROID, IOS} = PERMISSIONS;

interface LocationPermissions {
  foreground: Permission[];
  background: Permission;
  isPrecise(): Promise<boolean>;
  askForPrecise?(): Promise<unknown>;
}

const onAndroid: LocationPermissions = {
  foreground: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  background: ANDROID.ACCESS_BACKGROUND_LOCATION,
  isPrecise: () => isGranted(ANDROID.ACCESS_FINE_LOCATION),
};

const onIos: LocationPermissions = {
  foreground: [IOS.LOCATION_WHEN_IN_USE],
  background: IOS.LOCATION_ALWAYS,
  isPrecise: async () =>
    (await checkLocationAccuracy().catch(ignore)) === 'full',
  askForPrecise: () =>
    requestLocationAccuracy({purposeKey: 'arrival'}).catch(ignore),
};

function system(): LocationPermissions {
  return Platform.OS === 'android' ? onAndroid : onIos;
}

// Before Android 10 there is no such permission: foreground covers both.
function needsBackgroundGrant(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= 29;
}

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === 'granted';
}

async function hasForeground(): Promise<boolean> {
  return (await Promise.all(system().foreground.map(isGranted))).includes(true);
}

async function checkGrants(): Promise<Grants> {
  const notifications = (await checkNotifications()).status === 'granted';
  if (!(await hasForeground())) {
    return {location: 'none', preciseLocation: false, notifications};
  }
  const always =
    !needsBackgroundGrant() || (await isGranted(system().background));
  return {
    location: always ? 'always' : 'foreground',
    preciseLocation: await system().isPrecise(),
    notifications,
  };
}

async function askForNotifications(): Promise<Grants> {
  await requestNotifications(['alert', 'sound']);
  return checkGrants();
}

export const permissions: Permissions = {
  check: checkGrants,

  // One after another: asked for both kinds of location at once, Android 11 grants neither.
  async request() {
    await requestMultiple(system().foreground);
    if (await hasForeground()) {
      await system().askForPrecise?.();
      if (needsBackgroundGrant()) {
        await request(system().background);
      }
    }
    return askForNotifications();
  },

  requestNotifications: askForNotifications,
  openSettings: () => openSettings().catch(ignore),
};
