import {haversineM} from '@waybill/contract';
import fc from 'fast-check';
import {fakeJob} from '../../../../test/fakes/job';
import {DEPOT} from '../../../../test/support/places';
import {planRoute, possibleStops} from './route';

const spread = fc.noBias(fc.integer({min: -1000, max: 1000}));
const inTown = fc.tuple(spread, spread).map(([north, east]) => ({
  lat: DEPOT.lat + north / 1e4,
  lng: DEPOT.lng + east / 6e3,
}));

/** Jobs from as many pickup points, so that some share one. One in four is on board. */
const shifts = count =>
  fc
    .record({
      from: inTown,
      pickups: fc.array(inTown, {minLength: count, maxLength: count}),
      jobs: fc.array(
        fc.noBias(
          fc.record({pickup: fc.nat(count - 1), drop: inTown, luck: fc.nat(3)}),
        ),
        {minLength: count, maxLength: count},
      ),
    })
    .map(({from, pickups, jobs}) => ({
      from,
      jobs: jobs.map(({pickup, drop, luck}) =>
        fakeJob({
          pickup: {id: `p${pickup}`, ...pickups[pickup]},
          drop,
          status: luck === 0 ? 'picked_up' : 'accepted',
        }),
      ),
    }));

function routeLengthM(from, route) {
  return route.reduce(
    (sum, stop, index) => sum + haversineM(route[index - 1] ?? from, stop),
    0,
  );
}

function shortestByBruteForce(from, possible) {
  const lengths = possible.map(
    stop =>
      haversineM(from, stop) +
      shortestByBruteForce(stop, [
        ...possible.filter(other => other !== stop),
        ...stop.opens,
      ]),
  );
  return lengths.length > 0 ? Math.min(...lengths) : 0;
}

test('visits each stop of twenty jobs once, each pickup before its drops', () => {
  fc.assert(
    fc.property(shifts(20), ({from, jobs}) => {
      const route = planRoute(from, jobs);

      for (const job of jobs) {
        const visits = route
          .filter(stop => stop.jobs.includes(job))
          .map(stop => stop.kind);
        expect(visits).toEqual(
          job.status === 'picked_up' ? ['drop'] : ['pickup', 'drop'],
        );
      }
    }),
    {seed: 1, numRuns: 20},
  );
});

test('averages within 5% of brute force on five jobs', () => {
  const ratios = fc
    .sample(shifts(5), {seed: 1, numRuns: 100})
    .map(
      ({from, jobs}) =>
        routeLengthM(from, planRoute(from, jobs)) /
        shortestByBruteForce(from, possibleStops(jobs)),
    );

  expect(
    ratios.reduce((sum, ratio) => sum + ratio) / ratios.length,
  ).toBeLessThan(1.05);
});

test('has no stops without jobs', () => {
  expect(planRoute(DEPOT, [])).toEqual([]);
});
