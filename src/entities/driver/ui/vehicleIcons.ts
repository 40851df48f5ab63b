import type {VehicleType} from '@waybill/contract';
import {
  BikeIcon,
  CarIcon,
  MotorbikeIcon,
  TruckIcon,
  VanIcon,
  type Icon,
} from '@/shared/ui/icons';

export const VEHICLE_ICONS: Record<VehicleType, Icon> = {
  bike: BikeIcon,
  motorcycle: MotorbikeIcon,
  car: CarIcon,
  cargo_van: VanIcon,
  truck: TruckIcon,
};
