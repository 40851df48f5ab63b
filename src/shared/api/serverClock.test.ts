import {memoryDisk} from '../../../test/fakes/memoryDisk';
import {loadServerClock} from './serverClock';

const PHONE_TIME = 1_000_000;
const load = (storage = memoryDisk()) =>
  loadServerClock({storage, phoneTime: () => PHONE_TIME});

test("follows the server's time to within the round trip", async () => {
  const clock = await load();

  clock.observe(5_000_000, PHONE_TIME - 100);

  expect(clock.now()).toBe(5_000_000);
});

test('is not set back by a reply that was slow to arrive', async () => {
  const clock = await load();

  clock.observe(PHONE_TIME - 14_000, PHONE_TIME - 14_100);

  expect(clock.now()).toBe(PHONE_TIME);
});

test('remembers the difference across a restart', async () => {
  const disk = memoryDisk();
  (await load(disk)).observe(100_000, PHONE_TIME);

  expect((await load(disk)).now()).toBe(100_000);
});
