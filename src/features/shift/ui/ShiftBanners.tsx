import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useOnline} from '@/entities/shift/model/shift';
import {useSlice} from '@/shared/account/account';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useDevice, useServices} from '@/shared/runtime/runtime';
import {Banner} from '@/shared/ui';
import {MapPinOffIcon} from '@/shared/ui/icons';
import {firstShiftSlice} from '../model/firstShift';

/** What keeps the driver from working, or from being followed. */
export function ShiftBanners(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {permissions} = useServices();
  const {location, preciseLocation} = useDevice('grants');
  const online = useOnline();
  const hasTried = useSlice(
    firstShiftSlice,
    state => state.permissionsAsked || state.chargerTipShown,
  );
  const suspended = useDriver()?.status === 'suspended';

  if (suspended) {
    return (
      <Banner
        text={t('shift.suspended')}
        action={{
          label: t('shift.contactSupport'),
          onPress: () => navigation.navigate('Support'),
        }}
      />
    );
  }

  const toSettings = {
    icon: MapPinOffIcon,
    action: {
      label: t('common.openSettings'),
      onPress: permissions.openSettings,
    },
  };
  return (
    <>
      {hasTried && location === 'none' && (
        <Banner text={t('shift.locationDenied')} {...toSettings} />
      )}
      {online && location === 'foreground' && (
        <Banner
          tone="warning"
          text={t('shift.backgroundOff')}
          {...toSettings}
        />
      )}
      {online && !preciseLocation && (
        <Banner tone="warning" text={t('shift.approximate')} {...toSettings} />
      )}
    </>
  );
}
