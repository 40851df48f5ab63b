export const DEPOT = {lat: 52.5383, lng: 13.365};
export const DROP = {lat: 52.538, lng: 13.4095};

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export function northOf({lat, lng}, metres) {
  return {lat: lat + metres / METRES_PER_DEGREE, lng};
}
