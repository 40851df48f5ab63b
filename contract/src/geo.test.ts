import {haversineM} from './geo';

test.each([
  [
    'Paris to London',
    {lat: 48.8566, lng: 2.3522},
    {lat: 51.5074, lng: -0.1278},
    343.6,
  ],
  [
    'across the antimeridian',
    {lat: 0, lng: 179.5},
    {lat: 0, lng: -179.5},
    111.2,
  ],
  ['pole to pole', {lat: 90, lng: 0}, {lat: -90, lng: 0}, 20_015.1],
])('measures %s', (_trip, from, to, km) => {
  expect(haversineM(from, to) / 1000).toBeCloseTo(km, 1);
});
