import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DistanceTo} from '@/entities/position/ui/DistanceTo';
import {useAppNavigation} from '@/shared/navigation/routes';
import {themedStyles, useTheme} from '@/shared/theme';
import {Card, Fill, IconButton, Text, Touchable} from '@/shared/ui';
import {NavigationIcon} from '@/shared/ui/icons';
import {useOpenDirections} from '../model/directions';
import {useNextStop} from '../model/useNextStop';

export function NextStopCard(): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections();
  const stop = useNextStop();
  if (!stop) {
    return null;
  }

  const [job] = stop.jobs;
  const [place, task] =
    stop.kind === 'pickup'
      ? [job.pickupPoint.name, t('nextStop.collect', {count: stop.jobs.length})]
      : [job.dropAddress, t('nextStop.deliver', {reference: job.reference})];
  const open = () =>
    stop.jobs.length > 1
      ? navigation.navigate('PickupBatch', {pickupPointId: job.pickupPoint.id})
      : navigation.navigate('JobDetail', {jobId: job.id});

  return (
    <Card style={styles.card}>
      <Fill>
        <Touchable
          label={`${t('nextStop.title')}, ${place}, ${task}`}
          onPress={open}>
          <Text variant="caption">{t('nextStop.title')}</Text>
          <Text variant="cardTitle">{place}</Text>
          <Text variant="caption">
            <DistanceTo point={stop} after={task} />
          </Text>
        </Touchable>
      </Fill>
      <IconButton
        icon={NavigationIcon}
        label={t('nextStop.directions')}
        color={colors.onFill}
        fill={colors.main}
        onPress={() => openDirections(stop.jobs)}
      />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.main,
  },
}));
