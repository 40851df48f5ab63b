import type {ChannelEvent, PushChannel} from '@/shared/services';

export type PushScript = {afterMs: number; event: ChannelEvent}[];

/** Plays its script once, from the moment the device registers. An empty one is a channel that never comes up. */
export function createScriptedPushChannel(script: PushScript): PushChannel {
  const handlers = new Set<(event: ChannelEvent) => void>();
  const unplayed = [...script];

  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async registerDevice() {
      for (const {afterMs, event} of unplayed.splice(0)) {
        setTimeout(() => handlers.forEach(handler => handler(event)), afterMs);
      }
    },
  };
}
