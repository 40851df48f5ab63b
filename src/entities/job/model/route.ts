import {
  haversineM,
  stopPoint,
  type Job,
  type Point,
  type StopKind,
} from '@waybill/contract';
import {batchesOf, type Batch} from './batches';

const WAYS_KEPT = 24;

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

interface Way {
  stops: Stop[];
  lengthM: number;
  /** Where it could go next. */
  possible: Stop[];
}

function shortestContinuations(from: Point, ways: Way[]): Way[] {
  return ways
    .flatMap(way =>
      way.possible.map(next => ({
        way,
        next,
        lengthM: way.lengthM + haversineM(way.stops.at(-1) ?? from, next),
      })),
    )
    .sort((a, b) => a.lengthM - b.lengthM)
    .slice(0, WAYS_KEPT)
    .map(({way, next, lengthM}) => ({
      stops: [...way.stops, next],
      lengthM,
      possible: [...way.possible.filter(stop => stop !== next), ...next.opens],
    }));
}

/**
 * A short way through all remaining stops, each pickup before its drops. It is a
 * beam search: ways grow by one stop at a time, and only the shortest few are kept.
 */
export function planRoute(from: Point, jobs: Job[]): Stop[] {
  let ways: Way[] = [{stops: [], lengthM: 0, possible: possibleStops(jobs)}];
  while (ways.some(way => way.possible.length > 0)) {
    ways = shortestContinuations(from, ways);
  }
  return ways[0]?.stops ?? [];
}
