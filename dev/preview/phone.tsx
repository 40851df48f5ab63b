import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {createSocketPushChannel} from '@/platform/socketPushChannel';
import type {Services} from '@/shared/services';
import {fetchPanelState} from './panel/panelApi';
import {world} from './sharedWorld';
import {
  locale,
  localStorageDisk,
  photoPicker,
  viewCapture,
} from './standIns/browserStandIns';
import {createDeviceStandIns} from './standIns/deviceStandIns';
import {SketchMap} from './standIns/SketchMap';
import {createStorageStandIns} from './standIns/storageStandIns';

function createPreviewServices(apiUrl: string): Services {
  const standIns = {
    ...createDeviceStandIns(world, Date.now),
    ...createStorageStandIns(localStorageDisk),
  };
  return {
    ...standIns,
    apiUrl,
    phoneTime: Date.now,
    windowMetrics: null,
    locale,
    photoPicker,
    viewCapture,
    pushChannel: createSocketPushChannel({
      ...standIns,
      apiUrl,
      openSocket: url => new WebSocket(url),
    }),
    MapView: SketchMap,
  };
}

fetchPanelState().then(({apiUrl}) => {
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={createPreviewServices(apiUrl)} />,
  );
});
