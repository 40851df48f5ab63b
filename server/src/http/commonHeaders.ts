import {SERVER_TIME_HEADER} from '@waybill/contract';
import type {Server} from '../context';

export function addCommonHeaders(server: Server): void {
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    reply.header(SERVER_TIME_HEADER, Date.now());
    done();
  });
}
