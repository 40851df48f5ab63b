import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useConfirmedOnline, useOnline} from '@/entities/shift/model/shift';
import {useAccount} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';
import {createBackgroundTracking} from './backgroundTracking';
import {createTracker} from './tracker';

/** Runs the GPS for exactly as long as the driver is online. */
export function useTracking(): void {
  const {t} = useTranslation();
  const account = useAccount();
  const {services, queue} = account;
  const [tracker] = useState(() => createTracker(account));
  const [background] = useState(() =>
    createBackgroundTracking(services, tracker),
  );

  const online = useOnline();
  const confirmedOnline = useConfirmedOnline();
  const foreground = useDevice('foreground');
  const {location} = useDevice('grants');
  const pace = useActiveJobs().length > 0 ? 'onJob' : 'waiting';
  const inForeground = online && foreground && location !== 'none';
  const inBackground = online && location === 'always';

  useEffect(
    () => (confirmedOnline ? tracker.startPinging() : undefined),
    [confirmedOnline, tracker],
  );

  useEffect(() => {
    if (!online) {
      queue.clearPings();
    }
  }, [online, queue]);

  useEffect(() => {
    if (!inForeground) {
      return;
    }
    const stopWatching = services.location.watch(pace, tracker.onFix);
    const ticker = setInterval(tracker.onTick, 1000);
    return () => {
      stopWatching();
      clearInterval(ticker);
    };
  }, [inForeground, pace, services, tracker]);

  // Phones let background tracking start only while the app is visible.
  useEffect(() => {
    if (inBackground && foreground) {
      background.start(pace, {
        title: t('notifications.onlineTitle'),
        body: t('notifications.onlineBody'),
        channelName: t('notifications.channels.online'),
      });
    } else if (inBackground) {
      background.setPace(pace);
    }
  }, [inBackground, foreground, pace, background, t]);

  useEffect(
    () => (inBackground ? background.stop : undefined),
    [inBackground, background],
  );
}
