import {
  parseJson,
  PUSH_HEARTBEAT_MS,
  pushMessageSchema,
} from '@waybill/contract';
import {backoffMs} from '@/shared/lib/backoff';
import type {
  ChannelEvent,
  Connectivity,
  PushChannel,
  TokenStore,
  Unsubscribe,
} from '@/shared/services';

const SILENCE_MS = PUSH_HEARTBEAT_MS + 10_000;
const CHECK_MS = 1000;

interface Options {
  apiUrl: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  openSocket(url: string): WebSocket;
}

/** The real `PushChannel`: a WebSocket to our own server. */
export function createSocketPushChannel({
  apiUrl,
  tokenStore,
  connectivity,
  openSocket,
}: Options): PushChannel {
  const handlers = new Set<(event: ChannelEvent) => void>();
  let stopWatching: Unsubscribe | undefined;
  let socket: WebSocket | undefined;
  let connected = true;
  let up = false;
  let failures = 0;
  /** When a silent socket counts as dead, or, with no socket, when to open the next. */
  let deadline = 0;

  function emit(event: ChannelEvent): void {
    handlers.forEach(handler => handler(event));
  }

  function setUp(nowUp: boolean): void {
    if (up !== nowUp) {
      up = nowUp;
      emit({type: 'channel', up});
    }
  }

  function drop(retryInMs: number): void {
    const dropped = socket;
    socket = undefined;
    dropped?.close();
    deadline = Date.now() + retryInMs;
    setUp(false);
  }

  function onMessage(data: string): void {
    deadline = Date.now() + SILENCE_MS;
    // A later server may send kinds of message that this app does not know.
    const message = parseJson(pushMessageSchema, data);
    if (message?.type === 'ready') {
      failures = 0;
      setUp(true);
    } else if (message && message.type !== 'heartbeat') {
      emit(message);
    }
  }

  function open(): void {
    const opened = openSocket(`${apiUrl.replace(/^http/, 'ws')}/push`);
    const isCurrent = () => socket === opened;
    socket = opened;
    deadline = Date.now() + SILENCE_MS;

    opened.onopen = async () => {
      const token = await tokenStore.read();
      if (isCurrent()) {
        opened.send(JSON.stringify({token}));
      }
    };
    opened.onmessage = ({data}) => isCurrent() && onMessage(data);
    opened.onclose = opened.onerror = () =>
      isCurrent() && drop(backoffMs(++failures));
  }

  function check(): void {
    if (handlers.size === 0 || !connected || Date.now() < deadline) {
      return;
    }
    drop(0);
    open();
  }

  function watch(): Unsubscribe {
    const timer = setInterval(check, CHECK_MS);
    const unsubscribe = connectivity.subscribe(nowConnected => {
      if (connected !== nowConnected) {
        connected = nowConnected;
        drop(0);
        check();
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) {
          stopWatching?.();
          stopWatching = undefined;
          drop(0);
        }
      };
    },

    async registerDevice() {
      if (handlers.size > 0) {
        stopWatching ??= watch();
        check();
      }
    },
  };
}
