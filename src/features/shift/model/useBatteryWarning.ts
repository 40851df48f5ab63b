import {useEffect} from 'react';
import {dismissNotice, raiseNotice} from '@/entities/notice/model/notices';
import {useAccount} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';

export function useBatteryWarning(): void {
  const account = useAccount();
  const batteryLow = useDevice('batteryLow');

  useEffect(() => {
    const update = batteryLow ? raiseNotice : dismissNotice;
    update(account, {kind: 'batteryLow'});
  }, [account, batteryLow]);
}
