import {QueryClientProvider} from '@tanstack/react-query';
import {useCallback, type ReactElement} from 'react';
import {useLiveUpdates} from '@/features/live-updates/model/useLiveUpdates';
import {useBatteryWarning} from '@/features/shift/model/useBatteryWarning';
import {useShiftUpkeep} from '@/features/shift/model/useShiftUpkeep';
import {useTracking} from '@/features/tracking/model/useTracking';
import {AccountProvider} from '@/shared/account/account';
import {useRuntime} from '@/shared/runtime/runtime';
import type {Session} from '@/shared/runtime/sessions';
import {Navigator} from '../navigation/Navigator';
import {Splash} from '../screens/Splash';
import {useOpened} from '../useOpened';
import {openAccount} from './openAccount';

/** What goes on whichever screen is in front. */
function BackgroundWork(): null {
  useShiftUpkeep();
  useTracking();
  useLiveUpdates();
  useBatteryWarning();
  return null;
}

export function SignedIn({session}: {session: Session}): ReactElement {
  const runtime = useRuntime();
  const account = useOpened(
    useCallback(() => openAccount(runtime, session), [runtime, session]),
  );
  if (!account) {
    return <Splash />;
  }
  return (
    <AccountProvider value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BackgroundWork />
        <Navigator />
      </QueryClientProvider>
    </AccountProvider>
  );
}
