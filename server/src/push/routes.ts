import websocket from '@fastify/websocket';
import {
  parseJson,
  PUSH_HEARTBEAT_MS,
  PUSH_UNAUTHORIZED,
  pushHelloSchema,
} from '@waybill/contract';
import type {Context, Server} from '../context';
import {forwardChanges} from './forwardChanges';
import {createPhones} from './phones';

const HELLO_TIME_LIMIT_MS = 10_000;
const TRY_AGAIN_LATER = 1013;

export async function pushRoute(
  server: Server,
  context: Context,
): Promise<void> {
  await server.register(websocket, {
    options: {maxPayload: 1024},
    // A polite close would wait half a minute for any phone that is out of reach.
    preClose: async () =>
      server.websocketServer.clients.forEach(socket => socket.terminate()),
  });

  const phones = createPhones(context.findSession);
  forwardChanges(context, phones);
  context.background.every(
    PUSH_HEARTBEAT_MS,
    'Heartbeat',
    phones.sendHeartbeats,
  );

  server.get('/push', {websocket: true}, socket => {
    const helloTimer = setTimeout(
      () => socket.terminate(),
      HELLO_TIME_LIMIT_MS,
    );
    socket.once('close', () => clearTimeout(helloTimer));

    // The token comes in a message because URLs end up in proxies' logs.
    socket.once('message', data => {
      clearTimeout(helloTimer);
      const hello = parseJson(pushHelloSchema, data.toString());
      if (hello) {
        phones
          .admit(socket, hello.token)
          .catch(() => socket.close(TRY_AGAIN_LATER));
      } else {
        socket.close(PUSH_UNAUTHORIZED);
      }
    });
  });
}
