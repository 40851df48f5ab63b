import {useTranslation} from 'react-i18next';
import {useAccount, useQueuedSteps} from '@/shared/account/account';
import {dotted} from '@/shared/i18n/format';
import {isSetAside, jobIdOf} from '@/shared/queue/entry';
import {useDevice} from '@/shared/runtime/runtime';

/** `text` is empty while all is well, so that a step which goes straight through never flashes the strip. */
export function useQueueStatus(): {text: string; cutOff: boolean} {
  const {t} = useTranslation();
  const {queue} = useAccount();
  const connected = useDevice('connected');
  const steps = useQueuedSteps();

  const waiting = steps.filter(entry => !isSetAside(steps, jobIdOf(entry)));
  const setAsideCount = steps.length - waiting.length + queue.unreadableCount;
  // Wi-Fi that leads nowhere is no better than none.
  const cutOff = !connected || waiting.some(entry => entry.attempts > 0);

  return {
    cutOff,
    text: dotted(
      cutOff && t('queue.offline', {count: waiting.length}),
      setAsideCount > 0 && t('queue.setAsideCount', {count: setAsideCount}),
    ),
  };
}
