import {fallbackEtaSeconds, haversineM, type Point} from '@waybill/contract';
import {fetchOsrmDurations} from './osrm';

export interface Router {
  /** Adds the driving time from `origin` to each stop. It never fails: see `createRouter`. */
  withEtas<Stop extends Point>(
    origin: Point,
    stops: Stop[],
  ): Promise<(Stop & {etaSeconds: number})[]>;
}

/** Asks the routing service where there is one, and uses distance ÷ 30 km/h for what it leaves open. */
export function createRouter(routingUrl?: string): Router {
  return {
    async withEtas(origin, stops) {
      const routed =
        routingUrl && stops.length > 0
          ? await fetchOsrmDurations(routingUrl, origin, stops).catch(() => [])
          : [];
      return stops.map((stop, index) => ({
        ...stop,
        etaSeconds:
          routed[index] ?? fallbackEtaSeconds(haversineM(origin, stop)),
      }));
    },
  };
}
