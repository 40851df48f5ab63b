import {
  fallbackEtaSeconds,
  haversineM,
  stopPoint,
  type Job,
  type StopKind,
} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {nextStopKind, useOpenDirections} from '@/entities/job/model/directions';
import {StopRow} from '@/entities/job/ui/StopRow';
import {useFix} from '@/entities/position/model/position';
import {dotted, useFormat} from '@/shared/i18n/format';
import {useTheme} from '@/shared/theme';
import {Card, IconButton} from '@/shared/ui';
import {NavigationIcon} from '@/shared/ui/icons';
import {useRoutedEta} from '../model/useRoutedEta';

/** Its own component, so that a fix re-renders this line alone. */
function WayThere({
  job,
  stop,
  after,
}: {
  job: Job;
  stop: StopKind;
  after: string;
}): string {
  const format = useFormat();
  const fix = useFix();
  const routedSeconds = useRoutedEta(job.id, stop);
  if (!fix) {
    return after;
  }
  const distanceM = haversineM(fix, stopPoint(job, stop));
  return dotted(
    after,
    format.distance(distanceM),
    format.minutes(routedSeconds ?? fallbackEtaSeconds(distanceM)),
  );
}

export function RouteCard({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const openDirections = useOpenDirections();
  const stops = [
    {
      kind: 'pickup',
      title: job.pickupPoint.name,
      caption: job.pickupPoint.address,
    },
    {kind: 'drop', title: job.dropAddress, caption: t('stops.drop')},
  ] as const;

  return (
    <Card>
      {stops.map(stop =>
        stop.kind === nextStopKind(job) ? (
          <StopRow
            key={stop.kind}
            {...stop}
            caption={
              <WayThere job={job} stop={stop.kind} after={stop.caption} />
            }
            trailing={
              <IconButton
                icon={NavigationIcon}
                label={t('job.directions')}
                color={colors.text}
                fill={colors.inset}
                onPress={() => openDirections([job])}
              />
            }
          />
        ) : (
          <StopRow key={stop.kind} {...stop} />
        ),
      )}
    </Card>
  );
}
