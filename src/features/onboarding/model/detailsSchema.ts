import {
  isMotorised,
  profileFormSchema,
  vehicleFormSchema,
  type Driver,
} from '@waybill/contract';
import {z} from 'zod';
import type {Photo} from '@/shared/services';

export const detailsSchema = z
  .object({
    profile: profileFormSchema,
    vehicle: vehicleFormSchema,
    licence: z.custom<Photo | 'onFile' | null>(),
  })
  .refine(
    ({vehicle, licence}) => licence !== null || !isMotorised(vehicle.type),
    {
      path: ['licence'],
      // Also while other fields are wrong, so that the driver sees every fault at once.
      when: () => true,
    },
  );

export type TypedDetails = z.input<typeof detailsSchema>;
export type Details = z.output<typeof detailsSchema>;

export function initialDetails(
  driver: Driver | null,
  phoneCountry: string,
): TypedDetails {
  const vehicle = driver?.vehicle;
  return {
    profile: {
      fullName: driver?.fullName ?? '',
      phone: driver?.phone ?? '',
      country: driver?.country ?? phoneCountry,
    },
    vehicle: {
      type: vehicle?.type ?? 'car',
      plate: vehicle?.plate ?? '',
      makeModel: vehicle?.makeModel ?? '',
      capacityKg: String(vehicle?.capacityKg ?? ''),
    },
    licence: vehicle?.hasLicencePhoto ? 'onFile' : null,
  };
}
