import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {
  useActiveJobs,
  useActiveJobsQuery,
} from '@/entities/job/model/activeJobs';
import {batchesOf} from '@/entities/job/model/batches';
import {NextStopCard} from '@/entities/job/ui/NextStopCard';
import {useLocateOnView} from '@/entities/position/model/position';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button, Chip, EmptyState, NoDataYet, Screen} from '@/shared/ui';
import {TruckIcon} from '@/shared/ui/icons';
import {BatchCard} from './BatchCard';

export function ActiveJobsScreen({
  navigation,
}: ScreenProps<'ActiveJobs'>): ReactElement {
  const {t} = useTranslation();
  const driver = useDriver();
  const query = useActiveJobsQuery();
  const jobs = useActiveJobs();
  const none = query.data !== undefined && jobs.length === 0;
  useLocateOnView();

  return (
    <Screen
      title={t('jobs.title')}
      headerRight={
        driver && (
          <Chip
            tone="header"
            label={t('common.outOf', {
              part: jobs.length,
              whole: driver.maxActiveJobs,
            })}
          />
        )
      }
      footer={
        none && (
          <Button
            label={t('jobs.seeOffers')}
            onPress={() => navigation.popToTop()}
          />
        )
      }>
      <NextStopCard />
      {batchesOf(jobs).map(batch => (
        <BatchCard key={batch[0].pickupPoint.id} batch={batch} />
      ))}
      {none && (
        <EmptyState
          icon={TruckIcon}
          title={t('jobs.none')}
          hint={t('jobs.noneHint')}
        />
      )}
      {query.data === undefined && <NoDataYet query={query} />}
    </Screen>
  );
}
