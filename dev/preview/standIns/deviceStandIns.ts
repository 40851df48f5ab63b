import type {Fix, Services, Unsubscribe} from '@/shared/services';
import type {World, WorldStore} from './world';

const TICK_MS = 5000;

type DeviceServices = Pick<
  Services,
  | 'location'
  | 'backgroundLocation'
  | 'permissions'
  | 'connectivity'
  | 'visibility'
  | 'battery'
  | 'links'
  | 'notifications'
>;

/** The phone's sensors and system services, played by a `World`. */
export function createDeviceStandIns(
  world: WorldStore,
  phoneTime: () => number,
): DeviceServices {
  function onChange<Key extends keyof World>(
    key: Key,
    listener: (value: World[Key]) => void,
  ): Unsubscribe {
    return world.subscribe((now, before) => {
      if (JSON.stringify(now[key]) !== JSON.stringify(before[key])) {
        listener(now[key]);
      }
    });
  }

  function follow<Key extends keyof World>(
    key: Key,
    listener: (value: World[Key]) => void,
  ): Unsubscribe {
    listener(world.getState()[key]);
    return onChange(key, listener);
  }

  function currentFix(): Fix | null {
    const {hasGps, position} = world.getState();
    return hasGps
      ? {...position, accuracyM: 8, speedMps: null, takenAt: phoneTime()}
      : null;
  }

  function followFixes(onFix: (fix: Fix) => void): Unsubscribe {
    function report(): void {
      const fix = currentFix();
      if (fix) {
        onFix(fix);
      }
    }
    const stops = [follow('position', report), onChange('hasGps', report)];
    return () => stops.forEach(stop => stop());
  }

  let stopBackground: Unsubscribe | undefined;

  return {
    connectivity: {subscribe: listener => follow('connected', listener)},
    visibility: {subscribe: listener => follow('foreground', listener)},
    battery: {subscribe: listener => follow('battery', listener)},
    location: {
      watch: (_pace, onFix) => followFixes(onFix),
      locate: async () => currentFix(),
    },

    backgroundLocation: {
      async start(_pace, {onFix, onTick}) {
        stopBackground?.();
        const stopFixes = followFixes(onFix);
        const ticker = setInterval(onTick, TICK_MS);
        stopBackground = () => {
          stopFixes();
          clearInterval(ticker);
        };
      },
      setPace() {},
      stop: () => stopBackground?.(),
    },

    permissions: {
      check: async () => world.getState().grants,
      async request() {
        world.setState(({answers}) => ({grants: answers}));
        return world.getState().grants;
      },
      async requestNotifications() {
        world.setState(({grants, answers}) => ({
          grants: {...grants, notifications: answers.notifications},
        }));
        return world.getState().grants;
      },
      openSettings: async () =>
        world.setState(({links}) => ({links: ['app-settings:', ...links]})),
    },

    links: {
      async open(url) {
        world.setState(({links}) => ({links: [url, ...links]}));
        return true;
      },
    },

    notifications: {
      async show(notification) {
        const {grants, notifications} = world.getState();
        if (grants.notifications) {
          world.setState({
            notifications: [notification, ...notifications].slice(0, 20),
          });
        }
      },
      onOpen: listener =>
        follow('tappedNotification', tapped => {
          if (tapped) {
            world.setState({tappedNotification: null});
            listener(tapped.topic);
          }
        }),
      showOnlineNotice: async () => world.setState({onlineNotice: true}),
      hideOnlineNotice: async () => world.setState({onlineNotice: false}),
    },
  };
}
