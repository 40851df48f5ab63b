import {payoutOf, type Job} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/shared/i18n/format';
import {Card, Stats} from '@/shared/ui';

export function ParcelCard({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const payout =
    job.status === 'failed' ? t('job.notPaid') : format.money(payoutOf(job));
  return (
    <Card>
      <Stats
        stats={[
          {label: t('job.size'), value: t(`sizes.${job.size}`)},
          {label: t('job.weight'), value: format.weight(job.weightKg)},
          {label: t('job.payout'), value: payout},
        ]}
      />
    </Card>
  );
}
