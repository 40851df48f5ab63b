import {createSocketPushChannel} from './socketPushChannel';

jest.useFakeTimers();
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

let sockets, events, channel, unsubscribe, setConnected;
const receive = message =>
  sockets.at(-1).onmessage({data: JSON.stringify(message)});

beforeEach(async () => {
  sockets = [];
  events = [];
  channel = createSocketPushChannel({
    apiUrl: 'https://waybill.invalid',
    tokenStore: {read: async () => 'secret'},
    connectivity: {
      subscribe: listener => ((setConnected = listener), () => {}),
    },
    openSocket: url =>
      sockets[sockets.push({url, send: jest.fn(), close: jest.fn()}) - 1],
  });
  unsubscribe = channel.subscribe(event => events.push(event));
  await channel.registerDevice();
  await sockets[0].onopen();
  receive({type: 'ready'});
});
afterEach(() => unsubscribe());

test('sends the token in its first message, not its URL', () => {
  expect(sockets[0].url).toBe('wss://waybill.invalid/push');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('passes on events, but not heartbeats or kinds that it does not know', () => {
  [{type: 'heartbeat'}, {type: 'from_the_future'}, {type: 'approved'}].forEach(
    receive,
  );

  expect(events).toEqual([{type: 'channel', up: true}, {type: 'approved'}]);
});

test('keeps one socket while heartbeats come', async () => {
  for (let beat = 0; beat < 10; beat++) {
    await pass(15);
    receive({type: 'heartbeat'});
    await channel.registerDevice();
  }

  expect(sockets).toHaveLength(1);
});

test('reports a silent socket as down, and opens another', async () => {
  await pass(26);

  expect(events.at(-1)).toEqual({type: 'channel', up: false});
  expect(sockets).toHaveLength(2);
});

test('notices silence when asked, where timers have stalled', async () => {
  jest.setSystemTime(Date.now() + 26_000);

  await channel.registerDevice();

  expect(sockets).toHaveLength(2);
});

test('waits longer after each failure to open', async () => {
  sockets[0].onclose();
  await pass(2);
  sockets[1].onerror();

  await pass(3);

  expect(sockets).toHaveLength(2);
});

test('opens nothing without a network, and one socket as soon as it returns', async () => {
  setConnected(false);
  await pass(600);

  setConnected(true);

  expect(sockets).toHaveLength(2);
});

test('closes for good when its last handler leaves', async () => {
  unsubscribe();
  await pass(600);

  expect(sockets.map(socket => socket.close.mock.calls.length)).toEqual([1]);
});
