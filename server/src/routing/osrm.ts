import {haversineM, type Point} from '@waybill/contract';
import {z} from 'zod';

// An offer must reach the screen within half a second, whatever the router does.
const TIME_LIMIT_MS = 250;
// OSRM's default --max-table-size is 100 locations, and the origin is one.
const MAX_STOPS = 99;
const MAX_SNAP_M = 500;

const waypointsSchema = z.array(
  z.object({location: z.tuple([z.number(), z.number()])}).nullable(),
);

const tableSchema = z.object({
  code: z.literal('Ok'),
  durations: z.tuple([z.array(z.number().min(0).nullable())]),
  sources: waypointsSchema,
  destinations: waypointsSchema,
});

/** An engine moves a point to its nearest road without complaint, however far that is. */
function snappedNear(
  point: Point,
  waypoint: z.infer<typeof waypointsSchema>[number] | undefined,
): boolean {
  if (!waypoint) {
    return false;
  }
  const [lng, lat] = waypoint.location;
  return haversineM(point, {lat, lng}) <= MAX_SNAP_M;
}

/** Seconds to each of the first stops, or null where the answer cannot be trusted. */
export async function fetchOsrmDurations(
  routingUrl: string,
  origin: Point,
  allStops: Point[],
): Promise<(number | null)[]> {
  const stops = allStops.slice(0, MAX_STOPS);
  const coordinates = [origin, ...stops]
    .map(({lat, lng}) => `${lng.toFixed(6)},${lat.toFixed(6)}`)
    .join(';');
  const destinations = stops.map((_stop, index) => index + 1).join(';');

  const response = await fetch(
    `${routingUrl}/table/v1/driving/${coordinates}?sources=0&destinations=${destinations}`,
    {signal: AbortSignal.timeout(TIME_LIMIT_MS)},
  );
  const table = tableSchema.parse(await response.json());

  return stops.map((stop, index) => {
    const seconds = table.durations[0][index] ?? null;
    const trusted =
      snappedNear(origin, table.sources[0]) &&
      snappedNear(stop, table.destinations[index]);
    return trusted && seconds !== null ? Math.round(seconds) : null;
  });
}
