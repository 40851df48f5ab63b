import {payoutOf} from '@waybill/contract';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Batch} from '@/entities/job/model/batches';
import {JobStatusChip} from '@/entities/job/ui/JobStatusChip';
import {dotted, useFormat} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button, Card, Divider, IconTile, LinkRow, Row} from '@/shared/ui';
import {ListChecksIcon, WarehouseIcon} from '@/shared/ui/icons';

export function BatchCard({batch}: {batch: Batch}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {pickupPoint} = batch[0];

  return (
    <Card>
      <Row
        leading={<IconTile icon={WarehouseIcon} />}
        title={pickupPoint.name}
        caption={dotted(
          pickupPoint.address,
          t('jobs.count', {count: batch.length}),
        )}
      />
      {batch.map(job => (
        <Fragment key={job.id}>
          <Divider />
          <LinkRow
            title={job.dropAddress}
            caption={dotted(job.reference, format.money(payoutOf(job)))}
            trailing={<JobStatusChip job={job} />}
            spokenState={t(`statuses.${job.status}`)}
            onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}
          />
        </Fragment>
      ))}
      {batch.length > 1 && batch.some(job => job.status !== 'picked_up') && (
        <Button
          compact
          variant="plain"
          icon={ListChecksIcon}
          label={t('jobs.openBatch')}
          onPress={() =>
            navigation.navigate('PickupBatch', {pickupPointId: pickupPoint.id})
          }
        />
      )}
    </Card>
  );
}
