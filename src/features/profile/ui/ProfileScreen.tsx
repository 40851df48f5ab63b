import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {SupportRow} from '@/entities/driver/ui/SupportRow';
import {Banner, Card, Divider, Screen} from '@/shared/ui';
import {BatteryChargingIcon} from '@/shared/ui/icons';
import {AccountActions} from './AccountActions';
import {DetailsCard} from './DetailsCard';
import {PermissionRows} from './PermissionRows';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const driver = useDriver();
  return (
    <Screen title={t('profile.title')}>
      {driver && <DetailsCard driver={driver} />}
      <Banner
        tone="warning"
        icon={BatteryChargingIcon}
        text={t('notices.chargerTip')}
      />
      <Card section>
        <PermissionRows />
        <Divider />
        <SupportRow />
      </Card>
      <AccountActions />
    </Screen>
  );
}
