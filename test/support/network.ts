import {once} from 'node:events';
import {createServer, request as httpRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {SERVER_TIME_HEADER} from '@waybill/contract';
import {backend} from './backend';

// A fault is given `forward`, which asks the real server, and returns the reply
// for the phone. With no reply, the connection is cut.
export const pass = forward => forward();
export const dropRequest = () => undefined;
export const loseReply = forward => forward().then(() => undefined);
export const captivePortal = () => ({
  status: 200,
  headers: {'content-type': 'text/html'},
  body: '<h1>Free Wi-Fi</h1>',
});
export const answerWith = (status, code) => () => ({
  status,
  headers: {
    'content-type': 'application/json',
    [SERVER_TIME_HEADER]: Date.now(),
  },
  body: JSON.stringify({code, message: code}),
});

/** A promise that the test settles, for holding a request or a reply. */
export function gate() {
  let open;
  const opened = new Promise(resolve => (open = resolve));
  return {open, opened};
}

/** A real proxy between one phone and the server. Calls are named like "POST /pings". */
export async function startNetwork() {
  let faults = [];
  const requests = [];

  const proxy = createServer(async (request, response) => {
    const {method, url, headers} = request;
    const call = `${method} ${url}`;
    try {
      const body = await buffer(request);
      requests.push({call, body: String(body)});
      const forward = async () => {
        const [reply] = await once(
          httpRequest(backend.url + url, {method, headers}).end(body),
          'response',
        );
        return {
          status: reply.statusCode,
          headers: reply.headers,
          body: await buffer(reply),
        };
      };
      const rule = faults.find(
        ({calls, times}) => times > 0 && calls.test(call),
      ) ?? {fault: pass};
      rule.times--;
      const reply = await rule.fault(forward);
      return reply
        ? response.writeHead(reply.status, reply.headers).end(reply.body)
        : response.destroy();
    } catch {
      response.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    sent: calls => requests.filter(({call}) => calls.test(call)),
    on: (calls, fault, times = Infinity) =>
      faults.unshift({calls, fault, times}),
    heal: () => (faults = []),
    close: () => proxy.close().closeAllConnections(),
  };
}
