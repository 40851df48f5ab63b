import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {remainingStops} from '@/entities/job/model/route';
import {useOpenJob} from '@/entities/job/model/useOpenJob';
import {JobStatusChip} from '@/entities/job/ui/JobStatusChip';
import {ParcelCard} from '@/entities/job/ui/ParcelCard';
import {useLocateOnView} from '@/entities/position/model/position';
import {DriverMap} from '@/entities/position/ui/DriverMap';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui';
import {JobActions} from './JobActions';
import {ReceiverCard} from './ReceiverCard';
import {RouteCard} from './RouteCard';

export function JobDetailScreen({
  route,
}: ScreenProps<'JobDetail'>): ReactElement | null {
  const {t} = useTranslation();
  const job = useOpenJob(route.params.jobId);
  useLocateOnView();
  if (!job) {
    return null;
  }

  return (
    <Screen
      title={t('job.title', {reference: job.reference})}
      headerRight={<JobStatusChip job={job} inHeader />}
      footer={<JobActions job={job} />}>
      <DriverMap markers={remainingStops([job])} />
      <RouteCard job={job} />
      <ReceiverCard job={job} />
      <ParcelCard job={job} />
    </Screen>
  );
}
