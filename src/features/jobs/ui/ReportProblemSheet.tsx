import {FAILURE_REASONS, type Job} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui';
import {PackageIcon, TriangleAlertIcon} from '@/shared/ui/icons';
import {useReportProblem} from '../model/useReportProblem';
import {ReasonSheet} from './ReasonSheet';

export function ReportProblemSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {report, busy, notSaved} = useReportProblem(job);
  return (
    <ReasonSheet
      icon={TriangleAlertIcon}
      tone="danger"
      title={t('job.reportProblem')}
      consequence={t('job.failConsequence', {reference: job.reference})}
      reasons={FAILURE_REASONS.map(value => ({
        value,
        label: t(`failureReasons.${value}`),
      }))}
      confirm={{label: t('job.fail'), variant: 'destructive', busy}}
      onConfirm={(reason, note) => report({reason, note})}
      onClose={onClose}>
      {job.status === 'picked_up' && (
        <Banner
          tone="warning"
          icon={PackageIcon}
          text={t('job.returnParcel', {pickup: job.pickupPoint.name})}
        />
      )}
      {notSaved && <Banner text={t('errors.notSaved')} />}
    </ReasonSheet>
  );
}
