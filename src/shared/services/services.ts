import type {Metrics} from 'react-native-safe-area-context';
import type {
  Battery,
  Connectivity,
  LinkOpener,
  Locale,
  Visibility,
} from './device';
import type {PhotoPicker, ViewCapture} from './images';
import type {BackgroundLocation, ForegroundLocation} from './location';
import type {MapView} from './mapView';
import type {Notifications} from './notifications';
import type {Permissions} from './permissions';
import type {PushChannel} from './pushChannel';
import type {Files, KeyValueStorage, TokenStore} from './storage';

/** What only a phone can do. An entry point hands these to `<App>`. */
export interface Services {
  apiUrl: string;
  /** The phone's own clock, in epoch milliseconds. It may be wrong: see `ServerClock`. */
  phoneTime(): number;
  /** The safe areas at launch, which spare the first frame a wait for layout. */
  windowMetrics: Metrics | null;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  files: Files;
  location: ForegroundLocation;
  backgroundLocation: BackgroundLocation;
  permissions: Permissions;
  connectivity: Connectivity;
  visibility: Visibility;
  battery: Battery;
  locale: Locale;
  links: LinkOpener;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  viewCapture: ViewCapture;
  pushChannel: PushChannel;
  MapView: MapView;
}
