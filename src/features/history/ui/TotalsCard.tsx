import type {PeriodEarnings} from '@waybill/contract';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useEarningsQuery} from '@/entities/job/model/earnings';
import {useAccount, useQueuedSteps} from '@/shared/account/account';
import {dotted, useFormat} from '@/shared/i18n/format';
import {Card, Divider, Stats, Text} from '@/shared/ui';

export function TotalsCard(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {clock} = useAccount();
  const {data: earnings, isFetching} = useEarningsQuery();
  const hasUnsent = useQueuedSteps().some(entry => entry.kind === 'signature');

  if (!earnings || !dayjs(earnings.fetchedAt).isSame(clock.now(), 'day')) {
    return (
      <Card section>
        <Text variant="caption" centered>
          {t(isFetching ? 'common.loading' : 'history.totalsNeedNetwork')}
        </Text>
      </Card>
    );
  }

  const amounts = ({totals}: PeriodEarnings) =>
    totals.map(format.money).join('\n') || '0';
  return (
    <Card section>
      <View accessible>
        <Text variant="caption" centered>
          {dotted(
            t('history.today'),
            t('history.deliveries', {count: earnings.day.deliveries}),
          )}
        </Text>
        <Text variant="total" centered maxFontSizeMultiplier={1.3}>
          {amounts(earnings.day)}
        </Text>
      </View>
      <Divider />
      <Stats
        stats={[
          {label: t('history.week'), value: amounts(earnings.week)},
          {label: t('history.month'), value: amounts(earnings.month)},
        ]}
      />
      {hasUnsent && (
        <Text variant="caption" centered>
          {t('history.unsentNotCounted')}
        </Text>
      )}
    </Card>
  );
}
