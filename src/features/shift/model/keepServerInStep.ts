import {driverSchema} from '@waybill/contract';
import {cacheDriver} from '@/entities/driver/model/driverQuery';
import {chooseOnline, shiftSlice} from '@/entities/shift/model/shift';
import type {Account} from '@/shared/account/account';
import {isRefusedWith} from '@/shared/api/errors';
import {createLane} from '@/shared/lib/lane';
import type {Unsubscribe} from '@/shared/services';

/** Sends the driver's choice of online or offline until the server has it. */
export function keepServerInStep(account: Account): Unsubscribe {
  const {api, clock, device} = account;
  const shift = account.storeOf(shiftSlice);
  const lane = createLane(clock.now, sendIfNeeded);

  async function send(): Promise<void> {
    const choice = shift.getState();
    const data = {online: choice.online};
    try {
      await cacheDriver(
        account,
        await api(driverSchema, {method: 'PATCH', url: '/drivers/me', data}),
      );
    } catch (error) {
      if (!isRefusedWith(error, 'not_approved')) {
        throw error;
      }
      chooseOnline(account, false);
    }
    if (shift.getState() === choice) {
      shift.setState({confirmed: true});
    }
  }

  function sendIfNeeded(): void {
    if (!shift.getState().confirmed && device.getState().connected) {
      lane.attempt(send);
    }
  }

  const stops = [
    lane.close,
    shift.subscribe(sendIfNeeded),
    device.subscribe(() => {
      lane.endRest();
      sendIfNeeded();
    }),
  ];
  sendIfNeeded();
  return () => stops.forEach(stop => stop());
}
