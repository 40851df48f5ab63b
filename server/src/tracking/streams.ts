import {PassThrough, type Readable} from 'node:stream';
import {hasEnded} from '@waybill/contract';
import type {Context} from '../context';
import {feedOf, findTrackedOrders, type TrackedOrder} from './feed';

const KEEP_ALIVE_MS = 20_000;

interface Watch {
  order: TrackedOrder;
  streams: Set<PassThrough>;
}

/** The customers' server-sent event streams on this process. */
export interface FeedStreams {
  open(order: TrackedOrder): Readable;
  closeAll(): void;
}

export function createFeedStreams({
  db,
  router,
  changes,
  background,
}: Context): FeedStreams {
  const byOrderId = new Map<string, Watch>();

  function end({order, streams}: Watch): void {
    byOrderId.delete(order.orderId);
    streams.forEach(stream => stream.end());
    streams.clear();
  }

  async function publish(order: TrackedOrder): Promise<void> {
    const watch = byOrderId.get(order.orderId);
    if (!watch) {
      return;
    }
    watch.order = order;
    const event = `data: ${JSON.stringify(await feedOf(order, router))}\n\n`;
    for (const stream of watch.streams) {
      // A reader that has fallen behind is dropped, or its backlog would grow for ever.
      if (!stream.write(event)) {
        stream.destroy();
      }
    }
    if (hasEnded(order.status)) {
      end(watch);
    }
  }

  const refreshToken = background.inBatches<string>(
    'Streaming feeds',
    async tokens => {
      const orders = await findTrackedOrders(db.query, tokens);
      await Promise.all(orders.map(publish));
    },
  );

  function refreshWhere(matches: (order: TrackedOrder) => boolean): void {
    for (const {order} of byOrderId.values()) {
      if (matches(order)) {
        refreshToken(order.token);
      }
    }
  }

  changes.on('order_changed', ({id}) => {
    const watch = byOrderId.get(id);
    if (watch) {
      refreshToken(watch.order.token);
    }
  });
  changes.on('drivers_moved', driverIds => {
    const moved = new Set<string | null>(driverIds);
    refreshWhere(order => moved.has(order.driverId));
  });
  changes.on('listening', () => refreshWhere(() => true));
  // Proxies close a stream that says nothing.
  background.every(KEEP_ALIVE_MS, 'Keeping feeds open', () =>
    refreshWhere(() => true),
  );

  return {
    open(order) {
      const stream = new PassThrough();
      const watch = byOrderId.get(order.orderId) ?? {order, streams: new Set()};
      byOrderId.set(order.orderId, watch);
      watch.streams.add(stream);
      stream.on('close', () => {
        if (watch.streams.delete(stream) && watch.streams.size === 0) {
          byOrderId.delete(order.orderId);
        }
      });
      refreshToken(order.token);
      return stream;
    },

    closeAll: () => byOrderId.forEach(end),
  };
}
