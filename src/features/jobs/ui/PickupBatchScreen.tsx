import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocateOnView} from '@/entities/position/model/position';
import {DistanceTo} from '@/entities/position/ui/DistanceTo';
import type {ScreenProps} from '@/shared/navigation/routes';
import {
  Button,
  Card,
  Fill,
  IconTile,
  Inline,
  Row,
  Screen,
  Text,
} from '@/shared/ui';
import {PackageCheckIcon, WarehouseIcon} from '@/shared/ui/icons';
import {usePickupBatch} from '../model/usePickupBatch';
import {usePickupSteps} from '../model/usePickupSteps';
import {FarArrivalSheet} from './FarArrivalSheet';
import {ParcelTick} from './ParcelTick';

export function PickupBatchScreen({
  route,
}: ScreenProps<'PickupBatch'>): ReactElement | null {
  const {t} = useTranslation();
  const {jobs, toCollect, ticked, toggle} = usePickupBatch(
    route.params.pickupPointId,
  );
  const {move, busy, question} = usePickupSteps();
  useLocateOnView();
  const pickup = jobs[0]?.pickupPoint;
  if (!pickup) {
    return null;
  }

  return (
    <Screen
      title={t('stops.pickup')}
      footer={
        <>
          {ticked.length === 0 && (
            <Text variant="caption" centered>
              {t('pickup.tickFirst')}
            </Text>
          )}
          <Button
            icon={PackageCheckIcon}
            label={t('pickup.pickedUpAll')}
            disabled={ticked.length === 0}
            busy={busy}
            onPress={() => move({jobs: ticked, to: 'picked_up'})}
          />
        </>
      }>
      <Card>
        <Row
          leading={<IconTile icon={WarehouseIcon} />}
          title={pickup.name}
          caption={<DistanceTo point={pickup} after={pickup.address} />}
        />
      </Card>
      <Inline>
        <Fill>
          <Text role="heading" variant="cardTitle">
            {t('pickup.tickEach')}
          </Text>
        </Fill>
        <Text variant="caption">
          {t('common.outOf', {part: ticked.length, whole: toCollect.length})}
        </Text>
      </Inline>
      <Card>
        {jobs.map(job => (
          <ParcelTick
            key={job.id}
            job={job}
            ticked={ticked.includes(job)}
            onToggle={() => toggle(job)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('pickup.untickedStay')}</Text>
      {question && <FarArrivalSheet {...question} />}
    </Screen>
  );
}
