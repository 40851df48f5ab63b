import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createForegroundLocation} from './foregroundLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

let location, watches, fixes;
const onlyWatch = () => (expect(watches.size).toBe(1), [...watches][0]);
const report = (coords = {}, timestamp = Date.now()) =>
  onlyWatch().onReading({
    coords: {latitude: 1, longitude: 2, accuracy: 5, speed: 3, ...coords},
    timestamp,
  });
const watch = pace => location.watch(pace, fix => fixes.push(fix));

beforeEach(() => {
  jest.restoreAllMocks();
  watches = new Set();
  fixes = [];
  Geolocation.watchPosition.mockImplementation((onReading, onError, options) =>
    [...watches.add({onReading, onError, options})].at(-1),
  );
  Geolocation.clearWatch.mockImplementation(id => watches.delete(id));
  location = createForegroundLocation();
});

test('leaves the permission prompts to the app', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test.each([
  ['onJob', {distanceFilter: 0, enableHighAccuracy: true, interval: 1000}],
  ['waiting', {distanceFilter: 0, enableHighAccuracy: false, interval: 15_000}],
])("overrides the library's 100 m filter at the pace %s", (pace, options) => {
  watch(pace);

  expect(onlyWatch().options).toMatchObject(options);
});

test("reads iOS's unknown speed and fractional time", () => {
  watch('onJob');

  report({speed: -1}, 1000.6);

  expect(fixes).toEqual([
    {lat: 1, lng: 2, accuracyM: 5, speedMps: null, takenAt: 1001},
  ]);
});

test("times Android's fixes by the phone's clock", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  watch('onJob');

  report({}, Date.now() + 900_000);

  expect(fixes).toMatchObject([{takenAt: Date.now()}]);
});

test('locates through the one watch, and then restores its pace', async () => {
  watch('waiting');
  const located = location.locate();

  report();

  expect(await located).toMatchObject({lat: 1});
  expect(onlyWatch().options).toMatchObject({interval: 15_000});
});

test('gives up locating, and stops the GPS, when only a cached fix comes', async () => {
  const located = location.locate();
  report({}, Date.now() - 3_600_000);

  jest.advanceTimersByTime(15_000);

  expect([await located, watches.size]).toEqual([null, 0]);
});

test('starts again after an error, as when location was switched off', () => {
  watch('waiting');
  const failed = onlyWatch();

  failed.onError();
  jest.advanceTimersByTime(15_000);

  expect(onlyWatch()).not.toBe(failed);
});
