import {Refused, Unreachable} from '@/shared/api/errors';
import {createStorageStandIns} from '../../../dev/preview/standIns/storageStandIns';
import {fakeJob} from '../../../test/fakes/job';
import {memoryDisk} from '../../../test/fakes/memoryDisk';
import {createQueue} from './queue';
import {openShelf} from './shelf';
import {createTransport} from './transport';

const [A, B] = [fakeJob(), fakeJob()];
const now = () => new Date().toISOString();
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

let disk, connected, server, queue;

async function launch() {
  queue?.close();
  const {storage, files} = createStorageStandIns(disk);
  queue = createQueue({
    shelf: await openShelf(storage, files),
    transport: createTransport(async (_schema, request) => server(request)),
    now: () => Date.now(),
    isConnected: () => connected,
    onStepAnswered: async () => {},
    onPingsAnswered() {},
  });
}

const pickUp = job =>
  queue.addStep({job, report: {status: 'picked_up', at: now()}});
const sign = job =>
  queue.addStep(
    {job, report: {status: 'delivered', receiverName: 'Mira', at: now()}},
    'UE5H',
  );
const ping = () =>
  queue.addPing({lat: 1, lng: 2, accuracyM: 5, recordedAt: now()});
const waiting = () => queue.store.getState().steps;
const sent = () =>
  server.mock.calls.map(([{url}]) => url.replace(A.id, 'A').replace(B.id, 'B'));

async function reconnect() {
  connected = true;
  queue.flushNow();
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  disk = memoryDisk();
  connected = false;
  server = jest.fn();
  await launch();
});

describe('sending', () => {
  test('is first in, first out for a job, across a restart', async () => {
    await pickUp(A);
    await sign(A);
    await launch();

    await reconnect();

    expect(sent()).toEqual(['/orders/A/status', '/orders/A/signature']);
  });

  test('leaves nothing on the disk', async () => {
    await Promise.all([sign(A), ping()]);

    await reconnect();

    expect([...disk.values]).toEqual([]);
  });

  test("does not make one job wait for another's hanging request", async () => {
    server.mockReturnValueOnce(new Promise(() => {}));
    await pickUp(A);
    await sign(B);

    await reconnect();

    expect(waiting()).toMatchObject([{payload: {job: A}}]);
  });

  test('is retried after 2, 4, 8 … 60 seconds', async () => {
    const times = [];
    server.mockImplementation(() => {
      times.push(Date.now() / 1000);
      throw new Unreachable();
    });
    await sign(A);

    await reconnect();
    await pass(200);

    expect(
      times.slice(1).map((time, index) => Math.round(time - times[index])),
    ).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  test('is retried on a tick when timers have stalled', async () => {
    server.mockRejectedValueOnce(new Unreachable());
    await sign(A);
    await reconnect();
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + 5000);

    queue.flush();
    await pass(0);

    expect(waiting()).toEqual([]);
  });

  test('is retried at once on reconnecting', async () => {
    server.mockRejectedValueOnce(new Unreachable());
    await sign(A);
    await reconnect();

    await reconnect();

    expect(waiting()).toEqual([]);
  });
});

describe('an answer of', () => {
  async function answered(status) {
    server.mockRejectedValueOnce(new Refused(status, ''));
    await pickUp(A);
    await reconnect();
    await pass(600);
  }

  test.each([401, 409, 500, 503])('%i is retried', async status => {
    await answered(status);

    expect(sent()).toHaveLength(2);
  });

  test('410 finishes the entry', async () => {
    await answered(410);

    expect([sent().length, waiting().length]).toEqual([1, 0]);
  });

  test.each([400, 404, 422])(
    "%i sets the entry aside with its job's later ones, across a restart",
    async status => {
      await answered(status);
      await sign(A);

      await launch();
      await reconnect();

      expect([sent().length, waiting().length]).toEqual([1, 2]);
    },
  );
});

describe('saving', () => {
  test('the same step twice makes one entry', async () => {
    await Promise.all([sign(A), sign(A)]);

    expect(waiting()).toHaveLength(1);
  });

  test('on a full disk fails, and queues nothing', async () => {
    disk.full = true;

    await expect(sign(A)).rejects.toThrow('No space');
    expect(waiting()).toEqual([]);
  });

  test('a ping with 100 entries waiting rewrites none of them', async () => {
    await Promise.all(
      Array.from({length: 50}, () => Promise.all([pickUp(fakeJob()), ping()])),
    );
    disk.written.length = 0;

    await ping();

    expect(disk.written).toEqual(['storage:101']);
  });
});

describe('on a damaged disk', () => {
  test('an unreadable entry is left alone while the others are sent', async () => {
    await pickUp(A);
    disk.values.set('storage:2', '{"cut');
    await launch();
    await sign(B);

    await reconnect();

    expect(sent()).toHaveLength(2);
    expect([...disk.values]).toEqual([['storage:2', '{"cut']]);
  });

  test('a signature whose file is gone is set aside, not dropped', async () => {
    await sign(A);
    disk.values.delete('file:1.png');

    await reconnect();

    expect(waiting()).toMatchObject([{setAside: true}]);
  });

  test('a file that a crash left without an entry is cleared', async () => {
    disk.values.set('file:7.png', 'UE5H');

    await launch();

    expect([...disk.values]).toEqual([]);
  });
});

describe('after 15 minutes of pings and then a signature', () => {
  beforeEach(async () => {
    for (let count = 0; count < 60; count++) {
      await ping();
      await pass(15);
    }
    await sign(A);
    await reconnect();
  });

  test('the signature goes first, and the pings as one batch', () => {
    expect(sent()).toEqual(['/orders/A/signature', '/pings']);
  });

  test('pings over 10 minutes old are dropped', () => {
    expect(server.mock.lastCall[0].data.pings).toHaveLength(40);
  });
});
