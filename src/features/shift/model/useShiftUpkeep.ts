import type {Driver} from '@waybill/contract';
import {useEffect} from 'react';
import {DRIVER_KEY, useDriver} from '@/entities/driver/model/driverQuery';
import {chooseOnline, shiftSlice} from '@/entities/shift/model/shift';
import {useAccount, type Account} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';
import {keepServerInStep} from './keepServerInStep';

/** Where the phone and the server disagree, offline wins: only the driver ever turns tracking on. */
function mustGoOffline({storeOf, queryClient, device}: Account): boolean {
  const {online, confirmed} = storeOf(shiftSlice).getState();
  const driver = queryClient.getQueryData<Driver | null>(DRIVER_KEY);
  if (!driver) {
    return false;
  }
  const mayWork =
    driver.status === 'approved' &&
    device.getState().grants.location !== 'none';
  return (online && !mayWork) || (confirmed && online !== driver.online);
}

export function useShiftUpkeep(): void {
  const account = useAccount();
  const driver = useDriver();
  const grants = useDevice('grants');

  useEffect(() => keepServerInStep(account), [account]);

  useEffect(() => {
    if (mustGoOffline(account)) {
      chooseOnline(account, false);
    }
  }, [account, driver, grants]);
}
