import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {createPhoneServices} from '@/platform/phoneServices';
import {name} from './app.json';

// Outside any component: this registers the foreground service's task, which
// Android may run with no screen.
const services = createPhoneServices({
  apiUrl: process.env.WAYBILL_API_URL || 'http://localhost:3000',
  mapKey: process.env.YANDEX_MAPKIT_KEY,
});

AppRegistry.registerComponent(name, () => () => createElement(App, {services}));
