import {OK, okSchema} from '@waybill/contract';
import type {Context, Server} from '../context';

export async function healthRoute(
  server: Server,
  {db}: Context,
): Promise<void> {
  server.get('/health', {schema: {response: {200: okSchema}}}, async () => {
    await db.query('SELECT 1');
    return OK;
  });
}
