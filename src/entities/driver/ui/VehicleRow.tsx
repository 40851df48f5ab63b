import type {Vehicle} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted, useFormat} from '@/shared/i18n/format';
import {IconTile, LinkRow, Row} from '@/shared/ui';
import {VEHICLE_ICONS} from './vehicleIcons';

export function VehicleRow({
  vehicle,
  onPress,
}: {
  vehicle: Vehicle;
  onPress?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const row = {
    leading: <IconTile icon={VEHICLE_ICONS[vehicle.type]} />,
    title: dotted(t(`vehicleTypes.${vehicle.type}`), vehicle.plate),
    caption: dotted(
      vehicle.makeModel,
      t('profile.upTo', {weight: format.weight(vehicle.capacityKg)}),
    ),
  };
  return onPress ? <LinkRow {...row} onPress={onPress} /> : <Row {...row} />;
}
