import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/shared/i18n/format';
import {MapPinOffIcon} from '@/shared/ui/icons';
import type {ArrivalQuestion} from '../model/usePickupSteps';
import {ReasonSheet} from './ReasonSheet';

const REASONS = ['weakGps', 'wrongPin', 'noParking', 'other'] as const;

export function FarArrivalSheet({
  distanceM,
  answer,
  cancel,
}: ArrivalQuestion): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <ReasonSheet
      icon={MapPinOffIcon}
      tone="warning"
      title={t('arrival.title')}
      consequence={
        distanceM === undefined
          ? t('arrival.noPosition')
          : t('arrival.farAway', {distance: format.distance(distanceM)})
      }
      reasons={REASONS.map(value => ({
        value,
        label: t(`arrival.reasons.${value}`),
      }))}
      confirm={{label: t('arrival.confirm')}}
      // The operator reads the reason, whatever the driver's language.
      onConfirm={(reason, words) =>
        answer(words ?? t(`arrival.reasons.${reason}`, {lng: 'en'}))
      }
      onClose={cancel}
    />
  );
}
