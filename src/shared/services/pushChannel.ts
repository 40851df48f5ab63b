import type {PushEvent} from '@waybill/contract';
import type {Unsubscribe} from './unsubscribe';

export type ChannelEvent = PushEvent | {type: 'channel'; up: boolean};

export interface PushChannel {
  /** The channel closes when its last handler leaves. */
  subscribe(handler: (event: ChannelEvent) => void): Unsubscribe;
  /**
   * Opens the channel for the signed-in driver. Calling it again costs nothing
   * while the channel is alive, and reopens one that is not.
   */
  registerDevice(): Promise<void>;
}
