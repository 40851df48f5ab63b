import {
  payoutOf,
  sumByCurrency,
  VEHICLE_TYPES,
  type Offer,
} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StopRow} from '@/entities/job/ui/StopRow';
import {earliestExpiry} from '@/entities/offer/model/openOffers';
import {dotted, useFormat} from '@/shared/i18n/format';
import {Banner, Chip, Inline, Text} from '@/shared/ui';
import {totalWeightKg} from '../model/useAcceptLimits';
import {Countdown} from './Countdown';

const AREAS_NAMED = 3;

export function OfferSummary({
  offer,
  spareKg,
}: {
  offer: Offer;
  spareKg: number;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {orders} = offer;

  const weightKg = totalWeightKg(orders);
  const vehicle = VEHICLE_TYPES.filter(type =>
    orders.some(order => order.requiredVehicle === type),
  ).at(-1);
  const areas = [
    ...new Set(
      orders.map(
        order =>
          order.dropArea ||
          t('offers.fromPickup', {
            distance: format.distance(order.dropDistanceKm * 1000),
          }),
      ),
    ),
  ];

  return (
    <>
      <Inline>
        <Inline style={styles.payout}>
          <Text variant="headline">
            {sumByCurrency(orders.map(payoutOf)).map(format.money).join(' + ')}
          </Text>
          {orders.length > 1 && (
            <Chip
              tone="info"
              label={t('offers.drops', {count: orders.length})}
            />
          )}
        </Inline>
        <Countdown expiresAt={earliestExpiry(offer)} />
      </Inline>
      <StopRow
        kind="pickup"
        title={offer.pickupPoint.name}
        caption={dotted(
          t('units.away', {distance: format.distance(offer.distanceM)}),
          format.minutes(offer.etaSeconds),
        )}
      />
      <StopRow
        kind="drop"
        title={
          areas.slice(0, AREAS_NAMED).join(', ') +
          (areas.length > AREAS_NAMED ? '…' : '')
        }
        caption={dotted(
          vehicle && t(`vehicleTypes.${vehicle}`),
          format.weight(weightKg),
        )}
      />
      {weightKg > spareKg && (
        <Banner
          tone="warning"
          text={t('offers.overCapacity', {
            weight: format.weight(weightKg - spareKg),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({payout: {flex: 1, flexWrap: 'wrap'}});
