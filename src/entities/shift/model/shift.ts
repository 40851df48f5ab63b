import {z} from 'zod';
import {useSlice, type Account} from '@/shared/account/account';
import type {StateSlice} from '@/shared/storage/stores';

const schema = z.object({
  /** The driver's own switch. */
  online: z.boolean(),
  /** Whether the server has that choice. Until it does, the choice wins over any refetch. */
  confirmed: z.boolean(),
});

export const shiftSlice: StateSlice<z.infer<typeof schema>> = {
  initial: {online: false, confirmed: true},
  saved: {key: 'shift', schema},
};

export function chooseOnline({storeOf}: Account, online: boolean): void {
  storeOf(shiftSlice).setState({online, confirmed: false});
}

export function useOnline(): boolean {
  return useSlice(shiftSlice, shift => shift.online);
}

/** Only then does the server store pings and list offers. */
export function useConfirmedOnline(): boolean {
  return useSlice(shiftSlice, shift => shift.online && shift.confirmed);
}
