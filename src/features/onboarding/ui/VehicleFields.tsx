import {isMotorised, VEHICLE_TYPES} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {VEHICLE_ICONS} from '@/entities/driver/ui/vehicleIcons';
import {Card, Choice, FormTextField, Text} from '@/shared/ui';
import type {DetailsControl} from '../model/useDetailsForm';
import {LicenceField} from './LicenceField';

export function VehicleFields({
  control,
}: {
  control: DetailsControl;
}): ReactElement {
  const {t} = useTranslation();
  const {field: type} = useController({
    control,
    name: 'vehicle.type',
    rules: {deps: ['vehicle.plate', 'licence']},
  });
  const motorised = isMotorised(type.value);

  return (
    <Card section>
      <Text role="heading" variant="cardTitle">
        {t('onboarding.yourVehicle')}
      </Text>
      <Choice
        label={t('onboarding.yourVehicle')}
        value={type.value}
        onChange={type.onChange}
        options={VEHICLE_TYPES.map(value => ({
          value,
          label: t(`vehicleTypes.${value}`),
          icon: VEHICLE_ICONS[value],
        }))}
      />
      <FormTextField
        control={control}
        name="vehicle.plate"
        label={t(motorised ? 'onboarding.plate' : 'onboarding.optionalPlate')}
        rule={t('onboarding.plateRule')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="vehicle.makeModel"
        label={t('onboarding.makeModel')}
        rule={t('onboarding.makeModelRule')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="vehicle.capacityKg"
        label={t('onboarding.capacity')}
        rule={t('onboarding.capacityRule')}
        inputMode="numeric"
      />
      {motorised && <LicenceField control={control} />}
    </Card>
  );
}
