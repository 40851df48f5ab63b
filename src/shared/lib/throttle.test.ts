import {throttle} from './throttle';

jest.useFakeTimers();

test('runs the first request at once', () => {
  const work = jest.fn(async () => {});

  throttle(2000, work).request();

  expect(work).toHaveBeenCalledTimes(1);
});

test.each([
  [1999, 1],
  [60_000, 2],
])('%i ms after a burst of requests, has run %i times', async (ms, runs) => {
  const work = jest.fn(async () => {});
  const {request} = throttle(2000, work);

  Array.from({length: 300}, request);
  await jest.advanceTimersByTimeAsync(ms);

  expect(work).toHaveBeenCalledTimes(runs);
});

test('does not stay paused where timers have stalled', async () => {
  const work = jest.fn(async () => {});
  const {request} = throttle(2000, work);
  request();
  await jest.advanceTimersByTimeAsync(0);
  jest.setSystemTime(Date.now() + 60_000);

  request();

  expect(work).toHaveBeenCalledTimes(2);
});
