import type {Job} from '@waybill/contract';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useIsUnsent} from '@/shared/account/account';
import {IconTile} from '@/shared/ui';
import {CheckIcon, ClockIcon, XIcon} from '@/shared/ui/icons';

export function outcomeText({failure, signedBy}: Job, t: TFunction): string {
  return failure
    ? t(`failureReasons.${failure.reason}`)
    : t('history.signedBy', {name: signedBy});
}

export function OutcomeTile({job}: {job: Job}): ReactElement {
  if (useIsUnsent(job.id)) {
    return <IconTile icon={ClockIcon} tone="warning" />;
  }
  return job.failure ? (
    <IconTile icon={XIcon} tone="danger" />
  ) : (
    <IconTile icon={CheckIcon} tone="success" />
  );
}
