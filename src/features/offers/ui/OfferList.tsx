import {FlashList} from '@shopify/flash-list';
import type {Offer} from '@waybill/contract';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {remainingStops} from '@/entities/job/model/route';
import {useOffersQuery} from '@/entities/offer/model/offersQuery';
import {DriverMap} from '@/entities/position/ui/DriverMap';
import {useOnline} from '@/entities/shift/model/shift';
import type {MapMarker} from '@/shared/services';
import {spacing} from '@/shared/theme';
import {useAcceptLimits} from '../model/useAcceptLimits';
import {useAnswerOffer} from '../model/useAnswerOffer';
import {useShownOffers} from '../model/useShownOffers';
import {NoOffers} from './NoOffers';
import {OfferCard} from './OfferCard';

interface Props {
  underMap: ReactNode;
  /** Room for whatever floats over the end of the list. */
  bottomInset: number;
}

function pickupMarker({id, pickupPoint: {lat, lng}}: Offer): MapMarker {
  return {id: `offer-${id}`, kind: 'pickup', lat, lng};
}

export function OfferList({underMap, bottomInset}: Props): ReactElement {
  const {data} = useOffersQuery();
  const {offers, onTouch} = useShownOffers(useOnline() ? data : undefined);
  const {accept, decline, acceptingIds} = useAnswerOffer();
  const limits = useAcceptLimits();
  const jobs = useActiveJobs();
  const markers = useMemo(
    () => [...remainingStops(jobs), ...offers.map(pickupMarker)],
    [jobs, offers],
  );

  return (
    <FlashList
      data={offers}
      keyExtractor={offer => offer.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: bottomInset}}
      ListHeaderComponent={
        <View style={styles.header}>
          <DriverMap markers={markers} />
          {underMap}
        </View>
      }
      ListEmptyComponent={NoOffers}
      renderItem={({item}) => (
        <View style={styles.row}>
          <OfferCard
            offer={item}
            accepting={acceptingIds.includes(item.id)}
            onAccept={accept}
            onDecline={decline}
            onTouch={onTouch}
            {...limits}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  row: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap},
});
