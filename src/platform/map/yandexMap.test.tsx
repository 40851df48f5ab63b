import {renderAsync, screen} from '@testing-library/react-native';
import {YamapInstance} from 'react-native-yamap-plus';
import {createYandexMap} from './yandexMap';

jest.mock('react-native-yamap-plus', () => ({
  Yamap: 'Yamap',
  Marker: 'Marker',
  YamapInstance: {init: jest.fn()},
}));

const PICKUP = {id: 'p', kind: 'pickup', lat: 52.5, lng: 13.4};
const mounted = type =>
  screen.UNSAFE_queryAllByType(type).map(element => element.props);

async function showMap(key, init = async () => {}) {
  YamapInstance.init.mockImplementation(init);
  const Map = createYandexMap(key);
  const props = {driver: null, dark: false, onUnavailable: jest.fn()};
  await renderAsync(<Map {...props} markers={[PICKUP]} />);
  return {
    ...props,
    clearMarkers: () => screen.rerenderAsync(<Map {...props} markers={[]} />),
  };
}

test.each([
  ['there is no key', '', undefined],
  ['MapKit refuses the key', 'key', () => Promise.reject(new Error('Bad key'))],
])('mounts nothing and says so when %s', async (_cause, key, init) => {
  const {onUnavailable} = await showMap(key, init);

  expect(mounted('Yamap')).toEqual([]);
  expect(onUnavailable).toHaveBeenCalled();
});

test('mounts nothing until MapKit has started', async () => {
  await showMap('key', () => new Promise(() => {}));

  expect(mounted('Yamap')).toEqual([]);
});

test('shows a marker at {lat, lon}', async () => {
  await showMap('key');

  expect(mounted('Marker').filter(marker => marker.visible)).toMatchObject([
    {point: {lat: 52.5, lon: 13.4}},
  ]);
});

test('hides a marker that is gone, and keeps it mounted', async () => {
  const {clearMarkers} = await showMap('key');
  const count = mounted('Marker').length;

  await clearMarkers();

  expect(mounted('Marker').filter(marker => !marker.visible)).toHaveLength(
    count,
  );
});
