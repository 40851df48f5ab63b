import {OK, okSchema, pingBatchSchema} from '@waybill/contract';
import {driverIdOf} from '../auth/requireSession';
import type {Context, Server} from '../context';
import {createPingWriter} from './pingWriter';

export async function pingRoute(server: Server, {db}: Context): Promise<void> {
  const writePings = createPingWriter(db.query);

  server.post(
    '/pings',
    {schema: {body: pingBatchSchema, response: {200: okSchema}}},
    async request => {
      const {pings} = request.body;
      await writePings({driverId: driverIdOf(request), pings});
      return OK;
    },
  );
}
