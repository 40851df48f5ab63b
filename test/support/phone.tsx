import {act, render} from '@testing-library/react-native';
import {WebSocket} from 'ws';
import {createStore} from 'zustand';
import {App} from '@/app/App';
import {createSocketPushChannel} from '@/platform/socketPushChannel';
import {createDeviceStandIns} from '../../dev/preview/standIns/deviceStandIns';
import {createStorageStandIns} from '../../dev/preview/standIns/storageStandIns';
import {ALL_GRANTED, FRESH_INSTALL} from '../../dev/preview/standIns/world';
import {FakeMapView} from '../fakes/FakeMapView';
import {memoryDisk} from '../fakes/memoryDisk';
import {backend} from './backend';
import {PNG, PNG_BASE64} from './images';
import {startNetwork} from './network';
import {DEPOT} from './places';
import {until} from './user';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const LICENCE = {
  uri: 'file:///licence.png',
  appendTo: (form, field) => form.append(field, new Blob([PNG])),
};

const phones = [];

// A real server answers when it likes, which no `act` can wrap. Tests wait for what they expect.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.kill();
    phone.network.close();
  }
});

/** A phone at the depot with every permission granted, unless `world` says otherwise. The app is not yet running. */
export async function aPhone({
  services: overrides = {},
  clockSkewMs = 0,
  languageTag = 'en-GB',
  ...surroundings
} = {}) {
  const world = createStore(() => ({
    ...FRESH_INSTALL,
    position: DEPOT,
    grants: ALL_GRANTED,
    ...surroundings,
  }));
  const disk = memoryDisk();
  const network = await startNetwork();
  const phoneTime = () => Date.now() + phone.clockSkewMs;
  let app;
  let heardOn;

  function openSocket(url) {
    const socket = new WebSocket(url);
    phone.socket = socket.once('message', () => (heardOn = socket));
    return socket;
  }

  function services() {
    const standIns = {
      ...createDeviceStandIns(world, phoneTime),
      ...createStorageStandIns(disk),
    };
    return {
      ...standIns,
      apiUrl: network.url,
      phoneTime,
      windowMetrics: WINDOW_METRICS,
      locale: {
        languageTags: () => [languageTag],
        country: () => 'DE',
        timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      photoPicker: {pick: async () => ({outcome: 'picked', photo: LICENCE})},
      viewCapture: {capturePng: async () => PNG_BASE64},
      pushChannel: createSocketPushChannel({
        ...standIns,
        apiUrl: backend.url,
        openSocket,
      }),
      MapView: FakeMapView,
      ...overrides,
    };
  }

  const phone = {
    disk,
    network,
    clockSkewMs,
    socket: undefined,
    pushIsUp: () =>
      until(() => expect(heardOn?.readyState).toBe(WebSocket.OPEN)),
    world: () => world.getState(),
    set: change => act(async () => world.setState(change)),
    launch() {
      app = render(<App services={services()} />);
    },
    async kill() {
      await act(async () => app?.unmount());
      app = undefined;
    },
    async restart() {
      await phone.kill();
      phone.launch();
    },
  };
  phones.push(phone);
  return phone;
}
