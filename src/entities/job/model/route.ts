import {
  haversineM,
  stopPoint,
  type Job,
  type Point,
  type StopKind,
} from '@waybill/contract';
import {batchesOf, type Batch} from './batches';

export interface Stop extends Point {
  id: string;
  kind: StopKind;
  jobs: Batch;
  /** The drops that become possible once this stop has been made. */
  opens: Stop[];
}

function dropOf(job: Job): Stop {
  return {
    ...stopPoint(job, 'drop'),
    id: job.id,
    kind: 'drop',
    jobs: [job],
    opens: [],
  };
}

function pickupOf(jobs: Batch): Stop {
  const {id, lat, lng} = jobs[0].pickupPoint;
  return {id, lat, lng, kind: 'pickup', jobs, opens: jobs.map(dropOf)};
}

/** The stops that the driver could go to right now. */
export function possibleStops(jobs: Job[]): Stop[] {
  return [
    ...batchesOf(jobs.filter(job => job.status !== 'picked_up')).map(pickupOf),
    ...jobs.filter(job => job.status === 'picked_up').map(dropOf),
  ];
}

export function remainingStops(jobs: Job[]): Stop[] {
  return possibleStops(jobs).flatMap(stop => [stop, ...stop.opens]);
}

export function routeLengthM(from: Point, route: Point[]): number {
  return route.reduce(
    (sum, stop, index) => sum + haversineM(route[index - 1] ?? from, stop),
    0,
  );
}

function smallest<Item>(
  items: Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
}

function alwaysToNearest(first: Stop, possible: Stop[]): Stop[] {
  const rest = [...possible.filter(stop => stop !== first), ...first.opens];
  const nearest = smallest(rest, stop => haversineM(first, stop));
  return nearest ? [first, ...alwaysToNearest(nearest, rest)] : [first];
}

/**
 * A short way through all remaining stops, each pickup before its drops: tries
 * every possible first stop, goes on to the nearest each time, and keeps the shortest.
 */
export function planRoute(from: Point, jobs: Job[]): Stop[] {
  const possible = possibleStops(jobs);
  const routes = possible.map(first => alwaysToNearest(first, possible));
  return smallest(routes, route => routeLengthM(from, route)) ?? [];
}
