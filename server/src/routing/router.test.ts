import {once} from 'node:events';
import {createServer} from 'node:http';
import {DEPOT, northOf} from '../../../test/support/places';
import {createRouter} from './router';

const STOPS = [northOf(DEPOT, 1000), northOf(DEPOT, 5000)];
const AT_30_KMH = [120, 600];

const waypoint = ({lat, lng}) => ({location: [lng, lat]});
const TABLE = {
  code: 'Ok',
  durations: [[200.4, 900]],
  sources: [waypoint(DEPOT)],
  destinations: STOPS.map(waypoint),
};

let osrm, requests, answer;
beforeEach(async () => {
  requests = [];
  osrm = createServer((request, response) => {
    requests.push(request.url);
    answer(response);
  });
  await once(osrm.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => osrm.close().closeAllConnections());

async function etasWhenOsrm(behaviour) {
  answer = behaviour;
  const router = createRouter(`http://127.0.0.1:${osrm.address().port}`);
  return (await router.withEtas(DEPOT, STOPS)).map(stop => stop.etaSeconds);
}

const replies = table => response => response.end(JSON.stringify(table));

test('uses the durations that the service gives', async () => {
  expect(await etasWhenOsrm(replies(TABLE))).toEqual([200, 900]);
});

test('asks for a whole list in one table request, longitude first', async () => {
  await etasWhenOsrm(replies(TABLE));

  expect(requests).toEqual([
    '/table/v1/driving/13.365000,52.538300;13.365000,52.547293;13.365000,52.583266?sources=0&destinations=1;2',
  ]);
});

test.each([
  ['has no route', {durations: [[null, 900]]}],
  [
    'was snapped far away',
    {destinations: [waypoint(northOf(DEPOT, 11_000)), waypoint(STOPS[1])]},
  ],
])('falls back for just the stop that %s', async (_fault, fields) => {
  expect(await etasWhenOsrm(replies({...TABLE, ...fields}))).toEqual([
    120, 900,
  ]);
});

test.each([
  ['never answers', () => {}],
  ['hangs up', response => response.destroy()],
  ['answers with a web page', response => response.end('<html>')],
  ['fails the whole table', replies({code: 'NoSegment'})],
  [
    'snaps the origin far away',
    replies({...TABLE, sources: [waypoint(northOf(DEPOT, 10_000))]}),
  ],
])('falls back to 30 km/h when the service %s', async (_fault, behaviour) => {
  expect(await etasWhenOsrm(behaviour)).toEqual(AT_30_KMH);
});
