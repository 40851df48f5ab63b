import {once} from 'node:events';
import {get} from 'node:http';
import {createInterface} from 'node:readline';
import {WebSocket} from 'ws';
import {backend} from './backend';
import {eventually} from './eventually';

const closers = [];
afterEach(() => closers.splice(0).forEach(close => close()));

export async function openPushSocket(hello, url = backend.url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/push`);
  closers.push(() => socket.terminate());
  const events = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(hello);
  return {
    events,
    closeCode,
    receives: event => eventually(() => expect(events).toContainEqual(event)),
  };
}

export async function listenForPushes({token}, url = backend.url) {
  const pushes = await openPushSocket(JSON.stringify({token}), url);
  await pushes.receives({type: 'ready'});
  return pushes;
}

export async function followFeed(order, url = backend.url) {
  const request = get(`${url}/track/${order.tracking_token}/events`);
  const [response] = await once(request, 'response');
  closers.push(() => response.destroy());
  const feeds = [];
  createInterface(response)
    .on(
      'line',
      line =>
        line.startsWith('data: ') && feeds.push(JSON.parse(line.slice(6))),
    )
    .on('error', () => {});
  await eventually(() => expect(feeds).not.toEqual([]));
  return {
    shows: feed => eventually(() => expect(feeds.at(-1)).toMatchObject(feed)),
    ends: () => eventually(() => expect(response.complete).toBe(true)),
  };
}
