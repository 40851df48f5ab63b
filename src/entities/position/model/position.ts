import {useFocusEffect} from '@react-navigation/native';
import type {Point} from '@waybill/contract';
import {useCallback} from 'react';
import {shiftSlice} from '@/entities/shift/model/shift';
import {useAccount, useSlice, type Account} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';
import type {Fix} from '@/shared/services';
import type {StateSlice} from '@/shared/storage/stores';

const FRESH_MS = 2 * 60_000;
const LONGEST_WAIT_MS = 2000;

export const positionSlice: StateSlice<{fix: Fix | null}> = {
  initial: {fix: null},
};

export function recordFix({storeOf}: Account, fix: Fix): void {
  storeOf(positionSlice).setState({fix});
}

/** Re-renders its caller on every fix, so keep that small. */
export function useFix(): Fix | null {
  return useSlice(positionSlice, state => state.fix);
}

export function freshFix({storeOf, services}: Account): Fix | undefined {
  const {fix} = storeOf(positionSlice).getState();
  return fix && Math.abs(services.phoneTime() - fix.takenAt) < FRESH_MS
    ? fix
    : undefined;
}

async function locate(account: Account): Promise<void> {
  if (account.device.getState().grants.location !== 'none') {
    const fix = await account.services.location.locate();
    if (fix) {
      recordFix(account, fix);
    }
  }
}

/** Where a step is being taken. It gives the GPS a moment, and then does without. */
export async function positionForStep(
  account: Account,
): Promise<Point | undefined> {
  if (!freshFix(account)) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, LONGEST_WAIT_MS);
      locate(account).finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
  const fix = freshFix(account);
  return fix && {lat: fix.lat, lng: fix.lng};
}

/** With tracking off, finds the driver whenever the screen comes into view, so that a step need not wait. */
export function useLocateOnView(): void {
  const account = useAccount();
  const foreground = useDevice('foreground');
  useFocusEffect(
    useCallback(() => {
      if (foreground && !account.storeOf(shiftSlice).getState().online) {
        locate(account);
      }
    }, [account, foreground]),
  );
}
