import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NextStopCard} from '@/entities/job/ui/NextStopCard';
import {useLocateOnView} from '@/entities/position/model/position';
import {OfferList} from '@/features/offers/ui/OfferList';
import {OnlineSwitch} from '@/features/shift/ui/OnlineSwitch';
import {ShiftBanners} from '@/features/shift/ui/ShiftBanners';
import {heights, spacing} from '@/shared/theme';
import {Screen} from '@/shared/ui';
import {HomeLinks} from '../navigation/HomeLinks';

export function HomeScreen(): ReactElement {
  const linksBottom = useSafeAreaInsets().bottom + spacing.gap;
  useLocateOnView();

  return (
    <Screen fixed headerRight={<OnlineSwitch />}>
      <OfferList
        bottomInset={linksBottom + heights.mainButton}
        underMap={
          <>
            <ShiftBanners />
            <NextStopCard />
          </>
        }
      />
      <HomeLinks bottom={linksBottom} />
    </Screen>
  );
}
