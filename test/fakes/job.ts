import {randomUUID} from 'node:crypto';
import {DEPOT, DROP} from '../support/places';

/** A job as the server sends it, for tests that need no server. */
export function fakeJob({pickup = DEPOT, drop = DROP, ...fields} = {}) {
  return {
    id: randomUUID(),
    reference: '7K4-Q2M',
    status: 'accepted',
    pickupPoint: {
      id: randomUUID(),
      name: 'Nordhafen Depot',
      address: 'Sellerstraße 16',
      ...pickup,
    },
    dropAddress: 'Kastanienallee 24',
    dropLat: drop.lat,
    dropLng: drop.lng,
    receiverName: 'Mira Novak',
    receiverPhone: '+493023125142',
    weightKg: 6.5,
    size: 'm',
    requiredVehicle: 'bike',
    payoutAmount: '8.40',
    currency: 'EUR',
    notes: null,
    acceptedAt: '2027-01-07T10:00:00.000Z',
    finishedAt: null,
    signedBy: null,
    failure: null,
    ...fields,
  };
}
