import {EventEmitter} from 'node:events';
import {createBackgroundLocation} from './backgroundLocation';

jest.useFakeTimers();

const READING = {
  latitude: 1,
  longitude: 2,
  accuracy: 5,
  speed: -1,
  ageMs: 1500.2,
};

let events, native, listener, background;
beforeEach(async () => {
  events = new EventEmitter();
  const on = name => handler => (
    events.on(name, handler),
    {remove: () => events.off(name, handler)}
  );
  native = {
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    onFix: on('fix'),
    onTick: on('tick'),
  };
  listener = {onFix: jest.fn(), onTick: jest.fn()};
  background = createBackgroundLocation(native);
  await background.start('waiting', listener);
});

test("dates a fix on the phone's clock by its age", () => {
  events.emit('fix', READING);

  expect(listener.onFix.mock.calls).toEqual([
    [
      {
        lat: 1,
        lng: 2,
        accuracyM: 5,
        speedMps: null,
        takenAt: Date.now() - 1500,
      },
    ],
  ]);
});

test('drops a reading that iOS marks as invalid', () => {
  events.emit('fix', {...READING, accuracy: -1});

  expect(listener.onFix).not.toHaveBeenCalled();
});

test('ticks once, however often it was started', async () => {
  await background.start('waiting', listener);

  events.emit('tick');

  expect(listener.onTick).toHaveBeenCalledTimes(1);
});

test('speeds up for a job', () => {
  background.setPace('onJob');

  expect(native.start.mock.calls).toEqual([
    [15_000, false, 5000],
    [1000, true, 5000],
  ]);
});

test('is not brought back by a change of pace once stopped', () => {
  background.stop();

  background.setPace('onJob');

  expect(native.start).toHaveBeenCalledTimes(1);
});
