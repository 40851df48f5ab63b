import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useOffersQuery} from '@/entities/offer/model/offersQuery';
import {positionSlice} from '@/entities/position/model/position';
import {useOnline} from '@/entities/shift/model/shift';
import {useSlice} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';
import {EmptyState, NoDataYet} from '@/shared/ui';
import {PowerIcon, RadarIcon, WifiOffIcon} from '@/shared/ui/icons';

export function NoOffers(): ReactElement | null {
  const {t} = useTranslation();
  const online = useOnline();
  const connected = useDevice('connected');
  const located = useSlice(positionSlice, ({fix}) => fix !== null);
  const query = useOffersQuery();

  if (useDriver()?.status === 'suspended') {
    return null;
  }
  if (!online) {
    return (
      <EmptyState
        icon={PowerIcon}
        title={t('offers.goOnline')}
        hint={t('offers.goOnlineHint')}
      />
    );
  }
  if (!connected) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        title={t('common.noNetwork')}
        hint={t('offers.noNetworkHint')}
      />
    );
  }
  if (!query.isSuccess) {
    return <NoDataYet query={query} />;
  }
  return (
    <EmptyState
      icon={RadarIcon}
      title={t('offers.none')}
      hint={t(located ? 'offers.noneHint' : 'offers.locatingHint')}
    />
  );
}
