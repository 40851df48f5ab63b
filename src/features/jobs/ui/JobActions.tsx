import type {Job} from '@waybill/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  nextStopKind,
  startLeg,
  useLegStarted,
  useOpenDirections,
} from '@/entities/job/model/directions';
import {useAccount} from '@/shared/account/account';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button, Fill, Inline, type ButtonProps} from '@/shared/ui';
import {
  MapPinIcon,
  NavigationIcon,
  PackageCheckIcon,
  PenLineIcon,
} from '@/shared/ui/icons';
import {usePickupSteps} from '../model/usePickupSteps';
import {FarArrivalSheet} from './FarArrivalSheet';
import {ReportProblemSheet} from './ReportProblemSheet';

export function JobActions({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections();
  const {move, busy, question} = usePickupSteps();
  const [reporting, setReporting] = useState(false);
  const yetToSetOff = !useLegStarted(job) && job.status !== 'at_pickup';

  function mainAction(): ButtonProps {
    if (yetToSetOff) {
      return {
        label: t(`job.navigate.${nextStopKind(job)}`),
        icon: NavigationIcon,
        onPress: () => openDirections([job]),
      };
    }
    if (job.status === 'accepted') {
      return {
        label: t('job.arrived'),
        icon: MapPinIcon,
        onPress: () => move({jobs: [job], to: 'at_pickup'}),
      };
    }
    if (job.status === 'at_pickup') {
      return {
        label: t('job.pickedUp'),
        icon: PackageCheckIcon,
        onPress: () => move({jobs: [job], to: 'picked_up'}),
      };
    }
    return {
      label: t('job.collectSignature'),
      icon: PenLineIcon,
      onPress: () => navigation.navigate('Signature', {jobId: job.id}),
    };
  }

  return (
    <>
      <Button {...mainAction()} busy={busy} />
      <Inline>
        {yetToSetOff && (
          <Fill>
            <Button
              variant="link"
              label={t('job.alreadyHere')}
              onPress={() => startLeg(account, [job])}
            />
          </Fill>
        )}
        <Fill>
          <Button
            variant="link"
            label={t('job.reportProblem')}
            onPress={() => setReporting(true)}
          />
        </Fill>
      </Inline>
      {question && <FarArrivalSheet {...question} />}
      {reporting && (
        <ReportProblemSheet job={job} onClose={() => setReporting(false)} />
      )}
    </>
  );
}
