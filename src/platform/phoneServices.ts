import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {Services} from '@/shared/services';
import {createBackgroundLocation} from './backgroundLocation';
import {battery} from './battery';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {createForegroundLocation} from './foregroundLocation';
import {createYandexMap} from './map/yandexMap';
import NativeBackgroundLocation from './native/NativeBackgroundLocation';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {createSocketPushChannel} from './socketPushChannel';
import {createStorage} from './storage';
import {links, visibility} from './system';
import {tokenStore} from './tokenStore';
import {viewCapture} from './viewCapture';

export function createPhoneServices(settings: {
  apiUrl: string;
  mapKey?: string;
}): Services {
  const apiUrl = settings.apiUrl.replace(/\/+$/, '');
  const connectivity = createConnectivity(apiUrl);
  return {
    apiUrl,
    phoneTime: Date.now,
    windowMetrics: initialWindowMetrics,
    tokenStore,
    storage: createStorage(),
    files,
    location: createForegroundLocation(),
    backgroundLocation: createBackgroundLocation(NativeBackgroundLocation),
    permissions,
    connectivity,
    visibility,
    battery,
    locale: {
      languageTags: () => getLocales().map(locale => locale.languageTag),
      country: getCountry,
      timeZone: getTimeZone,
    },
    links,
    notifications: createNotifications(),
    photoPicker,
    viewCapture,
    pushChannel: createSocketPushChannel({
      apiUrl,
      tokenStore,
      connectivity,
      openSocket: url => new WebSocket(url),
    }),
    MapView: createYandexMap(settings.mapKey),
  };
}
