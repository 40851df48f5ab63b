import type {Offer} from '@waybill/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Fill, Inline, Text} from '@/shared/ui';
import {ChevronsLeftIcon, ChevronsRightIcon} from '@/shared/ui/icons';
import type {AcceptLimits} from '../model/useAcceptLimits';
import {OfferSummary} from './OfferSummary';
import {SwipeToAnswer} from './SwipeToAnswer';

interface Props extends AcceptLimits {
  offer: Offer;
  accepting: boolean;
  onAccept(offer: Offer): void;
  onDecline(offer: Offer): void;
  onTouch(touching: boolean): void;
}

export const OfferCard = memo(function OfferCard({
  offer,
  accepting,
  blockedBecause,
  spareKg,
  onAccept,
  onDecline,
  onTouch,
}: Props): ReactElement {
  const {t} = useTranslation();
  const blocked = blockedBecause !== undefined;
  const accept = () => onAccept(offer);
  const decline = () => onDecline(offer);

  return (
    <SwipeToAnswer
      offerId={offer.id}
      canAccept={!blocked && !accepting}
      canDecline={!accepting}
      onAccept={accept}
      onDecline={decline}
      onTouch={onTouch}>
      <Card>
        <OfferSummary offer={offer} spareKg={spareKg} />
        <Inline>
          <Button
            compact
            variant="plain"
            icon={ChevronsLeftIcon}
            label={t('offers.decline')}
            disabled={accepting}
            onPress={decline}
          />
          <Fill>
            <Button
              compact
              variant="accept"
              icon={ChevronsRightIcon}
              label={t('offers.accept')}
              disabled={blocked}
              busy={accepting}
              onPress={accept}
            />
          </Fill>
        </Inline>
        {blocked && (
          <Text variant="caption" centered>
            {blockedBecause}
          </Text>
        )}
      </Card>
    </SwipeToAnswer>
  );
});
