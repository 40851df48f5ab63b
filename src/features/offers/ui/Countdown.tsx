import {OFFER_SECONDS} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useFormat} from '@/shared/i18n/format';
import {useSecondsUntil} from '@/shared/lib/useSecondsUntil';
import {Chip} from '@/shared/ui';
import {TimerIcon} from '@/shared/ui/icons';

const URGENT_SECONDS = 10;

export function Countdown({expiresAt}: {expiresAt: number}): ReactElement {
  const format = useFormat();
  const seconds = useSecondsUntil(expiresAt, OFFER_SECONDS);
  return (
    <Chip
      icon={TimerIcon}
      label={format.countdown(seconds)}
      tone={seconds <= URGENT_SECONDS ? 'warning' : 'neutral'}
    />
  );
}
