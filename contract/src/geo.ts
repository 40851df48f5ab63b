import {z} from 'zod';

function degreesUpTo(limit: number): z.ZodNumber {
  const rule = `must be between -${limit} and ${limit}`;
  return (
    z
      .number()
      .min(-limit, rule)
      .max(limit, rule)
      // PostgreSQL raises an underflow error on squaring a vanishingly small angle.
      .overwrite(degrees => (Math.abs(degrees) < 1e-9 ? 0 : degrees))
  );
}

export const latSchema = degreesUpTo(90);
export const lngSchema = degreesUpTo(180);
export const pointSchema = z.object({lat: latSchema, lng: lngSchema});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_M = 6_371_000;
const FALLBACK_SPEED_MPS = 30 / 3.6;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function haversineM(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  // Rounding can lift opposite points a hair over 1, where asin is undefined.
  const halfChord = Math.min(1, Math.sqrt(halfChordSquared));
  return 2 * EARTH_RADIUS_M * Math.asin(halfChord);
}

export function fallbackEtaSeconds(distanceM: number): number {
  return Math.round(distanceM / FALLBACK_SPEED_MPS);
}
