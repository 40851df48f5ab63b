import {payoutOf} from '@waybill/contract';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {endTimeOf} from '@/entities/job/model/history';
import {dotted, useFormat} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useRuntime} from '@/shared/runtime/runtime';
import {radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {LinkRow, Text} from '@/shared/ui';
import type {HistoryEntry} from '../model/useHistory';
import {outcomeText, OutcomeTile} from './Outcome';

function DayHeading({time}: {time: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const {clock} = useRuntime();
  const daysAgo = dayjs(clock.now())
    .startOf('day')
    .diff(dayjs(time).startOf('day'), 'day');
  return (
    <Text
      role="heading"
      variant="label"
      color={colors.muted}
      style={useStyles().heading}>
      {[t('history.today'), t('history.yesterday')][daysAgo] ??
        format.date(time)}
    </Text>
  );
}

/** A day's rows join up into one card. */
export function HistoryRow({
  job,
  opensDay,
  closesDay,
}: HistoryEntry): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const payout = job.failure ? '' : format.money(payoutOf(job));

  return (
    <>
      {opensDay && <DayHeading time={endTimeOf(job)} />}
      <View
        style={[
          styles.row,
          opensDay && styles.first,
          closesDay && styles.last,
        ]}>
        <LinkRow
          leading={<OutcomeTile job={job} />}
          title={job.dropAddress}
          caption={dotted(format.time(endTimeOf(job)), outcomeText(job, t))}
          trailing={<Text variant="button">{payout}</Text>}
          spokenState={payout}
          onPress={() => navigation.navigate('HistoryDetail', {job})}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {paddingTop: spacing.gutter, paddingBottom: spacing.tight},
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
