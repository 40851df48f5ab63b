import type {Job, OrderStatus} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsUnsent} from '@/shared/account/account';
import type {Tone} from '@/shared/theme';
import {Chip} from '@/shared/ui';
import {ClockIcon} from '@/shared/ui/icons';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  accepted: 'info',
  at_pickup: 'warning',
  picked_up: 'success',
};

/** Carries a clock while the server has yet to hear of the status. */
export function JobStatusChip({
  job,
  inHeader,
}: {
  job: Job;
  inHeader?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const unsent = useIsUnsent(job.id);
  return (
    <Chip
      label={t(`statuses.${job.status}`)}
      tone={inHeader ? 'header' : TONES[job.status]}
      icon={unsent ? ClockIcon : undefined}
    />
  );
}
