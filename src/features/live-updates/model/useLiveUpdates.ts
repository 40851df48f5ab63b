import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';
import {catchUp, poll} from './catchUp';
import {createPushHandler} from './pushHandler';

const POLL_MS = 10_000;

/** Keeps the phone in step with the server: by push, or by polling while push is down. */
export function useLiveUpdates(): void {
  const {t} = useTranslation();
  const account = useAccount();
  const connected = useDevice('connected');
  const foreground = useDevice('foreground');
  const [channelUp, setChannelUp] = useState(false);

  useEffect(() => {
    const handler = createPushHandler(account, t);
    const unsubscribe = account.services.pushChannel.subscribe(event => {
      if (event.type === 'channel') {
        setChannelUp(event.up);
        // Going down too: if the token was revoked, this is how the app finds out.
        catchUp(account);
      } else {
        handler.handle(event);
      }
    });
    return () => {
      unsubscribe();
      handler.stop();
    };
  }, [account, t]);

  // At launch, on reconnecting and on coming to the foreground.
  useEffect(() => {
    function resume(): void {
      account.services.pushChannel.registerDevice();
      account.queue.flushNow();
      catchUp(account);
    }
    resume();
    return account.device.subscribe((now, before) => {
      if (
        (now.connected && !before.connected) ||
        (now.foreground && !before.foreground)
      ) {
        resume();
      }
    });
  }, [account]);

  useEffect(() => {
    if (channelUp || !connected || !foreground) {
      return;
    }
    const timer = setInterval(() => poll(account), POLL_MS);
    return () => clearInterval(timer);
  }, [account, channelUp, connected, foreground]);
}
