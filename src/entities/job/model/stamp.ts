import type {Point} from '@waybill/contract';
import {positionForStep} from '@/entities/position/model/position';
import type {Account} from '@/shared/account/account';

export interface Stamp {
  at: string;
  position?: Point;
}

/** When and where a step is taken. The time is that of the tap, before any wait for the GPS. */
export async function stampNow(account: Account): Promise<Stamp> {
  const at = new Date(account.clock.now()).toISOString();
  return {at, position: await positionForStep(account)};
}
