import type {Point} from '@waybill/contract';

/** Where the sample driver and the preview's GPS start: Berlin. */
export const HOME: Point = {lat: 52.53, lng: 13.38};
