import {EventEmitter} from 'node:events';
import type {DriverStatus, OrderStatus} from '@waybill/contract';
import {Client, type Pool} from 'pg';

export interface OrderChange {
  id: string;
  pickupPointId: string;
  /** Null for a new order, and the same as `to` for an edit. */
  from: OrderStatus | null;
  to: OrderStatus;
  offeredBefore: boolean;
  accountId: string | null;
}

export interface DriverChange {
  accountId: string;
  newStatus: DriverStatus | null;
  reason: string;
}

export type Changes = EventEmitter<{
  order_changed: [OrderChange];
  driver_changed: [DriverChange];
  session_ended: [{accountId: string}];
  drivers_moved: [driverIds: string[]];
  /** Whatever was sent while nobody listened is lost, so subscribers catch up on this. */
  listening: [];
}>;

const CHANNELS = [
  'order_changed',
  'driver_changed',
  'session_ended',
  'drivers_moved',
] as const;

export interface Listener {
  changes: Changes;
  /** Checks the connection, and opens another if it has died. */
  keepListening(): Promise<void>;
  close(): Promise<void>;
}

export function createListener(pool: Pool): Listener {
  const changes: Changes = new EventEmitter();
  let client: Client | undefined;

  async function listen(): Promise<void> {
    client = new Client({...pool.options, query_timeout: 5000});
    // The next check finds the dead connection.
    client.on('error', () => {});
    client.on('notification', ({channel, payload = ''}) => {
      changes.emit(channel as (typeof CHANNELS)[number], JSON.parse(payload));
    });
    await client.connect();
    await client.query(CHANNELS.map(name => `LISTEN ${name}`).join(';'));
    changes.emit('listening');
  }

  async function close(): Promise<void> {
    await client?.end();
    client = undefined;
  }

  return {
    changes,
    close,
    async keepListening() {
      try {
        await (client ? client.query('SELECT 1') : listen());
      } catch (error) {
        await close();
        throw error;
      }
    },
  };
}
