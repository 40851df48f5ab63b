import type {Driver} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet} from 'react-native';
import {useDriverQuery} from '@/entities/driver/model/driverQuery';
import {SupportRow} from '@/entities/driver/ui/SupportRow';
import {VehicleRow} from '@/entities/driver/ui/VehicleRow';
import {usePullToRefresh} from '@/shared/api/usePullToRefresh';
import {useFormat} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useTheme} from '@/shared/theme';
import {
  Button,
  Card,
  Chip,
  Divider,
  ErrorBanner,
  IconButton,
  IconTile,
  LinkRow,
  Screen,
  Text,
} from '@/shared/ui';
import {
  BellIcon,
  CircleXIcon,
  HourglassIcon,
  UserIcon,
} from '@/shared/ui/icons';
import {useApprovalAlerts} from '../model/useApprovalAlerts';

const LOOKS = {
  pending: {icon: HourglassIcon, tone: 'warning'},
  rejected: {icon: CircleXIcon, tone: 'danger'},
} as const;

export function PendingApprovalScreen({
  driver,
}: {
  driver: Driver;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {refetch, error} = useDriverQuery();
  const pull = usePullToRefresh(refetch);
  const askForAlerts = useApprovalAlerts();
  const status = driver.status === 'rejected' ? 'rejected' : 'pending';
  const {icon, tone} = LOOKS[status];

  return (
    <Screen
      refreshControl={<RefreshControl {...pull} />}
      headerRight={
        <IconButton
          icon={UserIcon}
          label={t('profile.title')}
          color={colors.onFill}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      footer={
        status === 'rejected' && (
          <Button
            label={t('approval.resubmit')}
            onPress={() =>
              navigation.navigate('EditDetails', {part: 'application'})
            }
          />
        )
      }>
      <ErrorBanner error={error} />
      <Card section style={styles.status}>
        <IconTile large icon={icon} tone={tone} />
        <Text role="heading" variant="headline" centered>
          {t(`approval.${status}Title`)}
        </Text>
        <Chip tone={tone} label={t(`approval.${status}`)} />
        <Text centered>
          {driver.rejectionReason ?? t('approval.willEmail')}
        </Text>
        <Text variant="caption" centered>
          {t('approval.submitted', {date: format.dateTime(driver.submittedAt)})}
        </Text>
      </Card>
      <Card section>
        {driver.vehicle && (
          <>
            <VehicleRow vehicle={driver.vehicle} />
            <Divider />
          </>
        )}
        {askForAlerts && (
          <>
            <LinkRow
              leading={<IconTile icon={BellIcon} />}
              title={t('approval.alertMe')}
              caption={t('approval.alertMeCaption')}
              onPress={askForAlerts}
            />
            <Divider />
          </>
        )}
        <SupportRow />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {alignItems: 'center', paddingVertical: 32},
});
